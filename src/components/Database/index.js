import {bytesToHex} from '@noble/hashes/utils.js';
import {isSQLCipher, openAsync} from '@op-engineering/op-sqlite';
import {FileSystem} from 'react-native-file-access';
import {ensureFolder, namesIn, removePath} from '../Files/disk';
import {JOURNAL_FOLDER} from '../Files/folders';
import {randomBytes} from '../Random';
import {createKey, readKey, removeKey, removeKeys} from './keys';

// Inside the journal's folder, which is what the system's backups leave out.
const ASIDE_FOLDER = `${JOURNAL_FOLDER}/aside`;

/** The one in use comes first. A replacement has a longer name than the database that it replaces. */
const databasesIn = async folder =>
  (await namesIn(folder)).filter(name => name.endsWith('.sqlite')).sort((one, other) => one.length - other.length);

/** The database sorts before its rollback file, without which it must never be found in use. */
const filesOf = async (folder, database) => (await namesIn(folder)).filter(name => name.startsWith(database)).sort();

async function nameNewDatabase(replaced = '') {
  const name = `${bytesToHex(randomBytes(8))}.sqlite`.padStart(replaced.length + 1, '0');
  await createKey(name);
  return name;
}

async function connect(location, name) {
  // A build without SQLCipher would ignore the key and write plain text.
  if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');
  // x'…' marks a raw key, which opens at once. A passphrase would be stretched on every launch.
  const database = await openAsync({name, location, encryptionKey: `x'${await readKey(name)}'`});
  return {
    query: async (sql, values = []) => (await database.execute(sql, values)).rows,
    close: () => database.closeAsync(),
  };
}

async function moveAside(database) {
  await ensureFolder(ASIDE_FOLDER);
  for (const name of await filesOf(JOURNAL_FOLDER, database)) {
    await FileSystem.mv(`${JOURNAL_FOLDER}/${name}`, `${ASIDE_FOLDER}/${name}`);
  }
}

async function removeDatabase(folder, database) {
  for (const name of await filesOf(folder, database)) await removePath(`${folder}/${name}`);
  await removeKey(database);
}

export const storage = {
  open: async () => connect(JOURNAL_FOLDER, (await databasesIn(JOURNAL_FOLDER))[0] ?? (await nameNewDatabase())),

  /** An empty database beside the one in use, under a key of its own. `open` ignores it until `setAside`. */
  async openReplacement() {
    const [inUse, ...abandoned] = await databasesIn(JOURNAL_FOLDER);
    for (const name of abandoned) await removeDatabase(JOURNAL_FOLDER, name);
    return connect(JOURNAL_FOLDER, await nameNewDatabase(inUse));
  },

  /** Moves the database out of its replacement's way, and leaves its key and the pictures. */
  async setAside() {
    for (const name of (await databasesIn(JOURNAL_FOLDER)).slice(0, -1)) await moveAside(name);
  },

  listAside: () => databasesIn(ASIDE_FOLDER),
  removeAside: name => removeDatabase(ASIDE_FOLDER, name),
  async openAside(name) {
    // Its rollback file, if the app was killed between the two moves.
    await moveAside(name);
    return connect(ASIDE_FOLDER, name);
  },

  /** Removes the database, all that was set aside, and their keys. The folder stays: it bears the backup exclusion. */
  async erase() {
    for (const name of await namesIn(JOURNAL_FOLDER)) await removePath(`${JOURNAL_FOLDER}/${name}`);
    await removeKeys();
  },
};
