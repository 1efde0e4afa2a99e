// A version that a merge has overruled is kept for a while, since the other phone may yet say that its write was undone.
import {addDays, today} from '../../utilities/days';
import {parseRows} from '../reading';
import {replaceRows} from '../rows';

const DAYS_KEPT = 30;

export const keepOverruled = (query, kind, records) =>
  replaceRows(
    query,
    'overruled',
    records.map(record => [kind, record.id, JSON.stringify(record), today()]),
  );

export const readOverruled = async (query, kind, ids) =>
  ids.length === 0
    ? []
    : parseRows(
        await query('SELECT data FROM overruled WHERE kind = ? AND id IN (SELECT value FROM json_each(?))', [
          kind,
          JSON.stringify(ids),
        ]),
      );

export const forgetOldOverruled = query => query('DELETE FROM overruled WHERE day < ?', [addDays(today(), -DAYS_KEPT)]);
