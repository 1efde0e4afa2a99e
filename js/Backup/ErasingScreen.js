import {useCallback, useEffect, useState} from 'react';
import {EmptyState, Page, useServices, useWording} from '../controls';
import {RecoveryScreen} from './RecoveryScreen';

/** Stands in for every other screen while all data is deleted, so that none of them can read or write meanwhile. */
export function ErasingScreen() {
  const {t} = useWording();
  const {eraser} = useServices();
  const [error, setError] = useState(null);
  const finish = useCallback(() => eraser.resume().catch(setError), [eraser]);
  useEffect(() => void finish(), [finish]);

  if (error) return <RecoveryScreen error={error} onRetry={finish} />;
  return (
    <Page title={t('common.appName')} showsMessages={false}>
      <EmptyState icon="delete-forever-outline" title={t('deleteAll.underWay')} />
    </Page>
  );
}
