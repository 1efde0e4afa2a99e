import {useAsk, useFeedback, useRemove, useServices, useWording} from '../../controls';
import {saveMedication} from '../../journal/doses/editing';

/** Gives an editor's `onDelete`, which offers to keep the history first. */
export function useStopOrDelete() {
  const {t} = useWording();
  const {journal} = useServices();
  const ask = useAsk();
  const feedback = useFeedback();
  const remove = useRemove();

  return async medication => {
    const {id, name, active} = medication;
    if (!active) return remove('medication', medication);
    const count = await journal.count('doseEvent', {parentId: id});
    const answer = await ask({
      title: t('medication.deleteTitle'),
      text: `${t('medication.stopExplained', {name})}\n\n${t('medication.deleteExplained', {count})}`,
      answers: [
        {value: 'stop', label: t('medication.stop')},
        {value: 'delete', label: t('common.delete'), look: 'danger'},
      ],
    });
    if (!answer) return false;
    if (answer === 'stop') await journal.transaction(writer => saveMedication(writer, {id, active: false}));
    else await journal.remove('medication', id);
    feedback.say(t(answer === 'stop' ? 'medication.isStopped' : 'remove.done'));
    return true;
  };
}
