// An entry of a word list is a word and its other names, as in 'sofa/couch/settee'. `grammar` comes with the list:
// its `fillers` are words to pass over, and its `endings` turn a word into its plural or feminine form.
import {countUpTo} from '../../utilities/numbers';
import {fold} from '../../utilities/text';

const SHORTEST_WITH_SLIP = 5;
const SHORTEST_PART = 4;

export const mainName = entry => entry.split('/')[0];

/** A word without what people vary: case, accents, the way an umlaut is typed, punctuation, ph for f, doubling. */
const skeletonOf = word =>
  fold(word)
    .normalize('NFD')
    .replace(/[^\p{L}\d]/gu, '')
    .replaceAll('ph', 'f')
    .replace(/(.)\1+/g, '$1')
    .replace(/([aou])e/g, '$1');

const isFiller = (word, {fillers}) => fillers.includes(fold(word));

export const wordsOf = answer => answer.split(/\s+/).filter(word => skeletonOf(word) !== '');

/** The words as one answer, without the articles and other fillers at either end. */
export function answerOf(words, grammar) {
  const meant = words.map(word => !isFiller(word, grammar));
  return words.slice(meant.indexOf(true), meant.lastIndexOf(true) + 1).join(' ');
}

const isFormOf = (form, word, {endings}) =>
  endings.some(([from, to]) => word.endsWith(from) && form === word.slice(0, word.length - from.length) + to);

/** One letter is missing, extra or wrong, or two have changed places. */
function isOneSlipApart(one, other) {
  let same = 0;
  while (same < one.length && one[same] === other[same]) same++;
  const [rest, otherRest] = [one.slice(same), other.slice(same)];
  return (
    rest.slice(1) === otherRest ||
    rest === otherRest.slice(1) ||
    rest.slice(1) === otherRest.slice(1) ||
    rest[1] + rest[0] + rest.slice(2) === otherRest
  );
}

const skeletons = new Map();
function namesOf(entry) {
  if (!skeletons.has(entry)) skeletons.set(entry, entry.split('/').map(skeletonOf));
  return skeletons.get(entry);
}

const entryWhere = (entries, test) => entries.find(entry => namesOf(entry).some(test));

/** The entry that `answer` spells, in any of its forms. */
export function entrySpelt(answer, entries, grammar) {
  const typed = skeletonOf(answer);
  return (
    entryWhere(entries, name => name === typed) ??
    entryWhere(entries, name => isFormOf(typed, name, grammar) || isFormOf(name, typed, grammar))
  );
}

/** The entry that `answer` misses by one slip of the finger. Among short words, a slip makes another word. */
export function entryMistyped(answer, entries) {
  const typed = skeletonOf(answer);
  return entryWhere(
    entries,
    name => Math.max(name.length, typed.length) >= SHORTEST_WITH_SLIP && isOneSlipApart(typed, name),
  );
}

/** Whether the last part of a compound is on the list, as in "Kirschtomate". */
export function endsInEntry(answer, entries, grammar) {
  const typed = skeletonOf(answer);
  return countUpTo(SHORTEST_PART - 1, typed.length - SHORTEST_PART).some(start =>
    entrySpelt(typed.slice(start), entries, grammar),
  );
}
