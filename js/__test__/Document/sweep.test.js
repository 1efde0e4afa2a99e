import {standInJpeg} from '../../../src/components/Pictures/standIn';
import {createServices} from '../../services/createServices';
import {newDevice, settle, startServices} from '../support';

async function launchOn(device) {
  const services = createServices(device);
  await services.opened.emit({isReturn: false}).catch(() => {});
  await services.pictures.tidy();
  return services;
}

/** A journal with a picture in a document, one in an exercise, one in a draft and one that nothing holds. */
async function filledDevice() {
  const {device, journal, pictures} = await startServices();
  const [page, photo, drafted] = await Promise.all([1, 2, 3, 4].map(mark => pictures.add(standInJpeg(mark))));
  await journal.save('document', {title: 'Letter', pageFiles: [page]});
  await journal.save('exercise', {name: 'Bridge', category: 'physio', photoPath: photo});
  await journal.setLocal('draft.document.new', {values: {pageFiles: [drafted]}});
  return device;
}

const marksOn = ({files}) => [...files.stored.values()].map(bytes => bytes[2]).sort();

test('a launch deletes the pictures that nothing holds, and what was in transit', async () => {
  const device = await filledDevice();
  device.files.transit.set('report.pdf', new Uint8Array(1));
  await launchOn(device);
  expect(marksOn(device)).toEqual([1, 2, 3]);
  expect(device.files.transit.size).toBe(0);
});

test('coming back to the app sweeps nothing, so a restore under way keeps its pictures', async () => {
  const {device, opened} = await launchOn(await filledDevice());
  await device.files.write('restored.jpg', standInJpeg(5));
  await opened.emit({isReturn: true});
  expect(marksOn(device)).toEqual([1, 2, 3, 5]);
});

test('nothing is deleted when the journal does not open', async () => {
  const device = await filledDevice();
  await launchOn({...device, storage: {open: () => Promise.reject(new Error('No key'))}});
  expect(marksOn(device)).toEqual([1, 2, 3, 4]);
});

test('a new database never sweeps the pictures of the one before it', async () => {
  const device = {...(await filledDevice()), storage: newDevice().storage};
  await (await launchOn(device)).pictures.add(standInJpeg(5));
  await launchOn(device);
  expect(marksOn(device)).toEqual([1, 2, 3, 4]);
});

test('a picture from the database before goes once a restored document that holds it is deleted', async () => {
  const device = {...(await filledDevice()), storage: newDevice().storage};
  const {journal} = await launchOn(device);
  await journal.save('document', {id: 'restored', title: 'Letter', pageFiles: await device.files.list()});
  await journal.remove('document', 'restored');
  await settle();
  expect(marksOn(device)).toEqual([]);
});

test('a picture that two documents share goes with the second', async () => {
  const {device, journal, pictures} = await startServices();
  const pageFiles = [await pictures.add(standInJpeg(1))];
  for (const id of ['one', 'other']) await journal.save('document', {id, title: 'Letter', pageFiles});
  await journal.remove('document', 'one');
  await settle();
  expect(marksOn(device)).toEqual([1]);
  await journal.remove('document', 'other');
  await settle();
  expect(marksOn(device)).toEqual([]);
});
