import {canBeDaily} from '../codes/exerciseCategories';
import {today} from '../utilities/days';
import {indexedBy} from '../utilities/lists';
import {now} from '../utilities/moments';

/** `{exercise, session}` for each daily exercise, in the order in which they were added, with that day's last session. */
export async function readDailyExercises(journal, day) {
  const [exercises, sessions] = await Promise.all([
    journal.list('exercise'),
    journal.list('exerciseSession', {from: day, to: day}),
  ]);
  const lastSessions = indexedBy(sessions, ({exerciseId}) => exerciseId);
  return exercises
    .filter(({isDaily, category}) => isDaily && canBeDaily(category))
    .map(exercise => ({exercise, session: lastSessions.get(exercise.id) ?? null}));
}

/** Logs a completed session for each of these exercises that has none today, and gives how many. */
export async function markDone(writer, ids) {
  const daily = await readDailyExercises(writer, today());
  const open = daily.filter(({exercise, session}) => !session && ids.includes(exercise.id));
  const date = now();
  const sessions = open.map(({exercise: {id, machine}}) => ({exerciseId: id, date, completed: true, machine}));
  await writer.saveAll('exerciseSession', sessions);
  return open.length;
}

/** Whether a session says no more than its tick does, so that unticking it loses nothing. */
export const isOnlyATick = ({completed, durationMinutes, sets}) => completed && !durationMinutes && sets.length === 0;
