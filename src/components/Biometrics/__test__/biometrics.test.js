import {biometrics} from '../index';
import {phone} from './keychainFake';

jest.mock('react-native-keychain/lib/commonjs/NativeKeychainManager', () => require('./keychainFake'));

const ask = () => biometrics.authenticate({title: 'Unlock', cancel: 'Cancel'});

describe.each(['ios', 'android'])('on %s', system => {
  beforeEach(() => phone.reset(system));

  test('it passes after exactly one prompt, though the keychain was empty', async () => {
    expect(await ask()).toBe('passed');
    expect(phone.prompts).toEqual(['Unlock']);
    expect(phone.items.get('lock.challenge').options.accessControl).toBe('BiometryAnyOrDevicePasscode');
  });

  test('a cancelled prompt fails, and leaves the mark that the lock is on', async () => {
    await biometrics.markOn();
    phone.userPasses = false;
    expect(await ask()).toBe('failed');
    expect(await biometrics.isMarkedOn()).toBe(true);
    expect(phone.prompts).toHaveLength(1);
  });

  test('a keychain error fails', async () => {
    phone.failure = 'E_STORAGE_ACCESS_ERROR';
    expect(await ask()).toBe('failed');
  });

  test('removing the passcode is reported, and with a new one the lock works again', async () => {
    await ask();
    phone.removePasscode();
    expect(await ask()).toBe('noPasscode');
    phone.hasPasscode = true;
    phone.isRecentlyPassed = false;
    expect([await ask(), await ask()]).toContain('passed');
    expect(phone.prompts.length).toBeGreaterThan(1);
  });

  test('turning off leaves nothing in the keychain', async () => {
    await ask();
    await biometrics.markOn();
    await biometrics.markOff();
    expect(phone.items.size).toBe(0);
  });
});
