import {useEffect, useRef, useState} from 'react';
import {COMMON_SYMPTOM_TYPES, FURTHER_SYMPTOM_TYPES, isListedType} from '../../codes/symptomTypes';
import {Board, Labelled, Problem, TextBox, Tile, TileGrid, useWording} from '../../controls';
import {withFormValue} from '../../controls/form';
import {typeInWords} from '../../journal/symptoms/wording';
import {unique} from '../../utilities/lists';
import {useFormChange, withType} from '../symptomForm';
import {OwnTypeGrid, typeTestID} from './TypeSheet';

function OwnWordsInput({value, ...input}) {
  const {t} = useWording();
  const box = useRef(null);
  const [beginsEmpty] = useState(value === '');
  useEffect(() => {
    // A frame later, since a sheet that led here still holds the focus.
    const frame = requestAnimationFrame(() => beginsEmpty && box.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [beginsEmpty]);
  return (
    <Labelled label={t('symptom.ownWordsLabel')}>
      <TextBox ref={box} label={t('symptom.ownWordsLabel')} value={value} testID="symptom.type.input" {...input} />
    </Labelled>
  );
}

/** The form's `type` is a tile's value, or `{typed}` for the user's own words. */
const What = withFormValue('type', function What({ownTypes, change, value, problem}) {
  const wording = useWording();
  const {t} = wording;
  const [showsFurther, setShowsFurther] = useState();
  // A type that was stored, or chosen in a sheet, is in view.
  if (showsFurther === undefined && FURTHER_SYMPTOM_TYPES.includes(value)) setShowsFurther(true);
  const [firstType] = useState(value);
  const isTyping = value?.typed !== undefined;
  const ownTiles = unique([
    ...ownTypes,
    ...(typeof firstType === 'string' && !isListedType(firstType) ? [firstType] : []),
  ]);

  const choose = type => change(values => withType(values, type));
  const tile = type => (
    <Tile
      key={type}
      label={typeInWords(type, wording)}
      selected={value === type}
      onPress={() => choose(type)}
      testID={typeTestID('symptom.type', type)}
    />
  );
  return (
    <Board title={t('symptom.what')}>
      <TileGrid>
        {COMMON_SYMPTOM_TYPES.map(tile)}
        <Tile
          label={t('symptom.moreTypes')}
          icon={showsFurther ? 'chevron-up' : 'chevron-down'}
          aria-expanded={Boolean(showsFurther)}
          onPress={() => setShowsFurther(!showsFurther)}
          testID="symptom.type.more"
        />
        {showsFurther && FURTHER_SYMPTOM_TYPES.map(tile)}
      </TileGrid>
      <OwnTypeGrid types={ownTiles} tileOf={tile} />
      <Tile
        label={t('symptom.ownWords')}
        selected={isTyping}
        onPress={() => isTyping || choose({typed: ''})}
        testID="symptom.type.own"
      />
      {isTyping && <OwnWordsInput value={value.typed} onChange={typed => choose({typed})} invalid={Boolean(problem)} />}
      <Problem problem={problem} testID="symptom.type.problem" />
    </Board>
  );
});

export const WhatBoard = ({ownTypes}) => <What ownTypes={ownTypes} change={useFormChange()} />;
