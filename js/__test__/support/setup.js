import './work';
import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {setNow, setTimeZone} from './clock';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// Only the keyboard controller uses Reanimated. The gesture handler does without it, if it fails to load.
jest.mock('react-native-reanimated', () => {
  throw new Error('Not needed in tests');
});

// The preset's native modules lack the app's own.
NativeModules.NativeScreens = {addListener() {}, removeListeners() {}};

configure({asyncUtilTimeout: 20000});

// SQLite and real timers answer in their own time, which no act() can wrap. Every other error is shown.
const showError = console.error;
console.error = (message, ...rest) => /not wrapped in act/.test(message) || showError(message, ...rest);

beforeEach(() => {
  setTimeZone('Europe/Berlin');
  setNow('2027-01-06T10:00:00+01:00');
});
