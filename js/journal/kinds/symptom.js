import {inBodyOrder, regionOf, REGIONS} from '../../codes/regions';
import {isListedType} from '../../codes/symptomTypes';
import {OPEN_END} from '../../utilities/days';
import {unique} from '../../utilities/lists';
import {DAY_MINUTES, dayOf, instantOf, MINUTE_MS, momentOf, offsetOf} from '../../utilities/moments';
import {capitalized, fold, joinFilled} from '../../utilities/text';
import {
  day,
  flag,
  freeText,
  listOf,
  moment,
  name,
  oneOf,
  optional,
  rating,
  record,
  tidied,
  wholeNumber,
} from '../fields';
import {circumstanceCodes, circumstances, circumstancesInWords} from '../symptoms/circumstances';
import {isLasting} from '../symptoms/trails';
import {entryRatingInWords, regionsInWords, roughDayInWords, spanInWords, typeInWords} from '../symptoms/wording';

const CENTURY_IN_MINUTES = 100 * 366 * DAY_MINUTES;

/** Topics from this one on are those of the user's own type names. */
export const OWN_TOPICS = '~';
const MOST_OCCURRENCES = 999;

/** What is noted of a symptom at one time: in its entry, and in each update. */
export const observationFields = {
  regions: tidied(listOf(oneOf(REGIONS)), inBodyOrder),
  intensity: rating,
  isNewOrWorse: flag,
  toldDoctorOn: optional(day),
  circumstances,
  note: freeText,
};
export const observationCodes = ({regions, isNewOrWorse, circumstances: codes}) => [
  ...unique([...regions, ...regions.map(regionOf)]).map(region => `region.${region}`),
  ...(isNewOrWorse ? ['mark.newOrWorse'] : []),
  ...circumstanceCodes(codes),
];

// Null is to the minute. Otherwise the start is the first moment of its day, month or year.
const precision = optional(oneOf(['day', 'month', 'year']));

// The duration decides when it ended. `endedAt` adds only the offset of the clock at that time.
function withEnd(symptom) {
  const {startedAt, durationMinutes, endedAt} = symptom;
  if (durationMinutes === null) return {...symptom, endedAt: null, endPrecision: null};
  const end = instantOf(startedAt) + durationMinutes * MINUTE_MS;
  return {...symptom, endedAt: momentOf(end, offsetOf(endedAt ?? startedAt))};
}

export const symptom = {
  list: 'symptoms',
  schema: tidied(
    record({
      startedAt: moment,
      startPrecision: precision,
      type: name,
      ...observationFields,
      // When the entry's rating held, if not at the start.
      ratedAt: optional(moment),
      durationMinutes: optional(wholeNumber(0, CENTURY_IN_MINUTES)),
      endedAt: optional(moment),
      // An end that follows from a rough start and a length is as rough as that start.
      endPrecision: precision,
      occurrences: optional(wholeNumber(1, MOST_OCCURRENCES)),
      // When the user last said, with no rating, that it was still there. Null stands for `createdAt`.
      confirmedAt: optional(moment),
    }),
    withEnd,
  ),
  together: [['startedAt', 'startPrecision', 'durationMinutes', 'endedAt', 'endPrecision', 'ratedAt']],
  // A restore is not the user saying that it is still there.
  ifUndated: ({startedAt}) => ({confirmedAt: startedAt}),
  when: ({startedAt}) => startedAt,
  lastDay: ({endedAt}) => (endedAt ? dayOf(endedAt) : OPEN_END),
  topic: ({type, regions}) => `${isListedType(type) ? type : OWN_TOPICS + fold(type)}\n${regions}`,
  words: ({type, note}) => [!isListedType(type) && type, note],
  codes: entry => [
    ...(isListedType(entry.type) ? [`symptomType.${entry.type}`] : []),
    ...observationCodes(entry),
    ...(entry.endedAt ? [] : ['mark.ongoing']),
  ],
  passesOn: ({type}) => (isListedType(type) ? {codes: [`symptomType.${type}`]} : {words: [type]}),
  timeline: {
    type: 'symptoms',
    heading: ({startedAt, startPrecision}, wording) => roughDayInWords(startedAt, startPrecision, wording),
    end: entry => (isLasting(entry) && !entry.endPrecision ? entry.endedAt : null),
  },
  summary: ({record: entry}, wording) => ({
    title: typeInWords(entry.type, wording),
    detail: joinFilled(
      [
        regionsInWords(entry.regions, wording),
        joinFilled([entryRatingInWords(entry, wording), spanInWords(entry, wording, dayOf(entry.startedAt))]),
        circumstancesInWords(entry.circumstances, wording),
      ].map(capitalized),
      '\n',
    ),
    text: entry.note,
  }),
};
