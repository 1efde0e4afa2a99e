// What is kept of a deletion, and of a write that was undone: its instant, and none of its content.
import {replaceRows} from './rows';

const OF_IDS = 'kind = ? AND id IN (SELECT value FROM json_each(?))';

/** A marker stays when its record comes back, since that may be undone. These are the others. */
export const STANDING_DELETIONS = `SELECT kind, id, deleted_at AS deletedAt FROM deletion
  WHERE NOT EXISTS (SELECT 1 FROM record WHERE record.kind = deletion.kind AND record.id = deletion.id)`;

/** A function from an id to its `{deletedAt, undone}`: a moment or null, and a list of stamps. */
export async function readMarkers(query, kind, ids) {
  const values = [kind, JSON.stringify(ids)];
  const rows = await query(
    `SELECT id, deleted_at AS deletedAt, NULL AS stamp FROM deletion WHERE ${OF_IDS}
     UNION ALL SELECT id, NULL, stamp FROM undone WHERE ${OF_IDS}`,
    [...values, ...values],
  );
  const found = new Map();
  const markersOf = id => found.get(id) ?? {deletedAt: null, undone: []};
  for (const {id, deletedAt, stamp} of rows) {
    const markers = markersOf(id);
    found.set(id, deletedAt ? {...markers, deletedAt} : {...markers, undone: [...markers.undone, stamp]});
  }
  return markersOf;
}

/** `markers` are `{id, deletedAt, undone}`. */
export async function writeMarkers(query, kind, markers) {
  if (markers.length === 0) return;
  await query(`DELETE FROM deletion WHERE ${OF_IDS}`, [kind, JSON.stringify(markers.map(({id}) => id))]);
  const deletions = markers.flatMap(({id, deletedAt}) => (deletedAt ? [[kind, id, deletedAt]] : []));
  const stamps = markers.flatMap(({id, undone}) => undone.map(stamp => [kind, id, stamp]));
  await replaceRows(query, 'deletion', deletions);
  await replaceRows(query, 'undone', stamps);
}
