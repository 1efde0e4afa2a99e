import fc from 'fast-check';
import {strFromU8, unzipSync} from 'fflate';
import {KINDS} from '../../journal/kinds';
import {setNow, setTimeZone, startServices} from '../support';
import {addExample, addOneOfEach, everythingIn, exportOf, restore} from './support';

// Pictures that hold a zip's own signatures would end an entry early, in a reader that searches for them.
const signature = fc.constantFrom([0x50, 0x4b, 3, 4], [0x50, 0x4b, 7, 8], [0x50, 0x4b, 1, 2], [0x50, 0x4b, 5, 6]);
const picture = fc
  .array(fc.oneof(signature, fc.array(fc.nat(255), {maxLength: 40})), {maxLength: 6})
  .map(parts => Uint8Array.from(parts.flat()));
const step = fc.record({
  kind: fc.constantFrom(...Object.keys(KINDS)),
  text: fc.string({unit: 'binary', maxLength: 30}).map(text => `a${text}`),
  picture,
  hours: fc.integer({min: 0, max: 30}),
  deletes: fc.nat(5).map(roll => roll === 0),
});

test('export then restore gives back every record and file, and a second restore changes nothing', async () => {
  const zones = fc.constantFrom('Europe/Berlin', 'America/New_York', 'Asia/Kolkata');
  const property = fc.asyncProperty(fc.array(step, {maxLength: 25, size: 'max'}), zones, async (steps, zone) => {
    setTimeZone(zone);
    setNow('2027-03-20T10:00:00+01:00');
    const first = await startServices();
    await addOneOfEach(first);
    for (const {kind, text, picture: bytes, hours, deletes} of steps) {
      setNow(Date.now() + hours * 3600000);
      const [oldest] = await first.journal.list(kind, {limit: 1});
      if (deletes && oldest) await first.journal.remove(kind, oldest.id);
      else await addExample(first, kind, text, bytes);
    }
    const file = await exportOf(first);
    const original = await everythingIn(first);

    const second = await startServices();
    await restore(second, file);
    expect(await everythingIn(second)).toEqual(original);
    for (const services of [first, second]) {
      expect(await restore(services, file)).toMatchObject({added: 0, changed: 0, orphans: 0});
      expect(await everythingIn(services)).toEqual(original);
    }
  });
  await fc.assert(property, {seed: 8, numRuns: 25});
});

test('any zip reader finds journal.json and the pages, large ones too', async () => {
  const app = await startServices();
  const page = app.device.randomBytes(700000);
  const {pageFiles} = await addExample(app, 'document', 'Letter', page);
  await addExample(app, 'profile', 'Kim');
  await addExample(app, 'emergencyInfo', 'Penicillin');
  const file = await exportOf(app);
  const entries = unzipSync(file);
  expect(Object.keys(entries)).toEqual(['journal.json', `files/${pageFiles[0]}`]);
  expect(Buffer.compare(entries[`files/${pageFiles[0]}`], page)).toBe(0);
  expect(JSON.parse(strFromU8(entries['journal.json']))).toMatchObject({
    format: 'ms-journal',
    version: 2,
    name: 'Kim',
    emergencyInfo: {allergies: 'Penicillin'},
    documents: [{title: 'Letter', pageFiles}],
    symptoms: [],
    deletions: [],
  });

  const other = await startServices();
  await restore(other, file);
  expect(Buffer.compare(await other.device.files.read(pageFiles[0]), page)).toBe(0);
});

test('long texts come back whole, wherever their characters fall among the slices', async () => {
  const [one, other] = [await startServices(), await startServices()];
  for (let count = 0; count < 40; count++) await addExample(one, 'note', 'ü頭😀},\n'.repeat(2000 + count));
  await restore(other, await exportOf(one));
  expect(await everythingIn(other)).toEqual(await everythingIn(one));
});

test('what exports at a limit restores, and what would not restore is not exported', async () => {
  const [one, other] = [await startServices(), await startServices()];
  const {pageFiles} = await addExample(one, 'document', 'Scan', new Uint8Array(50e6));
  expect(await restore(other, await exportOf(one))).toMatchObject({added: 1});
  await one.device.files.write(pageFiles[0], new Uint8Array(50e6 + 1));
  await expect(exportOf(one)).rejects.toThrow('tooLarge');
});
