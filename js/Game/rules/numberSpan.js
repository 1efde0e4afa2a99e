import {countUpTo} from '../../utilities/numbers';
import {recallRules} from './recall';

export const DIGITS = countUpTo(1, 9);

// No digit comes twice in a row, so a key that is touched twice never enters two.
const mayFollow = (digits, digit) => digit !== digits.at(-1);

function sequenceOf({pick}, length) {
  const digits = [];
  while (digits.length < length) digits.push(pick(DIGITS.filter(digit => mayFollow(digits, digit))));
  return digits;
}

export const numberSpan = recallRules({longest: 12, sequenceOf, mayFollow});
