import * as z from 'zod';
import {day, oneOf, record} from '../fields';

export const HEALTH_KINDS = ['steps', 'sleepMinutes', 'restingHeartRate'];

export const healthSample = {
  list: 'healthSamples',
  schema: record({
    kind: oneOf(HEALTH_KINDS),
    date: day,
    value: z.number().min(0),
    source: z.literal('health-store').default('health-store'),
  }),
  naturalId: ({kind, date}) => `${kind}-${date}`,
  when: ({date}) => date,
  topic: ({kind}) => kind,
};
