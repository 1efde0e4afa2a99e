import {Board, Text, useSettings, useWording} from '../controls';
import {AsideBoard} from './Partials/AsideBoard';
import {ExportButton} from './Partials/ExportButton';
import {RestoreButton} from './RestoreButton';

export function BackupBoard() {
  const {t, format} = useWording();
  const {exportedAt} = useSettings();
  return (
    <>
      <Board title={t('backup.title')}>
        <Text>{t('backup.about')}</Text>
        <Text bold testID="backup.last">
          {exportedAt ? t('backup.last', {when: format.moment(exportedAt)}) : t('backup.never')}
        </Text>
        <ExportButton />
        <RestoreButton />
      </Board>
      <AsideBoard />
    </>
  );
}
