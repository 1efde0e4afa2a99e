import * as z from 'zod/mini';
import {joinFilled} from '../../utilities/text';
import {flag, freeText, id, listOf, moment, optional, record, shortText, tidied, withDefault} from '../fields';

const question = z.looseObject({id, text: freeText, answered: flag, order: withDefault(z.int(), 0)});

export const appointment = {
  list: 'appointments',
  schema: record({
    doctorId: optional(id),
    startsAt: moment,
    type: shortText,
    location: shortText,
    questions: tidied(listOf(question), questions => [...questions].sort((one, other) => one.order - other.order)),
    outcome: freeText,
    calendarEventId: optional(z.string()),
  }),
  itemLists: ['questions'],
  bookkeeping: ['calendarEventId', 'order'],
  when: ({startsAt}) => startsAt,
  parent: {kinds: ['doctor'], field: 'doctorId', whenGone: {doctorId: null}},
  words: ({type, location, outcome, questions}) => [type, location, outcome, ...questions.map(({text}) => text)],
  timeline: {type: 'appointments', icon: 'calendar-clock'},
  summary({record: {type, startsAt, location, questions, outcome}, parent: doctor}, {t, format}) {
    const count = questions.filter(({answered}) => !answered).length;
    return {
      title: type.trim() || t('codes.kind.appointment'),
      detail: joinFilled([joinFilled([format.time(startsAt), doctor?.name]), location], '\n'),
      text: joinFilled([count > 0 && t('appointment.openQuestions', {count}), outcome], '\n'),
    };
  },
};
