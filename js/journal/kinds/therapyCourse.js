import {addDays, OPEN_END} from '../../utilities/days';
import {day, freeText, name, oneOf, optional, record, shortText, wholeNumber} from '../fields';

export const therapyCourse = {
  list: 'therapyCourses',
  schema: record({
    kind: oneOf(['disease-modifying', 'corticosteroid', 'other']),
    substance: name,
    doseText: shortText,
    route: shortText,
    startDate: day,
    durationDays: optional(wholeNumber(1, 36600)),
    notes: freeText,
  }),
  when: ({startDate}) => startDate,
  lastDay: ({startDate, durationDays}) => (durationDays ? addDays(startDate, durationDays - 1) : OPEN_END),
  words: ({substance, doseText, route, notes}) => [substance, doseText, route, notes],
  timeline: {type: 'courses', icon: 'iv-bag'},
  summary: ({record: course}) => ({title: course.substance}),
};
