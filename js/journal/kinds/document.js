import * as z from 'zod/mini';
import {fileName, id, oneOf, optional, optionalName, record, rule} from '../fields';
import {problem} from '../problems';
import {ownNameOfResult, RESULT_KINDS} from './result';

export const PAGE_LIMIT = 100;
export const LINKED_KINDS = ['appointment', 'result'];

const codeOf = namedAfter => `${namedAfter === 'appointment' ? 'kind' : 'resultKind'}.${namedAfter}`;

export const documentTitle = ({title, namedAfter}, {t}) => title || t(`codes.${codeOf(namedAfter)}`);

/** The name that a document takes from an appointment or result: the user's words for that, or else a code. */
export function nameTakenFrom(linked) {
  const {kind = 'appointment'} = linked;
  const title = kind === 'appointment' ? linked.type.trim() : ownNameOfResult(linked);
  return {title, namedAfter: title ? null : kind};
}

const linkInWords = ({parent}, wording) =>
  parent ? wording.t('document.linkedTo', {name: documentTitle(nameTakenFrom(parent), wording)}) : '';

export const document = {
  list: 'documents',
  schema: record(
    {
      title: optionalName,
      namedAfter: optional(oneOf(['appointment', ...RESULT_KINDS])),
      pageFiles: z
        .array(fileName)
        .check(
          z.minLength(1, problem('document.noPages')),
          z.maxLength(PAGE_LIMIT, problem('document.tooManyPages', {max: PAGE_LIMIT})),
        ),
      linkedType: optional(oneOf(LINKED_KINDS)),
      linkedId: optional(id),
    },
    rule(({title, namedAfter}) => title || namedAfter, 'title', problem('problem.required')),
  ),
  together: [['linkedId', 'linkedType']],
  parent: {kinds: LINKED_KINDS, field: 'linkedId', whenGone: {linkedType: null, linkedId: null}},
  files: ({pageFiles}) => pageFiles,
  words: ({title}) => [title],
  codes: ({namedAfter}) => (namedAfter ? [codeOf(namedAfter)] : []),
  timeline: {type: 'documents', icon: 'file-document-outline'},
  summary: (entry, wording) => ({
    title: documentTitle(entry.record, wording),
    detail: wording.t('document.pageCount', {count: entry.record.pageFiles.length}),
    text: linkInWords(entry, wording),
  }),
};
