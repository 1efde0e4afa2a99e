import {ChoiceTiles, codeOptions, Column, TextBox, useWording} from '../../controls';

const OWN = 'own';

function ListedOrOwnInput({label, options, value: {code, words}, onChange, invalid, testID}) {
  const {t} = useWording();
  return (
    <Column>
      <ChoiceTiles
        label={label}
        options={[...options, {value: OWN, label: t('medication.ownWords')}]}
        value={code}
        onChange={chosen => onChange({code: chosen, words})}
        testID={testID}
      />
      {code === OWN && (
        <TextBox
          label={t('medication.ownWordsLabel', {field: label})}
          value={words}
          onChange={typed => onChange({code, words: typed})}
          invalid={invalid}
          testID={`${testID}.words`}
        />
      )}
    </Column>
  );
}

/** A type of field that holds one of a vocabulary's codes, or the user's own words. */
export const listedOrOwn = (vocabulary, codes, t) => ({
  Input: ListedOrOwnInput,
  props: {options: codeOptions(vocabulary, codes, t)},
  toTyped: value => (value && !codes.includes(value) ? {code: OWN, words: value} : {code: value || null, words: ''}),
  fromTyped: ({code, words}) => ({value: code === OWN ? words : (code ?? '')}),
});
