import {THERAPY_KINDS, THERAPY_ROUTES} from '../../codes/therapies';
import {addDays, OPEN_END, today} from '../../utilities/days';
import {joinFilled} from '../../utilities/text';
import {withUnitsAttached} from '../../utilities/units';
import {routeInWords} from '../doses/wording';
import {day, freeText, name, oneOf, optional, record, rule, shortText, wholeNumber} from '../fields';
import {problem} from '../problems';

const LONGEST_COURSE = 36600;
const MOST_DAYS_TOLD = 90;

/** The first day counts as one. */
export const lastDayOfCourse = ({startDate, durationDays}) =>
  durationDays ? addDays(startDate, durationDays - 1) : OPEN_END;

export const hasEnded = course => lastDayOfCourse(course) < today();

export function courseDatesInWords(course, {t, format}) {
  const {startDate: from, durationDays: count} = course;
  if (!count) return t(from > today() ? 'medication.from' : 'medication.since', {day: format.day(from)});
  return joinFilled([
    format.days({from, to: lastDayOfCourse(course)}),
    count <= MOST_DAYS_TOLD && t('duration.days', {count}),
  ]);
}

const detailOf = (course, wording) =>
  joinFilled([
    wording.t(`codes.therapyKind.${course.kind}`),
    course.doseText,
    routeInWords(course.route, wording),
    courseDatesInWords(course, wording),
  ]);

/** A course as it stands under "Current medications": without its notes, and saying so if it is over. */
export function currentCourseInWords(course, wording) {
  const {substance} = course;
  const ended = () => wording.t('course.ended', {substance, day: wording.format.day(lastDayOfCourse(course))});
  return {title: hasEnded(course) ? ended() : substance, detail: withUnitsAttached(detailOf(course, wording))};
}

export const therapyCourse = {
  list: 'therapyCourses',
  schema: record(
    {
      kind: oneOf(THERAPY_KINDS),
      substance: name,
      doseText: shortText,
      route: shortText,
      startDate: day,
      // Null for a therapy that is still running.
      durationDays: optional(wholeNumber(1, LONGEST_COURSE)),
      notes: freeText,
    },
    rule(
      ({kind, durationDays}) => kind !== 'corticosteroid' || durationDays !== null,
      'durationDays',
      problem('course.needsDuration'),
    ),
  ),
  together: [['startDate', 'durationDays']],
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
    detail: detailOf(course, wording),
    text: course.notes,
  }),
};
