// The entries of all sections but the symptoms. Each starts from its kind's own summary, as its card does.
import {grouped, unique} from '../../utilities/lists';
import {dayOf} from '../../utilities/moments';
import {KINDS} from '../kinds';
import {hasLabValue, labSeries, labValueInWords} from '../observations/labs';

export function recordEntry(kind, record, wording) {
  const {title, detail, text} = KINDS[kind].summary({record}, wording);
  return {title, facts: [detail], text};
}

export const questionEntries = (questions, {t, format}) =>
  [
    ...grouped(
      questions.filter(({text}) => text.trim() !== ''),
      ({appointment}) => appointment.id,
    ).values(),
  ].map(own => {
    const [{appointment, doctor}] = own;
    return {
      title: doctor?.name ?? t('codes.kind.appointment'),
      facts: [format.day(dayOf(appointment.startsAt)), appointment.type],
      lines: own.map(({text}, index) => ({label: `${index + 1}.`, text})),
    };
  });

function labEntry({title, unit, results}, wording) {
  const {t, format} = wording;
  const reference = ({referenceRange: range}) => range && t('result.referenceIs', {range});
  const hasOneReference = unique(results.map(({referenceRange}) => referenceRange.trim())).length === 1;
  return {
    title,
    facts: [hasOneReference && reference(results[0])],
    lines: results.map(result => ({
      label: format.day(result.date),
      value: labValueInWords(result.labValue, unit, wording),
      text: !hasOneReference && reference(result),
      note: result.description,
    })),
    isSeries: hasOneReference && results.every(({description}) => description === ''),
  };
}

/** Scans, check-ups and vaccinations, newest first, and then each series of lab values. */
export const resultEntries = (results, wording) => [
  ...results
    .filter(result => !hasLabValue(result))
    .reverse()
    .map(result => {
      const entry = recordEntry('result', result, wording);
      return {...entry, facts: [wording.format.day(result.date), ...entry.facts]};
    }),
  ...labSeries(results).map(series => labEntry(series, wording)),
];

export const noteEntries = (notes, checkIns, {t, format}) =>
  [
    ...checkIns.filter(({note}) => note.trim() !== '').map(({date, note}) => [date, t('codes.kind.checkIn'), note]),
    ...notes.map(({at, text}) => [dayOf(at), format.time(at), text]),
  ]
    .sort(([one], [other]) => one.localeCompare(other))
    .map(([day, fact, text]) => ({title: format.day(day), facts: [fact], text}));
