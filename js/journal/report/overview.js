import {eventLanes} from './eventLanes';
import {bandOf, barsOf} from './symptomLanes';
import {symptomTable, unlistedInWords} from './symptomTable';
import {rowInWords, tidied} from './tables';

const hasSign = sign => lane => lane.events?.some(event => event.sign === sign);

// The signs that their lane's title does not explain.
const IS_IN = {
  rated: ({runs}) => runs?.some(({rating}) => rating !== null),
  unrated: ({runs}) => runs?.some(({rating}) => rating === null),
  unknown: ({unknown}) => unknown?.length > 0,
  mark: ({marks}) => marks?.length > 0,
  bars: ({bars}) => bars?.length > 0,
  taken: hasSign('taken'),
  skipped: hasSign('skipped'),
  missed: hasSign('missed'),
};

/**
 * A summary and its `subjects` on one time axis, as `{picture, tables, rest}`. The picture is
 * `{range, lanes, signs}`, and each lane's `description` says in words what it shows.
 */
export function overviewOf(summary, subjects, wording) {
  const {range} = summary;
  const table = symptomTable(subjects, summary.parts.symptoms?.noted ?? [], range, wording);
  const ofSymptoms = table.flatMap(({code, columns, rows}) =>
    rows.map((row, index) => ({
      title: row.title,
      subtitle: row.subtitle,
      description: rowInWords(row, columns),
      ...(code === 'short' ? barsOf : bandOf)(subjects[code][index], range),
    })),
  );
  const lanes = [...ofSymptoms, ...eventLanes(summary, wording)];
  const signs = Object.keys(IS_IN)
    .filter(sign => lanes.some(IS_IN[sign]))
    .map(sign => ({sign, text: wording.t(`report.sign.${sign}`)}));
  return {
    picture: lanes.length > 0 && {range, lanes, signs},
    tables: ofSymptoms.length > 0 ? [tidied(table)] : [],
    rest: unlistedInWords(subjects, wording),
  };
}
