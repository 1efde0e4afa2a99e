// A symptom may have thousands of updates. Each read takes those of its period, and single ones through an index.
import {extentOf} from '../../codes/regions';
import {OPEN_END} from '../../utilities/days';
import {compare, grouped, indexedBy} from '../../utilities/lists';
import {instantOf, nextMinute} from '../../utilities/moments';
import {parseRows} from '../reading';
import {hasHappened, trailOf} from './trails';

const MARKED = "data ->> 'isNewOrWorse'";

const FIRST = {index: 'record_by_parent', order: 'day, instant'};
const LAST = {index: 'record_by_parent', order: 'day DESC, instant DESC'};
const LATEST_MARK = {index: 'update_by_mark', where: MARKED, order: 'instant DESC'};
const HIGHEST = {index: 'update_by_intensity', order: "data ->> 'intensity' DESC, instant"};
const WIDEST = {index: 'update_by_extent', order: 'topic DESC, instant'};
const LANDMARKS = [FIRST, HIGHEST, WIDEST, LATEST_MARK, LAST];
const lastBefore = day => ({...LAST, where: 'day < ?', values: [day]});

/** One update of each symptom. One that a wrong clock has dated in the future is never picked. */
async function pickUpdates(journal, symptoms, {index, where = 'true', values = [], order}) {
  const rows = await journal.query(
    `SELECT (
       SELECT data FROM record INDEXED BY ${index}
       WHERE kind = 'symptomUpdate' AND parent_id = symptom.value AND +instant < ? AND ${where}
       ORDER BY ${order} LIMIT 1
     ) AS data FROM json_each(?) AS symptom WHERE data NOT NULL`,
    [nextMinute(), ...values, JSON.stringify(symptoms.map(({id}) => id))],
  );
  return parseRows(rows);
}

async function trailsOf(journal, symptoms, picks, listed = []) {
  if (symptoms.length === 0) return [];
  const picked = await Promise.all(picks.map(pick => pickUpdates(journal, symptoms, pick)));
  const updates = indexedBy([...listed, ...picked.flat()], ({id}) => id);
  const bySymptom = grouped(updates.values(), ({symptomId}) => symptomId);
  return symptoms.map(symptom => trailOf(symptom, bySymptom.get(symptom.id) ?? []));
}

function withExtremes(trail) {
  const past = trail.observations.filter(one => one === trail.entry || hasHappened(one));
  const firstWithMost = measure => past.reduce((best, one) => (measure(one) > measure(best) ? one : best));
  return {
    ...trail,
    highest: firstWithMost(({intensity}) => intensity),
    widest: firstWithMost(({regions}) => extentOf(regions)),
  };
}

async function trailsIn(journal, {from, to}, picks) {
  const [symptoms, updates] = await Promise.all([
    journal.list('symptom', {from, to}),
    journal.query(
      `SELECT data FROM record INDEXED BY record_by_day
       WHERE kind = 'symptomUpdate' AND day BETWEEN ? AND ? ORDER BY day, instant`,
      [from, to],
    ),
  ]);
  return trailsOf(journal, symptoms, [lastBefore(from), ...picks], parseRows(updates));
}

/** Every symptom that overlaps a range, oldest first, with the range's updates, the one before, its latest mark and its last. */
export const readTrails = (journal, range) => trailsIn(journal, range, [LATEST_MARK, LAST]);

/** The same, and of each symptom's whole life the first observation, the `highest` and the `widest`. */
export const readWholeTrails = async (journal, range) => (await trailsIn(journal, range, LANDMARKS)).map(withExtremes);

/** One symptom as `readWholeTrails` gives it, with its `latest` updates in place of a range's. Null if it is gone. */
export async function readTrail(journal, id, latest = 0) {
  const [symptom, updates] = await Promise.all([
    journal.get('symptom', id),
    journal.list('symptomUpdate', {parentId: id, newestFirst: true, limit: latest}),
  ]);
  return symptom && withExtremes((await trailsOf(journal, [symptom], LANDMARKS, updates.reverse()))[0]);
}

/** What has not ended, with its last rating and latest mark. The order is that of entry, so nothing ever changes places. */
export async function readOngoing(journal) {
  const symptoms = await journal.list('symptom', {from: OPEN_END});
  const earlier = (one, other, field) => instantOf(one[field]) - instantOf(other[field]);
  symptoms.sort(
    (one, other) => earlier(one, other, 'createdAt') || earlier(one, other, 'startedAt') || compare(one.id, other.id),
  );
  return trailsOf(journal, symptoms, [LATEST_MARK, LAST]);
}

/** A symptom's updates that are marked new or worse, and of which no doctor has been told. */
export const readUntoldUpdates = async (journal, symptomId) =>
  parseRows(
    await journal.query(
      `SELECT data FROM record INDEXED BY update_by_mark
       WHERE kind = 'symptomUpdate' AND parent_id = ? AND ${MARKED} AND data ->> 'toldDoctorOn' IS NULL`,
      [symptomId],
    ),
  );
