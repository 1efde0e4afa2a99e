import {addDays, addMonths, daysBetween, monthsBetween, weekdayOf} from '../../utilities/days';
import {countUpTo} from '../../utilities/numbers';

const A_SUNDAY = '2024-12-01';

export const weekdayInWords = (weekday, {format}, length) => format.weekday(addDays(A_SUNDAY, weekday), length);

const daysInMonths = (first, count) => daysBetween(addMonths(A_SUNDAY, first), addMonths(A_SUNDAY, first + count));

/**
 * `field` is the plan's field that says on which days. One that `isCounted` counts them from the plan's `firstDose`.
 * `daysApart` is the least that lies between two of its days. With no `fallsOn` it has no days and no times.
 */
export const SCHEDULE_TYPES = {
  daily: {
    fallsOn: () => true,
    daysApart: () => 1,
    inWords: (_, {t}) => t('plan.everyDays', {count: 1}),
  },
  weekdays: {
    field: 'weekdays',
    fallsOn: ({weekdays}, day) => weekdays.includes(weekdayOf(day)),
    daysApart: ({weekdays}) =>
      Math.min(...weekdays.map((day, index) => (weekdays[index + 1] ?? weekdays[0] + 7) - day)),
    inWords: ({weekdays}, wording) => weekdays.map(weekday => weekdayInWords(weekday, wording)).join(', '),
  },
  interval: {
    field: 'intervalDays',
    isCounted: true,
    fallsOn: ({firstDose, intervalDays}, day) => day >= firstDose && daysBetween(firstDose, day) % intervalDays === 0,
    daysApart: ({intervalDays}) => intervalDays,
    inWords: ({intervalDays: count}, {t}) => t('plan.everyDays', {count}),
  },
  monthly: {
    field: 'intervalMonths',
    isCounted: true,
    fallsOn({firstDose, intervalMonths}, day) {
      const months = monthsBetween(firstDose, day);
      return months >= 0 && months % intervalMonths === 0 && day === addMonths(firstDose, months);
    },
    daysApart: ({intervalMonths}) => Math.min(...countUpTo(1, 12).map(first => daysInMonths(first, intervalMonths))),
    inWords: ({intervalMonths: count}, {t}) => t('plan.everyMonths', {count}),
  },
  asNeeded: {
    inWords: (_, {t}) => t('plan.types.asNeeded'),
  },
};

export const typeOf = plan => SCHEDULE_TYPES[plan?.scheduleType] ?? {};
export const hasTimes = plan => Boolean(typeOf(plan).fallsOn);
export const isAsNeeded = plan => plan?.scheduleType === 'asNeeded';
export const daysApart = plan => typeOf(plan).daysApart?.(plan) ?? 0;

export const haveSameDays = (one, other) =>
  one.scheduleType === other?.scheduleType && String(one[typeOf(one).field]) === String(other[typeOf(one).field]);

export const fallsOn = (plan, day) =>
  hasTimes(plan) &&
  (Object.values(plan.movedDays).includes(day) || (!plan.movedDays[day] && typeOf(plan).fallsOn(plan, day)));

export const doseTextAt = (plan, time) => plan?.doseTextAt[time] ?? plan?.doseText ?? '';
