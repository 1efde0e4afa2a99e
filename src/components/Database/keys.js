import {bytesToHex} from '@noble/hashes/utils.js';
import * as Keychain from 'react-native-keychain';
import {randomBytes} from '../Random';

// Each database file has a key of its own, filed under the file's name. So no key is ever replaced by another.
const PREFIX = 'database.';

export async function readKey(fileName) {
  const item = await Keychain.getGenericPassword({service: PREFIX + fileName});
  if (!item) throw new Error('The key of the database is missing');
  return item.password;
}

export const createKey = fileName =>
  Keychain.setGenericPassword('journal', bytesToHex(randomBytes(32)), {
    service: PREFIX + fileName,
    // No prompt, so that "Taken" on a notification works while the phone is locked.
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

export const removeKey = fileName => Keychain.resetGenericPassword({service: PREFIX + fileName});

export async function removeKeys() {
  const services = await Keychain.getAllGenericPasswordServices({skipUIAuth: true});
  for (const service of services) if (service.startsWith(PREFIX)) await Keychain.resetGenericPassword({service});
}
