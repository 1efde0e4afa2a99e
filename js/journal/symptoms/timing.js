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

export const ONGOING = {durationMinutes: null, endedAt: null};

export const endingAt = (startedAt, endedAt) => ({
  startedAt,
  endedAt,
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

/** What is wrong with a symptom's `start` and `end`, given its updates. */
export function timingProblems({startedAt, endedAt}, updates = []) {
  const startsLate = updates.some(({at}) => isBefore(at, startedAt)) && problem('symptom.problem.startAfterUpdate');
  const start = (isInFuture(startedAt) && problem('problem.future')) || startsLate;
  const end =
    endedAt &&
    ((isBefore(endedAt, startedAt) && problem('symptom.problem.endBeforeStart')) ||
      (isInFuture(endedAt) && problem('symptom.problem.endInFuture')) ||
      (updates.some(({at}) => isBefore(endedAt, at)) && problem('symptom.problem.endBeforeUpdate')));
  return {start: start || undefined, end: end || undefined};
}

/** What is wrong with the time of an update of this symptom. */
export function updateTimeProblem(at, {startedAt, endedAt}) {
  if (isInFuture(at)) return problem('problem.future');
  if (isBefore(at, startedAt)) return problem('symptom.problem.updateBeforeStart');
  return endedAt && isBefore(endedAt, at) ? problem('symptom.problem.updateAfterEnd') : undefined;
}
