import {bytesToHex} from '@noble/hashes/utils.js';
import {isSQLCipher, openAsync} from '@op-engineering/op-sqlite';
import {FileSystem} from 'react-native-file-access';
import {JOURNAL_FOLDER} from '../Files/folders';
import {randomBytes} from '../Random';
import {createKey, readKey, removeKeys} from './keys';

// Inside the journal's folder, which is what the system's backups leave out.
const ASIDE = 'aside';

const newName = () => bytesToHex(randomBytes(8));
const isDatabase = name => name.endsWith('.sqlite');
const listJournal = async () => ((await FileSystem.exists(JOURNAL_FOLDER)) ? FileSystem.ls(JOURNAL_FOLDER) : []);

async function nameNewDatabase() {
  const name = `${newName()}.sqlite`;
  await createKey(name);
  return name;
}

export const storage = {
  async open() {
    // A build without SQLCipher would ignore the key and write plain text.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');
    const name = (await listJournal()).find(isDatabase) ?? (await nameNewDatabase());
    // x'…' marks a raw key, which opens at once. A passphrase would be stretched on every launch.
    const database = await openAsync({name, location: JOURNAL_FOLDER, encryptionKey: `x'${await readKey(name)}'`});
    return {
      query: async (sql, values = []) => (await database.execute(sql, values)).rows,
      close: () => database.closeAsync(),
    };
  },

  /** Keeps the database, its key and the pictures out of the way. The next `open` starts an empty journal. */
  async setAside() {
    const names = (await listJournal()).filter(name => name !== ASIDE);
    const folder = `${JOURNAL_FOLDER}/${ASIDE}/${newName()}`;
    await FileSystem.mkdir(folder);
    // If this is cut short, no new database may meet the old pictures, which it would sweep away,
    // and the old one must not open without its rollback file, whose name sorts after its own.
    const ofDatabase = names.filter(name => name.includes('.sqlite')).sort();
    for (const name of [...names.filter(other => !ofDatabase.includes(other)), ...ofDatabase]) {
      await FileSystem.mv(`${JOURNAL_FOLDER}/${name}`, `${folder}/${name}`);
    }
  },

  /** Removes the database, all that was set aside, and their keys. The folder stays: it bears the backup exclusion. */
  async erase() {
    for (const name of await listJournal()) await FileSystem.unlink(`${JOURNAL_FOLDER}/${name}`);
    await removeKeys();
  },
};
