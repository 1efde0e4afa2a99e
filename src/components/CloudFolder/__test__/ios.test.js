import {cloudFolder} from '../index.ios';

const mockCloud = {};

// The library's own JavaScript runs. Only its Swift side is a fake.
jest.mock('../../../../node_modules/react-native-cloud-storage/src/specs/NativeCloudStorageCloudKitIOS', () => {
  const failure = code => Object.assign(new Error(code), {code});
  function container(scope) {
    if (scope !== 'app_data' || !mockCloud.hasContainer) throw failure('ERR_DIRECTORY_NOT_FOUND');
    return mockCloud.local;
  }
  const native = {
    isCloudAvailable: async () => mockCloud.isSignedIn,
    listFiles: async (path, scope) => [
      'Documents',
      ...container(scope).keys(),
      ...Array.from(mockCloud.remote.keys(), name => `.${name}.icloud`),
    ],
    createFile: async (path, text, scope) => void container(scope).set(path, text),
    deleteFile: async (path, scope) => void container(scope).delete(path),
    async readFile(path, scope) {
      if (!container(scope).has(path)) throw failure('ERR_FILE_NOT_FOUND');
      return container(scope).get(path);
    },
    async triggerSync(path, scope) {
      if (!mockCloud.remote.has(path)) throw failure('ERR_FILE_NOT_DOWNLOADABLE');
      container(scope).set(path, mockCloud.remote.get(path));
      mockCloud.remote.delete(path);
    },
  };
  return {__esModule: true, default: native};
});
jest.mock('react-native-cloud-storage', () => ({
  CloudStorage: jest.requireActual('../../../../node_modules/react-native-cloud-storage/src/cloud-storage').default,
}));

beforeEach(() => Object.assign(mockCloud, {local: new Map(), remote: new Map(), isSignedIn: true, hasContainer: true}));

const entryOf = async name => (await cloudFolder.list('iCloud')).find(entry => entry.name === name);

test("files are written to the app's container, listed, read and removed", async () => {
  await cloudFolder.write(await cloudFolder.choose(), 'one.bin', Uint8Array.of(0, 255, 128));
  const entry = await entryOf('one.bin');
  expect([...(await cloudFolder.read(entry))]).toEqual([0, 255, 128]);
  await cloudFolder.remove(entry);
  expect(await entryOf('one.bin')).toBeUndefined();
});

test('a file that is not downloaded yet is listed by its name, and a failed read fetches it', async () => {
  mockCloud.remote.set('two.bin', 'AQI=');
  const entry = await entryOf('two.bin');
  await expect(cloudFolder.read(entry)).rejects.toMatchObject({code: 'ERR_FILE_NOT_FOUND'});
  expect([...(await cloudFolder.read(entry))]).toEqual([1, 2]);
});

test.each([{isSignedIn: false}, {hasContainer: false}])('with %j, sync pauses as signed out', async state => {
  Object.assign(mockCloud, state);
  await expect(cloudFolder.list('iCloud')).rejects.toMatchObject({reason: 'signedOut'});
});

test('a build without iCloud says that it has no sync', () => {
  jest.resetModules();
  jest.doMock('../../../../app.json', () => ({iCloudSync: false}));
  expect(require('../index.ios').cloudFolder.kind).toBe('notInBuild');
});
