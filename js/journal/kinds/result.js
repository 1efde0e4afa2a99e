import * as z from 'zod/mini';
import {joinFilled} from '../../utilities/text';
import {NO_BREAK} from '../../utilities/units';
import {day, freeText, oneOf, optional, optionalName, record, rule, shortText} from '../fields';
import {problem} from '../problems';

export const RESULT_KINDS = ['checkup', 'mri', 'lab', 'vaccination'];

/** What the user calls a result, if anything. */
export const ownNameOfResult = ({title, vaccine}) => title || vaccine.trim();
const resultTitle = (entry, {t}) => ownNameOfResult(entry) || t(`codes.resultKind.${entry.kind}`);
export const labValueInWords = (value, unit, {format}) => joinFilled([format.number(value), unit.trim()], NO_BREAK);

function summary({record: entry}, wording) {
  const {t} = wording;
  const title = resultTitle(entry, wording);
  const unlessTitle = text => text.trim() !== title && text;
  return {
    title,
    detail: joinFilled([
      unlessTitle(t(`codes.resultKind.${entry.kind}`)),
      entry.labValue === null ? entry.unit.trim() : labValueInWords(entry.labValue, entry.unit, wording),
      entry.referenceRange && t('result.referenceIs', {range: entry.referenceRange}),
      unlessTitle(entry.vaccine),
      entry.batch && t('result.batchIs', {batch: entry.batch}),
    ]),
    text: entry.description,
  };
}

export const result = {
  list: 'results',
  schema: record(
    {
      kind: oneOf(RESULT_KINDS),
      date: day,
      title: optionalName,
      labValue: optional(z.number(problem('problem.notANumber'))),
      unit: shortText,
      referenceRange: shortText,
      vaccine: shortText,
      batch: shortText,
      description: freeText,
    },
    rule(({kind, title}) => kind !== 'lab' || title !== '', 'title', problem('problem.required')),
  ),
  together: [['labValue', 'unit', 'referenceRange']],
  when: ({date}) => date,
  topic: ({kind}) => kind,
  words: entry => [entry.title, entry.unit, entry.referenceRange, entry.vaccine, entry.batch, entry.description],
  codes: ({kind}) => [`resultKind.${kind}`],
  timeline: {type: 'results', icon: 'clipboard-text-outline'},
  summary,
};
