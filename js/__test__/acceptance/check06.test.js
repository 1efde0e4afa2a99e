import {newDevice, openApp, press, setAppState, textsOf, type} from '../support';

async function addMedicationWith(permission) {
  const device = newDevice();
  device.reminderScheduler.setPermission(permission);
  await openApp({device});
  await press('tab.medications', 'medication.add');
  await type('medication.name', 'Tecfidera');
  await type('medication.times.0', '20:00');
  await press('medication.save');
  return device.reminderScheduler;
}

test('acceptance check 6: with notifications refused, a medication saves and a notice leads to the settings', async () => {
  const scheduler = await addMedicationWith('denied');
  expect(textsOf('medication.row')[0]).toContain('Tecfidera');
  expect(textsOf('reminder.notice')[0]).toContain('Notifications are turned off');
  expect(await scheduler.pending()).toEqual([]);
  await press('reminder.remedy');
  expect(scheduler.settingsOpened).toBe(1);
  await press('tab.today');
  expect(textsOf('dose.card')[0]).toContain('20:00 Tecfidera');

  await setAppState('background');
  scheduler.setPermission('granted');
  await setAppState('active');
  await press('tab.medications');
  expect(textsOf('reminder.notice')).toEqual([]);
  expect(await scheduler.pending()).toHaveLength(15);
});

test('acceptance check 6: the permission is asked for with the first reminder', async () => {
  const scheduler = await addMedicationWith('unasked');
  expect(textsOf('reminder.notice')).toEqual([]);
  expect(await scheduler.pending()).toHaveLength(15);
});
