import {line} from 'd3-shape';
import {daysBetween} from '../utilities/days';
import {baselineAt, path, pathOfAll, tenths, widthOfText} from './paths';
import {timeAxis} from './timeAxis';

const POINTS = {many: 40, crowded: 100};

/**
 * `points`, each `{day, part?, value}` and oldest first, on a fixed scale from `min` to `max`. The line is straight,
 * and breaks where more than `joinDays` lie between two points. Each of `averages` is a level `{from, to, average}`.
 * `height` is that of the scale.
 */
export function drawChart({range, min, max, points, joinDays = 1, averages = []}, {width, height, fontSize}, format) {
  const hair = fontSize / 15;
  const inset = fontSize / 2;
  const ticks = [max, (min + max) / 2, min].map(value => ({value, text: format.number(value)}));
  const left = Math.max(...ticks.map(({text}) => widthOfText(text, fontSize * 1.1)), fontSize * 1.28) + inset;
  const [right, bottom] = [width - inset, inset + height];
  const axis = timeAxis(range, {left, right, fontSize}, format);
  const up = value => bottom - ((value - min) / (max - min || 1)) * height;

  const placed = points.map(({day, part, value}) => [axis.across(day, part), up(value)]);
  const withGaps = () =>
    placed.flatMap((place, index) =>
      index > 0 && daysBetween(points[index - 1].day, points[index].day) > joinDays ? [null, place] : [place],
    );
  const hasMany = points.length > POINTS.many;
  const isJoined = points.length <= (averages.length > 0 ? POINTS.many : POINTS.crowded);
  const level = ({from, to, average}) => path`M${axis.across(from, 0)},${up(average)}H${axis.across(to, 1)}`;
  return {
    width,
    height: Math.ceil(bottom + inset / 2 + axis.height),
    shapes: [
      {
        d: axis.grid(inset, bottom) + pathOfAll(ticks, ({value}) => path`M${left},${up(value)}H${right}`),
        stroke: 'rule',
        strokeWidth: hair,
      },
      {
        d: isJoined && line().defined(Boolean).digits(1)(withGaps()),
        stroke: 'faintData',
        strokeWidth: (hasMany ? 1 : 2) * hair,
        strokeLinejoin: 'round',
      },
      {
        d: pathOfAll(placed, ([x, y]) => `${path`M${x},${y}`}h0.01`),
        stroke: averages.length > 0 ? 'faintData' : 'data',
        strokeWidth: tenths(Math.max(3.2 * hair, Math.min((right - left) / points.length, (hasMany ? 5 : 7) * hair))),
        strokeLinecap: 'round',
      },
      {d: pathOfAll(averages, level), stroke: 'text', strokeWidth: 2.6 * hair},
    ],
    labels: [
      ...ticks.map(({value, text}) => ({
        text,
        x: tenths(left - inset),
        y: baselineAt(up(value), fontSize),
        textAnchor: 'end',
        fill: 'muted',
      })),
      ...axis.labels(bottom + inset / 2),
    ],
  };
}
