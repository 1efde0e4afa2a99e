// Each kind of event has a shape of its own, around `x` and `y` and about `r` from its middle to its edge.
import {box, path} from './paths';

const circle = (x, y, r) => path`M${x - r},${y}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0Z`;
const hollow = {fill: 'ground', stroke: 'text'};

/** One with no `at` is a block over its days. */
export const SIGNS = {
  block: {fill: 'text'},
  mark: {fill: 'mark', at: (x, y, r) => path`M${x - r},${y - r}H${x + r}L${x},${y + r * 0.7}Z`},
  change: {fill: 'text', at: (x, y, r) => path`M${x - r * 0.7},${y}L${x},${y - r}L${x + r * 0.7},${y}L${x},${y + r}Z`},
  taken: {fill: 'data', at: (x, y, r) => circle(x, y, r * 0.7)},
  skipped: {...hollow, at: (x, y, r) => circle(x, y, r * 0.6)},
  missed: {
    stroke: 'text',
    at: (x, y, r) => path`M${x - r * 0.7},${y - r * 0.7}l${r * 1.4},${r * 1.4}m0,${-r * 1.4}l${-r * 1.4},${r * 1.4}`,
  },
  scan: {...hollow, at: (x, y, r) => box(x - r * 0.7, y - r * 0.7, x + r * 0.7, y + r * 0.7)},
  visit: {...hollow, at: (x, y, r) => path`M${x - r * 0.8},${y + r * 0.7}H${x + r * 0.8}L${x},${y - r * 0.8}Z`},
};
