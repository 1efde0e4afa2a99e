import {Board, Page, useWording} from '../controls';
import {ProgressBar} from '../controls/ProgressBar';

/** Stands in for every other screen while an older database is being migrated. */
export function MigrationScreen({progress}) {
  const {t} = useWording();
  return (
    <Page title={t('common.appName')} showsMessages={false}>
      <Board title={t('migration.title')}>
        <ProgressBar label={t('migration.text')} value={progress} testID="migration.progress" />
      </Board>
    </Page>
  );
}
