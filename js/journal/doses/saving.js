import {momentOf} from '../../utilities/moments';
import {savedAt, scheduleAt} from './plans';
import {continued} from './scheduleFields';

/** When a plan counts as saved: after every other with the same "from", even if the clock has gone back. */
export function savingMoment(plans, plan) {
  const rivals = plans.filter(other => other.from === plan.from && other.id !== plan.id);
  return momentOf(Math.max(Date.now(), ...rivals.map(other => savedAt(other) + 1)));
}

/** The resumptions planned for later, as a new stop leaves them: it outlasts those too. */
export const resumptionsCalledOff = (plans, added) =>
  plans
    .filter(({resumes, from}) => added.isStop && resumes && from > added.from)
    .map(plan => ({...plan, resumes: false}));

export async function addPlan(writer, plan) {
  const plans = await writer.list('medicationPlan', {parentId: plan.medicationId});
  await writer.saveAll('medicationPlan', resumptionsCalledOff(plans, plan));
  return writer.save('medicationPlan', {...plan, createdAt: savingMoment(plans, plan)});
}

export function pauseOf(medication, from) {
  const schedule = scheduleAt(medication, from);
  return {...(schedule && continued(schedule)), medicationId: medication.id, from, active: false};
}

export const stopOf = (medication, from) => ({...pauseOf(medication, from), isStop: true});
