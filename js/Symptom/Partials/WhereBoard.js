import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FIGURE, shows, SIDES, viewsFor} from '../../codes/figure';
import {
  DETAILS,
  holds,
  isDetail,
  REGION_GROUPS,
  regionOf,
  REGIONS,
  sideAndPart,
  spokenRegions,
  toggledPlace,
} from '../../codes/regions';
import {
  Board,
  Button,
  ChoiceTiles,
  LargerText,
  makeStyles,
  Row,
  Text,
  Tile,
  TileGrid,
  useTheme,
  useWording,
} from '../../controls';
import {withFormValue} from '../../controls/form';
import {regionsInWords} from '../../journal/symptoms/wording';
import {capitalized} from '../../utilities/text';
import {fillsOf} from '../BodyFigure';
import {BodyMap, SideLabels} from '../BodyMap';
import {DetailCard, DetailTiles} from './DetailTiles';

const MODES = ['front', 'back', 'list'];
const ELSEWHERE = ['neck', 'spine', 'bladder', 'bowel', 'mouthThroat', 'saddle', 'trunkBand', 'wholeBody'];
const LARGER_AREAS = ['bothHands', 'bothFeet', 'bothLegs', 'waistDown', 'chestDown'];
// In points, at normal text size.
const ROOM_FOR_TILES_BESIDE = 300;
// On a lower screen the title shares the row of the views, so that the feet stay in sight.
const ROOM_FOR_TITLE = 800;
const LARGEST_SCALE_ABOVE_FIGURE = 1.5;

// The pairs come first, so that left and right each keep their column.
const ALL = [...Object.keys(REGION_GROUPS), ...REGIONS].map(sideAndPart);
const partsOn = wanted => ALL.filter(([side]) => side === wanted).map(([, part]) => part);
const LISTED = [...partsOn('left').flatMap(part => [`left${part}`, `right${part}`]), ...partsOn('')];

/** By side, the last of these places that has details to offer. */
const offersFor = codes =>
  Object.fromEntries(
    codes
      .map(regionOf)
      .filter(region => region in DETAILS)
      .map(region => [sideAndPart(region)[0], region]),
  );

export const WhereBoard = withFormValue('regions', function WhereBoard({value: regions, onChange}) {
  const styles = useStyles();
  const wording = useWording();
  const {t} = wording;
  const {boardWidth, colors, scale} = useTheme();
  const [mode, setMode] = useState(() => viewsFor(regions)[0]);
  const [offers, setOffers] = useState(() => offersFor([...spokenRegions(regions), ...regions.filter(isDetail)]));
  const [showsAreas, setShowsAreas] = useState(() =>
    [...LARGER_AREAS, 'leftSide', 'rightSide'].some(code => holds(regions, code)),
  );
  const hasRoomBeside = scale <= 1.15 && boardWidth / scale >= ROOM_FOR_TILES_BESIDE;
  const {top, bottom} = useSafeAreaInsets();
  const sharesTitleRow = useWindowDimensions().height - top - bottom < ROOM_FOR_TITLE && hasRoomBeside;

  function toggle(code) {
    // The figure turns round if that is needed to show the choice.
    const isHidden = mode !== 'list' && !(code in REGION_GROUPS) && !shows(mode, code);
    if (isHidden && !holds(regions, code)) setMode(viewsFor([code])[0]);
    onChange(toggledPlace(regions, code));
  }
  function tapFigure(code) {
    if (code in DETAILS) setOffers({...offers, [sideAndPart(code)[0]]: !holds(regions, code) && code});
    toggle(code);
  }

  const tile = (code, style) => (
    <Tile
      key={code}
      role="checkbox"
      size="small"
      label={capitalized(t(`codes.region.${code}`))}
      selected={holds(regions, code)}
      onPress={() => toggle(code)}
      style={style}
      testID={`symptom.${code in REGION_GROUPS ? 'group' : 'region'}.${code}`}
    />
  );
  const tiles = codes => codes.map(code => tile(code));
  const pairs = (...parts) => (
    <TileGrid columns={2} tileWidth={64}>
      {tiles(parts.flatMap(part => SIDES[mode].map(side => side + part)))}
    </TileGrid>
  );
  function besideFigure(side, index) {
    const edge = index === 0 ? {left: 0} : {right: 0};
    const region = offers[side];
    const isOffered = region && shows(mode, region) && regions.some(code => regionOf(code) === region);
    return [
      ...['Eye', 'Arm', 'Leg'].map(part => tile(side + part, [styles.beside, styles[part], edge])),
      isOffered && (
        <DetailCard key={region} region={region} regions={regions} onToggle={toggle} style={[styles.details, edge]} />
      ),
    ];
  }

  const keptSmall = content => <LargerText by={Math.min(1, LARGEST_SCALE_ABOVE_FIGURE / scale)}>{content}</LargerText>;
  const views = keptSmall(
    <ChoiceTiles
      label={t('body.view')}
      options={MODES.map(value => ({value, label: t(`body.${value}`), style: styles.view}))}
      value={mode}
      onChange={setMode}
      tileWidth={56}
      testID="symptom.view"
    />,
  );
  const clear = (
    <Button
      compact
      look="secondary"
      label={t('symptom.clear')}
      disabled={regions.length === 0}
      onPress={() => onChange([])}
      style={styles.action}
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
          <TileGrid columns={2} role="group" aria-label={t('symptom.where')}>
            {tiles(LISTED)}
          </TileGrid>
        </>
      ) : (
        <>
          <View>
            {keptSmall(<SideLabels view={mode} style={hasRoomBeside && styles.sidesByTheHead} />)}
            <BodyMap
              view={mode}
              fills={fillsOf(regions, colors.fill)}
              onPress={tapFigure}
              controlOf={code => ({
                role: 'checkbox',
                'aria-checked': holds(regions, code),
                testID: `symptom.region.${code}`,
              })}
            />
            {hasRoomBeside && SIDES[mode].flatMap(besideFigure)}
          </View>
          {!hasRoomBeside && (
            <>
              {Object.values(offers)
                .filter(Boolean)
                .map(region => (
                  <DetailTiles key={region} region={region} regions={regions} onToggle={toggle} />
                ))}
              {pairs('Eye', 'Arm', 'Leg')}
            </>
          )}
          <Row wrap style={styles.actions}>
            <Button
              compact
              look="secondary"
              icon={showsAreas ? 'chevron-up' : 'chevron-down'}
              label={t('symptom.largerAreas')}
              aria-expanded={showsAreas}
              onPress={() => setShowsAreas(!showsAreas)}
              style={styles.action}
              testID="symptom.morePlaces"
            />
            {clear}
          </Row>
          {showsAreas && (
            <>
              <TileGrid tileWidth={76} columns={3}>
                {tiles(LARGER_AREAS.slice(0, 3))}
              </TileGrid>
              <TileGrid tileWidth={76} columns={2}>
                {tiles(LARGER_AREAS.slice(3))}
              </TileGrid>
              {pairs('Side')}
              <View style={styles.rule} />
            </>
          )}
          <TileGrid tileWidth={76} columns={boardWidth / scale >= 328 ? 4 : 2}>
            {tiles(ELSEWHERE)}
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

// What lies beside the figure keeps clear of its touch areas: the upper arms reach 88 pt from the midline, and the legs 52.
const besideArms = boardWidth => Math.min(104, boardWidth / 2 - 92);
const besideLegs = boardWidth => Math.min(160, boardWidth / 2 - 53);

const useStyles = makeStyles(({boardWidth, colors, size, space}) => ({
  title: {minWidth: 72, paddingLeft: space.s},
  views: {flex: 1},
  view: {minHeight: size.touch},
  sidesByTheHead: {position: 'absolute', left: 0, right: 0},
  beside: {position: 'absolute', width: besideArms(boardWidth)},
  Eye: {top: 30},
  Arm: {top: 112},
  Leg: {top: FIGURE.height - size.touch, width: besideLegs(boardWidth), minHeight: size.touch, paddingVertical: 0},
  details: {position: 'absolute', top: 311, width: besideLegs(boardWidth)},
  actions: {justifyContent: 'space-between'},
  action: {flexGrow: 0, paddingHorizontal: space.xl},
  rule: {height: 1, marginVertical: space.s, backgroundColor: colors.rule},
}));
