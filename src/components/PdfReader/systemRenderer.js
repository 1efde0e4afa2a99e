import {PdfPageImage} from '@dariyd/react-native-pdf-page-image';
import {FileSystem} from 'react-native-file-access';
import {fromBase64} from '../Files/base64';
import {pathOfUri, removePath} from '../Files/disk';
import {drawingSize, JPEG_QUALITY} from '../Pictures/pageSize';

// The library's highest, so that the length of the longer side decides.
const SCALE = 10;
const SKETCH_SIDE = 500;

async function draw(path, index) {
  const generate = maxDimension =>
    PdfPageImage.generate(path, index, SCALE, {maxDimension, quality: JPEG_QUALITY * 100});
  // Only by drawing a page does the library tell its shape.
  const sketch = await generate(SKETCH_SIDE);
  const {width, height} = drawingSize(sketch);
  const page = pathOfUri((await generate(Math.max(width, height))).uri);
  const bytes = fromBase64(await FileSystem.readFile(page, 'base64'));
  // Closing deletes all that the library wrote, but until then a long letter would take twice its room.
  await removePath(page);
  return bytes;
}

export async function open({path}) {
  try {
    // A bare path, because Android does not decode a file address.
    const {pageCount} = await PdfPageImage.open(path);
    return {pageCount, draw: index => draw(path, index), close: () => PdfPageImage.close(path)};
  } catch (error) {
    if (error.code === 'PASSWORD_NEEDED') return null;
    throw error;
  }
}
