import {Button, useAsk, useFeedback, useServices, useWording} from '../../controls';
import {clashesOf, moveToDayBefore} from '../../journal/checkIns';
import {checkInId} from '../../journal/kinds/checkIn';
import {circumstancesInWords} from '../../journal/symptoms/circumstances';
import {withUndo} from '../../journal/undo';
import {addDays} from '../../utilities/days';
import {joinFilled} from '../../utilities/text';
import {moodInWords} from '../dayInWords';

/** Moves a check-in that was made after midnight to the day before. */
export function MoveButton({checkIn, onMoved, ...button}) {
  const {t, format} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();
  const ask = useAsk();
  const date = addDays(checkIn.date, -1);
  const day = format.day(date);

  async function move() {
    const {mood, circumstances} = clashesOf(checkIn, await journal.get('checkIn', checkInId(date)));
    const clashes = joinFilled([moodInWords(mood, {t}), circumstancesInWords(circumstances, {t})], '\n');
    if (clashes) {
      const answer = await ask({
        title: t('checkIn.hasItsOwn', {day}),
        text: `${t('checkIn.cannotMove')}\n\n${clashes}`,
        answers: [{value: 'move', label: t('checkIn.moveTheRest')}],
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
