import {freeText, moment, record} from '../fields';
import {problem} from '../problems';

export const note = {
  list: 'notes',
  schema: record({at: moment, text: freeText.refine(text => text.trim() !== '', problem('problem.required'))}),
  when: ({at}) => at,
  words: ({text}) => [text],
  timeline: {type: 'notes', icon: 'note-text-outline'},
  summary: ({record: {at, text}}, {t, format}) => ({title: t('codes.kind.note'), detail: format.time(at), text}),
};
