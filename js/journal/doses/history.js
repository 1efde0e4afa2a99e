import {addDays} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {dayOf, instantOf, isInFuture} from '../../utilities/moments';
import {matchDoses} from './matching';
import {firstPlannedSlot, plannedDoses} from './planned';
import {latest, presentSlot} from './slots';
import {dayOfDose, isActedOn, timeOfDose} from './status';
import {readMedications, readRecorded, readRecordedBefore} from './stored';

/**
 * Every dose of these medications on the days of `range`, coming ones too, oldest first. Each has its `status` worked
 * out and carries its `medication`.
 */
export async function readDosesOf(journal, medications, range) {
  if (medications.length === 0) return [];
  const stored = await readRecorded(journal, range, medications.length === 1 ? medications[0].id : null);
  const byMedication = grouped(stored, dose => dose.medicationId);
  return medications
    .flatMap(medication =>
      matchDoses(medication, byMedication.get(medication.id) ?? [], range).map(dose => ({
        dose: {...dose, medication},
        instant: instantOf(timeOfDose(dose)),
      })),
    )
    .sort((one, other) => one.instant - other.instant)
    .map(({dose}) => dose);
}

/** As `readDosesOf`, for all medications or those with `medicationIds`. */
export async function readSchedule(journal, range, medicationIds) {
  const medications = await readMedications(journal, range.from);
  const wanted = medications.filter(({id}) => medicationIds?.includes(id) ?? true);
  return readDosesOf(journal, wanted, range);
}

export const isHistory = dose => dose.status !== 'due' || !isInFuture(dose.scheduledAt);

/** As `readSchedule`: those that are recorded, or whose time has come. */
export const readDoses = async (...query) => (await readSchedule(...query)).filter(isHistory);

/** The last day before `day` on which a dose was planned or recorded, or null: of one medication, or of all. */
export async function readDoseDayBefore(journal, medications, day) {
  const recorded = await readRecordedBefore(journal, day, medications.length === 1 ? medications[0].id : null);
  const planned = latest(medications.map(one => firstPlannedSlot(one, {to: addDays(day, -1), newestFirst: true})));
  return latest([recorded && dayOfDose(recorded), planned && dayOf(planned)]) ?? null;
}

/** The `last` scheduled dose before a slot, or one that was taken ahead of it, and the `next` open ones. */
export async function readDosesAround(journal, medication, slot = presentSlot(), count = 1) {
  const day = dayOf(slot);
  const lastPlanned = firstPlannedSlot(medication, {to: addDays(day, -1), newestFirst: true});
  let left = count + (await readRecorded(journal, {from: day}, medication.id)).length;
  let to = day;
  for (const planned of plannedDoses(medication, {from: day})) {
    to = dayOf(planned.slot);
    if (planned.slot >= slot && --left === 0) break;
  }
  const before = latest([lastPlanned, (await readRecordedBefore(journal, day, medication.id))?.slot]);
  const ranges = [before && {from: dayOf(before), to: dayOf(before)}, {from: day, to}].filter(Boolean);
  const found = await Promise.all(ranges.map(range => readDosesOf(journal, [medication], range)));
  const doses = found.flat().filter(dose => dose.slot);
  const next = doses.filter(dose => dose.slot >= slot && !isActedOn(dose)).slice(0, count);
  const isBehind = dose => dose.slot < slot || (dose.status === 'taken' && !next.some(open => open.slot < dose.slot));
  return {last: doses.findLast(isBehind) ?? null, next};
}
