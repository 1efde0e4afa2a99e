import {describeProblem} from '../../journal/problems';
import {joinFilled} from '../../utilities/text';

const LONGEST_QUOTE = 60;
const shortened = text => (text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);

// Each part is named as the app calls it and as the file does, so that it can be found in either.
function placeInWords({key, kind, number, id, field, value, allowed}, t) {
  const fieldName = field?.findLast(step => typeof step === 'string');
  const isQuotable = value === null || typeof value !== 'object';
  return [
    t('refusal.list', {label: t(`restore.list.${kind}`), key}),
    number && t(typeof id === 'string' ? 'refusal.recordWithId' : 'refusal.record', {number, id: shortened(`${id}`)}),
    fieldName &&
      t('refusal.field', {label: t([`refusal.fields.${fieldName}`, 'refusal.otherField']), key: field.join('.')}),
    fieldName &&
      isQuotable &&
      t('refusal.value', {value: value === undefined ? t('refusal.noValue') : shortened(JSON.stringify(value))}),
    allowed && t('refusal.allowed', {values: allowed.join(', ')}),
  ];
}

/** Why a file was refused, and where in it, one fact a line. */
export function refusalInWords({message, place}, {t}) {
  // An editor's "Enter a date" does not help with a file, so some rules have words of their own here.
  const forFiles = (key, values) => t([`refusal.${key}`, key], values);
  const rule = describeProblem(message, forFiles);
  const cause = place?.field ? t('refusal.badValue', {rule}) : rule;
  return joinFilled([cause, ...(place ? placeInWords(place, t) : [])], '\n');
}
