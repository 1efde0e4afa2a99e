// Puts a summary into words. Doctor mode, the preview and the PDF only lay out what comes from here.
import {joinFilled} from '../../utilities/text';
import {nameInWords} from '../doses/wording';
import {CHECK_IN_SCALES, checkInObservations, checkInPoints} from '../observations/checkIns';
import {tallyInWords} from '../observations/doses';
import {courseEntries, medicationEntries, noteEntries, questionEntries, resultEntries} from './entries';
import {monthsOf} from './strip';
import {symptomEntries} from './symptomEntries';

function section(code, entries, {t}, legend) {
  const said = entries.length > 0 ? {legend} : {remark: t(`report.empty.${code}`)};
  return {code, title: t(`report.section.${code}`), entries, ...said};
}

const legendOf = (code, {marks}, {t}) =>
  joinFilled([t(`report.legend.${code}`), marks.length > 0 && t('report.legend.steroids')], ' ');

function symptomSections(trails, wording, axis) {
  const {marked, others} = symptomEntries(trails, axis, wording);
  const legend = legendOf('symptoms', axis, wording);
  if (trails.length === 0) return section('symptoms', [], wording);
  if (marked.length === 0) return [section('marked', [], wording), section('symptoms', others, wording, legend)];
  return [
    section('marked', marked, wording, legend),
    ...(others.length > 0 ? [section('others', others, wording)] : []),
  ];
}

const scaleSection = scale => (periods, wording, axis) => {
  const {t} = wording;
  const points = checkInPoints(periods.current, scale);
  return {
    code: scale,
    title: t(`report.section.${scale}`),
    remark: checkInObservations(periods, scale, wording).join(' '),
    entries: [],
    chart: points.length > 0 && {...axis, ...CHECK_IN_SCALES[scale], points, label: t(`history.chart.${scale}`)},
    legend: points.length > 0 && legendOf(scale, axis, wording),
  };
};

const listed = (code, entriesOf) => (found, wording, axis, parts) =>
  section(code, entriesOf(found, wording, parts), wording);

const SECTIONS_OF = {
  medications: listed('medications', medicationEntries),
  questions: listed('questions', questionEntries),
  symptoms: symptomSections,
  courses: listed('courses', courseEntries),
  fatigue: scaleSection('fatigue'),
  mood: scaleSection('mood'),
  results: listed('results', resultEntries),
  doses: listed('doses', ({medications}, wording) =>
    medications.map(counts => ({title: nameInWords(counts, wording), facts: [tallyInWords(counts, wording)]})),
  ),
  notes: listed('notes', ([notes, checkIns], wording) => noteEntries(notes, checkIns, wording)),
};

/**
 * `{title, name, period, notice, sections}`. A section is `{code, title, remark, entries, chart, legend}`.
 * An entry has a `title` and short `facts`, and may have a `mark`, a `detail`, the user's `text`, `lines` of
 * `{label, value, text, note}` (side by side in print, if it `isSeries`), `regions` for its map, and a `strip`.
 */
export function composeReport({name, range, madeOn, parts}, wording) {
  const {t, format} = wording;
  const marks = (parts.courses ?? [])
    .filter(({kind, startDate}) => kind === 'corticosteroid' && startDate >= range.from)
    .map(({startDate}) => startDate);
  const axis = {range, marks, months: monthsOf(range, wording)};
  return {
    title: t('report.title'),
    name,
    period: `${format.dayWithYear(range.from)} – ${format.dayWithYear(range.to)}`,
    notice: t('report.notice', {day: format.dayWithYear(madeOn), year: madeOn.slice(0, 4)}),
    sections: Object.entries(parts).flatMap(([part, found]) => SECTIONS_OF[part](found, wording, axis, parts)),
  };
}
