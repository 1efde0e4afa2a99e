import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {strToU8} from 'fflate';
import {createPacer} from '../../utilities/pacing';
import {createPatience} from './patience';
import {seal, sealInOnePiece, unseal, unsealInOnePiece} from './sealing';

const TYPES = new Map([
  ['full', {seal, unseal}],
  ['changes', {seal, unseal}],
  ['page', {seal, unseal, isPicture: true}],
  // Format 1 has these two, and overlooks the others.
  ['copy', {seal: sealInOnePiece, unseal: unsealInOnePiece}],
  ['picture', {seal: sealInOnePiece, unseal: unsealInOnePiece, isPicture: true}],
]);

/** The label of a `copy` that holds only a version number, by which format 1 asks its user to update. */
export const SIGNPOST = '0';

/**
 * The cloud folder as one phone sees it during one run, through the recovery code.
 * docs/export-and-sync.md describes the names and the encryption.
 */
export function openVault({cloudFolder, randomBytes}, {place, code, phone}, signal) {
  const derive = (purpose, length) =>
    hkdf(sha256, strToU8(code), strToU8('ms-journal sync 1'), strToU8(purpose), length);
  const key = derive('key', 32);
  const group = bytesToHex(derive('group', 6));
  // Bound to its label, one file cannot pass for another.
  const secretOf = (type, label) => ({key, title: `${type} ${label}`});
  const ask = createPatience(signal);
  let listing = null;

  async function list() {
    const [files, pictures] = [[], []];
    for (const entry of await ask(() => cloudFolder.list(place))) {
      const [start, ofGroup, writer, type, label, end] = entry.name.split('-');
      const size = parseInt(end, 10);
      if (start !== 'journal' || !TYPES.has(type) || end !== `${size}.bin`) continue;
      const fitsCode = ofGroup === group;
      const isWhole = fitsCode && (entry.size ?? size) === size;
      const file = {entry, type, label, size, phone: writer, isOwn: writer === phone, fitsCode, isWhole};
      (TYPES.get(type).isPicture ? pictures : files).push(file);
    }
    return {files, pictures};
  }

  function change(call, bytes) {
    listing = null;
    return ask(call, bytes);
  }

  return {
    /** `{files, pictures}`, each a list of `{type, label, phone, isOwn, fitsCode, isWhole}`. */
    list: () => (listing ??= list()),
    labelOfPicture: name => bytesToHex(derive(`picture ${name}`, 12)),
    /** A phone's labels sort in the order in which it wrote them. */
    labelOfNumber: number => number.toString(16).padStart(8, '0') + bytesToHex(randomBytes(4)),
    remove: ({entry}) => change(() => cloudFolder.remove(entry)),

    async write(type, label, bytes) {
      const sealed = await TYPES.get(type).seal(bytes, secretOf(type, label), randomBytes);
      const name = `journal-${group}-${phone}-${type}-${label}-${sealed.length}.bin`;
      await change(() => cloudFolder.write(place, name, sealed, createPacer()), sealed.length);
    },

    /** Null if the file has not arrived whole. */
    async read({entry, type, label, size}) {
      try {
        return await TYPES.get(type).unseal(
          await ask(() => cloudFolder.read(entry, createPacer()), size),
          secretOf(type, label),
        );
      } catch (error) {
        if (error.reason === 'noAnswer') throw error;
        return null;
      }
    },
  };
}

/** Those of one phone's files that hold records, newest first. Format 1's copies are older than all others. */
export function newestFirst(files) {
  const rankOf = ({type, label}) => (type === 'copy' ? '' : label);
  return files.filter(({label}) => label !== SIGNPOST).sort((one, other) => (rankOf(one) < rankOf(other) ? 1 : -1));
}
