import {addDays, addMonths, dayCount, daysBetween, earlierDay, laterDay} from '../utilities/days';
import {countUpTo} from '../utilities/numbers';
import {path, pathOfAll, tenths, widthOfText} from './paths';

const MOST_DAYS = {byDay: 45, byMonth: 430};
const MOST_NAMES = {days: 4, years: 8};
// Of a month or a year that the range only touches, there is too little to put a name on.
const LEAST_NAMED_SHARE = 0.05;

function daysOf(range, format) {
  const step = Math.ceil(dayCount(range) / MOST_NAMES.days);
  return countUpTo(0, Math.floor((dayCount(range) - 1) / step))
    .map(index => addDays(range.from, index * step))
    .map(day => ({from: day, to: day, name: format.dayAndMonth(day), startsAtLine: step > 1}));
}

function spansOf(range, first, months, nameOf) {
  const spans = [];
  for (let start = first; start <= range.to; start = addMonths(start, months)) {
    const span = {from: laterDay(start, range.from), to: earlierDay(addDays(addMonths(start, months), -1), range.to)};
    const isNamed = dayCount(span) / dayCount(range) >= LEAST_NAMED_SHARE;
    spans.push({...span, name: isNamed && nameOf(span.from), startsAtLine: months > 12});
  }
  return spans;
}

function divisionsOf(range, format) {
  const days = dayCount(range);
  if (days <= MOST_DAYS.byDay) return daysOf(range, format);
  if (days <= MOST_DAYS.byMonth) return spansOf(range, `${range.from.slice(0, 7)}-01`, 1, format.month);
  const years = Math.ceil(days / 366 / MOST_NAMES.years);
  return spansOf(range, `${range.from.slice(0, 4)}-01-01`, 12 * years, day => day.slice(0, 4));
}

/**
 * The days of `range` from `left` to `right`. `across(day, part)` is where a part of the way through a day lies,
 * `grid(top, bottom)` the lines between the months, and `labels(top)` their names, which take up `height`.
 */
export function timeAxis(range, {left, right, fontSize}, format) {
  const dayWidth = (right - left) / dayCount(range);
  const across = (day, part = 0.5) => left + (daysBetween(range.from, day) + part) * dayWidth;
  const divisions = divisionsOf(range, format);
  const names = divisions
    .filter(({name}) => name)
    .map(({from, to, name, startsAtLine}) => {
      const half = widthOfText(name, fontSize) / 2;
      const middle = startsAtLine ? across(from, 0) + half : (across(from, 0) + across(to, 1)) / 2;
      return {text: name, half, startsAtLine, x: tenths(Math.max(half, Math.min(middle, right + fontSize / 3 - half)))};
    });

  // Names that would touch take turns on further lines.
  const fitOn = lines => names.slice(lines).every(({x, half}, index) => x - half >= names[index].x + names[index].half);
  const lines = countUpTo(1, names.length).find(fitOn) ?? 1;
  const lineHeight = fontSize * 1.1;
  const uprights = [...divisions.map(({from}) => across(from, 0)), right];
  return {
    across,
    height: lines * lineHeight + fontSize * 0.3,
    grid: (top, bottom) => pathOfAll(uprights, x => path`M${x},${top}V${bottom}`),
    labels: top =>
      names.map(({text, x, half, startsAtLine}, index) => ({
        text,
        x: startsAtLine ? tenths(x - half) : x,
        y: tenths(top + fontSize + (index % lines) * lineHeight),
        textAnchor: startsAtLine ? 'start' : 'middle',
        fill: 'muted',
      })),
  };
}
