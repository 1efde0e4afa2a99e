import {dayCount} from '../../utilities/days';
import {unique} from '../../utilities/lists';
import {joinFilled} from '../../utilities/text';
import {circumstancesInWords} from '../symptoms/circumstances';
import {isLasting, observationsIn, regionsOf} from '../symptoms/trails';
import {
  dayInWords,
  durationInWords,
  entryRatingInWords,
  intensityInWords,
  joinNames,
  momentInWords,
  placeNames,
  regionsInWords,
  roughDayInWords,
  spanInWords,
  typeInWords,
} from '../symptoms/wording';
import {intensityStrip} from './strip';

export const isShort = ({symptom}) => !isLasting(symptom);

/** "left foot, later left leg" where the later name takes in the first, and otherwise "later also". */
function spreadInWords(trail, wording) {
  const [first, all] = [trail.observations[0].regions, regionsOf(trail)];
  if (first.length === 0 || first.length === all.length) return regionsInWords(all, wording);
  const [spokenFirst, spokenAll] = [first, all].map(regions => placeNames(regions, wording));
  const added = spokenAll.filter(name => !spokenFirst.includes(name));
  return wording.t(added.length === spokenAll.length ? 'report.symptom.later' : 'report.symptom.laterAlso', {
    first: regionsInWords(first, wording),
    later: joinNames(added),
  });
}

function timeInWords(trail, wording) {
  const {symptom, isOngoing, from} = trail;
  if (isShort(trail) || roughDayInWords(symptom.startedAt, symptom.startPrecision, wording))
    return spanInWords(symptom, wording, null);
  return isOngoing ? wording.t('symptom.ongoingSince', {start: wording.format.day(from)}) : wording.format.days(trail);
}

function ratingsInWords({symptom, observations, highest, last}, wording) {
  if (observations.length === 1) return entryRatingInWords(symptom, wording);
  return wording.t('report.symptom.ratings', {
    first: observations[0].intensity,
    highest: highest.intensity,
    last: last.intensity,
  });
}

function lengthInWords(trail, wording) {
  const {t, format} = wording;
  if (trail.isOngoing) {
    return t(trail.last.id ? 'report.symptom.updated' : 'report.symptom.notUpdated', {day: format.day(trail.to)});
  }
  const {durationMinutes, startPrecision, endPrecision} = trail.symptom;
  const isKnown = startPrecision === endPrecision;
  return (
    !isShort(trail) && isKnown && t('report.symptom.lasted', {duration: durationInWords(durationMinutes, wording)})
  );
}

/** The observations that tell the story. Months of "the same" would bury them. */
function turningPoints(trail, range) {
  const {observations, highest, last} = trail;
  const inRange = new Set(observationsIn([trail], range));
  return observations.filter((one, index) => {
    if (index === 0 || one === highest || one === last) return true;
    const differs = field => String(one[field]) !== String(observations[index - 1][field]);
    const isNews = differs('regions') || (differs('circumstances') && one.circumstances.length > 0);
    return inRange.has(one) && (isNews || one.isNewOrWorse || one.note.trim() !== '');
  });
}

function stepsOf(trail, range, wording) {
  const {t} = wording;
  const hasMoved = unique(trail.observations.map(({regions}) => String(regions))).length > 1;
  const lastMark = trail.latestMark;
  return turningPoints(trail, range).map(step => ({
    label: (dayCount(trail) > 2 ? dayInWords : momentInWords)(step.at, step.precision, wording),
    value: intensityInWords(step.intensity, wording, trail.symptom.type),
    // The latest mark stands above the steps already.
    text: joinFilled([
      hasMoved && regionsInWords(step.regions, wording),
      circumstancesInWords(step.circumstances, wording),
      step.isNewOrWorse && step !== lastMark && t('report.symptom.marked'),
    ]),
    note: step.note,
  }));
}

/** One symptom from its start to its end, also where that reaches outside the range. */
export function trailEntry(trail, axis, wording) {
  const {t} = wording;
  const {symptom, observations} = trail;
  const mark = trail.latestMark;
  const circumstances = observations.length === 1 && circumstancesInWords(symptom.circumstances, wording);
  return {
    title: typeInWords(symptom.type, wording),
    facts: [spreadInWords(trail, wording), timeInWords(trail, wording), ratingsInWords(trail, wording)],
    mark: mark && t('report.symptom.markedOn', {day: dayInWords(mark.at, mark.precision, wording)}),
    detail: joinFilled([
      lengthInWords(trail, wording),
      circumstances && t('report.symptom.circumstances', {circumstances}),
    ]),
    ...(observations.length > 1 ? {lines: stepsOf(trail, axis.range, wording)} : {text: symptom.note}),
    regions: regionsOf(trail),
    strip: {...intensityStrip([trail], axis), joinDays: Infinity, lasting: {from: trail.from, to: trail.to}},
  };
}
