// A slot is a date and a time of day with no zone, '2027-01-06T08:00'. With its medication it identifies a dose,
// wherever the phone is. Slots sort as text, and `dayOf` and `clockOf` read them as they read moments.
import * as z from 'zod';
import {clockOf, dayOf, MINUTE_MS, momentAt} from '../../utilities/moments';
import {clock, day} from '../fields';

export const slotAt = (date, time) => `${date}T${time}`;
export const lastSlotOf = date => slotAt(date, '23:59');
export const slotBefore = slot => new Date(Date.parse(`${slot}Z`) - MINUTE_MS).toISOString().slice(0, 16);
export const slotOf = moment => slotAt(dayOf(moment), clockOf(moment));
export const momentOfSlot = slot => momentAt(dayOf(slot), clockOf(slot));
export const doseId = (medicationId, slot) => `${medicationId}:${slot}`;

export const slotField = z
  .string()
  .refine(
    slot => slot === slotOf(slot) && day.safeParse(dayOf(slot)).success && clock.safeParse(clockOf(slot)).success,
  );
