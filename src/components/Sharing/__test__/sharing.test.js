import {keepLocalCopy, pick} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {sharing} from '../index';

const mockDisk = new Map();

// The stricter phone each time: iOS appends only to a file that exists and moves onto none that does, and Android
// makes no folder twice and pads a chunk that reaches past the end.
jest.mock('react-native-file-access', () => {
  const pathOf = address => (address.includes('://') ? decodeURI(new URL(address).pathname) : address);
  function stored(path) {
    if (!mockDisk.has(path)) throw new Error('ENOENT');
    return mockDisk.get(path);
  }
  function create(path, content) {
    if (mockDisk.has(path)) throw new Error('EEXIST');
    mockDisk.set(path, content);
  }
  return {
    Dirs: {CacheDir: '/app data/cache', DocumentDir: '/app data/files'},
    FileSystem: {
      exists: async path => mockDisk.has(path),
      mkdir: async path => create(path, 'folder'),
      stat: async path => ({size: stored(path).length}),
      unlink: async path => void (stored(path) && mockDisk.delete(path)),
      writeFile: async (path, data, encoding = 'utf8') => void mockDisk.set(path, Buffer.from(data, encoding)),
      async appendFile(path, data, encoding = 'utf8') {
        mockDisk.set(path, Buffer.concat([stored(path), Buffer.from(data, encoding)]));
      },
      async readFileChunk(path, offset, length, encoding = 'utf8') {
        return Buffer.concat([stored(path).subarray(offset)], length).toString(encoding);
      },
      async mv(source, target) {
        create(target, stored(pathOf(source)));
        mockDisk.delete(pathOf(source));
      },
    },
  };
});
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pick: jest.fn(async () => [{uri: 'content://downloads/document/7', name: 'journal.zip'}]),
  keepLocalCopy: jest.fn(async ({files: [{uri, fileName}]}) => {
    const path = `/app data/cache/2f6c/${fileName}`;
    mockDisk.set(path, Buffer.from([0, 255, 128, 7]));
    return [{status: 'success', sourceUri: uri, localUri: encodeURI(`file://${path}`)}];
  }),
}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true, message: 'OK'}))}));

beforeEach(() => mockDisk.clear());

test('a file is written bit by bit, over any earlier one, and shared from the transit folder', async () => {
  await (await sharing.createFile('journal.zip')).append(Uint8Array.of(9));
  const file = await sharing.createFile('journal.zip');
  await file.append(Uint8Array.of(0, 255));
  await file.append(Uint8Array.of(128));
  expect([...mockDisk.get('/app data/cache/transit/journal.zip')]).toEqual([0, 255, 128]);
  expect(await file.share('application/zip')).toBe(true);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///app%20data/cache/transit/journal.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
  Share.open.mockResolvedValueOnce({success: false, dismissedAction: true});
  expect(await file.share('application/zip')).toBe(false);
});

test('a chosen file can be read at any offset, and leaves no copy once closed', async () => {
  await sharing.chooseFile();
  const source = await sharing.chooseFile();
  expect(source.size).toBe(4);
  expect([...(await source.read(1, 2))]).toEqual([255, 128]);
  await source.close();
  expect([...mockDisk.keys()]).toEqual(['/app data/cache/transit']);
});

test('cancelling the picker gives null, and a copy that fails is an error', async () => {
  pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await sharing.chooseFile()).toBeNull();
  keepLocalCopy.mockResolvedValueOnce([{status: 'error', copyError: 'No space left on device'}]);
  await expect(sharing.chooseFile()).rejects.toThrow('No space');
});
