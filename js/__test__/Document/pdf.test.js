import {screen} from '@testing-library/react-native';
import {standInPdf} from '../../../src/components/PdfReader/standIn';
import {standInJpeg} from '../../../src/components/Pictures/standIn';
import {countUpTo} from '../../utilities/numbers';
import {openApp, press, quickAdd, relaunch, settle, textsOf, type} from '../support';

const followedBy = (pdf, text) => Buffer.concat([pdf, Buffer.from(text)]);

async function beginWithOnePage() {
  const app = await openApp();
  await press('tab.more', 'more.documents', 'document.add', 'document.pageFiles.choose');
  return app;
}

async function importPdf({device}, bytes) {
  device.sharing.chosen = bytes;
  await press('document.importPdf');
}

const savedMarks = async ({journal, device}) =>
  (await journal.list('document')).map(({pageFiles}) => pageFiles.map(name => device.files.stored.get(name)[2]));

function expectNothingAdded({device: {files, pdfReader}}, notice) {
  expect(textsOf('picture.notice')).toEqual([expect.stringContaining(notice)]);
  expect(textsOf('document.pageFiles.picture')).toEqual(['Page 1']);
  expect([files.stored.size, files.transit.size, pdfReader.stillOpen]).toEqual([1, 0, 0]);
}

test("a PDF's pages follow those that are there, and survive a closed app", async () => {
  const first = await beginWithOnePage();
  await importPdf(first, followedBy(standInPdf([7, 8, 9]), '<html>Thank you for using our portal</html>'));
  expect([first.device.files.transit.size, first.device.pdfReader.stillOpen]).toEqual([0, 0]);
  const app = await relaunch(first);
  await press('tab.more', 'more.documents', 'document.add');
  await type('document.title', 'Letter');
  await press('document.save');
  expect(await savedMarks(app)).toEqual([[1, 7, 8, 9]]);
});

test("a result's and an appointment's editor take one too, of up to 100 pages", async () => {
  const app = await openApp();
  await quickAdd('appointment');
  await type('appointment.startsAt.day', '2027-01-05');
  await type('appointment.startsAt.clock', '09:00');
  await importPdf(app, standInPdf([1, 2]));
  await press('appointment.save');
  await quickAdd('result');
  await importPdf(app, standInPdf(countUpTo(1, 100)));
  await press('result.kind.mri', 'result.save');
  expect(await savedMarks(app)).toEqual([[1, 2], countUpTo(1, 100)]);
});

test.each([
  ['no file', null, 'Cancelled'],
  ['a picture', standInJpeg(1), 'is not a PDF'],
  ['an empty file', new Uint8Array(), 'is not a PDF'],
  ['a password', standInPdf([2], {password: 'secret'}), 'needs a password'],
  ['a download that broke off', standInPdf([2]).slice(0, -4), 'may be damaged'],
  ['one that broke off after its first page', followedBy(standInPdf([2]), '7 0 obj <<'), 'may be damaged'],
  ['a file that does not open', Buffer.from('%PDF-1.4\n?\n%%EOF'), 'may be damaged'],
  ['no pages', standInPdf([]), 'may be damaged'],
  ['a damaged third page', standInPdf([2, 3, null, 5]), 'may be damaged'],
  ['101 pages', standInPdf(countUpTo(1, 101)), 'has 101 pages, and a document holds up to 100'],
  ['100 pages after the first', standInPdf(countUpTo(1, 100)), 'has 100 pages, and there is room here for 99 more'],
])('with %s, the cause is named, and nothing is added or left behind', async (name, bytes, notice) => {
  const app = await beginWithOnePage();
  await importPdf(app, bytes);
  expectNothingAdded(app, notice);
});

test('so it is when the storage fills up halfway, or the file cannot be fetched', async () => {
  const app = await beginWithOnePage();
  const {files, sharing} = app.device;
  files.beforeWrite = () => {
    if (files.stored.size === 3) throw new Error('No space left');
  };
  await importPdf(app, standInPdf([2, 3, 4]));
  expectNothingAdded(app, 'could not be stored');
  sharing.chooseFile = () => Promise.reject(new Error('Offline'));
  await press('document.importPdf');
  expectNothingAdded(app, 'could not be opened');
});

test('reading shows its progress over Save, and stopping it adds nothing', async () => {
  const app = await beginWithOnePage();
  let goOn;
  app.device.pdfReader.beforeDrawing = index => index === 1 && new Promise(resolve => (goOn = resolve));
  await importPdf(app, standInPdf([2, 3, 4]));
  expect(screen.getByText('Reading page 2 of 3')).toBeOnTheScreen();
  expect(screen.queryByTestId('document.save')).toBeNull();
  await press('sheet.close');
  goOn();
  await settle();
  expectNothingAdded(app, 'Cancelled');
});
