import fc from 'fast-check';
import {isStrip, partsOfStrip} from '../../utilities/strips';

test("a letter, a wide picture and a phone's ordinary screenshot stay whole", () => {
  const sizes = [
    [1682, 2378],
    [12000, 1080],
    [1080, 2400],
  ];
  expect(sizes.filter(([width, height]) => isStrip({width, height}))).toEqual([]);
});

test('any line of a long screenshot is whole in one of its parts, and no part is taller than a sheet', () => {
  const [width, lineHeight] = [1080, 80];
  const property = fc.property(fc.integer({min: 2600, max: 16384}), fc.nat(), (height, place) => {
    const line = place % (height - lineHeight + 1);
    const spans = partsOfStrip({width, height}).map(({aspectRatio, position}) => {
      const top = position * (height - width / aspectRatio);
      return [top, top + width / aspectRatio].map(Math.round);
    });
    expect(spans.some(([top, bottom]) => top <= line && line + lineHeight <= bottom)).toBe(true);
    expect(spans.filter(([top, bottom]) => bottom - top > width * Math.SQRT2)).toEqual([]);
  });
  fc.assert(property, {seed: 1, numRuns: 500});
});
