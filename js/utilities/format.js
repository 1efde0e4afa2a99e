import {today} from './days';
import {clockOf, dayOf} from './moments';

/** Dates, times and numbers for a locale such as 'en-GB'. The year is left out of this year's dates. */
export function createFormat(locale) {
  // An Intl formatter is slow to make, so each is made once, when first needed.
  const made = new Map();
  function formatter(Format, options) {
    const key = JSON.stringify(options);
    if (!made.has(key)) made.set(key, new Format(locale, options));
    return made.get(key);
  }
  // Read as UTC and shown as UTC, a wall-clock time stays as it was recorded.
  const wallClock = (day, clock, options) =>
    formatter(Intl.DateTimeFormat, {timeZone: 'UTC', ...options}).format(Date.parse(`${day}T${clock}:00Z`));
  const date = (day, options) => wallClock(day, '12:00', options);
  const yearOf = day => (day.slice(0, 4) === today().slice(0, 4) ? {} : {year: 'numeric'});

  const format = {
    locale,
    day: day => date(day, {day: 'numeric', month: 'short', ...yearOf(day)}),
    dayAndMonth: day => date(day, {day: 'numeric', month: 'short'}),
    dayWithYear: day => date(day, {day: 'numeric', month: 'short', year: 'numeric'}),
    longDay: day => date(day, {weekday: 'long', day: 'numeric', month: 'long', ...yearOf(day)}),
    month: day => date(day, {month: 'short'}),
    monthWithYear: day => date(day, {month: 'long', year: 'numeric'}),
    weekday: (day, length = 'short') => date(day, {weekday: length}),
    clock: clock => wallClock('2000-01-01', clock, {timeStyle: 'short'}),
    time: moment => format.clock(clockOf(moment)),
    moment: moment => `${format.day(dayOf(moment))}, ${format.time(moment)}`,
    /** The time alone if the moment is on `day`. */
    momentSeenFrom: (moment, day) => (dayOf(moment) === day ? format.time(moment) : format.moment(moment)),
    days({from, to}) {
      if (from === to) return format.day(to);
      if (from.slice(0, 7) !== to.slice(0, 7)) return `${format.day(from)} – ${format.day(to)}`;
      // Within one month, the month is named once. Hermes has no formatRange.
      return format.day(to).replace(/\b\d\d?\b(\.?)/, (last, dot) => `${Number(from.slice(8))}${dot}–${last}`);
    },
    number: (value, decimals) =>
      formatter(Intl.NumberFormat, {
        minimumFractionDigits: decimals ?? 0,
        maximumFractionDigits: decimals ?? 10,
      }).format(value),
  };
  return format;
}
