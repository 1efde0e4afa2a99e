import * as z from 'zod';
import {id, moment, optional, record, wholeNumber} from '../fields';

export const exerciseSession = {
  list: 'exerciseSessions',
  schema: record({
    exerciseId: id,
    date: moment,
    durationMinutes: optional(wholeNumber(1, 1440)),
    completed: z.boolean().default(true),
    sets: z.array(z.object({reps: wholeNumber(1, 999), weightKg: z.number().min(0)})).default([]),
  }),
  when: ({date}) => date,
  parent: {kinds: ['exercise'], field: 'exerciseId'},
  timeline: {type: 'exercise', icon: 'dumbbell'},
  summary: ({parent}) => ({title: parent?.name}),
};
