import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';
import {useBackLeavesApp} from '../../src/components/BackButton';
import {Banner, Button, EmptyState, Page, useIsInFront, useServices, useWording} from '../controls';
import {useLock} from './useLock';

/** `children` is what the user has chosen to show without unlocking. */
export function LockScreen({children}) {
  const {t} = useWording();
  const {lock} = useServices();
  const hasFailed = useLock('outcome') === 'failed';
  useBackLeavesApp();

  // Only once: the prompt itself takes the app out of the front, so asking on every return would never end.
  const hasAsked = useRef(false);
  const isInFront = useIsInFront();
  useEffect(() => {
    if (!isInFront || hasAsked.current) return;
    hasAsked.current = true;
    Keyboard.dismiss();
    lock.unlock();
  }, [isInFront, lock]);

  const footer = (
    <Button
      icon="lock-open-variant-outline"
      label={t(hasFailed ? 'common.retry' : 'lock.unlock')}
      onPress={lock.unlock}
      testID="lock.retry"
    />
  );
  return (
    // A message from the screens underneath could name an entry.
    <Page title={t('common.appName')} footer={footer} showsMessages={false} testID="lock.screen">
      <EmptyState icon="lock-outline" title={t('lock.locked')} text={!hasFailed && t('lock.howToUnlock')} />
      {hasFailed && <Banner tone="advice" text={t('lock.failed')} testID="lock.failed" />}
      {children}
    </Page>
  );
}
