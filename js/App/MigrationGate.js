import {useEffect, useState} from 'react';
import {Board, Page, useServices, useWording} from '../controls';
import {ProgressBar} from '../controls/ProgressBar';

// Each drawing holds up the work that it reports on.
const STEPS = 20;

/** Shows the progress in place of `children` while an older database is being migrated. */
export function MigrationGate({children}) {
  const {t} = useWording();
  const {journal} = useServices();
  const [progress, setProgress] = useState(1);
  useEffect(() => journal.onMigrating(fraction => setProgress(Math.floor(fraction * STEPS) / STEPS)), [journal]);
  if (progress === 1) return children;
  return (
    <Page title={t('common.appName')} showsMessages={false}>
      <Board title={t('migration.title')}>
        <ProgressBar label={t('migration.text')} value={progress} testID="migration.progress" />
      </Board>
    </Page>
  );
}
