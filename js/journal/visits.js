import {addDays} from '../utilities/days';
import {withParents} from './entries';
import {parseRows} from './reading';

/** `{todays, next}`: the appointments of this day, and the first one after it or null. Each is `{record, parent}`. */
export async function readComingVisits(journal, day) {
  const read = async filter => withParents(journal, 'appointment', await journal.list('appointment', filter));
  const [todays, [next = null]] = await Promise.all([
    read({from: day, to: day}),
    read({from: addDays(day, 1), limit: 1}),
  ]);
  return {todays, next};
}

/** The unanswered questions of all appointments, earliest first: `{id, text, appointment, doctor}`. */
export async function openQuestions(journal) {
  const rows = await journal.query(
    `SELECT data FROM record WHERE kind = 'appointment' AND instr(data, '"answered":false') ORDER BY day, instant`,
  );
  const entries = await withParents(journal, 'appointment', parseRows(rows));
  return entries.flatMap(({record: appointment, parent: doctor}) =>
    appointment.questions.filter(({answered}) => !answered).map(({id, text}) => ({id, text, appointment, doctor})),
  );
}

export const doctorsByName = async journal =>
  (await journal.list('doctor')).sort((one, other) => one.name.localeCompare(other.name));
