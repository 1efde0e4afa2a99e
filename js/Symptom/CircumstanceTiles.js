import {CIRCUMSTANCES, withCircumstance} from '../codes/circumstances';
import {Column, Tile, TileGrid, useWording} from '../controls';

const DENIAL = 'noInfection';

/** `onChange(codes, code)` also gives the code that was tapped. */
export function CircumstanceTiles({value, onChange, testID}) {
  const {t} = useWording();
  const tile = code => (
    <Tile
      key={code}
      role="checkbox"
      label={t(`codes.circumstance.${code}`)}
      selected={value.includes(code)}
      onPress={() => onChange(withCircumstance(value, code, !value.includes(code)), code)}
      testID={`${testID}.${code}`}
    />
  );
  return (
    <Column role="group" aria-label={t('symptom.circumstances')}>
      <TileGrid columns={3}>{CIRCUMSTANCES.filter(code => code !== DENIAL).map(tile)}</TileGrid>
      {tile(DENIAL)}
    </Column>
  );
}

const FIELD_TYPE = {Input: CircumstanceTiles, toTyped: value => value ?? [], fromTyped: value => ({value})};

/** For the `fields` of an editor. */
export const circumstancesField = t => ({name: 'circumstances', type: FIELD_TYPE, label: t('symptom.circumstances')});
