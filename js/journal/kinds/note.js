import {id, moment, optional, record, requiredText} from '../fields';

export const note = {
  list: 'notes',
  schema: record({
    at: moment,
    text: requiredText,
    medicationId: optional(id),
  }),
  when: ({at}) => at,
  parent: {kinds: ['medication'], field: 'medicationId', whenGone: {medicationId: null}},
  words: ({text}) => [text],
  timeline: {type: 'notes', icon: 'note-text-outline'},
  summary: ({record: {at, text}, parent}, {t, format}) => ({
    title: parent ? t('medication.noteOn', {name: parent.name}) : t('codes.kind.note'),
    detail: format.time(at),
    text,
  }),
};
