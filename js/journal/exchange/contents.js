import {createPacer} from '../../utilities/pacing';
import {KINDS, kindsWhere} from '../kinds';
import {STANDING_DELETIONS} from '../markers';
import {pictureNamesIn} from './format';

async function readRecords(reader, kinds) {
  const records = {};
  const pace = createPacer();
  for (const kind of kinds) {
    records[kind] = await reader.list(kind);
    await pace();
  }
  return records;
}

/** The whole journal at one instant, as `{records, deletions, undone}`. The kinds in `without` come empty. */
export const readContents = (journal, without = []) =>
  journal.transaction(async reader => {
    const isWanted = kind => !without.includes(kind);
    const records = await readRecords(reader, Object.keys(KINDS).filter(isWanted));
    for (const kind of without) records[kind] = [];
    const markers = async sql => (await reader.query(sql)).filter(({kind}) => isWanted(kind));
    return {
      records,
      deletions: await markers(STANDING_DELETIONS),
      undone: await markers('SELECT kind, id, stamp FROM undone'),
    };
  });

export async function readPictureNames(journal) {
  const kinds = kindsWhere(({files}) => files);
  return pictureNamesIn({records: await readRecords(journal, kinds)});
}

/** A short text that changes with the contents, since every write makes a stamp later. Far quicker than reading them. */
export async function readFingerprint(journal, without) {
  const summaryOf = (table, stamp, size) =>
    `(SELECT count(*) || ' ' || total(round(unixepoch(${stamp}, 'subsec') * 1000) % 1000000007 + ${size}) FROM ${table}
      WHERE kind NOT IN (SELECT value FROM json_each(?)))`;
  const [{records, deletions}] = await journal.query(
    `SELECT ${summaryOf('record', "data ->> 'updatedAt'", 'length(data)')} AS records,
            ${summaryOf('deletion', 'deleted_at', 0)} AS deletions`,
    [JSON.stringify(without), JSON.stringify(without)],
  );
  return `${records} ${deletions}`;
}
