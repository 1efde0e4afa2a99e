import {Image, Platform} from 'react-native';
import {openCropper} from 'react-native-image-crop-picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {disk, wipeDisk} from '../../Files/__test__/fileAccessFake';
import {pictures} from '../index';
import {decoded} from './nitroImageFake';

jest.mock('react-native-file-access', () => require('../../Files/__test__/fileAccessFake'));
jest.mock('react-native-nitro-image', () => require('./nitroImageFake'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-image-crop-picker', () => ({openCropper: jest.fn()}));

const WORDS = {title: 'Crop', accept: 'Crop', cancel: 'Cancel'};
const leaveCopy = (path, picture) => disk.set(path, Buffer.from(JSON.stringify(picture)));

beforeEach(() => {
  wipeDisk();
  jest.spyOn(Image, 'getSize').mockResolvedValue({width: 1600, height: 2400});
});

test("a picked photo is drawn anew on white, at a legible size, and the picker's copies go", async () => {
  leaveCopy('/tmp/My App/1.heic', {width: 3000, height: 4000, shows: 'letter', gps: '52.52 N'});
  disk.set('/tmp/2.jpg', Buffer.from('%PDF'));
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/My%20App/1.heic'}, {uri: 'file:///tmp/2.jpg'}]});
  const [letter, other] = await pictures.pick(5);
  expect(launchImageLibrary).toHaveBeenCalledWith({mediaType: 'photo', selectionLimit: 5});
  expect(decoded(await letter())).toEqual({
    width: 1732,
    height: 2309,
    shows: 'letter',
    ground: {r: 1, g: 1, b: 1},
    format: 'jpg',
    quality: 85,
  });
  await expect(other()).rejects.toThrow();
  expect(disk.size).toBe(0);
});

test('cancelling the picker gives nothing, and its failure is an error', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});
  expect(await pictures.pick(1)).toEqual([]);
  launchImageLibrary.mockResolvedValue({errorCode: 'others', errorMessage: 'Unsupported file type'});
  await expect(pictures.pick(1)).rejects.toThrow('others');
});

test.each([
  ['ios', {width: 1200, height: 2400}],
  ['android', {width: 800, height: 1600}],
])('on %s a cropped page is neither shrunk nor stretched, and leaves no copy', async (system, size) => {
  jest.replaceProperty(Platform, 'OS', system);
  // The user keeps 800 by 1600. iOS fits that into the size that it is told, and Android stretches it to that size.
  openCropper.mockImplementation(async ({width, height}) => {
    const scale = Math.min((width ?? 200) / 800, (height ?? 200) / 1600);
    const onAndroid = {width: width ?? 800, height: height ?? 1600};
    leaveCopy('/tmp/cropped.jpg', system === 'ios' ? {width: 800 * scale, height: 1600 * scale} : onAndroid);
    return {path: system === 'ios' ? '/tmp/cropped.jpg' : 'file:///tmp/cropped.jpg'};
  });
  expect(decoded(await pictures.crop('file:///page.jpg', WORDS))).toMatchObject(size);
  expect(disk.size).toBe(0);
});

test('cancelling the cropper gives null, and any other refusal is an error', async () => {
  openCropper.mockRejectedValue({code: 'E_PICKER_CANCELLED'});
  expect(await pictures.crop('file:///page.jpg', WORDS)).toBeNull();
  openCropper.mockRejectedValue({code: 'E_NO_IMAGE_DATA_FOUND'});
  await expect(pictures.crop('file:///page.jpg', WORDS)).rejects.toEqual({code: 'E_NO_IMAGE_DATA_FOUND'});
});

test('a page is turned a quarter clockwise, and the stored picture stays', async () => {
  leaveCopy('/My App/page.jpg', {width: 2000, height: 1400, shows: 'letter'});
  const turned = decoded(await pictures.rotate('file:///My%20App/page.jpg'));
  expect(turned).toMatchObject({width: 1400, height: 2000, shows: 'letter, turned by 90'});
  expect(disk.size).toBe(1);
});

test.each([
  [1080, 12000, {width: 1080, height: 12000}],
  [1440, 9000, {width: 1200, height: 7500}],
  [1080, 40000, {width: 442, height: 16384}],
])('a screenshot of %i by %i stays as wide as it can', async (width, height, kept) => {
  leaveCopy('/tmp/1.png', {width, height});
  launchImageLibrary.mockResolvedValue({assets: [{uri: 'file:///tmp/1.png'}]});
  const [read] = await pictures.pick(1);
  expect(decoded(await read())).toMatchObject(kept);
});
