// In format 1 a medication's own fields were its newest schedule. `earlierPlans` held those before it, each up to and
// including the slot `through`. Due and missed doses were stored.
import * as z from 'zod/mini';
import {addDays, OPEN_END} from '../../utilities/days';
import {instantOf} from '../../utilities/moments';
import {dosesToKeep} from '../doses/files';
import {firstPlanId} from '../doses/plans';
import {
  continued,
  hasItsDays,
  scheduleFields,
  scheduleOf,
  scheduleType,
  withoutSchedule,
} from '../doses/scheduleFields';
import {typeOf} from '../doses/scheduleTypes';
import {earliest, firstSlotOf, latest, minutesAfter, slotField, slotOf} from '../doses/slots';
import {day, listOf, optional} from '../fields';
import {medicationWith} from '../kinds/medication';
import {medicationPlan} from '../kinds/medicationPlan';

const SETTLING_MINUTES = 2 * 24 * 60;

const schedule = {...scheduleFields, scheduleType, countedFrom: optional(day)};
const earlierPlan = z
  .object({...schedule, startDate: day, endDate: optional(day), through: slotField})
  .check(hasItsDays);

export const format1Medication = medicationWith({...schedule, earlierPlans: listOf(earlierPlan)}).check(hasItsDays);

/** One schedule's time as stretches `{from, until, old, active}`: before its start, running, and after its last day. */
function stretchesOf(old, from, until, hasBegun) {
  // An interval that was given a later start is a moved dose, and no pause.
  const start = hasBegun && typeOf(old).isCounted ? from : latest([from, firstSlotOf(old.startDate)]);
  const end = old.through && old.endDate ? firstSlotOf(addDays(old.endDate, 1)) : until;
  return [
    {from, until: earliest([start, until]), old, active: false},
    {from: start, until: earliest([end, until]), old, active: old.active},
    {from: latest([start, end]), until, old, active: false},
  ].filter(stretch => stretch.from < stretch.until);
}

/** From the first in which it was taken. */
function allStretches(medication) {
  const stretches = [];
  const isActive = ({active}) => active;
  let from = slotOf(medication.createdAt);
  for (const old of [...medication.earlierPlans, medication]) {
    const until = old.through ? minutesAfter(old.through, 1) : OPEN_END;
    stretches.push(...stretchesOf(old, from, until, stretches.some(isActive)));
    from = latest([from, until]);
  }
  return stretches.slice(stretches.findIndex(isActive));
}

// A schedule could be altered only in its first hours, so a later change of the name must not renew its stamp.
function stampOf({updatedAt}, from) {
  const settled = `${minutesAfter(from, SETTLING_MINUTES)}:00+00:00`;
  return instantOf(updatedAt) < instantOf(settled) ? updatedAt : settled;
}

const isAlike = (one, other) =>
  one.active === other.active && (!one.active || JSON.stringify(continued(one)) === JSON.stringify(continued(other)));

function plansOf(medication) {
  const plans = [];
  for (const {from, old, active} of allStretches(medication)) {
    const before = plans.at(-1);
    const plan = medicationPlan.schema.parse({
      ...scheduleOf(old),
      id: before ? `${medication.id}:${from}` : firstPlanId(medication.id),
      medicationId: medication.id,
      from,
      active,
      firstDose: old.countedFrom ?? old.startDate,
      // Another phone may still know the pause before it as a stop.
      resumes: active && before?.active === false,
      createdAt: medication.createdAt,
      updatedAt: stampOf(medication, from),
    });
    if (!before || !isAlike(plan, before)) plans.push(plan);
  }
  if (!medication.active) plans.at(-1).isStop = true;
  return plans;
}

/** An interval's dose was moved by changing the start date, so the day on which it began is that of its first schedule. */
function startOf(medication) {
  const [{old}] = allStretches(medication);
  const isMoved = typeOf(medication).isCounted && firstSlotOf(medication.startDate) > slotOf(medication.createdAt);
  return isMoved ? earliest([old.startDate, medication.startDate]) : medication.startDate;
}

// With no `origin` it came from another program, and with no text of its own it showed the plan's.
const upgradeDose = ({origin, ...dose}) => ({...dose, doseText: origin ? dose.doseText : dose.doseText || null});

export function upgradeMedications(records) {
  const plans = records.medication.flatMap(plansOf);
  const medications = records.medication.map(old => {
    const {earlierPlans, countedFrom, ...medication} = withoutSchedule(old);
    return {...medication, startDate: startOf(old)};
  });
  return {
    medication: medications,
    medicationPlan: [...records.medicationPlan, ...plans],
    doseEvent: dosesToKeep(records.doseEvent.map(upgradeDose), medications, plans),
  };
}
