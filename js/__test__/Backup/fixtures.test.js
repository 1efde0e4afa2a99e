import {readFileSync} from 'node:fs';
import {waitFor} from '@testing-library/react-native';
import {strFromU8, unzipSync} from 'fflate';
import {LISTED_KINDS, VERSION} from '../../journal/exchange/format';
import {KINDS} from '../../journal/kinds';
import {startServices} from '../support';
import {everythingIn, exportOf, restore} from './support';

const VERSIONS = Array.from({length: VERSION}, (_, index) => index + 1);
const fixture = version => new Uint8Array(readFileSync(`${__dirname}/fixtures/version${version}.zip`));

function unpacked(zip) {
  const {'journal.json': journal, ...pictures} = unzipSync(zip);
  return {file: JSON.parse(strFromU8(journal)), pictures};
}

test('the current version has a fixture with every kind of record', () => {
  const {file} = unpacked(fixture(VERSION));
  expect(LISTED_KINDS.filter(kind => !file[KINDS[kind].list]?.length)).toEqual([]);
});

test.each(VERSIONS)('an export of version %i restores whole', async version => {
  const {file, pictures} = unpacked(fixture(version));
  const app = await startServices();
  await restore(app, fixture(version));
  const again = unpacked(await exportOf(app));
  // Version 1 also held a medication's earlier plans, and doses whose `origin` was the schedule. Plans stand for both.
  const isRecorded = ({status}) => !['due', 'missed'].includes(status);
  for (const {list} of LISTED_KINDS.map(kind => KINDS[kind])) {
    for (const {earlierPlans = [], origin, ...record} of (file[list] ?? []).filter(isRecorded)) {
      expect(again.file[list].find(({id}) => id === record.id)).toMatchObject(record);
      for (const {times, doseText} of earlierPlans) {
        expect(again.file.medicationPlans).toContainEqual(
          expect.objectContaining({medicationId: record.id, times, doseText}),
        );
      }
    }
  }
  expect(again.file).toMatchObject({name: file.name, emergencyInfo: file.emergencyInfo, deletions: file.deletions});
  expect(again.pictures).toEqual(pictures);
});

test('export, delete all, restore twice: the same records and pages, once each, and the reminders are back', async () => {
  const app = await startServices();
  await restore(app, fixture(VERSION));
  const before = await everythingIn(app);
  const file = await exportOf(app);
  await app.eraser.begin();
  await app.eraser.resume();
  expect(await app.device.reminderScheduler.pending()).toEqual([]);
  expect(await app.device.files.list()).toEqual([]);

  await restore(app, file);
  await restore(app, file);
  expect(await everythingIn(app)).toEqual(before);
  await waitFor(async () => expect(await app.device.reminderScheduler.pending()).not.toEqual([]));
});
