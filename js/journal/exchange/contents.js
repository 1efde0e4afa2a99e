import {chunked} from '../../utilities/lists';
import {createPacer} from '../../utilities/pacing';
import {KINDS, kindsWhere} from '../kinds';
import {STANDING_DELETIONS} from '../markers';
import {parseRows} from '../reading';
import {pictureNamesIn} from './format';

const ROWS_A_PAGE = 500;
const ALL_DELETIONS = 'SELECT kind, id, deleted_at AS deletedAt FROM deletion';

/** A kind's rows, oldest first, in pages. */
async function readPages({query}, kind, pace) {
  const pages = [];
  const rowsAfter = ({day, instant, position}) =>
    query(
      `SELECT day, instant, rowid AS position, data FROM record INDEXED BY record_by_day
       WHERE kind = ? AND (day, instant, rowid) > (?, ?, ?) ORDER BY day, instant, rowid LIMIT ${ROWS_A_PAGE}`,
      [kind, day, instant, position],
    );
  do {
    pages.push(await rowsAfter(pages.at(-1)?.at(-1) ?? {day: '', instant: 0, position: 0}));
    await pace();
  } while (pages.at(-1).length === ROWS_A_PAGE);
  return pages;
}

/**
 * The whole journal at one instant, as `{records, deletions, undone}`. The kinds in `without` come empty.
 * With `allMarkers`, the deletions of records that have come back are among them.
 */
export async function readContents(journal, {without = [], allMarkers = false} = {}) {
  const pace = createPacer();
  const isWanted = kind => !without.includes(kind);
  const pages = {};
  const markers = await journal.transaction(async reader => {
    for (const kind of Object.keys(KINDS)) pages[kind] = isWanted(kind) ? await readPages(reader, kind, pace) : [];
    const select = async sql => (await reader.query(sql)).filter(({kind}) => isWanted(kind));
    return {
      deletions: await select(allMarkers ? ALL_DELETIONS : STANDING_DELETIONS),
      undone: await select('SELECT kind, id, stamp FROM undone'),
    };
  });

  // After the transaction, for which the screens wait.
  const records = {};
  for (const kind of Object.keys(KINDS)) {
    records[kind] = [];
    for (const rows of pages[kind].splice(0)) {
      records[kind].push(...parseRows(rows));
      await pace();
    }
  }
  return {records, ...markers};
}

export const readPictureNames = async journal =>
  pictureNamesIn(await readContents(journal, {without: kindsWhere(({files}) => !files)}));

/** The contents without the records that this journal holds exactly so. */
export async function withoutStored({query}, contents) {
  const pace = createPacer();
  const records = {};
  for (const [kind, list] of Object.entries(contents.records)) {
    records[kind] = [];
    for (const chunk of chunked(list, ROWS_A_PAGE)) {
      const ids = JSON.stringify(chunk.map(({id}) => id));
      const rows = await query('SELECT data FROM record WHERE kind = ? AND id IN (SELECT value FROM json_each(?))', [
        kind,
        ids,
      ]);
      const stored = new Set(rows.map(({data}) => data));
      records[kind].push(...chunk.filter(record => !stored.has(JSON.stringify(record))));
      await pace();
    }
  }
  return {...contents, records};
}
