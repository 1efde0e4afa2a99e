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

/** The repository's reads, on the database or inside a transaction. */
export function createReader(query) {
  const getMany = async (kind, ids) =>
    parseRows(
      await query('SELECT data FROM record WHERE kind = ? AND id IN (SELECT value FROM json_each(?))', [
        kind,
        JSON.stringify(ids),
      ]),
    );

  return {
    query,
    getMany,
    get: async (kind, id) => (await getMany(kind, [id]))[0] ?? null,

    /** Oldest first. `from` and `to` are days, and take in every record that overlaps them. */
    async list(kind, {newestFirst = false, limit = -1, ...filter} = {}) {
      const {sql, values} = selection(kind, filter);
      const order = newestFirst ? 'DESC' : 'ASC';
      return parseRows(
        await query(`SELECT data ${sql} ORDER BY day ${order}, instant ${order} LIMIT ?`, [...values, limit]),
      );
    },

    async count(kind, filter = {}) {
      const {sql, values} = selection(kind, filter);
      return (await query(`SELECT count(*) AS count ${sql}`, values))[0].count;
    },

    /** A value that belongs to this device alone, such as a draft. It is neither exported nor synced. */
    getLocal: async key => parseRows(await query('SELECT data FROM local_value WHERE key = ?', [key]))[0] ?? null,
    /** Those whose key fits a pattern with `*`, as `[key, value]`. */
    listLocal: async pattern =>
      (await query('SELECT key, data FROM local_value WHERE key GLOB ?', [pattern])).map(({key, data}) => [
        key,
        JSON.parse(data),
      ]),
  };
}
