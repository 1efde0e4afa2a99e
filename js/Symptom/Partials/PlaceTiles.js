import {SIDES} from '../../codes/figure';
import {holds, REGION_GROUPS} from '../../codes/regions';
import {Tile, TileGrid, useWording} from '../../controls';
import {capitalized} from '../../utilities/text';

/** A region or a group, ticked if `regions` holds it. */
export function PlaceTile({code, regions, onToggle, style}) {
  const {t} = useWording();
  return (
    <Tile
      role="checkbox"
      size="small"
      label={capitalized(t(`codes.region.${code}`))}
      selected={holds(regions, code)}
      onPress={() => onToggle(code)}
      style={style}
      testID={`symptom.${code in REGION_GROUPS ? 'group' : 'region'}.${code}`}
    />
  );
}

export const PlaceTiles = ({codes, regions, onToggle, ...grid}) => (
  <TileGrid tileWidth={76} columns={codes.length} {...grid}>
    {codes.map(code => (
      <PlaceTile key={code} code={code} regions={regions} onToggle={onToggle} />
    ))}
  </TileGrid>
);

/** Left and right of each of `parts`, on the sides on which this view has them. */
export const PairedTiles = ({parts, view, ...choice}) => (
  <PlaceTiles
    codes={parts.flatMap(part => SIDES[view].map(side => side + part))}
    columns={2}
    tileWidth={64}
    {...choice}
  />
);
