// The adapter on the library's real JavaScript, with its validation and its event routing, over a fake native module.
import {createNotifeeFake} from './notifeeFake';

const ACTION_PRESS = 2;

export function phoneWithLibrary(system) {
  const phone = createNotifeeFake();
  const {native, triggers, displayed} = phone;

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
