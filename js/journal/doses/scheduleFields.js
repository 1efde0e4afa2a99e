// What to take and when. A plan has these fields, and so has a medication in a file.
import * as z from 'zod/mini';
import {unique} from '../../utilities/lists';
import {clock, day, flagOn, oneOf, optional, shortText, tidied, wholeNumber} from '../fields';
import {problem} from '../problems';
import {SCHEDULE_TYPES, typeOf} from './scheduleTypes';

export const MOST_TIMES = 24;
const MOST_DAYS = 366;
const MOST_MONTHS = 12;

const sortedList = list => tidied(z.nullish(list), items => unique(items ?? []).sort());
const sortedMap = (key, value) =>
  tidied(z.nullish(z.record(key, value)), map => Object.fromEntries(Object.entries(map ?? {}).sort()));

export const scheduleType = oneOf(Object.keys(SCHEDULE_TYPES));

export const scheduleFields = {
  scheduleType: optional(scheduleType),
  weekdays: sortedList(z.array(wholeNumber(1, 7))),
  intervalDays: optional(wholeNumber(1, MOST_DAYS)),
  intervalMonths: optional(wholeNumber(1, MOST_MONTHS)),
  times: sortedList(
    z.array(clock).check(
      z.maxLength(MOST_TIMES),
      z.refine(times => unique(times).length === times.length, problem('plan.problem.sameTime')),
    ),
  ),
  doseText: shortText,
  // The times of day whose text is not `doseText`.
  doseTextAt: sortedMap(clock, shortText),
  active: flagOn,
};

export const countFields = {
  firstDose: optional(day),
  // From the day on which a dose would fall to the day on which it does.
  movedDays: sortedMap(day, day),
};

const IF_MISSING = {
  weekdays: problem('plan.problem.noWeekday'),
  intervalDays: problem('problem.wholeNumber', {min: 1, max: MOST_DAYS}),
  intervalMonths: problem('problem.wholeNumber', {min: 1, max: MOST_MONTHS}),
};

export const hasItsDays = z.superRefine((schedule, context) => {
  const {field} = typeOf(schedule);
  if (field && !String(schedule[field] ?? '')) context.addIssue({path: [field], message: IF_MISSING[field]});
});

const picked = (values, fields) => Object.fromEntries(Object.keys(fields).map(field => [field, values[field]]));

export const scheduleOf = values => picked(values, scheduleFields);
export const withoutSchedule = values =>
  Object.fromEntries(Object.entries(values).filter(([field]) => !Object.hasOwn(scheduleFields, field)));

/** What a plan hands on to one that continues it. */
export const continued = plan => ({...scheduleOf(plan), ...picked(plan, countFields)});
