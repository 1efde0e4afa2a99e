import {grouped, unique} from '../../utilities/lists';
import {MINUTE_MS} from '../../utilities/moments';
import {KINDS} from '../kinds';

const LONGEST_GAP_IN_A_ROUND_MS = 60 * MINUTE_MS;

/** Entries of one kind and day, newest first, split where a long gap lies between two. */
function runsOf(entries) {
  const runs = [];
  entries.forEach((entry, index) => {
    if (index === 0 || entries[index - 1].instant - entry.instant > LONGEST_GAP_IN_A_ROUND_MS) runs.push([]);
    runs.at(-1).push(entry);
  });
  return runs;
}

// Symptoms and exercises stand in the order of their entry, as on Today, so that every day's round reads alike.
function placeInRound({kind, parent}) {
  const {when} = KINDS[KINDS[kind].parent.kinds[0]];
  return `${parent.createdAt} ${when?.(parent)} ${parent.name} ${parent.id}`;
}

function asRound(entries) {
  const members = entries.filter(({parent}) => parent);
  if (unique(members.map(({parent}) => parent.id)).length < 2) return members;
  const [{kind, day, instant}] = members;
  const key = `round ${members.at(-1).key}`;
  members.sort((one, other) => placeInRound(one).localeCompare(placeInRound(other)));
  return {key, kind, day, instant, members};
}

function groupedByKind(entries) {
  const [{kind, day}] = entries;
  const {oneRowADay, inRounds} = KINDS[kind].timeline;
  if (oneRowADay) return {...entries[0], key: `${kind} ${day}`, all: entries};
  return inRounds ? runsOf(entries).flatMap(asRound) : entries;
}

const newestFirst = (one, other) =>
  one.day === other.day ? other.instant - one.instant : one.day < other.day ? 1 : -1;

/** Joins the entries that share a row, newest first. */
export const inRows = entries =>
  [...grouped([...entries].sort(newestFirst), ({kind, day}) => `${kind} ${day}`).values()]
    .flatMap(groupedByKind)
    .sort(newestFirst);
