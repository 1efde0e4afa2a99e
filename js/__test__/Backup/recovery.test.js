import {screen} from '@testing-library/react-native';
import {launch, newDevice, openApp, press, relaunch, startServices, textsOf} from '../support';
import {addExample, exportOf} from './support';

const at = '2027-01-05T09:00:00+01:00';
const holds = (bytes, text) => Buffer.from(bytes).includes(text);

/** A phone with a note and a scanned page, on which `breakJournal(services)` has happened. */
async function openBroken(breakJournal, settings) {
  const device = newDevice();
  async function seed(services) {
    await services.journal.save('note', {at, text: 'Old note'});
    await services.journal.save('document', {title: 'Letter', pageFiles: [await services.pictures.add([1, 2, 3])]});
    await services.journal.save('emergencyInfo', {allergies: 'Penicillin', showOnLockScreen: true});
    await breakJournal(services);
  }
  const app = await openApp({device, seed, settings});
  return {...app, fileBefore: device.storage.readFile()};
}

const loseKey = ({device}) => void (device.storage.openFailure = new Error('The key of the database is missing'));
const fromTheFuture = ({journal}) => journal.query('PRAGMA user_version = 99');
const garbleFrom =
  start =>
  ({device}) =>
    device.storage.writeFile(device.storage.readFile().fill(7, start));

async function exportWithNote(text) {
  const other = await startServices();
  await other.journal.save('note', {at, text});
  return exportOf(other);
}

test('an unreadable key offers Retry and Restore, and Retry opens the journal once the key is back', async () => {
  const {device, fileBefore} = await openBroken(loseKey);
  expect(await screen.findByText('Your journal cannot be opened')).toBeVisible();
  expect(screen.getByTestId('settings.restore')).toBeVisible();
  await press('recovery.retry');
  expect(textsOf('recovery.again')).toHaveLength(1);
  expect(device.storage.readFile()).toEqual(fileBefore);

  device.storage.openFailure = null;
  await press('recovery.retry', 'tab.timeline');
  expect(await screen.findByText('Old note')).toBeVisible();
});

test('a journal from a newer version asks for an update, and is not touched', async () => {
  const {device, fileBefore} = await openBroken(fromTheFuture);
  expect(await screen.findByText('Please update the app')).toBeVisible();
  await press('recovery.retry');
  expect(device.storage.readFile()).toEqual(fileBefore);
});

test('a damaged file leads to the same screen as an unreadable key', async () => {
  await openBroken(garbleFrom(0));
  expect(await screen.findByText('Your journal cannot be opened')).toBeVisible();
});

test('damage that shows only when a screen reads offers Restore there', async () => {
  const reactsReport = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {device, fileBefore} = await openBroken(garbleFrom(4096));
  device.sharing.chosen = await exportWithNote('Restored note');
  await press('settings.restore', 'restore.confirm', 'restore.close', 'tab.timeline');
  expect(await screen.findByText('Restored note')).toBeVisible();
  expect(device.storage.keptAside).toEqual([fileBefore]);
  reactsReport.mockRestore();
});

test.each([
  ['an unreadable key', loseKey],
  ['a newer version', fromTheFuture],
])('after %s, Restore makes a new journal and keeps the old one with its pictures', async (_, breakJournal) => {
  const app = await openBroken(breakJournal);
  const {sharing, storage, files} = app.device;
  sharing.chosen = await exportWithNote('Restored note');
  await press('settings.restore');
  await screen.findByTestId('restore.confirm');
  expect(storage.keptAside).toEqual([]);
  await press('restore.confirm');
  await screen.findByTestId('restore.done');
  await press('restore.close', 'tab.timeline');
  expect(await screen.findByText('Restored note')).toBeVisible();
  expect(screen.queryByText('Old note')).toBeNull();

  await relaunch(await relaunch(app));
  expect(storage.keptAside).toEqual([app.fileBefore]);
  expect(files.stored.size).toBe(1);
});

test('a restore file that is refused sets nothing aside', async () => {
  const {device} = await openBroken(loseKey);
  device.sharing.chosen = new Uint8Array(Buffer.from('{"format": "ms-journal", "vers'));
  await press('settings.restore');
  await screen.findByTestId('restore.error');
  expect(device.storage.keptAside).toEqual([]);
});

test('someone without an export can start an empty journal, after a question', async () => {
  const {device} = await openBroken(loseKey);
  await press('recovery.startEmpty', 'confirm.cancel');
  expect(device.storage.keptAside).toEqual([]);
  await press('recovery.startEmpty', 'confirm.startEmpty', 'tab.timeline');
  expect(await screen.findByText('No entries yet')).toBeVisible();
  expect(holds(device.storage.keptAside[0], 'Old note')).toBe(true);
});

test.each([
  ['a picture', ({files}) => jest.spyOn(files, 'write')],
  ['a record', ({storage}) => jest.spyOn(storage, 'beforeStatement')],
])('a restore that cannot write %s leaves the old journal in use', async (_, spyOnWrite) => {
  const other = await startServices();
  await addExample(other, 'document');
  const {device} = await openBroken(loseKey);
  device.sharing.chosen = await exportOf(other);
  const write = spyOnWrite(device).mockImplementation(written => {
    if (/\.jpg$|INTO record/.test(written)) throw new Error('ENOSPC');
  });
  await press('settings.restore', 'restore.confirm');
  await screen.findByText(/^Not restored/);
  write.mockRestore();
  expect([device.storage.keptAside, device.files.stored.size]).toEqual([[], 1]);

  device.storage.openFailure = null;
  await press('restore.close', 'recovery.retry', 'tab.timeline');
  expect(await screen.findByText('Old note')).toBeVisible();
});

test('a journal whose key was unreadable once is merged back, with its pages, draft and recovery code', async () => {
  let code;
  const app = await openBroken(async services => {
    await services.journal.setLocal('draft.note.new', {values: {text: 'Not saved yet'}});
    await services.sync.turnOn({place: 'standIn'});
    await services.sync.now();
    code = await services.sync.code();
    loseKey(services);
  });
  app.device.sharing.chosen = await exportWithNote('Restored note');
  await press('settings.restore', 'restore.confirm');
  expect(await screen.findByTestId('restore.done')).toHaveTextContent(/Sync is off, because/);
  await press('restore.close');

  const {device, journal, sync} = await relaunch(await relaunch(app));
  await press('tab.more', 'more.settings', 'aside.merge');
  await screen.findByText(/^It still cannot be opened/);
  await press('restore.close');
  expect(screen.getByTestId('sync.toggle')).not.toBeChecked();
  expect(textsOf('sync.lost')).toHaveLength(1);

  device.storage.asideFailure = null;
  await press('aside.merge', 'restore.confirm');
  expect(await screen.findByTestId('restore.done')).toHaveTextContent('Restored. 3 entries were added.');
  await press('restore.close');
  expect(screen.queryByTestId('aside.merge')).toBeNull();
  expect((await journal.list('note')).map(({text}) => text).sort()).toEqual(['Old note', 'Restored note']);
  expect(await device.files.list()).toEqual((await journal.list('document'))[0].pageFiles);
  expect(await journal.getLocal('draft.note.new')).toEqual({values: {text: 'Not saved yet'}});
  expect([await sync.code(), device.storage.keptAside]).toEqual([code, []]);
});

test('with the lock on, the ways out are behind it', async () => {
  const failPrompts = services => {
    loseKey(services);
    services.device.biometrics.outcome = 'failed';
  };
  const {device} = await openBroken(failPrompts, {lockOn: true});
  expect(screen.getByTestId('lock.screen')).toBeVisible();
  expect(screen.queryByTestId('recovery.screen', {includeHiddenElements: true})).toBeNull();
  device.biometrics.outcome = 'passed';
  await press('lock.retry');
  expect(await screen.findByTestId('recovery.screen')).toBeVisible();
});

test.each([
  ['Open in another tab', Object.assign(new Error(), {code: 'openElsewhere'})],
  ['The storage is full', new Error('database or disk is full')],
])('"%s" is no damage, so nothing offers to replace the journal', async (title, failure) => {
  const device = newDevice();
  device.storage.openFailure = failure;
  await launch(device);
  expect(await screen.findByText(title)).toBeVisible();
  expect(screen.getAllByRole('button')).toEqual([screen.getByTestId('recovery.retry')]);
});
