// A4 at 200 dots an inch: small print stays legible, and a hundred pages stay manageable.
const MOST_PIXELS = 4000000;
// A strip, such as a long screenshot, is many pages. It keeps its width, as far as every device can still draw it.
const STRIP_WIDTH = 1200;
const MOST_PIXELS_OF_A_STRIP = 16000000;
const LONGEST_SIDE = 16384;

export const JPEG_QUALITY = 0.85;

function largestScale({width, height}) {
  const toArea = pixels => Math.sqrt(pixels / (width * height));
  const asStrip = Math.min(STRIP_WIDTH / Math.min(width, height), toArea(MOST_PIXELS_OF_A_STRIP));
  return Math.min(Math.max(toArea(MOST_PIXELS), asStrip), LONGEST_SIDE / Math.max(width, height));
}

const scaled = ({width, height}, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The size at which a picture is kept. */
export const pageSize = picture => scaled(picture, Math.min(1, largestScale(picture)));

/** The size at which to draw a shape that has no pixels of its own, such as a PDF's page. */
export const drawingSize = shape => scaled(shape, largestScale(shape));
