// The records and markers that the other phones have yet to hear of.
import {KINDS} from './kinds';
import {replaceRows} from './rows';

export const markUnsent = (query, kind, ids) =>
  replaceRows(
    query,
    'unsent (kind, id)',
    ids.map(id => [kind, id]),
  );

const selectUnsent = (query, without, columns, table) =>
  query(
    `SELECT ${columns} FROM unsent ${table ? `CROSS JOIN ${table} USING (kind, id)` : ''}
     WHERE kind NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(without)],
  );

/** `{count, through}`. Once they are in the cloud, hand `through` to `markSent`. */
export const countUnsent = async ({query}, without = []) =>
  (await selectUnsent(query, without, 'count(*) AS count, max(position) AS through'))[0];

/** `{contents, through}`, or null if all is sent. */
export const readUnsent = (journal, without = []) =>
  journal.transaction(async ({query}) => {
    const select = (columns, table) => selectUnsent(query, without, columns, table);
    const {through} = await countUnsent({query}, without);
    if (through === null) return null;
    const records = Object.fromEntries(Object.keys(KINDS).map(kind => [kind, []]));
    for (const {kind, data} of await select('kind, data', 'record')) records[kind].push(JSON.parse(data));
    const deletions = await select('kind, id, deleted_at AS deletedAt', 'deletion');
    return {contents: {records, deletions, undone: await select('kind, id, stamp', 'undone')}, through};
  });

export const markSent = (journal, through) =>
  journal.transaction(({query}) => query('DELETE FROM unsent WHERE position <= ?', [through]));
