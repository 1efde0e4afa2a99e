import {circumstancesInWords} from '../journal/symptoms/circumstances';
import {joinFilled} from '../utilities/text';

/** 'Fatigue 3, then 8', or nothing. */
export function fatigueInWords({checkIn, later}, {t}) {
  const ratings = [checkIn, ...later].flatMap(entry => entry?.fatigue ?? []);
  if (ratings.length === 1) return t('checkIn.fatigueIs', {value: ratings[0]});
  return ratings.length > 0 && t('checkIn.fatigueWas', {values: ratings.join(t('checkIn.then'))});
}

export const moodInWords = (mood, {t}) => mood && t('checkIn.moodNamed', {mood: t(`codes.mood.${mood}`)});

/** A day's fatigue, mood and circumstances, on a line each. */
export function dayInWords(day, wording) {
  const {mood, circumstances = []} = day.checkIn ?? {};
  return joinFilled(
    [fatigueInWords(day, wording), moodInWords(mood, wording), circumstancesInWords(circumstances, wording)],
    '\n',
  );
}
