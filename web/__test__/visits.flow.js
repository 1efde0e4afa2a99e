const {expect, inEveryLook, test} = require('./support');
const {choose, storedPictures} = require('./support/pictures');

const LOCATION = 'GPS 52.5200 N';

/** A JPEG of a letter as a phone stores it: on its side, with a tag that says so, and with a location. */
async function photoOfALetter(page) {
  const pixels = await page.evaluate(async () => {
    const canvas = new OffscreenCanvas(1400, 1000);
    const pen = Object.assign(canvas.getContext('2d'), {fillStyle: '#f6f3ea', font: '44px serif'});
    pen.fillRect(0, 0, 1400, 1000);
    pen.setTransform(0, -1, 1, 0, 0, 1000);
    pen.fillStyle = '#222';
    for (let y = 140; y < 1300; y += 80) pen.fillText('Dear colleague, thank you for your referral.', 100, y);
    return [...new Uint8Array(await (await canvas.convertToBlob({type: 'image/jpeg'})).arrayBuffer())];
  });
  const turnRight = Buffer.from('4578696600004d4d002a00000008000101120003000000010006000000000000', 'hex');
  const tags = Buffer.concat([turnRight, Buffer.from(LOCATION)]);
  const start = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, tags.length + 2]);
  return {
    name: 'letter.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([start, tags, Buffer.from(pixels.slice(2))]),
  };
}

test('a real picture is attached upright and without its tags, is cropped, and is there after a reload', async ({
  app,
  page,
}) => {
  await app.start();
  await app.tapAll('today.quickAdd', 'quickAdd.result', 'result.kind.mri');
  await choose(app, 'result.pages.choose', {name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Text')});
  await expect(app.get('picture.notice')).toContainText('not a picture');
  await choose(app, 'result.pages.choose', await photoOfALetter(page));
  await app.tapAll('result.pages.picture', 'picture.crop', 'crop.top.cutMore', 'crop.left.cutMore', 'crop.apply');
  await app.get('picture.shown').waitFor();
  await app.tapAll('sheet.close', 'result.save');
  await app.get('checkIn.save').waitFor();

  await page.reload();
  await app.tapAll('tab.more', 'more.results', 'result.row', 'document.row', 'document.pageFiles.picture');
  await expect(app.get('picture.shown').locator('img')).toHaveJSProperty('naturalWidth', 970);
  expect(await storedPictures(page)).toEqual([{width: 970, height: 1358, text: expect.not.stringContaining(LOCATION)}]);
  await app.tapAll('sheet.close', 'document.delete', 'confirm.delete');
  await expect.poll(() => storedPictures(page)).toEqual([]);
});

test('a first lab sheet is typed line by line, with Enter between its fields', async ({app, page}) => {
  await app.start();
  await app.tapAll('tab.more', 'more.results', 'result.add', 'result.kind.lab');
  await app.fill('result.date', '2025-10-01');
  for (const line of ['Leukocytes\n5,2\nG/l\n4-10', 'IgG\n9.1\ng/l\n7-16']) {
    await app.tap('result.title');
    await page.keyboard.type(line);
    await app.tap('result.saveAndAdd');
    await expect(app.get('result.title')).toHaveValue('');
  }
  await app.tap('screen.back');
  await expect(app.get('result.row')).toContainText([
    'IgG1 Oct 2025 · Lab value · 9.1 g/l · reference 7-16',
    'Leukocytes1 Oct 2025 · Lab value · 5.2 G/l · reference 4-10',
  ]);
});

inEveryLook(() =>
  test('doctors, appointments, results and documents are accessible', async ({app, page}) => {
    await app.start();
    await app.tapAll('tab.more', 'more.appointments');
    await app.expectAccessible('appointments-empty');
    await app.tapAll('appointment.add', 'appointment.doctorId.new');
    await app.fill('appointment.startsAt.day', '2099-03-12');
    await app.fill('appointment.startsAt.clock', '09:30');
    await app.fill('appointment.name', 'Dr Weber');
    await app.fill('appointment.phone', '030 1234567');
    await app.expectAccessible('appointment-doctor');
    for (const index of [0, 1]) {
      await app.tap('appointment.questions.add');
      await app.fill(`appointment.questions.${index}.text`, 'Can I travel in May?');
    }
    await app.tap('appointment.questions.0.answered');
    await app.expectAccessible('appointment-questions');
    await app.tap('appointment.save');
    await app.get('appointment.row').waitFor();
    await app.expectAccessible('appointments');
    await app.tapAll('screen.back', 'more.doctors');
    await app.expectAccessible('doctors');

    await app.tapAll('screen.back', 'more.results', 'result.add', 'result.kind.lab');
    await app.expectAccessible('result');
    await app.fill('result.title', 'Vitamin D');
    await app.fill('result.labValue', '<31');
    await app.tap('result.save');
    await app.expectAccessible('result-problem');
    await app.fill('result.labValue', '31');
    await app.fill('result.unit', 'ng/ml');
    await app.fill('result.referenceRange', '30–100');
    await app.tap('result.saveAndAdd');
    await app.get('result.entered').waitFor();
    await app.fill('result.date', '2026-10-01');
    await app.tap('result.earlier.0');
    await expect(app.get('result.labValue')).toBeFocused();
    await page.keyboard.type('28');
    await app.expectAccessible('result-earlier');
    await app.tap('result.save');
    await expect(app.get('result.row')).toHaveCount(2);
    await app.expectAccessible('results');

    await app.tapAll('screen.back', 'more.documents');
    await app.expectAccessible('documents-empty');
    await app.tap('document.add');
    const letter = await photoOfALetter(page);
    await choose(app, 'document.pageFiles.choose', [letter, letter]);
    await app.fill('document.title', 'Letter');
    await app.tap('document.link');
    await app.expectAccessible('document-link');
    await app.tap('result.row');
    await app.expectAccessible('document');
    await app.tap('document.pageFiles.picture');
    await app.expectAccessible('page');
    await app.tap('picture.larger');
    await app.expectAccessible('page-larger');
    await app.tapAll('picture.crop', 'crop.top.cutMore', 'crop.left.cutMore');
    await app.expectAccessible('crop');
    await app.tapAll('crop.apply', 'sheet.close', 'document.save');
    await app.get('document.row').waitFor();
    await app.expectAccessible('documents');

    await app.tapAll('screen.back', 'more.results', 'result.row');
    await choose(app, 'result.pages.choose', letter);
    await app.tap('document.addTo.new');
    await app.expectAccessible('result-pages');
    await choose(app, 'document.importPdf', letter);
    await app.get('picture.notice').waitFor();
    await app.expectAccessible('pdf-refused');
    await expect(app.get('picture.notice')).toBeInViewport();
  }),
);
