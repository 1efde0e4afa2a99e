import german from '../../../json/de/medication.json';
import english from '../../../json/en/medication.json';
import {createServices} from '../../services/createServices';
import {setNow} from '../support';
import {briefly, enterMedication, phoneWith} from './support';

const first = async ({scheduler}) => (await scheduler.pending())[0];
const last = async ({scheduler}) => (await scheduler.pending()).at(-1);

describe('planning', () => {
  test('a dose skipped ahead of time stays skipped, and has no reminder', async () => {
    const phone = await phoneWith('2027-01-06T07:00', {times: ['20:00']});
    await phone.record('2027-01-06T20:00', 'skipped', '2027-01-06T09:00');
    await phone.open('2027-01-06T10:00');
    await phone.open('2027-01-06T11:00');
    expect(briefly(await phone.journal.list('doseEvent'))).toEqual(['2027-01-06T20:00 skipped']);
    expect((await phone.pending())[0]).toBe('2027-01-07T20:00');
  });

  test('the last of the 60 is the notice to open the app', async () => {
    const phone = await phoneWith('2027-01-06T07:00', {times: ['08:00', '11:00', '14:00', '17:00', '20:00']});
    const pending = await phone.pending();
    expect(pending).toHaveLength(60);
    expect(pending.slice(-2)).toEqual(['2027-01-17T17:00', 'notice']);
    expect(await last(phone)).toMatchObject({
      scheduledAt: '2027-01-17T20:00:00+01:00',
      title: 'Please open the app',
    });
  });

  test('exactly 60 doses and no more need no notice', async () => {
    const times = ['08:00', '11:00', '14:00', '17:00', '20:00'];
    const pending = await (await phoneWith('2027-01-06T07:00', {times, endDate: '2027-01-17'})).pending();
    expect([pending.length, pending.at(-1)]).toEqual([60, '2027-01-17T20:00']);
  });

  test('notices lead to an injection that is 28 days away', async () => {
    const phone = await phoneWith('2027-01-07T07:00', {
      scheduleType: 'interval',
      intervalDays: 28,
      startDate: '2027-01-07',
    });
    await phone.record('2027-01-07T08:00', 'taken');
    expect(await phone.scheduler.pending()).toMatchObject([{scheduledAt: '2027-01-20T12:00:00+01:00'}]);
    await phone.open('2027-01-20T12:00');
    expect(await phone.scheduler.pending()).toMatchObject([{scheduledAt: '2027-02-02T12:00:00+01:00'}]);
    await phone.open('2027-01-21T23:59');
    expect(await phone.pending()).toEqual(['notice']);
    await phone.open('2027-01-22T00:00');
    expect(await phone.pending()).toEqual(['2027-02-04T08:00', 'notice']);
  });

  test.each([
    ['a stop', phone => phone.stop('2027-01-06T08:05')],
    ['a pause', phone => phone.pause('2027-01-06T08:05')],
    ['turning them off', ({journal, id}) => journal.save('medication', {id, remindersOn: false})],
  ])('%s cancels the reminders, also one on show', async (_, act) => {
    const phone = await phoneWith('2027-01-06T07:00');
    setNow('2027-01-06T08:05');
    await act(phone);
    await phone.reminders.refresh();
    expect([await phone.scheduler.pending(), await phone.scheduler.delivered()]).toEqual([[], []]);
  });

  test('a reminder stays on show until its dose is recorded', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.open('2027-01-06T08:05');
    expect(await phone.scheduler.delivered()).toHaveLength(1);
    await phone.record('2027-01-06T08:00', 'taken', '2027-01-06T08:06');
    expect(await phone.scheduler.delivered()).toEqual([]);
  });

  test("of three days' reminders each names its day, and only today's stays on show", async () => {
    const phone = await phoneWith('2027-01-04T07:00');
    const titles = async () => (await phone.scheduler.delivered()).map(({title}) => title);
    setNow('2027-01-06T08:30');
    expect(await titles()).toEqual(['Mon 4', 'Tue 5', 'Wed 6'].map(day => `Dose at 08:00, ${day} Jan`));
    await phone.open('2027-01-06T08:30');
    expect(await titles()).toEqual(['Dose at 08:00, Wed 6 Jan']);
    await phone.open('2027-01-06T20:00');
    expect(await titles()).toEqual([]);
  });

  test('one that shows a dose text is withdrawn when that is corrected', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.settings.set({fullNames: true});
    await phone.reminders.refresh();
    await phone.open('2027-01-06T08:10');
    expect(await phone.scheduler.delivered()).toHaveLength(1);
    await phone.change('2027-01-06T08:30', {doseText: '24 mg', from: '2027-01-06T07:00'});
    expect(await phone.scheduler.delivered()).toEqual([]);
  });

  test('recording a dose sets no reminder again and causes no further write; opening sets them all', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.open('2027-01-06T08:05');
    const schedule = jest.spyOn(phone.scheduler, 'schedule');
    const changed = jest.fn();
    phone.journal.subscribe(changed);
    await phone.record('2027-01-06T08:00', 'taken', '2027-01-06T08:06');
    await phone.reminders.refresh();
    expect([schedule.mock.calls.length, changed.mock.calls.length]).toEqual([0, 1]);
    await phone.open('2027-01-06T09:00');
    expect(schedule.mock.calls.filter(([{slot}]) => slot)).toHaveLength(13);
  });

  test('a failure of the system is reported, and the next opening mends it', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    jest.spyOn(phone.scheduler, 'schedule').mockRejectedValueOnce(new Error('refused'));
    await phone.open('2027-01-06T07:10');
    expect(phone.reminders.state()).toBe('failed');
    await phone.open('2027-01-06T07:20');
    expect(phone.reminders.state()).toBe('granted');
  });
});

describe('wording', () => {
  test('a reminder shows only as much of the name as tells it from the others', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    expect(await first(phone)).toMatchObject({title: 'Dose at 08:00, Wed 6 Jan', body: 'T… · Capsule'});
    await enterMedication(phone, '2027-01-06T07:00', {name: 'teriflunomide', remindersOn: false});
    expect((await first(phone)).body).toBe('Tec… · Capsule');
    await enterMedication(phone, '2027-01-06T07:00', {doseText: '120 mg', remindersOn: false});
    expect((await first(phone)).body).toBe('Tec… · 240\u00a0mg · Capsule');
  });

  test.each([
    ['Tecfidera 240', {name: 'Tecfidera 120', doseText: '120 mg'}, 'Tec… · 240\u00a0mg · Capsule'],
    ['Tecfidera', {name: 'Tecfidera starter', endDate: '2027-01-05'}, 'T… · Capsule'],
    ['Baclofen', {name: 'Baclofen pump', form: 'infusion'}, 'Bac… · Capsule'],
    ['LDN', {name: 'LDN forte'}, 'LD… · Capsule'],
    ['MST', {name: 'Modafinil'}, 'M… · Capsule'],
  ])('%s beside %j is never spelt out', async (name, other, body) => {
    const phone = await phoneWith('2027-01-06T07:00', {name});
    await enterMedication(phone, '2027-01-06T07:00', {...other, remindersOn: false});
    expect((await first(phone)).body).toBe(body);
  });

  test.each([english, german])('no text of a notification names the illness', ({reminder}) => {
    expect(JSON.stringify(reminder)).not.toMatch(/\bMS\b/);
  });

  test("nor does a form in the user's own words", async () => {
    const phone = await phoneWith('2027-01-06T07:00', {form: 'MS-Spritze'});
    expect((await first(phone)).body).toBe('T…');
  });

  test('it follows the language', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.settings.set({language: 'de'});
    await new Promise(resolve => setTimeout(resolve, 0));
    expect(await first(phone)).toMatchObject({title: 'Einnahme um 08:00, Mi 6. Jan.', body: 'T… · Kapsel'});
  });
});

describe('Taken on a notification', () => {
  async function shown() {
    const phone = await phoneWith('2027-01-06T07:00');
    return {phone, notification: phone.scheduler.fire((await first(phone)).id)};
  }

  test('keeps the first time when it arrives twice', async () => {
    const {phone, notification} = await shown();
    setNow('2027-01-06T08:01');
    await Promise.all([notification.pressTaken(), notification.pressTaken()]);
    setNow('2027-01-06T08:30');
    await notification.pressTaken();
    expect(await phone.journal.list('doseEvent')).toMatchObject([
      {status: 'taken', actedAt: '2027-01-06T08:01:00+01:00'},
    ]);
  });

  test('turns a missed dose into a taken one', async () => {
    const {phone, notification} = await shown();
    await phone.open('2027-01-06T21:00');
    await notification.pressTaken();
    expect(briefly(await phone.doses('2027-01-06'))).toEqual(['2027-01-06T08:00 taken']);
  });

  test('does nothing after the medication was deleted', async () => {
    const {phone, notification} = await shown();
    await phone.journal.remove('medication', phone.id);
    await notification.pressTaken();
    expect([await phone.journal.count('doseEvent'), phone.scheduler.messages]).toEqual([0, []]);
  });

  test('tops the reminders up', async () => {
    const {phone, notification} = await shown();
    setNow('2027-01-07T07:00');
    await notification.pressTaken();
    expect((await phone.pending()).at(-2)).toBe('2027-01-20T08:00');
  });

  test.each([
    ['the disk is full', 'INSERT'],
    ['the journal cannot be opened', 'PRAGMA'],
  ])('says so in a notification if %s', async (_, statement) => {
    const {phone, notification} = await shown();
    createServices(phone.device);
    phone.device.storage.beforeStatement = sql => {
      if (sql.startsWith(statement)) throw new Error('refused');
    };
    await notification.pressTaken();
    expect(phone.scheduler.messages).toMatchObject([{title: 'Not saved'}]);
  });
});

describe('Later on a notification', () => {
  async function putOffAt(at) {
    const phone = await phoneWith('2027-01-06T07:00');
    const notification = phone.scheduler.fire((await first(phone)).id);
    setNow(at);
    createServices(phone.device);
    return {phone, press: notification.pressLater};
  }
  const PUT_OFF = {
    slot: '2027-01-06T08:00',
    scheduledAt: '2027-01-06T08:17:00+01:00',
    title: 'Dose at 08:00, Wed 6 Jan',
  };

  test('reminds again in 15 minutes, also across an opening, and records nothing', async () => {
    const {phone, press} = await putOffAt('2027-01-06T08:02');
    await press();
    await phone.open('2027-01-06T08:10');
    expect([await first(phone), await phone.journal.count('doseEvent')]).toMatchObject([PUT_OFF, 0]);
    await phone.open('2027-01-06T08:20');
    const [again] = await phone.scheduler.delivered();
    await phone.scheduler.fire(again.id).pressTaken();
    expect(briefly(await phone.doses('2027-01-06'))).toEqual(['2027-01-06T08:00 taken']);
  });

  test('does not come once the dose is recorded in the app', async () => {
    const {phone, press} = await putOffAt('2027-01-06T08:02');
    await press();
    await phone.record('2027-01-06T08:00', 'taken', '2027-01-06T08:05');
    expect((await phone.pending())[0]).toBe('2027-01-07T08:00');
  });

  test('does not come if the dose is missed by then', async () => {
    const {phone, press} = await putOffAt('2027-01-06T19:50');
    await press();
    expect((await phone.pending())[0]).toBe('2027-01-07T08:00');
  });

  test('comes even if the disk is full', async () => {
    const {phone, press} = await putOffAt('2027-01-06T08:02');
    phone.device.storage.beforeStatement = sql => {
      if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
    };
    await press();
    expect(await first(phone)).toMatchObject(PUT_OFF);
  });
});

describe('the check-in reminder', () => {
  const checkIns = async ({scheduler}) =>
    (await scheduler.pending()).filter(({id}) => id.startsWith('checkIn')).map(one => one.scheduledAt.slice(8, 16));

  test('is off until it is chosen, and silent on a day with a check-in', async () => {
    const phone = await phoneWith('2027-01-06T07:00', {remindersOn: false});
    expect(await phone.pending()).toEqual([]);
    await phone.reminders.configure({checkInReminderOn: true, checkInReminderTime: '18:30'});
    await phone.reminders.refresh();
    expect((await checkIns(phone))[0]).toBe('06T18:30');
    await phone.journal.save('checkIn', {date: '2027-01-06', fatigue: 0});
    await phone.reminders.refresh();
    expect((await checkIns(phone))[0]).toBe('07T18:30');
  });

  test('takes a week of the 60 places, which go to the soonest of all kinds', async () => {
    const phone = await phoneWith('2027-01-06T07:00', {times: ['08:00', '11:00', '14:00', '17:00', '20:00']});
    await phone.reminders.configure({checkInReminderOn: true});
    await phone.reminders.refresh();
    const pending = await phone.pending();
    expect([pending.length, (await checkIns(phone)).length]).toEqual([60, 7]);
    expect(pending.slice(-2)).toEqual(['2027-01-16T11:00', 'notice']);
    expect(phone.reminders.setUntil()).toBe('2027-01-16T11:00:00+01:00');
  });
});
