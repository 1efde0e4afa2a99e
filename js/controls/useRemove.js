import {summaryOf} from '../journal/entries';
import {childKindsOf, KINDS} from '../journal/kinds';
import {joinFilled} from '../utilities/text';
import {useAsk} from './confirm';
import {useFeedback} from './feedback';
import {useServices, useWording} from './services';

/** Gives `remove(kind, record, parent)`, which asks first, says what goes with it, and resolves to whether it went. */
export function useRemove() {
  const {journal} = useServices();
  const wording = useWording();
  const ask = useAsk();
  const feedback = useFeedback();
  const {t} = wording;

  return async (kind, record, parent) => {
    const {title, detail} = summaryOf(kind, {record, parent}, wording, {dated: true});
    const goingToo = childKindsOf(kind).filter(childKind => !KINDS[childKind].parent.whenGone);
    const counts = await Promise.all(goingToo.map(childKind => journal.count(childKind, {parentId: record.id})));
    const alsoLines = goingToo.map(
      (childKind, index) => counts[index] > 0 && t(`remove.also.${childKind}`, {count: counts[index]}),
    );
    const answer = await ask({
      title: t('remove.title'),
      text: joinFilled([joinFilled([title, detail]), ...alsoLines, t('remove.final')], '\n\n'),
      answers: [{value: 'delete', label: t('common.delete'), look: 'danger'}],
    });
    if (!answer) return false;
    await journal.remove(kind, record.id);
    feedback.say(t('remove.done'));
    return true;
  };
}
