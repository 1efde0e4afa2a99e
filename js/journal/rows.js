// A record is stored whole, as JSON. The columns beside it, and its timeline row, come from its kind's description.
import {chunked} from '../utilities/lists';
import {dayOf, instantOf} from '../utilities/moments';
import {fold, joinFilled} from '../utilities/text';
import {KINDS} from './kinds';

const ROWS_A_STATEMENT = 1000;

export async function replaceRows(query, table, rows) {
  for (const chunk of chunked(rows, ROWS_A_STATEMENT)) {
    // One bound text, since binding each value costs more than storing it.
    const columns = chunk[0].map((_, index) => `value ->> ${index}`);
    await query(`INSERT OR REPLACE INTO ${table} SELECT ${columns} FROM jsonb_each(?)`, [JSON.stringify(chunk)]);
  }
}

export const deleteRows = (query, table, kind, ids) =>
  query(`DELETE FROM ${table} WHERE kind = ? AND id IN (SELECT value FROM json_each(?))`, [kind, JSON.stringify(ids)]);

function rowsOf(kind, record) {
  const description = KINDS[kind];
  const when = description.when?.(record) ?? record.createdAt;
  const day = dayOf(when);
  // Within its day, a record that has only a date sorts by when it was entered.
  const instant = instantOf(when === day ? record.createdAt : when);
  const parentId = record[description.parent?.field] ?? null;
  const lastDay = description.lastDay?.(record) ?? day;
  const topic = description.topic?.(record) ?? null;
  const words = fold(joinFilled(description.words?.(record) ?? [], ' '));
  const codes = ` ${(description.codes?.(record) ?? []).join(' ')} `;
  return {
    record: [kind, record.id, JSON.stringify(record), day, lastDay, instant, parentId, topic],
    // A row with no day is never listed. It lets a search find a doctor's appointments or a medication's doses.
    timeline: [description.timeline ? day : '', instant, kind, record.id, parentId, words, codes],
  };
}

export async function writeRecords(query, kind, records) {
  const rows = records.map(record => rowsOf(kind, record));
  const isSearched = KINDS[kind].timeline || KINDS[kind].words;
  for (const table of isSearched ? ['record', 'timeline'] : ['record']) {
    await replaceRows(
      query,
      table,
      rows.map(row => row[table]),
    );
  }
}
