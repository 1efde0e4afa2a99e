import {Board, Button, Text, useAsk, useServices, useWording} from '../../controls';
import {RestoreButton} from '../RestoreButton';

/** The ways on from a journal that cannot be read. Both set it aside, once the new one is whole. */
export function NewJournalBoard({onDone}) {
  const {t} = useWording();
  const {backup, opened} = useServices();
  const ask = useAsk();

  async function finish() {
    // Screens and reminders that were made from the old journal start again from the new one.
    await opened.emit({isReturn: true}).catch(() => {});
    await onDone();
  }

  async function startEmpty() {
    const answers = [{value: 'startEmpty', label: t('recovery.startEmpty'), look: 'danger'}];
    if (!(await ask({title: t('recovery.startEmptyTitle'), text: t('recovery.startEmptyText'), answers}))) return;
    await backup.replace();
    await finish();
  }

  return (
    <Board title={t('recovery.otherWays')}>
      <Text>{t('recovery.restoreText')}</Text>
      <RestoreButton replacesJournal onDone={finish} />
      <Button look="secondary" label={t('recovery.startEmpty')} onPress={startEmpty} testID="recovery.startEmpty" />
    </Board>
  );
}
