import {countUpTo} from '../../utilities/numbers';
import {chanceFor} from './chance';
import {guessed} from './scoring';

// Icons whose outlines differ even when they are blurred.
const SIGNS = ['star', 'circle', 'triangle', 'plus-thick', 'moon-waning-crescent', 'lightning-bolt'];
const PLACES = 12;
const FEWEST_TARGETS = 2;

function laidOut(state, puzzle) {
  const {below, pick, shuffled} = chanceFor(state.seed, puzzle);
  const target = pick(SIGNS.filter(sign => sign !== state.target));
  const others = SIGNS.filter(sign => sign !== target);
  const targets = FEWEST_TARGETS + below(3);
  const signs = shuffled(countUpTo(1, PLACES).map(place => (place <= targets ? target : pick(others))));
  return {...state, puzzle, target, signs, tapped: []};
}

function tap(state, place) {
  const {signs, target, puzzle} = state;
  if (state.tapped.includes(place)) return state;
  const tapped = [...state.tapped, place];
  const next = guessed({...state, tapped}, signs[place] === target, 'otherSign');
  return signs.every((sign, index) => sign !== target || tapped.includes(index)) ? laidOut(next, puzzle + 1) : next;
}

export const targetTapping = {seconds: 60, start: seed => laidOut({seed, score: 0}, 0), moves: {tap}};
