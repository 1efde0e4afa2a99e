import {isSQLCipher} from '@op-engineering/op-sqlite';
import {phone} from '../../Biometrics/__test__/keychainFake';
import {disk, FileSystem, wipeDisk} from '../../Files/__test__/fileAccessFake';
import {storage} from '../index';

const FOLDER = '/data/My App/Library/Journal';

jest.mock('react-native-keychain/lib/commonjs/NativeKeychainManager', () =>
  require('../../Biometrics/__test__/keychainFake'),
);
jest.mock('../../Random', () => ({randomBytes: count => new Uint8Array(require('node:crypto').randomBytes(count))}));
jest.mock('react-native-file-access', () => require('../../Files/__test__/fileAccessFake'));
// As SQLCipher: opening makes a missing file, and a wrong key fails only at the first statement.
jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(() => true),
  async openAsync({name, location, encryptionKey}) {
    const {disk} = require('../../Files/__test__/fileAccessFake');
    const path = `${location}/${name}`;
    if (!disk.has(path)) disk.set(path, {key: encryptionKey, rows: []});
    const file = disk.get(path);
    return {
      async execute(sql, values) {
        if (file.key !== encryptionKey) throw new Error('[op-sqlite] file is not a database (code 26)');
        file.rows.push(...values.map(text => ({text})));
        return {rows: file.rows, rowsAffected: values.length};
      },
      closeAsync: async () => {},
    };
  },
}));

const readAll = async () => (await storage.open()).query('SELECT');
const snapshot = () => JSON.stringify([[...disk], [...phone.items]]);

async function writeJournal() {
  await (await storage.open()).query('INSERT', ['first']);
  return [...disk.keys()].at(-1);
}

async function replace(...rows) {
  await (await storage.openReplacement()).query('INSERT', rows);
  await storage.setAside();
}

beforeEach(() => {
  wipeDisk();
  phone.reset('android');
});

test("the first opening makes a file in the journal's folder, under a raw key that is read without a prompt", async () => {
  const path = await writeJournal();
  expect(path).toMatch(/Library\/Journal\/[0-9a-f]{16}\.sqlite$/);
  expect(disk.get(path).key).toMatch(/^x'[0-9a-f]{64}'$/);
  expect([...phone.items.values()].map(item => item.options)).toMatchObject([
    {accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth'},
  ]);
  expect(await readAll()).toEqual([{text: 'first'}]);
  expect(phone.prompts).toEqual([]);
});

test('a build without SQLCipher writes nothing', async () => {
  isSQLCipher.mockReturnValueOnce(false);
  await expect(storage.open()).rejects.toThrow('SQLCipher');
  expect(disk.size).toBe(0);
});

test('no file is made under a key that could not be stored', async () => {
  phone.failure = 'E_STORAGE_ACCESS_ERROR';
  await expect(storage.open()).rejects.toThrow();
  expect(disk.size).toBe(0);
});

test.each([
  ['missing', () => phone.items.clear()],
  ['unreadable', () => (phone.failure = 'E_AUTH_INTERACTION_NOT_ALLOWED')],
])('with its key %s, neither the database nor the keychain is touched', async (_, breakKey) => {
  await writeJournal();
  breakKey();
  const before = snapshot();
  await expect(storage.open()).rejects.toThrow();
  expect(snapshot()).toBe(before);
});

test('setting aside keeps the old file, its rollback file, its key and the pictures, and a new file gets a new key', async () => {
  const path = await writeJournal();
  const old = disk.get(path);
  disk.set(`${path}-journal`, 'rollback').set(`${FOLDER}/files/a.jpg`, 'picture');
  await replace();
  expect(await readAll()).toEqual([]);

  const kept = path.replace(FOLDER, `${FOLDER}/aside`);
  expect([kept, `${kept}-journal`, `${FOLDER}/files/a.jpg`].map(name => disk.get(name))).toEqual([
    old,
    'rollback',
    'picture',
  ]);
  const keys = [...phone.items.values()].map(({password}) => `x'${password}'`);
  expect(new Set(keys).size).toBe(2);
  expect(keys).toContain(old.key);
});

test('if setting aside fails, the journal is still there with its rollback file', async () => {
  const path = await writeJournal();
  disk.set(`${path}-journal`, 'rollback');
  jest.spyOn(FileSystem, 'mv').mockRejectedValueOnce(new Error('No space left'));
  await expect(replace()).rejects.toThrow();
  expect(disk.has(`${path}-journal`)).toBe(true);
  expect(await readAll()).toEqual([{text: 'first'}]);
});

test('a replacement is not used until the old database is set aside, and an abandoned one leaves nothing', async () => {
  await writeJournal();
  await (await storage.openReplacement()).query('INSERT', ['abandoned']);
  expect(await readAll()).toEqual([{text: 'first'}]);
  for (const text of ['second', 'third']) {
    await replace(text);
    expect(await readAll()).toEqual([{text}]);
  }
  expect([disk.size, phone.items.size]).toEqual([3, 3]);
});

test('a database that was set aside opens with its key and its rollback file, and goes with both', async () => {
  const path = await writeJournal();
  await replace('second');
  disk.set(`${path}-journal`, 'left behind');
  const [name] = await storage.listAside();
  expect(await (await storage.openAside(name)).query('SELECT')).toEqual([{text: 'first'}]);
  expect(disk.get(`${FOLDER}/aside/${name}-journal`)).toBe('left behind');
  await storage.removeAside(name);
  expect([disk.size, phone.items.size, await readAll()]).toEqual([1, 1, [{text: 'second'}]]);
});

test('erasing removes every database and its key, and keeps the folder itself', async () => {
  disk.set(FOLDER, 'left out of backups');
  phone.items.set('lock.on', {options: {}});
  await writeJournal();
  await replace();
  await writeJournal();
  await storage.erase();
  await storage.erase();
  expect([...disk.keys()]).toEqual([FOLDER]);
  expect([...phone.items.keys()]).toEqual(['lock.on']);
});
