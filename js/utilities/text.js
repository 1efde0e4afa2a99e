/** Text as it is compared: without regard to case, spacing, or how an umlaut or ß was typed. */
export const fold = text =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('\u00ad', '')
    .replaceAll('ß', 'ss')
    .replace(/[\s\0]+/g, ' ')
    .trim();

/** Text as it is searched: also without regard to accents, or the shape of an apostrophe. */
export const foldForSearch = text =>
  fold(text)
    .replace(/[’‘‚ʼ′´`]/g, "'")
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '');

/** The parts that are filled in, as one line. */
export const joinFilled = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

export const capitalized = text => text.charAt(0).toUpperCase() + text.slice(1);
