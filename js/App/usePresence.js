import {useEffect, useLayoutEffect, useRef} from 'react';
import {useIsAway, useServices} from '../controls';

/** Tells the services when the app comes to the front and when it leaves. */
export function usePresence() {
  const {device, opened, left} = useServices();
  const isAway = useIsAway();
  const hasOpened = useRef(false);
  // Before the effects, here and in the screens, that read the clock on a return.
  useLayoutEffect(() => device.followTimeZone(), [isAway, device]);
  useEffect(() => {
    // A phone may start the app in the background, which is no leaving.
    if (isAway && !hasOpened.current) return;
    // What fails now is done again on the next opening.
    (isAway ? left.emit() : opened.emit({isReturn: hasOpened.current})).catch(() => {});
    hasOpened.current = true;
  }, [isAway, opened, left]);
}
