import {screen} from '@testing-library/react-native';
import {launch, openApp, press, setAppState, setNow, setTimeZone, startServices, textsOf, type} from '../support';
import {addExample, addOneOfEach, everythingIn, exportOf, fileWith, jsonBytes} from './support';

const textOf = async testID => (await screen.findByTestId(testID)) && textsOf(testID)[0];

async function openSettings(seed) {
  const app = await openApp({seed});
  await press('tab.more', 'more.settings');
  return app;
}

test('Settings warns that an export is not encrypted, and shows its date only once it was shared', async () => {
  const {device} = await openSettings(addOneOfEach);
  expect(await screen.findByText(/It is not encrypted/)).toBeOnTheScreen();
  device.sharing.accepts = false;
  await press('settings.export');
  expect(textsOf('backup.last')).toEqual(['No export yet']);
  device.sharing.accepts = true;
  await press('settings.export');
  expect(await screen.findByText('Last export: 6 Jan, 10:00')).toBeOnTheScreen();
  expect(device.sharing.shared).toMatchObject([{name: 'journal-2027-01-06.zip', mimeType: 'application/zip'}]);
});

test('an export says so if it fails, or lacks a page', async () => {
  const {device} = await openSettings(app => addExample(app, 'document'));
  jest.spyOn(device.sharing, 'createFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await press('settings.export');
  expect(await screen.findByText(/^Not exported/)).toBeOnTheScreen();
  device.files.stored.clear();
  await press('settings.export');
  expect(await textOf('export.missing')).toContain('1 page or photo is not on this device');
});

test('at first launch a restore shows what the file holds, asks, and sets the reminders', async () => {
  const old = await startServices();
  await addExample(old, 'document');
  await addExample(old, 'profile', 'Kim');
  await old.journal.save('medication', {id: (await addExample(old, 'medication')).id, remindersOn: true});
  await addExample(old, 'medicationPlan');
  const app = await launch();
  app.device.sharing.chosen = await exportOf(old);

  await press('notice.accept', 'settings.restore');
  expect(await textOf('restore.holds')).toBe(
    'Medications | 1 | Medication plans | 1 | Documents | 1 | Your name | 1 | Pages and photos | 1',
  );
  await press('restore.cancel');
  expect(await app.journal.count('document')).toBe(0);
  await press('settings.restore', 'restore.confirm');
  expect(await textOf('restore.done')).toBe('Restored. 4 entries were added.');
  await press('restore.close', 'welcome.start');
  expect(await everythingIn(app)).toEqual(await everythingIn(old));
  expect(await app.device.reminderScheduler.pending()).not.toEqual([]);
});

test('a name that was typed and cleared at first launch does not erase the restored one', async () => {
  const app = await launch();
  app.device.sharing.chosen = jsonBytes(fileWith({name: 'Kim'}));
  await press('notice.accept');
  await type('welcome.name', 'K');
  await type('welcome.name', '');
  await press('settings.restore', 'restore.confirm', 'restore.close');
  expect(screen.getByTestId('welcome.name')).toHaveDisplayValue('Kim');
  await press('welcome.start');
  expect(await app.journal.list('profile')).toMatchObject([{name: 'Kim'}]);
});

test('what comes back from deletion is named before the question, medications first', async () => {
  await openSettings(async app => {
    const gone = [];
    for (const kind of ['symptom', ...Array(11).fill('note'), 'medication'])
      gone.push([kind, await addExample(app, kind)]);
    await addExample(app, 'doctor');
    app.device.sharing.chosen = await exportOf(app);
    for (const [kind, {id}] of gone) await app.journal.remove(kind, id);
  });
  await press('settings.restore');
  const lines = (await textOf('restore.returning')).split(' | ');
  expect(lines.slice(1, 4)).toEqual(
    [/^Medication.*Vitamin D$/, /^Symptom.*6 Jan.*Numbness/, /^Note.*Größe$/].map(line => expect.stringMatching(line)),
  );
  expect(lines.slice(-2)).toEqual(['and 2 more', 'A medication comes back stopped, with no reminders.']);
});

test('a bad file and a failed write are both shown, and change nothing', async () => {
  const {device, journal} = await openSettings();
  await press('settings.restore');
  expect(screen.queryByTestId('restore.sheet')).toBeNull();

  const documents = [{id: 'd1', title: 'Letter', pageFiles: ['page.jpg']}];
  device.sharing.chosen = jsonBytes(fileWith({documents, notes: [{id: 'n1', at: 'noon', text: 'Hot'}]}));
  await press('settings.restore');
  expect(await textOf('restore.error')).toContain('Entry: number 1 (n1)');

  device.sharing.chosen = jsonBytes(fileWith({documents}));
  await press('restore.close', 'settings.restore');
  expect(await textOf('restore.missing')).toContain('1 page or photo that is not in this file');
  device.storage.beforeStatement = sql => {
    if (sql === 'COMMIT') throw new Error('The disk is full');
  };
  await press('restore.confirm');
  expect(await textOf('restore.error')).toMatch(/^Not restored/);
  expect(await journal.count('document')).toBe(0);
});

test("another program's file: UTC goes on this clock, null is missing, and what is unknown is named", async () => {
  setTimeZone('America/New_York');
  const {device, journal} = await openSettings();
  device.sharing.chosen = jsonBytes(
    fileWith({results: [{id: 'r1', kind: 'xray', date: '2027-01-05', title: 'Chest'}]}),
  );
  await press('settings.restore');
  expect(await textOf('restore.error')).toContain('Allowed: checkup, mri, lab, vaccination');

  const appointments = [{id: 'a1', startsAt: '2027-01-06T01:00:00Z', type: '2027-01-06T01:00:00Z', questions: null}];
  device.sharing.chosen = jsonBytes(fileWith({appointments, checkins: [{date: '2027-01-05', mood: 3}]}));
  await press('restore.close', 'settings.restore');
  expect(await textOf('restore.unknown')).toContain('checkins');
  await press('restore.confirm');
  await screen.findByTestId('restore.done');
  expect(await journal.list('appointment')).toMatchObject([
    {startsAt: '2027-01-05T20:00:00-05:00', type: '2027-01-06T01:00:00Z', questions: []},
  ]);
});

test('three minutes in the share sheet lock the app, and unlocking leads back to Settings', async () => {
  const {device} = await openApp({settings: {lockOn: true}});
  await press('tab.more', 'more.settings', 'settings.export');
  await screen.findByText(/Last export/);
  device.biometrics.outcome = 'failed';
  await setAppState('background');
  setNow('2027-01-06T10:03:00+01:00');
  await setAppState('active');
  expect(screen.queryByTestId('settings.export')).toBeNull();
  device.biometrics.outcome = 'passed';
  await press('lock.retry');
  expect(screen.getByText(/Last export/)).toBeOnTheScreen();
});
