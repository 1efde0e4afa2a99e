// FlatList loses track of items that change their height after they are first laid out, as a loading page does.
import {useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {sum} from '../../utilities/numbers';

const USUAL_HEIGHT = 800;
const SCREENS_AHEAD = 2;

/** Which pages, by their `keys`, lie near the screen, and how much room the others take `above` and `below` them. */
export function usePageWindow(keys) {
  const {height: screen} = useWindowDimensions();
  const heights = useRef(new Map()).current;
  // Counted in half screens, so that scrolling renders only now and then.
  const [step, setStep] = useState(0);
  const [, setMeasured] = useState(0);
  const heightOf = key => heights.get(key) ?? USUAL_HEIGHT;

  const offset = (step * screen) / 2;
  let first = 0;
  let above = 0;
  while (first < keys.length - 1 && above + heightOf(keys[first]) < offset - SCREENS_AHEAD * screen) {
    above += heightOf(keys[first++]);
  }
  let end = first;
  for (let top = above; end < keys.length && top < offset + (SCREENS_AHEAD + 1) * screen;) top += heightOf(keys[end++]);

  return {
    first,
    end,
    above,
    below: sum(keys.slice(end).map(heightOf)),
    heightOf,
    onScroll: ({nativeEvent}) => setStep(Math.floor((2 * nativeEvent.contentOffset.y) / screen)),
    measure(key, height) {
      // In a browser, a screen that lies under another has no size.
      if (height === heights.get(key) || height === 0) return;
      heights.set(key, height);
      setMeasured(count => count + 1);
    },
  };
}
