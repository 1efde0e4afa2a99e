import {chunked, grouped, indexedBy} from '../../utilities/lists';
import {instantOf} from '../../utilities/moments';
import {createPacer} from '../../utilities/pacing';
import {isDerived, isUntouched, settleMergedDoses} from '../doses/merge';
import {childKindsOf, KINDS} from '../kinds';
import {replaceRows} from '../rows';
import {stampAfter} from '../writing';
import {readDeletions} from './contents';
import {countRecords} from './format';
import {leadOver, outlives, unlinked, winsTie} from './precedence';

const RECORDS_A_STEP = 1000;
const idOf = ({id}) => id;
const kindOf = ({kind}) => kind;

/** What differs between the two uses of the merge. `despiteDeletion` gives the record to store, if any. */
const RULES = {
  restore: {
    winsTie: () => false,
    despiteDeletion: (kind, record, deletedAt) => ({...record, updatedAt: stampAfter(record.updatedAt, deletedAt)}),
    survives: () => true,
  },
  sync: {
    winsTie,
    despiteDeletion: (kind, record, deletedAt) => (outlives(kind, record, deletedAt) ? record : null),
    survives: outlives,
  },
};

async function parentIdsFor({writer}, {parent}) {
  if (!parent) return null;
  const rows = await writer.query('SELECT id FROM record WHERE kind IN (SELECT value FROM json_each(?))', [
    JSON.stringify(parent.kinds),
  ]);
  return new Set(rows.map(idOf));
}

function versionToStore({rules}, kind, record, stored, deletion) {
  if (kind === 'doseEvent' && isDerived(record)) return null;
  if (!stored) return deletion ? rules.despiteDeletion(kind, record, deletion.deletedAt) : record;
  const lead = leadOver(kind, record, stored);
  return lead > 0 || (lead === 0 && rules.winsTie(record, stored)) ? record : null;
}

async function mergeRecords(merge, kind, records, ownDeletions) {
  const {writer} = merge;
  const {parent, files} = KINDS[kind];
  const parentIds = await parentIdsFor(merge, KINDS[kind]);
  const isOrphan = record => parent && record[parent.field] !== null && !parentIds.has(record[parent.field]);

  for (const chunk of chunked(records, RECORDS_A_STEP)) {
    const storedById = indexedBy(await writer.getMany(kind, chunk.map(idOf)), idOf);
    const winners = [];
    for (const record of chunk) {
      const stored = storedById.get(record.id);
      const version = versionToStore(merge, kind, record, stored, ownDeletions.get(record.id));
      if (!version) continue;
      if (isOrphan(version) && !parent.whenGone) {
        merge.orphans++;
        continue;
      }
      winners.push(isOrphan(version) ? unlinked(version, parent.whenGone) : version);
      merge.written.push({kind, record: version, isNew: !stored});
      if (stored && files) merge.formerPictures.push(...files(stored));
    }
    await writer.put(kind, winners);
    await merge.advance(chunk.length);
  }
}

/** Orphans leave no marker: if a later edit brings their parent back, they come back with it. */
async function dropWithChildren(writer, kind, records) {
  if (records.length === 0) return;
  await writer.drop(kind, records);
  for (const childKind of childKindsOf(kind)) {
    const children = await writer.list(childKind, {parentIds: records.map(idOf)});
    const {whenGone} = KINDS[childKind].parent;
    const unlink = child => unlinked(child, whenGone);
    await (whenGone ? writer.put(childKind, children.map(unlink)) : dropWithChildren(writer, childKind, children));
  }
}

async function mergeDeletions({writer, rules}, kind, deletions, ownDeletions) {
  const isNews = ({id, deletedAt}) =>
    !ownDeletions.has(id) || instantOf(deletedAt) > instantOf(ownDeletions.get(id).deletedAt);
  const news = indexedBy(deletions.filter(isNews), idOf);
  if (news.size === 0) return;
  const doomed = [];
  for (const record of await writer.getMany(kind, [...news.keys()])) {
    if (rules.survives(kind, record, news.get(record.id).deletedAt)) news.delete(record.id);
    else doomed.push(record);
  }
  await dropWithChildren(writer, kind, doomed);
  const rows = Array.from(news.values(), ({id, deletedAt}) => [kind, id, deletedAt]);
  await replaceRows(writer.query, 'deletion', rows);
}

/** Lets the schedules take out generated doses that they do not hold, and gives what is left of the merge's writes. */
async function settle({writer, written}) {
  const doses = written.filter(({kind}) => kind === 'doseEvent').map(({record}) => record);
  await settleMergedDoses(writer, doses);
  const unsure = doses.filter(isUntouched).map(idOf);
  const gone = new Set(unsure);
  for (const {id} of await writer.getMany('doseEvent', unsure)) gone.delete(id);
  return written.filter(({kind, record}) => kind !== 'doseEvent' || !gone.has(record.id));
}

/**
 * Merges what `readExport` gave, in one transaction. A restore deletes nothing and brings deleted records back;
 * with `as: 'sync'`, deletions count. Resolves to the numbers `{added, changed, orphans}`, and to `formerPictures`,
 * the names that the changed records held before.
 */
export const mergeInto = (journal, contents, {as = 'restore', onProgress = () => {}, beforeCommit} = {}) =>
  journal.transaction(async writer => {
    const total = countRecords(contents);
    const pace = createPacer();
    let done = 0;
    const merge = {
      writer,
      rules: RULES[as],
      written: [],
      orphans: 0,
      formerPictures: [],
      advance(count) {
        onProgress((done += count) / total);
        return pace();
      },
    };
    const deletions = grouped(contents.deletions, kindOf);
    const ownDeletions = grouped(await readDeletions(writer), kindOf);
    // Parents come first, so each child finds its own as the merge leaves it.
    for (const kind of Object.keys(KINDS)) {
      const records = contents.records[kind];
      const own = indexedBy(ownDeletions.get(kind) ?? [], idOf);
      if (records.length > 0) await mergeRecords(merge, kind, records, own);
      await mergeDeletions(merge, kind, deletions.get(kind) ?? [], own);
    }
    const written = await settle(merge);
    await beforeCommit?.();
    const added = written.filter(({isNew}) => isNew).length;
    return {added, changed: written.length - added, orphans: merge.orphans, formerPictures: merge.formerPictures};
  });
