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
      title: 'Please open MS Journal',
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

  test.each([{active: false}, {remindersOn: false}])('%j cancels the reminders, also one on show', async changes => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.edit('2027-01-06T08:05', changes);
    expect([await phone.scheduler.pending(), await phone.scheduler.delivered()]).toEqual([[], []]);
  });

  test('a reminder stays on show until its dose is recorded', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.open('2027-01-06T08:05');
    expect(await phone.scheduler.delivered()).toHaveLength(1);
    await phone.record('2027-01-06T08:00', 'taken', '2027-01-06T08:06');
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
    expect(schedule).toHaveBeenCalledTimes(13);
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
    expect(await first(phone)).toMatchObject({title: 'Dose at 08:00', body: 'T… · Capsule'});
    await enterMedication(phone, '2027-01-06T07:00', {name: 'teriflunomide', remindersOn: false});
    expect((await first(phone)).body).toBe('Tec… · Capsule');
    await enterMedication(phone, '2027-01-06T07:00', {doseText: '120 mg', remindersOn: false});
    expect((await first(phone)).body).toBe('Tec… · 240 mg · Capsule');
  });

  test('it follows the language', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.settings.set({language: 'de'});
    await new Promise(resolve => setTimeout(resolve, 0));
    expect(await first(phone)).toMatchObject({title: 'Einnahme um 08:00', body: 'T… · Kapsel'});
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
