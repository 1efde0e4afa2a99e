import {line} from 'd3-shape';
import {dayCount, daysBetween} from './days';

const tenths = number => Math.round(number * 10) / 10;

/** Where a day, or a `part` of the way through it, lies across `width`. */
export const placeInRange = (range, width, day, part = 0.5) =>
  tenths(((daysBetween(range.from, day) + part) / dayCount(range)) * width);

/**
 * SVG paths for `points` (`{day, part?, value}`, oldest first) on a fixed scale, for screen and print alike.
 * The line is straight, and breaks where more than `joinDays` lie between two points. `dots` needs round line caps.
 */
export function plot({points, range, min, max, width, height, joinDays = 1}) {
  const heightOf = value => tenths(height - ((value - min) / (max - min || 1)) * height);
  const placed = points.map(({day, part, value}) => [placeInRange(range, width, day, part), heightOf(value)]);
  const withGaps = placed.flatMap((place, index) =>
    index > 0 && daysBetween(points[index - 1].day, points[index].day) > joinDays ? [null, place] : [place],
  );
  return {
    line: line().defined(Boolean)(withGaps) ?? '',
    dots: placed.map(([x, y]) => `M${x},${y}h0.01`).join(''),
    heightOf,
  };
}
