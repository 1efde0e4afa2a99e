// A restore brings back what this journal has deleted.
import {instantOf, momentOf} from '../../utilities/moments';
import {KINDS} from '../kinds';
import {STANDING_DELETIONS} from '../markers';
import {partsOf, recordOf, RESTORED, stampAfter, stampsOf} from './parts';
import {validOrNull} from './versions';

/** The deleted records that restoring these contents brings back, parents first, as `{kind, record, deletedAt}`. */
export async function readReturning(reader, {records}) {
  const rows = await reader.query(STANDING_DELETIONS);
  const deleted = new Map(rows.map(({kind, id, deletedAt}) => [`${kind} ${id}`, deletedAt]));
  const returning = [];
  if (deleted.size === 0) return returning;
  for (const [kind, {parent, returnsOnlyWithParent}] of Object.entries(KINDS)) {
    for (const record of records[kind] ?? []) {
      const deletedAt = deleted.get(`${kind} ${record.id}`);
      const hasItsParent = () => returning.some(other => other.record.id === record[parent.field]);
      if (deletedAt && (!returnsOnlyWithParent || hasItsParent())) returning.push({kind, record, deletedAt});
    }
  }
  return returning;
}

/** The record stamped so that it outlives its deletion on every phone. Its fields keep their own stamps. */
export function broughtBack(kind, record, deletedAt) {
  const stamp = stampAfter([...stampsOf(record), instantOf(deletedAt)]);
  const parts = partsOf(kind, record).set(RESTORED, {values: {}, stamp});
  return validOrNull(kind, recordOf(kind, parts, record, [momentOf(stamp)]));
}
