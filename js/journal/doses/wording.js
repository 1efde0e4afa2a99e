import {MEDICATION_FORMS} from '../../codes/medicationForms';
import {THERAPY_ROUTES} from '../../codes/therapies';
import {today} from '../../utilities/days';
import {grouped, unique} from '../../utilities/lists';
import {clockOf, dayOf} from '../../utilities/moments';
import {capitalized, joinFilled} from '../../utilities/text';
import {NO_BREAK, withUnitsAttached} from '../../utilities/units';
import {isAfterEnd, isInterrupted, planAt, plansAfter, scheduleAt, stateAt} from './plans';
import {doseTextAt, typeOf} from './scheduleTypes';
import {DOSE_STATUSES, outcomeOf} from './status';

const COMING_PLANS_SHOWN = 4;

export const formInWords = (form, {t}) => (MEDICATION_FORMS.includes(form) ? t(`codes.medicationForm.${form}`) : form);
export const routeInWords = (route, {t}) => (THERAPY_ROUTES.includes(route) ? t(`codes.therapyRoute.${route}`) : route);

/** With what tells it from another of the same name. */
export function nameInWords({name, mark}, wording) {
  if (!mark) return name;
  const inWords = {form: formInWords, startDate: wording.format.dayWithYear}[mark.field] ?? String;
  return `${name} (${inWords(mark.value, wording)})`;
}

/** 'Thu 7 Jan, 20:00' */
export const slotInWords = (slot, {format}) => `${format.weekday(dayOf(slot))} ${format.moment(slot)}`;

/** A plan that holds from midnight names only its day. */
export const fromInWords = (from, {format}) =>
  clockOf(from) === '00:00' ? format.day(dayOf(from)) : format.moment(from);

/** 'Daily · 08:00, 20:00 · 120 mg', or with a text for each time 'Daily · 08:00 (10 mg), 20:00 (25 mg)' */
export function scheduleInWords(plan, wording) {
  const {t, format} = wording;
  if (!plan?.scheduleType) return t('plan.none');
  const [text = plan.doseText, ...otherTexts] = unique(plan.times.map(time => doseTextAt(plan, time)));
  const ownText = time => otherTexts.length > 0 && doseTextAt(plan, time) && `(${doseTextAt(plan, time)})`;
  const times = plan.times.map(time => joinFilled([format.clock(time), ownText(time)], NO_BREAK));
  return joinFilled([typeOf(plan).inWords(plan, wording), times.join(', '), otherTexts.length === 0 && text]);
}

export const planInWords = (plan, wording) =>
  plan.active ? scheduleInWords(plan, wording) : wording.t(plan.isStop ? 'plan.stopped' : 'plan.paused');

/** 'Stopped on 6 Jan' or 'Paused since 6 Jan'. Else nothing. */
export function stateInWords(medication, {t, format}) {
  if (!isInterrupted(medication)) return '';
  const [state, plan] = [stateAt(medication), planAt(medication)];
  // A file may say that it was stopped, and not when.
  if (!plan || medication.plans.length === 1) return t(`plan.${state}`);
  return t(`medication.${state}`, {day: format.day(dayOf(plan.from))});
}

export function datesInWords(medication, {t, format}) {
  const {startDate, endDate} = medication;
  const day = format.day(startDate);
  if (startDate > today()) {
    return joinFilled(
      [capitalized(t('medication.from', {day})), endDate && t('medication.until', {day: format.day(endDate)})],
      ' ',
    );
  }
  if (stateAt(medication) === 'stopped') return t('medication.begun', {day});
  return endDate ? format.days({from: startDate, to: endDate}) : capitalized(t('medication.since', {day}));
}

/** The changes that lie ahead. One that only moves a dose reads like the plan before it, and is left out. */
export function comingInWords(medication, wording) {
  const plans = [planAt(medication) ?? scheduleAt(medication), ...plansAfter(medication)].filter(Boolean);
  const texts = plans.map(plan => planInWords(plan, wording));
  return plans
    .flatMap(({from}, index) =>
      index === 0 || texts[index] === texts[index - 1] || isAfterEnd(medication, from)
        ? []
        : wording.t('plan.coming', {from: fromInWords(from, wording), plan: texts[index]}),
    )
    .slice(0, COMING_PLANS_SHOWN);
}

/** Substance, form and dates. On a card, `separator` can give the dates a line of their own where all three are long. */
export const detailInWords = (medication, wording, separator) =>
  joinFilled(
    [joinFilled([medication.substance, formInWords(medication.form, wording)]), datesInWords(medication, wording)],
    medication.substance ? separator : undefined,
  );

/** `{title, detail, text}` of a medication that was read with its plans. The text has a line for each thing it says. */
export function medicationInWords(medication, wording) {
  const {t, format} = wording;
  const {name, startDate, endDate, lastTaken, nextPlanned} = medication;
  const schedule = scheduleAt(medication);
  const plan = scheduleInWords(schedule, wording);
  // Beside the dates of a whole taper, its last step would read as the only dose.
  const isLastOfSeveral = endDate && endDate < today() && schedule?.from && dayOf(schedule.from) > startDate;
  const lines = [
    stateInWords(medication, wording),
    isLastOfSeveral ? t('medication.lastPlan', {plan}) : plan,
    ...comingInWords(medication, wording),
    lastTaken && t('medication.lastTaken', {day: format.day(dayOf(lastTaken))}),
    nextPlanned && t('medication.nextPlanned', {day: format.day(dayOf(nextPlanned))}),
  ];
  return {
    title: name,
    detail: detailInWords(medication, wording),
    text: withUnitsAttached(joinFilled(lines, '\n')),
  };
}

/** '2 taken · 1 skipped' */
export function countsInWords(doses, {t}) {
  const byOutcome = grouped(doses, outcomeOf);
  return joinFilled(
    [...DOSE_STATUSES, 'asNeeded', 'extra'].map(
      outcome => byOutcome.has(outcome) && t(`dose.count.${outcome}`, {number: byOutcome.get(outcome).length}),
    ),
  );
}
