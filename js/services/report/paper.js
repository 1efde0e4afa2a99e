const MARGIN = 42;
const A4 = {size: 'A4', width: 595, height: 842, margin: MARGIN};
const LETTER = {size: 'letter', width: 612, height: 792, margin: MARGIN};
const LETTER_REGIONS = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)(-|$)/;

/** The paper of the country in a locale such as 'en-US', measured in points. */
export const paperFor = locale => (LETTER_REGIONS.test(locale) ? LETTER : A4);
