import {destinationOf} from '../Symptom/screens';

const editor =
  name =>
  ({record}) => [name, {id: record.id}];

/** The screen that each kind's row opens, as the arguments of `navigate`. */
export const DESTINATIONS = {
  symptom: ({record}) => destinationOf(record),
  symptomUpdate: ({record}) => ['SymptomUpdateEditor', {id: record.id, symptomId: record.symptomId}],
  checkIn: ({day}) => ['CheckInEditor', {date: day}],
  fatigueRating: editor('FatigueRatingEditor'),
  note: editor('NoteEditor'),
  doseEvent: ({day}) => ['DoseHistory', {day}],
  therapyCourse: editor('CourseEditor'),
  appointment: editor('AppointmentEditor'),
  result: editor('ResultEditor'),
  document: editor('DocumentEditor'),
  exerciseSession: ({record}) => ['SessionEditor', {id: record.id, exerciseId: record.exerciseId}],
  gameResult: ({record}) => ['GameScores', {code: record.gameCode}],
};
