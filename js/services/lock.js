import {createSignal} from '../utilities/signal';

const LOCK_AFTER_MS = 60 * 1000;

// The wall clock can be set back, and the steady one may stand still while the phone sleeps. So both are read.
const readClocks = () => [Date.now(), performance.now()];
const isLongAgo = before =>
  readClocks().some((reading, index) => reading < before[index] || reading - before[index] >= LOCK_AFTER_MS);

/** The app lock. No timer runs: on returning, the time of leaving decides. */
export function createLock({device: {biometrics, nativeScreens}, settings, language}) {
  const changes = createSignal();
  let state = {isAssumedOn: false, isProven: false, leftAt: null, lockings: 0, outcome: null};
  let prompt = null;

  function update(changed) {
    state = {...state, ...changed};
    changes.emit();
  }
  settings.subscribe(() => changes.emit());

  const isOn = () => biometrics.isAvailable && (settings.get().lockOn || state.isAssumedOn);
  const status = () => (!isOn() ? 'open' : !state.isProven ? 'locked' : state.leftAt ? 'away' : 'open');
  changes.subscribe(() =>
    nativeScreens.followLock({isOpen: status() === 'open', closesAfterMs: isOn() ? LOCK_AFTER_MS : 0}),
  );
  const engage = () => update({isProven: false, outcome: null, lockings: state.lockings + 1});

  async function ask(titleKey) {
    const {t} = language.wording();
    const outcome = await biometrics.authenticate({title: t(titleKey), cancel: t('common.cancel')});
    // Only someone who knew the passcode can have removed it. Staying locked would shut them out for good.
    const isProven = outcome === 'passed' || outcome === 'noPasscode';
    // The passcode screen may count as being away, and a slow hand may need more than a minute there.
    update({outcome, ...(isProven && {isProven, leftAt: state.leftAt && readClocks()})});
    return outcome;
  }
  const askOnce = titleKey => (prompt ??= ask(titleKey).finally(() => (prompt = null)));

  async function forget() {
    if (biometrics.isAvailable) await biometrics.markOff();
    update({isAssumedOn: false});
  }

  return {
    isAvailable: biometrics.isAvailable,
    isOn,
    subscribe: changes.subscribe,
    /** 'open', 'locked', or 'away' while the app is in the background and may turn out to be locked. */
    status,
    /** How the last prompt ended: 'passed', 'failed', 'noPasscode', or null. */
    outcome: () => state.outcome,
    /** Grows each time that the lock closes, which is when the system's prompt appears unasked. */
    lockings: () => state.lockings,

    /** Before anything is shown: settings that are unreadable or lost must not turn the lock off. */
    async prepare(startError) {
      const {lockOn, noticeAcceptedAt} = settings.get();
      const mayBeLost = biometrics.isAvailable && !lockOn && !noticeAcceptedAt;
      // A keychain that cannot be read gives no database key either.
      const wasOn = mayBeLost && (await biometrics.isMarkedOn().catch(() => false));
      update({isAssumedOn: wasOn || startError?.code === 'settingsUnreadable'});
      if (wasOn && !startError) await settings.set({lockOn: true}).catch(() => {});
    },

    // Android may build the screens anew before it reports the return. The first leaving is the one that counts.
    noteLeaving: () => update({leftAt: state.leftAt ?? readClocks()}),
    noteReturning() {
      if (!state.leftAt) return;
      if (isLongAgo(state.leftAt)) engage();
      update({leftAt: null});
    },

    /** Resolves to true if the lock is off or the user unlocks. */
    unlock: async () => !isOn() || (await askOnce('lock.prompt.unlock')) !== 'failed',

    /** Each asks once, and resolves to the prompt's outcome. */
    async turnOn() {
      const outcome = await askOnce('lock.prompt.turnOn');
      if (outcome !== 'passed') return outcome;
      await biometrics.markOn();
      await settings.set({lockOn: true});
      return outcome;
    },
    async turnOff() {
      const outcome = await askOnce('lock.prompt.turnOff');
      if (outcome === 'failed') return outcome;
      await forget();
      await settings.set({lockOn: false});
      return 'passed';
    },
    /** Removes what the lock keeps outside the settings. */
    forget,
  };
}
