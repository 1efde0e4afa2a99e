// Puts a summary into words. Doctor mode, the preview and the PDF only lay out what comes from here.
import {dayOf} from '../../utilities/moments';
import {joinFilled} from '../../utilities/text';
import {CHECK_IN_SCALES, checkInAverages, checkInObservations, checkInPoints} from '../observations/checkIns';
import {coursesInWords, resultsInWords} from './entries';
import {episodesEntry} from './episodesEntry';
import {lastDates} from './lastDates';
import {medicationTables} from './medicationTables';
import {notesInWords} from './notes';
import {overviewOf} from './overview';
import {questionsInWords} from './questions';
import {subjectsOf} from './subjects';
import {trailEntry} from './trailEntry';

const MOST_SUBJECTS = 15;
const LONGEST_DIAGNOSIS = 200;

function overviewSection(summary, subjects, wording) {
  const overview = overviewOf(summary, subjects, wording);
  const remark = summary.parts.symptoms?.trails.length === 0 && wording.t('observation.noSymptoms');
  return (overview.picture || remark) && {...overview, remark};
}

function medicationSection(summary, wording) {
  const {tables, rest} = medicationTables(summary, wording);
  const part = summary.parts.medications ? 'medications' : 'doses';
  const remark = tables.length === 0 && wording.t(`report.empty.${part}`);
  return {title: wording.t(`report.section.${part}`), remark, tables, rest};
}

function detailSection({begun, either, before, short}, range, wording) {
  const {t} = wording;
  const entries = [
    ...[...begun, ...either, ...before].map(subject => trailEntry(subject, range, wording)),
    ...short.map(subject => episodesEntry(subject, range, wording)),
  ];
  const hasAverages = entries.some(({chart}) => chart?.averages?.length > 0);
  const legend = joinFilled([t('report.legend.symptoms'), hasAverages && t('report.legend.averages')], ' ');
  return entries.length > 0 && {entries, legend};
}

function scaleSection(scale, periods, wording) {
  const {t} = wording;
  const {range, current} = periods;
  const [points, averages] = [checkInPoints(current, scale), checkInAverages(current, scale, wording)];
  const remark = checkInObservations(periods, scale, wording).join(' ');
  if (points.length === 0) return {remark};
  return {
    remark,
    chart: {label: t(`history.chart.${scale}`), range, ...CHECK_IN_SCALES[scale], points, averages},
    legend: joinFilled([t(`report.legend.${scale}`), averages.length > 0 && t('report.legend.averages')], ' '),
  };
}

function sectionsOf(summary, wording) {
  const {t, format} = wording;
  const {range, parts} = summary;
  const {symptoms, medications, doses, questions, courses, fatigue, mood, results, notes} = parts;
  const subjects = subjectsOf(symptoms?.trails ?? [], range, MOST_SUBJECTS);
  const facts = lastDates(parts, wording);
  const sections = {
    overview: overviewSection(summary, subjects, wording),
    dates: facts.length > 0 && {title: t('report.section.dates', {day: format.day(range.to)}), facts},
    medications: (medications || doses) && medicationSection(summary, wording),
    questions: questions && questionsInWords(questions, wording),
    details: detailSection(subjects, range, wording),
    fatigue: fatigue && scaleSection('fatigue', fatigue, wording),
    mood: mood && scaleSection('mood', mood, wording),
    courses: courses && coursesInWords(courses.within, wording),
    results: results && resultsInWords(results.within, wording),
    notes: notes && notesInWords(parts, range, wording),
  };
  return Object.entries(sections)
    .filter(([, content]) => content)
    .map(([code, content]) => ({
      code,
      title: content.title ?? t(`report.section.${code}`),
      remark: content.entries?.length === 0 && t(`report.empty.${code}`),
      entries: [],
      ...content,
    }));
}

function personInWords({birthDate, diagnosis}, {t, format}) {
  const letters = [...diagnosis.trim().replace(/\s*\n\s*/g, ' · ')];
  return joinFilled([
    birthDate && t('report.born', {day: format.dayWithYear(birthDate)}),
    letters.slice(0, LONGEST_DIAGNOSIS).join('') + (letters.length > LONGEST_DIAGNOSIS ? '…' : ''),
  ]);
}

/** A report as README.md in this folder describes it. `visit` is the `{record, parent}` with which its range begins, if any. */
export function composeReport(summary, wording, visit) {
  const {t, format} = wording;
  const {name, range, madeOn, parts} = summary;
  const since = visit && parts.visits && t('report.sinceVisit', {day: format.day(dayOf(visit.record.startsAt))});
  return {
    title: t('report.title'),
    name,
    person: parts.person ? personInWords(parts.person, wording) : '',
    period: `${format.dayWithYear(range.from)} – ${format.dayWithYear(range.to)}`,
    since: since ? joinFilled([since, visit.parent?.name]) : '',
    notice: t('report.notice', {day: format.dayWithYear(madeOn), year: madeOn.slice(0, 4)}),
    sections: sectionsOf(summary, wording),
  };
}
