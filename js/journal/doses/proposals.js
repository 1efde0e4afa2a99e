// The plans that an editor's answers stand for, before they are saved.
import {today} from '../../utilities/days';
import {clockOf, dayOf, now} from '../../utilities/moments';
import {medicationPlan} from '../kinds/medicationPlan';
import {firstPlannedSlot} from './planned';
import {planAt, scheduleAt, withPlans} from './plans';
import {resumptionsCalledOff, savingMoment} from './saving';
import {continued} from './scheduleFields';
import {daysApart, haveSameDays} from './scheduleTypes';
import {earliest, firstSlotOf, latest, presentSlot, slotAt} from './slots';
import {isActedOn} from './status';

/** The medication as saving this plan would leave it, or null while it is no valid plan. */
export function withPlanSaved(medication, proposed) {
  const savedAt = savingMoment(medication.plans, proposed);
  const {data: plan} = medicationPlan.schema.safeParse({id: 'new', createdAt: now(), ...proposed, updatedAt: savedAt});
  return plan ? withPlans(medication, [...medication.plans.filter(({id}) => id !== plan.id), plan]) : null;
}

/** The same for a new plan, as `addPlan` saves it. */
export const withPlanAdded = (medication, plan) =>
  [...resumptionsCalledOff(medication.plans, plan), plan].reduce(withPlanSaved, medication);

/** The plan whose count of days a change goes on with, if there is one. */
export function countedOnFrom(medication, schedule, from) {
  const plan = planAt(medication, from);
  return plan?.active && haveSameDays(schedule, plan) ? plan : null;
}

const movesSince = ({movedDays}, from) =>
  Object.fromEntries(Object.entries(movedDays).filter(days => latest(days) >= dayOf(from)));

export function changeOf(medication, schedule, from, nextDose) {
  const before = countedOnFrom(medication, schedule, from);
  const count = before ? {firstDose: before.firstDose, movedDays: movesSince(before, from)} : {firstDose: nextDose};
  return {...schedule, ...count, medicationId: medication.id, from};
}

export function hasPassedToday(medication) {
  const first = medication && firstPlannedSlot(medication, {from: today(), to: today()});
  return Boolean(first) && first <= presentSlot();
}

/** Whether new times that began now could add a dose to today, or lose one. */
export function isSaferTomorrow(medication, schedule, nextDose, hasRecordedToday) {
  if (String([...schedule.times].sort()) === String(scheduleAt(medication)?.times)) return false;
  const allDay = {...changeOf(medication, schedule, presentSlot(), nextDose), from: firstSlotOf(today())};
  return (
    hasRecordedToday || hasPassedToday(medication) || hasPassedToday(withPlanSaved({...medication, plans: []}, allDay))
  );
}

/** A day's doses move together, so it is offered for the first of them. */
export function isMovable(dose) {
  const plan = planAt(dose.medication, dose.slot);
  return !isActedOn(dose) && !dose.createdAt && daysApart(plan) > 1 && clockOf(dose.slot) === plan.times[0];
}

/**
 * The plan by which the dose at `slot` falls on the day `to`. With `countsOn`, those after it are counted from there.
 * If that is before its own plan begins, it is that plan, brought forward.
 */
export function moveOf(medication, slot, to, countsOn) {
  const plan = planAt(medication, slot);
  const target = slotAt(to, clockOf(slot));
  const from = target < plan.from ? target : latest([plan.from, earliest([presentSlot(), slot, target])]);
  const regularDay = Object.keys(plan.movedDays).find(day => plan.movedDays[day] === dayOf(slot)) ?? dayOf(slot);
  const count = countsOn ? {firstDose: to, movedDays: {}} : {movedDays: {...movesSince(plan, from), [regularDay]: to}};
  const same = from <= plan.from && {resumes: plan.resumes, ...(from < plan.from && {id: plan.id})};
  return {...continued(plan), ...count, ...same, medicationId: medication.id, from};
}

export function haveDosesBegun(medication, hasRecorded) {
  const hasPassed = firstPlannedSlot(medication, {to: today()}) <= presentSlot();
  return hasRecorded || hasPassed || (medication.startDate < today() && planAt(medication) !== undefined);
}

/** The first plan as it goes with a new start date, for a medication whose doses have not begun. Null if it stays. */
export function firstPlanMoved(medication, startDate) {
  const [first] = medication.holding;
  if (!first?.active || startDate === medication.startDate) return null;
  const firstDose = first.firstDose === medication.startDate ? startDate : first.firstDose;
  return {...first, from: latest([firstSlotOf(startDate), presentSlot()]), firstDose};
}
