export const THERAPY_KINDS = ['disease-modifying', 'corticosteroid', 'other'];

/** Any other `route` of a course is the user's own words. */
export const THERAPY_ROUTES = ['oral', 'intravenous', 'subcutaneous', 'intramuscular'];
