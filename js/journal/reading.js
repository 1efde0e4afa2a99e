// A read's sources are the kinds and the keys of local values that it draws on, or else one of these.
export const ANY_RECORD = Symbol('any record');
export const ANYTHING = Symbol('anything');

const OF_ONE_KIND = /\brecord(?: AS (\w+))?(?: INDEXED BY \w+)?\s+WHERE (?:\1\.)?kind = '(\w+)'/g;

/** Errs on the wide side: only `record WHERE kind = '…'`, in a statement with no OR, counts as reading one kind. */
function sourcesOf(sql) {
  const rest = sql.replace(OF_ONE_KIND, '');
  if (/\b(deletion|local_value|overruled|undone|unsent)\b/i.test(rest)) return [ANYTHING];
  if (/\b(record|timeline|OR)\b/i.test(rest)) return [ANY_RECORD];
  return Array.from(sql.matchAll(OF_ONE_KIND), match => match[2]);
}

export const parseRows = rows => rows.map(row => JSON.parse(row.data));

// The index is named because, left alone, SQLite walks ten years by day to save itself a sort.
function selection(kind, {from, to, parentId, parentIds, topic}) {
  const conditions = [
    ['kind = ?', kind],
    ['last_day >= ?', from],
    ['day <= ?', to],
    ['parent_id = ?', parentId],
    ['parent_id IN (SELECT value FROM json_each(?))', parentIds && JSON.stringify(parentIds)],
    ['topic = ?', topic],
  ].filter(([, value]) => value != null);
  const index = from ? 'last_day' : parentId || parentIds ? 'parent' : topic != null ? 'topic' : 'day';
  return {
    sql: `FROM record INDEXED BY record_by_${index} WHERE ${conditions.map(([sql]) => sql).join(' AND ')}`,
    values: conditions.map(([, value]) => value),
  };
}

/** The repository's reads, on the database or inside a transaction. Each adds what it draws on to the set `sources`. */
export function createReader(query, sources) {
  function select(source, sql, values) {
    sources?.add(source);
    return query(sql, values);
  }
  const getMany = async (kind, ids) =>
    parseRows(
      await select(kind, 'SELECT data FROM record WHERE kind = ? AND id IN (SELECT value FROM json_each(?))', [
        kind,
        JSON.stringify(ids),
      ]),
    );

  return {
    query(sql, values) {
      if (sources) sourcesOf(sql).forEach(source => sources.add(source));
      return query(sql, values);
    },
    getMany,
    get: async (kind, id) => (await getMany(kind, [id]))[0] ?? null,

    /** Oldest first. `from` and `to` are days, and take in every record that overlaps them. */
    async list(kind, {newestFirst = false, limit = -1, ...filter} = {}) {
      const {sql, values} = selection(kind, filter);
      const order = newestFirst ? 'DESC' : 'ASC';
      return parseRows(
        await select(kind, `SELECT data ${sql} ORDER BY day ${order}, instant ${order} LIMIT ?`, [...values, limit]),
      );
    },

    async count(kind, filter = {}) {
      const {sql, values} = selection(kind, filter);
      return (await select(kind, `SELECT count(*) AS count ${sql}`, values))[0].count;
    },

    /** A value that belongs to this device alone, such as a draft. It is neither exported nor synced. */
    getLocal: async key => parseRows(await select(key, 'SELECT data FROM local_value WHERE key = ?', [key]))[0] ?? null,
    /** Those whose key fits a pattern with `*`, as `[key, value]`. */
    listLocal: async pattern =>
      (await select(ANYTHING, 'SELECT key, data FROM local_value WHERE key GLOB ?', [pattern])).map(({key, data}) => [
        key,
        JSON.parse(data),
      ]),
  };
}
