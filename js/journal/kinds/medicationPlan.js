import {dayOf} from '../../utilities/moments';
import {countFields, hasItsDays, scheduleFields} from '../doses/scheduleFields';
import {hasTimes, typeOf} from '../doses/scheduleTypes';
import {slotField} from '../doses/slots';
import {fromInWords, planInWords} from '../doses/wording';
import {flag, id, record, rule, tidied} from '../fields';
import {problem} from '../problems';

const planFields = {
  from: slotField,
  ...scheduleFields,
  ...countFields,
  // A stop overrides every later plan, up to one that `resumes`.
  isStop: flag,
  resumes: flag,
};

export const medicationPlan = {
  list: 'medicationPlans',
  schema: tidied(
    record(
      {medicationId: id, ...planFields},
      hasItsDays,
      rule(
        ({scheduleType, active, isStop}) => scheduleType !== null || !active || isStop,
        'scheduleType',
        problem('problem.choose'),
      ),
    ),
    plan => ({
      ...plan,
      times: hasTimes(plan) ? plan.times : [],
      active: plan.active && !plan.isStop,
      firstDose: typeOf(plan).isCounted ? (plan.firstDose ?? dayOf(plan.from)) : null,
    }),
  ),
  together: [Object.keys(planFields)],
  returnsOnlyWithParent: true,
  when: ({from}) => dayOf(from),
  parent: {kinds: ['medication'], field: 'medicationId'},
  topic: ({isStop, resumes}) => (isStop || resumes ? 'stopping' : null),
  summary: ({record: plan}, wording) => ({
    title: wording.t('plan.from', {from: fromInWords(plan.from, wording)}),
    detail: planInWords(plan, wording),
  }),
};
