// The twins in print of the parts in js/Report/Partials.
import {dayCount} from '../../utilities/days';
import {bodyMap, lanesChart, timeChart} from './drawings';
import {markup, named, paragraph} from './markup';

const CHART = {ofEntry: {width: 186, height: 40}, height: 50};
const LONGEST_UNBROKEN_CELL = 28;
// An entry that is kept together but does not fit a page would leave its heading alone on the one before.
const KEPT_TOGETHER = {lines: 16, lettersALine: 90};

const figures = (items, style, widthOf) =>
  items?.length > 0 &&
  markup`<dl class="${style}">${items.map(
    item => markup`<div${widthOf && markup` style="flex-grow: ${widthOf(item)}"`}>
      <dt>${item.label}</dt><dd class="value">${item.value}</dd><dd>${item.text}</dd>
    </div>`,
  )}</dl>`;

const averagesOf = chart => figures(chart?.averages, 'values averages', dayCount);

function cell({value, text}) {
  const isBrief = `${value ?? ''} ${text}`.split('\n').every(({length}) => length <= LONGEST_UNBROKEN_CELL);
  return markup`<td class="${isBrief && 'brief'}">${value && markup`<b>${value}</b> `}${text}</td>`;
}

function row({title, subtitle, cells, mark, remarks}) {
  const under = [
    mark && markup`<span class="mark">${mark}</span> `,
    ...remarks.map(one => markup`<span>${one}</span> `),
  ];
  return markup`<tbody class="row">
    <tr><th scope="row">${named(title, subtitle)}</th>${cells.map(cell)}</tr>
    ${under.some(Boolean) && markup`<tr class="under"><td colspan="${cells.length + 1}">${under}</td></tr>`}
  </tbody>`;
}

/** Columns are named once, beside the heading of the first group that has them. */
function headingRow(group, groups) {
  const {heading, columns, remark} = group;
  const first = groups.find(other => other.rows.length > 0 && String(other.columns) === String(columns));
  const beside =
    group === first
      ? columns.map(name => markup`<th scope="col">${name}</th>`)
      : remark && markup`<td colspan="${columns.length}">${remark}</td>`;
  const cells = markup`<tr><th colspan="${beside ? 1 : columns.length + 1}">${heading}</th>${beside}</tr>`;
  // A head is repeated on the next page, where it is right only if there is no other group.
  return groups.length === 1
    ? markup`<thead class="heading">${cells}</thead>`
    : markup`<tbody class="heading">${cells}</tbody>`;
}

const table = groups => markup`<table>${groups.map(group => [headingRow(group, groups), group.rows.map(row)])}</table>`;

const map = ({regions, caption}, wording) =>
  markup`<figure><div class="views">${bodyMap(regions, wording)}</div><figcaption>${caption}</figcaption></figure>`;

function isShort({text, lines = [], values = []}) {
  const paragraphs = [text, ...[...lines, ...values].map(one => one.text)].join('\n').split('\n');
  return paragraphs.length + paragraphs.join('').length / KEPT_TOGETHER.lettersALine <= KEPT_TOGETHER.lines;
}

function entry(content, isFirst, wording) {
  const {title, subtitle, detail, text, lines, values, maps, chart} = content;
  const isHalfWide = maps?.length < 2 && !chart && !isFirst;
  return markup`<div class="entry face ${isShort(content) && 'together'} ${isHalfWide && 'half'}">
    ${maps && markup`<div class="maps">${maps.map(one => map(one, wording))}</div>`}
    <div class="words">
      <div class="face">
        <div class="words">
          <p>${named(title, subtitle)}</p>
          ${paragraph(detail, 'muted')} ${paragraph(text)} ${figures(lines, 'lines')}
        </div>
        ${figures(values, 'values')} ${chart && timeChart(chart, CHART.ofEntry, wording)}
      </div>
      ${averagesOf(chart)}
    </div>
  </div>`;
}

// WebKit ignores "break-after: avoid", so a heading is boxed with what follows it.
export function section({title, remark, legend, picture, tables, facts, chart, entries, rest}, width, wording) {
  const [first, ...others] = entries.map((one, index) => entry(one, index === 0, wording));
  return markup`<section><div class="${entries.slice(0, 1).every(isShort) && 'together'}">
    <h2>${title}</h2>
    ${paragraph(remark, 'remark')} ${paragraph(legend, 'remark muted small')}
    ${picture && lanesChart(picture, width, wording)} ${figures(facts, 'values facts')}
    ${chart && timeChart(chart, {width, height: CHART.height}, wording)} ${averagesOf(chart)}
    ${first}
  </div>${tables?.map(table)}${others}${paragraph(rest, 'remark')}</section>`;
}
