import fc from 'fast-check';
import {withUndo} from '../../journal/undo';
import {addExample, everythingIn, fileWith, jsonBytes, restore} from '../Backup/support';
import {newDevice, setNow, startServices} from '../support';
import {deviceBeside, namesIn, syncAll, twoPhones} from './support';

const later = (minutes = 1) => setNow(Date.now() + minutes * 60000);
const daysLater = days => later(days * 24 * 60);
const manyNotes = count => {
  const notes = Array.from({length: count}, (_, index) => ({
    id: `n${index}`,
    at: '2027-01-01T08:00:00+01:00',
    text: `${index}`,
  }));
  return jsonBytes(fileWith({notes}));
};

async function joining(other, device = deviceBeside(other.device)) {
  const phone = await startServices(device);
  await phone.sync.turnOn({place: 'standIn', code: await other.sync.code()});
  await phone.sync.now();
  return phone;
}

async function expectEqual(one, other) {
  expect(await everythingIn(other)).toEqual(await everythingIn(one));
}

test('a check-in is one small file, which is not sent back, and no phone looks through its pictures', async () => {
  const phones = await twoPhones();
  const [one, other] = phones;
  await restore(one, manyNotes(1200));
  await addExample(one, 'document');
  await syncAll(phones);
  const writes = phones.map(({device}) => jest.spyOn(device.cloudFolder, 'write').mock.calls);
  const reads = phones.map(({device}) => jest.spyOn(device.cloudFolder, 'read').mock.calls);
  const scans = phones.map(({device}) => jest.spyOn(device.files, 'list').mock.calls);

  await addExample(one, 'checkIn');
  await syncAll(phones);
  expect([writes, reads, scans].map(calls => calls.map(({length}) => length))).toEqual([
    [1, 0],
    [0, 1],
    [0, 0],
  ]);
  expect(writes[0][0][2].length).toBeLessThan(2000);
  await expectEqual(one, other);
});

test('after 30 days a full copy takes the place of the changes, which stay one more day', async () => {
  const [one, away] = await twoPhones();
  const {id} = await addExample(one, 'note', 'Goes');
  await syncAll([one, away]);
  await one.journal.remove('note', id);
  await addExample(one, 'document');
  daysLater(30);
  await one.sync.now();
  expect([namesIn(one, 'full').length, namesIn(one, 'changes').length]).toEqual([3, 2]);
  daysLater(1);
  await one.sync.now();
  expect([namesIn(one, 'full').length, namesIn(one, 'changes').length]).toEqual([2, 0]);

  daysLater(150);
  await away.sync.now();
  await expectEqual(one, away);
  await expectEqual(one, await joining(one));
});

test('a full copy tells the other phone to send the children of what was deleted and restored here', async () => {
  const [one, other] = await twoPhones();
  const symptom = await addExample(one, 'symptom');
  await syncAll([one, other]);
  await addExample(other, 'symptomUpdate');
  await syncAll([other, one]);
  later();
  await one.sync.turnOff();
  await one.journal.remove('symptom', symptom.id);
  await restore(one, jsonBytes(fileWith({version: 2, symptoms: [symptom]})));
  await one.sync.turnOn({place: 'standIn'});
  await syncAll([one, other]);
  expect(await one.journal.count('symptomUpdate')).toBe(1);
});

test('files that arrive one by one, in any order, give the same journal', async () => {
  const [one, other] = await twoPhones();
  const symptom = await addExample(one, 'symptom');
  let removal;
  for (const act of [
    () => addExample(one, 'doctor'),
    () => addExample(other, 'symptomUpdate', 'Before'),
    () => addExample(other, 'appointment'),
    async () => (removal = await withUndo(one.journal, writer => writer.remove('symptom', symptom.id))),
    () => removal.undo(),
    () => addExample(one, 'symptomUpdate', 'After'),
    () => addExample(other, 'symptomUpdate', 'Last'),
  ]) {
    later();
    await act();
    await syncAll([one, other]);
  }
  expect(await one.journal.count('symptomUpdate')).toBe(3);

  const changes = namesIn(one, 'changes');
  const {stored} = one.device.cloudFolder;
  const property = fc.asyncProperty(fc.shuffledSubarray(changes, {minLength: changes.length}), async order => {
    const device = newDevice();
    device.cloudFolder.stored = new Map([...stored].filter(([name]) => !changes.includes(name)));
    const third = await joining(one, device);
    for (const name of order) {
      device.cloudFolder.stored.set(name, stored.get(name));
      await third.sync.pull();
    }
    await expectEqual(one, third);
  });
  await fc.assert(property, {seed: 3, numRuns: 25, endOnFailure: true});
});

test.each(['changes', 'page'])('a file of the type %s that vanishes unread is made good', async type => {
  const [one, other] = await twoPhones();
  await addExample(one, 'document');
  await one.sync.now();
  one.device.cloudFolder.stored.delete(namesIn(one, type)[0]);
  await syncAll([other, one]);
  expect(await other.device.files.list()).toHaveLength(1);
  await expectEqual(one, other);
});

test('a phone that is killed at any write of a run loses nothing', async () => {
  for (let killedAt = 1, writes = Infinity; writes >= killedAt; killedAt++) {
    const [one, other] = await twoPhones();
    await addExample(other, 'document', 'Theirs');
    await other.sync.now();
    await addExample(one, 'document', 'Ours');
    daysLater(30);

    writes = 0;
    function countWrite() {
      if (++writes >= killedAt) throw new Error('Killed');
    }
    const {cloudFolder, storage, files} = one.device;
    const {write} = cloudFolder;
    cloudFolder.write = async (...values) => countWrite() ?? write(...values).then(countWrite);
    storage.beforeStatement = sql => sql === 'COMMIT' && countWrite();
    files.beforeWrite = countWrite;
    await one.sync.now();
    cloudFolder.write = write;
    storage.beforeStatement = files.beforeWrite = () => {};

    await other.sync.now();
    const again = await startServices(one.device);
    await addExample(again, 'note');
    await syncAll([again, other]);
    expect([await other.journal.count('note'), await other.journal.count('document'), files.stored.size]).toEqual([
      1, 2, 2,
    ]);
    await expectEqual(again, other);
  }
});

test('a folder that is full is still read', async () => {
  const [one, other] = await twoPhones();
  await addExample(other, 'document');
  await other.sync.now();
  await addExample(one, 'note');
  one.device.cloudFolder.trouble = 'full';
  expect(await one.sync.now()).toMatchObject({state: 'paused', reason: 'full'});
  expect([await one.journal.count('document'), one.device.files.stored.size]).toEqual([1, 1]);
});

describe.each(['list', 'read', 'write'])('a cloud that never answers a %s', call => {
  async function hanging() {
    const [one, other] = await twoPhones();
    for (const phone of [one, other]) await addExample(phone, 'note');
    await other.sync.now();
    const timers = jest.spyOn(globalThis, 'setTimeout');
    const asked = new Promise(resolve => (one.device.cloudFolder[call] = () => new Promise(() => resolve())));
    const running = one.sync.now();
    await asked;
    const [runOut] = timers.mock.calls.findLast(([, delay]) => delay >= 30000);
    timers.mockRestore();
    return {...one, running, runOut};
  }

  test('pauses sync', async () => {
    const {running, runOut} = await hanging();
    runOut();
    expect(await running).toMatchObject({state: 'paused', reason: 'noAnswer'});
  });

  test('holds up neither a save nor Delete all', async () => {
    const phone = await hanging();
    await addExample(phone, 'checkIn');
    await phone.eraser.begin();
    expect(await phone.eraser.resume()).toBe(true);
    expect([await phone.journal.count('note'), await phone.sync.code()]).toEqual([0, null]);
  });
});
