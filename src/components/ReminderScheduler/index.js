// Local notifications. docs/doses.md describes the contract, which the stand-in keeps too.
import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {hasRoom, isAhead, LIMITS, soonestFirst} from './limits';

const CHANNEL = 'reminders';
const CATEGORY = 'dose';
const ACTIONS = ['taken', 'later'];
const HTML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

let labels;

// Android reads a notification's text as HTML.
const literal = text => (Platform.OS === 'android' ? text.replace(/[&<>]/g, mark => HTML_ENTITIES[mark]) : text);

function notificationOf({id, title, body}, {android, ios} = {}) {
  return {
    id,
    title: literal(title),
    body: literal(body),
    android: {channelId: CHANNEL, smallIcon: 'ic_notification', pressAction: {id: 'default'}, ...android},
    ios: {sound: 'default', ...ios},
  };
}

// With no `launchActivity`, and no `foreground` on iOS, an action leaves the app closed.
const androidActions = () => ACTIONS.map(id => ({title: literal(labels[id]), pressAction: {id}}));

// The library calls `timeoutAfter` a timestamp, but hands it to Android as a duration. iOS has nothing like it.
const optionsFor = ({medicationId, scheduledAt, expiresAt}) => ({
  android: {
    ...(medicationId && {actions: androidActions()}),
    ...(expiresAt && {timeoutAfter: Math.max(1, Date.parse(expiresAt) - Date.parse(scheduledAt))}),
  },
  ios: medicationId ? {categoryId: CATEGORY} : {},
});

const remindersIn = entries =>
  entries.flatMap(({notification}) => (notification.data?.reminder ? [JSON.parse(notification.data.reminder)] : []));

async function permission() {
  const {authorizationStatus, android} = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  if (authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(CHANNEL))) return 'denied';
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

const pending = async () =>
  remindersIn(await notifee.getTriggerNotifications())
    .filter(isAhead)
    .sort(soonestFirst);

/** Those on show, and those whose time has passed while the system has yet to show them. */
async function delivered() {
  const overdue = remindersIn(await notifee.getTriggerNotifications()).filter(reminder => !isAhead(reminder));
  return [...remindersIn(await notifee.getDisplayedNotifications()), ...overdue].sort(soonestFirst);
}

async function schedule(reminder) {
  const allowed = await permission();
  if (allowed === 'denied' || allowed === 'unasked') return 'denied';
  if (!hasRoom(reminder, await notifee.getTriggerNotificationIds())) return 'dropped';
  const type = allowed === 'inexact' ? AlarmType.SET_AND_ALLOW_WHILE_IDLE : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {...notificationOf(reminder, optionsFor(reminder)), data: {reminder: JSON.stringify(reminder)}},
    {type: TriggerType.TIMESTAMP, timestamp: Date.parse(reminder.scheduledAt), alarmManager: {type}},
  );
  return 'scheduled';
}

async function withdraw(ids) {
  if (ids.length > 0) await notifee.cancelAllNotifications(ids);
}

export const reminderScheduler = {
  limits: LIMITS,

  /** Must be called as the bundle loads: a press may be all that the app was started for. */
  onActions(handlers) {
    async function hear({type, detail}) {
      if (type !== EventType.ACTION_PRESS || !ACTIONS.includes(detail.pressAction.id)) return;
      for (const reminder of remindersIn([detail])) await handlers[detail.pressAction.id](reminder);
    }
    notifee.onBackgroundEvent(hear);
    notifee.onForegroundEvent(hear);
  },

  /** Gives the system the words that it shows. Comes before `schedule`. */
  async prepare(given) {
    labels = given;
    await notifee.createChannel({
      id: CHANNEL,
      name: labels.channel,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.setNotificationCategories([{id: CATEGORY, actions: ACTIONS.map(id => ({id, title: labels[id]}))}]);
  },

  permission,
  requestPermission: () => notifee.requestPermission({alert: true, sound: true, badge: false, carPlay: false}),
  async openSettings() {
    if ((await permission()) === 'inexact') await notifee.openAlarmPermissionSettings();
    else await (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings());
  },

  schedule,
  pending,
  delivered,
  withdraw,
  async cancel(medicationId) {
    const all = [...(await pending()), ...(await delivered())];
    await withdraw(all.filter(reminder => reminder.medicationId === medicationId).map(reminder => reminder.id));
  },
  cancelAll: () => notifee.cancelAllNotifications(),
  showNow: text => notifee.displayNotification(notificationOf({id: 'message', ...text})),
};
