const {expect, inEveryLook, test} = require('./support');
const {printToPdf} = require('./support/printing');

inEveryLook(() => {
  test('doctor mode and the report are accessible with an empty journal', async ({app}) => {
    await app.start();
    await app.tapAll('tab.more', 'more.doctorMode');
    await app.get('section.results').waitFor();
    await app.expectAccessible('doctorMode-empty');
    await app.tapAll('screen.back', 'more.report', 'report.showPreview');
    await app.get('report.preview').waitFor();
    await app.expectAccessible('preview-empty');
  });

  test('doctor mode and the report are accessible with a year of entries', async ({app}) => {
    await app.startDemo();
    await app.tapAll('tab.more', 'more.history', 'history.range.3m');
    await app.get('history.adherence').evaluate(board => board.scrollIntoView());
    await app.expectAccessible('history-doses');
    await app.tapAll('screen.back', 'more.doctorMode');
    await app.get('section.results').waitFor();
    await app.expectAccessible('doctorMode');
    await app.get('section.marked').evaluate(board => board.scrollIntoView());
    await app.expectAccessible('doctorMode-symptoms');
    await app.tap('doctorMode.range.12m');
    await app.expectAccessible('doctorMode-year');
    await app.tapAll('screen.back', 'more.report');
    await app.expectAccessible('builder');
    await app.tap('report.showPreview');
    await app.get('report.preview').waitFor();
    await app.expectAccessible('preview');
  });
});

/** Without soft hyphens, ligatures or spacing, all of which depend on where a line breaks. */
const plain = text =>
  text
    .normalize('NFKC')
    .replace(/\u00ad|[-‐]\n|[-‐\s]/g, '')
    .toLowerCase();

/** Every paragraph of the preview is whole on one page, and the PDF has no character beyond those of the preview. */
async function expectToMatchPreview(app, {pages}) {
  const previewed = await app.get('report.preview').innerText();
  const cut = previewed.split('\n').filter(line => !pages.some(page => plain(page).includes(plain(line))));
  expect(cut).toEqual([]);
  const characters = text => [...plain(text)].sort().join('');
  expect(characters(pages.join(''))).toBe(characters(previewed));
}

for (const [locale, paper] of Object.entries({'en-GB': 'A4', 'en-US': 'letter', 'de-DE': 'A4'})) {
  test.describe(locale, () => {
    test.use({locale});
    test(`a year prints on at most four pages of ${paper}, with the text of its preview`, async ({app}) => {
      await app.startDemo();
      await app.tapAll('tab.more', 'more.report', 'report.range.12m', 'report.showPreview');
      const pdf = await printToPdf(app, `year-${locale}`);
      expect(pdf).toMatchObject({paper, isStyled: true});
      expect(pdf.pages.length).toBeLessThanOrEqual(4);
      await expectToMatchPreview(app, pdf);

      for (const code of ['medications', 'questions', 'marked']) {
        const lines = (await app.get(`section.${code}`).innerText()).split('\n');
        expect(lines.filter(line => !plain(pdf.pages[0]).includes(plain(line)))).toEqual([]);
      }
      for (const entry of await app.get('section.entry').allInnerTexts()) {
        const lines = entry.split('\n').map(plain);
        expect(pdf.pages.some(page => lines.every(line => plain(page).includes(line)))).toBe(true);
      }
    });
  });
}

test('notes are printed as typed and only when ticked, and so is a document', async ({app, page}) => {
  const typed = 'CANARY <img src="x.png"><!-- </td> $& {{name}} Онемение, Größe, 5 µg, 頭痛';
  await app.startDemo();
  await app.tapAll('today.quickAdd', 'quickAdd.note');
  await app.fill('note.text', typed);
  await app.tapAll('note.save', 'tab.more', 'more.report', 'report.showPreview');
  const without = await printToPdf(app, 'quarter');
  expect(without.info + without.pages.join('')).not.toMatch(/CANARY|Radiology letter/);

  await app.tapAll('screen.back', 'report.section.notes', page.getByRole('checkbox', {name: 'Radiology letter'}));
  await app.tap('report.showPreview');
  const pdf = await printToPdf(app, 'notes');
  expect(plain(pdf.pages.join(''))).toContain(plain(typed));
  expect(pdf.pages.at(-1)).toContain('Radiology letter');
  expect(pdf.loadedImages).toBe(1);
  await expectToMatchPreview(app, pdf);
});
