// The export file: a zip of journal.json and files/. docs/export-and-sync.md describes it.
import {refusal} from '../../journal/exchange/format';

export const JOURNAL = 'journal.json';
export const PICTURES = 'files/';

const MB = 1e6;
const LIMITS = {whole: 16000 * MB, journal: 500 * MB, picture: 50 * MB};

/** Writing and reading keep the same limits, so that whatever exports also restores. */
export function checkSize(part, size) {
  if (size > LIMITS[part]) throw refusal(`tooLarge.${part}`, {most: LIMITS[part] / MB});
}
