import {
  addMinutes,
  instantOf,
  isInFuture,
  MINUTE_MS,
  minutesBetween,
  momentOf,
  offsetOf,
} from '../../utilities/moments';
import {problem} from '../problems';

export const ONGOING = {durationMinutes: null, endedAt: null, endPrecision: null};

export const endingAt = (startedAt, endedAt) => ({
  startedAt,
  endedAt,
  endPrecision: null,
  durationMinutes: minutesBetween(startedAt, endedAt),
});

/** Something that has just ended is counted backwards from now. */
export const lastingUntil = (endedAt, minutes) => endingAt(addMinutes(endedAt, -minutes), endedAt);

export function lastingFrom(startedAt, minutes) {
  const start = instantOf(startedAt);
  // A start that was recorded in another time zone keeps that clock for its end.
  const offset = offsetOf(momentOf(start)) === offsetOf(startedAt) ? undefined : offsetOf(startedAt);
  return endingAt(startedAt, momentOf(start + minutes * MINUTE_MS, offset));
}

const isBefore = (one, other) => minutesBetween(one, other) > 0;

/** What is wrong with a symptom's `start`, its `end` and the time at which it was `rated`, given its trail's observations. */
export function timingProblems({startedAt, endedAt, ratedAt}, observations = []) {
  // An update that a wrong clock has dated in the future stands in nobody's way.
  const updated = observations.filter(({id, at}) => id && !isInFuture(at)).map(({at}) => at);
  const startsLate = updated.some(at => isBefore(at, startedAt)) && problem('symptom.problem.startAfterUpdate');
  const start = (isInFuture(startedAt) && problem('problem.future')) || startsLate;
  const end =
    endedAt &&
    ((isBefore(endedAt, startedAt) && problem('symptom.problem.endBeforeStart')) ||
      (isInFuture(endedAt) && problem('symptom.problem.endInFuture')) ||
      (updated.some(at => isBefore(endedAt, at)) && problem('symptom.problem.endBeforeUpdate')) ||
      (ratedAt && isBefore(endedAt, ratedAt) && problem('symptom.problem.endBeforeRating')));
  const rated = !start && ratedAt && updateTimeProblem(ratedAt, {startedAt});
  return {start: start || undefined, end: end || undefined, rated: rated || undefined};
}

/** What is wrong with the time of an update of this symptom. */
export function updateTimeProblem(at, {startedAt, endedAt}) {
  if (isInFuture(at)) return problem('problem.future');
  if (isBefore(at, startedAt)) return problem('symptom.problem.updateBeforeStart');
  return endedAt && isBefore(endedAt, at) ? problem('symptom.problem.updateAfterEnd') : undefined;
}
