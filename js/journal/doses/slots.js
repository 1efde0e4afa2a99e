// A slot is a date and a time of day with no zone, '2027-01-06T08:00'. With its medication it identifies a dose,
// wherever the phone is. Slots sort as text, and `dayOf` and `clockOf` read them as they read moments.
import * as z from 'zod/mini';
import {clockOf, dayOf, MINUTE_MS, momentAt, momentOf, now} from '../../utilities/moments';
import {problem} from '../problems';

export const slotAt = (date, time) => `${date}T${time}`;
export const firstSlotOf = date => slotAt(date, '00:00');
export const slotOf = moment => slotAt(dayOf(moment), clockOf(moment));
export const presentSlot = () => slotOf(now());
export const momentOfSlot = slot => momentAt(dayOf(slot), clockOf(slot));
export const doseId = (medicationId, slot) => `${medicationId}:${slot}`;

export const earliest = slots => slots.filter(Boolean).sort()[0];
export const latest = slots => slots.filter(Boolean).sort().at(-1);
export const minutesAfter = (slot, minutes) => slotOf(momentOf(Date.parse(`${slot}:00Z`) + minutes * MINUTE_MS, 0));
/** As the wall clock counts them. */
export const minutesApart = (one, other) => Math.abs(Date.parse(`${one}:00Z`) - Date.parse(`${other}:00Z`)) / MINUTE_MS;

const NO_SLOT = problem('problem.slot');
export const slotField = z.iso
  .datetime({local: true, error: NO_SLOT})
  .check(z.regex(/^(19|20|21)\d\d-\d\d-\d\dT\d\d:\d\d(:00)?$/, NO_SLOT), z.overwrite(slotOf));
