/** Any other `form` of a medication is the user's own words. */
export const MEDICATION_FORMS = ['tablet', 'capsule', 'injection', 'infusion', 'drops', 'spray'];
