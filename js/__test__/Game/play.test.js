import {act, screen, waitFor} from '@testing-library/react-native';
import {GAME_CODES} from '../../codes/games';
import {newDevice, openApp, press, setAppState, settle, textsOf, type} from '../support';
import {PLAYERS, say, wordForClue} from './players';

const clocks = new Map();

// The round's clock is the only thing that ticks every second, and here it ticks by hand.
beforeEach(() => {
  const {setInterval, clearInterval} = globalThis;
  jest.spyOn(globalThis, 'setInterval').mockImplementation((tick, delay) => {
    if (delay !== 1000) return setInterval(tick, delay);
    clocks.set(tick, tick);
    return tick;
  });
  jest.spyOn(globalThis, 'clearInterval').mockImplementation(timer => clocks.delete(timer) || clearInterval(timer));
});
afterEach(() => [setInterval, clearInterval].forEach(spy => spy.mockRestore()));

async function letPass(seconds) {
  await act(() => {
    for (let second = 0; second < seconds; second++) clocks.forEach(tick => tick());
  });
  await settle();
}

async function startGame(code) {
  const device = newDevice();
  const {randomBytes} = device;
  // A round's seed is four bytes.
  device.randomBytes = count => (count === 4 ? new Uint8Array([1, 2, 3, 4]) : randomBytes(count));
  const app = await openApp({device});
  await press('tab.exercises', 'exercises.games', `games.${code}`);
  await waitFor(() => expect(screen.getByTestId('game.start')).toBeEnabled());
  await press('game.start');
  return app;
}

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
  expect(textsOf('game.says')).toEqual(['“thingamajig” is not on our list.']);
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
