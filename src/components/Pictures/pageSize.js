// A4 at 200 dots an inch: small print stays legible, and a hundred pages stay manageable.
const MOST_PIXELS = 4000000;

export const JPEG_QUALITY = 0.85;

/** The size at which a picture is kept. A long strip is limited by its area, so that it does not become too narrow. */
export function pageSize({width, height}) {
  const scale = Math.min(1, Math.sqrt(MOST_PIXELS / (width * height)));
  return {width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale))};
}
