import {useState} from 'react';

// Each drawing holds up the work that it reports on.
const STEPS = 10;

/** `[value, setValue]`, from 0 to 1. */
export function useProgress() {
  const [value, setValue] = useState(0);
  return [value, fraction => setValue(Math.floor(fraction * STEPS) / STEPS)];
}
