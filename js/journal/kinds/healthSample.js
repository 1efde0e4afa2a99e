import * as z from 'zod/mini';
import {day, oneOf, record, withDefault} from '../fields';

export const HEALTH_KINDS = ['steps', 'sleepMinutes', 'restingHeartRate'];

export const healthSample = {
  list: 'healthSamples',
  schema: record({
    kind: oneOf(HEALTH_KINDS),
    date: day,
    value: z.number().check(z.gte(0)),
    source: withDefault(oneOf(['health-store']), 'health-store'),
  }),
  naturalId: ({kind, date}) => `${kind}-${date}`,
  when: ({date}) => date,
  topic: ({kind}) => kind,
};
