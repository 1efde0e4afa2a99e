import * as z from 'zod';
import {fileName, id, name, oneOf, optional, record} from '../fields';
import {problem} from '../problems';

export const PAGE_LIMIT = 100;
export const LINKED_KINDS = ['appointment', 'result'];

function linkInWords({record: {linkedType}, parent}, t) {
  if (!parent) return '';
  const own = linkedType === 'result' ? parent.title : parent.type?.trim();
  return t('document.linkedTo', {name: own || t('codes.kind.appointment')});
}

export const document = {
  list: 'documents',
  schema: record({
    title: name,
    pageFiles: z
      .array(fileName)
      .min(1, problem('document.noPages'))
      .max(PAGE_LIMIT, problem('document.tooManyPages', {max: PAGE_LIMIT})),
    linkedType: optional(oneOf(LINKED_KINDS)),
    linkedId: optional(id),
  }),
  together: [['linkedId', 'linkedType']],
  parent: {kinds: LINKED_KINDS, field: 'linkedId', whenGone: {linkedType: null, linkedId: null}},
  files: ({pageFiles}) => pageFiles,
  words: ({title}) => [title],
  timeline: {type: 'documents', icon: 'file-document-outline'},
  summary: (entry, {t}) => ({
    title: entry.record.title,
    detail: t('document.pageCount', {count: entry.record.pageFiles.length}),
    text: linkInWords(entry, t),
  }),
};
