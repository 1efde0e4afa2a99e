import {readSchedule} from '../../journal/doses/history';
import {setNow, startServices} from '../support';
import {addExample, everythingIn, exportOf, fileWith, jsonBytes, restore} from './support';

const restoreLists = (app, lists) => restore(app, jsonBytes(fileWith(lists)));

test('the later version stays, and the pages of the one that lost go', async () => {
  const app = await startServices();
  const {id, pageFiles} = await addExample(app, 'document', 'Old');
  const older = await exportOf(app);
  const newPage = await app.pictures.add(Uint8Array.of(2));
  await app.journal.save('document', {id, title: 'New', pageFiles: [newPage]});
  const newer = await exportOf(app);

  const other = await startServices();
  await restore(other, older);
  expect(await other.device.files.list()).toEqual(pageFiles);
  expect(await restore(other, newer)).toMatchObject({added: 0, changed: 1});
  await restore(other, older);
  expect(await other.journal.list('document')).toMatchObject([{title: 'New'}]);
  expect(await other.device.files.list()).toEqual([newPage]);
});

test('a restore brings a deleted record back, stamped anew, and deletes nothing', async () => {
  const app = await startServices();
  const {id} = await addExample(app, 'note');
  const withNote = await exportOf(app);
  setNow('2027-01-07T10:00:00+01:00');
  await app.journal.remove('note', id);
  const withMarker = await exportOf(app);
  setNow('2027-01-08T10:00:00+01:00');
  await restore(app, withNote);
  expect(await everythingIn(app)).toMatchObject({
    records: {note: [{id, updatedAt: '2027-01-08T10:00:00+01:00'}]},
    deletions: [],
  });

  const other = await startServices();
  await restore(other, withNote);
  await restore(other, withMarker);
  expect(await other.journal.count('note')).toBe(1);
});

test('a record with no stamps is older than any other, and is matched by its natural key', async () => {
  const app = await startServices();
  await app.journal.save('checkIn', {date: '2027-01-05', fatigue: 2});
  const checkIns = ['2027-01-04', '2027-01-05'].map((date, index) => ({id: `other-${index}`, date, fatigue: 6}));
  expect(await restoreLists(app, {checkIns})).toMatchObject({added: 1, changed: 0});
  setNow('2027-01-07T10:00:00+01:00');
  expect(await restoreLists(app, {checkIns})).toMatchObject({added: 0, changed: 0});
  expect(await app.journal.list('checkIn')).toMatchObject([
    {id: 'checkIn-2027-01-04', fatigue: 6, createdAt: '2027-01-06T10:00:00+01:00'},
    {fatigue: 2},
  ]);
});

test('an orphan is unlinked or left out, and never blocks the rest', async () => {
  const app = await startServices();
  const at = '2027-01-05T10:00:00+01:00';
  const outcome = await restoreLists(app, {
    symptomUpdates: [{id: 'update', symptomId: 'gone', at, intensity: 2}],
    appointments: [{id: 'visit', doctorId: 'gone', startsAt: at}],
  });
  expect(outcome).toMatchObject({added: 1, orphans: 1});
  expect(await app.journal.list('appointment')).toMatchObject([{doctorId: null}]);
  expect(await app.journal.count('symptomUpdate')).toBe(0);
});

test('export, change 08:00 to 20:00, restore: still one dose a day', async () => {
  setNow('2027-01-06T07:00:00+01:00');
  const app = await startServices();
  const {id} = await addExample(app, 'medication');
  await addExample(app, 'medicationPlan');
  setNow('2027-01-08T07:00:00+01:00');
  const file = await exportOf(app);
  await app.journal.save('medicationPlan', {
    medicationId: id,
    from: '2027-01-08T07:00',
    scheduleType: 'daily',
    times: ['20:00'],
  });
  setNow('2027-01-10T07:00:00+01:00');
  await restore(app, file);
  const doses = await readSchedule(app.journal, {from: '2027-01-06', to: '2027-01-10'});
  expect(doses.map(({slot}) => slot.slice(8))).toEqual(['06T08:00', '07T08:00', '08T20:00', '09T20:00', '10T20:00']);
});

test('a coming dose in a file is not taken over', async () => {
  const app = await startServices();
  const {id} = await addExample(app, 'medication');
  const doseEvents = [{id: 'ahead', medicationId: id, scheduledAt: '2027-01-09T12:00:00+01:00', status: 'due'}];
  expect(await restoreLists(app, {doseEvents})).toMatchObject({added: 0});
  expect(await app.journal.count('doseEvent')).toBe(0);
});
