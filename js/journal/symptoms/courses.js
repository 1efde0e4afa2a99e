import {addDays, earlierDay, laterDay, OPEN_END} from '../../utilities/days';
import {grouped, unique} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';

const startOf = ({startedAt, intensity, regions, isNewOrWorse, note}) => ({
  at: startedAt,
  intensity,
  regions,
  isNewOrWorse,
  note,
});

/**
 * A symptom with its `observations`: its start, then its updates (which have an `id`). It is known to have been there
 * from `from` to `to`: an ongoing one counts up to its last update, and no further.
 */
function courseOf(symptom, updates) {
  const observations = [startOf(symptom), ...updates];
  const last = observations.at(-1);
  return {
    symptom,
    observations,
    last,
    from: dayOf(symptom.startedAt),
    to: laterDay(dayOf(symptom.endedAt ?? last.at), dayOf(symptom.startedAt)),
    isOngoing: symptom.endedAt === null,
    isNewOrWorse: observations.some(observation => observation.isNewOrWorse),
  };
}

export async function readCourse(journal, id) {
  const [symptom, updates] = await Promise.all([
    journal.get('symptom', id),
    journal.list('symptomUpdate', {parentId: id}),
  ]);
  return symptom && courseOf(symptom, updates);
}

/** The whole course of every symptom that overlaps a range, oldest first. */
export async function readCourses(journal, range) {
  const symptoms = await journal.list('symptom', range);
  const updates = await journal.list('symptomUpdate', {parentIds: symptoms.map(({id}) => id)});
  const bySymptom = grouped(updates, update => update.symptomId);
  return symptoms.map(symptom => courseOf(symptom, bySymptom.get(symptom.id) ?? []));
}

/** Newest first. */
export const readOngoing = async journal => (await readCourses(journal, {from: OPEN_END})).reverse();

/** The days of `range` on which each observation held: from its own day to the day before the next. */
export const spansOf = ({observations, to: lastDay}, range) =>
  observations
    .map((observation, index) => {
      const day = dayOf(observation.at);
      const next = observations[index + 1];
      const to = next ? laterDay(day, addDays(dayOf(next.at), -1)) : lastDay;
      return {observation, from: laterDay(day, range.from), to: earlierDay(to, range.to)};
    })
    .filter(({from, to}) => from <= to);

/** The observations that were made within a range. */
export const observationsIn = (courses, {from, to}) =>
  courses.flatMap(({observations}) => observations.filter(({at}) => dayOf(at) >= from && dayOf(at) <= to));

export const regionsOf = ({observations}) => unique(observations.flatMap(({regions}) => regions));
