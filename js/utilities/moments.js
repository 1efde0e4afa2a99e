// A moment is ISO 8601 text with its offset, '2027-02-01T08:00:00+01:00'. It holds the instant, by which it sorts,
// and the wall clock of the place where it was recorded, by which it is shown.
export const MINUTE_MS = 60000;
export const DAY_MINUTES = 24 * 60;

const twoDigits = number => String(number).padStart(2, '0');

export const instantOf = moment => Date.parse(moment);
export const dayOf = moment => moment.slice(0, 10);
export const clockOf = moment => moment.slice(11, 16);

/** Minutes ahead of UTC. */
export function offsetOf(moment) {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(moment) ?? [];
  return sign ? Number(`${sign}1`) * (hours * 60 + Number(minutes)) : 0;
}

/** An instant as a moment, on the device's clock unless an offset is given. */
export function momentOf(instant, offset = -new Date(instant).getTimezoneOffset()) {
  const wallClock = new Date(instant + offset * MINUTE_MS).toISOString().replace(/(\.000)?Z$/, '');
  const distance = Math.abs(offset);
  return `${wallClock}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(distance / 60))}:${twoDigits(distance % 60)}`;
}

export const now = () => momentOf(Date.now());

/** A day and 'HH:mm' on the device's clock. A skipped time falls an hour later, a repeated one the first time. */
export function momentAt(day, clock) {
  const [year, month, date] = day.split('-').map(Number);
  const [hours, minutes] = clock.split(':').map(Number);
  return momentOf(new Date(year, month - 1, date, hours, minutes).getTime());
}

export const addMinutes = (moment, minutes) => momentOf(instantOf(moment) + minutes * MINUTE_MS);

// Seconds are never shown, so they count for nothing here: 10:00:50 to 10:05:10 is 5 minutes.
const minuteOf = moment => Math.floor(instantOf(moment) / MINUTE_MS);
export const minutesBetween = (start, end) => minuteOf(end) - minuteOf(start);

/** The instant from which on a moment lies in the future. */
export const nextMinute = () => (Math.floor(Date.now() / MINUTE_MS) + 1) * MINUTE_MS;
export const isInFuture = moment => instantOf(moment) >= nextMinute();
