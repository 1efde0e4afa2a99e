// A file that was edited by hand, or passed through another program, may spell a value in a way that has one meaning.
import {instantOf, momentOf} from '../../utilities/moments';
import {fold} from '../../utilities/text';
import {moment} from '../fields';

const LOOSE_MOMENT = /^(\d{4}-\d\d-\d\d)[ T](\d\d:\d\d)(:\d\d(?:\.\d+)?)? ?(?:(Z)|([+-]\d\d):?(\d\d))?$/;

/** How a code, day, time or moment that zod's `issue` rejects is spelled in the format. Else the value as it was. */
export function respelled(value, issue) {
  // Null stands for a missing field, which may have a default.
  if (value === null) return undefined;
  if (typeof value !== 'string') return value;
  if (issue.code === 'invalid_value') return issue.values.find(code => fold(`${code}`) === fold(value)) ?? value;
  if (!['date', 'time', 'datetime'].includes(issue.format)) return value;
  const [isMoment, day, clock, seconds = ':00', utc, hours, minutes] = LOOSE_MOMENT.exec(value.trim()) ?? [];
  if (!isMoment) return value.trim();
  if (!utc && !hours) return value.trim().replace(' ', 'T');
  return `${day}T${clock}${seconds}${utc ?? `${hours}:${minutes}`}`;
}

/** A moment in UTC does not say what the user's clock showed. The app never writes one, and reads it on this device's. */
export function withLocalMoments(values) {
  for (const key in values) {
    const value = values[key];
    const isUtc = typeof value === 'string' && value.endsWith('Z') && /^(at|date|\w+At)$/.test(key);
    if (!isUtc || !moment.safeParse(value).success) continue;
    // West of Greenwich, the first hours of 1900 would fall out of our time.
    values[key] = moment.safeParse(momentOf(instantOf(value))).data ?? value;
  }
  return values;
}

export const valueAt = (values, path) => path.reduce((within, key) => within?.[key], values);

export const withValueAt = (values, [key, ...rest], value) =>
  Object.assign(Array.isArray(values) ? [...values] : {...values}, {
    [key]: rest.length > 0 ? withValueAt(values[key], rest, value) : value,
  });
