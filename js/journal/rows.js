// A record is stored whole, as JSON. The columns beside it, and its timeline rows, come from its kind's description.
import {chunked} from '../utilities/lists';
import {dayOf, instantOf} from '../utilities/moments';
import {foldForSearch, joinFilled} from '../utilities/text';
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

const searchColumns = ({words = [], codes = []}) => [foldForSearch(joinFilled(words, ' ')), ` ${codes.join(' ')} `];

function timelineRows(kind, record, {day, instant, parentId}) {
  const {timeline, words, codes, passesOn} = KINDS[kind];
  if (!timeline && !words) return [];
  const own = searchColumns({words: words?.(record), codes: codes?.(record)});
  const passed = passesOn?.(record);
  // A row with no day is never listed. It lets a search find a doctor's appointments or a medication's doses.
  const place = [timeline ? day : '', instant, kind, record.id];
  const row = [...place, false, parentId, ...own, ...(passed ? searchColumns(passed) : [null, null])];
  const end = timeline?.end?.(record);
  if (!end || dayOf(end) <= day) return [row];
  const ended = searchColumns({...passed, codes: [...(passed?.codes ?? []), 'timeline.ended']});
  return [row, [dayOf(end), instantOf(end), kind, record.id, true, parentId, ...ended, null, null]];
}

function rowsOf(kind, record) {
  const description = KINDS[kind];
  const when = description.when?.(record) ?? record.createdAt;
  const day = dayOf(when);
  // Within its day, a record that has only a date sorts by when it was entered.
  const instant = instantOf(when === day ? record.createdAt : when);
  const parentId = record[description.parent?.field] ?? null;
  const lastDay = description.lastDay?.(record) ?? day;
  const topic = description.topic?.(record) ?? null;
  return {
    record: [[kind, record.id, JSON.stringify(record), day, lastDay, instant, parentId, topic]],
    timeline: timelineRows(kind, record, {day, instant, parentId}),
  };
}

export async function writeRecords(query, kind, records) {
  const rows = records.map(record => rowsOf(kind, record));
  const ids = records.map(({id}) => id);
  // No new row would replace that of an end that is taken back.
  if (KINDS[kind].timeline?.end) await deleteRows(query, 'timeline', kind, ids);
  for (const table of ['record', 'timeline']) {
    const own = rows.flatMap(row => row[table]);
    await replaceRows(query, table, own);
  }
}
