import {chanceFor} from './chance';
import {missed, right} from './scoring';
import {answerOf, entryMistyped, entrySpelt, mainName, wordsOf} from './spelling';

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
  const answer = answerOf(wordsOf(typed), grammar);
  if (answer === '') return state;
  // Another word that the list knows is no slip, however close: "pilot" for "pillow".
  const meant = entrySpelt(answer, [entry, ...otherEntries(state)], grammar) ?? entryMistyped(answer, [entry]);
  return meant === entry
    ? solved(state, TYPED_POINTS, 'rightWord')
    : missed({...state, typed: '', doubted: [answer]}, 'unknown', {word: answer});
}

function offerChoices(state) {
  const {shuffled} = chanceFor(state.seed, state.puzzle + 1);
  const others = shuffled(otherEntries(state));
  const choices = shuffled([state.entry, ...others.slice(0, CHOICES - 1)]).map(mainName);
  return {...state, choices, typed: '', doubted: [], verdict: null};
}

export const wordFinding = {
  seconds: 180,
  start: (seed, {clues, grammar}) =>
    posed({seed, score: 0, grammar, deck: chanceFor(seed).shuffled(Object.entries(clues))}, 0),
  moves: {
    type: (state, typed) => ({...state, typed}),
    submit,
    skip,
    offerChoices,
    choose: (state, word) => (word === mainName(state.entry) ? solved(state, CHOSEN_POINTS, 'rightWord') : skip(state)),
    /** No list holds every right answer, so the player has the last word. */
    insist: state => (state.doubted.length > 0 ? solved(state, TYPED_POINTS, 'countedBeside') : state),
  },
  finish: submit,
};
