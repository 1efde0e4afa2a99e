import fc from 'fast-check';
import {drawChart} from '../../drawings/chart';
import {drawLanes} from '../../drawings/lanes';
import {addDays} from '../../utilities/days';
import {createFormat} from '../../utilities/format';

const format = createFormat('en-GB');
const range = {from: '2027-01-01', to: '2027-01-10'};
const SIZE = {width: 300, height: 100, fontSize: 15};
const textsOf = ({labels}) => labels.map(({text}) => text);

test('a band lies over its days, and is darker where it was rated higher', () => {
  const runs = [
    {from: '2027-01-01', to: '2027-01-02', rating: 2},
    {from: '2027-01-06', to: '2027-01-10', rating: 8},
  ];
  // Ten points a day, from 4.5 on.
  const [{shapes}] = drawLanes({range, lanes: [{runs}]}, {width: 109, fontSize: 10}, format).lanes;
  const [low, high] = shapes.filter(({fillOpacity}) => fillOpacity);
  expect([low.d, high.d]).toEqual([
    expect.stringMatching(/^M4\.5,.*H24\.5/),
    expect.stringMatching(/^M54\.5,.*H104\.5/),
  ]);
  expect(high.fillOpacity).toBeGreaterThan(low.fillOpacity);
});

test('a line parts the figures of neighbouring days', () => {
  const runs = [8, 7, 9].map((rating, index) => ({
    from: addDays(range.from, index),
    to: addDays(range.from, index),
    rating,
  }));
  const [lane] = drawLanes({range, lanes: [{runs}]}, {width: 109, fontSize: 10}, format).lanes;
  expect(textsOf(lane)).toEqual(['8', '7', '9']);
  expect(lane.shapes.find(({stroke}) => stroke === 'ground').d).toMatch(/^M14\.5,[^M]*M24\.5,[^M]*$/);
});

test('a chart’s line is straight, and breaks at a day with no value', () => {
  const points = ['01', '02', '04', '05'].map(day => ({day: `2027-01-${day}`, value: 5}));
  const {shapes} = drawChart({range, min: 0, max: 10, points}, SIZE, format);
  expect(shapes.find(({strokeLinejoin}) => strokeLinejoin).d.replace(/[^A-Z]/g, '')).toBe('MLML');
});

test('any period has a few names on its axis, the same on a phone as on paper, and all inside the drawing', () => {
  const days = fc.oneof(fc.nat(500), fc.nat(40000));
  const property = fc.property(fc.nat(400), days, (back, length) => {
    const to = addDays('2027-07-20', -back);
    const picture = {range: {from: addDays(to, -length), to}, lanes: []};
    const [phone, paper] = [SIZE, {width: 340, fontSize: 7.5}].map(size => drawLanes(picture, size, format).axis);
    expect(textsOf(phone)).toEqual(textsOf(paper));
    expect(phone.labels.length).toBeGreaterThan(0);
    expect(phone.labels.length).toBeLessThanOrEqual(15);
    expect(phone.labels.filter(({x, y}) => !(x >= 0 && x < phone.width && y < phone.height))).toEqual([]);
  });
  fc.assert(property, {seed: 17, numRuns: 200});
});
