// Fewer digits are more likely opening hours or a room. More cannot be one number.
const FEWEST_DIGITS = 5;
const MOST_DIGITS = 15;
// Digits with what people put between them. Numbers copied from a contact also carry invisible marks of direction.
const RUNS = /\+?[\d \t\u00a0\u202f()/.\u200e\u202a-\u202e\u2010-\u2015-]+/g;
const OPENING_HOURS = /\b\d\d?[.:]\d\d ?[-–] ?\d\d?[.:]\d\d\b(?!\.\d)/g;
// Either may stand between two numbers, or after an area code.
const BEFORE_DIVIDER = /(?=\/| [-–] )/;

// In "+49 (0) 30", the 0 is only for those who leave the country code out.
const dialled = text => (text.startsWith('+') ? text.replace('(0)', '') : text).replace(/[^+\d]/g, '');
const nationalDigits = text => dialled(text).replace(/^(\+|00)\d\d/, '').length;

function splitRun(run) {
  const numbers = [''];
  const pieces = run.split(BEFORE_DIVIDER);
  for (const [index, piece] of pieces.entries()) {
    const [before, after] = [numbers.at(-1), pieces.slice(index).join('')].map(nationalDigits);
    // After a number of full length, "/ 002" is another extension and no part of it.
    const isNext = (before >= 7 && after >= 7) || (before >= 10 && piece.startsWith('/'));
    numbers.push(isNext ? piece : numbers.pop() + piece);
  }
  return numbers;
}

/** The phone numbers in a typed text, each as `{typed, number}`, where the number is as a dialler takes it. */
export const phoneNumbersIn = text =>
  (text.replace(OPENING_HOURS, ';').match(RUNS) ?? [])
    .flatMap(splitRun)
    .map(typed => ({typed: typed.replace(/^[^+(\d]+|\D+$/g, ''), number: dialled(typed)}))
    .filter(({typed, number}) => number.length >= FEWEST_DIGITS && nationalDigits(typed) <= MOST_DIGITS);
