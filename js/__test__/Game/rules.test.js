import fc from 'fast-check';
import german from '../../../json/words/de.json';
import english from '../../../json/words/en.json';
import {GAME_CODES} from '../../codes/games';
import {GAMES} from '../../Game/games';
import {placeOf} from '../../Game/rules/pathRecall';
import {countUpTo} from '../../utilities/numbers';
import {isTurnOf} from './players';

const forAnySeed = check => fc.assert(fc.property(fc.integer(), check), {seed: 6, numRuns: 30});
const rulesOf = code => ({...GAMES[code].rules, ...GAMES[code].rules.moves});

test.each(GAME_CODES)('%s deals the same round for a seed, and other rounds for other seeds', code => {
  const opening = seed => JSON.stringify({...GAMES[code].rules.start(seed, english), seed: null});
  expect(opening(7)).toBe(opening(7));
  expect(new Set(countUpTo(1, 30).map(opening)).size).toBeGreaterThan(5);
});

test('exactly one of the shapes is a turn of the model, and it never lies the same way', () => {
  const {start, answer} = rulesOf('mentalRotation');
  forAnySeed(seed => {
    for (let state = start(seed); state.score < 20; state = answer(state, state.solution)) {
      const {shape, options, solution} = state;
      expect(options.map(option => isTurnOf(shape, option))).toEqual([solution === 0, solution === 1]);
      expect(options[solution]).not.toEqual(shape);
    }
  });
});

test.each(['numberSpan', 'pathRecall'])('%s can be answered at every length, by a hand that touches twice', code => {
  const {start, proceed, enter} = rulesOf(code);
  forAnySeed(seed => {
    let state = start(seed);
    for (let puzzle = 0; puzzle < 15; puzzle++) {
      const doubled = state.sequence.flatMap(item => [item, item]);
      const checked = proceed(doubled.reduce(enter, proceed(state)));
      expect(checked.score).toBe(state.score + state.sequence.length);
      state = proceed(checked);
    }
    expect(state.sequence.length).toBeGreaterThanOrEqual(12);
  });
});

test('a path goes from neighbour to neighbour, a slip can be taken back, and a miss shortens the next', () => {
  const {start, proceed, enter, takeBack} = rulesOf('pathRecall');
  forAnySeed(seed => {
    const {sequence} = start(seed);
    const slipped = takeBack(enter(proceed(start(seed)), sequence[2]));
    const longer = proceed(proceed(sequence.reduce(enter, slipped)));
    const places = longer.sequence.map(placeOf);
    const steps = places
      .slice(1)
      .map(({row, column}, at) => Math.hypot(row - places[at].row, column - places[at].column));
    expect(steps).toEqual([1, 1, 1]);
    expect(proceed(proceed(enter(proceed(longer), 0))).sequence).toHaveLength(3);
  });
});

test('in card pairs, a first miss and a second touch cost nothing, and a repeated miss does', () => {
  const {start, turn} = rulesOf('cardPairs');
  const state = {...start(1), cards: ['a', 'b', 'c', 'd', 'a', 'b', 'c', 'd']};
  expect([0, 0, 1, 4, 4, 0, 0].reduce(turn, state).score).toBe(5);
  expect([0, 1, 2, 3, 0, 1, 4, 0].reduce(turn, state).score).toBe(4);
});

test('every board of signs holds its target, and tapping all of them does not pay', () => {
  const {start, tap} = rulesOf('targetTapping');
  forAnySeed(seed => {
    let state = start(seed);
    while (state.puzzle < 20) {
      expect(state.signs).toContain(state.target);
      state = tap(state, state.tapped.length);
    }
    expect(state.score).toBeLessThan(15);
  });
});

describe('word finding', () => {
  const {start, type, submit} = rulesOf('wordFinding');
  function accepted(words, word, answers) {
    const entry = Object.keys(words.clues).find(names => names.split('/')[0] === word);
    const state = {...start(1, words), entry};
    return answers.filter(answer => submit(type(state, answer)).score > 0);
  }

  test.each([
    ['umbrella', ['UMBRELLA', ' an umbrella. ', 'umbrellas', 'umbrela', 'umberlla', 'uumbrellla', 'brolly'], english],
    ['vacuum cleaner', ['Hoover', 'vacuum-cleaner', 'a vacuumcleaner'], english],
    ['scissors', ['a pair of scissors', 'scissor'], english],
    ['Schlüssel', ['schluessel', 'der Schlüssel', 'SCHLUSSEL', 'Schlu\u0308ssel', 'Schlüßel'], german],
    ['Geldbeutel', ['Portemonnaie', 'Portmonee', 'eine Geldbörse'], german],
  ])('"%s" may be typed as %j', (word, answers, words) => {
    expect(accepted(words, word, answers)).toEqual(answers);
  });

  test.each([
    ['en', english],
    ['de', german],
  ])('in %s, each clue takes its own names, no other clue’s word, and does not give its word away', (_, words) => {
    const entries = Object.keys(words.clues).map(entry => entry.split('/'));
    const mainNames = entries.map(([word]) => word);
    expect(entries.length).toBeGreaterThan(100);
    for (const names of entries) {
      expect(accepted(words, names[0], names)).toEqual(names);
      expect(accepted(words, names[0], mainNames)).toEqual([names[0]]);
      expect(words.clues[names.join('/')].toLowerCase()).not.toContain(names[0].toLowerCase());
    }
  });
});

describe('category naming', () => {
  const {start, type, submit, insist} = rulesOf('categoryNaming');
  const after = ({categories, grammar}, category, answers) =>
    answers.reduce(
      (state, answer) => submit(type(state, answer)),
      start(1, {grammar, categories: {[category]: categories[category]}}),
    );

  test.each([
    ['Animals', ['Dog', 'dogs', 'a DOG', 'doog'], 1, english],
    ['Animals', ['mice', 'mouse', 'ponies', 'elefant', 'hippo', 'hippopotamus'], 4, english],
    ['Animals', ['cat, dog; cow', 'lion tiger and polar bear', 'brown bear', 'Brown bears'], 7, english],
    ['Animals', ['table', 'the', '', '12', 'qqxq'], 0, english],
    ['Trees and flowers', ['oak tree', 'oak', 'lily of the valley', 'forget me not'], 3, english],
    ['Tiere', ['Kühe', 'kuh', 'LOEWE', 'Mäuse', 'Schäferhund', 'Schäferhunde', 'Hund und Katze'], 6, german],
    ['Berufe', ['Ärztin', 'Arzt', 'Lehrerin', 'Köchin', 'Bäuerin'], 4, german],
    ['Dinge in der Küche', ['ein Topf', 'ein Ei', 'Töpfe'], 2, german],
  ])('%s: %j count as %i', (category, answers, score, words) => {
    expect(after(words, category, answers).score).toBe(score);
  });

  test('a word that the list lacks counts once, if the player says so', () => {
    const doubting = after(english, 'Animals', ['axolotl, Axolotl']);
    expect(doubting).toMatchObject({score: 0, doubted: ['axolotl']});
    expect(submit(type(insist(insist(doubting)), 'axolotls'))).toMatchObject({
      score: 1,
      verdict: {says: 'namedBefore'},
    });
  });

  test.each([english, german].flatMap(words => Object.keys(words.categories).map(category => [category, words])))(
    'every word listed under %s counts, once',
    (category, words) => {
      const entries = words.categories[category].split(', ');
      const {named, doubted} = after(words, category, [entries.join(',')]);
      expect(entries.length).toBeGreaterThan(90);
      expect([named.map(({entry}) => entry).reverse(), doubted]).toEqual([entries, []]);
    },
  );
});
