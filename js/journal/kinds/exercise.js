import {EXERCISE_CATEGORIES} from '../../codes/exerciseCategories';
import {joinFilled} from '../../utilities/text';
import {fileName, flag, freeText, name, oneOf, optional, record, shortText} from '../fields';

export const exercise = {
  list: 'exercises',
  schema: record({
    name,
    category: oneOf(EXERCISE_CATEGORIES),
    instructions: freeText,
    photoPath: optional(fileName),
    machine: shortText,
    isDaily: flag,
  }),
  files: ({photoPath}) => (photoPath ? [photoPath] : []),
  // Not its machine: that is only the default for a new session, and search finds each session by its own.
  words: entry => [entry.name],
  codes: ({category}) => [`exerciseCategory.${category}`],
  summary: ({record: entry}, {t}) => ({
    title: entry.name,
    detail: joinFilled([entry.isDaily && t('exercise.isDaily'), entry.machine]),
  }),
};
