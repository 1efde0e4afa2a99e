import * as z from 'zod/mini';
import {MEDICATION_FORMS} from '../../codes/medicationForms';
import {joinFilled} from '../../utilities/text';
import {withImpliedPlans, withScheduleFields} from '../doses/files';
import {plansAfter, stateAt} from '../doses/plans';
import {addPlan, stopOf} from '../doses/saving';
import {hasItsDays, scheduleFields} from '../doses/scheduleFields';
import {earliest, presentSlot, slotOf} from '../doses/slots';
import {readMedication} from '../doses/stored';
import {formInWords} from '../doses/wording';
import {day, flag, id, name, optional, record, rule, shortText} from '../fields';
import {problem} from '../problems';

/** A medication's schema, with further `fields` that a file may hold. */
export const medicationWith = fields =>
  record(
    {
      // Leaves room for the slot, which a dose's id adds to it.
      id: id.check(z.maxLength(180)),
      name,
      substance: shortText,
      form: shortText,
      startDate: day,
      endDate: optional(day),
      remindersOn: flag,
      ...fields,
    },
    rule(
      ({startDate, endDate}) => endDate === null || endDate >= startDate,
      'endDate',
      problem('medication.endBeforeStart'),
    ),
  );

async function stopAsOfDeletion(writer, returned, deletedAt) {
  const withItsPlans = await readMedication(writer, returned.id);
  const from = earliest([slotOf(deletedAt), presentSlot()]);
  const state = stateAt(withItsPlans, from);
  if (state === 'ended' || (state === 'stopped' && plansAfter(withItsPlans, from).length === 0)) return;
  await addPlan(writer, stopOf(withItsPlans, from));
}

export const medication = {
  list: 'medications',
  schema: medicationWith({}),
  fileSchema: medicationWith(scheduleFields).check(hasItsDays),
  toFile: withScheduleFields,
  fromFile: withImpliedPlans,
  onReturn: stopAsOfDeletion,
  words: entry => [entry.name, entry.substance],
  codes: ({form}) => (MEDICATION_FORMS.includes(form) ? [`medicationForm.${form}`] : []),
  summary: ({record: entry}, wording) => ({
    title: entry.name,
    detail: joinFilled([entry.substance, formInWords(entry.form, wording)]),
  }),
};
