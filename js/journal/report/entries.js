// The entries of all sections but the symptoms. Each starts from its kind's own summary, as its card does.
import {grouped, unique} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {KINDS} from '../kinds';
import {currentCourseInWords, hasEnded} from '../kinds/therapyCourse';
import {hasLabValue, labSeries, labValueInWords} from '../observations/labs';

function recordEntry(kind, record, wording) {
  const {title, detail, text} = KINDS[kind].summary({record}, wording);
  return {title, facts: [detail], text};
}

/** A course's notes are shown only if notes are asked for, and once: under the recent courses, if it is one of them. */
export function medicationEntries({medications, courses}, wording, parts) {
  function entryOf(course) {
    const {title, detail} = currentCourseInWords(course, wording);
    const isRecent = parts.courses?.some(({id}) => id === course.id);
    return {title, facts: [detail], text: parts.notes && !isRecent ? course.notes : ''};
  }
  return [
    ...courses.filter(course => !hasEnded(course)).map(entryOf),
    ...medications.map(medication => recordEntry('medication', medication, wording)),
    ...courses.filter(hasEnded).map(entryOf),
  ];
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

function labEntry({title, unit, results}, wording) {
  const {t, format} = wording;
  const reference = ({referenceRange: range}) => range && t('result.referenceIs', {range});
  const hasOneReference = unique(results.map(({referenceRange}) => referenceRange.trim())).length === 1;
  return {
    title,
    facts: [hasOneReference && reference(results[0])],
    lines: results.map(result => ({
      label: format.day(result.date),
      value: labValueInWords(result.labValue, unit, wording),
      text: !hasOneReference && reference(result),
      note: result.description,
    })),
    isSeries: hasOneReference && results.every(({description}) => description === ''),
  };
}

/** Scans, check-ups and vaccinations, newest first, and then each series of lab values. */
export const resultEntries = (results, wording) => [
  ...results
    .filter(result => !hasLabValue(result))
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
