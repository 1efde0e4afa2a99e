import {addMedication, turnOnSync} from './support/fillings';
import {DAY, phoneWithApp, SYSTEMS} from './support/phone';

const NOTE = {at: '2027-01-06T10:00:00+01:00', text: 'Slept well'};
const IN_CLOUD = /^content:/;

describe.each(SYSTEMS)('on %s', system => {
  test('leaving sends the new entries however long that takes, and the journal can be read meanwhile', async () => {
    const phone = await phoneWithApp(system, {prepare: turnOnSync});
    await phone.launch();
    const {journal, sync} = phone.services();
    await journal.save('note', NOTE);
    const before = phone.storage.files(IN_CLOUD);

    // Each statement is as slow as in a journal of many years, so the work has to pause for the screen.
    phone.storage.onStatement = () => phone.wait(50);
    await phone.leave();
    expect(phone.storage.files(IN_CLOUD).filter(file => !before.includes(file))).not.toEqual([]);
    expect(sync.status().state).toBe('idle');
    expect(await journal.list('note')).toHaveLength(1);
  });

  test('a cloud that hangs on leaving holds up neither "Taken" nor, on coming back, a save', async () => {
    const phone = await phoneWithApp(system, {prepare: app => addMedication(app).then(() => turnOnSync(app))});
    await phone.launch();
    const {journal, sync} = phone.services();
    phone.storage.isCloudHanging = true;
    await phone.leave();
    await phone.pressOnReminder('Taken');
    await phone.comeBack();
    await phone.press('checkIn.fatigue.6', 'checkIn.save');
    expect(sync.status().state).toBe('running');
    expect([...(await journal.list('doseEvent')), ...(await journal.list('checkIn'))]).toHaveLength(2);
  });

  test('a new day, and then a new time zone, are followed on coming back', async () => {
    const phone = await phoneWithApp(system, {prepare: addMedication});
    await phone.launch();
    await phone.stayAway(DAY);
    expect(phone.text()).toContain('Thursday 7 January');
    expect(phone.reminders()).toContain('2027-01-07T19:00:00.000Z');

    // 10:00 on Thursday in Berlin is 23:00 on Wednesday there.
    await phone.leave();
    phone.travelTo('Pacific/Honolulu');
    await phone.comeBack();
    expect(phone.text()).toContain('Wednesday 6 January');
    expect(phone.reminders()[0]).toBe('2027-01-08T06:00:00.000Z');
  });

  test('"Taken" after a flight moves the reminders to the new clock', async () => {
    const phone = await phoneWithApp(system, {prepare: addMedication});
    await phone.pressOnReminder('Taken');
    phone.travelTo('Europe/London');
    await phone.pressOnReminder('Taken');
    expect(phone.reminders()[0]).toBe('2027-01-08T20:00:00.000Z');
  });

  test('a full phone is named as the cause, and both a save and an export work once there is room', async () => {
    const phone = await phoneWithApp(system);
    phone.storage.isFull = true;
    await phone.launch();
    const {journal, language} = phone.services();
    const cause = language.wording().t('common.storageFull');
    await phone.press('checkIn.fatigue.6', 'checkIn.save');
    expect(phone.text()).toContain(cause);
    phone.storage.isFull = false;
    await phone.press('checkIn.save');
    expect(await journal.list('checkIn')).toMatchObject([{fatigue: 6}]);
    expect(phone.text()).not.toContain(cause);

    phone.storage.isFull = true;
    await phone.press('tab.more', 'more.settings', 'settings.export');
    expect(phone.text()).toContain(cause);
    expect(phone.storage.files(/\.zip$/)).toEqual([]);
    phone.storage.isFull = false;
    await phone.press('settings.export');
    expect(phone.above()).toBe('shareSheet');
  });
});
