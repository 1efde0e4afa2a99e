import {createReminderSchedulerStandIn} from '../standIn';
import {phoneWithLibrary} from './phone';

const TEXT = {title: 'Dose at 20:00', body: 'A<b> & B'};
const EVENING = '2027-01-06T20:00:00+01:00';
const reminder = (id, scheduledAt = EVENING, medicationId = 'one') => ({id, medicationId, scheduledAt, ...TEXT});
const notice = (scheduledAt = EVENING) => ({id: 'notice', scheduledAt, ...TEXT});
const ids = reminders => reminders.map(({id}) => id);

function inMemory() {
  const scheduler = createReminderSchedulerStandIn();
  return {...scheduler, scheduler};
}

async function prepared(create) {
  const phone = create();
  phone.onTaken = jest.fn();
  phone.onLater = jest.fn();
  phone.scheduler.onActions({taken: phone.onTaken, later: phone.onLater});
  await phone.scheduler.prepare({taken: 'Taken', later: 'Later', channel: 'Reminders'});
  return phone;
}

const ios = () => phoneWithLibrary('ios');
const android = () => phoneWithLibrary('android');

describe.each([
  ['the stand-in', inMemory],
  ['iOS', ios],
  ['Android', android],
])('the contract, on %s', (_, create) => {
  let phone, scheduler;
  beforeEach(async () => ({scheduler} = phone = await prepared(create)));

  test('lists what is scheduled, soonest first, and the same id replaces', async () => {
    const morning = reminder('b', '2027-01-07T08:00:00+01:00');
    expect(await scheduler.schedule(morning)).toBe('scheduled');
    await scheduler.schedule(reminder('a', '2027-01-08T08:00:00+01:00'));
    await scheduler.schedule(reminder('a'));
    expect(await scheduler.pending()).toEqual([reminder('a'), morning]);
  });

  test('drops what is not ahead, or is beyond the 14 days', async () => {
    const times = ['2027-01-06T10:00:00+01:00', '2027-01-19T23:59:00+01:00', '2027-01-20T00:00:00+01:00'];
    const results = await Promise.all(times.map(at => scheduler.schedule(reminder(at, at))));
    expect(results).toEqual(['dropped', 'scheduled', 'dropped']);
  });

  test('holds 60 at the most, the one notice included', async () => {
    await scheduler.schedule(notice());
    for (let number = 1; number < 60; number++) await scheduler.schedule(reminder(`dose${number}`));
    expect(await scheduler.schedule(reminder('dose60'))).toBe('dropped');
    expect(await scheduler.schedule(notice('2027-01-07T12:00:00+01:00'))).toBe('scheduled');
    expect(await scheduler.pending()).toHaveLength(60);
  });

  test.each(['denied', 'unasked'])('schedules nothing while the permission is %s', async permission => {
    phone.setPermission(permission);
    expect([await scheduler.permission(), await scheduler.schedule(reminder('a'))]).toEqual([permission, 'denied']);
    expect(await scheduler.pending()).toEqual([]);
  });

  test('cancels by medication, by id and altogether, whether pending or delivered', async () => {
    for (const id of ['a', 'b']) await scheduler.schedule(reminder(id));
    for (const id of ['c', 'd', 'e']) await scheduler.schedule(reminder(id, EVENING, 'two'));
    ['a', 'c'].forEach(phone.fire);
    const left = async () => [ids(await scheduler.pending()), ids(await scheduler.delivered())];
    await scheduler.cancel('one');
    await scheduler.withdraw([]);
    await scheduler.withdraw(['d']);
    expect(await left()).toEqual([['e'], ['c']]);
    await scheduler.cancelAll();
    expect(await left()).toEqual([[], []]);
  });

  test('counts a reminder whose time has passed as delivered', async () => {
    await scheduler.schedule(reminder('a'));
    jest.setSystemTime(new Date(EVENING));
    expect([await scheduler.pending(), await scheduler.delivered()]).toEqual([[], [reminder('a')]]);
  });

  test.each([false, true])('hands Taken and Later to their handlers (app in front: %s)', async inFront => {
    await scheduler.schedule(reminder('a'));
    await phone.fire('a').pressTaken({inFront});
    await scheduler.schedule(reminder('b'));
    await phone.fire('b').pressLater({inFront});
    expect([phone.onTaken.mock.calls, phone.onLater.mock.calls]).toEqual([[[reminder('a')]], [[reminder('b')]]]);
  });
});

describe('on the phones', () => {
  test.each([ios, android])('pressing or dismissing the notification itself takes no dose (%p)', async create => {
    const phone = await prepared(create);
    await phone.scheduler.schedule(reminder('a'));
    const {send} = phone.fire('a');
    await send(1, 'default');
    await send(0);
    expect(phone.onTaken).not.toHaveBeenCalled();
  });

  test("Android: no action launches an activity, text stays text, and the alarm is exact where that's allowed", async () => {
    const phone = await prepared(android);
    await phone.scheduler.schedule(reminder('exact'));
    phone.setPermission('inexact');
    await phone.scheduler.schedule(reminder('late'));
    const [exact, late] = phone.triggers.values();
    expect(exact.notification).toMatchObject({body: 'A&lt;b&gt; &amp; B', android: {channelId: phone.channels[0].id}});
    expect(exact.notification.android.actions.map(({pressAction}) => pressAction)).toEqual([
      {id: 'taken'},
      {id: 'later'},
    ]);
    expect([exact, late].map(({trigger}) => trigger.alarmManager.type)).toEqual([3, 1]);
  });

  test('Android: the system takes a reminder away when it expires, with the app closed', async () => {
    const phone = await prepared(android);
    await phone.scheduler.schedule({...reminder('a'), expiresAt: '2027-01-07T08:00:00+01:00'});
    expect(phone.triggers.get('a').notification.android.timeoutAfter).toBe(12 * 3600000);
  });

  test('Android: a blocked channel counts as refused, and each lack opens its own settings', async () => {
    const phone = await prepared(android);
    phone.setPermission('inexact');
    await phone.scheduler.openSettings();
    phone.isChannelBlocked = true;
    expect(await phone.scheduler.permission()).toBe('denied');
    await phone.scheduler.openSettings();
    expect(phone.native.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
    expect(phone.native.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  test('iOS: the actions need neither the app nor an unlocked phone, and only a dose has them', async () => {
    const phone = await prepared(ios);
    await phone.scheduler.schedule(reminder('a'));
    await phone.scheduler.schedule(notice());
    const [dose, other] = [...phone.triggers.values()].map(({notification}) => notification);
    expect(phone.categories).toMatchObject([
      {
        id: dose.ios.categoryId,
        actions: ['Taken', 'Later'].map(title => ({title, foreground: false, authenticationRequired: false})),
      },
    ]);
    expect(dose).toMatchObject({body: TEXT.body, ios: {sound: 'default'}});
    expect(other.ios.categoryId).toBeUndefined();
  });

  test('iOS: asks for the permission, opens the settings, and shows a message that is no reminder', async () => {
    const phone = await prepared(ios);
    await phone.scheduler.requestPermission();
    await phone.scheduler.openSettings();
    await phone.scheduler.showNow(TEXT);
    expect(phone.native.requestPermission).toHaveBeenCalledWith(expect.objectContaining({alert: true, sound: true}));
    expect(phone.Linking.openSettings).toHaveBeenCalled();
    expect([phone.displayed.size, await phone.scheduler.delivered()]).toEqual([1, []]);
  });
});
