// A reminder is `{id, scheduledAt, expiresAt, title, body}`. Each kind of reminder gives `{reminders, goesOn}`: its own
// up to the window's last day, also those that may still be on show, and whether more follow after that day.
// They come with `text()` in place of their words, since most get no place.
import {addDays, today} from '../../utilities/days';
import {addMinutes, dayOf, instantOf, momentAt} from '../../utilities/moments';
import {checkInReminders} from './checkIns';
import {doseReminders} from './doses';

const KINDS_OF_REMINDER = [doseReminders, checkInReminders];
const NOTICE_TIME = '12:00';

const sooner = (one, other) => (instantOf(one) <= instantOf(other) ? one : other);
const later = (one, other) => (instantOf(one) > instantOf(other) ? one : other);
const worded = reminders => reminders.map(({text, ...reminder}) => ({...reminder, ...text()}));
const isAhead = ({scheduledAt}) => instantOf(scheduledAt) > Date.now();

/** After the last reminder, by the first that has no place if possible, and always inside the window. */
function noticeTime(lastSet, firstLeftOut, lastDay) {
  const noon = momentAt(lastDay, NOTICE_TIME);
  const wished = firstLeftOut ? sooner(firstLeftOut.scheduledAt, noon) : noon;
  if (!lastSet) return wished;
  return sooner(later(wished, addMinutes(lastSet.scheduledAt, 1)), momentAt(lastDay, '23:59'));
}

/**
 * `pending` are the soonest reminders of all kinds, and `onShow` those whose time has come and that still hold. If more
 * follow, a `notice` that asks the user to open the app takes the last place. They are `setUntil` a day or a moment.
 */
export async function planReminders(journal, {cap, windowDays}, settings, wording) {
  const lastDay = addDays(today(), windowDays - 1);
  const kinds = await Promise.all(KINDS_OF_REMINDER.map(read => read(journal, lastDay, settings, wording)));
  const all = kinds
    .flatMap(({reminders}) => reminders)
    .sort((one, other) => instantOf(one.scheduledAt) - instantOf(other.scheduledAt));
  const [coming, onShow] = [all.filter(isAhead), worded(all.filter(reminder => !isAhead(reminder)))];
  const inWindow = coming.filter(({scheduledAt}) => dayOf(scheduledAt) <= lastDay);
  const runsOut = kinds.some(({goesOn}) => goesOn) || coming.length > Math.min(cap, inWindow.length);
  if (!runsOut) return {pending: worded(coming), onShow, notice: null, setUntil: coming.at(-1)?.scheduledAt ?? null};

  const pending = worded(inWindow.slice(0, cap - 1));
  const notice = {
    id: 'notice',
    scheduledAt: noticeTime(pending.at(-1), coming[pending.length], lastDay),
    title: wording.t('reminder.noticeTitle'),
    body: wording.t('reminder.noticeBody'),
  };
  return {pending, onShow, notice, setUntil: pending.length < inWindow.length ? pending.at(-1).scheduledAt : lastDay};
}
