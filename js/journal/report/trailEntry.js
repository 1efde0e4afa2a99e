import {dayCount, earlierDay, laterDay} from '../../utilities/days';
import {unique} from '../../utilities/lists';
import {instantOf} from '../../utilities/moments';
import {capitalized, joinFilled} from '../../utilities/text';
import {monthlyAverages} from '../observations/averages';
import {hasKnownDay, pointOf} from '../symptoms/trails';
import {intensityInWords, momentInWords, regionsInWords, spanInWords} from '../symptoms/wording';
import {countedInWords} from './counting';
import {dateOf, nameOf} from './subjectWording';

const MOST = {turns: 3, reratings: 5, circumstances: 7};

export function circumstancesOf(observations, wording) {
  const names = observations.flatMap(({circumstances}) => circumstances);
  const inWords = code => wording.t(`codes.circumstance.${code}`);
  const circumstances = countedInWords(names, MOST.circumstances, wording, inWords);
  return circumstances && wording.t('report.symptom.circumstances', {circumstances});
}

/** The observations that tell the story. Months of "the same" would bury them. */
function stepsOf({type, trail, marks, latest}, series, wording) {
  const {observations, highest, widest} = trail;
  const changesIn = field =>
    series.filter((one, index) => index > 0 && String(one[field]) !== String(series[index - 1][field]));
  const rerated = changesIn('intensity');
  const moves = [...(rerated.length <= MOST.reratings ? rerated : []), ...changesIn('regions')];
  const turns = unique([...moves, ...marks].reverse())
    .filter(one => ![highest, widest, latest].includes(one))
    .slice(0, MOST.turns);
  const steps = unique([observations[0], highest, widest, ...turns, latest]).sort(
    (one, other) => instantOf(one.at) - instantOf(other.at),
  );
  const hasMoved = unique(steps.map(({regions}) => String(regions))).length > 1;
  return steps.map((step, index) => ({
    label: dayCount(trail) > 2 ? dateOf(step, wording) : momentInWords(step.at, step.precision, wording),
    value: intensityInWords(step.intensity, wording, type),
    text: joinFilled([
      hasMoved && String(step.regions) !== String(steps[index - 1]?.regions) && regionsInWords(step.regions, wording),
      marks.includes(step) && wording.t('report.sign.mark'),
    ]),
  }));
}

function mapsOf({trail: {widest}, latest}, wording) {
  const mapOf = (observation, which) => ({
    regions: observation.regions,
    caption: joinFilled([which && wording.t(`report.symptom.${which}`), dateOf(observation, wording)], '\n'),
  });
  const maps =
    String(widest.regions) === String(latest.regions)
      ? [mapOf(latest)]
      : [mapOf(widest, 'widest'), mapOf(latest, 'latest')];
  return maps.filter(({regions}) => regions.length > 0);
}

/** A lasting symptom, on the time scale of its own ratings: all of them if its trail `isWhole`, and else the period's. */
export function trailEntry(subject, range, wording) {
  const {t} = wording;
  const {trail, rated, latest} = subject;
  const {title, subtitle} = nameOf(subject, wording);
  const {observations, symptom, isWhole} = trail;
  const series = isWhole ? observations.slice(0, observations.indexOf(latest) + 1).filter(hasKnownDay) : rated;
  const points = series.map(pointOf);
  const days = points.map(({day}) => day);
  const lastDay = symptom.endPrecision ? '' : earlierDay(trail.to, range.to);
  const averages = monthlyAverages(points, 'ratings', wording);
  return {
    title,
    subtitle,
    detail: joinFilled([capitalized(spanInWords(symptom, wording, null)), circumstancesOf(series, wording)], '\n'),
    lines: stepsOf(subject, series, wording),
    maps: mapsOf(subject, wording),
    chart: points.length > 1 && {
      label: t('report.symptom.chart', {title}),
      range: {from: days.reduce(earlierDay), to: days.reduce(laterDay, lastDay)},
      min: 0,
      max: 10,
      points,
      joinDays: Infinity,
      averages,
    },
  };
}
