const {expect, inEveryLook, test} = require('./support');
const {printToPdf} = require('./support/printing');
const {addClutter, expectToMatchPreview, missingFrom, startSample} = require('./support/reports');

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
    await startSample(app, 'mixedYear');
    await app.tapAll('tab.more', 'more.history', 'history.range.3m', 'history.overview.values');
    await app.get('history.overview').evaluate(chart => chart.scrollIntoView());
    await app.expectAccessible('history-overview');
    await app.tapAll('screen.back', 'more.doctorMode');
    await app.get('section.results').waitFor();
    await app.expectAccessible('doctorMode');
    await app.tap('doctorMode.range.otherVisit');
    await app.get('sheet.close').waitFor();
    await app.expectAccessible('doctorMode-visits');
    await app.tapAll('sheet.close', 'doctorMode.range.12m');
    await app.get('section.details').evaluate(board => board.scrollIntoView());
    await app.expectAccessible('doctorMode-year');
    await app.tapAll('screen.back', 'more.report');
    await app.expectAccessible('builder');
    await app.tap('report.showPreview');
    await app.get('report.preview').waitFor();
    await app.expectAccessible('preview');
  });
});

// What began since the last visit, its peak and how it stands, fever, steroids, the therapy, and the last MRI.
const FIRST_PAGES = {
  'en-GB': {
    firstYear: [
      'Since the visit on 19 Jan',
      'Began in this period No symptom that lasted a day or more.',
      'Blurred vision · right eye 9 Jan 6 of 10 (9 Jan) this period: 4 (25 Jan) 2 of 10 (12 Jul) Neither (9 Jan)',
      'Numbness · both feet 11 Jan 7 of 10 (18 Jan) this period: 4 (30 Jan) 2 of 10 (12 Jul)',
      'Fever or infection in this period None recorded',
      'Last steroid course 19–23 Jan Methylprednisolone',
      'Ofatumumab · Injection Monthly · 19:00 · 20 mg Since 15 Feb 7 of 8 1 (15 May)',
      'Last MRI 21 Jan 2027',
    ],
    twentiethYear: [
      'Began in this period No symptom that lasted a day or more.',
      'Numbness · both feet 2007 7 of 10 (4 Dec 2026) this period: 6 (23 May) 3 of 10 (19 Jul) Both (23–29 May)',
      'Fall · 3 entries',
      'Fever or infection in this period Both (23–29 May)',
      'Last steroid course None recorded',
      'Ocrelizumab · Infusion Every 6 months · 10:00 · 600 mg Since 2 Feb 2024 1 of 1 Last taken 10 May Next planned 10 Nov',
      '496 of 511 15',
      'Nabiximols',
      'Last MRI 3 Oct 2026',
    ],
    mixedYear: [
      'Began in this period Start Highest Latest Fever or infection Bladder 12 Jun 4 of 10 (24 Jun) 3 of 10 (12 Jul)',
      'Tingling · right forearm, right hand 11 Jul 4 of 10 (14 Jul) 3 of 10 (18 Jul) Not recorded',
      'Fever or infection in this period None recorded',
      'Last steroid course 21–23 May Methylprednisolone',
      'Ocrelizumab · Disease-modifying therapy',
      'Taken Skipped Missed (nothing recorded)',
      'Gabapentin',
      'Last MRI 3 Jun 2027',
    ],
  },
  'de-DE': {
    firstYear: ['Taubheit · beide Füße 11. Jan. 7 von 10', '7 von 8 1 (15. Mai)', 'Letztes MRT 21. Jan. 2027'],
    twentiethYear: ['Beides (23.–29. Mai)', 'Wieder geplant am 10. Nov.', 'Nabiximols', 'Letztes MRT 3. Okt. 2026'],
    mixedYear: ['Blase 12. Juni 4 von 10', 'Letzte Kortisongabe 21.–23. Mai', 'Gabapentin', 'Letztes MRT 3. Juni 2027'],
  },
  'en-US': {twentiethYear: ['Both (May 23–29)', 'Next planned Nov 10', 'Nabiximols', 'Last MRI Oct 3, 2026']},
};
const THERAPIES = /Ofatumumab · |Ocrelizumab · /;

for (const [locale, journals] of Object.entries(FIRST_PAGES)) {
  test.describe(locale, () => {
    test.use({locale});
    for (const [name, answers] of Object.entries(journals)) {
      test(`page 1 of ${name} has what a doctor asks first, and a year is its preview on at most four pages`, async ({
        app,
      }) => {
        await startSample(app, name);
        await app.tapAll('tab.more', 'more.report', 'report.showPreview');
        const {pages} = await printToPdf(app, `${name}-${locale}`);
        expect(missingFrom(pages[0], answers)).toEqual([]);

        await app.tapAll('screen.back', 'report.range.12m', 'report.showPreview');
        const year = await printToPdf(app, `${name}-${locale}-year`);
        expect([year.paper, year.isStyled]).toEqual([locale === 'en-US' ? 'letter' : 'A4', true]);
        expect(year.pages.length).toBeLessThanOrEqual(4);
        expect(year.pages[0].replace(/\s+/g, ' ')).toMatch(THERAPIES);
        await expectToMatchPreview(app, year);
        for (const entry of await app.get('section.entry').allInnerTexts()) {
          expect(year.pages.map(page => missingFrom(page, entry.split('\n')))).toContainEqual([]);
        }
      });
    }

    test('400 forgotten symptoms and 300 visits on top of the twentieth year still take at most four pages', async ({
      app,
    }) => {
      await startSample(app, 'twentiethYear');
      await addClutter(app);
      await app.tapAll('more.report', 'report.range.12m', 'report.showPreview');
      const pdf = await printToPdf(app, `cluttered-${locale}`);
      expect(pdf.pages.join('')).toContain('What about matter number 0?');
      expect(pdf.pages.length).toBeLessThanOrEqual(4);
      await expectToMatchPreview(app, pdf);
    });
  });
}

async function addNote(app, text) {
  await app.tapAll('today.quickAdd', 'quickAdd.note');
  await app.fill('note.text', text);
  await app.tapAll('note.save', 'tab.more', 'more.report');
}

test('notes are printed as typed and only when ticked, and so is a document', async ({app, page}) => {
  const typed = 'CANARY <img src="x.png"><!-- </td> $& {{name}} Онемение, Größe, 5 µg, 頭痛';
  await startSample(app, 'firstYear');
  await addNote(app, typed);
  await app.tap('report.showPreview');
  const without = await printToPdf(app, 'unticked');
  expect(without.info + without.pages.join('')).not.toMatch(/CANARY|Chills|Radiology letter/);

  await app.tapAll('screen.back', 'report.section.notes', page.getByRole('checkbox', {name: 'Radiology letter'}));
  await app.tap('report.showPreview');
  const pdf = await printToPdf(app, 'notes');
  expect(missingFrom(pdf.pages.join(''), [typed, '15 Feb · Ofatumumab Chills for three hours'])).toEqual([]);
  expect(pdf.pages.at(-1)).toContain('Radiology letter');
  expect(pdf.loadedImages).toBe(1);
  await expect(app.get('report.preview').getByRole('img', {name: 'Radiology letter'})).toHaveCount(1);
  await expectToMatchPreview(app, pdf);
});

test('a text that is longer than a page begins under its heading, and is printed whole', async ({app}) => {
  const lines = Array.from({length: 150}, (_, index) => `Line ${index} of the letter.`);
  await app.start();
  await addNote(app, lines.join('\n'));
  await app.tapAll('report.section.notes', 'report.showPreview');
  const {pages} = await printToPdf(app, 'longText');
  expect(pages[0]).toMatch(/Notes\n.*\nLine 0 /);
  expect(pages).toHaveLength(3);
  expect(missingFrom(pages.join(''), lines)).toEqual([]);
});
