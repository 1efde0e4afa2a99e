import {addDays, eachDay, today} from '../../utilities/days';
import {momentAt} from '../../utilities/moments';
import {checkInId} from '../kinds/checkIn';

// No more, so that the doses keep their places.
const DAYS_AHEAD = 7;

export async function checkInReminders(journal, lastDay, {checkInReminderOn, checkInReminderTime}, {t}) {
  if (!checkInReminderOn) return {reminders: []};
  const days = eachDay({from: today(), to: lastDay}).slice(0, DAYS_AHEAD);
  const done = await journal.getMany('checkIn', days.map(checkInId));
  const reminders = days
    .filter(day => !done.some(({date}) => date === day))
    .map(day => ({
      id: checkInId(day),
      scheduledAt: momentAt(day, checkInReminderTime),
      expiresAt: momentAt(addDays(day, 1), '00:00'),
      text: () => ({title: t('reminder.checkInTitle'), body: t('reminder.checkInBody')}),
    }));
  return {reminders};
}
