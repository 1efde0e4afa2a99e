import {JPEG_QUALITY, pageSize} from './pageSize';

const UNCUT = {top: 0, bottom: 0, left: 0, right: 0};

/** Drawn anew, a picture is upright and has no location or other tag. */
async function drawJpeg(shape, draw) {
  const {width, height} = pageSize(shape);
  const canvas = new OffscreenCanvas(width, height);
  const pen = Object.assign(canvas.getContext('2d'), {fillStyle: 'white', imageSmoothingQuality: 'high'});
  pen.fillRect(0, 0, width, height);
  draw(pen, width, height);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  return new Uint8Array(await jpeg.arrayBuffer());
}

async function encodeJpeg(blob, {top, bottom, left, right} = UNCUT) {
  const image = await createImageBitmap(blob);
  const part = {width: image.width * (1 - left - right), height: image.height * (1 - top - bottom)};
  return drawJpeg(part, (pen, width, height) => {
    pen.drawImage(image, image.width * left, image.height * top, part.width, part.height, 0, 0, width, height);
    image.close();
  });
}

const load = src =>
  new Promise((resolve, reject) => {
    const image = Object.assign(new Image(), {src, onload: () => resolve(image), onerror: reject});
  });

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

  async rotate(uri) {
    const image = await load(uri);
    return drawJpeg({width: image.height, height: image.width}, (pen, width, height) => {
      pen.setTransform(0, 1, -1, 0, width, 0);
      pen.drawImage(image, 0, 0, height, width);
    });
  },

  measure: uri => load(uri).then(({width, height}) => ({width, height})),
};
