import {THERAPY_KINDS, THERAPY_ROUTES} from '../../codes/therapies';
import {addDays, OPEN_END, today} from '../../utilities/days';
import {joinFilled} from '../../utilities/text';
import {routeInWords} from '../doses/wording';
import {day, freeText, name, oneOf, optional, record, shortText, wholeNumber} from '../fields';
import {problem} from '../problems';

const LONGEST_COURSE = 36600;

/** The first day counts as one. */
export const lastDayOfCourse = ({startDate, durationDays}) =>
  durationDays ? addDays(startDate, durationDays - 1) : OPEN_END;

function courseDatesInWords(course, {t, format}) {
  const {startDate: from, durationDays: count} = course;
  if (!count) return t(from > today() ? 'medication.from' : 'medication.since', {day: format.day(from)});
  return joinFilled([format.days({from, to: lastDayOfCourse(course)}), t('duration.days', {count})]);
}

export const therapyCourse = {
  list: 'therapyCourses',
  schema: record({
    kind: oneOf(THERAPY_KINDS),
    substance: name,
    doseText: shortText,
    route: shortText,
    startDate: day,
    // Null for a therapy that is still running.
    durationDays: optional(wholeNumber(1, LONGEST_COURSE)),
    notes: freeText,
  }).refine(({kind, durationDays}) => kind !== 'corticosteroid' || durationDays !== null, {
    path: ['durationDays'],
    error: problem('course.needsDuration'),
  }),
  when: ({startDate}) => startDate,
  lastDay: lastDayOfCourse,
  topic: ({kind}) => kind,
  words: ({substance, doseText, route, notes}) => [
    substance,
    doseText,
    !THERAPY_ROUTES.includes(route) && route,
    notes,
  ],
  codes: ({kind, route}) => [
    `therapyKind.${kind}`,
    ...(THERAPY_ROUTES.includes(route) ? [`therapyRoute.${route}`] : []),
  ],
  timeline: {type: 'courses', icon: 'iv-bag'},
  summary: ({record: course}, wording) => ({
    title: course.substance,
    detail: joinFilled([
      wording.t(`codes.therapyKind.${course.kind}`),
      course.doseText,
      routeInWords(course.route, wording),
      courseDatesInWords(course, wording),
    ]),
    text: course.notes,
  }),
};
