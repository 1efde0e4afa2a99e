import {joinFilled} from '../../utilities/text';
import {markup, paragraph} from './markup';
import {section} from './sections';
import {printStyles} from './styles';

const partStyle = ({aspectRatio, position}) => `--shape: ${aspectRatio}; object-position: 0 ${position * 100}%`;

const page = ({title, caption, remark, source, part}) => markup`<section class="page">
  <h2>${title}</h2> ${paragraph(caption, 'remark muted')} ${paragraph(remark)}
  ${source && markup`<img alt="${title}" src="${source}"${part && markup` class="part" style="${partStyle(part)}"`}>`}
</section>`;

/** A whole page of HTML that runs nothing and loads only local pictures. Each of `pages` has its address in `source`. */
export const reportHtml = ({title, name, person, period, since, notice, sections, pages}, paper, wording) =>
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
    <div><h1>${title}</h1><p>${name && markup`<b>${name}</b> `}${person}</p></div>
    <div class="period"><p><b>${period}</b></p>${paragraph(since)}</div>
  </header>
  ${paragraph(notice, 'remark muted small')}
  ${sections.map(one => section(one, paper.width - 2 * paper.margin, wording))}
  ${pages.map(page)}
</body>
</html>`.text;
