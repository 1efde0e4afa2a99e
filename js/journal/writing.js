import {instantOf, momentOf, now} from '../utilities/moments';
import {draftKey} from './drafts';
import {childKindsOf, KINDS} from './kinds';
import {createReader} from './reading';
import {deleteRows, replaceRows, writeRecords} from './rows';

/** Now, or just after the given stamps if the clock has gone back. */
export const stampAfter = (...stamps) =>
  momentOf(Math.max(Date.now(), ...stamps.filter(Boolean).map(stamp => instantOf(stamp) + 1)));

const withoutUndefined = values =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

/** The repository inside a transaction. What it touches is noted in `change`. */
export function createWriter(query, newId, change) {
  const reader = createReader(query);

  /** Stores whole records, with their stamps as they are. */
  async function put(kind, records) {
    const valid = records.map(record => KINDS[kind].schema.parse(record));
    if (valid.length === 0) return valid;
    await writeRecords(query, kind, valid);
    await deleteRows(
      query,
      'deletion',
      kind,
      valid.map(record => record.id),
    );
    change.kinds.add(kind);
    return valid;
  }

  /** Creates a record, or changes the given fields of the one that has this id or natural key. */
  async function save(kind, values) {
    const id = values.id ?? KINDS[kind].naturalId?.(values) ?? newId();
    const stored = await reader.get(kind, id);
    const [deletion] = stored
      ? []
      : await query('SELECT deleted_at FROM deletion WHERE kind = ? AND id = ?', [kind, id]);
    const updatedAt = stampAfter(stored?.updatedAt, deletion?.deleted_at);
    const [saved] = await put(kind, [{createdAt: now(), ...stored, ...withoutUndefined(values), id, updatedAt}]);
    change.droppedFiles.push(...filesOf(kind, stored).filter(file => !filesOf(kind, saved).includes(file)));
    return saved;
  }

  /** Takes records out and leaves no marker, so no other device hears of it. */
  async function drop(kind, records) {
    if (records.length === 0) return;
    const ids = records.map(record => record.id);
    await deleteRows(query, 'record', kind, ids);
    await deleteRows(query, 'timeline', kind, ids);
    const drafts = JSON.stringify(ids.map(id => draftKey(kind, id)));
    await query('DELETE FROM local_value WHERE key IN (SELECT value FROM json_each(?))', [drafts]);
    change.kinds.add(kind);
    change.droppedFiles.push(...records.flatMap(record => filesOf(kind, record)));
  }

  async function removeRecords(kind, records) {
    if (records.length === 0) return;
    await drop(kind, records);
    for (const childKind of childKindsOf(kind)) {
      const children = await reader.list(childKind, {parentIds: records.map(record => record.id)});
      const {whenGone} = KINDS[childKind].parent;
      if (whenGone) for (const {id} of children) await save(childKind, {id, ...whenGone});
      else await removeRecords(childKind, children);
    }
  }

  return {
    ...reader,
    put,
    save,
    drop,
    /** Deletes a record, and deletes or unlinks those that belong to it. */
    async remove(kind, id) {
      const record = await reader.get(kind, id);
      if (!record) return;
      // Its children get no marker: if a later edit on another phone brings it back, they must come back with it.
      await replaceRows(query, 'deletion', [[kind, id, stampAfter(record.updatedAt)]]);
      await removeRecords(kind, [record]);
    },
    /** Null removes the value. */
    async setLocal(key, value) {
      if (value === null) await query('DELETE FROM local_value WHERE key = ?', [key]);
      else await replaceRows(query, 'local_value', [[key, JSON.stringify(value)]]);
    },
  };
}

const filesOf = (kind, record) => (record && KINDS[kind].files?.(record)) ?? [];
