import * as z from 'zod';
import {day, freeText, name, oneOf, optional, record, shortText} from '../fields';

export const result = {
  list: 'results',
  schema: record({
    kind: oneOf(['checkup', 'mri', 'lab', 'vaccination']),
    date: day,
    title: name,
    labValue: optional(z.number()),
    unit: shortText,
    referenceRange: shortText,
    vaccine: shortText,
    batch: shortText,
    description: freeText,
  }),
  when: ({date}) => date,
  topic: ({kind}) => kind,
  words: ({title, description}) => [title, description],
  timeline: {type: 'results', icon: 'clipboard-text-outline'},
  summary: ({record: entry}) => ({title: entry.title}),
};
