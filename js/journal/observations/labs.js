import {grouped, unique} from '../../utilities/lists';
import {fold, joinFilled} from '../../utilities/text';
import {NO_BREAK, withUnitsAttached} from '../../utilities/units';
import {labValueInWords} from '../kinds/result';

const LONGEST_VALUE_IN_WORDS = 40;
const BARE_LIMIT = /^[<>≤≥]=? ?[\d.,]+$/;
// Ten years of a sheet every quarter.
const RECALLED_VALUES = 500;

// Case tells "G/l" from "g/l", but the litre has two letters. NFKC makes one of the two that keyboards offer for "µ".
const unitKey = unit => unit.normalize('NFKC').replace(/\s/g, '').replaceAll('L', 'l');
export const labSeriesKey = ({title, unit}) => `${fold(title)}\n${unitKey(unit)}`;

/** Whether it is a lab result that says something, as a number or in words. */
export const isInLabTable = ({kind, labValue, description}) =>
  kind === 'lab' && (labValue !== null || description.trim() !== '');

/**
 * One `{key, title, unit, results, measured}` for each name and unit, from results that come oldest first.
 * `measured` are those of its results that are numbers.
 */
export const labSeries = results =>
  [...grouped(results.filter(isInLabTable), labSeriesKey)]
    .map(([key, own]) => ({
      key,
      title: own.at(-1).title,
      unit: own.at(-1).unit.trim(),
      results: own,
      measured: own.filter(({labValue}) => labValue !== null),
    }))
    .sort((one, other) => one.key.localeCompare(other.key));

/**
 * `{key, title, unit, referenceRange, dates}` for each name and unit that was entered before, with the range last
 * given. Those of the latest sheet come first, in the order in which they were entered.
 */
export async function readEarlierLabs(journal) {
  const results = await journal.list('result', {topic: 'lab', newestFirst: true, limit: RECALLED_VALUES});
  const bySheet = [...grouped(results, ({date}) => date).values()].flatMap(sheet => sheet.reverse());
  return [...grouped(bySheet, labSeriesKey)].map(([key, own]) => ({
    key,
    title: own[0].title,
    unit: own[0].unit.trim(),
    referenceRange: own.map(({referenceRange}) => referenceRange.trim()).find(Boolean) ?? '',
    dates: own.map(({date}) => date),
  }));
}

/** With no number, a short first line of the description stands in its place. */
function valueAndNote({labValue, unit, description}, wording) {
  if (labValue !== null) return {value: labValueInWords(labValue, unit, wording), note: description};
  const [first, ...rest] = description.trim().split(/\s*\n/);
  if (first.length > LONGEST_VALUE_IN_WORDS) return {value: wording.t('labs.inWords'), note: description};
  const value = BARE_LIMIT.test(first) ? joinFilled([first, unit.trim()], NO_BREAK) : withUnitsAttached(first);
  return {value, note: rest.join('\n')};
}

/**
 * A series in words: `{title, reference, rows}`, each row `{id, day, value, isMeasured, reference, note}`.
 * The reference range stands once if all rows share it, and otherwise in each row that has one.
 */
export function labTable({title, results}, wording) {
  const {t, format} = wording;
  const references = results
    .map(({referenceRange}) => withUnitsAttached(referenceRange.trim()))
    .map(range => range && t('result.referenceIs', {range}));
  const isShared = unique(references).length === 1;
  return {
    title,
    reference: isShared ? references[0] : '',
    rows: results.map((result, index) => ({
      id: result.id,
      day: format.day(result.date),
      isMeasured: result.labValue !== null,
      reference: isShared ? '' : references[index],
      ...valueAndNote(result, wording),
    })),
  };
}

function roundAway(value) {
  if (value === 0) return 0;
  const step = 10 ** Math.floor(Math.log10(Math.abs(value)));
  return Math.sign(value) * Math.ceil(Math.abs(value) / step) * step;
}

/** A scale that takes in zero, so that a small change does not look like a large one. */
export function labScale({measured}) {
  const values = measured.map(({labValue}) => labValue);
  const min = roundAway(Math.min(0, ...values));
  return {min, max: roundAway(Math.max(0, ...values)) || (min ? 0 : 1)};
}

/** For a series with numbers. If it also has results in words, the sentence says that it leaves them out. */
export function labObservation({title, unit, results, measured}, wording) {
  const values = measured.map(({labValue}) => labValue);
  const inWords = value => labValueInWords(value, unit, wording);
  return wording.t(measured.length === results.length ? 'labs.observation' : 'labs.observationOfNumbers', {
    title,
    count: values.length,
    lowest: inWords(Math.min(...values)),
    highest: inWords(Math.max(...values)),
    latest: inWords(values.at(-1)),
    day: wording.format.day(measured.at(-1).date),
  });
}
