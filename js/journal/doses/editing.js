// An edit closes the plan that holds now and opens a new one. Only a new dose text and a new last day reach back.
import {addDays, earlierDay, OPEN_END, today} from '../../utilities/days';
import {dayOf, isInFuture, now} from '../../utilities/moments';
import {medication as medicationKind, PLAN_FIELDS} from '../kinds/medication';
import {fillInDoses, keepFilled} from './filling';
import {readSchedule} from './history';
import {dayOfLastDose, planAt, slotAfter, timesOn, waitingChange} from './schedule';
import {lastSlotOf, slotAt, slotBefore, slotOf} from './slots';
import {isActedOn, missedFrom} from './status';

const DAY_FIELDS = ['scheduleType', 'weekdays', 'intervalDays'];
const TIMING_FIELDS = [...DAY_FIELDS, 'times', 'startDate', 'countedFrom'];

const agree = (one, other, fields) => fields.every(field => String(one[field] ?? '') === String(other[field] ?? ''));
const isAsOften = (one, other) => agree(one, other, DAY_FIELDS) && one.times.length === other.times.length;
const closed = (plan, through) => ({...Object.fromEntries(PLAN_FIELDS.map(field => [field, plan[field]])), through});

/** The doses around today that decide when an edit takes effect. */
export async function readNearbyDoses(journal, medicationId) {
  const doses = await readSchedule(journal, {from: addDays(today(), -2), to: addDays(today(), 2)});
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

/** `edited` after `earlierPlans`. A new interval counts from their last dose, unless the start date is new too. */
function following(earlierPlans, stored, edited) {
  const next = {...edited, earlierPlans};
  if (edited.scheduleType !== 'interval' || edited.startDate !== stored.startDate) return {...next, countedFrom: null};
  if (agree(stored, edited, ['scheduleType', 'intervalDays'])) return next;
  return {...next, countedFrom: dayOfLastDose(next, earlierPlans.at(-1).through)};
}

/** Gives the text to every dose that is not yet twelve hours old. A recorded one has a text of its own. */
function withTextForDueDoses(plans, doseText, doses) {
  const [firstDue] = doses
    .filter(dose => Date.now() < missedFrom(dose))
    .map(dose => dose.slot)
    .sort();
  const reached = plans.filter(plan => firstDue && plan.through >= firstDue);
  if (reached.length === 0) return plans;
  const through = slotBefore(firstDue);
  return [
    ...plans.filter(plan => plan.through < through),
    closed(planAt({earlierPlans: plans}, through), through),
    ...reached.map(plan => ({...plan, doseText})),
  ];
}

const endingBy = (plans, lastDay) =>
  plans.map(plan => ({...plan, endDate: earlierDay(plan.endDate ?? OPEN_END, lastDay)}));

/** The medication as an edit leaves it. `doses` are from `readNearbyDoses`. */
function afterEdit(stored, changes, doses) {
  const {earlierPlans, countedFrom} = stored;
  const edited = medicationKind.schema.parse({...stored, ...changes, earlierPlans, countedFrom});
  if (agree(stored, edited, PLAN_FIELDS)) return edited;

  const present = presentSlot(doses);
  const inForce = earlierPlans.find(plan => plan.through > present) ?? stored;
  let plans = [...earlierPlans.filter(plan => plan.through < present), closed(planAt(stored, present), present)];
  if (edited.endDate && edited.endDate < dayOf(present)) plans = endingBy(plans, edited.endDate);
  const atOnce = following(plans, stored, edited);
  const waits = !agree(inForce, atOnce, TIMING_FIELDS) && mustWait(atOnce, doses, present);
  if (waits) {
    plans.push(closed({...inForce, active: edited.active, endDate: edited.endDate}, lastSlotOf(dayOf(present))));
  }
  // From 120 mg twice to 240 mg once a day: the new text at the old times would be too much, so it waits with its own.
  const hasNewText = edited.doseText !== inForce.doseText;
  if (hasNewText && (!waits || isAsOften(inForce, edited))) plans = withTextForDueDoses(plans, edited.doseText, doses);
  return following(plans, stored, edited);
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
  return {nextSlot, waiting: waitingChange(edited)};
}

/** Creates a medication, or changes the given fields of one. Every edit of a medication goes through here. */
export async function saveMedication(writer, changes) {
  const stored = changes.id ? await writer.get('medication', changes.id) : null;
  if (!stored) return writer.save('medication', changes);
  await fillInDoses(writer);
  const saved = await writer.save('medication', afterEdit(stored, changes, await readNearbyDoses(writer, stored.id)));
  if (saved.endDate === stored.endDate) await keepFilled(writer, saved);
  await fillInDoses(writer);
  return saved;
}
