import dayjs from 'dayjs';
import {dateOf, spanOf} from './days';

const EVENING_HOUR = 18;
const MINUTE_MS = 60000;

/** The span to read for `range`, whose first night begins on the day before. */
export const spanOfNights = ({from, to}) => spanOf({from: dayjs(from).subtract(1, 'day'), to});

// Sleep that ends in the evening is the first part of the coming night.
const wakingDay = end => dateOf(dayjs(end).add(dayjs(end).hour() < EVENING_HOUR ? 0 : 1, 'day'));

/** Minutes asleep on each day of `range`, from `{start, end}` instants. Time that two devices recorded counts once. */
export function sleepByDay(stretches, {from, to}) {
  const totals = new Map();
  let countedUntil = -Infinity;
  for (const {start, end} of [...stretches].sort((one, other) => one.start - other.start)) {
    if (end <= countedUntil) continue;
    const date = wakingDay(end);
    totals.set(date, (totals.get(date) ?? 0) + end - Math.max(start, countedUntil));
    countedUntil = end;
  }
  return [...totals]
    .map(([date, total]) => ({date, value: Math.round(total / MINUTE_MS)}))
    .filter(({date, value}) => value > 0 && date >= from && date <= to);
}
