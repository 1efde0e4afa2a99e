import {today} from '../../utilities/days';
import {dayOf} from '../../utilities/moments';
import {isAfterEnd, stateAt} from './plans';
import {scheduleOf} from './scheduleFields';
import {slotAt} from './slots';
import {readMedications} from './stored';
import {scheduleInWords} from './wording';

function typeOfChange(plan, before) {
  if (!plan.active) return plan.isStop ? 'stopped' : 'paused';
  if (!before.active) return 'resumed';
  return JSON.stringify(scheduleOf(plan)) === JSON.stringify(scheduleOf(before)) ? null : 'changed';
}

function changesOf(medication) {
  const {startDate, endDate} = medication;
  const holding = medication.holding.filter((plan, index) => index === 0 || !isAfterEnd(medication, plan.from));
  const hasEnded = endDate && endDate <= today() && stateAt(medication, slotAt(endDate, '23:59')) !== 'stopped';
  return [
    {type: 'began', day: startDate, plan: holding[0]},
    ...holding.slice(1).map((plan, index) => {
      const before = holding[index];
      return {type: typeOfChange(plan, before), day: dayOf(plan.from), plan, before};
    }),
    {type: hasEnded && 'ended', day: endDate},
  ].map(change => ({...change, medication}));
}

/**
 * What happened to the medications on the days of `range`, oldest first, as `{medication, day, type, plan, before}`.
 * `type` is 'began', 'changed', 'paused', 'resumed', 'stopped' or 'ended'. Moving a dose is no change.
 */
export const readMedicationChanges = async (journal, range) =>
  (await readMedications(journal, range.from))
    .flatMap(changesOf)
    .filter(({type, day}) => type && day >= range.from && day <= range.to)
    .sort((one, other) => one.day.localeCompare(other.day));

/** 'Changed to Daily · 08:00 · 25 mg (before: Daily · 08:00 · 10 mg)' */
export const changeInWords = ({type, plan, before}, wording) =>
  wording.t(`plan.change.${type}`, {plan: scheduleInWords(plan, wording), before: scheduleInWords(before, wording)});
