import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shows, viewsFor} from '../../codes/figure';
import {holds, REGION_GROUPS, REGIONS, sideAndPart, toggledPlace} from '../../codes/regions';
import {Board, Button, ChoiceTiles, makeStyles, Row, Text, useTheme, useWording} from '../../controls';
import {withFormValue} from '../../controls/form';
import {regionsInWords} from '../../journal/symptoms/wording';
import {capitalized} from '../../utilities/text';
import {AboveFigure, hasRoomBesideFigure, PlaceFigure} from './PlaceFigure';
import {PairedTiles, PlaceTiles} from './PlaceTiles';

const MODES = ['front', 'back', 'list'];
const ELSEWHERE = ['neck', 'spine', 'bladder', 'bowel', 'mouthThroat', 'saddle', 'trunkBand', 'wholeBody'];
const ON_BOTH_SIDES = ['bothHands', 'bothFeet', 'bothLegs'];
const DOWNWARDS = ['waistDown', 'chestDown'];
const LARGER_AREAS = [...ON_BOTH_SIDES, ...DOWNWARDS, 'leftSide', 'rightSide'];
// On a lower screen the title shares the row of the views, so that the feet and the tiles under them stay in sight.
const ROOM_FOR_TITLE = 890;

// The pairs come first, so that left and right each keep their column.
const ALL = [...Object.keys(REGION_GROUPS), ...REGIONS].map(sideAndPart);
const partsOn = wanted => ALL.filter(([side]) => side === wanted).map(([, part]) => part);
const LISTED = [...partsOn('left').flatMap(part => [`left${part}`, `right${part}`]), ...partsOn('')];

export const WhereBoard = withFormValue('regions', function WhereBoard({value: regions, onChange}) {
  const styles = useStyles();
  const wording = useWording();
  const {t} = wording;
  const theme = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  const sharesTitleRow = useWindowDimensions().height - top - bottom < ROOM_FOR_TITLE && hasRoomBesideFigure(theme);
  const [mode, setMode] = useState(() => viewsFor(regions)[0]);
  const [showsAreas, setShowsAreas] = useState(() => LARGER_AREAS.some(code => holds(regions, code)));

  function onToggle(code) {
    // The figure turns round if that is needed to show the choice.
    const isHidden = mode !== 'list' && !(code in REGION_GROUPS) && !shows(mode, code);
    if (isHidden && !holds(regions, code)) setMode(viewsFor([code])[0]);
    onChange(toggledPlace(regions, code));
  }
  const choice = {regions, onToggle};

  const views = (
    <AboveFigure>
      <ChoiceTiles
        label={t('body.view')}
        options={MODES.map(value => ({value, label: t(`body.${value}`), style: styles.view}))}
        value={mode}
        onChange={setMode}
        tileWidth={56}
        testID="symptom.view"
      />
    </AboveFigure>
  );
  const action = {compact: true, look: 'secondary', style: styles.action};
  const clear = (
    <Button
      {...action}
      label={t('symptom.clear')}
      disabled={regions.length === 0}
      onPress={() => onChange([])}
      testID="symptom.clear"
    />
  );

  return (
    <Board title={!sharesTitleRow && t('symptom.where')}>
      {sharesTitleRow ? (
        <Row>
          <Text role="heading" aria-level={2} size="title" tone="accent" style={styles.title}>
            {t('symptom.where')}
          </Text>
          <View style={styles.views}>{views}</View>
        </Row>
      ) : (
        views
      )}
      {mode === 'list' ? (
        <>
          {clear}
          <PlaceTiles
            codes={LISTED}
            columns={2}
            tileWidth={104}
            role="group"
            aria-label={t('symptom.where')}
            {...choice}
          />
        </>
      ) : (
        <>
          <PlaceFigure view={mode} {...choice} />
          <Row wrap style={styles.actions}>
            <Button
              {...action}
              icon={showsAreas ? 'chevron-up' : 'chevron-down'}
              label={t('symptom.largerAreas')}
              aria-expanded={showsAreas}
              onPress={() => setShowsAreas(!showsAreas)}
              testID="symptom.morePlaces"
            />
            {clear}
          </Row>
          {showsAreas && (
            <>
              <PlaceTiles codes={ON_BOTH_SIDES} {...choice} />
              <PlaceTiles codes={DOWNWARDS} {...choice} />
              <PairedTiles parts={['Side']} view={mode} {...choice} />
              <View style={styles.rule} />
            </>
          )}
          <PlaceTiles codes={ELSEWHERE} columns={theme.boardWidth / theme.scale >= 328 ? 4 : 2} {...choice} />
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

const useStyles = makeStyles(({colors, size, space}) => ({
  title: {minWidth: 72, paddingLeft: space.s},
  views: {flex: 1},
  view: {minHeight: size.touch},
  actions: {justifyContent: 'space-between'},
  action: {flexGrow: 0, paddingHorizontal: space.xl},
  rule: {height: 1, marginVertical: space.s, backgroundColor: colors.rule},
}));
