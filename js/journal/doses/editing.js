// An edit closes the plan that holds now and opens a new one, so it never reaches back.
import {addDays, today} from '../../utilities/days';
import {dayOf, isInFuture, now} from '../../utilities/moments';
import {medication as medicationKind, PLAN_FIELDS} from '../kinds/medication';
import {fillInDoses, keepFilled} from './filling';
import {readSchedule} from './history';
import {dayOfComingPlan, planAt, slotAfter, timesOn} from './schedule';
import {lastSlotOf, slotAt, slotOf} from './slots';
import {isActedOn} from './status';

const TIMING_FIELDS = ['scheduleType', 'times', 'weekdays', 'intervalDays', 'startDate'];

const agree = (one, other, fields) => fields.every(field => String(one[field]) === String(other[field]));
const closed = (plan, through) => ({...Object.fromEntries(PLAN_FIELDS.map(field => [field, plan[field]])), through});

/** The doses around today that decide when an edit takes effect. */
export async function readNearbyDoses(journal, medicationId) {
  const doses = await readSchedule(journal, {from: today(), to: addDays(today(), 2)});
  return doses.filter(dose => dose.slot && dose.medicationId === medicationId);
}

// After a flight west the clock shows a time whose doses have passed already.
const presentSlot = doses =>
  doses.reduce(
    (latest, {slot, scheduledAt}) => (slot > latest && !isInFuture(scheduledAt) ? slot : latest),
    slotOf(now()),
  );

/** New times wait for tomorrow if starting them now could add a dose to today, or lose one. */
function mustWait(edited, doses, present) {
  const day = dayOf(present);
  const todays = doses.filter(dose => dayOf(dose.slot) === day);
  const hasBegun = todays.some(dose => isActedOn(dose) || dose.slot <= present);
  return hasBegun || (todays.length > 0 && timesOn(edited, day).some(time => slotAt(day, time) <= present));
}

/** The medication as an edit leaves it. `doses` are from `readNearbyDoses`. */
function afterEdit(stored, changes, doses) {
  const edited = medicationKind.schema.parse({...stored, ...changes, earlierPlans: stored.earlierPlans});
  if (agree(stored, edited, PLAN_FIELDS)) return edited;

  const present = presentSlot(doses);
  const inForce = stored.earlierPlans.find(plan => plan.through > present) ?? stored;
  const earlierPlans = stored.earlierPlans.filter(plan => plan.through < present);
  earlierPlans.push(closed(planAt(stored, present), present));
  if (!agree(inForce, edited, TIMING_FIELDS) && mustWait(edited, doses, present)) {
    // The old dose text stays with the old times. Only stopping and ending cannot wait.
    const restOfToday = {...inForce, active: edited.active, endDate: edited.endDate};
    earlierPlans.push(closed(restOfToday, lastSlotOf(dayOf(present))));
  }
  return {...edited, earlierPlans};
}

/** What saving these fields would lead to, or null while they make no schedule. `stored` is empty for a new one. */
export function previewEdit(stored, changes, doses) {
  const parsed = medicationKind.schema.safeParse({
    id: 'new',
    createdAt: now(),
    updatedAt: now(),
    ...stored,
    ...changes,
    name: 'any',
  });
  if (!parsed.success) return null;
  const edited = stored ? afterEdit(stored, parsed.data, doses) : parsed.data;
  const answered = doses.filter(isActedOn).map(dose => dose.slot);
  let nextSlot = slotAfter(edited, presentSlot(doses));
  while (answered.includes(nextSlot)) nextSlot = slotAfter(edited, nextSlot);
  return {nextSlot, startsTomorrow: edited.active && dayOfComingPlan(edited) !== null};
}

/** Creates a medication, or changes the given fields of one. Every edit of a medication goes through here. */
export async function saveMedication(writer, changes) {
  const stored = changes.id ? await writer.get('medication', changes.id) : null;
  if (!stored) return writer.save('medication', changes);
  await fillInDoses(writer);
  const saved = await writer.save('medication', afterEdit(stored, changes, await readNearbyDoses(writer, stored.id)));
  await keepFilled(writer, saved);
  return saved;
}
