import * as z from 'zod';
import {CIRCUMSTANCES} from '../../codes/circumstances';
import {inBodyOrder, REGIONS} from '../../codes/regions';
import {isListedType} from '../../codes/symptomTypes';
import {OPEN_END} from '../../utilities/days';
import {dayOf, instantOf, MINUTE_MS, momentOf, offsetOf} from '../../utilities/moments';
import {capitalized, fold, joinFilled} from '../../utilities/text';
import {flag, freeText, moment, name, oneOf, optional, rating, record, wholeNumber} from '../fields';
import {intensityInWords, regionsInWords, spanInWords, typeInWords} from '../symptoms/wording';

const CENTURY_IN_MINUTES = 100 * 366 * 24 * 60;

/** Topics from this one on are those of the user's own type names. */
export const OWN_TOPICS = '~';

/** What is noted of a symptom at one time: at its start, and in each update. */
export const observationFields = {
  regions: z.array(oneOf(REGIONS)).default([]).transform(inBodyOrder),
  intensity: rating,
  isNewOrWorse: flag,
  note: freeText,
};
export const observationCodes = ({regions, isNewOrWorse}) => [
  ...regions.map(region => `region.${region}`),
  ...(isNewOrWorse ? ['mark.newOrWorse'] : []),
];

// The duration decides when it ended. `endedAt` adds only the offset of the clock at that time.
function withEnd(symptom) {
  const {startedAt, durationMinutes, endedAt} = symptom;
  if (durationMinutes === null) return {...symptom, endedAt: null};
  const end = instantOf(startedAt) + durationMinutes * MINUTE_MS;
  return {...symptom, endedAt: momentOf(end, offsetOf(endedAt ?? startedAt))};
}

export const symptom = {
  list: 'symptoms',
  schema: record({
    startedAt: moment,
    type: name,
    ...observationFields,
    durationMinutes: optional(wholeNumber(0, CENTURY_IN_MINUTES)),
    endedAt: optional(moment),
    circumstances: z.array(oneOf(CIRCUMSTANCES)).default([]),
  }).transform(withEnd),
  together: [['startedAt', 'durationMinutes', 'endedAt']],
  when: ({startedAt}) => startedAt,
  lastDay: ({endedAt}) => (endedAt ? dayOf(endedAt) : OPEN_END),
  topic: ({type, regions}) => `${isListedType(type) ? type : OWN_TOPICS + fold(type)}\n${regions}`,
  words: ({type, note}) => [!isListedType(type) && type, note],
  codes: entry => [
    ...(isListedType(entry.type) ? [`symptomType.${entry.type}`] : []),
    ...observationCodes(entry),
    ...(entry.endedAt ? [] : ['mark.ongoing']),
    ...entry.circumstances.map(code => `circumstance.${code}`),
  ],
  timeline: {type: 'symptoms'},
  summary: ({record: entry}, wording) => ({
    title: typeInWords(entry.type, wording),
    detail: joinFilled([
      capitalized(regionsInWords(entry.regions, wording)),
      intensityInWords(entry.intensity, wording),
      spanInWords(entry, wording, dayOf(entry.startedAt)),
      ...entry.circumstances.map(code => wording.t(`codes.circumstance.${code}`)),
    ]),
    text: entry.note,
  }),
};
