export const tenths = number => Math.round(number * 10) / 10;

/** A template for SVG path data, with its numbers rounded. */
export const path = (strings, ...numbers) =>
  strings.reduce((text, string, index) => text + tenths(numbers[index - 1]) + string);

export const pathOfAll = (items, pathOf) => items.map(pathOf).join('');
export const box = (left, top, right, bottom) => path`M${left},${top}H${right}V${bottom}H${left}Z`;

/** An estimate on the wide side, since a drawing cannot measure its text. */
export const widthOfText = (text, fontSize) => text.length * fontSize * 0.58;

/** The baseline of a text whose middle is to lie at `middle`. */
export const baselineAt = (middle, fontSize) => tenths(middle + fontSize * 0.35);
