import {unique} from '../../utilities/lists';
import {joinFilled} from '../../utilities/text';
import {doseId, slotField, slotOf} from '../doses/slots';
import {DOSE_STATUSES, statusOf, timeOfDose} from '../doses/status';
import {countsInWords} from '../doses/wording';
import {id, moment, oneOf, optional, record, shortText} from '../fields';
import {problem} from '../problems';

const slotOfDose = ({slot, scheduledAt}) => (scheduledAt ? (slot ?? slotOf(scheduledAt)) : null);
const naturalId = dose => (dose.scheduledAt ? doseId(dose.medicationId, slotOfDose(dose)) : undefined);

export const doseEvent = {
  list: 'doseEvents',
  schema: record({
    medicationId: id,
    // Null for an extra dose.
    scheduledAt: optional(moment),
    // Differs from the clock in `scheduledAt` only where a clock change skips it.
    slot: optional(slotField),
    status: oneOf(DOSE_STATUSES),
    actedAt: optional(moment),
    doseText: shortText,
    // Who wrote this version. Null in another program's file.
    origin: optional(oneOf(['schedule', 'user'])),
  })
    .refine(dose => dose.scheduledAt !== null || (dose.status === 'taken' && dose.actedAt !== null), {
      path: ['scheduledAt'],
      error: problem('problem.moment'),
    })
    // Whatever id a file gives it, one place in the schedule is one record.
    .transform(dose => ({...dose, id: naturalId(dose) ?? dose.id, slot: slotOfDose(dose)})),
  naturalId,
  together: [['status', 'actedAt']],
  when: timeOfDose,
  parent: {kinds: ['medication'], field: 'medicationId'},
  words: ({doseText}) => [doseText],
  codes: dose => (statusOf(dose) === 'due' ? [] : [`doseStatus.${statusOf(dose)}`]),
  timeline: {type: 'doses', icon: 'pill', oneRowADay: true, pastOnly: true},
  summary({record: dose, parent, all}, wording) {
    if (!all)
      return {title: parent?.name, detail: joinFilled([dose.doseText, wording.format.moment(timeOfDose(dose))])};
    const doses = all.map(entry => entry.record);
    return {
      title: wording.t('codes.kind.doseEvent'),
      detail: countsInWords(doses, wording),
      text: joinFilled(unique(all.map(entry => entry.parent?.name)).sort(), ', '),
    };
  },
};
