import {capitalized, joinFilled} from '../../utilities/text';
import {id, moment, record} from '../fields';
import {intensityInWords, regionsInWords, typeInWords} from '../symptoms/wording';
import {observationCodes, observationFields} from './symptom';

export const symptomUpdate = {
  list: 'symptomUpdates',
  schema: record({symptomId: id, at: moment, ...observationFields}),
  when: ({at}) => at,
  parent: {kinds: ['symptom'], field: 'symptomId'},
  words: ({note}) => [note],
  codes: observationCodes,
  timeline: {type: 'symptoms'},
  summary: ({record: update, parent}, wording) => ({
    title: wording.t('symptom.updateOf', {type: typeInWords(parent?.type ?? '', wording)}),
    detail: joinFilled([
      capitalized(regionsInWords(update.regions, wording)),
      intensityInWords(update.intensity, wording),
      wording.format.time(update.at),
    ]),
    text: update.note,
  }),
};
