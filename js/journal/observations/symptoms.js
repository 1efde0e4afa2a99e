import {dayCount} from '../../utilities/days';
import {joinFilled} from '../../utilities/text';
import {affectedDays} from '../symptoms/affectedDays';
import {observationsIn, occurrencesOf} from '../symptoms/trails';
import {typeInWords} from '../symptoms/wording';
import {statisticsOf} from './statistics';

export function ratingsInWords(observations, {t, format}) {
  const ratings = statisticsOf(observations.map(({intensity}) => intensity));
  return ratings && t('observation.ratings', {...ratings, average: format.number(ratings.average, 1)});
}

export const symptomsObservation = (trails, range, {t}) =>
  trails.length === 0
    ? t('observation.noSymptoms')
    : t('observation.symptoms', {count: trails.length, affected: affectedDays(trails, range), days: dayCount(range)});

/** Of one group from `trailsByType`: `{title, text}`. */
export function typeObservation({type, trails, days}, range, wording) {
  const {t, format} = wording;
  const occurrences = occurrencesOf(trails);
  const stale = trails.findLast(({isOngoing, to}) => isOngoing && to < range.to);
  return {
    title: typeInWords(type, wording),
    text: joinFilled(
      [
        t('observation.type', {count: trails.length, affected: days, days: dayCount(range)}),
        occurrences && t('observation.occurrences', {times: t('symptom.times', {count: occurrences})}),
        ratingsInWords(observationsIn(trails, range), wording),
        type === 'fall' && t('observation.fallScale'),
        stale && t('observation.notUpdated', {day: format.day(stale.to)}),
      ],
      ' ',
    ),
  };
}
