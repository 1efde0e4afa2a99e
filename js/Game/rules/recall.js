import {chanceFor} from './chance';
import {missed, right} from './scoring';

const SHORTEST = 3;

/**
 * The rules of a game in which a sequence is studied for as long as the player likes, entered from memory, and then
 * shown again. The next one is a step longer after a right answer, and a step shorter after a wrong one.
 */
export function recallRules({longest, sequenceOf, mayFollow}) {
  const posed = (state, puzzle, length) => ({
    ...state,
    puzzle,
    sequence: sequenceOf(chanceFor(state.seed, puzzle), Math.min(Math.max(length, SHORTEST), longest)),
    entered: [],
    stage: 'study',
    verdict: null,
  });

  function proceed(state) {
    const {stage, sequence, entered, puzzle} = state;
    const isRight = entered.join() === sequence.join();
    if (stage === 'study') return {...state, stage: 'enter'};
    if (stage === 'review') return posed(state, puzzle + 1, sequence.length + (isRight ? 1 : -1));
    if (entered.length === 0) return state;
    const checked = {...state, stage: 'review'};
    return isRight ? right(checked, sequence.length) : missed(checked, 'shownAgain');
  }

  function enter(state, item) {
    const {stage, sequence, entered} = state;
    const fits = stage === 'enter' && entered.length < sequence.length && mayFollow(entered, item);
    return fits ? {...state, entered: [...entered, item]} : state;
  }

  return {
    seconds: 120,
    start: seed => posed({seed, score: 0}, 0, SHORTEST),
    moves: {proceed, enter, takeBack: state => ({...state, entered: state.entered.slice(0, -1)})},
    finish: state => (state.stage === 'enter' ? proceed(state) : state),
  };
}
