// The hooks library is CommonJS, and would bring every part of react-native-web into the first script.
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

const subscribe = onChange => AppState.addEventListener('change', onChange).remove;

export const useAppState = () => useSyncExternalStore(subscribe, () => AppState.currentState);
