import {day, optional, optionalName, record} from '../fields';

export const PROFILE_ID = 'profile';

export const profile = {
  schema: record({name: optionalName, birthDate: optional(day)}),
  naturalId: () => PROFILE_ID,
};
