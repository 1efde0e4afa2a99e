const THOUSANDS_MARKS = {en: ',', de: '.'};

/**
 * Reads a number as people type it. Gives `{value}`, which is null for an empty field, or `{fault}`:
 * 'notANumber', or 'ambiguous' where the mark could be the language's thousands separator.
 */
export function parseNumber(typed, language) {
  const text = typed.trim();
  if (text === '') return {value: null};
  if (!/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return {fault: 'notANumber'};
  if (/^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(text) && text.includes(THOUSANDS_MARKS[language])) {
    return {fault: 'ambiguous'};
  }
  return {value: Number(text.replace(',', '.'))};
}

/** A stored number as text for a field, such that `parseNumber` gives it back. */
export function typedNumber(value, language) {
  if (value == null) return '';
  const plain = value.toLocaleString('en-US', {useGrouping: false, maximumFractionDigits: 20});
  return THOUSANDS_MARKS[language] === '.' ? plain.replace('.', ',') : plain;
}

export const sum = numbers => numbers.reduce((total, number) => total + number, 0);
export const countUpTo = (first, last) => Array.from({length: last - first + 1}, (_, index) => first + index);
