import {screen} from '@testing-library/react-native';
import {standInJpeg} from '../../../src/components/Pictures/standIn';
import {countUpTo} from '../../utilities/numbers';
import {openApp, press, relaunch, setAppState, setNow, textsOf, type} from '../support';

const NOT_A_PICTURE = new TextEncoder().encode('%PDF-1.7');

async function openScanner(options) {
  const app = await openApp(options);
  await press('tab.more', 'more.documents', 'document.add');
  return app;
}

/** Saves, and gives the marks of the document's pages, which must be all that the folder holds. */
async function savePages({journal, device}) {
  await type('document.title', 'Letter');
  await press('document.save');
  const [{pageFiles}] = await journal.list('document');
  expect((await device.files.list()).sort()).toEqual([...pageFiles].sort());
  return pageFiles.map(name => device.files.stored.get(name)[2]);
}

test('pages are captured, retaken and cropped, and only those that are kept remain', async () => {
  const app = await openScanner();
  await press('document.pageFiles.take', 'camera.capture', 'picture.retake', 'camera.capture');
  await press('picture.acceptAndNext', 'camera.capture', 'picture.crop', 'picture.acceptAndNext');
  await press('camera.capture', 'picture.accept');
  expect(textsOf('document.pageFiles.picture')).toEqual(['Page 1', 'Page 2', 'Page 3']);
  expect(await savePages(app)).toEqual([102, 2, 104]);
});

test('cancelling the camera, the library, the cropper or a retake says so and changes nothing', async () => {
  const app = await openScanner();
  Object.assign(app.device.pictures, {chosen: [], cropped: null});
  for (const steps of [
    ['document.pageFiles.take', 'sheet.close'],
    ['document.pageFiles.choose'],
    ['document.pageFiles.take', 'camera.capture', 'picture.crop'],
    ['picture.retake', 'sheet.close'],
  ]) {
    await press(...steps);
    expect(textsOf('picture.notice')).toEqual(['Cancelled. Nothing was changed.']);
  }
  expect(await savePages(app)).toEqual([101]);
});

test('a file that is no picture is named as the cause, and the others are added', async () => {
  const app = await openScanner();
  app.device.pictures.chosen = [standInJpeg(1), NOT_A_PICTURE, standInJpeg(3)];
  await press('document.pageFiles.choose');
  expect(textsOf('picture.notice')[0]).toContain('One file is not a picture');
  expect(await savePages(app)).toEqual([1, 3]);
});

test('a camera that fails and a full disk each say so, and a document without pages is not saved', async () => {
  const {device, journal} = await openScanner();
  device.files.beforeWrite = () => {
    throw new Error('No space left');
  };
  await press('document.pageFiles.take', 'camera.capture');
  expect(textsOf('picture.notice')[0]).toContain('could not be stored');
  device.camera.capture = () => Promise.reject(new Error('In use'));
  await press('document.pageFiles.take', 'camera.capture');
  expect(textsOf('picture.notice')[0]).toContain('camera could not be used');
  await press('document.save');
  expect(textsOf('document.pageFiles.problem')).toEqual(['Add at least one page.']);
  expect(textsOf('document.title.problem')).toEqual(['Please fill this in.']);
  expect(await journal.count('document')).toBe(0);
});

test('a document takes 100 pages, and says that the rest was left out', async () => {
  const app = await openScanner();
  app.device.pictures.chosen = countUpTo(1, 101).map(standInJpeg);
  await press('document.pageFiles.choose');
  expect(await screen.findByText(/up to 100 pages/)).toBeOnTheScreen();
  expect(screen.queryByTestId('document.pageFiles.take')).toBeNull();
  expect(await savePages(app)).toEqual(countUpTo(1, 100));
});

test('Save is out of reach while pages are being read, and stopping keeps those that are there', async () => {
  const app = await openScanner();
  let finishReading;
  app.device.pictures.pick = async () => [
    async () => standInJpeg(1),
    () => new Promise(resolve => (finishReading = resolve)),
  ];
  await press('document.pageFiles.choose');
  expect(screen.queryByTestId('document.save')).toBeNull();
  await press('sheet.close');
  finishReading(standInJpeg(2));
  expect(textsOf('picture.notice')[0]).toContain('Stopped');
  expect(await savePages(app)).toEqual([1]);
});

test('discarding a scan deletes its pages', async () => {
  const {device} = await openScanner();
  await press('document.pageFiles.choose');
  expect(await device.files.list()).toHaveLength(1);
  await press('screen.back', 'confirm.discard');
  expect(await device.files.list()).toEqual([]);
});

test('the pages of a draft survive three minutes away, a closed app and the sweep at launch', async () => {
  const first = await openScanner({settings: {lockOn: true}});
  await press('document.pageFiles.take', 'camera.capture');
  await setAppState('background');
  setNow('2027-01-06T10:03:00+01:00');
  first.device.biometrics.outcome = 'failed';
  await setAppState('active');
  expect(screen.queryByTestId('picture.accept')).toBeNull();
  first.device.biometrics.outcome = 'passed';
  await press('lock.retry', 'picture.accept');
  const app = await relaunch(first);
  await press('tab.more', 'more.documents', 'document.add');
  expect(await savePages(app)).toEqual([101]);
});
