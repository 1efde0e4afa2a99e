import {useState} from 'react';

// Each drawing holds up the work that it reports on.
const STEPS = 10;

/** `[value, setValue]`, from 0 to 1. */
export function useProgress(initial = 0) {
  const [value, setValue] = useState(initial);
  return [value, fraction => setValue(Math.floor(fraction * STEPS) / STEPS)];
}
