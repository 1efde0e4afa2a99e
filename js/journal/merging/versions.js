// One record from several versions of it. All phones must agree, in whatever order the versions reach them.
import {compare} from '../../utilities/lists';
import {instantOf} from '../../utilities/moments';
import {KINDS} from '../kinds';
import {firstStampOf, isFilled, NEVER, partsOf, recordOf, textOf} from './parts';

const UNDONE = -Infinity;

/** A schema leaves out the fields that it does not know. A newer version wrote those, so they are put back. */
export function withUnknownFields(parsed, {stamps, ...written}) {
  const unknown = Object.entries(written).filter(([field]) => !(field in parsed));
  return unknown.length === 0 ? parsed : {...parsed, ...Object.fromEntries(unknown)};
}

export function validOrNull(kind, record) {
  const {data} = KINDS[kind].schema.safeParse(record);
  return data ? withUnknownFields(data, record) : null;
}

const latestFirst = (one, other) =>
  instantOf(other.updatedAt) - instantOf(one.updatedAt) || compare(JSON.stringify(other), JSON.stringify(one));
const firstCreated = (one, other) =>
  instantOf(one.createdAt) - instantOf(other.createdAt) || firstStampOf(other) - firstStampOf(one);

/**
 * A version that was saved whole, with no stamp for each part, has cleared what an earlier one of the record held.
 * But whoever saves that way has not seen the parts that were edited one by one, so those stay.
 */
function weighWholeSave(later, earlier) {
  const [savedAt, earlierAt] = [later, earlier].map(({record}) => firstStampOf(record));
  if (later.record.createdAt !== earlier.record.createdAt || savedAt <= earlierAt) return;
  for (const [name, part] of earlier.parts) {
    const own = later.parts.get(name) ?? {values: {}, item: part.item, stamp: NEVER};
    if (part.stamp > earlierAt) part.stamp = Math.max(part.stamp, savedAt + 1);
    else if (isFilled(part) && own.stamp === NEVER) later.parts.set(name, {...own, stamp: savedAt});
  }
}

function latestParts(versions, preferred) {
  const parts = new Map();
  for (const version of versions) {
    for (const [name, own] of version.parts) {
      const part = {...own, isPreferred: version.record === preferred};
      const held = parts.get(name) ?? part;
      const lead =
        compare(part.stamp, held.stamp) ||
        isFilled(part) - isFilled(held) ||
        part.isPreferred - held.isPreferred ||
        compare(textOf(part), textOf(held));
      parts.set(name, lead > 0 ? part : held);
    }
  }
  return parts;
}

/** Empties what an undone write gave and nobody else has, unless the rest cannot stand without it. */
function dropUndone(parts, build) {
  const undone = [...parts].filter(([, {stamp}]) => stamp === UNDONE);
  for (const [, part] of undone) part.stamp = 0;
  for (const [name, part] of undone) {
    parts.delete(name);
    if (!build()) parts.set(name, part);
  }
}

/** Gives every part the values of `latest`, with a stamp that holds on the other phones too. */
function yieldTo(latest, parts) {
  for (const [name, part] of parts) {
    const own = latest.parts.get(name) ?? {values: {}, item: part.item};
    if (textOf(own) !== textOf(part)) parts.set(name, {...own, stamp: part.stamp + 1});
  }
}

/**
 * Each part as it was last given. Parts whose stamp is among `undone` count as never given, and with nothing else
 * left the result is null. Between equal stamps, the `preferred` record's part stays.
 */
export function mergeVersions(kind, records, {undone = [], preferred} = {}) {
  if (records.length === 1 && undone.length === 0) return records[0];
  const all = [...records].sort(latestFirst).map(record => ({record, parts: partsOf(kind, record)}));
  for (const {parts} of all) for (const part of parts.values()) if (undone.includes(part.stamp)) part.stamp = UNDONE;
  const stands = ({record, parts}) =>
    !undone.includes(firstStampOf(record)) || [...parts.values()].some(({stamp}) => stamp > firstStampOf(record));
  const versions = all.filter(stands);
  if (versions.length === 0) return null;

  for (const later of versions) for (const earlier of versions) weighWholeSave(later, earlier);
  const parts = latestParts(versions, preferred);
  const [origin] = versions.map(({record}) => record).sort(firstCreated);
  const moments = versions.map(({record}) => record.updatedAt);
  const build = () => validOrNull(kind, recordOf(kind, parts, origin, moments));
  dropUndone(parts, build);
  const merged = build();
  if (merged) return merged;
  yieldTo(versions[0], parts);
  return build() ?? versions[0].record;
}
