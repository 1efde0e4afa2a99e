import {instantOf} from '../../utilities/moments';
import {fold} from '../../utilities/text';
import {coursesByType} from '../symptoms/affectedDays';
import {courseEntry, isShort, lastMarkOf} from './courseEntry';
import {episodesEntry} from './episodesEntry';

const COUNTED_TOGETHER_FROM = 3;

const latestMarkFirst = (one, other) => instantOf(lastMarkOf(other).at) - instantOf(lastMarkOf(one).at);

// Not "Bladder · bladder".
const withoutEcho = entry => ({...entry, facts: entry.facts.filter(fact => fold(fact) !== fold(entry.title))});

/**
 * Entries for the courses of a range: the `marked` ones, latest mark first, and the `others`, which are the ongoing, the
 * finished and the counted episodes in that order. `axis` is `{range, months, marks}`, which all their strips share.
 */
export function symptomEntries(courses, axis, wording) {
  const marked = courses.filter(({isNewOrWorse}) => isNewOrWorse).sort(latestMarkFirst);
  const unmarked = courses.filter(({isNewOrWorse}) => !isNewOrWorse);
  const groups = coursesByType(unmarked.filter(isShort), axis.range).filter(
    group => group.courses.length >= COUNTED_TOGETHER_FROM,
  );
  const counted = new Set(groups.flatMap(group => group.courses));
  const single = unmarked.filter(course => !counted.has(course)).reverse();
  const entryOf = course => withoutEcho(courseEntry(course, axis, wording));
  return {
    marked: marked.map(entryOf),
    others: [
      ...single.filter(({isOngoing}) => isOngoing).map(entryOf),
      ...single.filter(({isOngoing}) => !isOngoing).map(entryOf),
      ...groups.map(group => withoutEcho(episodesEntry(group, axis, wording))),
    ],
  };
}
