import {extentOf} from '../../codes/regions';
import {capitalized, joinFilled} from '../../utilities/text';
import {id, moment, record} from '../fields';
import {circumstancesInWords} from '../symptoms/circumstances';
import {intensityInWords, regionsInWords, typeInWords} from '../symptoms/wording';
import {observationCodes, observationFields} from './symptom';

export const symptomUpdate = {
  list: 'symptomUpdates',
  schema: record({symptomId: id, at: moment, ...observationFields}),
  when: ({at}) => at,
  parent: {kinds: ['symptom'], field: 'symptomId'},
  // Sorts as text, so that an index finds a symptom's widest map.
  topic: ({regions}) => String(extentOf(regions)).padStart(3, '0'),
  words: ({note}) => [note],
  codes: observationCodes,
  timeline: {type: 'symptoms', inRounds: true},
  summary: ({record: update, parent}, wording) => ({
    title: wording.t('symptom.updateOf', {type: typeInWords(parent?.type ?? '', wording)}),
    detail: joinFilled(
      [
        regionsInWords(update.regions, wording),
        joinFilled([intensityInWords(update.intensity, wording, parent?.type), wording.format.time(update.at)]),
        circumstancesInWords(update.circumstances, wording),
      ].map(capitalized),
      '\n',
    ),
    text: update.note,
  }),
};
