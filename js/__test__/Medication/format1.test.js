// Version 1.0.0 wrote the fixture: the databases of two phones that last synced on 15 January, the first one's export,
// and the doses and adherence that it showed. Each medication is named after what was done to it.
import {readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {strFromU8, unzipSync} from 'fflate';
import {currentMedications} from '../../journal/doses/current';
import {readSchedule} from '../../journal/doses/history';
import {readAdherence} from '../../journal/observations/doses';
import {today} from '../../utilities/days';
import {everythingIn, restore} from '../Backup/support';
import {newDevice, openApp, press, setNow, setTimeZone, startServices, textsOf} from '../support';
import {rowOf, syncPhones} from './support';

const FILES = unzipSync(new Uint8Array(readFileSync(`${__dirname}/fixtures/format1.zip`)));
const SHOWN = JSON.parse(strFromU8(FILES['shown.json']));

beforeEach(() => setNow(SHOWN.at));

function deviceWith(name) {
  const device = newDevice();
  device.storage.writeFile(FILES[`${name}.sqlite`]);
  return device;
}

const migrated = name => startServices(deviceWith(name));

async function restored(services) {
  await restore(services, FILES['journal.json']);
  return services;
}

const dosesIn = async ({journal}) =>
  (await readSchedule(journal, SHOWN.range))
    .map(({medication, slot, status, doseText, actedAt}) =>
      [medication.name, slot, status, doseText, actedAt].join(' | '),
    )
    .sort();

test.each([
  ['the migration', () => migrated('first')],
  ['a restore', async () => restored(await startServices())],
  ['both', async () => restored(await migrated('first'))],
])('dose history and adherence read the same after %s', async (_, open) => {
  const {journal} = await open();
  expect(await dosesIn({journal})).toEqual(SHOWN.doses);
  expect((await readAdherence(journal, {...SHOWN.range, to: today()})).medications).toMatchObject(SHOWN.adherence);
  const unanswered = (await journal.list('doseEvent')).filter(({status}) => ['due', 'missed'].includes(status));
  expect(unanswered.map(({id}) => id)).toEqual(['03', '04', '05'].map(day => `imported:2027-01-${day}T08:00`));
});

test('the migration and a restore make the same records, in any time zone and on any day', async () => {
  const one = await migrated('first');
  setTimeZone('America/New_York');
  setNow('2027-05-01T10:00');
  expect(await everythingIn(await restored(await startServices()))).toEqual(await everythingIn(one));
});

test('two phones with different versions that migrate apart end equal, and keep what each was told', async () => {
  const one = await migrated('first');
  setNow('2027-02-05T10:00');
  const other = await migrated('second');
  await syncPhones(other, one);
  expect(await everythingIn(other)).toEqual(await everythingIn(one));
  const names = (await currentMedications(one.journal)).medications.map(({name}) => name);
  expect([names.includes('Stopped'), names.includes('Resumed')]).toEqual([false, true]);
  expect(await dosesIn(one)).toEqual(
    expect.arrayContaining([
      'Imported | 2027-01-03T08:00 | taken | 240 mg | 2027-01-22T10:05:00+01:00',
      'Edited | 2027-01-22T09:00 | taken | 240 mg | 2027-01-22T10:05:00+01:00',
    ]),
  );
});

test('a moved dose, a waiting change and a stop read as what they were', async () => {
  await openApp({device: deviceWith('first')});
  await press('tab.medications');
  expect(textsOf('medication.row')).toEqual(
    expect.arrayContaining([
      'Moved | Capsule · Since 10 Jan 2025 | Every 28 days · 10:00 · 240 mg\nLast taken 8 Jan\nNext planned 9 Feb',
      'Waiting | Capsule · Since 1 Jan | Daily · 08:00, 20:00 · 120 mg\nFrom 4 Feb: Daily · 08:00 · 240 mg',
      'Stopped | Capsule · Begun 1 Jan | Stopped on 18 Jan\nDaily · 08:00 · 240 mg',
    ]),
  );
});

test("a new medication's draft opens whole", async () => {
  await openApp({device: deviceWith('first')});
  await press('tab.medications', 'medication.add', 'medication.save');
  expect(textsOf('medication.row')).toContain('Rebif | Injection · 3 Feb – 30 Jun | Mon · 08:00, 21:00 · 44 µg');
});

test("a saved medication's draft opens whole, and its schedule is asked from when it holds", async () => {
  await openApp({device: deviceWith('first')});
  await press('tab.medications');
  await press(rowOf('Edited'), 'medication.continue', 'medication.save', 'medication.continue');
  expect(screen.getByTestId('plan.starts.tomorrow')).toBeChecked();
  await press('plan.save');
  expect(screen.queryByTestId('medication.continue')).toBeNull();
  await press('screen.back');
  expect(textsOf('medication.row')).toContain(
    'Edited | Dimethyl fumarate · Capsule\nSince 1 Jan | Daily · 09:00 · 240 mg\nFrom 4 Feb: Daily · 19:00 · 480 mg',
  );
});
