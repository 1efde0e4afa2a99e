import {act, screen, waitFor} from '@testing-library/react-native';
import {newDevice, openApp, press, settle} from '../support';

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

export async function letPass(seconds) {
  await act(() => {
    for (let second = 0; second < seconds; second++) clocks.forEach(tick => tick());
  });
  await settle();
}

export async function startGame(code, {language = 'en', seed = 0x01020304} = {}) {
  const device = newDevice();
  const {randomBytes} = device;
  // A round's seed is four bytes.
  device.randomBytes = count =>
    count === 4 ? Uint8Array.from([24, 16, 8, 0], shift => seed >> shift) : randomBytes(count);
  const app = await openApp({device, settings: {language}});
  await press('tab.exercises', 'exercises.games', `games.${code}`);
  await waitFor(() => expect(screen.getByTestId('game.start')).toBeEnabled());
  await press('game.start');
  return app;
}
