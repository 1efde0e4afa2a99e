import {unique} from '../../utilities/lists';
import {chanceFor} from './chance';
import {missed, right} from './scoring';

// Icons whose outlines differ even when they are blurred.
const FACES = ['anchor', 'bell', 'bicycle', 'car', 'cat', 'coffee', 'fish', 'flower', 'heart', 'home', 'key', 'music'];
const PAIRS = 6;
const BEST_POINTS = 5;

function dealt(state, puzzle) {
  const {shuffled} = chanceFor(state.seed, puzzle);
  const faces = shuffled(FACES).slice(0, PAIRS);
  return {
    ...state,
    puzzle,
    cards: shuffled([...faces, ...faces]),
    up: [],
    found: [],
    seen: [],
    slips: 0,
    verdict: null,
  };
}

/** Two cards that differ stay up for as long as the eyes need. The next try begins with any card, also one of them. */
function turn(state, place) {
  const {cards, up, found, seen, slips} = state;
  if (found.includes(place)) return state;
  if (up.length !== 1) return {...state, up: [place], verdict: null};
  if (up[0] === place) return state;

  const both = [up[0], place];
  if (cards[up[0]] === cards[place]) {
    const points = Math.max(1, BEST_POINTS - slips);
    return right({...state, up: [], found: [...found, ...both], slips: 0}, points, 'pair');
  }
  // Bad luck costs nothing. A slip is a miss that the cards seen so far could have prevented.
  const isSlip = seen.includes(place) || seen.some(other => other !== up[0] && cards[other] === cards[up[0]]);
  return missed({...state, up: both, seen: unique([...seen, ...both]), slips: slips + Number(isSlip)}, 'noPair');
}

export const isCleared = ({found, cards}) => found.length === cards.length;

export const cardPairs = {
  seconds: 120,
  start: seed => dealt({seed, score: 0}, 0),
  moves: {turn, deal: state => (isCleared(state) ? dealt(state, state.puzzle + 1) : state)},
};
