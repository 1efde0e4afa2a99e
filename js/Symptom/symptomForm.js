// Between what the symptom editor's boards hold and the record that is stored.
import {SYMPTOM_TYPES} from '../codes/symptomTypes';
import {FIELD_TYPES, readMoment, typedMoment} from '../controls/form';
import {problem} from '../journal/problems';
import {endingAt, lastingFrom, lastingUntil, ONGOING} from '../journal/symptoms/timing';
import {typeInWords} from '../journal/symptoms/wording';
import {minutesBetween, now} from '../utilities/moments';
import {fold} from '../utilities/text';

export const PRESET_MINUTES = [5, 15, 30, 60, 120, 360, 1440];
export const UNIT_MINUTES = {minutes: 1, hours: 60, days: 1440};
const LONGEST_YEARS = 50;
const STILL_NOW_MINUTES = 60;

/** A draft's "now" turns into a plain start once it lies well behind. */
export const isStillNow = ({isNow, moment}) => isNow && minutesBetween(moment, now()) < STILL_NOW_MINUTES;

/** What is noted at the start and in each update, apart from the note. Their own boards edit them. */
export const OBSERVATION_FIELDS = [
  {name: 'regions', type: 'choices'},
  {name: 'intensity', type: 'wholeNumber'},
  {name: 'isNewOrWorse', type: 'toggle'},
];

function choiceFor(minutes) {
  if (minutes === null) return 'ongoing';
  return PRESET_MINUTES.includes(minutes) ? minutes : 'until';
}

export const symptomValues = stored => ({
  type: stored?.type ?? null,
  start: {...typedMoment(stored?.startedAt ?? now()), isNow: !stored},
  duration: {
    choice: choiceFor(stored?.durationMinutes ?? null),
    amount: '',
    unit: 'hours',
    end: typedMoment(stored?.endedAt ?? now()),
  },
});

/** Own words that name a listed type, or one used before, are that type. */
export function readType(type, ownTypes, wording) {
  if (type?.typed === undefined) return type;
  const typed = fold(type.typed);
  return [...SYMPTOM_TYPES, ...ownTypes].find(known => fold(typeInWords(known, wording)) === typed) ?? type.typed;
}

function readMinutes({choice, amount, unit}, wording) {
  if (choice !== 'amount') return {value: choice};
  const number = FIELD_TYPES.number.fromTyped(amount, wording);
  if (number.problem) return number;
  const minutes = Math.round(number.value * UNIT_MINUTES[unit]);
  const isPossible = minutes >= 1 && minutes <= LONGEST_YEARS * 366 * UNIT_MINUTES.days;
  return isPossible ? {value: minutes} : {problem: problem('symptom.problem.length', {years: LONGEST_YEARS})};
}

function timingFor(start, startedAt, {choice, end}, endOrMinutes) {
  if (choice === 'until') return endingAt(startedAt, endOrMinutes);
  if (isStillNow(start)) return lastingUntil(startedAt, endOrMinutes);
  // An end that has not moved keeps the clock on which it was recorded.
  const unmoved = endingAt(startedAt, end.moment);
  return unmoved.durationMinutes === endOrMinutes ? unmoved : lastingFrom(startedAt, endOrMinutes);
}

/** `{timing}` with the record's start, end and duration, or `{problems}`. */
export function readTiming({start, duration}, wording) {
  const {value: startedAt, problem: startProblem} = readMoment(start);
  if (startProblem) return {problems: {start: startProblem}};
  if (duration.choice === 'ongoing') return {timing: {startedAt, ...ONGOING}};

  const {value, problem: endProblem} =
    duration.choice === 'until' ? readMoment(duration.end) : readMinutes(duration, wording);
  if (endProblem) return {problems: {duration: endProblem}};
  const timing = timingFor(start, startedAt, duration, value);
  return timing.durationMinutes < 0 ? {problems: {duration: problem('symptom.problem.endBeforeStart')}} : {timing};
}

export function symptomRecord(values, fieldsRead, ownTypes, wording) {
  const {timing, problems} = readTiming(values, wording);
  const type = readType(values.type, ownTypes, wording);
  return {
    record: {...fieldsRead, ...timing, type},
    problems: {...problems, type: type === null && problem('symptom.problem.type')},
  };
}
