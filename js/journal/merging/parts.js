// A record as the parts that merge by themselves, each with the instant at which it was last given.
// A part is a field, a group of fields that go `together`, an item of one of the `itemLists`, or a field of such an item.
// `stamps` names only the parts whose instant is not the record's first, which stands under FIRST.
import {instantOf, momentOf} from '../../utilities/moments';
import {KINDS} from '../kinds';

const FIRST = '*';
/** A part with no values, stamped when a restore brings the record back. */
export const RESTORED = '+';
/** The stamp of a part that was never filled in. */
export const NEVER = Number.MIN_SAFE_INTEGER;

const isEmpty = value => value == null || value === false || value.length === 0;
export const isFilled = part => part !== undefined && !Object.values(part.values).every(isEmpty);

/** The same text for the same values. */
export const textOf = part => (isFilled(part) ? JSON.stringify(part.values) : '');

export const firstStampOf = ({stamps, updatedAt}) => stamps?.[FIRST] ?? instantOf(updatedAt);
export const stampsOf = record => (record ? [instantOf(record.updatedAt), ...Object.values(record.stamps ?? {})] : []);

/** Now or, if the clock has gone back, just after these stamps: by a step that two phones are unlikely to share. */
export function stampAfter(stamps) {
  const [now, latest] = [Date.now(), Math.max(...stamps)];
  return now > latest ? now : latest + 1 + (now % 1000);
}

/** A Map from each part's name to `{values, stamp, field, list, item}`. `item` is the name of the part that it lies in. */
export function partsOf(kind, record) {
  const {together = [], itemLists = []} = KINDS[kind];
  const {id, createdAt, updatedAt, stamps = {}, ...fields} = record;
  const parts = new Map();
  for (const [field, value] of Object.entries(fields)) {
    if (!itemLists.includes(field)) {
      const name = together.find(group => group.includes(field))?.[0] ?? field;
      parts.set(name, {field, values: {...parts.get(name)?.values, [field]: value}});
      continue;
    }
    for (const {id: itemId, ...itemFields} of value) {
      const item = `${field}/${itemId}`;
      parts.set(item, {list: field, values: {id: itemId}});
      for (const [key, held] of Object.entries(itemFields)) {
        parts.set(`${item}/${key}`, {item, field: key, values: {[key]: held}});
      }
    }
  }
  const first = firstStampOf(record);
  for (const part of parts.values()) part.stamp = isFilled(part) ? first : NEVER;
  for (const [name, stamp] of Object.entries(stamps)) {
    if (name !== FIRST) parts.set(name, {values: {}, ...parts.get(name), stamp});
  }
  // Another program has edited an export, and raised `updatedAt` alone.
  const savedAt = instantOf(updatedAt);
  if (savedAt > Math.max(first, ...Object.values(stamps))) {
    for (const part of parts.values()) if (part.stamp !== NEVER) part.stamp = savedAt;
  }
  return parts;
}

/** Whether a change to this part counts as the user's edit of the record, or of the item. */
export const isEdit = (kind, {field}) => !KINDS[kind].bookkeeping?.includes(field);

/** The record of these parts, with the id, `createdAt` and first stamp of `origin`. */
export function recordOf(kind, parts, origin, moments) {
  const first = firstStampOf(origin);
  const record = {id: origin.id};
  const items = new Map();
  const stamps = [];
  let lastEdit = first;
  for (const [name, {list, values}] of parts) {
    if (!list) continue;
    items.set(name, {...values});
    (record[list] ??= []).push(items.get(name));
  }
  for (const [name, part] of parts) {
    const holder = part.item ? items.get(part.item) : record;
    if (!holder) continue;
    if (!part.list) Object.assign(holder, part.values);
    if (part.stamp === NEVER) continue;
    if (part.stamp !== first || !isFilled(part)) stamps.push([name, part.stamp]);
    if (isEdit(kind, part)) lastEdit = Math.max(lastEdit, part.stamp);
  }
  return {
    ...record,
    createdAt: origin.createdAt,
    // Taken from `moments` and not from this phone's time zone, so that all phones write the same text.
    updatedAt: moments.find(moment => instantOf(moment) === lastEdit) ?? momentOf(lastEdit, 0),
    ...(stamps.length > 0 && {stamps: Object.fromEntries([[FIRST, first], ...stamps.sort()])}),
  };
}
