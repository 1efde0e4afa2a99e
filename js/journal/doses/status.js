import {dayOf, instantOf, MINUTE_MS} from '../../utilities/moments';

export const DOSE_STATUSES = ['taken', 'skipped', 'missed', 'due'];

export const isActedOn = ({status}) => status === 'taken' || status === 'skipped';

/** An extra or as-needed dose has no place in the schedule, only the time at which it was taken. */
export const timeOfDose = ({scheduledAt, actedAt}) => scheduledAt ?? actedAt;
export const dayOfDose = ({slot, actedAt}) => dayOf(slot ?? actedAt);

export const missedFrom = ({scheduledAt}) => instantOf(scheduledAt) + 12 * 60 * MINUTE_MS;

export function statusOf(dose) {
  if (isActedOn(dose)) return dose.status;
  return Date.now() < missedFrom(dose) ? 'due' : 'missed';
}

/** What a dose is counted as: its status, or 'asNeeded' or 'extra'. */
export const outcomeOf = dose => (dose.scheduledAt ? statusOf(dose) : dose.isAsNeeded ? 'asNeeded' : 'extra');
