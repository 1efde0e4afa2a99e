const {expect} = require('.');

const TODAY = '2027-07-20';

/** The demo with one of its journals, on the morning of the first year's July visit. */
async function startSample(app, name) {
  await app.page.clock.setSystemTime(new Date(`${TODAY}T09:00:00+02:00`));
  await app.startDemo(`${process.env.DEMO_URL}?journal=${name}`);
}

/** Restores a year of 400 symptoms that were left ongoing, and of 300 visits with open questions. */
async function addClutter(app) {
  const types = ['numbness', 'tingling', 'pain', 'weakness', 'spasticity', 'dizziness', 'tremor', 'itching', 'balance'];
  const places = ['leftHand', 'rightHand', 'leftFoot', 'rightThigh', 'head'];
  const spread = (length, recordAt) =>
    Array.from({length}, (_, index) => {
      const daysAgo = 1 + Math.floor((index * 363) / length);
      return {
        id: `clutter${index}`,
        ...recordAt(new Date(Date.parse(TODAY) - daysAgo * 86400000).toISOString(), index),
      };
    });
  const symptoms = spread(400, (startedAt, index) => ({
    startedAt,
    type: types[index % types.length],
    regions: [places[index % places.length]],
    intensity: 1 + (index % 7),
  }));
  const appointments = spread(300, (startsAt, index) => ({
    startsAt,
    questions: [{id: 'question', text: `What about matter number ${index}?`}],
  }));
  const buffer = Buffer.from(JSON.stringify({format: 'ms-journal', version: 2, symptoms, appointments}));
  await app.tapAll('tab.more', 'more.settings');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('settings.restore')]);
  await chooser.setFiles({name: 'journal.json', mimeType: 'application/json', buffer});
  await app.tap('restore.confirm');
  await app.get('restore.done').waitFor();
  await app.tapAll('restore.close', 'screen.back');
}

/** Without soft hyphens, ligatures or spacing, all of which depend on where a line breaks. */
const plain = text =>
  text
    .normalize('NFKC')
    .replace(/\u00ad|[-‐\s]/g, '')
    .toLowerCase();

const missingFrom = (page, texts) => texts.filter(text => !plain(page).includes(plain(text)));

/** Every paragraph of the preview is whole on one page, and the PDF has no character beyond those of the preview. */
async function expectSameText(preview, {sheet, pages}) {
  const previewed = await preview.innerText();
  // Paper names a table's columns once a page, and a phone in every row.
  const headings = await sheet.locator('.heading th').allTextContents();
  expect(missingFrom(previewed, headings)).toEqual([]);
  const longestFirst = headings.map(plain).sort((one, other) => other.length - one.length);
  const content = text =>
    longestFirst.reduce((left, name) => left.replaceAll(name, ''), plain(text)).replaceAll(':', '');

  const printed = pages.map(content);
  expect(previewed.split('\n').filter(line => !printed.some(page => page.includes(content(line))))).toEqual([]);
  const counted = text => [...text].reduce((counts, one) => Object.assign(counts, {[one]: (counts[one] ?? 0) + 1}), {});
  expect(counted(printed.join(''))).toEqual(counted(content(previewed)));
}

/** Runs in the page. Of each chart its description, labels and the number of parts in each shape; of each map its lit places. */
function picturesIn(root) {
  const all = (within, selector, read) => [...within.querySelectorAll(selector)].map(read);
  return {
    charts: all(root, '[role=img]:has(svg)', chart => ({
      description: chart.ariaLabel,
      labels: all(chart, 'text', label => label.textContent),
      shapes: all(chart, 'path', path => [
        path.getAttribute('d').match(/[a-z]/gi).length,
        path.getAttribute('fill-opacity'),
      ]),
    })),
    places: all(root, '.lit, [data-testid^="figure.lit"]', path => path.getAttribute('d')),
  };
}

async function expectToMatchPreview(app, pdf) {
  const preview = app.get('report.preview');
  await expectSameText(preview, pdf);
  const pictures = await preview.evaluate(picturesIn);
  expect(pictures.charts.length * pictures.places.length).toBeGreaterThan(0);
  expect(await pdf.sheet.locator('body').evaluate(picturesIn)).toEqual(pictures);
}

module.exports = {addClutter, expectToMatchPreview, missingFrom, startSample};
