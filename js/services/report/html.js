import {joinFilled} from '../../utilities/text';
import {bodyMap, chart} from './drawings';
import {markup} from './markup';
import {printStyles} from './styles';

const STRIP = {width: 120, height: 38};
const CHART = {inset: 22, height: 56};

const paragraph = (text, style) => Boolean(text) && markup`<p class="${style}">${text}</p>`;

const line = ({label, value, text, note}) => markup`<div>
  <dt>${label}</dt><dd class="value">${value}</dd><dd>${text}${note && markup`<i>${note}</i>`}</dd>
</div>`;

function entry({title, facts, mark, detail, text, lines = [], isSeries, regions, strip}, wording) {
  return markup`<div class="entry ${strip && 'symptom'}">
    ${regions && markup`<div class="map">${regions.length > 0 && bodyMap(regions, wording)}</div>`}
    <div class="words">
      <p><b>${title}</b>${facts.filter(Boolean).map(fact => markup` · <span class="fact">${fact}</span>`)}</p>
      ${paragraph(mark, 'mark')} ${paragraph(detail, 'muted')} ${paragraph(text)}
      ${lines.length > 0 && markup`<dl class="${isSeries && 'series'}">${lines.map(line)}</dl>`}
    </div>
    ${strip && chart(strip, STRIP.width, STRIP.height, wording)}
  </div>`;
}

// WebKit ignores "break-after: avoid", so a heading is boxed with what follows it.
function section({title, remark, legend, chart: values, entries}, paper, wording) {
  const [first, ...rest] = entries.map(one => entry(one, wording));
  return markup`<section><div class="together">
    <h2>${title}</h2>
    ${paragraph(remark, 'remark')} ${paragraph(legend, 'remark muted small')}
    ${values && chart(values, paper.width - 2 * paper.margin - CHART.inset, CHART.height, wording)}
    ${first}
  </div>${rest}</section>`;
}

const partStyle = ({aspectRatio, position}) => `--shape: ${aspectRatio}; object-position: 0 ${position * 100}%`;

const page = ({title, caption, remark, source, part}) => markup`<section class="page">
  <h2>${title}</h2> ${paragraph(caption, 'remark muted')} ${paragraph(remark)}
  ${source && markup`<img alt="${title}" src="${source}"${part && markup` class="part" style="${partStyle(part)}"`}>`}
</section>`;

/** A whole page of HTML that runs nothing and loads only local pictures. Each of `pages` has its address in `source`. */
export const reportHtml = ({title, name, period, notice, sections, pages}, paper, wording) =>
  markup`<!doctype html>
<html lang="${wording.language}">
<head>
  <meta charset="utf-8">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data: blob: file:; style-src 'unsafe-inline'">
  <title>${title}</title>
  <style>${printStyles(paper, joinFilled([name, period]))}</style>
</head>
<body>
  <header>
    <h1>${title}</h1>
    <div class="who">${name && markup`<b>${name}</b>`} <span>${period}</span></div>
    ${paragraph(notice, 'muted small')}
  </header>
  ${sections.map(one => section(one, paper, wording))}
  ${pages.map(page)}
</body>
</html>`.text;
