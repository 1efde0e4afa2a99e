import {flag, freeText, record, shortText} from '../fields';

export const EMERGENCY_INFO_ID = 'emergencyInfo';

export const emergencyInfo = {
  schema: record({
    diagnosisText: freeText,
    allergies: freeText,
    contactName: shortText,
    contactPhone: shortText,
    showOnLockScreen: flag,
  }),
  naturalId: () => EMERGENCY_INFO_ID,
};
