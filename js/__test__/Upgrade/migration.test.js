import {screen, waitFor} from '@testing-library/react-native';
import {createJournal} from '../../journal/journal';
import {everythingIn} from '../Backup/support';
import {launch, startServices} from '../support';
import {updatedDevice} from './support';

async function tablesOf({storage}) {
  const {query} = await storage.open();
  const tables = {version: await query('PRAGMA user_version'), schema: await query('SELECT * FROM sqlite_schema')};
  for (const {type, name} of tables.schema) if (type === 'table') tables[name] = await query(`SELECT * FROM ${name}`);
  return tables;
}

test('a migration that is cut off at any write leaves the old database as it was, and the next launch migrates it', async () => {
  const before = await tablesOf(await updatedDevice());
  const after = await everythingIn(await startServices(await updatedDevice()));
  let cutAt = 1;
  for (; ; cutAt++) {
    const device = await updatedDevice();
    let writes = 0;
    device.storage.beforeStatement = sql => {
      if (!/^\s*SELECT/.test(sql) && ++writes >= cutAt) throw new Error('Killed');
    };
    await createJournal(device)
      .open()
      .catch(() => {});
    if (writes < cutAt) break;
    device.storage.beforeStatement = () => {};
    expect(await tablesOf(device)).toEqual(before);
    expect(await everythingIn(await startServices(device))).toEqual(after);
  }
  expect(cutAt).toBeGreaterThan(30);
});

test('a migration shows its progress, and then Today', async () => {
  const device = await updatedDevice();
  const {query, close} = await device.storage.open();
  let goOn;
  const waitForTest = () => new Promise(resolve => (goOn = resolve));
  const stops = [/DELETE FROM record/, /INTO record.*doctor/];
  async function slowQuery(sql, values) {
    if (stops[0]?.test(`${sql} ${values}`)) await waitForTest(stops.shift());
    return query(sql, values);
  }
  device.storage.open = async () => ({query: slowQuery, close});

  await launch(device);
  await expect(screen.findByTestId('migration.progress')).resolves.toHaveAccessibilityValue({now: 0});
  goOn();
  await waitFor(() => expect(stops).toEqual([]));
  await waitFor(() => expect(screen.getByTestId('migration.progress').props['aria-valuenow']).toBeGreaterThan(20));
  goOn();
  expect(await screen.findByTestId('today.logSymptom')).toBeOnTheScreen();
});
