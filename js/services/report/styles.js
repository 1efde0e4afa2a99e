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
body { font: 9pt/1.25 Helvetica, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; }
p, dd, td { white-space: pre-wrap; }
svg { flex: none; display: block; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; padding-bottom: 4pt; font-size: 10pt; border-bottom: 1.5pt solid #0f5b5b; }
header b { font-size: 11pt; }
header b:not(.period b) { padding-right: 4pt; }
.period { flex: none; max-width: 50%; font-size: 9pt; text-align: right; }
h1 { font-size: 15pt; color: #0f5b5b; }
h2 { margin-top: 9pt; padding-bottom: 1pt; font-size: 10.5pt; color: #0f5b5b; border-bottom: 0.75pt solid #0f5b5b; break-after: avoid; }
.muted, dt { color: #3c3c3c; }
.small { font-size: 7.5pt; }
.remark { padding-top: 2pt; }
.together, tr { break-inside: avoid; }

.lanes { padding-top: 2pt; }
.lane { display: flex; justify-content: flex-end; align-items: flex-end; }
.lane p { flex: 1; padding-bottom: 2pt; font-size: 8pt; line-height: 1.1; }
.key, .key div { display: flex; align-items: center; gap: 0 3pt; }
.key { flex-wrap: wrap; justify-content: flex-end; column-gap: 9pt; padding-top: 1pt; font-size: 7.5pt; color: #3c3c3c; }

table { width: 100%; border-collapse: collapse; font-size: 8.5pt; line-height: 1.2; }
th, td { padding: 1.2pt 8pt 1.2pt 0; text-align: left; vertical-align: top; font-weight: normal; }
tr > :last-child { padding-right: 0; }
.heading { break-after: avoid; }
.heading tr > * { padding-top: 4pt; vertical-align: bottom; }
.heading th { font-size: 7.5pt; color: #3c3c3c; overflow-wrap: normal; }
.heading th:first-child { font-size: 8.5pt; font-weight: bold; font-style: italic; color: #0f5b5b; }
.row { border-top: 0.5pt solid #ccc; break-inside: avoid; }
.row th { min-width: 112pt; }
.brief { white-space: pre; }
.under td { padding: 0 0 2pt 6pt; font-size: 8pt; }
.under span { display: inline-block; max-width: 100%; padding: 0 6pt 0 3pt; vertical-align: top; border-left: 1.5pt solid #9bbcbc; }
.under .mark { font-weight: bold; color: #6b3a00; border-color: currentColor; }

.entry { padding: 2.5pt 0; }
section > .entry { border-top: 0.5pt solid #ccc; }
.face { display: flex; align-items: flex-start; gap: 9pt; }
.half { display: inline-flex; width: 50%; padding-right: 6pt; vertical-align: top; }
.half .maps { width: auto; min-width: 33pt; }
.half .lines { grid-template-columns: auto max-content; justify-content: start; }
.half .lines dd:last-child { grid-column: span 2; }
.words { flex: 1; min-width: 0; }
.lines { display: grid; grid-template-columns: fit-content(45%) max-content 1fr; margin-top: 1pt; }
.lines > div { display: contents; }
.lines dt, .lines .value:not(:empty) { padding-right: 7pt; }
.value { font-weight: bold; }
.values { display: flex; gap: 4pt; font-size: 7.5pt; line-height: 1.15; }
.values > div { flex: 0 1 76pt; }
.values .value { font-size: 9pt; }
.face > .values { flex: 0 0 64%; }
.face > .values > div { flex: 0 1 auto; display: flex; flex-wrap: wrap; align-content: flex-start; align-items: baseline; column-gap: 3pt; min-width: 24%; }
.face > .values dd:last-child { flex-basis: 100%; }
.facts { gap: 10pt; padding-top: 2pt; font-size: 8pt; }
.facts > div { flex: 1 1 auto; min-width: 76pt; }
.averages { gap: 0; margin-top: 3pt; text-align: center; }
.together > .averages { margin: 1pt 3pt 0 12pt; }
.averages > div { flex-basis: 0; min-width: 30pt; border-left: 0.5pt solid #ccc; }
.averages > div:last-child { border-right: 0.5pt solid #ccc; }

.maps { flex: none; display: flex; justify-content: center; gap: 6pt; width: 104pt; }
.views { display: flex; justify-content: center; }
figcaption { font-size: 7pt; line-height: 1.1; color: #3c3c3c; text-align: center; white-space: pre-line; overflow-wrap: normal; }
.figure { position: relative; flex: 0 1 auto; width: 33pt; min-width: 0; }
.maps figure { min-width: 0; }
.figure svg { width: 100%; }
.sides { position: absolute; bottom: 0; display: flex; justify-content: space-between; width: 100%; padding: 0 1.5pt; font-size: 6.5pt; }
.body, .details { fill: none; stroke: #777; stroke-width: 3; stroke-linejoin: round; }
.details { stroke-width: 2; }
.whole { fill: #7fb0b0; }
.lit { fill: #0a4747; stroke: #0a4747; stroke-width: 6; stroke-linejoin: round; }
.lit.spot { stroke-width: 12; }
.rim { stroke: #fff; stroke-width: 24; stroke-linejoin: round; }

.page { --room: ${height - 2 * margin - 70}pt; break-before: page; break-inside: avoid; }
.page h2 { margin-top: 0; }
.page img { display: block; max-width: 100%; max-height: var(--room); margin: 6pt auto 0; }
.page .part { width: calc(var(--room) * var(--shape)); aspect-ratio: var(--shape); object-fit: cover; }
`;
