import {grouped} from '../utilities/lists';

// Undo is a merge: of the earlier versions, and of markers that take back these writes and nobody else's.
async function takeBack(journal, {writes, replaced}) {
  const {mergeInto} = await import('./merging/merge');
  const byKind = [...grouped(replaced, ({kind}) => kind)];
  const records = Object.fromEntries(byKind.map(([kind, own]) => [kind, own.map(({record}) => record)]));
  await mergeInto(journal, {records, deletions: [], undone: writes}, {as: 'undo'});
}

/** Runs `work` as a transaction. Gives its `result`, and `undo`, which takes back all that it saved and removed. */
export const withUndo = (journal, work) =>
  journal.transaction(async writer => ({result: await work(writer), undo: () => takeBack(journal, writer.log)}));

export async function saveWithUndo(journal, kind, values) {
  const {result: record, undo} = await withUndo(journal, writer => writer.save(kind, values));
  return {record, undo};
}
