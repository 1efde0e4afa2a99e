import {bytesToHex} from '@noble/hashes/utils.js';
import {isSQLCipher, openAsync} from '@op-engineering/op-sqlite';
import {FileSystem} from 'react-native-file-access';
import {ensureFolder, namesIn, removePath} from '../Files/disk';
import {JOURNAL_FOLDER} from '../Files/folders';
import {randomBytes} from '../Random';
import {createKey, readKey, removeKeys} from './keys';

// Inside the journal's folder, which is what the system's backups leave out.
const ASIDE_FOLDER = `${JOURNAL_FOLDER}/aside`;

async function nameNewDatabase() {
  const name = `${bytesToHex(randomBytes(8))}.sqlite`;
  await createKey(name);
  return name;
}

export const storage = {
  async open() {
    // A build without SQLCipher would ignore the key and write plain text.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');
    const name = (await namesIn(JOURNAL_FOLDER)).find(file => file.endsWith('.sqlite')) ?? (await nameNewDatabase());
    // x'…' marks a raw key, which opens at once. A passphrase would be stretched on every launch.
    const database = await openAsync({name, location: JOURNAL_FOLDER, encryptionKey: `x'${await readKey(name)}'`});
    return {
      query: async (sql, values = []) => (await database.execute(sql, values)).rows,
      close: () => database.closeAsync(),
    };
  },

  /** Moves the database out of the way, and leaves its key and the pictures. The next `open` starts an empty one. */
  async setAside() {
    const names = (await namesIn(JOURNAL_FOLDER)).filter(name => name.includes('.sqlite'));
    await ensureFolder(ASIDE_FOLDER);
    // The database sorts before its rollback file, without which it must never be found.
    for (const name of names.sort()) await FileSystem.mv(`${JOURNAL_FOLDER}/${name}`, `${ASIDE_FOLDER}/${name}`);
  },

  /** Removes the database, all that was set aside, and their keys. The folder stays: it bears the backup exclusion. */
  async erase() {
    for (const name of await namesIn(JOURNAL_FOLDER)) await removePath(`${JOURNAL_FOLDER}/${name}`);
    await removeKeys();
  },
};
