import * as z from 'zod';
import {joinFilled} from '../../utilities/text';
import {day, freeText, name, oneOf, optional, record, shortText} from '../fields';
import {problem} from '../problems';

export const RESULT_KINDS = ['checkup', 'mri', 'lab', 'vaccination'];

function summary({record: entry}, {t, format}) {
  const unlessTitle = text => text.trim() !== entry.title && text;
  return {
    title: entry.title,
    detail: joinFilled([
      unlessTitle(t(`codes.resultKind.${entry.kind}`)),
      entry.labValue != null && joinFilled([format.number(entry.labValue), entry.unit], ' '),
      entry.referenceRange && t('result.referenceIs', {range: entry.referenceRange}),
      unlessTitle(entry.vaccine),
      entry.batch && t('result.batchIs', {batch: entry.batch}),
    ]),
    text: entry.description,
  };
}

export const result = {
  list: 'results',
  schema: record({
    kind: oneOf(RESULT_KINDS),
    date: day,
    title: name,
    labValue: optional(z.number(problem('problem.notANumber'))),
    unit: shortText,
    referenceRange: shortText,
    vaccine: shortText,
    batch: shortText,
    description: freeText,
  }),
  together: [['labValue', 'unit', 'referenceRange']],
  when: ({date}) => date,
  topic: ({kind}) => kind,
  words: entry => [entry.title, entry.unit, entry.referenceRange, entry.vaccine, entry.batch, entry.description],
  codes: ({kind}) => [`resultKind.${kind}`],
  timeline: {type: 'results', icon: 'clipboard-text-outline'},
  summary,
};
