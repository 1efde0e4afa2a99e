import {joinFilled} from '../utilities/text';

/** 'Fatigue 3, then 8', or nothing. */
export function fatigueInWords({checkIn, later}, {t}) {
  const ratings = [checkIn, ...later].flatMap(entry => entry?.fatigue ?? []);
  if (ratings.length === 1) return t('checkIn.fatigueIs', {value: ratings[0]});
  return ratings.length > 0 && t('checkIn.fatigueWas', {values: ratings.join(t('checkIn.then'))});
}

/** A day's fatigue and mood, on a line each. */
export const dayInWords = (day, {t}) =>
  joinFilled(
    [
      fatigueInWords(day, {t}),
      day.checkIn?.mood && t('checkIn.moodNamed', {mood: t(`codes.mood.${day.checkIn.mood}`)}),
    ],
    '\n',
  );
