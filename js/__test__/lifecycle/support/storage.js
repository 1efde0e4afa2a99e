// What a phone keeps from one run of the app to the next, behind each library's native module.
import keychain, {phone as keystore} from '../../../../src/components/Biometrics/__test__/keychainFake';

const APP = '/data/My App';
const FOLDERS = {
  ios: {LibraryDir: `${APP}/Library`, DocumentDir: `${APP}/Documents`, CacheDir: `${APP}/Library/Caches`},
  android: {DocumentDir: `${APP}/files`, CacheDir: `${APP}/cache`},
};
const FOLDER = 'folder';
export const CLOUD = 'content://cloud/tree/journal';

// iOS words the error in the user's language.
const NO_ROOM = {
  ios: {
    message: 'Die Datei konnte nicht gesichert werden.',
    code: 'ERR',
    userInfo: {NSUnderlyingError: {domain: 'NSPOSIXErrorDomain', code: '28', message: 'underlying error'}},
  },
  android: {message: 'write failed: ENOSPC (No space left on device)', code: 'EUNSPECIFIED'},
};

export const failure = fields => Object.assign(new Error(fields.code), fields);
export const pathOf = address => decodeURIComponent(address.replace(/^file:\/\//, ''));

export function createStorage(system) {
  const {CacheDir} = FOLDERS[system];
  const temporary = system === 'ios' ? `${APP}/tmp` : CacheDir;
  const disk = new Map([CLOUD, temporary, ...Object.values(FOLDERS[system])].map(path => [path, FOLDER]));
  const settings = new Map();
  keystore.reset(system);

  const within = path => [...disk.keys()].filter(one => one === path || one.startsWith(`${path}/`));
  const namesIn = path => [...new Set(within(path).map(one => one.slice(path.length).split('/')[1]))].filter(Boolean);
  function found(address) {
    if (within(pathOf(address)).length === 0) throw failure({code: 'ENOENT'});
    return pathOf(address);
  }
  const read = address => disk.get(found(address));
  function write(address, bytes) {
    if (storage.isFull && bytes.length > 0) throw failure(NO_ROOM[system]);
    disk.set(pathOf(address), bytes);
  }
  const fromCloud = answer => new Promise(resolve => storage.isCloudHanging || resolve(answer));
  const stat = path => ({path, filename: path.split('/').at(-1), size: read(path)?.length ?? 0});

  const FileAccess = {
    getConstants: () => FOLDERS[system],
    exists: async path => within(pathOf(path)).length > 0,
    isDir: path => fromCloud(disk.get(path) === FOLDER),
    mkdir: async path => void disk.set(path, FOLDER),
    ls: async path => namesIn(found(path)),
    stat: async path => stat(path),
    statDir: async path => namesIn(path).map(name => stat(`${path}/${name}`)),
    readFile: async (path, encoding) => read(path).toString(encoding),
    readFileChunk: async (path, offset, length, encoding) => read(path).toString(encoding, offset, offset + length),
    writeFile: async (path, data, encoding) => write(path, Buffer.from(data, encoding)),
    appendFile: async (path, data, encoding) => write(path, Buffer.concat([read(path), Buffer.from(data, encoding)])),
    unlink: async path => within(found(path)).forEach(one => disk.delete(one)),
    async mv(source, target) {
      const from = found(source);
      for (const one of within(from)) disk.set(one.replace(from, target), disk.get(one)).delete(one);
    },
  };

  function openDatabase({name, location}) {
    const path = `${location}/${name}`;
    if (!disk.has(path)) disk.set(path, new globalThis.sqlite.oo1.DB(':memory:'));
    const database = disk.get(path);
    // What a killed process left unfinished.
    if (!globalThis.sqlite.capi.sqlite3_get_autocommit(database)) database.exec('ROLLBACK');
    return {
      async execute(sql, values) {
        storage.onStatement(sql);
        if (storage.isFull && /^\s*(INSERT|UPDATE|REPLACE)/.test(sql)) throw new Error('database or disk is full');
        return {rows: database.selectObjects(sql, values?.length ? values : undefined)};
      },
      closeAsync: async () => {},
    };
  }

  const storage = {
    isFull: false,
    isCloudHanging: false,
    onStatement() {},
    cache: CacheDir,
    temporary,
    keystore,
    read,
    write,
    files: pattern => [...disk.keys()].filter(path => disk.get(path) !== FOLDER && pattern.test(path)),
    modules: {
      FileAccess,
      RNKeychainManager: keychain,
      RNAsyncStorage: {
        getValues: async (name, keys) => keys.map(key => ({key, value: settings.get(key) ?? null})),
        async setValues(name, entries) {
          if (storage.isFull) throw new Error('database or disk is full');
          for (const {key, value} of entries) settings.set(key, value);
        },
      },
      CloudStorageCloudKit: {
        isCloudAvailable: () => fromCloud(true),
        listFiles: async () => namesIn(CLOUD),
        readFile: async name => read(`${CLOUD}/${name}`).toString(),
        createFile: async (name, text) => write(`${CLOUD}/${name}`, Buffer.from(text)),
        deleteFile: name => FileAccess.unlink(`${CLOUD}/${name}`),
      },
    },
    libraries: {
      '@op-engineering/op-sqlite': bridged =>
        bridged({isSQLCipher: () => true, openAsync: async options => bridged(openDatabase(options))}),
    },
  };
  return storage;
}
