import {Button, useAsk, useFeedback, useServices, useWording} from '../../controls';
import {losesMood, moveToDayBefore} from '../../journal/checkIns';
import {checkInId} from '../../journal/kinds/checkIn';
import {withUndo} from '../../journal/undo';
import {addDays} from '../../utilities/days';

/** Moves a check-in that was made after midnight to the day before. */
export function MoveButton({checkIn, onMoved, ...button}) {
  const {t, format} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();
  const ask = useAsk();
  const date = addDays(checkIn.date, -1);
  const day = format.day(date);

  async function move() {
    const earlier = await journal.get('checkIn', checkInId(date));
    if (losesMood(checkIn, earlier)) {
      const [kept, dropped] = [earlier, checkIn].map(({mood}) => t(`codes.mood.${mood}`));
      const answer = await ask({
        title: t('checkIn.hasMood', {day}),
        text: t('checkIn.moodStays', {kept, dropped}),
        answers: [{value: 'move', label: t('checkIn.moveWithoutMood')}],
      });
      if (!answer) return;
    }
    const {undo} = await withUndo(journal, writer => moveToDayBefore(writer, checkIn.date));
    feedback.say(t('checkIn.moved', {day}), {undo});
    onMoved?.();
  }
  return (
    <Button compact look="secondary" icon="weather-night" label={t('checkIn.move', {day})} onPress={move} {...button} />
  );
}
