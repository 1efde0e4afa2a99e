import {useState} from 'react';
import {View} from 'react-native';
import {FIGURE, shows, SIDES} from '../../codes/figure';
import {DETAILS, holds, isDetail, regionOf, sideAndPart, spokenRegions} from '../../codes/regions';
import {LargerText, makeStyles, useTheme} from '../../controls';
import {fillsOf} from '../BodyFigure';
import {BodyMap, SideLabels} from '../BodyMap';
import {DetailCard, DetailTiles} from './DetailTiles';
import {PairedTiles, PlaceTile} from './PlaceTiles';

const TILED_PARTS = ['Eye', 'Arm', 'Leg'];
// In points, at normal text size.
const ROOM_FOR_TILES_BESIDE = 300;
const LARGEST_SCALE_ABOVE = 1.5;

export const hasRoomBesideFigure = ({boardWidth, scale}) =>
  scale <= 1.15 && boardWidth / scale >= ROOM_FOR_TILES_BESIDE;

/** What stands above the figure grows only so far, or it would push the figure off the screen. */
export function AboveFigure({children}) {
  const {scale} = useTheme();
  return <LargerText by={Math.min(1, LARGEST_SCALE_ABOVE / scale)}>{children}</LargerText>;
}

/** By side, the last of these places that has details to offer. */
function offersFor(regions) {
  const named = [...spokenRegions(regions), ...regions.filter(isDetail)].map(regionOf);
  return Object.fromEntries(named.filter(region => region in DETAILS).map(region => [sideAndPart(region)[0], region]));
}

/** The figure to tap, with each side's tiles and the details of what was last tapped there: beside it, or else under it. */
export function PlaceFigure({view, ...choice}) {
  const styles = useStyles();
  const theme = useTheme();
  const {regions, onToggle} = choice;
  const [offers, setOffers] = useState(() => offersFor(regions));
  const hasRoomBeside = hasRoomBesideFigure(theme);

  function tap(code) {
    const [side] = sideAndPart(code);
    if (code in DETAILS) setOffers({...offers, [side]: !holds(regions, code) && code});
    // Details that are chosen but no longer on offer come back into view, and are not lost.
    const bringsBack = offers[side] !== code && DETAILS[code]?.some(detail => regions.includes(detail));
    if (!bringsBack) onToggle(code);
  }

  function beside(side, index) {
    const edge = index === 0 ? {left: 0} : {right: 0};
    const region = offers[side];
    const isOffered = region && shows(view, region) && regions.some(code => regionOf(code) === region);
    return [
      ...TILED_PARTS.map(part => (
        <PlaceTile key={side + part} code={side + part} style={[styles.beside, styles[part], edge]} {...choice} />
      )),
      isOffered && (
        <DetailCard key={region} region={region} style={[styles.beside, styles.details, edge]} {...choice} />
      ),
    ];
  }

  return (
    <>
      <View>
        <AboveFigure>
          <SideLabels view={view} style={hasRoomBeside && styles.sidesByTheHead} />
        </AboveFigure>
        <BodyMap
          view={view}
          fills={fillsOf(regions, theme.colors.fill)}
          onPress={tap}
          controlOf={code => ({
            role: 'checkbox',
            'aria-checked': holds(regions, code),
            testID: `symptom.region.${code}`,
          })}
        />
        {hasRoomBeside && SIDES[view].flatMap(beside)}
      </View>
      {!hasRoomBeside && (
        <>
          {Object.values(offers).map(region => region && <DetailTiles key={region} region={region} {...choice} />)}
          <PairedTiles parts={TILED_PARTS} view={view} {...choice} />
        </>
      )}
    </>
  );
}

const useStyles = makeStyles(({boardWidth, size}) => {
  // Clear of the figure's touch areas: the upper arms reach 88 pt from the midline, and the legs 52.
  const byTheArms = Math.min(104, boardWidth / 2 - 92);
  const byTheLegs = Math.min(160, boardWidth / 2 - 53);
  return {
    sidesByTheHead: {position: 'absolute', left: 0, right: 0},
    beside: {position: 'absolute'},
    Eye: {top: 30, width: byTheArms},
    Arm: {top: 112, width: byTheArms},
    details: {top: 311, width: byTheLegs},
    Leg: {top: FIGURE.height - size.touch, width: byTheLegs, minHeight: size.touch, paddingVertical: 0},
  };
});
