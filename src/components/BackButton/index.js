import {useBackHandler} from '@react-native-community/hooks';
import {BackHandler} from 'react-native';

function leaveApp() {
  BackHandler.exitApp();
  return true;
}

/** While its component is mounted, Android's back button leaves the app and reaches no screen underneath. */
export const useBackLeavesApp = () => useBackHandler(leaveApp);
