// A type of field: the control that edits it, and how a stored value becomes what is typed, and back.
// `fromTyped` gives `{value}` or `{problem}`. Ranges and limits are left to the kind's schema.
import {clock, day} from '../../journal/fields';
import {problem} from '../../journal/problems';
import {clockOf, dayOf, momentAt} from '../../utilities/moments';
import {parseNumber, typedNumber} from '../../utilities/numbers';
import {DayInput, MomentInput} from '../inputs/CalendarInputs';
import {TextBox} from '../inputs/TextBox';
import {ChoiceTiles} from '../TileGrid';
import {Toggle} from '../Toggle';

const asItIs = empty => ({toTyped: value => value ?? empty, fromTyped: value => ({value})});

function readNumber(typed, {language}) {
  const {value, fault} = parseNumber(typed, language);
  if (!fault) return {value};
  const [whole, rest] = typed.trim().split(/[.,]/);
  const decimal = typedNumber(Number(`${whole}.${rest}`), language);
  return {problem: problem(`problem.${fault}`, fault === 'ambiguous' ? {whole: whole + rest, decimal} : {})};
}

export const typedMoment = moment => ({day: moment ? dayOf(moment) : '', clock: moment ? clockOf(moment) : '', moment});

export function readMoment(typed) {
  if (!day.safeParse(typed.day).success || !clock.safeParse(typed.clock).success) {
    return {problem: problem('problem.dayAndTime')};
  }
  // Left as it was, a moment keeps its seconds and the offset of the place where it was recorded.
  const isUntouched = typed.moment?.startsWith(`${typed.day}T${typed.clock}`);
  return {value: isUntouched ? typed.moment : momentAt(typed.day, typed.clock)};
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
