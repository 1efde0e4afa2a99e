// A full copy has megabytes, so `pace` is awaited between its pieces. Three bytes make four letters.
import {concatBytes} from '@noble/hashes/utils.js';
import {fromBase64, toBase64} from '../Files/base64';

const GROUPS_A_PIECE = 65536;

async function inPieces(whole, size, convert, pace) {
  const pieces = [];
  for (let start = 0; start < whole.length; start += size) {
    pieces.push(convert(whole.slice(start, start + size)));
    await pace?.();
  }
  return pieces;
}

export const encode = async (bytes, pace) => (await inPieces(bytes, 3 * GROUPS_A_PIECE, toBase64, pace)).join('');
export const decode = async (text, pace) =>
  concatBytes(...(await inPieces(text, 4 * GROUPS_A_PIECE, fromBase64, pace)));
