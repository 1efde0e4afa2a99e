import {unique} from '../../utilities/lists';
import {joinFilled} from '../../utilities/text';
import {withoutOpenDoses} from '../doses/files';
import {doseId, slotField, slotOf} from '../doses/slots';
import {DOSE_STATUSES, timeOfDose} from '../doses/status';
import {countsInWords} from '../doses/wording';
import {flag, id, moment, oneOf, optional, record, rule, shortText, tidied} from '../fields';
import {problem} from '../problems';

const slotOfDose = ({slot, scheduledAt}) => (scheduledAt ? (slot ?? slotOf(scheduledAt)) : null);
const naturalId = dose => (dose.scheduledAt ? doseId(dose.medicationId, slotOfDose(dose)) : undefined);

export const doseEvent = {
  list: 'doseEvents',
  schema: tidied(
    record(
      {
        medicationId: id,
        // Null for an extra or as-needed dose.
        scheduledAt: optional(moment),
        // Differs from the clock in `scheduledAt` only where a clock change skips it.
        slot: optional(slotField),
        // 'missed' is stored only for a dose from a file that no plan yields, and 'due' never.
        status: oneOf(DOSE_STATUSES),
        actedAt: optional(moment),
        // Null where a file does not say. The plan's text is then shown.
        doseText: optional(shortText),
        isAsNeeded: flag,
      },
      rule(
        dose => dose.scheduledAt !== null || (dose.status === 'taken' && dose.actedAt !== null),
        'scheduledAt',
        problem('problem.moment'),
      ),
    ),
    // Whatever id a file gives it, one place in the schedule is one record.
    dose => ({...dose, id: naturalId(dose) ?? dose.id, slot: slotOfDose(dose)}),
  ),
  naturalId,
  fromFile: withoutOpenDoses,
  together: [['status', 'actedAt']],
  when: timeOfDose,
  parent: {kinds: ['medication'], field: 'medicationId'},
  words: ({doseText}) => [doseText],
  codes: ({status}) => [`doseStatus.${status}`],
  timeline: {type: 'doses', icon: 'pill', oneRowADay: true},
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
