import {addDays, dayCount, daysBetween} from '../utilities/days';
import {grouped} from '../utilities/lists';
import {baselineAt, box, path, pathOfAll, tenths, widthOfText} from './paths';
import {SIGNS} from './signs';
import {timeAxis} from './timeAxis';

// As many letters as fit side by side on the narrowest phone. Labels are placed by this, at any width.
const LETTERS_ACROSS = 30;
// Between a caption and an event that is not its own.
const LETTERS_APART = 2.5;
const MOST_LANES_UNDER_ONE_AXIS = 6;
// In a band that changes often, figures would fit only its quiet stretches, and hide its peaks.
const MOST_RUNS_WITH_FIGURES = 12;

const shadeOf = rating => Math.round(8 + 9.2 * rating) / 100;
const inkOn = rating => (rating >= 7 ? 'ground' : rating >= 5 ? 'onMiddleShade' : 'text');
const lettersBefore = (range, day) => (LETTERS_ACROSS * daysBetween(range.from, day)) / dayCount(range);
const lettersWithin = (range, span) => (LETTERS_ACROSS * dayCount(span)) / dayCount(range);

/** A box over the days of a span, which is never too thin to see. */
function boxOver({from, to}, top, bottom, {across, hair}, {least = 1.5, gap = 0} = {}) {
  const [start, end] = [across(from, 0), across(to, 1)];
  const half = Math.max(least * hair, end - start - gap * hair) / 2;
  return box((start + end) / 2 - half, top, (start + end) / 2 + half, bottom);
}

const runsWithFigures = (runs, range) =>
  (runs.length > MOST_RUNS_WITH_FIGURES ? [] : runs).filter(
    run => run.rating !== null && lettersWithin(range, run) >= String(run.rating).length * 0.95,
  );

function bandShapes({runs = [], unknown = []}, frame) {
  const {range, across, top, bottom, middle, hair} = frame;
  const divider = ({from}) => path`M${across(from, 0)},${top}V${bottom}`;
  const dashes = ({from, to}) => path`M${across(from, 0)},${middle}H${across(to, 1)}`;
  return [
    {d: pathOfAll(runs, run => boxOver(run, top, bottom, frame)), fill: 'ground'},
    {d: pathOfAll(unknown, dashes), stroke: 'data', strokeWidth: 1.5 * hair, strokeDasharray: [3 * hair, 3 * hair]},
    ...[...grouped(runs, ({rating}) => rating)].map(([rating, own]) => ({
      d: pathOfAll(own, run => boxOver(run, top, bottom, frame, {least: runs.length > 1 ? 0 : 2})),
      ...(rating === null ? {stroke: 'data', strokeWidth: hair} : {fill: 'data', fillOpacity: shadeOf(rating)}),
    })),
    // Without a line between them, 8, 7 and 9 on three days would read as one number.
    {d: pathOfAll(runsWithFigures(runs, range).slice(1), divider), stroke: 'ground', strokeWidth: hair},
    // The palest shades alone would get lost in a copier.
    {d: pathOfAll(runs, run => boxOver(run, bottom - 1.5 * hair, bottom, frame)), fill: 'data'},
  ];
}

const ratingLabels = ({runs = []}, {range, across, middle, fontSize}) =>
  runsWithFigures(runs, range).map(({from, to, rating}) => ({
    text: String(rating),
    x: tenths((across(from, 0) + across(to, 1)) / 2),
    y: baselineAt(middle, fontSize * 0.9),
    textAnchor: 'middle',
    fill: inkOn(rating),
  }));

function barShapes({bars}, frame) {
  if (!bars) return [];
  const {range, top, bottom, hair} = frame;
  const bar = span =>
    boxOver(span, bottom - Math.max(4 * hair, span.share * (bottom - top)), bottom, frame, {least: 3, gap: 1});
  return [
    {d: boxOver(range, bottom - hair, bottom, frame), fill: 'rule'},
    {d: pathOfAll(bars, bar), fill: 'data'},
  ];
}

function signShapes(events, middle, frame) {
  const {across, hair, fontSize} = frame;
  const radius = fontSize * 0.42;
  return [...grouped(events, ({sign}) => sign)].map(([sign, own]) => {
    const {at, ...ink} = SIGNS[sign];
    const pathOf = event =>
      at
        ? at(across(event.from), middle, radius)
        : boxOver(event, middle - radius * 0.8, middle + radius * 0.8, frame, {least: 4});
    return {...ink, d: pathOfAll(own, pathOf), strokeWidth: 2 * hair};
  });
}

/** An event's `caption` stands after it, or else before it, if there is room. */
function captionLabels({events = []}, {range, across, middle, fontSize}) {
  let usedUpTo = 0;
  return events.flatMap(({from, to, caption}, index) => {
    const [start, end] = [lettersBefore(range, from), lettersBefore(range, addDays(to, 1))];
    const next = events[index + 1] ? lettersBefore(range, events[index + 1].from) - LETTERS_APART : LETTERS_ACROSS;
    const needed = caption ? caption.length + 1 : Infinity;
    const [fitsAfter, fitsBefore] = [
      end + LETTERS_APART >= usedUpTo && end + needed <= next,
      start - needed >= usedUpTo,
    ];
    usedUpTo = Math.max(usedUpTo, end + LETTERS_APART + (fitsAfter ? needed : 0));
    if (!fitsAfter && !fitsBefore) return [];
    const x = fitsAfter ? across(to, 1) + fontSize * 0.6 : across(from, 0) - fontSize * 0.6;
    const textAnchor = fitsAfter ? 'start' : 'end';
    return {text: caption, x: tenths(x), y: baselineAt(middle, fontSize), textAnchor, fill: 'text'};
  });
}

/** Keeps the months' lines from running through a caption. */
function plateUnder({text, x, textAnchor}, {top, bottom, fontSize}) {
  const width = 0.9 * widthOfText(text, fontSize);
  return box(x, top, textAnchor === 'start' ? x + width : x - width, bottom);
}

function drawLane(lane, range, {across, grid}, {width, fontSize}) {
  const hair = fontSize / 15;
  const marks = (lane.marks ?? []).map(day => ({from: day, sign: 'mark'}));
  const top = fontSize * (marks.length > 0 ? 0.75 : 0.17);
  const bottom = top + fontSize * (lane.isTall ? 2.6 : 1.25);
  const height = Math.ceil(bottom + fontSize * 0.17);
  const frame = {range, across, top, bottom, middle: (top + bottom) / 2, hair, fontSize};
  const captions = captionLabels(lane, frame);
  return {
    width,
    height,
    shapes: [
      {d: grid?.(0, height), stroke: 'rule', strokeWidth: hair},
      {d: pathOfAll(captions, caption => plateUnder(caption, frame)), fill: 'ground'},
      ...bandShapes(lane, frame),
      ...barShapes(lane, frame),
      ...signShapes(lane.events ?? [], frame.middle, frame),
      ...signShapes(marks, fontSize * 0.45, frame),
    ],
    labels: [...ratingLabels(lane, frame), ...captions],
  };
}

/**
 * `{axis, lanes, secondAxis}`: a drawing of the months' names, one for each lane, and under many the names again.
 * A lane may have `runs` of `{from, to, rating}` (null where it was not rated), spans that are `unknown`, the days of
 * its `marks`, `bars` of `{from, to, share}` for which it `isTall`, and `events` of `{from, to, sign, caption}`, oldest
 * first. All lie within `range`.
 */
export function drawLanes({range, lanes}, size, format) {
  const {width, fontSize} = size;
  const axis = timeAxis(range, {left: fontSize * 0.45, right: width - fontSize * 0.45, fontSize}, format);
  const names = {width, height: Math.ceil(axis.height), shapes: [], labels: axis.labels(0)};
  return {
    axis: names,
    lanes: lanes.map(lane => drawLane(lane, range, axis, size)),
    secondAxis: lanes.length > MOST_LANES_UNDER_ONE_AXIS && names,
  };
}

const SAMPLE_DAYS = ['2000-01-01', '2000-01-02', '2000-01-03'];
const SAMPLE_RANGE = {from: SAMPLE_DAYS[0], to: SAMPLE_DAYS[2]};
const onSampleDays = fields => SAMPLE_DAYS.map((day, index) => ({from: day, to: day, ...fields[index]}));
const SAMPLES = {
  rated: {runs: onSampleDays([{rating: 1}, {rating: 5}, {rating: 10}])},
  unrated: {runs: [{...SAMPLE_RANGE, rating: null}]},
  unknown: {unknown: [SAMPLE_RANGE]},
  bars: {bars: onSampleDays([{share: 0.3}, {share: 0.9}, {share: 0.5}])},
};
const SAMPLE_WIDTHS = {rated: 4.2, unrated: 1.4, unknown: 1.4};

export function drawSample(sign, fontSize) {
  const width = Math.ceil(fontSize * (SAMPLE_WIDTHS[sign] ?? 1));
  const across = (day, part = 0.5) => 0.5 + ((SAMPLE_DAYS.indexOf(day) + part) * (width - 1)) / SAMPLE_DAYS.length;
  const lane = SAMPLES[sign] ?? {events: [{from: SAMPLE_DAYS[1], to: SAMPLE_DAYS[1], sign}]};
  return drawLane(lane, SAMPLE_RANGE, {across}, {width, fontSize});
}
