import {strFromU8} from 'fflate';
import {documentTitle} from '../../journal/kinds/document';
import {composeReport} from '../../journal/report/compose';
import {PARTS, readSummary} from '../../journal/report/summary';
import {dayOf} from '../../utilities/moments';
import {reportHtml} from './html';
import {paperFor} from './paper';

async function readPages({journal, device}, documentIds, {t, format}) {
  if (documentIds.length === 0) return [];
  const [documents, held] = await Promise.all([journal.getMany('document', documentIds), device.files.list()]);
  return documents
    .sort((one, other) => one.createdAt.localeCompare(other.createdAt))
    .flatMap(({createdAt, pageFiles, ...named}) =>
      pageFiles.map((file, index) => ({
        title: documentTitle(named, {t}),
        caption: t('report.page', {day: format.day(dayOf(createdAt)), number: index + 1, pages: pageFiles.length}),
        ...(held.includes(file) ? {file} : {remark: t('picture.missing')}),
      })),
    );
}

/** The report as it will be previewed and printed. Nothing that is saved afterwards changes it. */
export async function freezeReport(services, {range, parts, documentIds}) {
  const wording = services.language.wording();
  const inOrder = PARTS.filter(part => parts.includes(part));
  const summary = await readSummary(services.journal, range, inOrder);
  return {
    ...composeReport(summary, wording),
    pages: await readPages(services, documentIds, wording),
    fileName: `report-${summary.madeOn}`,
  };
}

export async function printReport({device, language}, report) {
  const pages = [];
  for (const page of report.pages) {
    const bytes = page.file && (await device.files.read(page.file));
    pages.push({...page, source: bytes && `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`});
  }
  const wording = language.wording();
  const paper = paperFor(device.locales()[0]);
  await device.printer.print({html: reportHtml({...report, pages}, paper, wording), name: report.fileName, paper});
}
