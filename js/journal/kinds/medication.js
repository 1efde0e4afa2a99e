import * as z from 'zod';
import {MEDICATION_FORMS} from '../../codes/medicationForms';
import {unique} from '../../utilities/lists';
import {joinFilled} from '../../utilities/text';
import {LONGEST_INTERVAL, waitingChange} from '../doses/schedule';
import {slotField} from '../doses/slots';
import {datesInWords, formInWords, scheduleInWords, timesAndTextInWords} from '../doses/wording';
import {clock, day, flag, id, name, oneOf, optional, record, shortText, wholeNumber} from '../fields';
import {problem} from '../problems';

export const SCHEDULE_TYPES = ['daily', 'weekdays', 'interval'];
export const MOST_TIMES = 24;

const sorted = items => unique(items).sort();

const planFields = {
  doseText: shortText,
  scheduleType: oneOf(SCHEDULE_TYPES),
  times: z
    .array(clock)
    .max(MOST_TIMES)
    .refine(times => unique(times).length === times.length, problem('medication.problem.sameTime'))
    .transform(sorted),
  weekdays: z
    .array(wholeNumber(1, 7))
    .nullish()
    .transform(weekdays => sorted(weekdays ?? [])),
  intervalDays: optional(wholeNumber(1, LONGEST_INTERVAL)),
  // The day that a changed interval counts from, in place of the start date.
  countedFrom: optional(day),
  startDate: day,
  endDate: optional(day),
  active: z.boolean().default(true),
};
/** The fields that decide the doses. Their earlier values are kept in `earlierPlans`. */
export const PLAN_FIELDS = Object.keys(planFields);

const withItsDays = plan =>
  plan
    .refine(({scheduleType, weekdays}) => scheduleType !== 'weekdays' || weekdays.length > 0, {
      path: ['weekdays'],
      error: problem('medication.problem.noWeekday'),
    })
    .refine(({scheduleType, intervalDays}) => scheduleType !== 'interval' || intervalDays !== null, {
      path: ['intervalDays'],
      error: problem('problem.wholeNumber', {min: 1, max: LONGEST_INTERVAL}),
    });

export const medication = {
  list: 'medications',
  schema: withItsDays(
    record({
      // Leaves room for the slot, which a dose's id adds to it.
      id: id.max(180),
      name,
      substance: shortText,
      form: shortText,
      ...planFields,
      remindersOn: flag,
      earlierPlans: z.array(withItsDays(z.object({...planFields, through: slotField}))).default([]),
    }),
  ).refine(({startDate, endDate}) => endDate === null || endDate >= startDate, {
    path: ['endDate'],
    error: problem('medication.problem.endBeforeStart'),
  }),
  words: entry => [entry.name, entry.substance],
  codes: ({form}) => (MEDICATION_FORMS.includes(form) ? [`medicationForm.${form}`] : []),
  summary({record: entry}, wording) {
    const {t, format} = wording;
    const {name: title, substance, doseText} = entry;
    const form = formInWords(entry.form, wording);
    const schedule = scheduleInWords(entry, wording);
    const dates = datesInWords(entry, wording);
    const waiting = waitingChange(entry);
    if (!waiting) return {title, detail: joinFilled([substance, doseText, form]), text: joinFilled([schedule, dates])};
    const lines = [
      t('medication.planToday', {plan: timesAndTextInWords(waiting, wording)}),
      t('medication.planFrom', {
        day: format.day(waiting.from),
        plan: joinFilled([schedule, doseText && `(${doseText})`], ' '),
      }),
    ];
    return {title, detail: joinFilled([substance, form, dates]), text: lines.join('\n')};
  },
};
