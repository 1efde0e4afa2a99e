import {addDays, earlierDay, OPEN_END} from '../utilities/days';
import {grouped} from '../utilities/lists';
import {withParents} from './entries';
import {KINDS, kindsWhere} from './kinds';
import {searchCondition} from './search';

const PAGE_ROWS = 8;
const quoted = kinds => kinds.map(kind => `'${kind}'`).join(',');

function conditionFor({types = [], search = '', labels}) {
  const conditions = [];
  if (types.length > 0) {
    conditions.push({sql: `kind IN (${quoted(kindsWhere(({timeline}) => types.includes(timeline?.type)))})`});
  }
  const pastOnly = kindsWhere(({timeline}) => timeline?.pastOnly);
  conditions.push({sql: `(instant <= ? OR kind NOT IN (${quoted(pastOnly)}))`, values: [Date.now()]});
  if (search.trim()) conditions.push(searchCondition(search, labels));
  return {sql: conditions.map(({sql}) => sql).join(' AND '), values: conditions.flatMap(({values = []}) => values)};
}

/** A symptom or course belongs to every range that it overlaps, so the last page ends with those that began earlier. */
const rowsLastingInto = (journal, from, {sql, values}) =>
  journal.query(
    `SELECT day, instant, kind, id FROM timeline WHERE (kind, id) IN (
       SELECT kind, id FROM record INDEXED BY record_by_last_day
       WHERE kind IN (${quoted(kindsWhere(({timeline, lastDay}) => timeline && lastDay))}) AND last_day >= ? AND day < ?
     ) AND ${sql} ORDER BY day DESC, instant DESC`,
    [from, from, ...values],
  );

async function entriesOf(journal, rows) {
  const byKind = await Promise.all(
    [...grouped(rows, row => row.kind)].map(async ([kind, own]) => {
      const records = await journal.getMany(
        kind,
        own.map(row => row.id),
      );
      return (await withParents(journal, kind, records)).map(entry => [`${kind} ${entry.record.id}`, entry]);
    }),
  );
  const found = new Map(byKind.flat());
  const entryOf = ({kind, id}) => found.get(`${kind} ${id}`);
  const keyOf = ({kind, id, day}) => `${kind} ${KINDS[kind].timeline.oneRowADay ? day : id}`;
  return [...grouped(rows.filter(entryOf), keyOf)].map(([key, members]) => {
    const [{kind, day}] = members;
    const all = members.map(entryOf);
    return {key, kind, day, ...all[0], all};
  });
}

/**
 * A page of whole days, newest first, before the day `before`. Each entry is `{key, kind, day, record, parent, all}`,
 * where `all` holds the day's records of a kind that shows as one row. `next` is the following page's `before`.
 * A page that is read again is given its `next` as `firstDay`, and then holds the same days.
 */
export async function readTimeline(journal, filter, before = OPEN_END, firstDay = null) {
  const {sql, values} = conditionFor(filter);
  const lastDay = earlierDay(filter.to || OPEN_END, addDays(before, -1));
  const rowsSince = (day, limit) =>
    journal.query(
      `SELECT day, instant, kind, id FROM timeline WHERE day BETWEEN ? AND ? AND ${sql}
       ORDER BY day DESC, instant DESC, kind DESC, id DESC LIMIT ${limit}`,
      [day, lastDay, ...values],
    );

  // '0' leaves out the rows that have no day.
  const counted = firstDay ? [] : await rowsSince(filter.from || '0', PAGE_ROWS);
  const next = firstDay ?? (counted.length === PAGE_ROWS ? counted.at(-1).day : null);
  const rows = next ? await rowsSince(next, -1) : counted;
  if (!next && filter.from) rows.push(...(await rowsLastingInto(journal, filter.from, {sql, values})));
  return {entries: await entriesOf(journal, rows), next};
}
