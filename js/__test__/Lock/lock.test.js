import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {
  launch,
  newDevice,
  openApp,
  press,
  quickAdd,
  relaunch,
  setAppState,
  setNow,
  settle,
  textsOf,
  type,
} from '../support';
import {isLocked, stayAway} from './support';

const EVEN_HIDDEN = {includeHiddenElements: true};

/** Unlocked on Today. Every later prompt fails. */
async function openWithLock(seed) {
  const app = await openApp({settings: {lockOn: true}, seed});
  await screen.findByTestId('checkIn.save');
  app.device.biometrics.outcome = 'failed';
  return app;
}

async function unlock({device}) {
  device.biometrics.outcome = 'passed';
  await press('lock.retry');
}

/** Leaves the next prompt open, and gives the function that ends it. */
function holdPrompt({device}) {
  let end;
  device.biometrics.outcome = new Promise(resolve => (end = resolve));
  return outcome => act(async () => end(outcome));
}

test.each([
  ['59 seconds', 59, false],
  ['60 seconds', 60, true],
  ['two minutes with the clock set back an hour', 120 - 3600, true],
])('away for %s', async (_, seconds, locked) => {
  await openWithLock();
  await stayAway(seconds);
  expect(isLocked()).toBe(locked);
  expect(screen.queryByTestId('checkIn.save') === null).toBe(locked);
});

test('setting the clock back to the moment of leaving does not keep the app open', async () => {
  await openWithLock();
  await setAppState('background');
  const steadyNow = performance.now.getMockImplementation();
  performance.now.mockImplementation(() => steadyNow() + 120000);
  await setAppState('active');
  expect(isLocked()).toBe(true);
});

test('the content is covered while away, so the first frame on returning shows none', async () => {
  const {device} = await openWithLock();
  await setAppState('background');
  expect(screen.getByTestId('checkIn.save', EVEN_HIDDEN)).not.toBeVisible();
  await setAppState('active');
  expect(screen.getByTestId('checkIn.save')).toBeVisible();
  expect(device.biometrics.prompts).toHaveLength(1);
});

test('at launch no screen exists until the user has unlocked, though the services hear of the opening', async () => {
  const app = await relaunch(await openWithLock());
  expect(screen.queryByTestId('tab.today', EVEN_HIDDEN)).toBeNull();
  expect(textsOf('lock.retry')).toEqual(['Try again']);
  const heard = jest.fn();
  app.opened.subscribe(heard);
  await stayAway(1);
  expect(heard).toHaveBeenCalledTimes(1);
  await unlock(app);
  expect(await screen.findByTestId('checkIn.save')).toBeVisible();
});

test('the lock covers a sheet, and after three minutes the sheet and the draft are still there', async () => {
  const app = await openWithLock();
  await quickAdd('note');
  await type('note.text', 'Half a thought');
  await press('screen.back');
  await stayAway(180);
  expect(screen.queryByTestId('confirm.sheet')).toBeNull();
  expect(screen.getByTestId('confirm.sheet', EVEN_HIDDEN)).not.toBeVisible();
  await unlock(app);
  await press('confirm.cancel');
  expect(screen.getByTestId('note.text')).toHaveDisplayValue('Half a thought');
});

test('a message from the screen underneath is not repeated on the lock screen', async () => {
  await openWithLock();
  await press('checkIn.fatigue.6', 'checkIn.save');
  await quickAdd('note');
  await type('note.text', 'Tired');
  await press('note.save');
  expect(textsOf('message.text')).toEqual(['Saved']);
  await stayAway(60);
  expect(textsOf('message.text')).toEqual([]);
});

test('the back button leaves a locked app', async () => {
  await openWithLock();
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const exit = jest.spyOn(BackHandler, 'exitApp');
  await stayAway(60);
  const [, lastListener] = listen.mock.lastCall;
  expect(lastListener()).toBe(true);
  expect(exit).toHaveBeenCalled();
});

test('a cancelled prompt is not shown again unasked, until the next long absence', async () => {
  const {device} = await openWithLock();
  await stayAway(60);
  await stayAway(2);
  expect(device.biometrics.prompts).toHaveLength(2);
  await stayAway(60);
  expect(device.biometrics.prompts).toHaveLength(3);
});

test('two minutes spent on the passcode screen do not lock the app again', async () => {
  const app = await openWithLock();
  const endPrompt = holdPrompt(app);
  await stayAway(60);
  await setAppState('background');
  setNow(Date.now() + 120000);
  await endPrompt('passed');
  await setAppState('active');
  expect(isLocked()).toBe(false);
  expect(app.device.biometrics.prompts).toHaveLength(2);
});

test('a phone whose passcode was removed lets its owner in, and says that the lock cannot work', async () => {
  const {device} = await openWithLock();
  device.biometrics.outcome = 'noPasscode';
  await stayAway(60);
  expect(textsOf('message.text')).toEqual(['The app lock cannot work: this phone has no passcode.']);
});

test.each([true, false])('the emergency card on the lock screen: %s', async showOnLockScreen => {
  const seed = ({journal}) => journal.save('emergencyInfo', {allergies: 'Penicillin', showOnLockScreen});
  await relaunch(await openWithLock(seed));
  await settle();
  expect(isLocked()).toBe(true);
  expect(screen.queryByText('Penicillin') !== null).toBe(showOnLockScreen);
});

describe('the toggle', () => {
  const toggle = () => screen.getByTestId('settings.lock');

  test('at first launch it turns on only after a prompt has passed', async () => {
    const app = await launch();
    await press('notice.accept');
    app.device.biometrics.outcome = 'noPasscode';
    await press('settings.lock');
    expect(textsOf('settings.lock.message')[0]).toContain('First set a passcode');
    app.device.biometrics.outcome = 'failed';
    await press('settings.lock');
    expect(toggle()).not.toBeChecked();
    app.device.biometrics.outcome = 'passed';
    await press('settings.lock');
    expect(toggle()).toBeChecked();
    expect(app.device.biometrics.prompts).toHaveLength(3);
    app.device.biometrics.outcome = 'failed';
    await relaunch(app);
    expect(isLocked()).toBe(true);
  });

  test('it turns off only after a prompt has passed', async () => {
    const app = await openWithLock();
    await press('tab.more', 'more.settings', 'settings.lock');
    expect(toggle()).toBeChecked();
    expect(textsOf('settings.lock.message')[0]).toContain('nothing was changed');
    app.device.biometrics.outcome = 'passed';
    await press('settings.lock');
    app.device.biometrics.outcome = 'failed';
    await relaunch(app);
    expect(isLocked()).toBe(false);
  });

  test('in a browser it says that the lock needs the phone app', async () => {
    await launch({...newDevice(), biometrics: require('../../../src/components/Biometrics/index.web').biometrics});
    await press('notice.accept', 'settings.lock');
    expect(toggle()).not.toBeChecked();
    expect(textsOf('settings.lock.message')).toEqual(['This needs the phone app.']);
  });
});

describe('settings that fail', () => {
  async function relaunchWithSettings(text) {
    const app = await openApp();
    await press('tab.more', 'more.settings', 'settings.lock');
    await act(() => app.journal.save('note', {at: '2027-01-05T09:00:00+01:00', text: 'Still here'}));
    await app.device.settingsStore.write(text);
    app.device.biometrics.outcome = 'failed';
    return relaunch(app);
  }

  test('lost settings do not turn the lock off', async () => {
    const app = await relaunchWithSettings(null);
    expect(isLocked()).toBe(true);
    expect(screen.queryByTestId('notice.accept', EVEN_HIDDEN)).toBeNull();
    await unlock(app);
    await press('notice.accept');
    expect(screen.getByTestId('settings.lock')).toBeChecked();
  });

  test('unreadable settings lock the app, and a reset leads back to the entries with the lock still on', async () => {
    const app = await relaunchWithSettings('{"lockOn": tr');
    expect(isLocked()).toBe(true);
    expect(screen.queryByTestId('recovery.screen', EVEN_HIDDEN)).toBeNull();
    await unlock(app);
    await press('recovery.retry');
    expect(await app.device.settingsStore.read()).toBe('{"lockOn": tr');
    await press('recovery.reset', 'notice.accept', 'welcome.start', 'tab.timeline');
    expect(await screen.findByText('Still here')).toBeVisible();
    expect(app.settings.get().lockOn).toBe(true);
  });

  test('a store that fails once locks even an app whose lock is off, and Retry then opens it', async () => {
    const before = await openApp();
    jest.spyOn(before.device.settingsStore, 'read').mockRejectedValueOnce(new Error('I/O error'));
    before.device.biometrics.outcome = 'failed';
    const app = await relaunch(before);
    expect(isLocked()).toBe(true);
    await unlock(app);
    await press('recovery.retry');
    expect(await screen.findByTestId('checkIn.save')).toBeVisible();
    expect(app.lock.isOn()).toBe(false);
  });
});
