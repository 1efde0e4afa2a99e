// The share sheet, the pickers and the cropper lie above all that the app draws, and so above its lock.
import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

export const nativeScreens = {
  /** Has the phone close them when the user comes back after so long. Zero is never. */
  closeAfter: milliseconds => NativeModules.NativeScreens.closeAfter(milliseconds),
};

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
