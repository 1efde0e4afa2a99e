import {act, screen} from '@testing-library/react-native';
import {draftKey} from '../../journal/drafts';
import {ANY_RECORD, ANYTHING, createReader} from '../../journal/reading';
import {now} from '../../utilities/moments';
import {newDevice, openApp, press, settle, startServices, textsOf} from '../support';

const numbness = () => ({type: 'numbness', intensity: 3, startedAt: '2027-01-05T09:00:00+01:00'});

async function statementsAfter({device}, write) {
  const statements = [];
  device.storage.beforeStatement = sql => statements.push(sql);
  await act(write);
  await settle();
  return statements.slice(statements.indexOf('COMMIT') + 1).join('\n');
}

/** A device that works out the answers to reads of symptoms at once, but hands them over only when told to. */
function slowDevice() {
  const device = newDevice();
  const {open} = device.storage;
  let gate = null;
  device.storage.open = async () => {
    const connection = await open();
    const query = (sql, values) => connection.query(sql, values).finally(() => /^SELECT.*last_day/.test(sql) && gate);
    return {...connection, query};
  };
  function hold() {
    let release;
    gate = new Promise(resolve => (release = resolve));
    return async () => {
      await act(release);
      await settle();
    };
  }
  return {device, hold};
}

test('a write makes only those boards read again that have read its kind', async () => {
  const app = await openApp({seed: ({journal}) => journal.save('symptom', numbness())});
  const afterNote = await statementsAfter(app, () => app.journal.save('note', {at: now(), text: 'Slept well'}));
  expect(afterNote).not.toContain('symptom');
  await statementsAfter(app, () => app.journal.save('symptom', {...numbness(), type: 'pain'}));
  expect(textsOf('ongoing.card')).toHaveLength(2);
});

test('a read of a local value follows it', async () => {
  const {journal} = await openApp();
  const before = textsOf('today.logSymptom');
  await act(() => journal.setLocal(draftKey('symptom'), {values: {}}));
  await settle();
  expect(textsOf('today.logSymptom')).not.toEqual(before);
});

test('a covered screen reads nothing, and is not seen again until it is up to date', async () => {
  const {device, hold} = slowDevice();
  const app = await openApp({device});
  await press('tab.more');
  expect(await statementsAfter(app, () => app.journal.save('symptom', numbness()))).toBe('');
  const release = hold();
  await press('tab.today');
  expect(screen.getByTestId('checkIn.save')).not.toBeVisible();
  await release();
  expect(screen.getByTestId('ongoing.card')).toBeVisible();
});

test('a covered screen for which nothing has changed is back at once', async () => {
  const {device, hold} = slowDevice();
  await openApp({device});
  await press('tab.more');
  const release = hold();
  await press('tab.today');
  expect(screen.getByTestId('checkIn.save')).toBeVisible();
  await release();
});

test('the timeline comes back with what was written while it was covered', async () => {
  const app = await openApp({seed: ({journal}) => journal.save('note', {at: now(), text: 'Slept well'})});
  await press('tab.timeline', 'timeline.row');
  expect(await statementsAfter(app, () => app.journal.save('symptom', numbness()))).toBe('');
  await press('screen.back');
  expect(textsOf('timeline.row')).toEqual([expect.stringContaining('Slept well'), expect.stringContaining('Numbness')]);
});

test('a first read that a write overtakes is made again', async () => {
  const {device, hold} = slowDevice();
  let release;
  const {journal} = await openApp({device, seed: () => void (release = hold())});
  const saving = journal.save('symptom', numbness());
  await release();
  await saving;
  expect(await screen.findByTestId('ongoing.card')).toBeVisible();
});

function sourcesOf(sql) {
  const sources = new Set();
  createReader(() => [], sources).query(sql);
  return [...sources];
}

test.each([
  ["SELECT data FROM record INDEXED BY record_by_day WHERE kind = 'note' AND day > ? ORDER BY day", ['note']],
  [
    "SELECT 1 FROM record AS own WHERE own.kind = 'note' UNION SELECT 1 FROM record WHERE kind = 'doctor'",
    ['note', 'doctor'],
  ],
  ["SELECT data FROM record WHERE kind = 'note' OR kind = 'doctor'", [ANY_RECORD]],
  ["SELECT data FROM record WHERE kind = 'note' AND parent_id IN (SELECT id FROM RECORD)", [ANY_RECORD]],
  ["SELECT 1 FROM record AS one, record AS other WHERE other.kind = 'note'", [ANY_RECORD]],
  ['SELECT data FROM record WHERE kind = ?', [ANY_RECORD]],
  ["SELECT id FROM timeline WHERE kind = 'note'", [ANY_RECORD]],
  ['SELECT count(*) FROM unsent', [ANYTHING]],
])('%s is never taken to read less than it does', (sql, expected) => {
  expect(sourcesOf(sql)).toEqual(expected);
});

test('no table can be read unnoticed', async () => {
  const {journal} = await startServices();
  const tables = await journal.query("SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite*'");
  expect(tables.filter(({name}) => sourcesOf(`SELECT * FROM ${name}`).length === 0)).toEqual([]);
});
