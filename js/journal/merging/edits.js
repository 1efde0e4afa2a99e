// A user's write, as a new version of a record.
import {instantOf, momentOf, now} from '../../utilities/moments';
import {KINDS} from '../kinds';
import {isEdit, isFilled, partsOf, recordOf, textOf} from './parts';
import {validOrNull, withUnknownFields} from './versions';

const withoutUndefined = values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

/** `seen`, or a new record, with `values` in it. Throws what its schema finds. */
export function withValues(kind, seen, {updatedAt, stamps, ...values}) {
  const begun = seen ?? {createdAt: now(), updatedAt: now()};
  return {...seen, ...KINDS[kind].schema.parse({...begun, ...withoutUndefined(values)})};
}

/** In the place of a deleted record, what is left empty counts as cleared by that deletion. */
export function firstVersion(kind, wanted, stamp, deletedAt) {
  const record = {...wanted, updatedAt: momentOf(stamp)};
  if (!deletedAt) return record;
  const parts = partsOf(kind, record);
  for (const part of parts.values()) if (!isFilled(part)) part.stamp = instantOf(deletedAt);
  return validOrNull(kind, recordOf(kind, parts, record, [record.updatedAt]));
}

function withChanges(kind, stored, seen, wanted, stamp) {
  const [parts, after] = [stored, wanted].map(version => partsOf(kind, version));
  const before = seen ? partsOf(kind, seen) : new Map();
  const changed = new Set();
  for (const [name, part] of [...before, ...after]) {
    if (textOf(before.get(name)) === textOf(after.get(name))) continue;
    changed.add(name);
    if (part.item && isEdit(kind, part)) changed.add(part.item);
  }
  if (changed.size === 0) return stored;
  // An item that is new, or that another phone has removed meanwhile, comes whole.
  for (const [name, part] of after) {
    if (changed.has(part.item) && !isFilled(parts.get(part.item)) && isFilled(part)) changed.add(name);
  }
  for (const name of changed) parts.set(name, {item: before.get(name)?.item, values: {}, ...after.get(name), stamp});
  return recordOf(kind, parts, stored, [momentOf(stamp), stored.updatedAt]);
}

/** `stored` with what the user changed from `seen` to `wanted`. With no change, `stored` itself. */
export function editedVersion(kind, stored, seen, wanted, stamp) {
  const edited = withChanges(kind, stored, seen, wanted, stamp);
  const valid = edited === stored ? stored : validOrNull(kind, edited);
  if (valid) return valid;
  // It does not fit what another phone has changed meanwhile, and is saved as the user saw it.
  const whole = withChanges(kind, stored, stored, {...stored, ...wanted}, stamp);
  return withUnknownFields(KINDS[kind].schema.parse(whole), whole);
}
