// Fewer digits are more likely opening hours or a room.
const FEWEST_DIGITS = 5;
// Digits with what people put between them. Numbers copied from a contact also carry invisible marks of direction.
const NUMBERS = /\+?[\d\s()/.\u200e\u202a-\u202e\u2010-\u2015-]+/g;

/** The first phone number in a typed text, as a dialler takes it. Empty if there is none. */
export const dialable = typed =>
  (typed.match(NUMBERS) ?? [])
    // In "+49 (0) 30", the 0 is only for those who leave the country code out.
    .map(number => (number.startsWith('+') ? number.replace('(0)', '') : number).replace(/[^+\d]/g, ''))
    .find(number => number.length >= FEWEST_DIGITS) ?? '';
