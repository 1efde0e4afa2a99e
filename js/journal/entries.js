// An entry is `{record, parent}`, which is what a kind's `summary` reads.
import {indexedBy, unique} from '../utilities/lists';
import {dayOf} from '../utilities/moments';
import {joinFilled} from '../utilities/text';
import {withUnitsAttached} from '../utilities/units';
import {KINDS} from './kinds';

export async function withParents(journal, kind, records) {
  const {kinds = [], field} = KINDS[kind].parent ?? {};
  const ids = unique(records.map(record => record[field]).filter(Boolean));
  const found = ids.length > 0 ? await Promise.all(kinds.map(parentKind => journal.getMany(parentKind, ids))) : [];
  const parents = indexedBy(found.flat(), parent => parent.id);
  return records.map(record => ({record, parent: parents.get(record[field]) ?? null}));
}

/** The entry's `{title, detail, text}`. With `dated`, the detail begins with the day, if the timeline lists it by one. */
export function summaryOf(kind, entry, wording, {dated} = {}) {
  const {summary, timeline, when} = KINDS[kind];
  const words = summary?.(entry, wording) ?? {};
  const {record} = entry;
  const day =
    dated &&
    timeline &&
    (timeline.heading?.(record, wording) ?? wording.format.day(dayOf(when?.(record) ?? record.createdAt)));
  const [title, detail, text] = [words.title, joinFilled([day, words.detail]), words.text].map(withUnitsAttached);
  return {...words, title, detail, text};
}
