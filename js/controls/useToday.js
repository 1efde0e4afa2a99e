import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {today} from '../utilities/days';
import {MINUTE_MS} from '../utilities/moments';

function everyMinuteAndOnReturn(check) {
  let timer;
  const wait = () => (timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS)));
  function tick() {
    check();
    wait();
  }
  wait();
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

const minute = () => Math.floor(Date.now() / MINUTE_MS);

/** Today's date. It turns over at midnight and on returning to the app. */
export const useToday = () => useSyncExternalStore(everyMinuteAndOnReturn, today);

/** A number that changes every minute, for a read whose result depends on the time. */
export const useMinute = () => useSyncExternalStore(everyMinuteAndOnReturn, minute);
