// A type of field: the control that edits it, and how a stored value becomes what is typed, and back.
// `fromTyped` gives `{value}` or `{problem}`. Ranges and limits are left to the kind's schema.
import {problem} from '../../journal/problems';
import {parseNumber, typedNumber} from '../../utilities/numbers';
import {DayInput, MomentInput} from '../inputs/CalendarInputs';
import {TextBox} from '../inputs/TextBox';
import {ChoiceTiles} from '../TileGrid';
import {Toggle} from '../Toggle';
import {readMoment, typedMoment} from './typedMoment';

const asItIs = empty => ({toTyped: value => value ?? empty, fromTyped: value => ({value})});

function readNumber(typed, {language}) {
  const {value, fault} = parseNumber(typed, language);
  if (!fault) return {value};
  const [whole, rest] = typed.trim().split(/[.,]/);
  const decimal = typedNumber(Number(`${whole}.${rest}`), language);
  return {problem: problem(`problem.${fault}`, fault === 'ambiguous' ? {whole: whole + rest, decimal} : {})};
}

const numberText = (value, {language}) => typedNumber(value, language);

export const FIELD_TYPES = {
  text: {Input: TextBox, ...asItIs('')},
  longText: {Input: TextBox, props: {multiline: true}, ...asItIs('')},
  number: {Input: TextBox, props: {inputMode: 'decimal'}, toTyped: numberText, fromTyped: readNumber},
  wholeNumber: {
    Input: TextBox,
    props: {inputMode: 'numeric'},
    toTyped: numberText,
    // Whatever is not a number goes on as it is, and the schema's message names the range.
    fromTyped: (typed, wording) => ({value: typed.trim() === '' ? null : (readNumber(typed, wording).value ?? typed)}),
  },
  day: {Input: DayInput, toTyped: value => value ?? '', fromTyped: typed => ({value: typed || null})},
  moment: {Input: MomentInput, toTyped: typedMoment, fromTyped: readMoment},
  choice: {Input: ChoiceTiles, ...asItIs(null)},
  choices: {Input: ChoiceTiles, props: {multiple: true}, ...asItIs([])},
  toggle: {Input: Toggle, showsOwnLabel: true, ...asItIs(false)},
};

/** A field's `type` is a name from FIELD_TYPES, or a type of its own. */
export const typeOfField = ({type = 'text'}) => (typeof type === 'string' ? FIELD_TYPES[type] : type);
