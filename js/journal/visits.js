import {dayOf, instantOf, MINUTE_MS, momentOf} from '../utilities/moments';
import {withParents} from './entries';
import {parseRows} from './reading';

// Whoever sits in the waiting room still wants the questions at hand.
const WAITING_MS = 60 * MINUTE_MS;

/** `{record, parent}`, or null. */
export async function nextAppointment(journal) {
  const earliest = Date.now() - WAITING_MS;
  const coming = await journal.list('appointment', {from: dayOf(momentOf(earliest))});
  const next = coming.find(({startsAt}) => instantOf(startsAt) >= earliest);
  return next ? (await withParents(journal, 'appointment', [next]))[0] : null;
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
