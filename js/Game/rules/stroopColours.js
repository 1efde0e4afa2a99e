import {chanceFor} from './chance';
import {guessed} from './scoring';

/** Shown on black in both themes. There is no green, since an inflamed optic nerve often dulls red against green. */
export const INKS = {red: '#ff5247', blue: '#4d9fff', yellow: '#ffd600', white: '#ffffff'};
const COLOURS = Object.keys(INKS);

/** The colour just `tapped` is never the next answer, which would pass for a repeated touch. */
function posed(state, puzzle, tapped) {
  const {pick} = chanceFor(state.seed, puzzle);
  const word = pick(COLOURS.filter(colour => colour !== state.word));
  return {...state, puzzle, word, ink: pick(COLOURS.filter(colour => colour !== word && colour !== tapped))};
}

const answer = (state, colour) =>
  posed(guessed(state, colour === state.ink, 'inkWas', {ink: state.ink}), state.puzzle + 1, colour);

export const stroopColours = {seconds: 60, start: seed => posed({seed, score: 0}, 0), moves: {answer}};
