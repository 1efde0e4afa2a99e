// The share sheet, the pickers and the cropper lie above all that the app draws, and so above its lock.
import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

let isUnlocked = true;
const waiting = [];

export const nativeScreens = {
  /** The phone closes them when the user comes back after `closesAfterMs`. Zero is never. */
  followLock({isOpen, closesAfterMs}) {
    NativeModules.NativeScreens.closeAfter(closesAfterMs);
    isUnlocked = isOpen;
    if (isOpen) waiting.splice(0).forEach(resolve => resolve());
  },
};

/** For a screen that opens after long work, during which the lock may have closed. */
export const untilUnlocked = () => new Promise(resolve => (isUnlocked ? resolve() : waiting.push(resolve)));

/** A native screen's `answer`, or `cancelled` if the lock closes it. iOS then tells its library nothing. */
export function unlessClosed(answer, cancelled) {
  if (Platform.OS !== 'ios') return answer;
  return new Promise((resolve, reject) => {
    const events = new NativeEventEmitter(NativeModules.NativeScreens);
    const closing = events.addListener('nativeScreensClosed', () => {
      closing.remove();
      resolve(cancelled);
    });
    answer.then(resolve, reject).finally(() => closing.remove());
  });
}
