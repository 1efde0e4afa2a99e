import {useState} from 'react';
import {Button, useServices, useWording} from '../controls';
import {RestoreSheet} from './Partials/RestoreSheet';

/**
 * `beforeWrite` runs once the file is checked and the user has agreed. Until then the journal need not be readable.
 * `onDone` runs when the user closes the sheet after a restore.
 */
export function RestoreButton({beforeWrite, onDone}) {
  const {t} = useWording();
  const {device} = useServices();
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
      {source && <RestoreSheet source={source} beforeWrite={beforeWrite} onClose={close} />}
    </>
  );
}
