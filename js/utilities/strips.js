// Heights, as multiples of the picture's width. A phone's ordinary screenshot is still legible on one sheet.
const TALLEST_WHOLE = 2.4;
const TALLEST_PART = 1.35;
// A line of text that one part cuts through is whole in the next.
const OVERLAP = 0.08;

/** Whether a picture is too long to be read when it is fitted on one sheet. */
export const isStrip = ({width, height}) => height / width > TALLEST_WHOLE;

/** The equal parts in which a strip is read. `position` runs from 0, at the strip's top, to 1, at its bottom. */
export function partsOfStrip({width, height}) {
  const length = height / width - OVERLAP;
  const count = Math.ceil(length / (TALLEST_PART - OVERLAP));
  const aspectRatio = 1 / (length / count + OVERLAP);
  return Array.from({length: count}, (_, index) => ({aspectRatio, position: index / (count - 1)}));
}
