import {countUpTo} from '../../utilities/numbers';
import {chanceFor} from './chance';
import {missed, right} from './scoring';
import {grammarOf, lexiconOf} from './spelling';

const MOST_WORDS_IN_A_NAME = 4;

/** Cuts words into the longest names that the list knows, and single words between them. */
function namesIn(words, lexicon) {
  if (words.length === 0) return [];
  const first = length => words.slice(0, length).join(' ');
  const length = countUpTo(1, MOST_WORDS_IN_A_NAME).findLast(count => lexicon.entrySpelt(first(count))) ?? 1;
  return [first(length), ...namesIn(words.slice(length), lexicon)];
}

const withoutFillers = (answers, lexicon) => answers.map(text => lexicon.meantWords(text).join(' ')).filter(Boolean);

/**
 * What an answer counts as, or undefined if only the player can tell. No slip is corrected, since among so many words
 * it is too often another word: "house" is no horse.
 */
function entryFor(answer, lexicon) {
  const listed = lexicon.entrySpelt(answer);
  if (listed) return listed;
  // "Milk bottle" may be one thing or two.
  const mayBeSeveral = namesIn(answer.split(' '), lexicon).filter(lexicon.entrySpelt).length > 1;
  return !mayBeSeveral && lexicon.isCompound(answer) ? answer : undefined;
}

/** The answers in a text without commas, as dictation gives it. */
function answersIn(text, lexicon) {
  const phrases = [];
  namesIn(lexicon.meantWords(text), lexicon).forEach((name, place, names) => {
    const isQualified = place > 0 && lexicon.isQualifier(names[place - 1]);
    phrases.push(isQualified ? `${phrases.pop()} ${name}` : name);
  });
  const mayBeOneName = phrases.length === 2 && !phrases.every(phrase => entryFor(phrase, lexicon));
  return mayBeOneName ? [phrases.join(' ')] : withoutFillers(phrases, lexicon);
}

const counted = (state, word, entry) => right({...state, named: [{word, entry}, ...state.named]}, 1, 'counted', {word});

function judged(state, word) {
  const {lexicon, grammar, named, doubted} = state;
  const sameAmong = words => lexiconOf(words, grammar).entrySpelt(word);
  const entry = lexicon.entrySpelt(word) ?? sameAmong(named.map(answer => answer.entry)) ?? entryFor(word, lexicon);
  if (!entry) return sameAmong(doubted) ? state : {...state, doubted: [...doubted, word]};
  const before = named.find(answer => answer.entry === entry);
  return before ? missed(state, 'namedBefore', {word: before.word}) : counted(state, word, entry);
}

function submit(state) {
  const answers = state.typed.split(/[,;./&+\n]/).flatMap(text => answersIn(text, state.lexicon));
  return answers.reduce(judged, {...state, typed: '', verdict: null});
}

/** A move that settles the first of the answers that the game has asked about. */
const settling = move => state => {
  const [word, ...doubted] = state.doubted;
  return word ? move({...state, doubted, verdict: null}, word) : state;
};

export const categoryNaming = {
  seconds: 120,
  start(seed, words) {
    const grammar = grammarOf(words);
    const [category, list] = chanceFor(seed).pick(Object.entries(words.categories));
    const lexicon = lexiconOf(list.split(', '), grammar);
    return {score: 0, grammar, category, lexicon, named: [], doubted: [], typed: ''};
  },
  moves: {
    type: (state, typed) => ({...state, typed}),
    submit,
    insist: settling((state, word) => counted(state, word, word)),
    withdraw: settling(state => state),
    separate: settling((state, words) =>
      withoutFillers(namesIn(words.split(' '), state.lexicon), state.lexicon).reduce(judged, state),
    ),
  },
  finish: submit,
};
