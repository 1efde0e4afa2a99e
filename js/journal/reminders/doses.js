import {addDays, today} from '../../utilities/days';
import {addMinutes, dayOf, instantOf, momentOf, now} from '../../utilities/moments';
import {readDosesOf} from '../doses/history';
import {firstPlannedSlot} from '../doses/planned';
import {isCurrent, isInterrupted} from '../doses/plans';
import {presentSlot} from '../doses/slots';
import {missedFrom} from '../doses/status';
import {readMedications} from '../doses/stored';
import {doseWording} from './doseText';

const LATER_MINUTES = 15;
// On this phone only: for each dose that was put off, the moment of its next reminder.
const PUT_OFF = 'reminders.putOff';

const yesterday = () => addDays(today(), -1);
export const laterMoment = () => addMinutes(now(), LATER_MINUTES);

export const putOff = (journal, {id}) =>
  journal.transaction(async writer => {
    const recent = Object.entries((await writer.getLocal(PUT_OFF)) ?? {}).filter(([, at]) => dayOf(at) >= yesterday());
    await writer.setLocal(PUT_OFF, {...Object.fromEntries(recent), [id]: laterMoment()});
  });

/** Nothing reminds of a dose from before a pause or a stop. */
const isWanted = ({medication, slot, status}) =>
  status === 'due' && (!isInterrupted(medication) || slot > presentSlot());

export async function doseReminders(journal, lastDay, {fullNames}, wording) {
  const medications = await readMedications(journal, yesterday());
  const reminded = medications.filter(medication => medication.remindersOn);
  const [doses, putOffUntil] = await Promise.all([
    readDosesOf(journal, reminded, {from: yesterday(), to: lastDay}),
    journal.getLocal(PUT_OFF),
  ]);
  const textOf = doseWording(medications.filter(isCurrent), fullNames, wording);
  const reminders = doses.filter(isWanted).map(dose => ({
    id: dose.id,
    medicationId: dose.medicationId,
    slot: dose.slot,
    scheduledAt: putOffUntil?.[dose.id] ?? dose.scheduledAt,
    expiresAt: momentOf(missedFrom(dose)),
    text: () => textOf(dose),
  }));
  return {
    reminders: reminders.filter(({scheduledAt, expiresAt}) => instantOf(scheduledAt) < instantOf(expiresAt)),
    goesOn: reminded.some(medication => firstPlannedSlot(medication, {from: addDays(lastDay, 1)})),
  };
}
