// Lays the recorded doses over the planned ones. Every screen and the reminders go by this one rule.
import {grouped, unique} from '../../utilities/lists';
import {clockOf} from '../../utilities/moments';
import {plannedDoses} from './planned';
import {planAt, scheduleAt} from './plans';
import {doseTextAt, isAsNeeded} from './scheduleTypes';
import {doseId, minutesApart, momentOfSlot, slotAt, slotOf} from './slots';
import {dayOfDose, statusOf} from './status';

const plannedText = (medication, slot) => doseTextAt(scheduleAt(medication, slot), clockOf(slot));

export function openDose(medication, {slot, doseText = plannedText(medication, slot)}) {
  const scheduledAt = momentOfSlot(slot);
  const id = doseId(medication.id, slot);
  return {id, medicationId: medication.id, slot, scheduledAt, doseText, status: statusOf({scheduledAt}), actedAt: null};
}

export const isAsNeededAt = (medication, moment) => isAsNeeded(scheduleAt(medication, slotOf(moment)));

const recordedDose = (medication, dose) =>
  dose.slot
    ? {...dose, status: statusOf(dose), doseText: dose.doseText ?? plannedText(medication, dose.slot)}
    : {...dose, isAsNeeded: dose.isAsNeeded || isAsNeededAt(medication, dose.actedAt)};

/** The times of a day's plans that lie before the first plan, in a pause or after a stop. */
const idleSlots = (medication, planned) =>
  unique(
    planned.flatMap(dose => planAt(medication, dose.slot).times.map(time => slotAt(dayOfDose(dose), time))),
  ).filter(slot => !planAt(medication, slot)?.active);

/**
 * A recorded dose uses up its own place. If it has none, because the time was changed on another phone, it uses up
 * the nearest free one: the day must not gain a dose.
 */
function stillOpen(medication, planned, recorded) {
  const isRecorded = slot => recorded.some(dose => dose.slot === slot);
  const open = planned.filter(({slot}) => !isRecorded(slot));
  if (planned.length - open.length === recorded.length) return open;
  const places = [...idleSlots(medication, planned), ...planned.map(({slot}) => slot)].sort();
  const free = places.filter(slot => !isRecorded(slot));
  for (const {slot} of recorded.filter(dose => !places.includes(dose.slot))) {
    free.sort((one, other) => minutesApart(one, slot) - minutesApart(other, slot)).shift();
  }
  return open.filter(({slot}) => free.includes(slot));
}

/** One medication's doses on the days of `range`, in no order. One that is not stored has no `createdAt`. */
export function matchDoses(medication, stored, range) {
  const recorded = stored.filter(dose => dayOfDose(dose) >= range.from && dayOfDose(dose) <= range.to);
  const scheduled = recorded.filter(dose => dose.slot);
  const byDay = grouped(scheduled, dayOfDose);
  const open = [...grouped(plannedDoses(medication, range), dayOfDose)].flatMap(([day, planned]) =>
    stillOpen(medication, planned, byDay.get(day) ?? []),
  );
  return [...recorded.map(dose => recordedDose(medication, dose)), ...open.map(dose => openDose(medication, dose))];
}
