import {useJournal} from '../../controls';
import {readMedication} from '../../journal/doses/stored';

/**
 * `{medication}` with all its plans, and whatever `readMore(journal, medication)` gives beside it. `key` names that read.
 * Undefined until it is read, and null once the medication is deleted.
 */
export const useMedication = (id, key, readMore) =>
  useJournal(['medication', id, key], async journal => {
    const medication = await readMedication(journal, id);
    return medication && {medication, ...(await readMore?.(journal, medication))};
  });
