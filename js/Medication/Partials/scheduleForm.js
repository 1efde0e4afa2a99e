// The fields that say what is taken and when, for every editor of a plan.
import {readFields} from '../../controls/form/fieldList';
import {hasTimes, SCHEDULE_TYPES, typeOf, weekdayInWords} from '../../journal/doses/scheduleTypes';
import {countUpTo} from '../../utilities/numbers';
import {doseTextField} from './doseTextField';
import {textsByTime, timesOfDay} from './timesOfDay';

export function timingFields(wording) {
  const {t} = wording;
  const ofItsType = (name, field) => ({
    name,
    label: t(`plan.${name}`),
    when: values => typeOf(values).field === name,
    ...field,
  });
  return [
    {
      name: 'scheduleType',
      type: 'choice',
      label: t('plan.scheduleType'),
      options: Object.keys(SCHEDULE_TYPES).map(value => ({value, label: t(`plan.types.${value}`)})),
    },
    ofItsType('weekdays', {
      type: 'choices',
      options: countUpTo(1, 7).map(value => ({
        value,
        label: weekdayInWords(value, wording),
        'aria-label': weekdayInWords(value, wording, 'long'),
      })),
      tileWidth: 64,
    }),
    ofItsType('intervalDays', {type: 'wholeNumber'}),
    ofItsType('intervalMonths', {type: 'wholeNumber'}),
    {name: 'times', type: timesOfDay, label: t('plan.times'), when: hasTimes},
    {
      name: 'ownTexts',
      type: textsByTime,
      label: t('plan.ownTexts'),
      when: values => hasTimes(values) && (values.times.length > 1 || values.ownTexts !== null),
    },
  ];
}

export const scheduleFormFields = wording => [doseTextField(wording.t), ...timingFields(wording)];

/** The form's `ownTexts` for a plan: a text for each of its times, or null if they all have the same. */
export const ownTextsOf = ({times, doseTextAt}) =>
  times.some(time => doseTextAt[time]) ? times.map(time => doseTextAt[time] ?? '') : null;

/** A plan's schedule fields from what is typed. */
export function scheduleIn(values, wording) {
  const {ownTexts, ...schedule} = readFields(scheduleFormFields(wording), values, wording).record;
  const texts = schedule.times.map((time, index) => [time, ownTexts?.[index]]);
  return {...schedule, doseTextAt: Object.fromEntries(texts.filter(([time, text]) => time && text?.trim()))};
}
