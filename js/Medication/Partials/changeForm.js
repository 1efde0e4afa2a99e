// What the answers on the screen for a change, a pause, a stop or a resumption stand for.
import {firstPlannedSlot} from '../../journal/doses/planned';
import {planAt} from '../../journal/doses/plans';
import {changeOf, countedOnFrom, isSaferTomorrow, withPlanSaved} from '../../journal/doses/proposals';
import {pauseOf, stopOf} from '../../journal/doses/saving';
import {typeOf} from '../../journal/doses/scheduleTypes';
import {firstSlotOf, presentSlot} from '../../journal/doses/slots';
import {problem} from '../../journal/problems';
import {addDays, today} from '../../utilities/days';
import {dayAndTime} from './dayAndTime';
import {scheduleIn} from './scheduleForm';

const INTERRUPTIONS = {pause: pauseOf, stop: stopOf};

export const hasSchedule = action => !INTERRUPTIONS[action];

/** What has yet to begin cannot be changed from now, nor a pause that lies ahead be ended now. */
export function startsOffered(medication, action) {
  const plan = planAt(medication);
  const isAhead = {change: !plan && medication.plans.length > 0, resume: plan?.active}[action];
  return isAhead ? ['date'] : ['now', 'tomorrow', 'date'];
}

const fromOf = (starts, values) =>
  ({now: presentSlot(), tomorrow: firstSlotOf(addDays(today(), 1)), date: dayAndTime.fromTyped(values.from).value})[
    starts
  ];

function nextDoseProblem(medication, plan) {
  if (!plan.firstDose) return problem('plan.problem.noNextDose');
  const alone = withPlanSaved({...medication, endDate: null, plans: []}, plan);
  return alone && !firstPlannedSlot(alone, {to: plan.firstDose}) && problem('plan.problem.nextTooEarly');
}

/** `{plan, starts, asksNextDose, problems}` */
export function readChange({medication, hasRecordedToday}, action, values, wording) {
  const schedule = hasSchedule(action) && scheduleIn(values, wording);
  const nextDose = values.firstDose || null;
  const offered = startsOffered(medication, action);
  const usual = schedule && isSaferTomorrow(medication, schedule, nextDose, hasRecordedToday) ? 'tomorrow' : 'now';
  const starts = [values.starts, usual, 'date'].find(choice => offered.includes(choice));
  const from = fromOf(starts, values);
  const problems = {from: !from && problem('problem.dayAndTime')};
  if (!schedule) return {plan: INTERRUPTIONS[action](medication, from), starts, problems};

  const asksNextDose = Boolean(typeOf(schedule).isCounted) && !countedOnFrom(medication, schedule, from);
  const before = planAt(medication, from);
  const resumes = action === 'resume' && Boolean(before?.isStop);
  const plan = {...changeOf(medication, schedule, from, asksNextDose ? nextDose : null), resumes};
  if (action === 'resume' && before?.active !== false) problems.from ||= problem('plan.problem.notInterrupted');
  if (asksNextDose) problems.firstDose = nextDoseProblem(medication, plan);
  return {plan, starts, asksNextDose, problems};
}
