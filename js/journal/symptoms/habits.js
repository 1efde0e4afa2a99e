// What the app learns from use: the symptoms to offer again, and the user's own names for them.
import {minutesBetween} from '../../utilities/moments';
import {fold} from '../../utilities/text';
import {OWN_TOPICS} from '../kinds/symptom';
import {parseRows} from '../reading';
import {readOngoing} from './readTrails';
import {regionsOf} from './trails';
import {lastingUntil, ONGOING} from './timing';

const RECENT_ENTRIES = 200;
const CANDIDATES = 12;
const TILES = 4;
const OWN_TYPES = 8;
const DAY_IN_MINUTES = 24 * 60;

const ofTopic = (column, order) =>
  `(SELECT ${column} FROM record INDEXED BY record_by_topic WHERE kind = 'symptom' AND topic = recent.topic
    ORDER BY day ${order}, instant ${order} LIMIT 1)`;

function isStillGoing(symptom, ongoing) {
  const sharesPlace = regions =>
    regions.length + symptom.regions.length === 0 || regions.some(region => symptom.regions.includes(region));
  return ongoing.some(trail => fold(trail.symptom.type) === fold(symptom.type) && sharesPlace(regionsOf(trail)));
}

/**
 * The last episode of each of the symptoms logged most of late, leaving out what is among the `ongoing` trails.
 * They stand in the order of their first use, so that using one never moves it.
 */
export async function readFrequent(journal) {
  const ongoing = await readOngoing(journal);
  const rows = await journal.query(
    `SELECT ${ofTopic('data', 'DESC')} AS data, ${ofTopic('instant', 'ASC')} AS first_use
     FROM (
       SELECT topic, count(*) AS uses, max(instant) AS last_use FROM (
         SELECT topic, instant FROM record INDEXED BY record_by_day WHERE kind = 'symptom'
         ORDER BY day DESC, instant DESC LIMIT ${RECENT_ENTRIES}
       ) GROUP BY topic ORDER BY uses DESC, last_use DESC LIMIT ${CANDIDATES}
     ) AS recent ORDER BY uses DESC, last_use DESC`,
  );
  return parseRows(rows)
    .map((symptom, index) => ({symptom, firstUse: rows[index].first_use}))
    .filter(({symptom}) => symptom.endedAt !== null && !isStillGoing(symptom, ongoing))
    .slice(0, TILES)
    .sort((one, other) => one.firstUse - other.firstUse || one.symptom.type.localeCompare(other.symptom.type))
    .map(({symptom}) => symptom);
}

/** The type, places and timing of an episode like `last` that is logged at `now`. Never its rating. */
export function repeatOf(last, now) {
  const {type, regions, durationMinutes, endedAt} = last;
  const keepsDuration =
    durationMinutes > 0 && durationMinutes < DAY_IN_MINUTES && durationMinutes <= minutesBetween(endedAt, now);
  return {type, regions, ...(keepsDuration ? lastingUntil(now, durationMinutes) : {startedAt: now, ...ONGOING})};
}

/** The names used most, in alphabetical order. */
export async function readOwnTypes(journal) {
  const rows = await journal.query(
    `SELECT data ->> 'type' AS type FROM record WHERE rowid IN (
       SELECT max(rowid) FROM record INDEXED BY record_by_topic WHERE kind = 'symptom' AND topic >= ?
       GROUP BY substr(topic, 1, instr(topic, char(10))) ORDER BY count(*) DESC, max(instant) DESC LIMIT ${OWN_TYPES}
     )`,
    [OWN_TOPICS],
  );
  return rows.map(({type}) => type).sort((one, other) => one.localeCompare(other));
}
