import {Image, Platform} from 'react-native';
import {openCropper} from 'react-native-image-crop-picker';
import {launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import {pathOfUri, removePath} from '../Files/disk';
import {unlessClosed} from '../NativeScreens';
import {encodeJpeg} from './encode';

/** The picker and the cropper each hand over a temporary copy. */
async function readOnce(uri) {
  const path = pathOfUri(uri);
  try {
    return await encodeJpeg(await Images.loadFromFileAsync(path));
  } finally {
    await removePath(path);
  }
}

export async function pick(limit) {
  const answer = launchImageLibrary({mediaType: 'photo', selectionLimit: limit});
  const {assets = [], errorCode} = await unlessClosed(answer, {});
  if (errorCode) throw new Error(errorCode);
  return assets.map(asset => () => readOnce(asset.uri));
}

export async function rotate(uri) {
  const image = await Images.loadFromFileAsync(pathOfUri(uri));
  return encodeJpeg(await image.rotateAsync(90));
}

export async function crop(uri, words) {
  // Unless told a size, iOS makes the result 200 by 200. Told one, Android stretches the result to it.
  const {width, height} = Platform.OS === 'ios' ? await Image.getSize(uri) : {};
  try {
    const answer = openCropper({
      ...(width && {width, height}),
      path: uri,
      mediaType: 'photo',
      freeStyleCropEnabled: true,
      // With less, Android makes a second copy in a folder outside the app's cache.
      compressImageQuality: 1,
      cropperToolbarTitle: words.title,
      cropperChooseText: words.accept,
      cropperCancelText: words.cancel,
    });
    const cropped = await unlessClosed(answer, null);
    return cropped && (await readOnce(cropped.path));
  } catch (error) {
    if (error.code === 'E_PICKER_CANCELLED') return null;
    throw error;
  }
}
