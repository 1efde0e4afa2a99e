import {addDays, today} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {instantOf, isInFuture} from '../../utilities/moments';
import {matchDoses} from './matching';
import {dayOfDose, missedFrom, timeOfDose} from './status';

const inOrder = (one, other) =>
  instantOf(timeOfDose(one)) - instantOf(timeOfDose(other)) || one.medication.name.localeCompare(other.medication.name);

/**
 * Every dose on the days of `range`, coming ones too, oldest first. Each has its `status` worked out and carries its
 * `medication`. An extra dose has no `scheduledAt`.
 */
export async function readSchedule(journal, range) {
  const medications = await journal.list('medication');
  if (medications.length === 0) return [];
  // A clock change at midnight can push a dose into the next day.
  const stored = await journal.list('doseEvent', {from: range.from, to: addDays(range.to, 1)});
  const byMedication = grouped(stored, dose => dose.medicationId);
  const doses = medications.flatMap(medication => {
    const own = byMedication.get(medication.id) ?? [];
    const extras = own.filter(dose => !dose.slot && dayOfDose(dose) <= range.to);
    return [...matchDoses(medication, own, range), ...extras].map(dose => ({...dose, medication}));
  });
  return doses.sort(inOrder);
}

/** As `readSchedule`, up to now. */
export const readDoses = async (journal, range) =>
  (await readSchedule(journal, range)).filter(dose => !isInFuture(timeOfDose(dose)));

/** Today's doses, after those of last night that are less than twelve hours old. */
export async function readTodaysDoses(journal) {
  const day = today();
  const doses = await readSchedule(journal, {from: addDays(day, -1), to: day});
  return doses.filter(dose => dayOfDose(dose) === day || (dose.scheduledAt && Date.now() < missedFrom(dose)));
}
