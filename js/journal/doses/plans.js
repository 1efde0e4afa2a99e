// A medication, as it is read, carries its `plans` in order, and those of them that are `holding`, each until the next.
import {compare} from '../../utilities/lists';
import {dayOf, instantOf} from '../../utilities/moments';
import {scheduleOf} from './scheduleFields';
import {firstSlotOf, latest, presentSlot, slotOf} from './slots';

export const savedAt = ({createdAt, updatedAt}) => Math.max(instantOf(createdAt), instantOf(updatedAt));

const inOrder = (one, other) =>
  compare(one.from, other.from) || savedAt(one) - savedAt(other) || compare(one.id, other.id);

export function withPlans(medication, unordered) {
  const plans = [...unordered].sort(inOrder);
  const holding = [];
  for (const plan of plans) {
    const before = holding.at(-1);
    if (before?.isStop && !plan.resumes) continue;
    if (before?.from === plan.from) holding.pop();
    holding.push(plan);
  }
  return {...medication, plans, holding};
}

/** Undefined before the first. */
export const planAt = ({holding}, slot = presentSlot()) => holding.findLast(plan => plan.from <= slot);
export const plansAfter = ({holding}, slot = presentSlot()) => holding.filter(plan => plan.from > slot);

/** The plan that says what is taken: in a pause or after a stop the one before it, and at the start the first. */
export const scheduleAt = ({plans, holding}, slot = presentSlot()) =>
  holding.findLast(plan => plan.active && plan.from <= slot) ?? [...holding, ...plans].find(plan => plan.scheduleType);

export const isAfterEnd = ({endDate}, slot) => endDate !== null && dayOf(slot) > endDate;

/** 'coming', 'running', 'paused', 'stopped' or 'ended' */
export function stateAt(medication, slot = presentSlot()) {
  const plan = planAt(medication, slot);
  if (plan?.isStop && !isAfterEnd(medication, plan.from)) return 'stopped';
  if (isAfterEnd(medication, slot)) return 'ended';
  if (plan) return plan.active ? 'running' : 'paused';
  return medication.holding.length === 1 && medication.holding[0].isStop ? 'stopped' : 'coming';
}

export const isCurrent = medication => !['stopped', 'ended'].includes(stateAt(medication));
export const isInterrupted = medication => ['paused', 'stopped'].includes(stateAt(medication));

/** The same wherever it is made, so that a file or another phone cannot bring a second first plan. */
export const firstPlanId = medicationId => `${medicationId}:first`;

/** The plan that a medication's own schedule fields stand for. */
export const firstPlanOf = medication => ({
  ...scheduleOf(medication),
  id: firstPlanId(medication.id),
  medicationId: medication.id,
  from: latest([firstSlotOf(medication.startDate), slotOf(medication.createdAt)]),
  firstDose: medication.startDate,
  isStop: medication.active === false,
});
