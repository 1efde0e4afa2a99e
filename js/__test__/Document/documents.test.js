import {screen} from '@testing-library/react-native';
import {standInJpeg} from '../../../src/components/Pictures/standIn';
import {countUpTo} from '../../utilities/numbers';
import {openApp, press, textsOf, type} from '../support';

async function seed({journal, pictures}) {
  const pageFiles = [await pictures.add(standInJpeg(1)), await pictures.add(standInJpeg(2))];
  await journal.save('result', {id: 'mri', kind: 'mri', date: '2027-01-04', title: 'Head'});
  await journal.save('document', {id: 'letter', title: 'Letter', pageFiles, linkedType: 'result', linkedId: 'mri'});
}

async function openLetter() {
  const app = await openApp({seed});
  await press('tab.more', 'more.documents', 'document.row');
  return app;
}

test('the viewer leafs through the pages, and says when one is not on this device', async () => {
  const {journal, device} = await openLetter();
  await press('document.pageFiles.picture', 'picture.next');
  expect(await screen.findByRole('img', {name: 'Page 2'})).toBeOnTheScreen();
  await device.files.remove((await journal.get('document', 'letter')).pageFiles[0]);
  await press('picture.larger', 'picture.previous');
  expect(screen.getByText('This picture is not on this device.')).toBeOnTheScreen();
});

test('a page is turned and moved, and its earlier picture goes on saving', async () => {
  const {journal, device} = await openLetter();
  device.pictures.chosen = [standInJpeg(3)];
  await press('document.pageFiles.choose', 'document.pageFiles.picture');
  expect(screen.getByTestId('picture.moveEarlier')).toBeDisabled();
  await press('picture.rotate', 'picture.moveLater', 'picture.moveLater');
  expect(screen.getByRole('heading', {name: 'Page 3'})).toBeOnTheScreen();
  expect(screen.getByTestId('picture.moveLater')).toBeDisabled();
  await press('picture.previous', 'picture.moveEarlier', 'sheet.close', 'document.save');
  const {pageFiles} = await journal.get('document', 'letter');
  expect(pageFiles.map(name => device.files.stored.get(name)[2])).toEqual([3, 2, 51]);
  expect(await device.files.list()).toHaveLength(3);
});

test('a page that cannot be turned says so, and stays', async () => {
  const {device} = await openLetter();
  device.pictures.rotate = () => Promise.reject(new Error('Out of memory'));
  await press('document.pageFiles.picture', 'picture.rotate');
  expect(textsOf('picture.notice')).toEqual(['The picture could not be turned, and stays as it was.']);
  await press('sheet.close', 'screen.back');
  expect(screen.getByTestId('document.row')).toBeOnTheScreen();
});

test('a removed page is deleted on saving, and not before', async () => {
  const {device} = await openLetter();
  await press('document.pageFiles.picture', 'picture.remove', 'confirm.remove', 'screen.back', 'confirm.discard');
  expect(await device.files.list()).toHaveLength(2);
  await press('document.row', 'document.pageFiles.picture', 'picture.remove', 'confirm.remove', 'document.save');
  expect([...device.files.stored.values()]).toEqual([standInJpeg(2)]);
});

test('deleting a document removes its files, and those of its draft', async () => {
  const {device} = await openLetter();
  await press('document.pageFiles.choose', 'document.delete', 'confirm.delete');
  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(await device.files.list()).toEqual([]);
});

test('deleting what a document is linked to keeps the document and its files', async () => {
  const {device, journal} = await openApp({seed});
  await press('tab.more', 'more.results', 'result.row', 'result.delete', 'confirm.delete');
  expect(await journal.get('document', 'letter')).toMatchObject({linkedType: null, linkedId: null});
  expect(await device.files.list()).toHaveLength(2);
});

test('a link can be moved to an appointment, and removed', async () => {
  const {journal} = await openApp({
    async seed(services) {
      await seed(services);
      await services.journal.save('appointment', {id: 'visit', startsAt: '2027-01-05T09:00:00+01:00'});
    },
  });
  await press('tab.more', 'more.documents', 'document.row', 'document.link', 'link.kind.appointment');
  await press('appointment.row', 'document.save');
  expect(await journal.get('document', 'letter')).toMatchObject({linkedType: 'appointment', linkedId: 'visit'});
  await press('document.row', 'document.link.remove', 'document.save');
  expect(textsOf('document.row')).toEqual(['Letter | 6 Jan · 2 pages']);
});

test('a long list shows its newest twenty, and more when asked', async () => {
  const values = day => ({kind: 'lab', title: `Day ${day}`, date: `2026-12-${day}`});
  await openApp({seed: ({journal}) => Promise.all(countUpTo(10, 31).map(day => journal.save('result', values(day))))});
  await press('tab.more', 'more.documents', 'document.add', 'document.link');
  expect(textsOf('result.row').at(-1)).toContain('Day 12');
  await press('result.more');
  expect(textsOf('result.row').at(-1)).toContain('Day 10');
  expect(screen.queryByTestId('result.more')).toBeNull();
});

test('the timeline finds a document by its name, and by what it is linked to', async () => {
  await openApp({seed});
  await press('tab.timeline');
  await type('timeline.search', 'letter mri');
  await screen.findByText('Letter');
  expect(textsOf('timeline.row')).toEqual(['Letter | 2 pages | Belongs to: Head']);
});

test("a forgotten page, added in the result's editor, goes to the end of its letter", async () => {
  const {journal, device} = await openApp({seed});
  device.pictures.chosen = [standInJpeg(3)];
  await press('tab.more', 'more.results', 'result.row', 'result.pages.choose');
  expect(screen.getByTestId('document.addTo.letter')).toBeChecked();
  expect(screen.queryByTestId('result.documentTitle')).toBeNull();
  await press('result.save');
  const documents = await journal.list('document');
  expect(documents.map(({pageFiles}) => pageFiles.map(name => device.files.stored.get(name)[2]))).toEqual([[1, 2, 3]]);
});

test('it starts a second document if the user says so, or if the first is full', async () => {
  const {journal, device} = await openApp({seed});
  await press('tab.more', 'more.results', 'result.row', 'result.pages.choose', 'document.addTo.new');
  await type('result.documentTitle', 'Images');
  await press('result.save');
  device.pictures.chosen = countUpTo(1, 100).map(standInJpeg);
  await press('result.row', 'result.pages.choose');
  await screen.findByText('Page 100');
  expect(screen.getByTestId('document.addTo.letter')).toBeDisabled();
  expect(screen.getByTestId('document.addTo.new')).toBeChecked();
  await press('result.save');
  const lengths = (await journal.list('document')).map(({title, pageFiles}) => [title, pageFiles.length]);
  expect(Object.fromEntries(lengths)).toEqual({Letter: 2, Images: 1, Head: 100});
});
