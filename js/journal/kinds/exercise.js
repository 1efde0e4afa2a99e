import {fileName, freeText, name, oneOf, optional, record, shortText} from '../fields';

export const exercise = {
  list: 'exercises',
  schema: record({
    name,
    category: oneOf(['physio', 'occupational', 'strength']),
    instructions: freeText,
    photoPath: optional(fileName),
    machine: shortText,
  }),
  files: ({photoPath}) => (photoPath ? [photoPath] : []),
  words: entry => [entry.name, entry.machine],
};
