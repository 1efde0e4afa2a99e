// The lines under the overview.
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {hasKnownDay, isLasting} from '../symptoms/trails';
import {dayInWords, intensityInWords, regionsInWords, typeInWords} from '../symptoms/wording';
import {countedInWords} from './counting';
import {feverInWords} from './fever';
import {highestOf, isStale} from './subjects';
import {dateOf, marksInWords, nameOf, occurrencesInWords} from './subjectWording';

const GROUPS = ['begun', 'either', 'before', 'further', 'short'];
const columnsOf = group => [group === 'short' ? 'first' : 'start', 'highest', 'latest', 'fever'];
const MOST = {spells: 2, types: 6};

const ratingCell = (observation, type, wording, more) => ({
  value: intensityInWords(observation.intensity, wording, type),
  text: joinFilled([`(${dateOf(observation, wording)})`, more], '\n'),
});

function highestCell({type, trails, rated}, wording) {
  const [ever, within] = [highestOf(trails.map(({highest}) => highest)), highestOf(rated)];
  const inPeriod =
    within?.intensity < ever.intensity &&
    wording.t('report.symptom.inPeriod', {rating: within.intensity, day: dateOf(within, wording)});
  return ratingCell(ever, type, wording, inPeriod);
}

function latestCell({type, trail, trails, latest}, range, wording) {
  const {t, format} = wording;
  if (trail && !trail.isOngoing) {
    const {endedAt, endPrecision} = trail.symptom;
    return {value: t('report.symptom.ended'), text: `(${dayInWords(endedAt, endPrecision, wording)})`};
  }
  const stale = trails.filter(one => isStale(one, range)).length;
  const remark = trail
    ? t('report.symptom.notUpdated', {day: format.day(trail.to)})
    : t('report.symptom.someNotUpdated', {number: stale});
  return ratingCell(latest, type, wording, stale > 0 && remark);
}

/** Where it reached within the period, if that is more than is left. */
function widestInWords({trail, rated, latest}, wording) {
  const widest = rated.find(one => one === trail?.widest && String(one.regions) !== String(latest.regions));
  return (
    widest &&
    wording.t('report.symptom.widestAt', {day: dateOf(widest, wording), place: regionsInWords(widest.regions, wording)})
  );
}

/** Its own observations, and what the check-in has `noted` on the days on which it began or was rated. */
function saidOf({trails, rated}, noted) {
  const starts = trails.map(({symptom}) => ({at: symptom.startedAt, precision: symptom.startPrecision}));
  const days = new Set([...starts.filter(hasKnownDay), ...rated].map(({at}) => dayOf(at)));
  return [...trails.map(({entry}) => entry), ...rated, ...noted.filter(({at}) => days.has(at))];
}

function rowOf(subject, noted, range, wording) {
  const {t} = wording;
  const {trail, trails, marks} = subject;
  const [{symptom, from}] = trails;
  const isNews = marks.length > 0 || (trail && from >= range.from);
  const fever = feverInWords(saidOf(subject, noted), MOST.spells, wording);
  return {
    ...nameOf(subject, wording),
    cells: [
      {text: dayInWords(symptom.startedAt, symptom.startPrecision, wording)},
      highestCell(subject, wording),
      latestCell(subject, range, wording),
      {text: fever || (isNews && t('report.fever.notSaid'))},
    ],
    mark: marksInWords(subject, wording),
    remarks: [widestInWords(subject, wording), occurrencesInWords(subject, wording)].filter(Boolean),
  };
}

/** A table with a row for each of `subjectsOf`, in the order of their lanes. */
export function symptomTable(subjects, noted, range, wording) {
  const {t} = wording;
  const {begun, either, further, rest} = subjects;
  const noneBegan =
    begun.length + either.length + further.length === 0 && !rest.some(({symptom}) => isLasting(symptom));
  return GROUPS.map(group => ({
    code: group,
    heading: t(`report.group.${group}`),
    columns: columnsOf(group).map(column => t(`report.column.${column}`)),
    remark: group === 'begun' && noneBegan && t('report.empty.begun'),
    rows: subjects[group].map(subject => rowOf(subject, noted, range, wording)),
  }));
}

export function unlistedInWords({rest}, wording) {
  const types = countedInWords(
    rest.map(({symptom}) => typeInWords(symptom.type, wording)),
    MOST.types,
    wording,
  );
  return rest.length > 0 && wording.t('report.rest.symptoms', {count: rest.length, types});
}
