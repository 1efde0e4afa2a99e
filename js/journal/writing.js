import {idOf, indexedBy} from '../utilities/lists';
import {instantOf, momentOf} from '../utilities/moments';
import {draftKey, readDraftKeysUnder} from './drafts';
import {childKindsOf, KINDS} from './kinds';
import {readMarkers, writeMarkers} from './markers';
import {editedVersion, firstVersion, withValues} from './merging/edits';
import {stampAfter, stampsOf} from './merging/parts';
import {problem} from './problems';
import {createReader} from './reading';
import {deleteRows, replaceRows, writeRecords} from './rows';
import {markUnsent} from './unsent';

const filesOf = (kind, record) => (record && KINDS[kind].files?.(record)) ?? [];

/** The repository inside a transaction. What it touches is noted in its `change`. */
export function createWriter(query, newId) {
  const change = {kinds: new Set(), localKeys: new Set(), droppedFiles: []};
  const reader = createReader(query);
  /** The user's writes, as `{kind, id, stamp}`, and the versions that they replaced, as `{kind, record}`. */
  const log = {writes: [], replaced: []};
  const editing = new Map();

  async function nextWritesTo(kind, ids) {
    const storedById = indexedBy(await reader.getMany(kind, ids), idOf);
    const markersOf = await readMarkers(query, kind, ids);
    return ids.map(id => {
      const stored = storedById.get(id) ?? null;
      const {deletedAt, undone} = markersOf(id);
      const stamp = stampAfter([...stampsOf(stored), ...undone, ...(deletedAt ? [instantOf(deletedAt)] : [])]);
      return {id, stored, deletedAt, stamp};
    });
  }

  async function noteWrites(kind, writes) {
    for (const {id, stamp} of writes) log.writes.push({kind, id, stamp});
    await markUnsent(query, kind, writes.map(idOf));
  }

  /** Stores records that have passed their schema, as they are, in the place of their `earlier` versions. */
  async function store(kind, records, earlier = []) {
    if (records.length === 0) return;
    await writeRecords(query, kind, records);
    const kept = new Set(records.flatMap(record => filesOf(kind, record)));
    for (const record of earlier) {
      log.replaced.push({kind, record});
      change.droppedFiles.push(...filesOf(kind, record).filter(file => !kept.has(file)));
    }
    change.kinds.add(kind);
  }

  function versionAfter(kind, {id, stored, deletedAt, stamp}, values) {
    const {seen = stored} = editing.get(`${kind} ${id}`) ?? {};
    if (seen && !stored) throw new Error(problem('editor.deletedMeanwhile'));
    const wanted = withValues(kind, seen, {...values, id});
    return stored ? editedVersion(kind, stored, seen, wanted, stamp) : firstVersion(kind, wanted, stamp, deletedAt);
  }

  /** Saves several different records, in as few statements as one. */
  async function saveAll(kind, list) {
    const ids = list.map(values => values.id ?? KINDS[kind].naturalId?.(values) ?? newId());
    const writes = await nextWritesTo(kind, ids);
    const versions = writes.map((write, index) => versionAfter(kind, write, list[index]));
    const saved = versions.map(await underParents(kind, versions));
    if (saved.includes(null)) throw new Error(problem('editor.deletedMeanwhile'));
    const isChanged = (_, index) => versions[index] !== writes[index].stored;
    const made = writes.filter(isChanged);
    const earlier = made.flatMap(({stored}) => stored ?? []);
    await store(kind, saved.filter(isChanged), earlier);
    await noteWrites(kind, made);
    return saved;
  }

  /** A function that gives each of `records` as its parent leaves it: the same, unlinked, or null. */
  async function underParents(kind, records) {
    const {kinds, field, whenGone} = KINDS[kind].parent ?? {};
    const ids = records.map(record => record[field]).filter(Boolean);
    if (ids.length === 0) return record => record;
    const rows = await query(
      'SELECT id FROM record WHERE kind IN (SELECT value FROM json_each(?)) AND id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(kinds), JSON.stringify(ids)],
    );
    const present = new Set(rows.map(({id}) => id));
    // Unlinking leaves the stamps alone. So it beats no edit, and the link returns with its parent.
    return record =>
      record[field] === null || present.has(record[field]) ? record : whenGone ? {...record, ...whenGone} : null;
  }

  async function removeLocal(keys) {
    await query('DELETE FROM local_value WHERE key IN (SELECT value FROM json_each(?))', [JSON.stringify(keys)]);
    keys.forEach(key => change.localKeys.add(key));
  }

  /** Takes records out, and deletes or unlinks their children. Those get no marker: they return with their parent. */
  async function drop(kind, records) {
    if (records.length === 0) return;
    const ids = records.map(idOf);
    for (const table of ['record', 'timeline', 'overruled']) await deleteRows(query, table, kind, ids);
    await removeLocal(ids.map(id => draftKey(kind, id)));
    for (const record of records) {
      log.replaced.push({kind, record});
      change.droppedFiles.push(...filesOf(kind, record));
    }
    change.kinds.add(kind);
    for (const childKind of childKindsOf(kind)) {
      await removeLocal(await readDraftKeysUnder(reader, childKind, ids));
      const children = await reader.list(childKind, {parentIds: ids});
      const left = children.map(await underParents(childKind, children)).filter(Boolean);
      await (left.length > 0 ? store(childKind, left, children) : drop(childKind, children));
    }
  }

  return {
    ...reader,
    change,
    log,
    /** Creates a record, or changes the given fields of the one that has this id or natural key. */
    save: async (kind, values) => (await saveAll(kind, [values]))[0],
    saveAll,
    store,
    drop,
    underParents,
    /** From here on, saving this record writes only what differs from `seen`: the version, or null, that an editor showed. */
    editFrom: (kind, id, seen) => void editing.set(`${kind} ${id}`, {seen}),
    /** Deletes a record, and deletes or unlinks those that belong to it. */
    async remove(kind, id) {
      const [{stored, stamp}] = await nextWritesTo(kind, [id]);
      if (!stored) return;
      await writeMarkers(query, kind, [{id, deletedAt: momentOf(stamp), undone: []}]);
      await drop(kind, [stored]);
      await noteWrites(kind, [{id, stamp}]);
    },
    /** Null removes the value. */
    async setLocal(key, value) {
      if (value === null) return removeLocal([key]);
      change.localKeys.add(key);
      return replaceRows(query, 'local_value', [[key, JSON.stringify(value)]]);
    },
  };
}
