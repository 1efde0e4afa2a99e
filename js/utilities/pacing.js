import {nextTurn} from './nextTurn';

const BUSY_MS = 40;

/** For long work: await the returned function between small steps, and the screen keeps drawing and taking touches. */
export function createPacer() {
  let since = Date.now();
  return async () => {
    if (Date.now() - since < BUSY_MS) return;
    await nextTurn();
    since = Date.now();
  };
}

/** Reports a part of some work, from 0 to 1, as the stretch `from` to `to` of the whole. */
export const stretch = (onProgress, from, to) => fraction => onProgress(from + fraction * (to - from));
