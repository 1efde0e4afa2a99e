import {useSyncExternalStore} from 'react';
import {today} from '../utilities/days';
import {MINUTE_MS} from '../utilities/moments';
import {useIsInFront} from './presence';

function everyMinute(check) {
  let timer;
  const wait = () => (timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS)));
  function tick() {
    check();
    wait();
  }
  wait();
  return () => clearTimeout(timer);
}

const never = () => () => {};
const minute = () => Math.floor(Date.now() / MINUTE_MS);

// A phone stops the timers of an app that is not in front, so each return reads the clock and starts a new one.
const useClock = read => useSyncExternalStore(useIsInFront() ? everyMinute : never, read);

/** Today's date. It turns over at midnight and on returning to the app. */
export const useToday = () => useClock(today);

/** A number that changes every minute, for a read whose result depends on the time. */
export const useMinute = () => useClock(minute);
