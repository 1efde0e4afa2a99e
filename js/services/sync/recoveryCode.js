// Crockford's base 32, which has no letters that can be taken for a digit. 24 of its characters hold 120 bits.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 24;

export const newCode = randomBytes =>
  Array.from(randomBytes(CODE_LENGTH), byte => ALPHABET[byte % ALPHABET.length]).join('');

export const groupsOf = code => code.match(/.{4}/g);

/** The code that was meant, whatever its case and spacing, or null if this cannot be one. */
export function readCode(typed) {
  const code = typed
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  return code.length === CODE_LENGTH && [...code].every(character => ALPHABET.includes(character)) ? code : null;
}
