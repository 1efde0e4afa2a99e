// A shape is a sorted list of squares, each `[x, y]`, that touches the top and the left edge.
import {chanceFor} from './chance';
import {guessed} from './scoring';

export const SHAPE_SPAN = 4;
const STEPS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];

function shapeOf(squares) {
  const [left, top] = [0, 1].map(axis => Math.min(...squares.map(square => square[axis])));
  return squares.map(([x, y]) => [x - left, y - top]).sort(([x1, y1], [x2, y2]) => x1 - x2 || y1 - y2);
}

const isSame = (one, other) => String(one) === String(other);
const turned = shape => shapeOf(shape.map(([x, y]) => [-y, x]));
const mirrored = shape => shapeOf(shape.map(([x, y]) => [-x, y]));
const turnsOf = shape => [shape, turned(shape), turned(turned(shape)), turned(turned(turned(shape)))];

/** A shape that no turn makes into its mirror image. With any other, both answers would be right. */
function handedShape(chance, size) {
  let shape = [[0, 0]];
  while (shape.length < size) {
    const [[x, y], [right, down]] = [chance.pick(shape), chance.pick(STEPS)];
    const square = [x + right, y + down];
    const grown = shapeOf([...shape, square]);
    if (!shape.some(taken => isSame(taken, square)) && Math.max(...grown.flat()) < SHAPE_SPAN) shape = grown;
  }
  return turnsOf(shape).some(turn => isSame(turn, mirrored(shape))) ? handedShape(chance, size) : shape;
}

function posed(state, puzzle) {
  const chance = chanceFor(state.seed, puzzle);
  const shape = handedShape(chance, Math.min(5 + Math.floor(state.score / 6), 7));
  const match = chance.pick(turnsOf(shape).filter(turn => !isSame(turn, shape)));
  const options = chance.shuffled([match, chance.pick(turnsOf(mirrored(shape)))]);
  return {...state, puzzle, shape, options, solution: options.indexOf(match)};
}

const answer = (state, option) => posed(guessed(state, option === state.solution, 'mirrored'), state.puzzle + 1);

export const mentalRotation = {seconds: 120, start: seed => posed({seed, score: 0}, 0), moves: {answer}};
