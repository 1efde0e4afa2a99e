// A phone around the real index.js. Events come in the order of RCTAppState.mm, AppStateModule.kt, JavaTimerManager.kt
// and the app's own NativeScreens.
import {createNotifeeFake} from '../../../../src/components/ReminderScheduler/__test__/notifeeFake';
import {setTimeZone} from '../../support/clock';
import {createNativeScreens} from './nativeScreens';
import {nextTick, startProcess} from './process';
import {createStorage} from './storage';

export const SYSTEMS = ['ios', 'android'];
export const SECOND = 1000;
export const DAY = 24 * 3600 * SECOND;

const ACTION_PRESS = 2;
const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const PATIENCE_MS = 10000;

let app = null;

afterEach(async () => {
  await app?.end();
  app = null;
});

const textOf = node => (typeof node === 'string' ? node : node.children.map(textOf).join(' '));

/** A phone on which the app is past its welcome, and not running. `prepare(services, storage)` fills it. */
export async function phoneWithApp(system, {settings, prepare} = {}) {
  const isIos = system === 'ios';
  const storage = createStorage(system);
  const notifications = createNotifeeFake();
  const screens = createNativeScreens(system, storage, present);
  let state, above, closeAfterMs, leftAt, timeZone;

  function report(next) {
    if (state === next) return;
    state = next;
    app.holdTimers(!isIos && state !== 'active');
    app.emit('appStateDidChange', {app_state: state});
  }

  function present(name, choices) {
    if (!isIos) report('background');
    else if (name === 'permission') report('inactive');
    return new Promise(resolve => (above = {name, answer: choice => resolve(choices[choice]())}));
  }

  function closeForLock() {
    // On iOS, a permission prompt belongs to the system, and of the app's screens only the file picker is told.
    if (isIos && above.name === 'permission') return;
    if (!isIos || above.name === 'filePicker') above.answer('cancel');
    if (isIos) app.emit('nativeScreensClosed');
    above = null;
  }

  const keychain = storage.modules.RNKeychainManager;
  const modules = {
    ...storage.modules,
    ...screens.modules,
    NotifeeApiModule: notifications.native,
    AppState: {
      // Read as the module is made, which is before the first scene or activity is in front.
      getConstants: () => ({initialAppState: 'background'}),
      getCurrentAppState: answer => queueMicrotask(() => answer({app_state: state})),
    },
    RNKeychainManager: {
      ...keychain,
      getGenericPasswordForOptions(options) {
        if (!isIos || !options.accessControl) return keychain.getGenericPasswordForOptions(options);
        report('inactive');
        return keychain.getGenericPasswordForOptions(options).finally(() => setImmediate(report, 'active'));
      },
    },
    NativeScreens: {closeAfter: milliseconds => void (closeAfterMs = milliseconds)},
    TimeZoneCache: {reset: () => timeZone && setTimeZone(timeZone)},
    RNLocalize: {getLocales: () => [{languageTag: 'en-GB'}]},
  };
  const libraries = {
    ...storage.libraries,
    ...screens.libraries,
    '@kingstinct/react-native-healthkit': () => ({}),
  };

  function start() {
    if (app) return;
    state = 'background';
    closeAfterMs = 0;
    modules.TimeZoneCache.reset();
    app = startProcess(system, {modules, libraries});
    app.holdTimers(!isIos);
  }

  const soonest = () => [...notifications.triggers.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);

  const phone = {
    storage,
    shared: screens.shared,
    keystore: storage.keystore,
    services: () => app.services,
    settle: () => app.settle(),

    /** The user taps the icon. An iPhone is in front before JavaScript listens, so no event says so. */
    async launch() {
      const isCold = !app;
      start();
      if (isCold && isIos) state = 'active';
      await app.show();
      if (!isIos) await app.settle();
      report('active');
      await app.settle();
    },
    async leave() {
      leftAt = Date.now();
      if (isIos) report('inactive');
      report('background');
      await app.settle();
    },
    async comeBack() {
      if (above && closeAfterMs > 0 && Date.now() - leftAt >= closeAfterMs) closeForLock();
      if (isIos || !above) report(above?.name === 'permission' ? 'inactive' : 'active');
      await app.settle();
    },
    async stayAway(milliseconds) {
      await phone.leave();
      phone.wait(milliseconds);
      await phone.comeBack();
    },
    /** Android ends an activity that is out of sight, and keeps its JavaScript. */
    destroyActivity: () => app.screen.unmount(),
    async kill() {
      await app.end();
      app = above = null;
      storage.keystore.isRecentlyPassed = false;
    },

    wait(milliseconds) {
      jest.setSystemTime(Date.now() + milliseconds);
      storage.keystore.isRecentlyPassed = false;
      for (const {notification} of soonest().filter(({trigger}) => trigger.timestamp <= Date.now())) {
        notifications.triggers.delete(notification.id);
        notifications.displayed.set(notification.id, {notification});
      }
    },
    /** Hermes notices only when it starts, or is told. */
    travelTo: zone => void (timeZone = zone),

    /** The name of the native screen above the app, if any. */
    above: () => above?.name ?? null,
    /** The user closes it: 'accept' or 'cancel'. */
    async answer(choice) {
      above.answer(choice);
      above = null;
      report('active');
      await app.settle();
    },

    /** The instants of the pending reminders. */
    reminders: () => soonest().map(({trigger}) => new Date(trigger.timestamp).toISOString()),
    notices: () => [...notifications.displayed.values()].map(({notification}) => notification.title),
    /** Waits for the next reminder, and presses its button of that name. */
    async pressOnReminder(title) {
      const [{notification, trigger}] = soonest();
      phone.wait(trigger.timestamp - Date.now());
      notifications.displayed.delete(notification.id);
      const {actions} = isIos
        ? notifications.categories.find(({id}) => id === notification.ios.categoryId)
        : notification.android;
      const action = actions.find(one => one.title === title);
      const event = {type: ACTION_PRESS, detail: {notification, pressAction: action.pressAction ?? {id: action.id}}};
      start();
      if (isIos) {
        app.emit(`${NOTIFICATION_EVENT}-background`, event);
        await app.settle();
      } else {
        app.holdTimers(false);
        await app.headlessTasks.get(NOTIFICATION_EVENT)()(event);
        app.holdTimers(true);
      }
    },

    /** Whether the user can see and reach it. */
    shows: testID => app.screen.queryAllByTestId(testID).length > 0,
    text: () => textOf(app.screen.root),
    /** Presses each test id in turn, and waits for no native screen that a press opens. */
    async press(...testIDs) {
      for (const testID of testIDs) await fire(testID, 'onClick', {nativeEvent: {}});
    },
    type: (testID, text) => fire(testID, 'onChangeText', text),
  };

  async function fire(testID, handler, value) {
    const began = performance.now();
    while (!phone.shows(testID)) {
      if (performance.now() - began > PATIENCE_MS) throw new Error(`${testID} is not on the screen`);
      await nextTick();
    }
    app.screen.getAllByTestId(testID)[0].props[handler](value);
    await app.settle();
  }

  start();
  app.holdTimers(false);
  await app.services.start();
  await app.services.settings.set({noticeAcceptedAt: '2027-01-06T09:00:00+01:00', welcomed: true, ...settings});
  await prepare?.(app.services, storage);
  await app.settle();
  await phone.kill();
  return phone;
}
