import {clock, day} from '../../journal/fields';
import {problem} from '../../journal/problems';
import {clockOf, dayOf, momentAt} from '../../utilities/moments';

export const typedMoment = moment => ({day: moment ? dayOf(moment) : '', clock: moment ? clockOf(moment) : '', moment});

export function readMoment(typed) {
  if (!day.safeParse(typed.day).success || !clock.safeParse(typed.clock).success) {
    return {problem: problem('problem.dayAndTime')};
  }
  // Left as it was, a moment keeps its seconds and the offset of the place where it was recorded.
  const isUntouched = typed.moment?.startsWith(`${typed.day}T${typed.clock}`);
  return {value: isUntouched ? typed.moment : momentAt(typed.day, typed.clock)};
}
