// What a phone remembers about sync. It is kept in the database, which is encrypted and which "Delete all" erases.
import {bytesToHex} from '@noble/hashes/utils.js';
import {newCode} from './recoveryCode';
import {openVault} from './vault';

const KEY = 'sync';

/** `{place, code, phone, sent, merged}`, or null if sync has never been on. */
export const readPairing = journal => journal.getLocal(KEY);

export const remember = (journal, changed) =>
  journal.transaction(async writer => writer.setLocal(KEY, {...(await writer.getLocal(KEY)), ...changed}));

/** With no `code`, the phone keeps the one it had, so that its earlier files stay readable, or else makes one. */
export async function pair({device, journal}, {place, code}) {
  const before = await readPairing(journal);
  const pairing = {
    place,
    code: code ?? before?.code ?? newCode(device.randomBytes),
    phone: before?.phone ?? bytesToHex(device.randomBytes(6)),
    sent: null,
    merged: [],
  };
  if (code && code !== before?.code && !(await openVault(device, pairing).list()).some(file => file.fitsCode)) {
    throw Object.assign(new Error('No file in the folder fits this code'), {reason: 'unknownCode'});
  }
  await remember(journal, pairing);
}
