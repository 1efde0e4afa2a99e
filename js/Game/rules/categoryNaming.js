import {chanceFor} from './chance';
import {missed, right} from './scoring';
import {answerOf, endsInEntry, entryMistyped, entrySpelt, mainName, wordsOf} from './spelling';

const MOST_WORDS_IN_A_NAME = 4;

/** Splits dictated words at the names that the list knows. What stands before a name stays with it: "brown bear". */
function answersIn(words, {entries, grammar}) {
  for (let start = 0; start < words.length; start++) {
    for (let end = Math.min(words.length, start + MOST_WORDS_IN_A_NAME); end > start; end--) {
      if (!entrySpelt(answerOf(words.slice(start, end), grammar), entries, grammar)) continue;
      const answer = {word: answerOf(words.slice(0, end), grammar), isOfKind: true};
      return [answer, ...answersIn(words.slice(end), {entries, grammar})];
    }
  }
  const word = answerOf(words, grammar);
  return word === '' ? [] : [{word, isOfKind: endsInEntry(word, entries, grammar)}];
}

const counted = (state, entry) =>
  right({...state, named: [entry, ...state.named]}, 1, 'counted', {word: mainName(entry)});

function judged(state, {word, isOfKind}) {
  const {entries, named, grammar} = state;
  const known = entrySpelt(word, [...entries, ...named], grammar);
  if (named.includes(known)) return missed(state, 'namedBefore', {word: mainName(known)});
  const entry = known ?? entryMistyped(word, entries) ?? (isOfKind ? word : null);
  // What only looks like a word that was named before may well be another word.
  return entry && !named.includes(entry) ? counted(state, entry) : {...state, doubted: [...state.doubted, word]};
}

const withDoubt = state => (state.doubted.length > 0 ? missed(state, 'unknown', {word: state.doubted[0]}) : state);

function submit(state) {
  const answers = state.typed.split(/[,;./\n]/).flatMap(part => answersIn(wordsOf(part), state));
  return answers.length === 0 ? state : withDoubt(answers.reduce(judged, {...state, typed: '', doubted: []}));
}

/** No list holds every right answer, so the player has the last word. */
function insist(state) {
  const [word, ...others] = state.doubted;
  if (!word) return state;
  const doubted = others.filter(other => !entrySpelt(other, [word], state.grammar));
  return withDoubt(counted({...state, doubted}, word));
}

export const categoryNaming = {
  seconds: 120,
  start(seed, {categories, grammar}) {
    const [category, list] = chanceFor(seed).pick(Object.entries(categories));
    return {score: 0, grammar, category, entries: list.split(', '), named: [], doubted: [], typed: ''};
  },
  moves: {type: (state, typed) => ({...state, typed}), submit, insist},
  finish: submit,
};
