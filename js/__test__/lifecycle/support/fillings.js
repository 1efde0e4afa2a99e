import {CLOUD} from './storage';

/** Daily at 20:00, with reminders. */
export async function addMedication({backup}) {
  const medication = {
    id: 'tecfidera',
    name: 'Tecfidera',
    doseText: '240 mg',
    form: 'capsule',
    scheduleType: 'daily',
    times: ['20:00'],
    startDate: '2027-01-06',
    active: true,
    remindersOn: true,
  };
  const file = Buffer.from(JSON.stringify({format: 'ms-journal', version: 1, medications: [medication]}));
  const source = {size: file.length, read: async (offset, length) => file.subarray(offset, offset + length)};
  await backup.restore(await backup.check(source));
}

export async function turnOnSync({sync}) {
  await sync.turnOn({place: CLOUD});
  await sync.now();
}
