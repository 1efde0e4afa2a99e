import {useState} from 'react';
import {Button, useServices, useWording} from '../controls';
import {RestoreSheet} from './Partials/RestoreSheet';

/**
 * With `replacesJournal`, the file goes into a new journal, in the place of one that cannot be read.
 * `onDone` runs when the user closes the sheet after a restore.
 */
export function RestoreButton({replacesJournal, onDone}) {
  const {t} = useWording();
  const {backup, device} = useServices();
  const [source, setSource] = useState(null);

  function close(isRestored) {
    setSource(null);
    // A copy that stays is cleared at the next launch.
    source.close().catch(() => {});
    if (isRestored) onDone?.();
  }

  return (
    <>
      <Button
        look="secondary"
        icon="backup-restore"
        label={t('restore.choose')}
        onPress={() => device.sharing.chooseFile().then(setSource)}
        failure={t('restore.unreadable')}
        testID="settings.restore"
      />
      {source && (
        <RestoreSheet
          check={onProgress => backup.check(source, onProgress)}
          write={replacesJournal ? backup.replace : backup.restore}
          replacesJournal={replacesJournal}
          onClose={close}
        />
      )}
    </>
  );
}
