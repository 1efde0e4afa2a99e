import {screen} from '@testing-library/react-native';
import {setAppState, setNow} from '../support';

export const isLocked = () => screen.queryByTestId('lock.screen') !== null;

/** Leaves the app, and returns when the phone's clock has moved by `seconds`. */
export async function stayAway(seconds) {
  await setAppState('background');
  setNow(Date.now() + seconds * 1000);
  await setAppState('active');
}
