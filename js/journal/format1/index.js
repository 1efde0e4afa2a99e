// What differs between format 1 and today's. Only the migration and the file reader use this folder.
import {format1Medication, upgradeMedications} from './medications';
import {upgradeTitles} from './titles';

/** By kind, the schema of a format 1 record where today's does not read it. */
export const FORMAT_1_SCHEMAS = {medication: format1Medication};

/** Today's records from format 1's, both as a list for each kind. Two phones must get the same from the same. */
export async function upgradeRecords(records) {
  return {...records, ...upgradeTitles(records), ...upgradeMedications(records)};
}
