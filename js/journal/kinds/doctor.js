import {joinFilled} from '../../utilities/text';
import {name, record, shortText} from '../fields';

export const doctor = {
  list: 'doctors',
  schema: record({name, specialty: shortText, practice: shortText, phone: shortText}),
  words: entry => [entry.name, entry.specialty, entry.practice],
  summary: ({record: entry}) => ({
    title: entry.name,
    detail: joinFilled([entry.specialty, entry.practice]),
    text: entry.phone,
  }),
};
