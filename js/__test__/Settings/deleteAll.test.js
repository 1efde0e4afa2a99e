import {screen} from '@testing-library/react-native';
import {addMedication} from '../Medication/support';
import {openApp, press, quickAdd, relaunch, textsOf, type} from '../support';

const at = '2027-01-05T09:00:00+01:00';

async function seed({journal, pictures, backup}) {
  await journal.save('note', {at, text: 'CANARY in a journal that was set aside'});
  await backup.replace();
  await journal.save('note', {at, text: 'CANARY'});
  await journal.remove('note', (await journal.save('note', {at, text: 'CANARY, deleted'})).id);
  await journal.save('profile', {name: 'CANARY'});
  await journal.save('document', {title: 'CANARY', pageFiles: [await pictures.add(Buffer.from('CANARY'))]});
  await journal.setLocal('draft.note.new', {text: 'CANARY'});
  const schedule = {scheduleType: 'daily', times: ['20:00'], startDate: '2027-01-06'};
  await addMedication(journal, {name: 'CANARY', ...schedule, remindersOn: true, active: true});
  await backup.exportAll();
}

/** The places that hold the test string. */
async function placesWithCanary({storage, files, settingsStore, reminderScheduler}) {
  const places = {
    database: [storage.readFile()],
    aside: storage.keptAside,
    pictures: [...files.stored.values()],
    transit: [...files.transit.values()],
    settings: [await settingsStore.read()],
    notifications: [JSON.stringify([await reminderScheduler.pending(), await reminderScheduler.delivered()])],
  };
  const holdsCanary = content => /canary/i.test(Buffer.from(content).toString('latin1'));
  return Object.keys(places).filter(place => places[place].some(holdsCanary));
}

async function deleteAll(word = 'DELETE') {
  await press('tab.more', 'more.settings');
  await type('deleteAll.word', word);
  await press('deleteAll.confirm');
}

test('DELETE leaves no test string anywhere, and ends at the first-launch notice with everything off', async () => {
  const app = await openApp({seed, settings: {fullNames: true, healthOn: true}});
  const {device} = app;
  await press('tab.more', 'more.settings', 'settings.lock');
  await app.backup.exportAll();
  const everywhere = ['database', 'aside', 'pictures', 'transit', 'notifications'];
  expect(await placesWithCanary(device)).toEqual(everywhere);

  await deleteAll();
  await screen.findByTestId('notice.accept');
  expect(await placesWithCanary(device)).toEqual([]);
  expect(app.settings.get()).toMatchObject({lockOn: false, syncOn: false, healthOn: false, noticeAcceptedAt: null});

  device.biometrics.outcome = 'failed';
  await relaunch(app);
  await press('notice.accept', 'welcome.start', 'tab.timeline');
  expect(await screen.findByText('No entries yet')).toBeVisible();
});

test('the new journal works at once, and shows nothing of the old one', async () => {
  await openApp({seed});
  await deleteAll(' delete ');
  await press('notice.accept');
  expect(screen.getByTestId('welcome.name')).toHaveDisplayValue('');
  await press('welcome.start');
  await quickAdd('note');
  expect(screen.getByTestId('note.text')).toHaveDisplayValue('');
  await type('note.text', 'A new start');
  await press('note.save', 'tab.timeline');
  expect(textsOf('timeline.row')).toEqual(['Note | 10:00 | A new start']);
});

test.each(['', 'DELET', 'DELETE ALL'])('"%s" deletes nothing, and says what to type', async word => {
  const {journal} = await openApp({seed});
  await deleteAll(word);
  expect(textsOf('deleteAll.word.problem')).toEqual(['Nothing was deleted. Type DELETE first.']);
  expect(await journal.count('note')).toBe(1);
});

test('sync is off before anything is deleted', async () => {
  const {device, settings} = await openApp({seed, settings: {syncOn: true}});
  const syncWhenErasing = [];
  const {erase} = device.storage;
  device.storage.erase = () => syncWhenErasing.push(settings.get().syncOn) && erase();
  await deleteAll();
  await screen.findByTestId('notice.accept');
  expect(syncWhenErasing).toEqual([false]);
});

test.each([
  ['Retry', () => press('recovery.retry')],
  ['the next launch', relaunch],
])('a delete that fails half way shows no entries, and %s finishes it', async (_, carryOn) => {
  const app = await openApp({seed});
  jest.spyOn(app.device.files, 'clear').mockRejectedValueOnce(new Error('I/O error'));
  await deleteAll();
  expect(await screen.findByText('Not everything is deleted yet')).toBeVisible();
  await carryOn(app);
  await screen.findByTestId('notice.accept');
  expect(await placesWithCanary(app.device)).toEqual([]);
});

test('a delete that was cut short is finished even if the old journal no longer opens', async () => {
  async function cutShort(services) {
    await seed(services);
    await services.eraser.begin();
    services.device.storage.openFailure = new Error('The key of the database is missing');
  }
  const {device} = await openApp({seed: cutShort});
  await screen.findByTestId('notice.accept');
  expect(await placesWithCanary(device)).toEqual([]);
});
