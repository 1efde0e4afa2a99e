import {spokenRegions} from '../../codes/regions';
import {dayCount} from '../../utilities/days';
import {unique} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {isLasting, observationsIn, regionsOf} from '../symptoms/trails';
import {durationInWords, intensityInWords, regionsInWords, spanInWords, typeInWords} from '../symptoms/wording';
import {intensityStrip} from './strip';

export const isShort = ({symptom}) => !isLasting(symptom);
const intensitiesOf = observations => observations.map(({intensity}) => intensity);

/** "left foot, later left leg" where the later name takes in the first, and otherwise "later also". */
function spreadInWords(trail, wording) {
  const [first, all] = [trail.observations[0].regions, regionsOf(trail)];
  if (first.length === 0 || first.length === all.length) return regionsInWords(all, wording);
  const [spokenFirst, spokenAll] = [first, all].map(spokenRegions);
  const added = spokenAll.filter(code => !spokenFirst.includes(code));
  return wording.t(added.length === spokenAll.length ? 'report.symptom.later' : 'report.symptom.laterAlso', {
    first: regionsInWords(first, wording),
    later: added.map(code => wording.t(`codes.region.${code}`)).join(', '),
  });
}

function timeInWords(trail, wording) {
  if (trail.isOngoing) return wording.t('symptom.ongoingSince', {start: wording.format.day(trail.from)});
  return isShort(trail) ? spanInWords(trail.symptom, wording, null) : wording.format.days(trail);
}

function ratingsInWords({observations}, wording) {
  const values = intensitiesOf(observations);
  if (values.length === 1) return intensityInWords(values[0], wording);
  return wording.t('report.symptom.ratings', {first: values[0], highest: Math.max(...values), last: values.at(-1)});
}

function lengthInWords(trail, wording) {
  const {t, format} = wording;
  if (trail.isOngoing) {
    return t(trail.last.id ? 'report.symptom.updated' : 'report.symptom.notUpdated', {day: format.day(trail.to)});
  }
  const duration = durationInWords(trail.symptom.durationMinutes, wording);
  return !isShort(trail) && t('report.symptom.lasted', {duration});
}

/** The observations that tell the story. Months of "the same" would bury them. */
function turningPoints(trail, range) {
  const {observations, last} = trail;
  const highest = Math.max(...intensitiesOf(observations));
  const peak = observations.find(({intensity}) => intensity === highest);
  const inRange = new Set(observationsIn([trail], range));
  return observations.filter((one, index) => {
    if (index === 0 || one === peak || one === last) return true;
    const hasMoved = String(one.regions) !== String(observations[index - 1].regions);
    return inRange.has(one) && (hasMoved || one.isNewOrWorse || one.note.trim() !== '');
  });
}

function stepsOf(trail, range, wording) {
  const {t, format} = wording;
  const hasMoved = unique(trail.observations.map(({regions}) => String(regions))).length > 1;
  const lastMark = trail.latestMark;
  return turningPoints(trail, range).map(step => ({
    label: dayCount(trail) > 2 ? format.day(dayOf(step.at)) : format.moment(step.at),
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
export function trailEntry(trail, axis, wording) {
  const {t, format} = wording;
  const {symptom, observations} = trail;
  const mark = trail.latestMark;
  const circumstances = symptom.circumstances.map(code => t(`codes.circumstance.${code}`)).join(', ');
  return {
    title: typeInWords(symptom.type, wording),
    facts: [spreadInWords(trail, wording), timeInWords(trail, wording), ratingsInWords(trail, wording)],
    mark: mark && t('report.symptom.markedOn', {day: format.day(dayOf(mark.at))}),
    detail: joinFilled([
      lengthInWords(trail, wording),
      circumstances && t('report.symptom.circumstances', {circumstances}),
    ]),
    ...(observations.length > 1 ? {lines: stepsOf(trail, axis.range, wording)} : {text: symptom.note}),
    regions: regionsOf(trail),
    strip: {...intensityStrip([trail], axis), joinDays: Infinity, lasting: {from: trail.from, to: trail.to}},
  };
}
