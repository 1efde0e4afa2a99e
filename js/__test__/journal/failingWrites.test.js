import {readFileSync} from 'node:fs';
import {MIGRATIONS} from '../../journal/migrations';
import {createServices} from '../../services/createServices';
import {exportOf, restore} from '../Backup/support';
import {newDevice, startServices} from '../support';

const at = '2027-01-05T09:00:00+01:00';
const WRITES = {
  storage: ['erase', 'setAside'],
  settingsStore: ['write'],
  files: ['write', 'remove', 'clear'],
  reminderScheduler: ['cancelAll'],
  biometrics: ['markOn', 'markOff'],
};

/** Makes write number `failing` fail. A killed app makes no write after it either. Gives the function that ends this. */
function failWrite(device, failing, isKilled) {
  let count = 0;
  function countWrite() {
    if (++count === failing || (isKilled && count > failing)) throw new Error('The write failed');
  }
  device.storage.beforeStatement = sql => /^\s*(SELECT|WITH)/.test(sql) || countWrite();
  for (const [capability, names] of Object.entries(WRITES)) {
    for (const name of names) {
      const write = device[capability][name];
      device[capability][name] = async (...values) => countWrite() ?? write(...values);
    }
  }
  return () => {
    const wasReached = count >= failing;
    failing = Infinity;
    return wasReached;
  };
}

/** Every table and row, and the pictures, read past the app. */
async function contentsOf({storage, files}) {
  const {query} = await storage.open();
  const contents = {
    health: await query('PRAGMA integrity_check'),
    version: await query('PRAGMA user_version'),
    pictures: [...files.stored].sort(),
  };
  for (const {name} of await query("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
    const rows = await query(`SELECT * FROM ${name}`);
    // The picture sweep's own note is no part of the journal.
    contents[name] = rows
      .filter(row => row.key !== 'pictures.inherited')
      .map(JSON.stringify)
      .sort();
  }
  return contents;
}

async function afterNextLaunch(device) {
  const {pictures, settings} = await startServices(device);
  await pictures.tidy();
  return {...(await contentsOf(device)), welcomed: settings.get().welcomed};
}

/**
 * Runs `act(services)` on what `prepare()` gives, once for each of its writes with that write failing.
 * `inspect(device)` must then find things as they were before or as they are after, and after if `act` reported success.
 */
async function expectWholeAtEveryWrite({prepare, act, inspect = afterNextLaunch, isKilled, atLeast}) {
  async function attempt(failing) {
    const services = await prepare();
    const stopFailing = failWrite(services.device, failing, isKilled);
    const succeeded = await act(services).then(
      () => true,
      () => false,
    );
    await services.journal.whileClosed(() => {});
    return {succeeded, wasReached: stopFailing(), found: await inspect(services.device)};
  }
  const before = await inspect((await prepare()).device);
  const after = (await attempt(Infinity)).found;
  expect(after).not.toEqual(before);

  for (let failing = 1; ; failing++) {
    const {succeeded, wasReached, found} = await attempt(failing);
    expect(succeeded ? [after] : [before, after]).toContainEqual(found);
    if (!wasReached) return expect(failing).toBeGreaterThan(atLeast);
  }
}

async function journalWithEntries(word = 'first') {
  const services = await startServices();
  const {journal, device, pictures, settings} = services;
  await settings.set({noticeAcceptedAt: at, welcomed: true});
  await pictures.tidy();
  await device.files.write(`${word}.jpg`, [1, 2, 3]);
  await journal.save('document', {id: `${word}-letter`, title: word, pageFiles: [`${word}.jpg`]});
  await journal.save('doctor', {id: `${word}-doctor`, name: word});
  await journal.save('appointment', {id: `${word}-visit`, doctorId: `${word}-doctor`, startsAt: at});
  await journal.save('note', {id: `${word}-note`, at, text: word});
  await journal.setLocal(`draft.note.${word}-note`, {text: 'unsaved'});
  return services;
}

describe.each([
  ['one write fails', false],
  ['the app is killed at a write', true],
])('when %s, the journal is whole', (_, isKilled) => {
  test('in a save', () =>
    expectWholeAtEveryWrite({
      prepare: journalWithEntries,
      act: ({journal}) =>
        journal.transaction(async writer => {
          await writer.setLocal('draft.note.first-note', null);
          await writer.save('note', {id: 'first-note', text: 'changed'});
        }),
      isKilled,
      atLeast: 6,
    }));

  test.each(['doctor', 'letter'])('in deleting a %s', name =>
    expectWholeAtEveryWrite({
      prepare: journalWithEntries,
      act: ({journal}) => journal.remove(name === 'letter' ? 'document' : name, `first-${name}`),
      isKilled,
      atLeast: 6,
    }),
  );

  test('in a restore', async () => {
    const bytes = await exportOf(await journalWithEntries('second'));
    await expectWholeAtEveryWrite({
      prepare: journalWithEntries,
      act: services => restore(services, bytes),
      isKilled,
      atLeast: 10,
    });
  });

  test('in making a new database', () =>
    expectWholeAtEveryWrite({
      prepare: async () => createServices(newDevice()),
      act: ({journal}) => journal.open(),
      inspect: contentsOf,
      isKilled,
      atLeast: MIGRATIONS.flat().length,
    }));

  test('in migrating a full journal to a later version', async () => {
    const rewrite = ({query}) => query("UPDATE record SET data = json_set(data, '$.added', 1)");
    MIGRATIONS.push(['CREATE TABLE added (value TEXT)', rewrite], ['DELETE FROM timeline']);
    async function prepare() {
      const device = newDevice();
      device.storage.writeFile(readFileSync(`${__dirname}/fixtures/version1.sqlite`));
      return createServices(device);
    }
    const act = ({journal}) => journal.open();
    await expectWholeAtEveryWrite({prepare, act, inspect: contentsOf, isKilled, atLeast: 6}).finally(() =>
      MIGRATIONS.splice(-2),
    );
  });

  test('in deleting all data', () =>
    expectWholeAtEveryWrite({
      prepare: journalWithEntries,
      act: ({eraser}) => eraser.begin().then(eraser.resume),
      isKilled,
      atLeast: 6,
    }));
});
