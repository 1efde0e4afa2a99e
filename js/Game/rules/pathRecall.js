import {countUpTo} from '../../utilities/numbers';
import {recallRules} from './recall';

export const SIDE = 4;
export const SQUARES = countUpTo(0, SIDE * SIDE - 1);

export const placeOf = square => ({row: Math.floor(square / SIDE), column: square % SIDE});

function areNeighbours(...squares) {
  const [one, other] = squares.map(placeOf);
  return Math.abs(one.row - other.row) + Math.abs(one.column - other.column) === 1;
}

// A path never crosses itself, so a square that is touched twice is entered once.
const mayFollow = (path, square) => !path.includes(square);

/** A walk of `length` squares that begins with `path`, or undefined from a dead end. */
function walk(chance, length, path = []) {
  if (path.length === length) return path;
  const steps = SQUARES.filter(
    square => path.length === 0 || (mayFollow(path, square) && areNeighbours(path.at(-1), square)),
  );
  return chance.shuffled(steps).reduce((found, square) => found ?? walk(chance, length, [...path, square]), undefined);
}

export const pathRecall = recallRules({longest: 14, sequenceOf: walk, mayFollow});
