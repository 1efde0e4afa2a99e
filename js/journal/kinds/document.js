import * as z from 'zod';
import {fileName, id, name, oneOf, optional, record} from '../fields';

export const document = {
  list: 'documents',
  schema: record({
    title: name,
    pageFiles: z.array(fileName).min(1).max(100),
    linkedType: optional(oneOf(['appointment', 'result'])),
    linkedId: optional(id),
  }),
  parent: {kinds: ['appointment', 'result'], field: 'linkedId', whenGone: {linkedType: null, linkedId: null}},
  files: ({pageFiles}) => pageFiles,
  words: ({title}) => [title],
  timeline: {type: 'documents', icon: 'file-document-outline'},
  summary: ({record: entry}) => ({title: entry.title}),
};
