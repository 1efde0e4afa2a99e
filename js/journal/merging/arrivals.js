// Files from other phones come late and in any order, so a child may come before its parent, or before its return.
import {unique} from '../../utilities/lists';
import {childKindsOf, KINDS, kindsWhere} from '../kinds';
import {readMarkers} from '../markers';
import {mergeInto} from './merge';

const joined = files => ({
  records: Object.fromEntries(Object.keys(KINDS).map(kind => [kind, files.flatMap(({records}) => records[kind])])),
  deletions: files.flatMap(({deletions}) => deletions),
  undone: files.flatMap(({undone}) => undone),
});

/** Those of the records that can have children and are deleted or undone here, as `{kind, id}`. */
async function readGoneParents(writer, {records}) {
  const gone = [];
  for (const kind of kindsWhere((_, one) => records[one].length > 0 && childKindsOf(one).length > 0)) {
    const ids = unique(records[kind].map(({id}) => id));
    const markersOf = await readMarkers(writer.query, kind, ids);
    for (const id of ids) {
      const {deletedAt, undone} = markersOf(id);
      if ((deletedAt || undone.length > 0) && !(await writer.get(kind, id))) gone.push({kind, id});
    }
  }
  return gone;
}

async function lacksParent(writer, {records}) {
  for (const [kind, list] of Object.entries(records)) {
    const underParent = await writer.underParents(kind, list);
    if (list.some(record => underParent(record) !== record)) return true;
  }
  return false;
}

/**
 * Merges the contents of one phone's `files`, newest first, as one. Gives how many records were `added`, the files that
 * are `waiting` for a parent and must be merged again, and whether a parent has come back from deletion.
 */
export async function mergeArrivals(writer, files) {
  const contents = joined(files);
  const gone = await readGoneParents(writer, contents);
  const {added, orphans, unlinked} = await mergeInto({transaction: work => work(writer)}, contents, {as: 'sync'});

  const waiting = [];
  for (const file of orphans + unlinked > 0 ? files : []) if (await lacksParent(writer, file)) waiting.push(file);
  let hasReturnedParent = false;
  for (const {kind, id} of gone) hasReturnedParent ||= (await writer.get(kind, id)) !== null;
  return {added, waiting, hasReturnedParent};
}
