import {day, optional, record, shortText} from '../fields';

export const PROFILE_ID = 'profile';

export const profile = {
  schema: record({name: shortText.transform(name => name.trim()), birthDate: optional(day)}),
  naturalId: () => PROFILE_ID,
};
