import {addDays, today} from '../../utilities/days';
import {addMinutes, dayOf, instantOf, isInFuture, momentAt} from '../../utilities/moments';
import {readSchedule} from './history';
import {slotAfter} from './schedule';
import {lastSlotOf} from './slots';
import {isActedOn} from './status';

const NOTICE_TIME = '12:00';

const sooner = (one, other) => (instantOf(one) <= instantOf(other) ? one : other);
const later = (one, other) => (instantOf(one) > instantOf(other) ? one : other);

export const wantsReminders = ({remindersOn, active}) => remindersOn && active;

/** After the last reminder, by the first dose that has none if possible, and always inside the window. */
function noticeTime(lastReminded, firstLeftOut, lastDay) {
  const noon = momentAt(lastDay, NOTICE_TIME);
  const wished = firstLeftOut ? sooner(firstLeftOut.scheduledAt, noon) : noon;
  if (!lastReminded) return wished;
  return sooner(later(wished, addMinutes(lastReminded.scheduledAt, 1)), momentAt(lastDay, '23:59'));
}

/**
 * The soonest doses to remind of. If there are more, now or beyond the window, `noticeAt` is when to ask the user to
 * open the app, and takes the last place under the cap.
 */
export async function planReminders(journal, medications, {cap, windowDays}) {
  const lastDay = addDays(today(), windowDays - 1);
  const coming = (await readSchedule(journal, {from: today(), to: lastDay})).filter(
    dose => wantsReminders(dose.medication) && !isActedOn(dose) && isInFuture(dose.scheduledAt),
  );
  const inWindow = coming.filter(dose => dayOf(dose.scheduledAt) <= lastDay);
  const goesOn = medications.some(one => wantsReminders(one) && slotAfter(one, lastSlotOf(lastDay)));
  if (!goesOn && coming.length <= cap && inWindow.length === coming.length) return {doses: coming, noticeAt: null};
  const doses = inWindow.slice(0, cap - 1);
  return {doses, noticeAt: noticeTime(doses.at(-1), coming[doses.length], lastDay)};
}
