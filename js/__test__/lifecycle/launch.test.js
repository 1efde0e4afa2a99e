import {addMedication} from './support/fillings';
import {DAY, phoneWithApp, SECOND, SYSTEMS} from './support/phone';

const takenDoses = async phone =>
  (await phone.services().journal.list('doseEvent')).filter(({status}) => status === 'taken');

describe.each(SYSTEMS)('on %s', system => {
  test('a cold start with the lock on asks once, and then shows Today', async () => {
    const phone = await phoneWithApp(system, {settings: {lockOn: true}});
    await phone.launch();
    expect(phone.keystore.prompts).toHaveLength(1);
    expect(phone.shows('today.logSymptom')).toBe(true);
  });

  test('a cold start tops up the reminders, and no later return deletes an export that is being shared', async () => {
    const phone = await phoneWithApp(system, {prepare: addMedication});
    const lastBefore = phone.reminders().at(-1);
    phone.wait(5 * DAY);
    await phone.launch();
    expect(Date.parse(phone.reminders().at(-1)) - Date.parse(lastBefore)).toBe(5 * DAY);

    await phone.press('tab.more', 'more.settings', 'settings.export');
    // With the lock off, the share sheet waits however long it takes.
    await phone.stayAway(600 * SECOND);
    await phone.answer('accept');
    expect(phone.shared).toHaveLength(1);
  });

  test('a journal whose key is unreadable is set aside, and merged back once it is readable', async () => {
    const phone = await phoneWithApp(system, {prepare: addMedication});
    const [[service, key]] = phone.keystore.items;
    phone.keystore.items.delete(service);
    await phone.launch();
    await phone.press('recovery.startEmpty', 'confirm.startEmpty');
    expect(await phone.services().journal.list('medication')).toEqual([]);

    await phone.kill();
    phone.keystore.items.set(service, key);
    await phone.launch();
    await phone.press('tab.more', 'more.settings', 'aside.merge', 'restore.confirm');
    expect(await phone.services().journal.list('medication')).toMatchObject([{name: 'Tecfidera'}]);
    expect([phone.storage.files(/\.sqlite$/).length, phone.keystore.items.size]).toEqual([1, 1]);
  });

  test('"Taken" needs no screen, says so if the phone is full, and leaves the next launch locked', async () => {
    const phone = await phoneWithApp(system, {settings: {lockOn: true}, prepare: addMedication});
    await phone.pressOnReminder('Taken');
    expect(await takenDoses(phone)).toHaveLength(1);
    expect([...phone.keystore.prompts, ...phone.notices()]).toEqual([]);

    phone.storage.isFull = true;
    await phone.pressOnReminder('Taken');
    expect(await takenDoses(phone)).toHaveLength(1);
    expect(phone.notices()).toEqual([expect.stringMatching(/not/i)]);
    phone.storage.isFull = false;

    phone.keystore.userPasses = false;
    await phone.launch();
    expect(phone.keystore.prompts).toHaveLength(1);
    expect(phone.shows('today.logSymptom')).toBe(false);
    phone.keystore.userPasses = true;
    await phone.press('lock.retry');
    expect(phone.shows('today.logSymptom')).toBe(true);
  });

  test('"Later" needs no screen, outlasts a launch, and comes back with its buttons', async () => {
    const phone = await phoneWithApp(system, {prepare: addMedication});
    await phone.pressOnReminder('Later');
    expect(phone.reminders()[0]).toBe('2027-01-06T19:15:00.000Z');
    await phone.kill();
    await phone.launch();
    expect(phone.reminders()[0]).toBe('2027-01-06T19:15:00.000Z');
    expect(await takenDoses(phone)).toEqual([]);

    await phone.leave();
    await phone.pressOnReminder('Taken');
    await phone.comeBack();
    expect(await takenDoses(phone)).toMatchObject([{slot: '2027-01-06T20:00'}]);
    expect(phone.shows('dose.folded')).toBe(true);
  });
});

test('on android, screens that are built anew after an hour away are locked', async () => {
  const phone = await phoneWithApp('android', {settings: {lockOn: true}});
  await phone.launch();
  await phone.leave();
  await phone.destroyActivity();
  phone.wait(3600 * SECOND);
  phone.keystore.userPasses = false;
  await phone.launch();
  expect([phone.shows('lock.screen'), phone.shows('today.logSymptom')]).toEqual([true, false]);
});
