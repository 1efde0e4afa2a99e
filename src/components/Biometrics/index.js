import * as Keychain from 'react-native-keychain';

// Reading this item is what makes the system ask. It holds no secret.
const CHALLENGE = {
  service: 'lock.challenge',
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  // Left to choose, Android may take a storage that asks for nothing.
  storage: Keychain.STORAGE_TYPE.AES_GCM,
};

// Present while the lock is on, so that losing the settings does not turn it off.
const MARK = {
  service: 'lock.on',
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const biometrics = {
  isAvailable: true,

  /** Asks for face or fingerprint, or else the passcode. Gives 'passed', 'failed' or 'noPasscode'. */
  async authenticate(authenticationPrompt) {
    const options = {...CHALLENGE, authenticationPrompt};
    try {
      if (!(await Keychain.isPasscodeAuthAvailable())) return 'noPasscode';
      // Written anew each time, since a missing item is reported without a prompt. Android asks on writing, iOS on reading.
      await Keychain.setGenericPassword('lock', 'challenge', options);
      return (await Keychain.getGenericPassword(options)) ? 'passed' : 'failed';
    } catch {
      // Android voids the item's key when the passcode is removed. Without the item, the next try gets a new key.
      await Keychain.resetGenericPassword(CHALLENGE).catch(() => {});
      return 'failed';
    }
  },

  isMarkedOn: () => Keychain.hasGenericPassword(MARK),
  markOn: () => Keychain.setGenericPassword('lock', 'on', MARK),
  async markOff() {
    await Keychain.resetGenericPassword(CHALLENGE);
    await Keychain.resetGenericPassword(MARK);
  },
};
