import {isListedType, SYMPTOM_TYPES} from '../../codes/symptomTypes';
import {Column, Sheet, Tile, TileGrid, useWording} from '../../controls';
import {typeInWords} from '../../journal/symptoms/wording';

const SHORT_NAME = 16;

// The user's own words stay out of test ids.
export const typeTestID = (start, type) => `${start}.${isListedType(type) ? type : 'earlier'}`;

/** The names that the user has given before. `tileOf(type)` draws one. */
export function OwnTypeGrid({types, tileOf}) {
  const columns = types.some(name => name.length > SHORT_NAME) ? 1 : Math.min(2, types.length);
  return types.length > 0 && <TileGrid columns={columns}>{types.map(tileOf)}</TileGrid>;
}

/** Every type at once. `onChoose` gets one, or `{typed}` if the user wants to name it. */
export function TypeSheet({ownTypes, onChoose, onClose}) {
  const wording = useWording();
  const {t} = wording;
  const tile = type => (
    <Tile
      key={type}
      label={typeInWords(type, wording)}
      onPress={() => onChoose(type)}
      testID={typeTestID('quick.type', type)}
    />
  );
  return (
    <Sheet title={t('symptom.whatIsIt')} onClose={onClose} testID="types.sheet">
      <Column>
        <TileGrid>
          {SYMPTOM_TYPES.map(tile)}
          <Tile label={t('symptom.ownWords')} onPress={() => onChoose({typed: ''})} testID="quick.type.own" />
        </TileGrid>
        <OwnTypeGrid types={ownTypes} tileOf={tile} />
      </Column>
    </Sheet>
  );
}
