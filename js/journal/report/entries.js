// Courses and results. Each starts from its kind's own summary, as its card does.
import {joinFilled} from '../../utilities/text';
import {summaryOf} from '../entries';
import {isInLabTable, labObservation, labSeries, labTable} from '../observations/labs';
import {restInWords} from './counting';

const MOST = {courses: 8, results: 6, series: 24, values: 4};

export function coursesInWords(courses, wording) {
  const entries = courses.slice(-MOST.courses).map(record => {
    const {title, detail} = summaryOf('therapyCourse', {record}, wording);
    return {title, subtitle: detail};
  });
  return {entries: entries.reverse(), rest: restInWords('courses', courses, MOST.courses, wording)};
}

function labEntry(series, wording) {
  const {title, reference, rows} = labTable({...series, results: series.results.slice(-MOST.values)}, wording);
  const values = rows.map(row => ({
    label: row.day,
    value: row.value,
    text: joinFilled([row.reference, row.note], '\n'),
  }));
  // The lowest or highest may be among those left out.
  const detail = rows.length < series.results.length && series.measured.length > 0 && labObservation(series, wording);
  return {title, subtitle: reference, detail, values};
}

/** Scans, check-ups and vaccinations, newest first, and then the latest values of each lab series. */
export function resultsInWords(results, wording) {
  const described = results.filter(result => !isInLabTable(result));
  const scansLast = [...described].sort((one, other) => (one.kind === 'mri') - (other.kind === 'mri'));
  const kept = new Set(scansLast.slice(-MOST.results));
  const lastDayOf = series => series.results.at(-1).date;
  const labs = labSeries(results)
    .sort((one, other) => lastDayOf(other).localeCompare(lastDayOf(one)))
    .slice(0, MOST.series)
    .sort((one, other) => one.key.localeCompare(other.key))
    .map(series => labEntry(series, wording));

  function resultEntry(record) {
    const {title, detail, text} = summaryOf('result', {record}, wording, {dated: true});
    return {title, subtitle: detail, text};
  }
  return {
    entries: [
      ...described
        .filter(result => kept.has(result))
        .reverse()
        .map(resultEntry),
      ...labs,
    ],
    rest: restInWords('results', results, kept.size + labs.flatMap(({values}) => values).length, wording),
  };
}
