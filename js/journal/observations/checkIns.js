import {dayCount, rangeBefore} from '../../utilities/days';
import {compare, grouped} from '../../utilities/lists';
import {sum} from '../../utilities/numbers';
import {monthlyAverages} from './averages';
import {statisticsOf} from './statistics';

export const CHECK_IN_SCALES = {fatigue: {min: 0, max: 10}, mood: {min: 1, max: 5}};

/** Each day that has a value, oldest first, as `{date, fatigue, mood}` with all its ratings of either scale. */
async function readRatedDays(journal, range) {
  const records = (await Promise.all([journal.list('checkIn', range), journal.list('fatigueRating', range)])).flat();
  return [...grouped(records, ({date}) => date)]
    .map(([date, own]) => ({
      date,
      fatigue: own.flatMap(({fatigue}) => fatigue ?? []),
      mood: own.flatMap(({mood}) => mood ?? []),
    }))
    .sort((one, other) => compare(one.date, other.date));
}

/** The rated days of a range, and those of the equally long one before it. */
export async function readCheckInPeriods(journal, range) {
  const days = await readRatedDays(journal, {from: rangeBefore(range).from, to: range.to});
  return {
    range,
    current: days.filter(({date}) => date >= range.from),
    earlier: days.filter(({date}) => date < range.from),
  };
}

const dailyMeans = (days, scale) =>
  days.flatMap(({date, [scale]: ratings}) =>
    ratings.length > 0 ? {day: date, value: sum(ratings) / ratings.length} : [],
  );

/** A chart's points for 'fatigue' or 'mood': each day's mean, in tenths. A day without a value has none. */
export const checkInPoints = (days, scale) =>
  dailyMeans(days, scale).map(({day, value}) => ({day, value: Math.round(value * 10) / 10}));

export const checkInAverages = (days, scale, wording) => monthlyAverages(dailyMeans(days, scale), 'days', wording);

/** Sentences about 'fatigue' or 'mood', from `readCheckInPeriods`. They describe, and never judge. */
export function checkInObservations({range, current, earlier}, scale, {t, format}) {
  const [now, before] = [current, earlier].map(days => statisticsOf(dailyMeans(days, scale).map(({value}) => value)));
  const subject = {scale: t(`codes.scale.${scale}`), days: dayCount(range)};
  if (!now) return [t('observation.scaleEmpty', subject)];

  const {min, max, count: ratings} = statisticsOf(current.flatMap(day => day[scale]));
  const sentences = [
    t('observation.scale', {...subject, logged: now.count, average: format.number(now.average, 1)}),
    t(ratings > now.count ? 'observation.extremesOfSeveral' : 'observation.extremes', {min, max, ratings}),
  ];
  if (!before) return sentences;
  // The difference of the averages as shown, so that the three numbers agree.
  const change = now.average - before.average;
  const sign = ['−', '±', '+'][Math.sign(change) + 1];
  const comparison = {
    count: before.count,
    average: format.number(before.average, 1),
    change: sign + format.number(Math.abs(change), 1),
  };
  return [...sentences, t('observation.before', {...subject, ...comparison})];
}
