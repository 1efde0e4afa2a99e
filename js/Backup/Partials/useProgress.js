import {useState} from 'react';

/** `[value, setValue]`, in whole percent, so that thousands of reports make at most a hundred renders. */
export function useProgress() {
  const [value, setValue] = useState(0);
  return [value, fraction => setValue(Math.floor(fraction * 100) / 100)];
}
