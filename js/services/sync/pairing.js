// What a phone remembers about sync. It is kept in the database, which is encrypted and which "Delete all" erases.
import {bytesToHex} from '@noble/hashes/utils.js';
import {newCode} from './recoveryCode';
import {openVault} from './vault';

export const PAIRING_KEY = 'sync';

const NEW_FOLDER = {
  /** The labels of this phone's last full copy and of the changes since. */
  written: [],
  copiedAt: null,
  sentAt: null,
  /** The labels of the other phones' files that need not be read again. */
  merged: [],
  /** How things stood when the pictures were last compared. Null if a record has gained or lost one since. */
  compared: null,
};

/** `{place, code, phone, lastNumber}` and the above, or null if sync has never been on. */
export async function readPairing(reader) {
  const stored = await reader.getLocal(PAIRING_KEY);
  return stored && {lastNumber: 0, ...NEW_FOLDER, ...stored};
}

/** Only sync's own queue calls this, so nothing comes between the read and the write. */
export const remember = async (writer, changed) =>
  writer.setLocal(PAIRING_KEY, {...(await writer.getLocal(PAIRING_KEY)), ...changed});

/** With no `code`, the phone keeps the one it had, so that its earlier files stay readable, or else makes one. */
export async function pair({device, journal}, {place, code}, signal) {
  const before = await readPairing(journal);
  const pairing = {
    ...NEW_FOLDER,
    place,
    code: code ?? before?.code ?? newCode(device.randomBytes),
    phone: before?.phone ?? bytesToHex(device.randomBytes(6)),
  };
  if (code && code !== before?.code) {
    const {files} = await openVault(device, pairing, signal).list();
    if (!files.some(file => file.fitsCode)) {
      throw Object.assign(new Error('No file in the folder fits this code'), {reason: 'unknownCode'});
    }
  }
  await remember(journal, pairing);
}
