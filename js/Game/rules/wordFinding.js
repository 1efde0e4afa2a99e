import {chanceFor} from './chance';
import {missed, right} from './scoring';
import {grammarOf, lexiconOf, mainName} from './spelling';

const TYPED_POINTS = 3;
const CHOSEN_POINTS = 1;
const CHOICES = 4;

function posed(state, puzzle) {
  const [entry, clue] = state.deck[puzzle % state.deck.length];
  return {...state, puzzle, entry, clue, typed: '', doubted: [], choices: null};
}

const otherEntries = state => state.deck.map(([entry]) => entry).filter(entry => entry !== state.entry);

const solved = (state, points, says) =>
  posed(right(state, points, says, {word: mainName(state.entry)}), state.puzzle + 1);

const skip = state => posed(missed(state, 'wordWas', {word: mainName(state.entry)}), state.puzzle + 1);

function submit(state) {
  const {typed, entry, grammar} = state;
  const {meantWords, entrySpelt, entryMistyped, isCompound} = lexiconOf([entry], grammar);
  const words = meantWords(typed);
  const answer = words.join(' ');
  if (answer === '') return state;
  // Only one thing is asked for, so a word before it says which kind: "door key".
  const isClose = entryMistyped(answer) || isCompound(answer) || entrySpelt(words.slice(1).join(' '));
  const isRight = entrySpelt(answer) || (isClose && !lexiconOf(otherEntries(state), grammar).entrySpelt(answer));
  return isRight ? solved(state, TYPED_POINTS, 'rightWord') : {...state, doubted: [answer], verdict: null};
}

function offerChoices(state) {
  const {shuffled} = chanceFor(state.seed, state.puzzle + 1);
  const others = shuffled(otherEntries(state));
  const choices = shuffled([state.entry, ...others.slice(0, CHOICES - 1)]).map(mainName);
  return {...state, choices, typed: '', doubted: [], verdict: null};
}

export const wordFinding = {
  seconds: 180,
  start: (seed, words) =>
    posed({seed, score: 0, grammar: grammarOf(words), deck: chanceFor(seed).shuffled(Object.entries(words.clues))}, 0),
  moves: {
    type: (state, typed) => ({...state, typed, doubted: []}),
    submit,
    skip,
    offerChoices,
    choose: (state, word) => (word === mainName(state.entry) ? solved(state, CHOSEN_POINTS, 'rightWord') : skip(state)),
    insist: state => (state.doubted.length > 0 ? solved(state, TYPED_POINTS, 'countedBeside') : state),
    withdraw: state => ({...state, typed: '', doubted: []}),
  },
  finish: submit,
};
