// The export's journal.json. docs/export-and-sync.md describes it.
import {KINDS, kindsWhere} from '../kinds';
import {problem} from '../problems';

export const FORMAT = 'ms-journal';
export const VERSION = 2;
export const MOST_RECORDS = 1000000;

export const LISTED_KINDS = kindsWhere(({list}) => list);

/**
 * Why a file cannot be used. The message is a `problem`. `place` is `{key, kind, number, id, field, value, allowed}`, as far as
 * they are known, where `key` is the name of the list in the file.
 */
export class Refusal extends Error {
  constructor(message, place) {
    super(message);
    this.place = place;
  }
}

export const refusal = (cause, values, place) => new Refusal(problem(`refusal.${cause}`, values), place);

/** Contents are `{records, deletions, undone}`, with a list of records for every kind. */
export const countRecords = ({records}) => Object.values(records).reduce((sum, list) => sum + list.length, 0);

export const pictureNamesIn = ({records}) =>
  new Set(
    Object.entries(records).flatMap(([kind, list]) => (KINDS[kind].files ? list.flatMap(KINDS[kind].files) : [])),
  );
