import {cssString, markup} from './markup';

// Paper is white in any theme, so the print has inks of its own.
export const printStyles = ({size, height, margin}, footer) => markup`
@page {
  size: ${size};
  margin: ${margin}pt;
  @top-left { content: ''; }
  @bottom-left { content: ${cssString(footer)}; font: 8pt Helvetica, Arial, sans-serif; color: #444; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt Helvetica, Arial, sans-serif; color: #444; }
}
/* iOS is given its margins by the printer. */
@supports (-webkit-touch-callout: none) { @page { margin: 0; } }

* { margin: 0; box-sizing: border-box; }
body { font: 10pt/1.32 Helvetica, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; }
p, dd { white-space: pre-wrap; }
header { padding-bottom: 7pt; border-bottom: 2pt solid #0f5b5b; }
h1 { font-size: 19pt; color: #0f5b5b; }
h2 { margin-top: 13pt; padding-bottom: 2pt; font-size: 12pt; color: #0f5b5b; border-bottom: 0.75pt solid #0f5b5b; }
.who { display: flex; justify-content: space-between; gap: 20pt; margin-bottom: 3pt; font-size: 12pt; }
.who :last-child { flex: none; }
.muted, dt { color: #3c3c3c; }
.small { font-size: 8.5pt; }
.remark { padding-top: 3pt; }
.together, .entry { break-inside: avoid; }

.entry { display: flex; gap: 9pt; padding: 3.5pt 0; border-bottom: 0.5pt solid #ccc; }
.entry.symptom { padding: 6pt 0 4pt; }
.words { flex: 1; min-width: 0; }
.mark { display: inline-block; margin: 2pt 0; padding: 0 4pt; font-size: 9pt; font-weight: bold; border: 1.25pt solid; border-radius: 3pt; }
.symptom .muted, .symptom dl { font-size: 9pt; }
dl { display: grid; grid-template-columns: max-content max-content 1fr; margin-top: 2pt; }
dl.series { display: flex; flex-wrap: wrap; gap: 2pt 10pt; }
dl:not(.series) > div { display: contents; }
.fact { display: inline-block; max-width: 100%; vertical-align: top; }
dt, .value:not(:empty) { padding-right: 7pt; }
.value { font-weight: bold; }
dd i { display: block; }
.series dt { font-size: 8.5pt; }

.map { flex: none; display: flex; justify-content: center; gap: 6pt; width: 72pt; }
.figure { position: relative; align-self: flex-start; flex: 0 1 39pt; }
.figure svg { display: block; width: 100%; }
.sides { position: absolute; bottom: 0; display: flex; justify-content: space-between; width: 100%; padding: 0 1pt; font-size: 7.5pt; }
.body, .details { fill: none; stroke: #777; stroke-width: 3; stroke-linejoin: round; }
.details { stroke-width: 2; }
.whole { fill: #7fb0b0; }
.lit { fill: #0a4747; stroke: #0a4747; stroke-width: 6; stroke-linejoin: round; }
.lit.small { stroke-width: 12; }

.chart { flex: none; display: block; font-size: 7px; }
.together > .chart { margin-top: 3pt; }
.chart text { fill: #3c3c3c; }
.band { fill: #bfe0e0; }
.grid { fill: none; stroke: #b4b4b4; stroke-width: 0.4; }
.line, .dots { fill: none; stroke: #0a4747; stroke-width: 0.9; stroke-linecap: round; stroke-linejoin: round; }
.dots { stroke-width: 3.2; }
.crowded .line { stroke-width: 0.5; }
.crowded .dots { stroke-width: 2.2; }

.page { --room: ${height - 2 * margin - 70}pt; break-before: page; break-inside: avoid; }
.page h2 { margin-top: 0; }
.page img { display: block; max-width: 100%; max-height: var(--room); margin: 6pt auto 0; }
.page .part { width: calc(var(--room) * var(--shape)); aspect-ratio: var(--shape); object-fit: cover; }
`;
