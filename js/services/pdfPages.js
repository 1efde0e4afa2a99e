import {strFromU8} from 'fflate';

// Readers allow a little before the heading. After the end, some portals add their own web page.
const HEAD_BYTES = 1024;
const TAIL_BYTES = 256 * 1024;

/** Renderers repair a download that broke off, and give blank pages for what is missing. So its ends are checked first. */
async function faultAtTheEnds(file) {
  const textOf = async (from, to) => (to > from ? strFromU8(await file.read(from, to - from), true) : '');
  if (!(await textOf(0, Math.min(file.size, HEAD_BYTES))).includes('%PDF-')) return 'notAPdf';
  const sections = (await textOf(Math.max(0, file.size - TAIL_BYTES), file.size)).split('%%EOF');
  return sections.length === 1 || /\d obj\b/.test(sections.at(-1)) ? 'pdfDamaged' : null;
}

async function storeAll(pdf, pictures, {signal, onProgress}) {
  const names = [];
  let fault = null;
  while (!fault && !signal.aborted && names.length < pdf.pageCount) {
    onProgress({done: names.length, total: pdf.pageCount});
    const bytes = await pdf.draw(names.length).catch(() => null);
    const name = bytes && (await pictures.add(bytes).catch(() => null));
    if (name) names.push(name);
    else fault = bytes ? 'pdfNotStored' : 'pdfDamaged';
  }
  if (!fault && !signal.aborted) return {names};
  await pictures.release(names);
  return {code: fault ?? 'cancelled'};
}

/**
 * Lets the user choose a PDF of up to `room` pages, and stores all of them as pictures, or none.
 * Gives their `names`, or else the `code` of the reason, with its values.
 */
export async function storePdfPages({device, pictures}, {room, ...job}) {
  const file = await device.sharing.chooseFile('.pdf').catch(() => undefined);
  if (!file) return {code: file === null ? 'cancelled' : 'pdfNotFetched'};
  let pdf;
  try {
    const fault = await faultAtTheEnds(file);
    if (fault) return {code: fault};
    pdf = await device.pdfReader.open(file);
    if (!pdf) return {code: 'pdfLocked'};
    if (pdf.pageCount === 0) return {code: 'pdfDamaged'};
    if (pdf.pageCount > room) return {code: 'pdfTooLong', pages: pdf.pageCount, room};
    return await storeAll(pdf, pictures, job);
  } catch {
    return {code: 'pdfDamaged'};
  } finally {
    // A copy that cannot be removed now goes at the next launch.
    await Promise.allSettled([pdf?.close(), file.close()]);
  }
}
