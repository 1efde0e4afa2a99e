import {useState} from 'react';
import {Board, Button, Text, useJournal, useServices, useWording} from '../../controls';
import {RestoreSheet} from './RestoreSheet';

/** Offers a journal that a recovery has set aside. With none, it shows nothing. */
export function AsideBoard() {
  const {t} = useWording();
  const {backup, device} = useServices();
  const [isOpen, setOpen] = useState(false);
  const names = useJournal(['setAside', isOpen], () => device.storage.listAside().catch(() => []));
  return (
    <>
      {names?.length > 0 && (
        <Board title={t('aside.title')}>
          <Text>{t('aside.about')}</Text>
          <Button look="secondary" label={t('aside.merge')} onPress={() => setOpen(true)} testID="aside.merge" />
        </Board>
      )}
      {isOpen && (
        <RestoreSheet
          subject="aside"
          check={backup.checkAside}
          write={backup.mergeAside}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
