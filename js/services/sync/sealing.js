import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {strToU8} from 'fflate';
import {slicesOf} from '../../utilities/bytes';
import {createPacer} from '../../utilities/pacing';

const {nonceLength, tagLength} = xchacha20poly1305;
const PIECE_BYTES = 64 * 1024;

/** Each piece has its own nonce, and is bound to the file's `title` and number of pieces: none can be moved or left off. */
async function inPieces(direction, {key, title}, nonce, pieces) {
  const pace = createPacer();
  const done = [];
  for (const [index, piece] of pieces.entries()) {
    const numbered = Uint8Array.from(nonce);
    new DataView(numbered.buffer).setUint32(0, index);
    done.push(xchacha20poly1305(key, numbered, strToU8(`${title} ${pieces.length}`))[direction](piece));
    await pace();
  }
  return done;
}

export async function seal(bytes, secret, randomBytes) {
  const nonce = randomBytes(nonceLength);
  return concatBytes(nonce, ...(await inPieces('encrypt', secret, nonce, slicesOf(bytes, PIECE_BYTES))));
}

/** Rejects unless the bytes are whole, and were sealed with this `{key, title}`. */
export async function unseal(sealed, secret) {
  const pieces = slicesOf(sealed.subarray(nonceLength), PIECE_BYTES + tagLength);
  return concatBytes(...(await inPieces('decrypt', secret, sealed.subarray(0, nonceLength), pieces)));
}

/** As format 1 has it. */
export function sealInOnePiece(bytes, {key, title}, randomBytes) {
  const nonce = randomBytes(nonceLength);
  return concatBytes(nonce, xchacha20poly1305(key, nonce, strToU8(title)).encrypt(bytes));
}

export const unsealInOnePiece = (sealed, {key, title}) =>
  xchacha20poly1305(key, sealed.subarray(0, nonceLength), strToU8(title)).decrypt(sealed.subarray(nonceLength));
