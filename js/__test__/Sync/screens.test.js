import {screen} from '@testing-library/react-native';
import {addExample, everythingIn} from '../Backup/support';
import {launch, newDevice, openApp, press, setAppState, textsOf, type} from '../support';
import {deviceBeside, twoPhones} from './support';

async function openSettings(options) {
  const app = await openApp(options);
  await press('tab.more', 'more.settings');
  return app;
}
const expectStatus = async text => expect(await screen.findByText(text)).toHaveProp('testID', 'sync.status');

test('the first phone shows a code, and the second takes it in any case and spacing', async () => {
  const first = await openSettings({seed: app => addExample(app, 'note', 'From the first')});
  await press('sync.toggle', 'sync.first');
  await screen.findByTestId('sync.code');
  const [code] = textsOf('sync.code');
  expect(code).toMatch(/^(\w{4}\s){5}\w{4}$/);
  await press('sync.codeKept');
  await expectStatus(/^Copy handed to your cloud: 6 Jan, 10:00\..* No copy from another phone/);
  await press('sync.showCode');
  expect(textsOf('sync.code')).toEqual([code]);
  await press('sync.codeKept', 'sync.toggle', 'sync.toggle');
  await press(await screen.findByText("Keep this phone's code"));
  expect(textsOf('sync.code')).toEqual([code]);
  await screen.unmount();

  const second = await launch(deviceBeside(first.device));
  await press('notice.accept', 'sync.toggle', 'sync.haveCode');
  for (const [typed, cause] of [
    [code.slice(1), '24 letters and digits'],
    ['A'.repeat(24), 'No copy in your cloud fits'],
  ]) {
    await type('sync.codeInput', typed);
    await press('sync.join');
    expect(await screen.findByText(new RegExp(cause))).toBeOnTheScreen();
    expect(second.settings.get().syncOn).toBe(false);
  }
  const sloppy = code.toLowerCase().replaceAll(' ', ' - ').replaceAll('0', 'o').replaceAll('1', 'l');
  await type('sync.codeInput', ` ${sloppy}\r\n`);
  await press('sync.join');
  await expectStatus(/Found a copy from 1 other phone/);
  expect(await second.journal.list('note')).toMatchObject([{text: 'From the first'}]);
});

test('it sends on leaving, and fetches on opening', async () => {
  const [{device}, other] = await twoPhones();
  const app = await openApp({device});
  await addExample(app, 'note');
  await setAppState('background');
  await other.sync.now();
  expect(await other.journal.count('note')).toBe(1);
  await addExample(other, 'note', 'From the other');
  await other.sync.push();
  await setAppState('active');
  await press('tab.timeline');
  expect(await screen.findByText('From the other')).toBeOnTheScreen();
});

test.each([
  ['signedOut', /^Sync is paused\. You are not signed in/],
  ['full', /^Sync is paused\. The storage is full/],
])('when %s it pauses with the reason, leaves the journal alone, and goes on later', async (trouble, line) => {
  const [{device}, other] = await twoPhones();
  const app = await openSettings({device});
  await addExample(app, 'note');
  const before = await everythingIn(app);
  device.cloudFolder.trouble = trouble;
  await press('sync.now');
  await expectStatus(line);
  expect(await everythingIn(app)).toEqual(before);
  device.cloudFolder.trouble = null;
  await press('sync.now');
  await expectStatus(/^Copy handed to your cloud/);
  await other.sync.pull();
  expect(await everythingIn(other)).toEqual(before);
});

test('the switch stays off if no folder is picked, the sheet is closed, or the build has no sync', async () => {
  const device = newDevice();
  jest.spyOn(device.cloudFolder, 'choose').mockResolvedValueOnce(null);
  await openSettings({device});
  await press('sync.toggle');
  expect(screen.queryByTestId('sync.setup')).toBeNull();
  await press('sync.toggle', 'sheet.close');
  expect(screen.getByTestId('sync.toggle')).not.toBeChecked();
  await screen.unmount();

  await openSettings({device: {...device, cloudFolder: {kind: 'notInBuild'}}});
  await press('sync.toggle');
  expect(await screen.findByText(/This version of the app has no sync/)).toBeOnTheScreen();
  expect(screen.getByTestId('sync.toggle')).not.toBeChecked();
});

test('a second "first phone" is told that copies under another code are there', async () => {
  const [other] = await twoPhones();
  await openSettings({device: deviceBeside(other.device)});
  await press('sync.toggle', 'sync.first', 'sync.codeKept');
  await expectStatus(/Copies under another recovery code are there/);
  expect(textsOf('sync.status')[0]).not.toContain('No copy from another phone');
});
