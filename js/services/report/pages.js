import {documentTitle} from '../../journal/kinds/document';
import {dayOf} from '../../utilities/moments';
import {isStrip, partsOfStrip} from '../../utilities/strips';
import {joinFilled} from '../../utilities/text';

async function sheetsOf({files, pictures}, file, {title, caption}, {t}) {
  const size = await files
    .uri(file)
    .then(pictures.measure)
    .catch(() => null);
  if (!size) return [{title, caption, remark: t('picture.missing')}];
  if (!isStrip(size)) return [{title, caption, file}];
  return partsOfStrip(size).map((part, index, {length}) => ({
    title,
    caption: joinFilled([caption, t('document.part', {number: index + 1, parts: length})]),
    file,
    part,
  }));
}

/**
 * The printed sheets of some documents, oldest first: each a `title`, a `caption`, and a picture's `file` or else a
 * `remark`. A long picture takes several sheets, each with its `part`.
 */
export async function readPages({journal, device}, documentIds, wording) {
  const documents = await journal.getMany('document', documentIds);
  const sheets = [];
  for (const document of documents.sort((one, other) => one.createdAt.localeCompare(other.createdAt))) {
    const title = documentTitle(document, wording);
    const day = wording.format.day(dayOf(document.createdAt));
    for (const [index, file] of document.pageFiles.entries()) {
      const caption = wording.t('report.page', {day, number: index + 1, pages: document.pageFiles.length});
      sheets.push(...(await sheetsOf(device, file, {title, caption}, wording)));
    }
  }
  return sheets;
}
