import {addDays} from '../utilities/days';
import {dayOf, instantOf} from '../utilities/moments';
import {kindsWhere} from './kinds';

export const DAYS_WITHOUT_COPY = 30;

// The health store keeps its own values.
const ENTERED = JSON.stringify(kindsWhere((_, kind) => kind !== 'healthSample'));

async function hasRecord({query}, condition, values) {
  const rows = await query(
    `SELECT 1 FROM record INDEXED BY record_by_day
     WHERE kind IN (SELECT value FROM json_each(?)) AND ${condition} LIMIT 1`,
    [ENTERED, ...values],
  );
  return rows.length > 0;
}

/** Whether entries have gone too long without an export or a working sync. */
export async function lacksCopy(journal, {noticeAcceptedAt, exportedAt, syncedAt, copyPutOffAt}, today) {
  const longAgo = addDays(today, -DAYS_WITHOUT_COPY);
  // One that lies ahead was taken from a wrong clock.
  const latestOf = moments =>
    moments
      .filter(moment => moment && dayOf(moment) <= addDays(today, 1))
      .sort()
      .at(-1) ?? '';
  if (dayOf(latestOf([noticeAcceptedAt, exportedAt, syncedAt, copyPutOffAt])) > longAgo) return false;
  const copiedAt = latestOf([exportedAt, syncedAt]);
  if (!copiedAt) return hasRecord(journal, 'day <= ?', [longAgo]);
  const isNewer = "day >= ? AND unixepoch(data ->> 'updatedAt') > ?";
  return hasRecord(journal, isNewer, [dayOf(copiedAt), instantOf(copiedAt) / 1000]);
}
