import {name, record, shortText} from '../fields';

export const doctor = {
  list: 'doctors',
  schema: record({name, specialty: shortText, practice: shortText, phone: shortText}),
  words: entry => [entry.name, entry.specialty, entry.practice],
};
