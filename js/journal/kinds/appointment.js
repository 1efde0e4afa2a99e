import * as z from 'zod';
import {flag, freeText, id, moment, optional, record, shortText} from '../fields';

export const appointment = {
  list: 'appointments',
  schema: record({
    doctorId: optional(id),
    startsAt: moment,
    type: shortText,
    location: shortText,
    questions: z.array(z.object({id, text: freeText, answered: flag, order: z.int()})).default([]),
    outcome: freeText,
    calendarEventId: optional(z.string()),
  }),
  when: ({startsAt}) => startsAt,
  parent: {kinds: ['doctor'], field: 'doctorId', whenGone: {doctorId: null}},
  words: ({type, location, outcome, questions}) => [type, location, outcome, ...questions.map(({text}) => text)],
  timeline: {type: 'appointments', icon: 'calendar-clock'},
  summary: ({record: entry}) => ({title: entry.type}),
};
