import * as z from 'zod';
import {clock, day, flag, name, oneOf, optional, record, shortText, wholeNumber} from '../fields';

export const medication = {
  list: 'medications',
  schema: record({
    name,
    substance: shortText,
    doseText: shortText,
    form: shortText,
    scheduleType: oneOf(['daily', 'weekdays', 'interval']),
    times: z.array(clock),
    weekdays: z.array(wholeNumber(1, 7)).default([]),
    intervalDays: optional(wholeNumber(1, 366)),
    startDate: day,
    endDate: optional(day),
    remindersOn: flag,
    active: z.boolean().default(true),
  }),
  words: entry => [entry.name, entry.substance],
};
