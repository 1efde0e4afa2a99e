import {pickDirectory} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {cloudFolder} from '../index.android';

const mockTree = 'content://cloud/tree/folder-7';
const mockFolder = {documents: new Map(), isGranted: true};

// A provider with opaque ids: a file is made through its folder and name, and found only by the address in the listing.
jest.mock('react-native-file-access', () => ({
  AndroidScoped: {appendPath: (base, segment) => base + encodeURIComponent(`/${segment}`)},
  FileSystem: {
    isDir: async path => path === mockTree && mockFolder.isGranted,
    exists: async path => mockFolder.documents.has(path),
    statDir: async () =>
      Array.from(mockFolder.isGranted ? mockFolder.documents : [], ([path, {filename, bytes}]) => ({
        path,
        filename,
        size: bytes.length,
        type: 'file',
      })),
    readFile: async (path, encoding = 'utf8') => mockFolder.documents.get(path).bytes.toString(encoding),
    writeFile: jest.fn(async (path, data, encoding = 'utf8') => {
      const [, filename] = path.split(`${mockTree}%2F`);
      const address = `${mockTree}/document/id-${mockFolder.documents.size}`;
      mockFolder.documents.set(address, {filename, bytes: Buffer.from(data, encoding)});
    }),
    async unlink(path) {
      if (!mockFolder.documents.delete(path)) throw new Error(`Failed to unlink '${path}'.`);
    },
  },
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  pickDirectory: jest.fn(async ({requestLongTermAccess}) => ({
    uri: mockTree,
    ...(requestLongTermAccess && {bookmarkStatus: 'success', bookmark: 'Y29udGVudA=='}),
  })),
}));

beforeEach(() => Object.assign(mockFolder, {documents: new Map(), isGranted: true}));

test('files are written to the picked folder, listed, read and removed', async () => {
  const place = await cloudFolder.choose();
  await cloudFolder.write(place, 'one.bin', Uint8Array.of(0, 255, 128));
  const [entry] = await cloudFolder.list(place);
  expect(entry).toMatchObject({name: 'one.bin', size: 3});
  expect([...(await cloudFolder.read(entry))]).toEqual([0, 255, 128]);
  await cloudFolder.remove(entry);
  await cloudFolder.remove(entry);
  expect(await cloudFolder.list(place)).toEqual([]);
});

test('cancelling gives null, and a folder with no lasting access is refused', async () => {
  pickDirectory.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect(await cloudFolder.choose()).toBeNull();
  pickDirectory.mockResolvedValueOnce({uri: mockTree, bookmarkStatus: 'error', bookmarkError: 'No grant'});
  await expect(cloudFolder.choose()).rejects.toMatchObject({reason: 'folderGone'});
});

test('a folder that is no longer ours does not pass for an empty one, and a full one says so', async () => {
  mockFolder.isGranted = false;
  await expect(cloudFolder.list(mockTree)).rejects.toMatchObject({reason: 'folderGone'});
  FileSystem.writeFile.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
  await expect(cloudFolder.write(mockTree, 'one.bin', Uint8Array.of(1))).rejects.toMatchObject({reason: 'full'});
});

test('a large file comes back whole, with pauses on both ways', async () => {
  const bytes = Uint8Array.from({length: 500001}, (_, index) => index % 251);
  const pace = jest.fn();
  await cloudFolder.write(mockTree, 'large.bin', bytes, pace);
  const [entry] = await cloudFolder.list(mockTree);
  expect(Buffer.compare(await cloudFolder.read(entry, pace), bytes)).toBe(0);
  expect(pace.mock.calls.length).toBeGreaterThan(4);
});
