import {strToU8, zipSync} from 'fflate';
import {readPairing} from '../../services/sync/pairing';
import {openVault} from '../../services/sync/vault';
import {addExample, addOneOfEach, everythingIn} from '../Backup/support';
import {setNow, startServices} from '../support';
import {deviceBeside, namesIn, syncAll, twoPhones} from './support';

test('everything but health values reaches the other phone, and the folder gives nothing away', async () => {
  const [one, other] = await twoPhones();
  await addOneOfEach(one);
  const {pageFiles} = await addExample(one, 'document', 'CANARY', strToU8('CANARY'));
  await syncAll([one, other]);
  const sent = await everythingIn(one);
  expect(sent.records.healthSample).toHaveLength(1);
  expect(await everythingIn(other)).toEqual({...sent, records: {...sent.records, healthSample: []}});
  for (const [name, bytes] of one.device.cloudFolder.stored) {
    expect(name + Buffer.from(bytes).toString('latin1')).not.toMatch(new RegExp(`CANARY|journal.json|${pageFiles[0]}`));
  }
});

test('a page goes once, and leaves the folder and both phones with its document', async () => {
  const [one, other] = await twoPhones();
  const writes = [one, other].map(({device}) => jest.spyOn(device.cloudFolder, 'write'));
  const {id} = await addExample(one, 'document');
  await syncAll([one, other]);
  await other.journal.save('document', {id, title: 'Renamed'});
  await syncAll([one, other]);
  expect(writes.flatMap(({mock}) => mock.calls).filter(([, name]) => name.includes('-page-'))).toHaveLength(1);
  await other.journal.remove('document', id);
  await syncAll([other, one]);
  expect([namesIn(one, 'page'), await one.device.files.list(), await other.device.files.list()]).toEqual([[], [], []]);
});

test('a page that was cut off is missed, written again and then fetched', async () => {
  const [one, other] = await twoPhones();
  await addExample(one, 'document');
  await one.sync.push();
  one.device.cloudFolder.stored.set(namesIn(one, 'page')[0], Uint8Array.of(1));
  expect(await other.sync.pull()).toMatchObject({missingPictures: 1});
  await one.sync.push();
  expect(await other.sync.pull()).toMatchObject({missingPictures: 0});
  expect(await everythingIn(other)).toEqual(await everythingIn(one));
});

test('one phone deletes a symptom while the other adds an update: both end up equal, and sync goes on', async () => {
  const [one, other] = await twoPhones();
  const {id} = await addExample(one, 'symptom');
  await syncAll([one, other]);
  await one.journal.remove('symptom', id);
  setNow('2027-01-06T11:00:00+01:00');
  await addExample(other, 'symptomUpdate');
  await addExample(other, 'note');
  await syncAll([other, one]);
  expect(await everythingIn(one)).toMatchObject({records: {symptom: [], symptomUpdate: [], note: {length: 1}}});
  expect(await everythingIn(other)).toEqual(await everythingIn(one));
});

test('two offline phones both check in; one has a dose taken, the other nothing recorded: one check-in, taken', async () => {
  setNow('2027-01-06T07:00:00+01:00');
  const [one, other] = await twoPhones();
  const medication = await addExample(one, 'medication');
  await syncAll([one, other]);
  setNow('2027-01-06T08:05:00+01:00');
  const dose = {medicationId: medication.id, scheduledAt: '2027-01-06T08:00:00+01:00'};
  await one.journal.save('doseEvent', {...dose, status: 'taken', actedAt: dose.scheduledAt, origin: 'user'});
  await addExample(one, 'checkIn', 'Morning');
  setNow('2027-01-06T21:00:00+01:00');
  await addExample(other, 'checkIn', 'Evening');
  await syncAll([other, one]);
  for (const phone of [one, other]) {
    expect((await everythingIn(phone)).records).toMatchObject({
      checkIn: [{note: 'Evening'}],
      doseEvent: [{status: 'taken'}],
    });
  }
});

test('a medication that a later edit brings back comes back with its taken doses', async () => {
  const [one, other] = await twoPhones();
  const {id} = await addExample(one, 'medication');
  await addExample(one, 'doseEvent');
  await syncAll([one, other]);
  await one.journal.remove('medication', id);
  setNow('2027-01-06T11:00:00+01:00');
  await other.journal.save('medication', {id, name: 'Renamed'});
  await syncAll([one, other]);
  expect((await everythingIn(one)).records).toMatchObject({medication: [{id}], doseEvent: [{status: 'taken'}]});
});

test('what was deleted stays deleted 90 days later, and an empty folder deletes nothing', async () => {
  const [one, other] = await twoPhones();
  const {id} = await addExample(one, 'note', 'Goes');
  await addExample(one, 'note', 'Stays');
  await syncAll([one, other]);
  await one.journal.remove('note', id);
  await one.sync.now();
  setNow('2027-04-06T10:00:00+02:00');
  one.device.cloudFolder.stored.clear();
  await other.sync.now();
  expect(await other.journal.count('note')).toBe(2);
  await syncAll([one, other]);
  for (const {journal} of [one, other]) expect(await journal.list('note')).toMatchObject([{text: 'Stays'}]);
});

test("a newer version's copy is reported, and this phone's own still goes out", async () => {
  const [one, other] = await twoPhones();
  const vault = openVault(other.device, await readPairing(other.journal), new AbortController().signal);
  const newer = zipSync({'journal.json': strToU8('{"format": "ms-journal", "version":3}')});
  await vault.write('full', vault.labelOfNumber(9), newer);
  await addExample(one, 'note');
  expect(await one.sync.now()).toMatchObject({state: 'idle', hasNewerCopy: true});
  await other.sync.pull();
  expect(await other.journal.count('note')).toBe(1);
});

test("files of another code, and the user's own files, are neither read nor removed", async () => {
  const [one] = await twoPhones();
  one.device.cloudFolder.stored.set('holiday.jpg', Uint8Array.of(1));
  await addExample(one, 'note');
  await one.sync.now();
  const before = [...one.device.cloudFolder.stored.keys()];
  const stranger = await startServices(deviceBeside(one.device));
  await stranger.sync.turnOn({place: 'standIn'});
  expect(await stranger.sync.now()).toMatchObject({otherPhones: 0, hasOtherCode: true});
  expect(await stranger.journal.count('note')).toBe(0);
  expect([...one.device.cloudFolder.stored.keys()]).toEqual(expect.arrayContaining(before));
});

test('once off, sync touches nothing; on again, it keeps its code', async () => {
  const [one] = await twoPhones();
  const code = await one.sync.code();
  await one.sync.turnOff();
  const list = jest.spyOn(one.device.cloudFolder, 'list');
  await one.opened.emit({});
  await one.left.emit();
  expect(list).not.toHaveBeenCalled();
  await one.sync.turnOn({place: 'standIn'});
  expect(await one.sync.now()).toMatchObject({otherPhones: 1});
  expect(await one.sync.code()).toBe(code);
});

test('sync turns itself off if the database that held its code is gone', async () => {
  const {settings, sync} = await startServices();
  await settings.set({syncOn: true});
  await sync.now();
  expect(settings.get().syncOn).toBe(false);
});
