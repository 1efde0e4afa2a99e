import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FIGURE, shows, SIDES, viewsFor} from '../../codes/figure';
import {holds, PLACES, REGION_GROUPS, REGIONS, toggledPlace} from '../../codes/regions';
import {Board, ChoiceTiles, Text, Tile, TileGrid, useTheme, useWording} from '../../controls';
import {withFormValue} from '../../controls/form';
import {regionsInWords} from '../../journal/symptoms/wording';
import {capitalized} from '../../utilities/text';
import {fillsOf} from '../BodyFigure';
import {BodyMap, SideLabels} from '../BodyMap';

const MODES = ['front', 'back', 'list'];
const ELSEWHERE = ['neck', 'spine', 'trunkBand', ...PLACES];
const BESIDE_WIDTH = 104;

// The pairs come first, so that left and right each keep their column.
const isPaired = code => /^(left|right)/.test(code);
const ALL = [...Object.keys(REGION_GROUPS), ...REGIONS];
const LISTED = [...ALL.filter(isPaired), ...ALL.filter(code => !isPaired(code))];

export const WhereBoard = withFormValue('regions', function WhereBoard({value: regions, onChange}) {
  const wording = useWording();
  const {t} = wording;
  const {boardWidth, colors, scale} = useTheme();
  const [mode, setMode] = useState(() => viewsFor(regions)[0]);
  const hasRoomBeside = scale <= 1.15 && boardWidth >= 2 * BESIDE_WIDTH + 112;

  const isChosen = code => (code in REGION_GROUPS ? holds(regions, code) : regions.includes(code));
  function toggle(code) {
    // The figure turns round if that is needed to show the choice.
    if (mode !== 'list' && !isChosen(code) && !(code in REGION_GROUPS) && !shows(mode, code))
      setMode(viewsFor([code])[0]);
    onChange(toggledPlace(regions, code));
  }

  const tile = code => (
    <Tile
      key={code}
      role="checkbox"
      size="small"
      label={capitalized(t(`codes.region.${code}`))}
      selected={isChosen(code)}
      onPress={() => toggle(code)}
      testID={`symptom.${code in REGION_GROUPS ? 'group' : 'region'}.${code}`}
    />
  );
  const besideFigure = (parts, edge) =>
    SIDES[mode].map((side, index) => (
      <View key={side} style={[styles.beside, edge, index === 0 ? styles.first : styles.second]}>
        {parts.map(part => tile(side + part))}
      </View>
    ));
  const bySide = part => SIDES[mode].map(side => tile(side + part));

  return (
    <Board title={t('symptom.where')}>
      <ChoiceTiles
        label={t('body.view')}
        options={MODES.map(value => ({value, label: t(`body.${value}`)}))}
        value={mode}
        onChange={setMode}
        tileWidth={56}
        testID="symptom.view"
      />
      {mode === 'list' ? (
        <TileGrid columns={2} role="group" aria-label={t('symptom.where')}>
          {LISTED.map(tile)}
        </TileGrid>
      ) : (
        <>
          <SideLabels view={mode} />
          <View>
            <BodyMap
              view={mode}
              fills={fillsOf(regions, colors.fill)}
              onPress={toggle}
              controlOf={code => ({role: 'checkbox', 'aria-checked': isChosen(code), testID: `symptom.region.${code}`})}
            />
            {hasRoomBeside && besideFigure(['Eye'], styles.byTheHead)}
            {hasRoomBeside && besideFigure(['Arm', 'Leg'], styles.byTheLegs)}
          </View>
          {!hasRoomBeside && (
            <TileGrid columns={2} tileWidth={64}>
              {['Eye', 'Arm', 'Leg'].flatMap(bySide)}
            </TileGrid>
          )}
          <TileGrid tileWidth={76} columns={4}>
            {ELSEWHERE.map(tile)}
          </TileGrid>
        </>
      )}
      <Text
        aria-live="polite"
        bold={regions.length > 0}
        tone={regions.length > 0 ? 'accent' : 'muted'}
        centered
        testID="symptom.places">
        {capitalized(regionsInWords(regions, wording)) || t('symptom.noPlace')}
      </Text>
    </Board>
  );
});

const styles = StyleSheet.create({
  beside: {position: 'absolute', width: BESIDE_WIDTH, gap: 8},
  byTheHead: {top: 20},
  byTheLegs: {top: FIGURE.height - 150},
  first: {left: 0},
  second: {right: 0},
});
