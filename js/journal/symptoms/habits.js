// What the app learns from use: the symptoms to offer again, the types that are likely, and the user's own names.
import {regionOf} from '../../codes/regions';
import {typesUsualAt} from '../../codes/symptomTypes';
import {compare, grouped, unique} from '../../utilities/lists';
import {DAY_MINUTES, minutesBetween, nextMinute} from '../../utilities/moments';
import {sum} from '../../utilities/numbers';
import {fold} from '../../utilities/text';
import {OWN_TOPICS} from '../kinds/symptom';
import {parseRows} from '../reading';
import {readOngoing} from './readTrails';
import {lastingUntil, ONGOING} from './timing';
import {regionsOf} from './trails';

const RECENT_ENTRIES = 200;
const TILES = 4;
const OWN_TYPES = 8;
const DURATIONS_COMPARED = 5;

/** Each type at each set of places that was logged of late, as `{topic, type, regions, uses}`. The most used come first. */
export async function readHabits(journal) {
  const rows = await journal.query(
    `SELECT topic, data, count(*) AS uses, max(instant) AS last_use FROM (
       SELECT topic, data, instant FROM record INDEXED BY record_by_day WHERE kind = 'symptom' AND instant < ?
       ORDER BY day DESC, instant DESC LIMIT ${RECENT_ENTRIES}
     ) GROUP BY topic ORDER BY uses DESC, last_use DESC`,
    [nextMinute()],
  );
  return parseRows(rows).map(({type, regions}, index) => ({
    topic: rows[index].topic,
    uses: rows[index].uses,
    type,
    regions,
  }));
}

function sharePlace(regions, others) {
  const counted = others.map(regionOf);
  return regions.length + others.length === 0 || regions.some(code => counted.includes(regionOf(code)));
}

const heaviestFirst = (items, weightOf) =>
  [...grouped(items, ({type}) => type)]
    .map(([type, own]) => ({type, weight: sum(own.map(weightOf))}))
    .sort((one, other) => other.weight - one.weight)
    .map(({type}) => type);

/** The types to offer for these places: those that the user logs there, and then those that most people do. */
export function likelyTypes(regions, habits) {
  const own = habits.filter(habit => sharePlace(habit.regions, regions));
  const usual = typesUsualAt(regions).flatMap(types => types.map((type, rank) => ({type, rank})));
  return unique([...heaviestFirst(own, ({uses}) => uses), ...heaviestFirst(usual, ({rank}) => 1 / (rank + 1))]);
}

async function withEpisodes(journal, {topic}) {
  const episodes = async (order, limit) =>
    parseRows(
      await journal.query(
        `SELECT data FROM record INDEXED BY record_by_topic WHERE kind = 'symptom' AND topic = ? AND instant < ?
         ORDER BY day ${order}, instant ${order} LIMIT ${limit}`,
        [topic, nextMinute()],
      ),
    );
  const [[first], latest] = await Promise.all([episodes('ASC', 1), episodes('DESC', DURATIONS_COMPARED)]);
  const lengths = latest.map(({durationMinutes}) => durationMinutes ?? DAY_MINUTES).sort((one, other) => one - other);
  // Of two in the middle the longer, which is a length that the user has given.
  const median = lengths[Math.floor(lengths.length / 2)];
  return {first, last: latest[0], usualMinutes: median < DAY_MINUTES ? median : null};
}

/**
 * The symptoms logged most of late, leaving out what is ongoing, each as `{last, usualMinutes}`. The minutes are null for
 * what usually lasts a day or more. They stand in the order of their first use, so that using one never moves it.
 */
async function readFrequent(journal, habits, ongoing) {
  const byType = grouped(ongoing, ({symptom}) => fold(symptom.type));
  const isOver = ({type, regions}) => !byType.get(fold(type))?.some(trail => sharePlace(regionsOf(trail), regions));
  const offered = await Promise.all(
    habits
      .filter(isOver)
      .slice(0, TILES)
      .map(habit => withEpisodes(journal, habit)),
  );
  return offered
    .filter(({first, last}) => first && last)
    .sort(
      (one, other) =>
        minutesBetween(other.first.startedAt, one.first.startedAt) || compare(one.first.id, other.first.id),
    );
}

/** `{ongoing, frequent}`, as Today shows them. */
export async function readOffered(journal) {
  const [habits, ongoing] = await Promise.all([readHabits(journal), readOngoing(journal)]);
  return {ongoing, frequent: await readFrequent(journal, habits, ongoing)};
}

/** The type, places and timing of one of `readFrequent`, logged again at `now`. It never overlaps the last. */
export function repeatOf({last: {type, regions, endedAt}, usualMinutes}, now) {
  if (usualMinutes === null) return {type, regions, startedAt: now, ...ONGOING};
  return {type, regions, ...lastingUntil(now, Math.min(usualMinutes, Math.max(0, minutesBetween(endedAt, now))))};
}

/** The names used most, in alphabetical order. */
export async function readOwnTypes(journal) {
  const rows = await journal.query(
    `SELECT (SELECT data ->> 'type' FROM record WHERE kind = 'symptom' AND rowid = latest) AS type FROM (
       SELECT max(latest) AS latest FROM (
         SELECT topic, count(*) AS uses, max(rowid) AS latest, max(instant) AS last_use
         FROM record INDEXED BY record_by_topic WHERE kind = 'symptom' AND topic >= ? GROUP BY topic
       ) GROUP BY substr(topic, 1, instr(topic, char(10))) ORDER BY sum(uses) DESC, max(last_use) DESC LIMIT ${OWN_TYPES}
     )`,
    [OWN_TOPICS],
  );
  return rows.map(({type}) => type).sort((one, other) => one.localeCompare(other));
}
