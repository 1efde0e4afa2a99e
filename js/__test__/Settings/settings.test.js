import {createSettingsStoreStandIn} from '../../../src/components/SettingsStore/standIn';
import {createSettings} from '../../services/settings';

async function loaded(stored) {
  const settings = createSettings(createSettingsStoreStandIn(JSON.stringify(stored)));
  await settings.load();
  return settings;
}

test('all that version 1.0 stored is read, and an unknown setting is kept', async () => {
  const stored = {
    noticeAcceptedAt: '2027-01-06T10:00:00.120+01:00',
    welcomed: true,
    language: 'de',
    lockOn: true,
    syncOn: true,
    healthOn: true,
    calendarOn: true,
    remindByDefault: false,
    defaultDoseTime: '07:30',
    fullNames: true,
    exportedAt: '2027-01-06T11:00:00+01:00',
    fromLaterOn: 1,
  };
  const settings = await loaded(stored);
  await settings.set({welcomed: true});
  expect(settings.get()).toMatchObject(stored);
});

test('a missing setting takes its default', async () => {
  expect((await loaded(null)).get()).toMatchObject({lockOn: false, remindByDefault: true, defaultDoseTime: '08:00'});
});

test.each([[{lockOn: null}], [{lockOn: 0}], [[]], [5]])('%j counts as unreadable, which closes the lock', stored =>
  expect(loaded(stored)).rejects.toMatchObject({code: 'settingsUnreadable'}),
);

test('a value that the next launch could not read is not stored', async () => {
  const settings = await loaded({});
  await expect(settings.set({defaultDoseTime: '25:00'})).rejects.toThrow();
  await settings.load();
  expect(settings.get().defaultDoseTime).toBe('08:00');
});
