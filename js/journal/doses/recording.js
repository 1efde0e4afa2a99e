import {today} from '../../utilities/days';
import {idOf, indexedBy} from '../../utilities/lists';
import {dayOf, instantOf, MINUTE_MS, now} from '../../utilities/moments';
import {withUndo} from '../undo';
import {openDose} from './matching';
import {scheduleAt} from './plans';
import {isActedOn} from './status';
import {readLastTaken, readMedications} from './stored';

const byId = records => indexedBy(records, idOf);

// Whatever records doses resolves to `{undo}`.
const record = (journal, doses, status, isLeftAlone) =>
  withUndo(journal, async writer => {
    const medications = byId(await readMedications(writer, dayOf(doses[0].slot)));
    const planned = doses
      .filter(({medicationId}) => medications.has(medicationId))
      .map(({medicationId, slot}) => openDose(medications.get(medicationId), {slot}));
    const storedById = byId(await writer.getMany('doseEvent', planned.map(idOf)));
    const recorded = planned.flatMap(dose => {
      const stored = storedById.get(dose.id);
      if (stored && isLeftAlone(stored)) return [];
      return {...dose, ...stored, doseText: stored?.doseText ?? dose.doseText, status, actedAt: now()};
    });
    await writer.saveAll('doseEvent', recorded);
  });

/** `status` is 'taken' or 'skipped'. Saying the same again keeps the first time, and a deleted medication takes nothing. */
export const recordDose = (journal, dose, status) =>
  record(journal, [dose], status, stored => stored.status === status);

/** For the doses of one time of day. Leaves alone those that are recorded. */
export const recordAllTaken = (journal, doses) => record(journal, doses, 'taken', isActedOn);

export const recordAsNeeded = (journal, medication) =>
  withUndo(journal, async writer => {
    if (restLeft(await readLastTaken(writer, medication.id, today())) > 0) return;
    const {doseText} = scheduleAt(medication);
    await writer.save('doseEvent', {
      medicationId: medication.id,
      status: 'taken',
      actedAt: now(),
      doseText,
      isAsNeeded: true,
    });
  });

/** The milliseconds that are left of the minute after an as-needed dose, in which no further one is recorded. */
export function restLeft(dose) {
  const age = Date.now() - instantOf(dose?.actedAt);
  return age >= 0 ? Math.max(0, MINUTE_MS - age) : 0;
}
