// Between a symptom's times as the editor holds them, and as they are stored. Reading them never looks at the clock,
// so what is saved is what was shown.
import {FIELD_TYPES, readMoment, typedMoment} from '../controls/form';
import {problem} from '../journal/problems';
import {endingAt, lastingFrom, lastingUntil, ONGOING} from '../journal/symptoms/timing';
import {DAY_MINUTES, dayOf, minutesBetween, now} from '../utilities/moments';

export const PRESET_MINUTES = [0, 5, 15, 30, 60, 120, 360, DAY_MINUTES];
export const UNIT_MINUTES = {minutes: 1, hours: 60, days: DAY_MINUTES};
const LONGEST_YEARS = 50;
const STILL_NOW_MINUTES = 60;

/** A finished duration counts backwards from such a start. */
export const startingNow = () => ({...typedMoment(now()), isNow: true});
export const isStillNow = ({isNow, moment}) => Boolean(isNow) && minutesBetween(moment, now()) < STILL_NOW_MINUTES;

/** A start with no `clock` is known only by its day, and one with a `precision` only by its month or year. */
export function typedStart({startedAt, startPrecision}) {
  const typed = typedMoment(startedAt);
  if (!startPrecision) return typed;
  return {...typed, clock: '', ...(startPrecision !== 'day' && {precision: startPrecision})};
}

function typedDuration(stored) {
  const {durationMinutes: minutes = null, endedAt, startPrecision, endPrecision} = stored ?? {};
  const typed = {amount: '', unit: 'hours', end: {...typedMoment(endedAt ?? now()), ...(endPrecision && {clock: ''})}};
  if (minutes === null) return {...typed, choice: 'ongoing'};
  const preset = PRESET_MINUTES.find(one => one === minutes);
  if (minutes === 0 || endPrecision) {
    const unit = Object.keys(UNIT_MINUTES).findLast(name => minutes % UNIT_MINUTES[name] === 0);
    const amount = String(minutes / UNIT_MINUTES[unit]);
    return preset === undefined ? {...typed, choice: 'amount', amount, unit} : {...typed, choice: preset};
  }
  return {...typed, choice: startPrecision ? 'until' : (preset ?? 'until'), keepsEnd: true};
}

function typedRatingTime(stored) {
  if (!stored) return {...typedMoment(now()), isForStart: false};
  const {ratedAt, createdAt, startedAt} = stored;
  const isForStart = !ratedAt && dayOf(startedAt) !== dayOf(createdAt);
  return {...typedMoment(ratedAt ?? createdAt), isForStart, isStored: Boolean(ratedAt)};
}

export const timingValues = stored => ({
  start: stored ? typedStart(stored) : startingNow(),
  duration: typedDuration(stored),
  rated: typedRatingTime(stored),
});

function readStart(start) {
  const precision = start.precision ?? (start.clock === '' ? 'day' : null);
  if (!precision) return {...readMoment(start), precision};
  const day = {year: `${start.day.slice(0, 4)}-01-01`, month: `${start.day.slice(0, 7)}-01`, day: start.day}[precision];
  const {value} = readMoment({...start, day, clock: '00:00'});
  return value ? {value, precision} : {problem: problem('problem.day')};
}

function readMinutes({choice, amount, unit}, wording) {
  if (choice !== 'amount') return {value: choice};
  const number = FIELD_TYPES.number.fromTyped(amount, wording);
  if (number.problem) return number;
  const minutes = Math.round(number.value * UNIT_MINUTES[unit]);
  const isPossible = minutes >= 1 && minutes <= LONGEST_YEARS * 366 * DAY_MINUTES;
  return isPossible ? {value: minutes} : {problem: problem('symptom.problem.length', {years: LONGEST_YEARS})};
}

function spanFor({isNow}, {value: startedAt, precision}, {choice, end}, endOrMinutes) {
  if (choice === 'until') return endingAt(startedAt, endOrMinutes);
  if (isNow) return lastingUntil(startedAt, endOrMinutes);
  // An end that has not moved keeps the clock on which it was recorded.
  const unmoved = endingAt(startedAt, end.moment);
  const span = unmoved.durationMinutes === endOrMinutes ? unmoved : lastingFrom(startedAt, endOrMinutes);
  return {...span, endPrecision: precision};
}

/** Whether it began so long before it was entered that the rating may be for either time. */
export const beganEarlier = ({start, rated}) =>
  !start.isNow && (Boolean(rated.isStored || start.precision) || start.day < rated.day);
export const canBeRatedLater = ({duration, rated}) => duration.choice === 'ongoing' || Boolean(rated.isStored);
export const isRatedLater = values => beganEarlier(values) && canBeRatedLater(values) && !values.rated.isForStart;

/** `{timing}` with all of the record's times, or `{problems}`. */
export function readTiming(values, wording) {
  const {start, duration, rated} = values;
  const begun = readStart(start);
  if (begun.problem) return {problems: {start: begun.problem}};
  const rating = isRatedLater(values) ? readMoment(rated) : {value: null};
  if (rating.problem) return {problems: {rated: rating.problem}};
  const ongoing = {startedAt: begun.value, startPrecision: begun.precision, ratedAt: rating.value, ...ONGOING};
  if (duration.choice === 'ongoing') return {timing: ongoing};

  const end = duration.choice === 'until' ? readMoment(duration.end) : readMinutes(duration, wording);
  if (end.problem) return {problems: {duration: end.problem}};
  const timing = {...ongoing, ...spanFor(start, begun, duration, end.value)};
  return timing.durationMinutes < 0 ? {problems: {duration: problem('symptom.problem.endBeforeStart')}} : {timing};
}

/** Once "now" lies well behind, it is the plain start that the summary has shown. */
export function shownStart(values, wording) {
  const {start} = values;
  if (!start.isNow || isStillNow(start)) return start;
  return typedMoment(readTiming(values, wording).timing?.startedAt ?? start.moment);
}

/** The values that change with the start. Correcting it leaves a stored end where it is. */
export const withStart = ({duration}, start) => ({
  start,
  duration: duration.keepsEnd ? {...duration, choice: 'until'} : duration,
});

export function withDuration(values, changed, wording) {
  const {keepsEnd, isOfFall, ...duration} = values.duration;
  return {start: shownStart(values, wording), duration: {...duration, ...changed}};
}

/** For `Editor`: an old draft is dated by its rating if that has a date of its own, and otherwise by its start. */
export const DRAFT_DATING = {
  dayOf: values => (isRatedLater(values) ? values.rated.day : !values.start.precision && values.start.day),
  asToday: values => ({rated: typedRatingTime(null), ...(!isRatedLater(values) && {start: startingNow()})}),
};
