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

const only = kind => values => values.kind === kind;

/** The fields of all kinds of result, labelled for the `kind` that is chosen. */
export const resultFields = (t, kind) => [
  {
    name: 'kind',
    type: 'choice',
    label: t('result.kind'),
    options: codeOptions('resultKind', RESULT_KINDS, t),
    tileWidth: 125,
  },
  {name: 'date', type: 'day', label: t('common.date')},
  {name: 'vaccine', label: t('result.vaccine'), when: only('vaccination')},
  {
    name: 'batch',
    label: t('result.batch'),
    when: only('vaccination'),
    autoCapitalize: 'characters',
    autoCorrect: false,
  },
  {
    name: 'title',
    ...(kind === 'lab' ? {label: t('result.labName'), hint: t('result.labNameHint')} : {label: t('result.title')}),
  },
  {name: 'labValue', type: labNumber, label: t('result.labValue'), when: only('lab')},
  {name: 'unit', label: t('result.unit'), when: only('lab'), autoCapitalize: 'none', autoCorrect: false},
  {name: 'referenceRange', label: t('result.referenceRange'), when: only('lab'), autoCapitalize: 'none'},
  {name: 'description', type: 'longText', label: t('result.description')},
];

/** What a result is called if it is given no title. A lab value needs its name. */
export const defaultTitle = ({kind, vaccine}, t) =>
  kind === 'lab' ? '' : vaccine.trim() || t(kind ? `codes.resultKind.${kind}` : 'codes.kind.result');
