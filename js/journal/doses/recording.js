import {now} from '../../utilities/moments';
import {scheduledDose, textOfStandingDose} from './matching';
import {planAt} from './schedule';
import {isActedOn} from './status';

/**
 * Records what the user says of a scheduled dose: 'taken', 'skipped', or 'due' for nothing. Saying the same again keeps
 * the first time, and a deleted medication takes nothing. Gives a function that takes the change back, if there was one.
 */
export const recordDose = (journal, {medicationId, slot}, status, actedAt = now()) =>
  journal.transaction(async writer => {
    const medication = await writer.get('medication', medicationId);
    if (!medication) return undefined;
    const planned = scheduledDose(medicationId, {slot, doseText: planAt(medication, slot).doseText});
    const stored = await writer.get('doseEvent', planned.id);
    const wasActedOn = stored !== null && isActedOn(stored);
    const before = wasActedOn ? stored : {status: 'due', actedAt: null};
    if (before.status === status) return undefined;
    await writer.save('doseEvent', {
      ...planned,
      ...stored,
      doseText: wasActedOn ? textOfStandingDose(medication, stored) : planned.doseText,
      status,
      actedAt: status === 'due' ? null : actedAt,
      origin: 'user',
    });
    return () => recordDose(journal, planned, before.status, before.actedAt);
  });
