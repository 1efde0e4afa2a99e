import {spokenRegions} from '../../codes/regions';
import {dayCount} from '../../utilities/days';
import {unique} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {observationsIn, regionsOf} from '../symptoms/courses';
import {durationInWords, intensityInWords, regionsInWords, spanInWords, typeInWords} from '../symptoms/wording';
import {DAY_MINUTES, intensityStrip} from './strip';

export const isShort = ({isOngoing, symptom}) => !isOngoing && symptom.durationMinutes < DAY_MINUTES;
export const lastMarkOf = ({observations}) => observations.findLast(({isNewOrWorse}) => isNewOrWorse);
const intensitiesOf = observations => observations.map(({intensity}) => intensity);

/** "left foot, later left leg" where the later name takes in the first, and otherwise "later also". */
function spreadInWords(course, wording) {
  const [first, all] = [course.observations[0].regions, regionsOf(course)];
  if (first.length === 0 || first.length === all.length) return regionsInWords(all, wording);
  const [spokenFirst, spokenAll] = [first, all].map(spokenRegions);
  const added = spokenAll.filter(code => !spokenFirst.includes(code));
  return wording.t(added.length === spokenAll.length ? 'report.symptom.later' : 'report.symptom.laterAlso', {
    first: regionsInWords(first, wording),
    later: added.map(code => wording.t(`codes.region.${code}`)).join(', '),
  });
}

function timeInWords(course, wording) {
  if (course.isOngoing) return wording.t('symptom.ongoingSince', {start: wording.format.day(course.from)});
  return isShort(course) ? spanInWords(course.symptom, wording, null) : wording.format.days(course);
}

function ratingsInWords({observations}, wording) {
  const values = intensitiesOf(observations);
  if (values.length === 1) return intensityInWords(values[0], wording);
  return wording.t('report.symptom.ratings', {first: values[0], highest: Math.max(...values), last: values.at(-1)});
}

function lengthInWords(course, wording) {
  const {t, format} = wording;
  if (course.isOngoing) {
    return t(course.last.id ? 'report.symptom.updated' : 'report.symptom.notUpdated', {day: format.day(course.to)});
  }
  const duration = durationInWords(course.symptom.durationMinutes, wording);
  return !isShort(course) && t('report.symptom.lasted', {duration});
}

/** The observations that tell the story. Months of "the same" would bury them. */
function turningPoints(course, range) {
  const {observations, last} = course;
  const highest = Math.max(...intensitiesOf(observations));
  const peak = observations.find(({intensity}) => intensity === highest);
  const inRange = new Set(observationsIn([course], range));
  return observations.filter((one, index) => {
    if (index === 0 || one === peak || one === last) return true;
    const hasMoved = String(one.regions) !== String(observations[index - 1].regions);
    return inRange.has(one) && (hasMoved || one.isNewOrWorse || one.note.trim() !== '');
  });
}

function stepsOf(course, range, wording) {
  const {t, format} = wording;
  const hasMoved = unique(course.observations.map(({regions}) => String(regions))).length > 1;
  const lastMark = lastMarkOf(course);
  return turningPoints(course, range).map(step => ({
    label: dayCount(course) > 2 ? format.day(dayOf(step.at)) : format.moment(step.at),
    value: intensityInWords(step.intensity, wording),
    // The latest mark stands above the steps already.
    text: joinFilled([
      hasMoved && regionsInWords(step.regions, wording),
      step.isNewOrWorse && step !== lastMark && t('report.symptom.marked'),
    ]),
    note: step.note,
  }));
}

/** One symptom from its start to its end, also where that reaches outside the range. */
export function courseEntry(course, axis, wording) {
  const {t, format} = wording;
  const {symptom, observations} = course;
  const mark = lastMarkOf(course);
  const circumstances = symptom.circumstances.map(code => t(`codes.circumstance.${code}`)).join(', ');
  return {
    title: typeInWords(symptom.type, wording),
    facts: [spreadInWords(course, wording), timeInWords(course, wording), ratingsInWords(course, wording)],
    mark: mark && t('report.symptom.markedOn', {day: format.day(dayOf(mark.at))}),
    detail: joinFilled([
      lengthInWords(course, wording),
      circumstances && t('report.symptom.circumstances', {circumstances}),
    ]),
    ...(observations.length > 1 ? {lines: stepsOf(course, axis.range, wording)} : {text: symptom.note}),
    regions: regionsOf(course),
    strip: {...intensityStrip([course], axis), joinDays: Infinity, lasting: {from: course.from, to: course.to}},
  };
}
