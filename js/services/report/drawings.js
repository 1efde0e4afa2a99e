// The screen's drawings as inline SVG, measured in points.
import {FIGURE_VIEW_BOX, figureShapes, SIDES, viewsFor} from '../../codes/figure';
import {drawChart} from '../../drawings/chart';
import {inked, PAPER_INKS} from '../../drawings/inks';
import {drawLanes, drawSample} from '../../drawings/lanes';
import {markup, named} from './markup';

const FONT_SIZE = {lanes: 7.5, chart: 6.5};
const LANE_TITLE_WIDTH = 176;

// A pale rim keeps the saddle area or the spine apart from lit regions around it.
const litPlace = ({path, isMark, inner}) =>
  markup`${inner && markup`<path class="rim" d="${path}"/>`}<path class="lit ${isMark && 'spot'}" d="${path}"/>`;

function figure(view, regions, t) {
  const {outline, contours, regions: shapes} = figureShapes(view);
  const lit = shapes.filter(({code}) => regions.includes(code));
  return markup`<div class="figure"><svg viewBox="${FIGURE_VIEW_BOX}">
    <path class="body ${regions.includes('wholeBody') && 'whole'}" d="${outline}"/>
    <path class="details" d="${contours}"/>
    ${lit.map(litPlace)}
  </svg><div class="sides">${SIDES[view].map(side => markup`<b>${t(`body.initial.${side}`)}</b> `)}</div></div>`;
}

export const bodyMap = (regions, {t}) => viewsFor(regions).map(view => figure(view, regions, t));

const attributes = values =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => markup` ${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${String(value)}"`);

function svg(drawing, fontSize) {
  const {width, height} = drawing;
  const {shapes, labels} = inked(drawing, PAPER_INKS);
  return markup`<svg width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}" font-size="${fontSize}">
    ${shapes.map(shape => markup`<path${attributes(shape)}/>`)}
    ${labels.map(({text, ...label}) => markup`<text${attributes(label)}>${text}</text>`)}
  </svg>`;
}

export const timeChart = (chart, size, {format}) =>
  markup`<div role="img" aria-label="${chart.label}">${svg(drawChart(chart, {...size, fontSize: FONT_SIZE.chart}, format), FONT_SIZE.chart)}</div>`;

export function lanesChart(picture, width, {format}) {
  const fontSize = FONT_SIZE.lanes;
  const {axis, lanes, secondAxis} = drawLanes(picture, {width: width - LANE_TITLE_WIDTH, fontSize}, format);
  const months = drawing => drawing && markup`<div class="lane">${svg(drawing, fontSize)}</div>`;
  const lane = (
    {title, subtitle, description},
    index,
  ) => markup`<div class="lane" role="img" aria-label="${description}">
    <p>${named(title, subtitle)}</p>${svg(lanes[index], fontSize)}
  </div>`;
  const meaning = ({sign, text}) => markup`<div>${svg(drawSample(sign, fontSize), fontSize)}${text}</div>`;
  return markup`<div class="lanes">
    ${months(axis)}${picture.lanes.map(lane)}${months(secondAxis)}
    <div class="key">${picture.signs.map(meaning)}</div>
  </div>`;
}
