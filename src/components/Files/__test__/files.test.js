import fc from 'fast-check';
import {files} from '../index';
import {disk, FileSystem, wipeDisk} from './fileAccessFake';

jest.mock('react-native-file-access', () => require('./fileAccessFake'));

const BYTES = Uint8Array.of(0xff, 0xd8, 0);
const leave = (...paths) => paths.forEach(path => disk.set(`/data/My App/${path}`, Buffer.of(1)));

beforeEach(wipeDisk);
afterEach(() => jest.restoreAllMocks());

test('any bytes come back as they were written', async () => {
  const roundTrip = fc.asyncProperty(fc.uint8Array({maxLength: 20000, size: 'max'}), async bytes => {
    await files.write('page.jpg', bytes);
    return Buffer.from(await files.read('page.jpg')).equals(bytes);
  });
  await fc.assert(roundTrip, {seed: 5, numRuns: 20});
});

test('pictures are listed, addressed and removed, also before their folder exists', async () => {
  expect(await files.list()).toEqual([]);
  await files.remove('one.jpg');
  await Promise.all([files.write('one.jpg', BYTES), files.write('two.jpg', BYTES)]);
  await files.remove('one.jpg');
  expect(await files.list()).toEqual(['two.jpg']);
  expect(await files.uri('two.jpg')).toBe('file:///data/My%20App/Library/Journal/files/two.jpg');
  await expect(files.read('one.jpg')).rejects.toThrow();
});

test('a write that fails halfway leaves the picture as it was', async () => {
  await files.write('page.jpg', BYTES);
  jest.spyOn(FileSystem, 'writeFile').mockImplementation(async path => {
    disk.set(path, Buffer.of(1));
    throw new Error('No space left on device');
  });
  await expect(files.write('page.jpg', Uint8Array.of(1, 2))).rejects.toThrow('No space');
  expect(await files.list()).toEqual(['page.jpg']);
  expect(await files.read('page.jpg')).toEqual(BYTES);
});

test('clearing transit takes what the picker and the cropper left, and no picture', async () => {
  leave('Library/Caches/transit/report.pdf', 'Library/Caches/rn_image_picker_lib_temp_1.jpg', 'tmp/picked.jpg');
  leave('Library/Caches/react-native-image-crop-picker/1.jpg', 'Library/Caches/other', 'Library/Journal/files/1.jpg');
  await files.clearTransit();
  expect([...disk.keys()]).toEqual(['/data/My App/Library/Caches/other', '/data/My App/Library/Journal/files/1.jpg']);
});

test("clearing all passes over the system's own files, but fails if a picture stays", async () => {
  const {unlink} = FileSystem;
  const refuse = name =>
    jest
      .spyOn(FileSystem, 'unlink')
      .mockImplementation(path => (path.endsWith(name) ? Promise.reject(new Error('Refused')) : unlink(path)));
  leave('Library/Journal/files/1.jpg', 'Library/Caches/Snapshots/1', 'Library/Caches/other', 'tmp/picked.jpg');
  refuse('files');
  await expect(files.clear()).rejects.toThrow('Refused');
  refuse('Snapshots');
  await files.clear();
  expect([...disk.keys()]).toEqual(['/data/My App/Library/Caches/Snapshots/1']);
});
