import {MEDICATION_FORMS} from '../../codes/medicationForms';
import {THERAPY_ROUTES} from '../../codes/therapies';
import {addDays, today} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {joinFilled} from '../../utilities/text';
import {DOSE_STATUSES, statusOf} from './status';

const A_SUNDAY = '2023-12-31';

export const formInWords = (form, {t}) => (MEDICATION_FORMS.includes(form) ? t(`codes.medicationForm.${form}`) : form);
export const routeInWords = (route, {t}) => (THERAPY_ROUTES.includes(route) ? t(`codes.therapyRoute.${route}`) : route);
export const weekdayInWords = (weekday, {format}, length) => format.weekday(addDays(A_SUNDAY, weekday), length);

/** '08:00, 20:00 (120 mg)' */
export const timesAndTextInWords = ({times, doseText}, {format}) =>
  joinFilled([times.map(format.clock).join(', '), doseText && `(${doseText})`], ' ');

export function scheduleInWords({scheduleType, weekdays, intervalDays, times}, wording) {
  const {t, format} = wording;
  const days =
    scheduleType === 'weekdays'
      ? weekdays.map(weekday => weekdayInWords(weekday, wording)).join(', ')
      : t('medication.everyDays', {count: scheduleType === 'daily' ? 1 : intervalDays});
  return joinFilled([days, times.map(format.clock).join(', ')]);
}

export function datesInWords(medication, {t, format}) {
  const {active, startDate, endDate} = medication;
  if (!active) return t('medication.stopped');
  if (endDate) return format.days({from: startDate, to: endDate});
  return t(startDate > today() ? 'medication.from' : 'medication.since', {day: format.day(startDate)});
}

/** '2 taken · 1 skipped' */
export function countsInWords(doses, {t}) {
  const byStatus = grouped(doses, dose => (dose.scheduledAt ? statusOf(dose) : 'extra'));
  return joinFilled(
    [...DOSE_STATUSES, 'extra'].map(
      status => byStatus.has(status) && t(`dose.count.${status}`, {number: byStatus.get(status).length}),
    ),
  );
}
