// A day is a local calendar date, 'YYYY-MM-DD'. The arithmetic runs in UTC, where every day has 24 hours.
import dayjs from 'dayjs';
import {dayOf, now} from './moments';

const DAY_MS = 86400000;

/** The last day of whatever is still going on. */
export const OPEN_END = '9999-12-31';

export const today = () => dayOf(now());
export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
export const addMonths = (day, count) => dayjs(`${day}T12:00`).add(count, 'month').format('YYYY-MM-DD');
export const daysBetween = (first, last) => (Date.parse(last) - Date.parse(first)) / DAY_MS;
/** From the one's calendar month to the other's. */
export const monthsBetween = (first, last) =>
  (last.slice(0, 4) - first.slice(0, 4)) * 12 + (last.slice(5, 7) - first.slice(5, 7));

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = day => new Date(day).getUTCDay() || 7;

export const earlierDay = (one, other) => (one < other ? one : other);
export const laterDay = (one, other) => (one > other ? one : other);

export const dayCount = ({from, to}) => daysBetween(from, to) + 1;
export const eachDay = range =>
  Array.from({length: Math.max(0, dayCount(range))}, (_, index) => addDays(range.from, index));

/** Days as the fewest spans `{from, to}` that hold just them, in order. */
export function joinedDays(days) {
  const spans = [];
  for (const day of [...days].sort()) {
    if (spans.length > 0 && daysBetween(spans.at(-1).to, day) <= 1) spans.at(-1).to = day;
    else spans.push({from: day, to: day});
  }
  return spans;
}

const RANGE_STARTS = {
  '4w': to => addDays(to, -27),
  '3m': to => addDays(addMonths(to, -3), 1),
  '12m': to => addDays(addMonths(to, -12), 1),
};
export const RANGE_CODES = Object.keys(RANGE_STARTS);
export const rangeEnding = (code, to) => ({from: RANGE_STARTS[code](to), to});

/** The equally long range that ends on the day before. */
export const rangeBefore = range => ({from: addDays(range.from, -dayCount(range)), to: addDays(range.from, -1)});
