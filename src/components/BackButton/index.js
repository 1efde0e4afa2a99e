import {useBackHandler} from '@react-native-community/hooks';
import {useCallback} from 'react';
import {BackHandler} from 'react-native';

/** While its component is mounted, Android's back button calls `onBack` and reaches no screen underneath. */
export function useBackButton(onBack) {
  const handle = useCallback(() => {
    onBack();
    return true;
  }, [onBack]);
  useBackHandler(handle);
}

const leaveApp = () => BackHandler.exitApp();
export const useBackLeavesApp = () => useBackButton(leaveApp);
