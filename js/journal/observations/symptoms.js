import {dayCount} from '../../utilities/days';
import {joinFilled} from '../../utilities/text';
import {affectedDays} from '../symptoms/affectedDays';
import {observationsIn} from '../symptoms/courses';
import {typeInWords} from '../symptoms/wording';
import {statisticsOf} from './statistics';

export function ratingsInWords(observations, {t, format}) {
  const ratings = statisticsOf(observations.map(({intensity}) => intensity));
  return ratings && t('observation.ratings', {...ratings, average: format.number(ratings.average, 1)});
}

export const symptomsObservation = (courses, range, {t}) =>
  courses.length === 0
    ? t('observation.noSymptoms')
    : t('observation.symptoms', {count: courses.length, affected: affectedDays(courses, range), days: dayCount(range)});

/** Of one group from `coursesByType`: `{title, text}`. */
export function typeObservation({type, courses, days}, range, wording) {
  const {t, format} = wording;
  const stale = courses.findLast(({isOngoing, to}) => isOngoing && to < range.to);
  return {
    title: typeInWords(type, wording),
    text: joinFilled(
      [
        t('observation.type', {count: courses.length, affected: days, days: dayCount(range)}),
        ratingsInWords(observationsIn(courses, range), wording),
        stale && t('observation.notUpdated', {day: format.day(stale.to)}),
      ],
      ' ',
    ),
  };
}
