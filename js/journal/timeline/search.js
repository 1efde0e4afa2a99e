import {unique} from '../../utilities/lists';
import {foldForSearch} from '../../utilities/text';

// SQLite limits how deep an expression may be. Nobody searches for more words than these.
const MOST_WORDS = 20;
const MARKS = '[.,;:!?¡¿\'"“”„«»‹›()[\\]…·–—-]+';
const MARKS_AROUND = new RegExp(`^${MARKS}|${MARKS}$`, 'g');

const joined = (parts, operator) => ({
  sql: `(${parts.map(part => part.sql).join(operator)})`,
  values: parts.flatMap(part => part.values),
});
export const any = parts => joined(parts, ' OR ');
export const every = parts => joined(parts, ' AND ');
export const holdsCode = code => ({sql: 'instr(codes, ?)', values: [` ${code} `]});
const holdsWord = word => ({sql: 'instr(words, ?)', values: [word]});

function wordsOf(search) {
  const typed = foldForSearch(search);
  // A comma before a digit is a decimal comma.
  const words = typed.split(/ |[,;](?!\d)/).flatMap(word => word.replace(MARKS_AROUND, '') || []);
  return words.length > 0 ? words.slice(0, MOST_WORDS) : [typed];
}

/** Words that make up a label stay together, so "left foot" does not find a left hand with a right foot. */
function termsOf(words, labels) {
  if (words.length === 0) return [];
  const labelsFor = length => {
    const phrase = words.slice(0, length).join(' ');
    return labels.filter(({label, onlyFromStart}) =>
      onlyFromStart ? label.startsWith(phrase) : label.includes(phrase),
    );
  };
  let length = words.length;
  while (length > 1 && labelsFor(length).length === 0) length--;
  const meanings = unique(labelsFor(length).map(({codes}) => codes.join(' ')));
  const term = any([
    every(words.slice(0, length).map(holdsWord)),
    ...meanings.map(codes => every(codes.split(' ').map(holdsCode))),
  ]);
  return [term, ...termsOf(words.slice(length), labels)];
}

/**
 * A condition on a row's `words` and `codes`: every word stands in the user's text or in a label. Only codes are stored,
 * so `labels` are `{label, codes, onlyFromStart}` in the language shown. A row has a label if it holds all of its codes.
 */
export function searchCondition(search, labels) {
  const folded = labels.map(entry => ({...entry, label: foldForSearch(entry.label)}));
  return every(termsOf(wordsOf(search), folded));
}
