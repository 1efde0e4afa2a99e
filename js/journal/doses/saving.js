import {momentOf} from '../../utilities/moments';
import {savedAt, scheduleAt} from './plans';
import {continued} from './scheduleFields';

/** When a plan counts as saved: after every other with the same "from", even if the clock has gone back. */
export function savingMoment(plans, plan) {
  const rivals = plans.filter(other => other.from === plan.from && other.id !== plan.id);
  return momentOf(Math.max(Date.now(), ...rivals.map(other => savedAt(other) + 1)));
}

export async function addPlan(writer, plan) {
  const plans = await writer.list('medicationPlan', {parentId: plan.medicationId});
  return writer.save('medicationPlan', {...plan, createdAt: savingMoment(plans, plan)});
}

export function pauseOf(medication, from) {
  const schedule = scheduleAt(medication, from);
  return {...(schedule && continued(schedule)), medicationId: medication.id, from, active: false};
}

export const stopOf = (medication, from) => ({...pauseOf(medication, from), isStop: true});

/** A stop that also outlasts a resumption which was planned for later. */
export async function stopForGood(writer, medication, from) {
  for (const {id, resumes, from: start} of medication.plans) {
    if (resumes && start > from) await writer.save('medicationPlan', {id, resumes: false});
  }
  await addPlan(writer, stopOf(medication, from));
}
