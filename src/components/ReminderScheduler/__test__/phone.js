// The adapter on the library's real JavaScript, with its validation and its event routing, over a fake native module.
const AUTHORIZATION = {unasked: -1, denied: 0, inexact: 1, granted: 1};
const ACTION_PRESS = 2;

export function phoneWithLibrary(system) {
  const triggers = new Map();
  const displayed = new Map();
  const phone = {triggers, displayed, permission: 'granted', channels: [], categories: []};
  const settings = async () => ({
    authorizationStatus: AUTHORIZATION[phone.permission],
    android: {alarm: phone.permission === 'inexact' ? 0 : 1},
    ios: {},
  });
  const native = {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({ANDROID_API_LEVEL: 34}),
    getNotificationSettings: settings,
    requestPermission: jest.fn(settings),
    isChannelBlocked: async () => phone.isChannelBlocked === true,
    createChannel: async channel => void phone.channels.push(channel),
    setNotificationCategories: async categories => void (phone.categories = categories),
    createTriggerNotification: async (notification, trigger) =>
      void triggers.set(notification.id, {notification, trigger}),
    displayNotification: async notification => void displayed.set(notification.id, {notification}),
    getTriggerNotifications: async () => [...triggers.values()],
    getTriggerNotificationIds: async () => [...triggers.keys()],
    getDisplayedNotifications: async () => [...displayed.values()],
    cancelAllNotifications: async () => [triggers, displayed].forEach(list => list.clear()),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => [triggers, displayed].forEach(list => list.delete(id))),
    openNotificationSettings: jest.fn(),
    openAlarmPermissionSettings: jest.fn(),
  };

  jest.resetModules();
  const {AppRegistry, DeviceEventEmitter, Linking, Platform, TurboModuleRegistry} = require('react-native');
  Platform.OS = system;
  const {getEnforcing} = TurboModuleRegistry;
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockImplementation(name => (name === 'NotifeeApiModule' ? native : getEnforcing(name)));
  const tasks = new Map();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, task) => tasks.set(name, task));

  return Object.assign(phone, {
    native,
    Linking,
    scheduler: require('..').reminderScheduler,
    setPermission: value => void (phone.permission = value),
    fire(id) {
      const {notification} = triggers.get(id);
      displayed.set(id, {notification});
      triggers.delete(id);
      async function send(type, actionId, {inFront} = {}) {
        const event = {type, detail: {notification, pressAction: {id: actionId}}};
        if (inFront) DeviceEventEmitter.emit('app.notifee.notification-event', event);
        else if (system === 'android') await tasks.get('app.notifee.notification-event')()(event);
        else DeviceEventEmitter.emit('app.notifee.notification-event-background', event);
      }
      const [taken, later] =
        notification.android?.actions?.map(({pressAction}) => pressAction) ?? phone.categories[0].actions;
      return {
        send,
        pressTaken: where => send(ACTION_PRESS, taken.id, where),
        pressLater: where => send(ACTION_PRESS, later.id, where),
      };
    },
  });
}
