import {useEffect, useEffectEvent, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Coverable, makeStyles, useFeedback, useIsAway, useServices, useWording} from '../controls';
import {useLock} from './useLock';

/**
 * Hides its children, sheets included, while the app is locked or in the background, and shows `lockScreen` instead.
 * They are first mounted after the first unlock, and then stay mounted, so a lock costs no one their place or input.
 */
export function LockGate({lockScreen, children}) {
  const styles = useStyles();
  const {t} = useWording();
  const {lock} = useServices();
  const feedback = useFeedback();
  const status = useLock('status');
  const outcome = useLock('outcome');
  const lockings = useLock('lockings');
  const isOpen = status === 'open';
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) setHasOpened(true);

  const isAway = useIsAway();
  useLayoutEffect(() => void (isAway ? lock.noteLeaving() : lock.noteReturning()), [isAway, lock]);

  const warn = useEffectEvent(() => lock.isOn() && feedback.fail(t('lock.passcodeGone')));
  useEffect(() => void (outcome === 'noPasscode' && warn()), [outcome]);

  return (
    <View style={styles.fill}>
      <View collapsable={false} style={[styles.fill, !isOpen && styles.unseen]}>
        <Coverable covered={!isOpen}>{hasOpened && children}</Coverable>
      </View>
      {!isOpen && (
        <View key={lockings} style={[StyleSheet.absoluteFill, styles.cover]} testID="lock.cover">
          {status === 'locked' && lockScreen}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  fill: {flex: 1},
  unseen: {opacity: 0},
  cover: {backgroundColor: colors.page},
}));
