import {instantOf} from '../../utilities/moments';
import {fold} from '../../utilities/text';
import {trailsByType} from '../symptoms/affectedDays';
import {hasKnownDay} from '../symptoms/trails';
import {isShort, trailEntry} from './trailEntry';
import {episodesEntry} from './episodesEntry';

const COUNTED_TOGETHER_FROM = 3;

const latestMarkFirst = (one, other) => instantOf(other.latestMark.at) - instantOf(one.latestMark.at);

// Only what has a known day and a known length can be counted with others.
const isCountable = trail =>
  isShort(trail) && hasKnownDay(trail.entry) && trail.symptom.startPrecision === trail.symptom.endPrecision;

// Not "Bladder · bladder".
const withoutEcho = entry => ({...entry, facts: entry.facts.filter(fact => fold(fact) !== fold(entry.title))});

/**
 * Entries for the trails of a range: the `marked` ones, latest mark first, and the `others`, which are the ongoing, the
 * finished and the counted episodes in that order. `axis` is `{range, months, marks}`, which all their strips share.
 */
export function symptomEntries(trails, axis, wording) {
  const marked = trails.filter(({latestMark}) => latestMark).sort(latestMarkFirst);
  const unmarked = trails.filter(({latestMark}) => !latestMark);
  const groups = trailsByType(unmarked.filter(isCountable), axis.range).filter(
    group => group.trails.length >= COUNTED_TOGETHER_FROM,
  );
  const counted = new Set(groups.flatMap(group => group.trails));
  const single = unmarked.filter(trail => !counted.has(trail)).reverse();
  const entryOf = trail => withoutEcho(trailEntry(trail, axis, wording));
  return {
    marked: marked.map(entryOf),
    others: [
      ...single.filter(({isOngoing}) => isOngoing).map(entryOf),
      ...single.filter(({isOngoing}) => !isOngoing).map(entryOf),
      ...groups.map(group => withoutEcho(episodesEntry(group, axis, wording))),
    ],
  };
}
