import {JPEG_QUALITY, pageSize} from './pageSize';

const UNCUT = {top: 0, bottom: 0, left: 0, right: 0};

/** Drawn anew, a picture is upright and has no location or other tag. */
async function encodeJpeg(blob, {top, bottom, left, right} = UNCUT) {
  const image = await createImageBitmap(blob);
  const part = {width: image.width * (1 - left - right), height: image.height * (1 - top - bottom)};
  const {width, height} = pageSize(part);
  const canvas = new OffscreenCanvas(width, height);
  const pen = Object.assign(canvas.getContext('2d'), {fillStyle: 'white', imageSmoothingQuality: 'high'});
  pen.fillRect(0, 0, width, height);
  pen.drawImage(image, image.width * left, image.height * top, part.width, part.height, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const pictures = {
  pick: limit =>
    new Promise(resolve => {
      const chooser = document.createElement('input');
      const answer = () => resolve([...chooser.files].map(file => () => encodeJpeg(file)));
      Object.assign(chooser, {
        type: 'file',
        accept: 'image/*',
        multiple: limit > 1,
        onchange: answer,
        oncancel: answer,
      });
      chooser.click();
    }),

  /** A browser has no cropper, so the app asks for the `edges` itself: the share to cut off on each side. */
  cut: (bytes, edges) => encodeJpeg(new Blob([bytes]), edges),
};
