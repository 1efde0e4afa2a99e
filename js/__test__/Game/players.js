// Players who know only what the screen shows. Each makes a few moves, well or badly.
import {screen} from '@testing-library/react-native';
import words from '../../../json/words/en.json';
import {press, textsOf, type} from '../support';

export const labelsOf = testID => screen.getAllByTestId(testID).map(element => element.props.accessibilityLabel);
export const pressAt = (testID, place) => press(screen.getAllByTestId(testID)[place]);

async function repeat(times, move) {
  for (let turn = 0; turn < times; turn++) await move();
}

export async function say(answer) {
  await type('game.answer', answer);
  await press('game.submit');
}

export const wordForClue = () =>
  Object.keys(words.clues)
    .find(entry => words.clues[entry] === textsOf('game.clue')[0])
    .split('/')[0];

async function cardPairs(isGood) {
  const faces = [];
  async function turn(place) {
    await pressAt('game.card', place);
    faces[place] = /: (\w+)/.exec(labelsOf('game.card')[place])?.[1];
  }
  const partnerOf = place => faces.findIndex((face, other) => other !== place && face && face === faces[place]);
  const inPlay = () => labelsOf('game.card').flatMap((label, place) => (label.includes('paired') ? [] : [place]));
  const isDown = place => labelsOf('game.card')[place].includes('face down');
  const unseen = () => inPlay().find(place => !faces[place]);
  if (!isGood) return repeat(3, () => turn(0).then(() => turn(1)));
  while (inPlay().length > 0) {
    const first = inPlay().find(place => isDown(place) && partnerOf(place) >= 0) ?? unseen();
    await turn(first);
    await turn(partnerOf(first) >= 0 ? partnerOf(first) : unseen());
  }
  await press('game.deal');
}

const recalling = (read, enter) => isGood =>
  repeat(2, async () => {
    const sequence = read();
    await press('game.proceed');
    for (const item of isGood ? sequence : sequence.slice(1)) await enter(item);
    await press('game.proceed', 'game.proceed');
  });

const pathShown = () =>
  labelsOf('game.square')
    .map((label, place) => ({place, step: /step (\d+)/.exec(label)?.[1]}))
    .filter(({step}) => step)
    .sort((one, other) => one.step - other.step)
    .map(({place}) => place);

/** The squares of a drawn shape, as text that is the same wherever the shape lies. */
function outlineOf(squares) {
  const [left, top] = [0, 1].map(axis => Math.min(...squares.map(square => square[axis])));
  return String(squares.map(([x, y]) => `${x - left}:${y - top}`).sort());
}

export function isTurnOf(shape, other) {
  const turns = [([x, y]) => [-y, x], ([x, y]) => [-x, -y], ([x, y]) => [y, -x], square => square];
  return turns.some(turn => outlineOf(shape.map(turn)) === outlineOf(other));
}

const shapesOf = testID =>
  screen.getAllByTestId(testID).map(path => [...path.props.d.matchAll(/M(\d+),(\d+)/g)].map(([, x, y]) => [+x, +y]));

export const PLAYERS = {
  cardPairs,
  numberSpan: recalling(
    () => textsOf('game.digits')[0].match(/\d/g),
    digit => press(`game.digit.${digit}`),
  ),
  pathRecall: recalling(pathShown, place => pressAt('game.square', place)),
  targetTapping: isGood =>
    repeat(6, () => {
      const [target] = textsOf('game.target');
      const open = screen.getAllByRole('checkbox', {checked: false, disabled: false});
      return press(open.find(sign => (sign.props.accessibilityLabel === target) === isGood));
    }),
  stroopColours: isGood =>
    repeat(5, () => {
      const [, word, ink] = /word (\w+), written in (\w+)/.exec(
        screen.getByLabelText(/written in/).props['aria-label'],
      );
      return press(`game.colour.${isGood ? ink : word}`);
    }),
  mentalRotation: isGood =>
    repeat(5, () => {
      const [shape] = shapesOf('game.shape');
      return press(`game.option.${shapesOf('game.optionShape').findIndex(one => isTurnOf(shape, one) === isGood)}`);
    }),
  wordFinding: isGood =>
    repeat(3, () => (isGood ? say(` ${wordForClue().toUpperCase()} `) : say('qqxq').then(() => press('game.skip')))),
  async categoryNaming(isGood) {
    const known = words.categories[textsOf('game.category')[0]].split(', ').map(entry => entry.split('/')[0]);
    for (const word of isGood ? known.slice(0, 4) : [known[0], known[0], 'qqxq']) await say(word);
    if (!isGood) await press('game.withdraw');
  },
};
