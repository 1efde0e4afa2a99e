import {id, moment, oneOf, optional, record} from '../fields';

export const doseEvent = {
  list: 'doseEvents',
  schema: record({
    medicationId: id,
    scheduledAt: optional(moment),
    status: oneOf(['due', 'taken', 'skipped', 'missed']),
    actedAt: optional(moment),
  }),
  when: ({scheduledAt, actedAt}) => scheduledAt ?? actedAt,
  parent: {kinds: ['medication'], field: 'medicationId'},
  timeline: {type: 'doses', icon: 'pill', oneRowADay: true, pastOnly: true},
  summary: (entry, {t}) => ({title: t('codes.kind.doseEvent')}),
};
