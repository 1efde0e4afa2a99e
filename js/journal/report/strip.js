// A strip is a low chart over the whole range of a report, so that all of them line up.
import {addDays, addMonths, dayCount, earlierDay, laterDay} from '../../utilities/days';
import {placeInRange, plot} from '../../utilities/plot';
import {observationsIn, pointOf} from '../symptoms/trails';

const DAYS_WITH_MONTHS = {fewest: 60, mostInWords: 125, most: 400};
const CROWDED_POINTS = 40;

export const intensityStrip = (trails, axis) => ({
  ...axis,
  min: 0,
  max: 10,
  points: observationsIn(trails, axis.range).map(pointOf),
});

/**
 * The months along the axis, each `{from, share, name}`. One too narrow for its name has none. A range that is too short
 * or too long for months has none at all, and its axis shows its first and last day.
 */
export function monthsOf(range, {format}) {
  const days = dayCount(range);
  if (days < DAYS_WITH_MONTHS.fewest || days > DAYS_WITH_MONTHS.most) return [];
  const [month, leastShare] = days > DAYS_WITH_MONTHS.mostInWords ? ['narrow', 0.06] : ['short', 0.2];
  const names = new Intl.DateTimeFormat(format.locale, {month, timeZone: 'UTC'});
  const months = [];
  for (let first = `${range.from.slice(0, 8)}01`; first <= range.to; first = addMonths(first, 1)) {
    const from = laterDay(first, range.from);
    const share = dayCount({from, to: earlierDay(addDays(addMonths(first, 1), -1), range.to)}) / days;
    months.push({from, share, name: share >= leastShare ? names.format(Date.parse(first)) : ''});
  }
  return months;
}

export const ticksOf = ({min, max}) => [max, (min + max) / 2, min];

/** SVG paths for screen and print. The days of `lasting` are a band, and each day of `marks` a triangle underneath. */
export function stripShapes({range, months, lasting, marks, ...values}, width, height) {
  const across = (day, part) => placeInRange(range, width, day, part);
  const {line, dots} = plot({...values, range, width, height});
  const upright = months.map(({from}) => `M${across(from, 0)},0V${height}`);
  function band({from, to}) {
    const start = across(laterDay(from, range.from), 0);
    return `M${start},0H${across(earlierDay(to, range.to), 1)}V${height}H${start}Z`;
  }
  return {
    band: lasting && lasting.to >= range.from ? band(lasting) : '',
    grid: `M0,0H${width}V${height}H0ZM0,${height / 2}H${width}${upright.join('')}`,
    line,
    dots,
    triangles: marks.map(day => `M${across(day)},${height + 1}l4,7h-8Z`).join(''),
    isCrowded: values.points.length > CROWDED_POINTS,
  };
}
