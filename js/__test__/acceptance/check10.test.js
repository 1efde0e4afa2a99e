import {standInJpeg} from '../../../src/components/Pictures/standIn';
import {newDevice, openApp, press, relaunch, textsOf, type} from '../support';

test('acceptance check 10: with the camera denied, a picked page is saved and linked to the chosen result', async () => {
  const device = newDevice();
  device.camera.isAllowed = false;
  device.pictures.chosen = [standInJpeg(7)];
  async function seed({journal}) {
    await journal.save('result', {id: 'mri', kind: 'mri', date: '2027-01-04', title: 'MRI of the head'});
    await journal.save('result', {id: 'lab', kind: 'lab', date: '2026-12-01', title: 'Vitamin D'});
  }
  const app = await openApp({device, seed});

  await press('tab.more', 'more.documents', 'document.add');
  expect(device.camera.requests).toBe(0);
  await press('document.pageFiles.take');
  expect(device.camera.requests).toBe(1);
  expect(textsOf('picture.notice')[0]).toContain('choose a picture from your photos instead');

  await press('document.pageFiles.choose');
  await type('document.title', 'Letter from radiology');
  await press('document.link', 'result.row', 'document.save');

  const {journal} = await relaunch(app);
  const [letter] = await journal.list('document');
  expect(letter).toMatchObject({title: 'Letter from radiology', linkedType: 'result', linkedId: 'mri'});
  expect([...device.files.stored]).toEqual([[letter.pageFiles[0], standInJpeg(7)]]);
  await press('tab.more', 'more.results', 'result.row');
  expect(textsOf('document.row')).toEqual(['Letter from radiology | 6 Jan · 1 page | Belongs to: MRI of the head']);
});
