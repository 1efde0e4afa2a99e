// The timeline's queries. Each costs as much in ten years of records as in one.
import {unique} from '../../utilities/lists';
import {KINDS, kindsWhere} from '../kinds';
import {any, every, holdsCode, searchCondition} from './search';

const quoted = kinds => kinds.map(kind => `'${kind}'`).join(',');
const NEWEST_FIRST = 'ORDER BY day DESC, instant DESC, kind DESC, id DESC';

const KINSHIPS = Object.entries(KINDS).flatMap(([kind, {parent}]) => parent?.kinds.map(above => [kind, above]) ?? []);
const IS_PARENT = `parent.kind IN (${quoted(unique(KINSHIPS.map(([, above]) => above)))}) AND parent.id = own.parent_id
  AND parent.is_end = 0 AND own.kind || ' ' || parent.kind IN (${quoted(KINSHIPS.map(pair => pair.join(' ')))})`;

// Most rows say the same as thousands of others, so a search hops through the index from one content to the next.
const EACH_CONTENT = `
  WITH RECURSIVE hop(content) AS (
    SELECT min(content) FROM timeline
    UNION ALL SELECT (SELECT min(content) FROM timeline WHERE content > hop.content) FROM hop WHERE content NOT NULL
  )
  SELECT content, content ->> 0 AS kind, content ->> 1 AS parent_id, content ->> 2 AS words, content ->> 3 AS codes
  FROM hop`;

function conditionFor({types = [], search = '', labels}) {
  const kinds = kindsWhere(({timeline}) => types.includes(timeline?.type));
  const parts = [
    kinds.length > 0 && any(kinds.map(kind => holdsCode(`kind.${kind}`))),
    search.trim() && searchCondition(search, labels),
  ].filter(Boolean);
  return parts.length > 0 ? every(parts) : null;
}

/** The reads for a filter's `types` and `search`. A row is `{day, instant, kind, isEnd, data}`. */
export function createFinder(journal, filter) {
  const condition = conditionFor(filter);

  /** Runs `query` on `matching`: those of `source` that pass the filter, by what they or their parents hold. */
  function among(source, columns, query) {
    const matching = condition
      ? `candidate AS MATERIALIZED (
           SELECT ${columns}, own.words || ' ' || coalesce(parent.passed_words, parent.words, '') AS words,
             ' kind.' || own.kind || own.codes || coalesce(parent.passed_codes, parent.codes, '') AS codes
           FROM (${source.sql}) AS own LEFT JOIN timeline AS parent ON ${IS_PARENT}
         ), matching AS (SELECT * FROM candidate WHERE ${condition.sql})`
      : `matching AS (SELECT ${columns} FROM (${source.sql}) AS own)`;
    const values = [source, condition, query].flatMap(part => part?.values ?? []);
    return journal.query(`WITH ${matching} ${query.sql}`, values);
  }
  const rowsWhere = (sql, values) =>
    among({sql: `SELECT * FROM timeline WHERE ${sql}`, values}, 'own.day, own.instant, own.kind, own.id, own.is_end', {
      sql: `SELECT matching.day AS day, matching.instant AS instant, kind, is_end AS isEnd, data
        FROM matching CROSS JOIN record USING (kind, id) ${NEWEST_FIRST}`,
    });

  return {
    /** The latest days of a range that have a row, up to `count`. */
    async latestDays({from, to}, count = -1) {
      const days = where =>
        `SELECT DISTINCT day FROM timeline WHERE ${where} AND day BETWEEN ? AND ? ORDER BY day DESC LIMIT ${count}`;
      const ofEachContent = `json_each((SELECT json_group_array(day) FROM (${days('content = matching.content')})))`;
      const found = condition
        ? await among({sql: EACH_CONTENT}, 'own.content', {
            sql: `SELECT DISTINCT value AS day FROM matching, ${ofEachContent} ORDER BY day DESC LIMIT ${count}`,
            values: [from, to],
          })
        : await journal.query(days('TRUE'), [from, to]);
      return found.map(({day}) => day);
    },

    rowsOn: days => rowsWhere('day IN (SELECT value FROM json_each(?))', [JSON.stringify(days)]),

    /** What began before `day` and lasts into it. */
    rowsLastingInto: day =>
      rowsWhere(
        `NOT is_end AND (kind, id) IN (
           SELECT kind, id FROM record INDEXED BY record_by_last_day
           WHERE kind IN (${quoted(kindsWhere(({timeline, lastDay}) => timeline && lastDay))}) AND last_day >= ? AND day < ?
         )`,
        [day, day],
      ),

    /** The ids of the medications whose missed doses pass the filter. Those doses are not stored. */
    async medicationsIfMissed() {
      const sql = `SELECT 'doseEvent' AS kind, id AS parent_id, '' AS words, ' doseStatus.missed ' AS codes
        FROM record WHERE kind = 'medication'`;
      return (await among({sql}, 'own.parent_id AS id', {sql: 'SELECT id FROM matching'})).map(({id}) => id);
    },
  };
}
