import {indexedBy} from '../../utilities/lists';
import {dayOf, instantOf} from '../../utilities/moments';
import {readWholeTrails} from '../symptoms/readTrails';
import {observationsIn} from '../symptoms/trails';
import {tellsOfFever} from './fever';

// Enough for how a symptom began in the weeks before the period.
const MOST_EARLIER_UPDATES = 30;

/** The same trail with its updates from before the range, if those are few. It then `isWhole` up to the range's end. */
async function withBeginning(journal, trail, range) {
  const {symptom, observations} = trail;
  const earlier = observations.filter(({id, at}) => id && dayOf(at) < range.from);
  // The first update and the last before the range are there already.
  if (earlier.length < 2) return {...trail, isWhole: true};
  if (trail.to < range.from) return trail;
  const filter = {parentId: symptom.id, to: dayOf(earlier.at(-1).at), limit: MOST_EARLIER_UPDATES + 1};
  const updates = await journal.list('symptomUpdate', filter);
  if (updates.length > MOST_EARLIER_UPDATES) return trail;
  const all = [...indexedBy([...updates, ...observations], ({id}) => id).values()];
  return {...trail, isWhole: true, observations: all.sort((one, other) => instantOf(one.at) - instantOf(other.at))};
}

/**
 * The `trails` of a range, what its check-ins have `noted` as `{at, circumstances}`, and each time that either tells
 * of `fever` or infection.
 */
export async function readSymptoms(journal, range) {
  const [trails, checkIns] = await Promise.all([readWholeTrails(journal, range), journal.list('checkIn', range)]);
  const noted = checkIns.flatMap(({date, circumstances}) =>
    circumstances.length > 0 ? {at: date, circumstances} : [],
  );
  return {
    trails: await Promise.all(trails.map(trail => withBeginning(journal, trail, range))),
    noted,
    fever: [...observationsIn(trails, range), ...noted].filter(tellsOfFever),
  };
}
