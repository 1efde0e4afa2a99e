// The one merge, for a restore, a sync and Undo. It knows no particular kind of record.
import {chunked, grouped, idOf, indexedBy, unique} from '../../utilities/lists';
import {instantOf} from '../../utilities/moments';
import {createPacer} from '../../utilities/pacing';
import {countRecords} from '../exchange/format';
import {childKindsOf, KINDS} from '../kinds';
import {readMarkers, writeMarkers} from '../markers';
import {markUnsent} from '../unsent';
import {forgetOldOverruled, keepOverruled, readOverruled} from './overruled';
import {broughtBack, readReturning} from './returning';
import {mergeVersions} from './versions';

const RECORDS_A_STEP = 250;
const isSame = (one, other) => one === other || JSON.stringify(one) === JSON.stringify(other);

/** The latest deletion that was not undone counts. */
function joinedMarkers(own, deletions = [], takenBack = []) {
  const undone = unique([...own.undone, ...takenBack.map(({stamp}) => stamp)]);
  const [deletedAt = null] = [own, ...deletions]
    .map(marker => marker.deletedAt)
    .filter(moment => moment && !undone.includes(instantOf(moment)))
    .sort((one, other) => instantOf(other) - instantOf(one));
  return {deletedAt, undone};
}

/** For each id: its `stored` record, the versions that `came`, its `markers`, and whether those are news. */
async function readCases({writer, as}, kind, ids, incoming) {
  const storedById = indexedBy(await writer.getMany(kind, ids), idOf);
  const markersOf = await readMarkers(writer.query, kind, ids);
  return ids.map(id => {
    const [stored, own, came = []] = [storedById.get(id), markersOf(id), incoming.records.get(id)];
    // A restore takes nothing away.
    const isSafe = as === 'restore' && (stored || came.length > 0);
    const markers = isSafe ? own : joinedMarkers(own, incoming.deletions.get(id), incoming.undone.get(id));
    return {id, stored, came, markers, hasNewMarker: !isSame(markers, own)};
  });
}

/** The record that stands after the merge, or null, before its parent has a say. */
function survivorOf({as, returning}, kind, {id, stored, came, markers: {deletedAt, undone}}, overruled = []) {
  const versions = [stored, ...came.filter(record => !stored || !isSame(record, stored)), ...overruled];
  const merged = mergeVersions(kind, versions.filter(Boolean), {undone, preferred: as === 'restore' && stored});
  if (!merged || !deletedAt || instantOf(merged.updatedAt) > instantOf(deletedAt)) return merged;
  return returning.has(`${kind} ${id}`) ? broughtBack(kind, merged, deletedAt) : null;
}

/** A function that says whether a record's parent has ever been deleted or undone. */
async function readMarkedParents({query}, kind, records) {
  const {kinds = [], field} = KINDS[kind].parent ?? {};
  const ids = unique(records.map(record => record[field]));
  const found = [];
  for (const parentKind of kinds) found.push(await readMarkers(query, parentKind, ids));
  const isMarked = ({deletedAt, undone}) => deletedAt !== null || undone.length > 0;
  return record => found.some(markersOf => isMarked(markersOf(record[field])));
}

/** Of what a sync brought, only that goes out again which the other phones cannot have worked out for themselves. */
async function passOn(writer, kind, cases, hasMarkedParent) {
  const standing = cases.filter(({kept}) => kept);
  const isNews = ({merged, came, isWritten, hasNewMarker}) =>
    (isWritten && hasMarkedParent(merged)) || ((isWritten || hasNewMarker) && !isSame(merged, came[0]));
  await markUnsent(writer.query, kind, standing.filter(isNews).map(idOf));
  // Whoever deleted a record that lives on here has dropped its children too.
  const parentIds = standing.filter(({hasNewMarker}) => hasNewMarker).map(idOf);
  for (const childKind of parentIds.length > 0 ? childKindsOf(kind) : []) {
    await markUnsent(writer.query, childKind, (await writer.list(childKind, {parentIds})).map(idOf));
  }
}

async function mergeStep(merge, kind, ids, incoming) {
  const {writer, as, outcome} = merge;
  const {query} = writer;
  const cases = await readCases(merge, kind, ids, incoming);
  const marked = cases.filter(({hasNewMarker}) => hasNewMarker);
  const overruled = grouped(await readOverruled(query, kind, marked.map(idOf)), idOf);
  for (const one of cases) one.merged = survivorOf(merge, kind, one, overruled.get(one.id));

  const survivors = cases.flatMap(({merged}) => merged ?? []);
  const underParent = await writer.underParents(kind, survivors);
  const hasMarkedParent = as === 'sync' ? await readMarkedParents(writer, kind, survivors) : () => false;
  for (const one of cases) {
    one.kept = one.merged && underParent(one.merged);
    one.isWritten = Boolean(one.kept) && !(one.stored && isSame(one.kept, one.stored));
    if (one.kept !== one.merged && !hasMarkedParent(one.merged)) outcome[one.kept ? 'unlinked' : 'orphans']++;
  }

  const written = cases.filter(({isWritten}) => isWritten);
  const earlier = written.flatMap(({stored}) => stored ?? []);
  const gone = cases.flatMap(({stored, kept}) => (stored && !kept ? stored : []));
  const newMarkers = marked.map(({id, markers}) => ({id, ...markers}));
  const records = written.map(({kept}) => kept);
  await writeMarkers(query, kind, newMarkers);
  await writer.store(kind, records, earlier);
  await writer.drop(kind, gone);
  if (as !== 'undo') await keepOverruled(query, kind, earlier);
  if (as === 'sync') await passOn(writer, kind, cases, hasMarkedParent);
  else await markUnsent(query, kind, [...written, ...marked].map(idOf));

  const valuesOf = ({createdAt, updatedAt, stamps, ...values}) => values;
  outcome.added += written.length - earlier.length;
  outcome.changed += written.filter(({stored, kept}) => stored && !isSame(valuesOf(stored), valuesOf(kept))).length;
}

async function asStored(reader, contents, isRestore) {
  const records = {...contents.records};
  for (const {fromFile} of Object.values(KINDS)) Object.assign(records, await fromFile?.(reader, records, isRestore));
  return {...contents, records};
}

/**
 * Merges contents, as `readExport` gives them, in one transaction. `as` is 'restore', which deletes nothing and brings
 * deleted records back, or 'sync' or 'undo', in which the markers count. Resolves to how many records were `added`
 * and `changed`, and how many lack their parent: `orphans` were left out, and `unlinked` ones kept. A sync counts
 * those only while their parent may yet arrive, and the same contents should then be merged again.
 */
export const mergeInto = (journal, read, {as = 'restore', onProgress = () => {}} = {}) =>
  journal.transaction(async writer => {
    const contents = await asStored(writer, read, as === 'restore');
    const returning = as === 'restore' ? await readReturning(writer, contents) : [];
    const outcome = {added: 0, changed: 0, orphans: 0, unlinked: 0};
    const merge = {writer, as, outcome, returning: new Set(returning.map(({kind, record}) => `${kind} ${record.id}`))};
    const [deletions, undone] = [contents.deletions, contents.undone].map(all => grouped(all, ({kind}) => kind));
    const total = countRecords(contents) + contents.deletions.length + contents.undone.length;
    const pace = createPacer();
    let done = 0;
    // Parents come first, so each child finds its own as the merge leaves it.
    for (const kind of Object.keys(KINDS)) {
      const incoming = {
        records: grouped(contents.records[kind] ?? [], idOf),
        deletions: grouped(deletions.get(kind) ?? [], idOf),
        undone: grouped(undone.get(kind) ?? [], idOf),
      };
      for (const ids of chunked(unique(Object.values(incoming).flatMap(byId => [...byId.keys()])), RECORDS_A_STEP)) {
        await mergeStep(merge, kind, ids, incoming);
        onProgress((done += ids.length) / total);
        await pace();
      }
    }
    for (const {kind, record, deletedAt} of returning) {
      const returned = KINDS[kind].onReturn && (await writer.get(kind, record.id));
      if (returned) await KINDS[kind].onReturn(writer, returned, deletedAt);
    }
    await forgetOldOverruled(writer.query);
    return outcome;
  });
