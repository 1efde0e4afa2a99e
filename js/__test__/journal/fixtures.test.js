import {readdirSync, readFileSync} from 'node:fs';
import {screen} from '@testing-library/react-native';
import {KINDS} from '../../journal/kinds';
import {MIGRATIONS} from '../../journal/migrations';
import {newDevice, openApp, press, startServices, type} from '../support';

const FOLDER = `${__dirname}/fixtures`;
const FIXTURES = readdirSync(FOLDER).filter(name => name.endsWith('.sqlite'));
// Medication/format1.test.js compares these by their doses.
const RESHAPED = ['medication', 'doseEvent'];

function deviceWith(name) {
  const device = newDevice();
  device.storage.writeFile(readFileSync(`${FOLDER}/${name}`));
  return device;
}

/** What the file holds, read before any migration. */
const storedIn = async (name, sql) => (await deviceWith(name).storage.open()).query(sql);

test('the current version has a fixture, with every kind of record', async () => {
  const name = `version${MIGRATIONS.length}.sqlite`;
  expect(await storedIn(name, 'PRAGMA user_version')).toEqual([{user_version: MIGRATIONS.length}]);
  const kinds = await storedIn(name, 'SELECT DISTINCT kind FROM record');
  expect(kinds.map(({kind}) => kind).sort()).toEqual(Object.keys(KINDS).sort());
});

describe.each(FIXTURES)('%s', name => {
  test('opens with every record whole and still valid, and with its draft', async () => {
    const {journal} = await startServices(deviceWith(name));
    for (const {kind, id, data} of await storedIn(name, 'SELECT * FROM record')) {
      if (name === 'version1.sqlite' && RESHAPED.includes(kind)) continue;
      expect(KINDS[kind].schema.parse(await journal.get(kind, id))).toMatchObject(JSON.parse(data));
    }
    expect(await journal.getLocal('draft.note.new')).toMatchObject({values: {text: 'Not saved yet'}});
  });

  test('is shown and searched', async () => {
    await openApp({device: deviceWith(name)});
    await press('tab.timeline');
    await type('timeline.search', 'größe');
    expect(await screen.findByText('Онемение, Größe, 5 µg, 頭痛')).toBeVisible();
  });
});
