import {useAsk, useFeedback, useServices, useWording} from '../../controls';
import {isCurrent} from '../../journal/doses/plans';
import {addPlan, stopOf} from '../../journal/doses/saving';
import {presentSlot} from '../../journal/doses/slots';
import {joinFilled} from '../../utilities/text';

/** Gives a function that asks about a medication, offers to keep its history first, and resolves to whether it acted. */
export function useStopOrDelete() {
  const {t} = useWording();
  const {journal} = useServices();
  const ask = useAsk();
  const feedback = useFeedback();

  return async medication => {
    const {id, name} = medication;
    const canStop = isCurrent(medication);
    const [count, notes] = await Promise.all(['doseEvent', 'note'].map(kind => journal.count(kind, {parentId: id})));
    const deleting = [
      t('medication.deleteExplained', {name, count}),
      notes > 0 && t('medication.notesStay', {count: notes}),
    ];
    const answer = await ask({
      title: t(canStop ? 'medication.deleteTitle' : 'remove.title'),
      text: joinFilled([canStop && t('medication.stopExplained'), joinFilled(deleting, ' ')], '\n\n'),
      answers: [
        ...(canStop ? [{value: 'stop', label: t('medication.stop')}] : []),
        {value: 'delete', label: t('common.delete'), look: 'danger'},
      ],
    });
    if (!answer) return false;
    if (answer === 'stop') await journal.transaction(writer => addPlan(writer, stopOf(medication, presentSlot())));
    else await journal.remove('medication', id);
    feedback.say(t(answer === 'stop' ? 'plan.stopped' : 'remove.done'));
    return true;
  };
}
