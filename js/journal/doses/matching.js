// Lays the stored doses over the schedule. Every screen, the reminders and the filling-in go by this one rule.
import {eachDay, OPEN_END} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {dayOf, isInFuture} from '../../utilities/moments';
import {placesOn, planAt} from './schedule';
import {doseId, momentOfSlot} from './slots';
import {isActedOn, statusOf} from './status';

/**
 * Whether a dose stands whatever the schedule says: it was acted on, or it is history from another program's file, up
 * to the medication's last day.
 */
const stands = ({endDate}, dose) =>
  isActedOn(dose) ||
  (dose.origin === null && !isInFuture(dose.scheduledAt) && dayOf(dose.slot) <= (endDate ?? OPEN_END));

/** A recorded dose keeps its text. One from another program's file has the plan's, while it is due or if it has none. */
export function textOfStandingDose(medication, dose) {
  const hasOwn = dose.origin !== null || (dose.doseText !== '' && statusOf(dose) !== 'due');
  return hasOwn ? dose.doseText : planAt(medication, dose.slot).doseText;
}

const distance = (one, other) => Math.abs(Date.parse(`${one.slot}Z`) - Date.parse(`${other.slot}Z`));

/**
 * A dose that stands uses up its own place. If it has none, because the time was changed on another phone, it uses up
 * the nearest free one: the day must not gain a dose.
 */
function freePlaces(places, standing) {
  const free = places.filter(({slot}) => !standing.some(dose => dose.slot === slot));
  for (const stray of standing.filter(dose => !places.some(({slot}) => slot === dose.slot))) {
    free.sort((one, other) => distance(one, stray) - distance(other, stray)).shift();
  }
  return free;
}

export const scheduledDose = (medicationId, {slot, doseText}) => ({
  id: doseId(medicationId, slot),
  medicationId,
  slot,
  scheduledAt: momentOfSlot(slot),
  doseText,
  status: 'due',
  actedAt: null,
  origin: 'schedule',
});

function openDose(medication, place, stored) {
  if (!stored) return scheduledDose(medication.id, place);
  // Until its time has come, a dose follows the phone's clock.
  const scheduledAt = isInFuture(stored.scheduledAt) ? momentOfSlot(place.slot) : stored.scheduledAt;
  return {...stored, scheduledAt, doseText: place.doseText};
}

/** One medication's scheduled doses on the days of `range`, with their status. One that is not stored has no stamps. */
export function matchDoses(medication, storedDoses, range) {
  const scheduled = storedDoses.filter(dose => dose.slot);
  const storedByDay = grouped(scheduled, dose => dayOf(dose.slot));
  return eachDay(range).flatMap(day => {
    const stored = storedByDay.get(day) ?? [];
    const standing = stored
      .filter(dose => stands(medication, dose))
      .map(dose => ({...dose, doseText: textOfStandingDose(medication, dose)}));
    const storedAt = place => stored.find(dose => dose.slot === place.slot);
    const open = freePlaces(placesOn(medication, day), standing)
      .filter(place => place.isPlanned)
      .map(place => openDose(medication, place, storedAt(place)));
    return [...standing, ...open].map(dose => ({...dose, status: statusOf(dose)}));
  });
}
