import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {GAME_CODES} from '../../codes/games';
import {cardPairs} from '../../Game/rules/cardPairs';
import {openApp, press, setAppState, setNow, settle, textsOf, type} from '../support';
import {labelsOf, PLAYERS, pressAt, say, wordForClue} from './players';
import {letPass, startGame} from './rounds';

test.each(GAME_CODES)('%s is played to a stored score, and good play scores higher than bad', async code => {
  const {journal} = await startGame(code);
  await PLAYERS[code](true);
  const [shownScore] = textsOf('game.score');
  await letPass(180);
  const [good] = await journal.list('gameResult');
  expect(shownScore).toBe(`${good.score} points`);
  expect(textsOf('game.outcome')[0]).toContain(shownScore);
  expect(good.gameCode).toBe(code);
  expect([60, 120, 180]).toContain(good.durationSec);

  await waitFor(() => expect(screen.getByTestId('game.again')).toBeEnabled());
  await press('game.again');
  await PLAYERS[code](false);
  await letPass(180);
  const others = (await journal.list('gameResult')).filter(({id}) => id !== good.id);
  expect(others).toHaveLength(1);
  expect(others[0].score).toBeLessThan(good.score);
});

test('leaving the app or touching Back pauses the round, hides the puzzle and stops the clock', async () => {
  const {journal} = await startGame('numberSpan');
  const digits = textsOf('game.digits');
  await letPass(20);
  await setAppState('background');
  await setAppState('active');
  await letPass(300);
  expect(textsOf('game.digits')).toEqual([]);
  await press('game.resume');
  expect(textsOf('game.time')).toEqual(['1:40']);
  expect(textsOf('game.digits')).toEqual(digits);

  await press('screen.back');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await press('game.leave');
  expect(screen.getByTestId('games.numberSpan')).toBeOnTheScreen();
  expect(await journal.count('gameResult')).toBe(0);
});

test('a word can be chosen, insisted on, or still be in the box when the time is up', async () => {
  const {journal} = await startGame('wordFinding');
  await press('game.choices');
  await press(screen.getByText(wordForClue()));
  expect(textsOf('game.score')).toEqual(['1 point']);
  await say('thingamajig');
  expect(textsOf('game.says')).toEqual(['“thingamajig” is not on our list. Does it fit?']);
  await press('game.insist');
  await type('game.answer', wordForClue());
  await letPass(180);
  expect(await journal.list('gameResult')).toMatchObject([{score: 7}]);
});

test('a score that could not be stored says so, and a retry stores it once', async () => {
  const {journal} = await startGame('stroopColours');
  await PLAYERS.stroopColours(true);
  jest.spyOn(journal, 'save').mockRejectedValueOnce(new Error('disk full'));
  await letPass(60);
  expect(textsOf('game.notSaved')[0]).toContain('Not saved');
  await press('game.retry');
  expect(textsOf('game.notSaved')).toEqual([]);
  expect(await journal.list('gameResult')).toMatchObject([{score: 5, durationSec: 60}]);
});

test("the timeline leads to a game's own scores, where a round can be deleted and the next begun", async () => {
  async function seed({journal}) {
    const round = (gameCode, day, score) => ({gameCode, playedAt: `${day}T09:00:00+01:00`, score, durationSec: 120});
    await journal.save('gameResult', round('cardPairs', '2027-01-02', 40));
    await journal.save('gameResult', round('pathRecall', '2027-01-03', 12));
    await journal.save('gameResult', round('pathRecall', '2027-01-04', 18));
  }
  await openApp({seed});
  await press('tab.timeline');
  expect(textsOf('timeline.row')[0]).toBe('Path recall | 18 points · 09:00');
  await press('timeline.row');
  expect(textsOf('scores.row')).toEqual(['18 points | 4 Jan, 09:00', '12 points | 3 Jan, 09:00']);
  await press('scores.delete', 'confirm.delete');
  expect(textsOf('scores.chart.latest')).toEqual(['Latest: 12 points']);
  await press('scores.play');
  expect(await screen.findByText('How to play')).toBeOnTheScreen();
});

test('"Play" after a finished round and its scores leads to a new round', async () => {
  const {journal} = await startGame('stroopColours');
  await letPass(60);
  await press(await screen.findByTestId('game.scores', {}, {timeout: 10000}), 'scores.play');
  expect(textsOf('game.outcome')).toEqual([]);
  await press('game.start');
  expect(textsOf('game.time')).toEqual(['1:00']);
  expect(await journal.count('gameResult')).toBe(1);
});

test.each([0, 1])('after a miss, open card %i and its twin are a pair', async open => {
  await startGame('cardPairs', {seed: 1});
  const {cards} = cardPairs.start(1);
  await pressAt('game.card', 0);
  await pressAt('game.card', 1);
  expect(textsOf('game.says')[0]).toContain('No pair');
  await pressAt('game.card', open);
  await pressAt('game.card', cards.lastIndexOf(cards[open]));
  expect([...textsOf('game.says'), ...textsOf('game.score')]).toEqual(['A pair', '5 points']);
});

describe('a hand that touches twice, 0.6 s apart', () => {
  let clock = 0;
  async function touch(testID, afterMs, place = 0) {
    const nativeEvent = {pageX: 100, pageY: 300, timestamp: (clock += afterMs)};
    await fireEvent.press(screen.getAllByTestId(testID)[place], {nativeEvent});
    await settle();
  }
  const shown = () => ['game.says', 'game.score', 'game.digits', 'game.clue', 'game.word'].flatMap(textsOf);

  async function expectOneMove(first, second = first) {
    await touch(first, 2000);
    const afterOne = shown();
    await touch(second, 600);
    expect(shown()).toEqual(afterOne);
  }

  test.each([
    ['numberSpan', 'game.digit.1'],
    ['pathRecall', 'game.square'],
  ])('skips no stage of %s, and an empty answer is never judged', async (code, key) => {
    await startGame(code);
    await expectOneMove('game.proceed');
    expect(screen.getByTestId('game.proceed')).toBeDisabled();
    await press(key);
    await expectOneMove('game.proceed');
    expect(textsOf('game.proceed')).toEqual(['Next']);
    await expectOneMove('game.proceed');
    expect(textsOf('game.proceed')).toEqual(['Hide it']);
  });

  test('answers one colour', async () => {
    await startGame('stroopColours');
    await expectOneMove('game.colour.red');
    expect(textsOf('game.says')).not.toEqual(['What colour are the letters?']);
  });

  test('skips one clue, and picks none of the choices that it asked for', async () => {
    await startGame('wordFinding');
    await expectOneMove('game.skip');
    await expectOneMove('game.choices', 'game.choice');
    expect(textsOf('game.choice')).toHaveLength(4);
  });

  test('settles one question', async () => {
    await startGame('categoryNaming');
    await say('qqxq, zzvz');
    await expectOneMove('game.withdraw');
    expect(textsOf('game.says')[0]).toContain('zzvz');
  });

  test('leaves both cards of a miss open', async () => {
    await startGame('cardPairs', {seed: 1});
    await touch('game.card', 2000, 1);
    await expectOneMove('game.card');
    expect(labelsOf('game.card').filter(label => !label.includes('face down'))).toHaveLength(2);
  });

  test('only pauses with Back, which leaves once the pause has been seen', async () => {
    await startGame('numberSpan');
    await press('screen.back');
    setNow(Date.now() + 600);
    await press('screen.back');
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    setNow(Date.now() + 2000);
    await press('screen.back');
    expect(screen.getByTestId('games.numberSpan')).toBeOnTheScreen();
  });
});
