import {useAppState} from '@react-native-community/hooks';
import {useEffect, useRef} from 'react';
import {useServices} from '../controls';

/** Tells the services when the app comes to the front and when it leaves. */
export function usePresence() {
  const {opened, left} = useServices();
  const isAway = useAppState() === 'background';
  const hasOpened = useRef(false);
  useEffect(() => {
    // What fails now is done again on the next opening.
    (isAway ? left.emit() : opened.emit({isReturn: hasOpened.current})).catch(() => {});
    hasOpened.current ||= !isAway;
  }, [isAway, opened, left]);
}
