import {composeReport} from '../../journal/report/compose';
import {readSummary} from '../../journal/report/summary';
import {reportHtml} from './html';
import {readPages} from './pages';
import {paperFor} from './paper';

/** The report as it will be previewed and printed. Nothing that is saved afterwards changes it. */
export async function freezeReport(services, {range, visit, parts, documentIds}) {
  const wording = services.language.wording();
  const summary = await readSummary(services.journal, range, parts);
  return {
    ...composeReport(summary, wording, visit),
    pages: await readPages(services, documentIds, wording),
    fileName: `report-${summary.madeOn}`,
  };
}

export async function printReport({device, language}, report) {
  const pages = [];
  for (const page of report.pages) pages.push({...page, source: page.file && (await device.files.uri(page.file))});
  const wording = language.wording();
  const paper = paperFor(device.locales()[0]);
  await device.printer.print({html: reportHtml({...report, pages}, paper, wording), name: report.fileName, paper});
}
