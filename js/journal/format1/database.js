import {chunked} from '../../utilities/lists';
import {createPacer} from '../../utilities/pacing';
import {countRecords} from '../exchange/format';
import {KINDS} from '../kinds';
import {writeRecords} from '../rows';
import {upgradeRecords} from '.';
import {upgradeMedicationDrafts} from './medicationDrafts';

const RECORDS_A_STEP = 250;

async function readAll(query, pace, onProgress) {
  const records = Object.fromEntries(Object.keys(KINDS).map(kind => [kind, []]));
  const rowsAfter = position =>
    query('SELECT rowid AS position, kind, data FROM record WHERE rowid > ? ORDER BY rowid LIMIT 1000', [position]);
  for (let rows = await rowsAfter(0); rows.length > 0; rows = await rowsAfter(rows.at(-1).position)) {
    for (const {kind, data} of rows) records[kind].push(JSON.parse(data));
    onProgress(0);
    await pace();
  }
  return records;
}

/** Writes every record anew, with today's defaults, columns and search words. */
export async function upgradeDatabase({query}, onProgress) {
  const pace = createPacer();
  const records = await upgradeRecords(await readAll(query, pace, onProgress));
  const total = countRecords({records});
  await query('DELETE FROM record');
  await query('DELETE FROM timeline');
  let done = 0;
  for (const [kind, {schema}] of Object.entries(KINDS)) {
    for (const chunk of chunked(records[kind], RECORDS_A_STEP)) {
      const valid = chunk.map(record => schema.parse(record));
      await writeRecords(query, kind, valid);
      onProgress((done += chunk.length) / total);
      await pace();
    }
  }
  await upgradeMedicationDrafts(query);
}
