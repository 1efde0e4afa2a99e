// The entries of all sections but the symptoms. Each starts from its kind's own summary, as its card does.
import {grouped} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {medicationInWords} from '../doses/wording';
import {summaryOf} from '../entries';
import {currentCourseInWords} from '../kinds/therapyCourse';
import {isInLabTable, labSeries, labTable} from '../observations/labs';

function recordEntry(kind, record, wording) {
  const {title, detail, text} = summaryOf(kind, {record}, wording);
  return {title, facts: [detail], text};
}

/** A course's notes are shown only if notes are asked for, and once: under the recent courses, if it is one of them. */
export function medicationEntries({medications, courses, earlier}, wording, parts) {
  function entryOf(course) {
    const {title, detail} = currentCourseInWords(course, wording);
    const isRecent = parts.courses?.some(({id}) => id === course.id);
    return {title, facts: [detail], text: parts.notes && !isRecent ? course.notes : ''};
  }
  function medicationEntry(medication) {
    const {title, detail, text} = medicationInWords(medication, wording);
    return {title, facts: [detail], text};
  }
  return [...courses.map(entryOf), ...medications.map(medicationEntry), ...earlier.map(entryOf)];
}

export const courseEntries = (courses, wording, parts) =>
  courses
    .map(course => ({...recordEntry('therapyCourse', course, wording), text: parts.notes ? course.notes : ''}))
    .reverse();

export const questionEntries = (questions, {t, format}) =>
  [
    ...grouped(
      questions.filter(({text}) => text.trim() !== ''),
      ({appointment}) => appointment.id,
    ).values(),
  ].map(own => {
    const [{appointment, doctor}] = own;
    return {
      title: doctor?.name ?? t('codes.kind.appointment'),
      facts: [format.day(dayOf(appointment.startsAt)), appointment.type],
      lines: own.map(({text}, index) => ({label: `${index + 1}.`, text})),
    };
  });

function labEntry(series, wording) {
  const {title, reference, rows} = labTable(series, wording);
  return {
    title,
    facts: [reference],
    lines: rows.map(row => ({label: row.day, value: row.value, text: row.reference, note: row.note})),
    isSeries: rows.every(row => !row.reference && !row.note),
  };
}

/** Scans, check-ups and vaccinations, newest first, and then each series of lab values. */
export const resultEntries = (results, wording) => [
  ...results
    .filter(result => !isInLabTable(result))
    .reverse()
    .map(result => {
      const entry = recordEntry('result', result, wording);
      return {...entry, facts: [wording.format.day(result.date), ...entry.facts]};
    }),
  ...labSeries(results).map(series => labEntry(series, wording)),
];

export const noteEntries = (notes, checkIns, {t, format}) =>
  [
    ...checkIns.filter(({note}) => note.trim() !== '').map(({date, note}) => [date, t('codes.kind.checkIn'), note]),
    ...notes.map(({at, text}) => [dayOf(at), format.time(at), text]),
  ]
    .sort(([one], [other]) => one.localeCompare(other))
    .map(([day, fact, text]) => ({title: format.day(day), facts: [fact], text}));
