import {codeOptions} from '../controls';
import {FIELD_TYPES} from '../controls/form';
import {RESULT_KINDS} from '../journal/kinds/result';
import {problem} from '../journal/problems';
import {parseNumber} from '../utilities/numbers';

const labNumber = {
  ...FIELD_TYPES.number,
  // The decimal keypad has no minus, and some values are negative.
  props: {keyboardType: 'numbers-and-punctuation'},
  fromTyped: (typed, wording) =>
    parseNumber(typed, wording.language).fault === 'notANumber'
      ? {problem: problem('result.notANumber')}
      : FIELD_TYPES.number.fromTyped(typed, wording),
};

const OWN_FIELDS = {vaccine: 'vaccination', batch: 'vaccination', labValue: 'lab', unit: 'lab', referenceRange: 'lab'};

/** The fields in which a stored result has a value. They stay in view whatever its kind, so none is lost unseen. */
export const heldFields = stored => Object.keys(OWN_FIELDS).filter(name => (stored?.[name] ?? '') !== '');
const shown = name => values => values.kind === OWN_FIELDS[name] || values.held.includes(name);

export const leadingFields = t => [
  {
    name: 'kind',
    type: 'choice',
    label: t('result.kind'),
    options: codeOptions('resultKind', RESULT_KINDS, t),
    tileWidth: 125,
  },
  {name: 'date', type: 'day', label: t('common.date')},
];

/** The fields of all kinds of result, labelled for the `kind` that is chosen. */
export const detailFields = (t, kind) => [
  {name: 'vaccine', label: t('result.vaccine'), when: shown('vaccine')},
  {
    name: 'batch',
    label: t('result.batch'),
    when: shown('batch'),
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  {
    name: 'title',
    ...(kind === 'lab' ? {label: t('result.labName'), hint: t('result.labNameHint')} : {label: t('result.title')}),
  },
  {name: 'labValue', type: labNumber, label: t('result.labValue'), when: shown('labValue')},
  {name: 'unit', label: t('result.unit'), when: shown('unit'), autoCapitalize: 'none', autoCorrect: false},
  {name: 'referenceRange', label: t('result.referenceRange'), when: shown('referenceRange'), autoCapitalize: 'none'},
  {
    name: 'description',
    type: 'longText',
    label: t('result.description'),
    hint: kind === 'lab' && t('result.inWordsHint'),
  },
];
