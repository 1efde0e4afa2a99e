const DAY_MS = 86400000;
const twoDigits = number => String(number).padStart(2, '0');

/** Numbers from 0 up to 1, the same for the same seed (mulberry32). */
function randomFrom(seed) {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** What every part of the sample draws on: chance, a calendar that counts days `ago`, and the user's language. */
export function createLife({seed, years, today, clock, busy, language}) {
  const random = randomFrom(seed);
  const between = (min, max) => min + Math.floor(random() * (max - min + 1));
  const hex = length => Array.from({length}, () => between(0, 15).toString(16)).join('');
  const length = Math.round(years * 365);
  const day = ago => new Date(Date.parse(today) - ago * DAY_MS).toISOString().slice(0, 10);
  const id = () => `${hex(8)}-${hex(4)}-4${hex(3)}-a${hex(3)}-${hex(12)}`;

  function moment(ago, time) {
    const offset = -new Date(`${day(ago)}T${time}`).getTimezoneOffset();
    const distance = `${twoDigits(Math.floor(Math.abs(offset) / 60))}:${twoDigits(Math.abs(offset) % 60)}`;
    return `${day(ago)}T${time}:00${offset < 0 ? '-' : '+'}${distance}`;
  }

  return {
    busy,
    clock,
    length,
    between,
    day,
    id,
    moment,
    chance: share => random() < share,
    pick: items => items[between(0, items.length - 1)],
    timeBetween: (firstHour, lastHour) => `${twoDigits(between(firstHour, lastHour))}:${twoDigits(5 * between(0, 11))}`,
    weekday: ago => new Date(day(ago)).getUTCDay() || 7,
    isSummer: ago => ['06', '07', '08'].includes(day(ago).slice(5, 7)),
    say: (english, german) => (language === 'de' ? german : english),
    /** Every day before today, oldest first. */
    pastDays: Array.from({length: length - 1}, (_, index) => length - 1 - index),
    /** The day `ago`, and the same day of each earlier year. */
    yearly: ago =>
      Array.from({length: Math.ceil(years)}, (_, year) => ago + 365 * year)
        .filter(one => one < length)
        .reverse(),
    record: (enteredAt, fields) => ({id: id(), ...fields, createdAt: enteredAt, updatedAt: enteredAt}),
  };
}
