// A medication's own fields are its newest plan. `earlierPlans` are those before it, oldest first, each holding up to
// and including the slot `through`.
import {addDays, daysBetween, laterDay, today, weekdayOf} from '../../utilities/days';
import {clockOf, dayOf, now} from '../../utilities/moments';
import {lastSlotOf, slotAt, slotOf} from './slots';

export const LONGEST_INTERVAL = 366;

const FALLS_ON = {
  daily: () => true,
  weekdays: ({weekdays}, day) => weekdays.includes(weekdayOf(day)),
  interval: ({startDate, countedFrom, intervalDays}, day) =>
    daysBetween(countedFrom ?? startDate, day) % intervalDays === 0,
};

export const timesOn = (plan, day) =>
  day >= plan.startDate && FALLS_ON[plan.scheduleType](plan, day) ? plan.times : [];

/** Neither stopped nor past its last day. It may not have begun yet. */
export const isRunning = ({active, endDate}, day) => active && (endDate === null || day <= endDate);

export const planAt = (medication, slot) => medication.earlierPlans.find(plan => slot <= plan.through) ?? medication;

/**
 * The places that a medication's plans give on one day, as `{slot, doseText, isPlanned}`. One that lies before the
 * medication was entered, in a pause or after its end is not planned.
 */
export function placesOn(medication, day) {
  const entered = slotOf(medication.createdAt);
  return [...medication.earlierPlans, medication]
    .filter(({through}) => !through || dayOf(through) >= day)
    .flatMap(plan =>
      timesOn(plan, day)
        .map(time => slotAt(day, time))
        .filter(slot => planAt(medication, slot) === plan)
        .map(slot => ({slot, doseText: plan.doseText, isPlanned: slot >= entered && isRunning(plan, day)})),
    );
}

/** The first planned slot after the given one, or null. */
export function slotAfter(medication, after) {
  // A plan that is on its way out may still hold today, and the newest may begin years from now.
  const firstDay = dayOf(after);
  const secondDay = laterDay(addDays(firstDay, 1), medication.startDate);
  for (let step = 0; step <= LONGEST_INTERVAL; step++) {
    const day = step === 0 ? firstDay : addDays(secondDay, step - 1);
    const place = placesOn(medication, day).find(({slot, isPlanned}) => isPlanned && slot > after);
    if (place) return place.slot;
    if (!isRunning(medication, day)) break;
  }
  return null;
}

/** The day of the last dose up to the slot `through`, or null. Doses from before the medication was entered count. */
export function dayOfLastDose(medication, through) {
  for (let day = dayOf(through); day >= medication.startDate; day = addDays(day, -1)) {
    const isDose = ({slot}) => slot <= through && isRunning(planAt(medication, slot), day);
    if (placesOn(medication, day).some(isDose)) return day;
  }
  return null;
}

/** While the newest plan waits: the `times` and `doseText` that hold today, and the day that it holds `from`. */
export function waitingChange(medication) {
  const last = medication.earlierPlans.at(-1);
  if (!medication.active || !last || last.through <= slotOf(now())) return null;
  if (last.through !== lastSlotOf(dayOf(last.through))) return null;
  const places = placesOn(medication, today()).filter(place => place.isPlanned);
  if (places.length === 0) return null;
  return {
    times: places.map(({slot}) => clockOf(slot)),
    doseText: last.doseText,
    from: laterDay(addDays(dayOf(last.through), 1), medication.startDate),
  };
}
