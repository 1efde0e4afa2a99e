import {Images} from 'react-native-nitro-image';
import {JPEG_QUALITY, pageSize} from './pageSize';

const WHITE = {r: 1, g: 1, b: 1};

/** A decoded picture as a new JPEG. Only its pixels are taken over, so no location or other tag is. */
export async function encodeJpeg(image) {
  const {width, height} = pageSize(image);
  // What is transparent would turn black, and black print with it. Without alpha, Android keeps only 16 bits a pixel.
  const paper = await Images.createBlankImageAsync(width, height, true, WHITE);
  const page = await paper.renderIntoAsync(await image.resizeAsync(width, height), 0, 0, width, height);
  return new Uint8Array((await page.toEncodedImageDataAsync('jpg', JPEG_QUALITY * 100)).buffer);
}
