// The screen's drawings as inline SVG. Their shades differ in lightness, so they survive a greyscale printer.
import {FIGURE_VIEW_BOX, figureShapes, SIDES, viewsFor} from '../../codes/figure';
import {stripShapes, ticksOf} from '../../journal/report/strip';
import {placeInRange} from '../../utilities/plot';
import {markup} from './markup';

const LEFT = 16;
const INSET = 5;
const UNDER = 19;

function figure(view, regions, t) {
  const {outline, contours, regions: shapes} = figureShapes(view);
  const lit = shapes.filter(({code}) => regions.includes(code));
  return markup`<div class="figure"><svg viewBox="${FIGURE_VIEW_BOX}">
    <path class="body ${regions.includes('wholeBody') && 'whole'}" d="${outline}"/>
    <path class="details" d="${contours}"/>
    ${lit.map(({path, isMark}) => markup`<path class="lit ${isMark && 'small'}" d="${path}"/>`)}
  </svg><div class="sides">${SIDES[view].map(side => markup`<b>${t(`body.initial.${side}`)}</b> `)}</div></div>`;
}

export const bodyMap = (regions, {t}) => viewsFor(regions).map(view => figure(view, regions, t));

function axisNames({range, months}, width, y, format) {
  const name = (text, x, anchor) => markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
  if (months.length > 0) {
    return months.map(month =>
      name(month.name, placeInRange(range, width, month.from, 0) + (month.share * width) / 2, 'middle'),
    );
  }
  return [
    name(format.day(range.from), 0, 'start'),
    range.to !== range.from && name(format.day(range.to), width, 'end'),
  ];
}

/** `width` and `height` are those of the plot, in points. */
export function chart(strip, width, height, {format}) {
  const {band, grid, line, dots, triangles, isCrowded} = stripShapes(strip, width, height);
  const [outerWidth, outerHeight] = [LEFT + width + INSET, INSET + height + UNDER];
  const tick = (value, index) =>
    markup`<text x="-5" y="${(index * height) / 2 + 2.5}" text-anchor="end">${value}</text>`;
  return markup`<svg class="chart ${isCrowded && 'crowded'}" width="${outerWidth}pt" height="${outerHeight}pt"
    viewBox="${-LEFT} ${-INSET} ${outerWidth} ${outerHeight}">
    <path class="band" d="${band}"/><path class="grid" d="${grid}"/><path class="line" d="${line}"/>
    <path class="dots" d="${dots}"/><path d="${triangles}"/>
    ${ticksOf(strip).map(tick)} ${axisNames(strip, width, height + (triangles ? 16 : 10), format)}
  </svg>`;
}
