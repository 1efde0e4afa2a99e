import {today} from '../../utilities/days';
import {indexedBy} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {capitalized, joinFilled} from '../../utilities/text';
import {withUnitsAttached} from '../../utilities/units';
import {changeInWords} from '../doses/changes';
import {isCurrent, scheduleAt} from '../doses/plans';
import {daysApart, doseTextAt, haveSameDays} from '../doses/scheduleTypes';
import {slotAt} from '../doses/slots';
import {
  comingInWords,
  datesInWords,
  formInWords,
  nameInWords,
  routeInWords,
  scheduleInWords,
  stateInWords,
} from '../doses/wording';
import {courseDatesInWords} from '../kinds/therapyCourse';
import {latestInWords, restInWords} from './counting';
import {tidied} from './tables';

const COLUMNS = ['plan', 'dates', 'taken', 'skipped', 'missed'];
const MOST = {changes: 6, days: 6, ended: 6, named: 12};

const hasOneDoseText = plan => plan.doseText && plan.times.every(time => doseTextAt(plan, time) === plan.doseText);

/** Where nothing but the one dose text changed, only that is said. */
function briefChange(change, wording) {
  const {type, plan, before} = change;
  const isDoseOnly =
    type === 'changed' &&
    haveSameDays(plan, before) &&
    String(plan.times) === String(before.times) &&
    [plan, before].every(hasOneDoseText);
  const text = isDoseOnly
    ? wording.t('report.medication.fromTo', {before: before.doseText, after: plan.doseText})
    : changeInWords(change, wording);
  return `${wording.format.day(change.day)}: ${text}`;
}

function doseCells(counts, wording) {
  const {t, format} = wording;
  if (!counts) return [{}, {}, {}];
  const {taken, total, asNeeded, extra, spacedDoses} = counts;
  function cellOf(outcome) {
    const own = spacedDoses.filter(({status}) => status === outcome);
    const days = latestInWords(own, MOST.days, ({day}) => format.day(day), wording);
    return counts[outcome] > 0 ? {value: String(counts[outcome]), text: days && `(${days})`} : {};
  }
  const beside = [
    asNeeded > 0 && t('report.medication.asNeeded', {number: asNeeded}),
    extra > 0 && t('report.medication.extra', {number: extra}),
  ];
  return [
    {text: joinFilled([total > 0 && t('report.medication.taken', {taken, total}), ...beside], '\n')},
    cellOf('skipped'),
    cellOf('missed'),
  ];
}

/** For a period that is over: what was taken at its end, if that has changed since. */
function planAtEndInWords(medication, {to}, wording) {
  if (!medication || to >= today()) return '';
  const [plan, present] = [scheduleAt(medication, slotAt(to, '23:59')), scheduleAt(medication)].map(one =>
    scheduleInWords(one, wording),
  );
  return plan !== present && wording.t('report.medication.planOn', {day: wording.format.day(to), plan});
}

function medicationRow(medication, {changes, counts, planAtEnd}, wording) {
  const {t, format} = wording;
  const {name, substance, form, lastTaken, nextPlanned} = medication;
  // Its first and last day are in the row already.
  const told = changes.filter(({type}) => type !== 'began' && type !== 'ended');
  const isStateTold = ['paused', 'stopped'].includes(told.at(-1)?.type);
  const remarks = [
    lastTaken && t('medication.lastTaken', {day: format.day(dayOf(lastTaken))}),
    nextPlanned && t('medication.nextPlanned', {day: format.day(dayOf(nextPlanned))}),
    restInWords('changes', told, MOST.changes, wording),
    ...told.slice(-MOST.changes).map(change => briefChange(change, wording)),
    planAtEnd,
    !isStateTold && stateInWords(medication, wording),
    ...comingInWords(medication, wording),
  ];
  return {
    title: name,
    subtitle: joinFilled([substance, formInWords(form, wording)]),
    cells: [
      {text: withUnitsAttached(scheduleInWords(scheduleAt(medication), wording))},
      {text: datesInWords(medication, wording)},
      ...doseCells(counts, wording),
    ],
    remarks: remarks.filter(Boolean).map(withUnitsAttached),
  };
}

const courseRow = (course, wording) => ({
  title: course.substance,
  subtitle: wording.t(`codes.therapyKind.${course.kind}`),
  cells: [
    {text: withUnitsAttached(joinFilled([course.doseText, routeInWords(course.route, wording)]))},
    {text: capitalized(courseDatesInWords(course, wording))},
    ...doseCells(null, wording),
  ],
  remarks: [],
});

function groupsOf({current, all, within, changes}, counted, range, wording) {
  const counts = indexedBy(counted, ({id}) => id);
  const rowOf = one =>
    medicationRow(
      one,
      {
        changes: changes.filter(({medication}) => medication.id === one.id),
        counts: counts.get(one.id),
        planAtEnd: planAtEndInWords(
          within.find(({id}) => id === one.id),
          range,
          wording,
        ),
      },
      wording,
    );
  const rowOfCourse = course => courseRow(course, wording);
  const lastChangeOf = ({id}) => changes.findLastIndex(({medication}) => medication.id === id);
  const ended = all
    .filter(one => !isCurrent(one) && (within.includes(one) || counts.has(one.id)))
    .sort((one, other) => lastChangeOf(other) - lastChangeOf(one));
  const unlisted = ended
    .slice(MOST.ended)
    .map(({name}) => name)
    .reverse();
  // The therapy is usually what is given least often.
  const rarestFirst = [...current.medications].sort(
    (one, other) => daysApart(scheduleAt(other)) - daysApart(scheduleAt(one)),
  );
  const groups = {
    current: [...current.courses.map(rowOfCourse), ...rarestFirst.map(rowOf)],
    ended: ended.slice(0, MOST.ended).map(rowOf),
    earlier: current.earlier.map(rowOfCourse),
  };
  return {
    groups,
    rest:
      unlisted.length > 0 &&
      wording.t('report.rest.ended', {names: latestInWords(unlisted, MOST.named, String, wording)}),
  };
}

const countsRow = (counts, wording) => ({
  title: nameInWords(counts, wording),
  cells: [{}, {}, ...doseCells(counts, wording)],
  remarks: [],
});

/** `{tables, rest}` of what is taken now and was in the period, with its changes and doses. Either part may be missing. */
export function medicationTables({range, parts: {medications, doses}}, wording) {
  const {t} = wording;
  const counted = doses?.medications ?? [];
  const {groups, rest} = medications
    ? groupsOf(medications, counted, range, wording)
    : {groups: {doses: counted.map(counts => countsRow(counts, wording))}};
  const columns = COLUMNS.map(column => t(`report.column.${column}`));
  const tables = Object.entries(groups)
    .filter(([, rows]) => rows.length > 0)
    .map(([code, rows]) => tidied([{heading: t(`report.group.${code}`), columns, rows}]));
  return {tables, rest};
}
