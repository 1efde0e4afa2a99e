import {fold} from '../utilities/text';
import {KINDS, kindsWhere} from './kinds';

// SQLite limits how deep an expression may be. Nobody searches for more words than these.
const MOST_WORDS = 20;

const any = parts => joined(parts, ' OR ');
const every = parts => joined(parts, ' AND ');
const joined = (parts, operator) => ({
  sql: `(${parts.map(part => part.sql).join(operator)})`,
  values: parts.flatMap(part => part.values),
});
const holds = (column, text) => ({sql: `instr(${column}, ?)`, values: [text]});

/** Words that make up a label stay together, so "left foot" does not find a left hand with a right foot. */
function termsOf(words, labels) {
  if (words.length === 0) return [];
  const codesFor = length => {
    const phrase = words.slice(0, length).join(' ');
    return labels.filter(({label}) => label.includes(phrase)).flatMap(({codes}) => codes);
  };
  let length = words.length;
  while (length > 1 && codesFor(length).length === 0) length--;
  return [
    {words: words.slice(0, length), codes: [...new Set(codesFor(length))]},
    ...termsOf(words.slice(length), labels),
  ];
}

function termCondition({words, codes}) {
  const own = any([every(words.map(word => holds('words', word))), ...codes.map(code => holds('codes', ` ${code} `))]);
  const parentKinds = Object.values(KINDS).flatMap(({parent}) => parent?.kinds ?? []);
  const namedKinds = kindsWhere((_, kind) => codes.includes(`kind.${kind}`));
  const kindIn = kinds => `kind IN (${kinds.map(kind => `'${kind}'`)})`;
  return any([
    own,
    {sql: kindIn(namedKinds), values: []},
    {sql: `parent_id IN (SELECT id FROM timeline WHERE +${kindIn(parentKinds)} AND ${own.sql})`, values: own.values},
  ]);
}

/**
 * Finds the rows in which, or in whose parent, every word stands: in the user's text or in a label.
 * `labels` are `{label, codes}` in the language shown, since only codes are stored.
 */
export function searchCondition(search, labels) {
  const folded = labels.map(({label, codes}) => ({label: fold(label), codes}));
  return every(termsOf(fold(search).split(' ').slice(0, MOST_WORDS), folded).map(termCondition));
}
