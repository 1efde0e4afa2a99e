import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {hkdf} from '@noble/hashes/hkdf.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, concatBytes} from '@noble/hashes/utils.js';
import {strToU8} from 'fflate';

const NONCE_BYTES = 24;
const FILE_NAME = /^journal-([0-9a-f]+)-([0-9a-f]+)-(copy|picture)-([0-9a-f]+)-(\d+)\.bin$/;

/**
 * The cloud folder as one phone sees it, through the recovery code. Each file is `{type, label, phone, ...}`, where
 * the type is 'copy' or 'picture'. docs/export-and-sync.md describes the names and the encryption.
 */
export function openVault({cloudFolder, randomBytes}, {place, code, phone}) {
  const derive = (purpose, length) =>
    hkdf(sha256, strToU8(code), strToU8('ms-journal sync 1'), strToU8(purpose), length);
  const key = derive('key', 32);
  const group = bytesToHex(derive('group', 6));
  // Bound to its label, one file cannot pass for another.
  const cipher = (nonce, type, label) => xchacha20poly1305(key, nonce, strToU8(`${type} ${label}`));

  function describe(entry) {
    const [, ofGroup, writer, type, label, size] = FILE_NAME.exec(entry.name) ?? [];
    if (!ofGroup) return [];
    const isCutOff = entry.size !== null && entry.size !== Number(size);
    return {entry, type, label, phone: writer, isOwn: writer === phone, fitsCode: ofGroup === group, isCutOff};
  }

  return {
    labelOfPicture: name => bytesToHex(derive(`picture ${name}`, 12)),
    newLabel: () => bytesToHex(randomBytes(12)),
    list: async () => (await cloudFolder.list(place)).flatMap(describe),
    remove: ({entry}) => cloudFolder.remove(entry),

    write(type, label, bytes) {
      const nonce = randomBytes(NONCE_BYTES);
      const sealed = concatBytes(nonce, cipher(nonce, type, label).encrypt(bytes));
      return cloudFolder.write(place, `journal-${group}-${phone}-${type}-${label}-${sealed.length}.bin`, sealed);
    },

    /** Null if the file has not arrived whole. */
    async read({entry, type, label}) {
      try {
        const sealed = await cloudFolder.read(entry);
        return cipher(sealed.subarray(0, NONCE_BYTES), type, label).decrypt(sealed.subarray(NONCE_BYTES));
      } catch {
        return null;
      }
    },
  };
}
