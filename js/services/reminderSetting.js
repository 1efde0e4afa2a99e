// Brings the phone's notifications in line with the journal.
import {laterMoment, putOff} from '../journal/reminders/doses';
import {planReminders} from '../journal/reminders/planner';
import {idOf, indexedBy, unique} from '../utilities/lists';

const agree = (one, other, fields) => fields.every(field => one[field] === other?.[field]);

const prepare = (scheduler, {t}) =>
  scheduler.prepare({taken: t('codes.doseStatus.taken'), later: t('reminder.later'), channel: t('reminder.channel')});

async function withdraw(scheduler, unwanted, wanted) {
  for (const medicationId of unique(unwanted.flatMap(reminder => reminder.medicationId ?? []))) {
    if (!wanted.some(reminder => reminder.medicationId === medicationId)) await scheduler.cancel(medicationId);
  }
  await scheduler.withdraw(unwanted.map(idOf));
}

/**
 * Sets only what differs, or with `anew` everything, since the system may have lost alarms that it still lists.
 * Resolves to the plan's `setUntil`.
 */
export async function setReminders({journal, scheduler, settings, wording, anew}) {
  const {pending, onShow, notice, setUntil} = await planReminders(journal, scheduler.limits, settings, wording);
  // The notice comes first: if the app is closed halfway, it is what brings the user back.
  const wanted = notice ? [notice, ...pending] : pending;
  const [delivered, present] = [await scheduler.delivered(), await scheduler.pending()];
  const holding = [...wanted, ...onShow];
  const [wantedById, onShowById, presentById] = [wanted, onShow, present].map(list => indexedBy(list, idOf));

  // One that stayed on show after its dose was recorded, missed or reworded could lead to a wrong dose.
  const outdated = delivered.filter(
    one =>
      !agree(one, onShowById.get(one.id), ['body']) && !agree(one, wantedById.get(one.id), ['scheduledAt', 'body']),
  );
  await withdraw(scheduler, [...outdated, ...present.filter(({id}) => !wantedById.has(id))], holding);
  for (const {id} of outdated) presentById.delete(id);

  const toSet = wanted.filter(one => anew || !agree(one, presentById.get(one.id), ['scheduledAt', 'title', 'body']));
  if (toSet.length > 0) await prepare(scheduler, wording);
  for (const reminder of toSet) if ((await scheduler.schedule(reminder)) === 'denied') return null;
  return setUntil;
}

/** If the journal cannot remember it, the reminder is still set. Resolves to whether it is remembered. */
export async function remindLater(services, scheduler, reminder) {
  try {
    await services.start();
    await putOff(services.journal, reminder);
    return true;
  } catch {
    await prepare(scheduler, services.language.wording());
    await scheduler.schedule({...reminder, scheduledAt: laterMoment()});
    return false;
  }
}
