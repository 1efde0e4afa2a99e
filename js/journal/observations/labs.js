import {grouped} from '../../utilities/lists';
import {fold, joinFilled} from '../../utilities/text';

// NFKC makes one letter of the two that keyboards offer for "µ".
const seriesKey = ({title, unit}) => `${fold(title)}\n${fold(unit.normalize('NFKC')).replaceAll(' ', '')}`;

export const hasLabValue = ({kind, labValue}) => kind === 'lab' && labValue !== null;

/** One `{key, title, unit, results}` for each name and unit, from results that come oldest first. */
export const labSeries = results =>
  [...grouped(results.filter(hasLabValue), seriesKey)]
    .map(([key, own]) => ({key, title: own.at(-1).title, unit: own.at(-1).unit.trim(), results: own}))
    .sort((one, other) => one.key.localeCompare(other.key));

export const readLabSeries = async (journal, range) =>
  labSeries(await journal.list('result', {...range, topic: 'lab'}));

function roundAway(value) {
  if (value === 0) return 0;
  const step = 10 ** Math.floor(Math.log10(Math.abs(value)));
  return Math.sign(value) * Math.ceil(Math.abs(value) / step) * step;
}

/** A scale that takes in zero, so that a small change does not look like a large one. */
export function labScale({results}) {
  const values = results.map(({labValue}) => labValue);
  const min = roundAway(Math.min(0, ...values));
  return {min, max: roundAway(Math.max(0, ...values)) || (min ? 0 : 1)};
}

export const labValueInWords = (value, unit, {format}) => joinFilled([format.number(value), unit], ' ');

export function labObservation({title, unit, results}, wording) {
  const values = results.map(({labValue}) => labValue);
  const inWords = value => labValueInWords(value, unit, wording);
  return wording.t('labs.observation', {
    title,
    count: values.length,
    lowest: inWords(Math.min(...values)),
    highest: inWords(Math.max(...values)),
    latest: inWords(values.at(-1)),
    day: wording.format.day(results.at(-1).date),
  });
}
