import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReveal, useServices} from '../../controls';
import {MINUTE_MS} from '../../utilities/moments';

const A_GLANCE_AWAY_MS = 5 * MINUTE_MS;

/** Scrolls the page back to its top when the app is opened after a while, since what is due then stands there. */
export function TopOnReturn() {
  const {opened, left} = useServices();
  const reveal = useReveal();
  const top = useRef(null);
  const leftAt = useRef(Infinity);
  useEffect(() => {
    const subscriptions = [
      left.subscribe(() => (leftAt.current = Date.now())),
      opened.subscribe(() => Date.now() - leftAt.current > A_GLANCE_AWAY_MS && reveal(top.current)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [opened, left, reveal]);
  return <View ref={top} collapsable={false} style={styles.top} />;
}

const styles = StyleSheet.create({top: {position: 'absolute', top: 0}});
