// Brings the phone's notifications in line with the journal.
import {planReminders, wantsReminders} from '../journal/doses/reminderPlan';
import {reminderText} from '../journal/doses/reminderText';
import {isRunning} from '../journal/doses/schedule';
import {isActedOn} from '../journal/doses/status';
import {indexedBy, unique} from '../utilities/lists';
import {dayOf} from '../utilities/moments';

const idsOf = items => items.map(item => item.id);
const isSame = (one, other) => ['scheduledAt', 'title', 'body'].every(field => one[field] === other?.[field]);

/** A reminder that stayed on show after its dose was recorded, reworded or ended could lead to a wrong dose. */
async function withdrawOutdated(journal, scheduler, medications, textOf) {
  const delivered = await scheduler.delivered();
  const doses = indexedBy(await journal.getMany('doseEvent', idsOf(delivered)), dose => dose.id);
  const reminded = indexedBy(medications.filter(wantsReminders), medication => medication.id);
  function isOutdated({id, medicationId, slot, body}) {
    const [dose, medication] = [doses.get(id), reminded.get(medicationId)];
    if (!medication || !isRunning(medication, dayOf(slot))) return true;
    return dose && (isActedOn(dose) || body !== textOf({...dose, medication}).body);
  }
  await scheduler.withdraw(idsOf(delivered.filter(isOutdated)));
}

/** Sets only what differs, or with `anew` everything, since the system may have lost alarms that it still lists. */
export async function setReminders({journal, scheduler, wording, fullNames, anew}) {
  const {t} = wording;
  const medications = await journal.list('medication');
  const {doses, noticeAt} = await planReminders(journal, medications, scheduler.limits);
  const textOf = dose => reminderText(dose, {medications, fullNames}, wording);
  const wanted = doses.map(dose => {
    const {id, medicationId, slot, scheduledAt} = dose;
    return {id, medicationId, slot, scheduledAt, ...textOf(dose)};
  });
  const noticeText = {title: t('reminder.noticeTitle'), body: t('reminder.noticeBody')};

  await withdrawOutdated(journal, scheduler, medications, textOf);
  const pending = await scheduler.pending();
  const pendingById = indexedBy(pending, reminder => reminder.id);
  const notice = pending.find(reminder => !reminder.medicationId);
  const keptIds = new Set([...idsOf(wanted), noticeAt && notice?.id]);
  const unwanted = pending.filter(reminder => !keptIds.has(reminder.id));
  const reminded = idsOf(medications.filter(wantsReminders));
  for (const medicationId of unique(unwanted.map(reminder => reminder.medicationId))) {
    if (medicationId && !reminded.includes(medicationId)) await scheduler.cancel(medicationId);
  }
  await scheduler.withdraw(idsOf(unwanted));

  const toSet = wanted.filter(reminder => anew || !isSame(reminder, pendingById.get(reminder.id)));
  const setsNotice = noticeAt && (anew || !isSame({scheduledAt: noticeAt, ...noticeText}, notice));
  if (toSet.length === 0 && !setsNotice) return;
  await scheduler.prepare({taken: t('codes.doseStatus.taken'), channel: t('reminder.channel')});
  // The notice comes first: if the app is closed halfway, it is what brings the user back.
  if (setsNotice) await scheduler.scheduleNotice(noticeAt, noticeText);
  for (const reminder of toSet) if ((await scheduler.schedule(reminder)) === 'denied') return;
}
