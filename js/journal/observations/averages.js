import {dayCount} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {statisticsOf} from './statistics';

const LONG_SERIES = {days: 46, points: 13};
const MOST_DAYS_BY_MONTH = 430;

/**
 * The average of each calendar month of a long series of `{day, value}`, or of each year of a very long one, as
 * `{from, to, average, label, value, text}`. A short series has none. `counted` is 'days' or 'ratings'.
 */
export function monthlyAverages(points, counted, {t, format}) {
  const days = points.length >= LONG_SERIES.points && dayCount({from: points[0].day, to: points.at(-1).day});
  if (days < LONG_SERIES.days) return [];
  const isByMonth = days <= MOST_DAYS_BY_MONTH;
  return [...grouped(points, ({day}) => day.slice(0, isByMonth ? 7 : 4))].map(([period, own]) => {
    const {average, count} = statisticsOf(own.map(({value}) => value));
    return {
      from: own[0].day,
      to: own.at(-1).day,
      average,
      label: isByMonth ? format.month(own[0].day) : period,
      value: format.number(average, 1),
      text: t(`observation.counted.${counted}`, {count}),
    };
  });
}
