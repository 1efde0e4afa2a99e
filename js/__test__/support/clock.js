// Only the date is faked, and it stands still. Timers run for real, since SQLite and the screens wait on them.
const REAL = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'requestIdleCallback',
  'cancelIdleCallback',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

/** Each test begins on 6 January 2027 at 10:00 in Berlin. */
export const setNow = moment => void jest.useFakeTimers({now: new Date(moment), doNotFake: REAL});
export const setTimeZone = zone => globalThis.setProcessTimeZone(zone);
