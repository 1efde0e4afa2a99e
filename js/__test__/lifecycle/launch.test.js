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
