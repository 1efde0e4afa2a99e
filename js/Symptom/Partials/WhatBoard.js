import {useState} from 'react';
import {COMMON_SYMPTOM_TYPES, FURTHER_SYMPTOM_TYPES, isListedType} from '../../codes/symptomTypes';
import {Board, Labelled, Problem, TextBox, Tile, TileGrid, useWording} from '../../controls';
import {withFormValue} from '../../controls/form';
import {typeInWords} from '../../journal/symptoms/wording';
import {unique} from '../../utilities/lists';

const SHORT_NAME = 16;

/** The form's `type` is a tile's value, or `{typed}` for the user's own words. */
export const WhatBoard = withFormValue('type', function WhatBoard({ownTypes, value, onChange, problem}) {
  const wording = useWording();
  const {t} = wording;
  const [showsFurther, setShowsFurther] = useState(FURTHER_SYMPTOM_TYPES.includes(value));
  const [firstType] = useState(value);
  const isTyping = value?.typed !== undefined;
  const ownTiles = unique([
    ...ownTypes,
    ...(typeof firstType === 'string' && !isListedType(firstType) ? [firstType] : []),
  ]);

  const ownColumns = ownTiles.some(name => name.length > SHORT_NAME) ? 1 : Math.min(2, ownTiles.length);
  const tile = type => (
    <Tile
      key={type}
      label={typeInWords(type, wording)}
      selected={value === type}
      onPress={() => onChange(type)}
      testID={`symptom.type.${isListedType(type) ? type : 'earlier'}`}
    />
  );
  return (
    <Board title={t('symptom.what')}>
      <TileGrid>
        {COMMON_SYMPTOM_TYPES.map(tile)}
        <Tile
          label={t('symptom.moreTypes')}
          icon={showsFurther ? 'chevron-up' : 'chevron-down'}
          aria-expanded={showsFurther}
          onPress={() => setShowsFurther(!showsFurther)}
          testID="symptom.type.more"
        />
        {showsFurther && FURTHER_SYMPTOM_TYPES.map(tile)}
      </TileGrid>
      {ownTiles.length > 0 && <TileGrid columns={ownColumns}>{ownTiles.map(tile)}</TileGrid>}
      <Tile
        label={t('symptom.ownWords')}

        selected={isTyping}
        onPress={() => isTyping || onChange({typed: ''})}
        testID="symptom.type.own"
      />
      {isTyping && (
        <Labelled label={t('symptom.ownWordsLabel')}>
          <TextBox
            label={t('symptom.ownWordsLabel')}
            value={value.typed}
            onChange={typed => onChange({typed})}
            invalid={Boolean(problem)}
            autoFocus={value.typed === ''}
            testID="symptom.type.input"
          />
        </Labelled>
      )}
      <Problem problem={problem} testID="symptom.type.problem" />
    </Board>
  );
});
