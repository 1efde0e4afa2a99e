import {xchacha20poly1305} from '@noble/ciphers/chacha.js';
import {hkdfSync} from 'node:crypto';
import {screen} from '@testing-library/react-native';
import {strFromU8, strToU8} from 'fflate';
import {addExample, everythingIn} from '../Backup/support';
import {launch, press, setNow, startServices} from '../support';
import {deviceBeside, namesIn, syncAll} from '../Sync/support';
import {CODE, deviceAtOldFolder, updatedDevice} from './support';

test('an updated phone says that the other is not, and sends no picture again', async () => {
  const app = await launch(await updatedDevice(deviceAtOldFolder()));
  await press('tab.more', 'more.settings');
  expect(await screen.findByText(/Another phone has an older version/)).toBeOnTheScreen();
  await app.sync.now();
  expect([namesIn(app, 'picture').length, namesIn(app, 'page').length]).toEqual([3, 0]);
});

test('the only new file that version 1.0 reads names a newer version, on which it asks for an update', async () => {
  const phone = await startServices(await updatedDevice(deviceAtOldFolder()));
  const before = namesIn(phone, 'copy');
  await phone.sync.now();
  const added = namesIn(phone, 'copy').filter(name => !before.includes(name));
  expect(added).toEqual([expect.stringMatching(/^journal-[0-9a-f]+-[0-9a-f]+-copy-0-\d+\.bin$/)]);

  const sealed = phone.device.cloudFolder.stored.get(added[0]);
  const key = new Uint8Array(hkdfSync('sha256', CODE, 'ms-journal sync 1', 'key', 32));
  const text = strFromU8(xchacha20poly1305(key, sealed.slice(0, 24), strToU8('copy 0')).decrypt(sealed.slice(24)));
  expect(JSON.parse(text)).toEqual({format: 'ms-journal', version: 2});
});

test('a phone that migrated its database and one that read the old folder end equal', async () => {
  const folder = deviceAtOldFolder();
  const joined = await startServices(deviceBeside(folder));
  await joined.sync.turnOn({place: 'standIn', code: CODE});
  await joined.sync.now();
  setNow('2027-01-09T10:00:00+01:00');
  const updated = await startServices(await updatedDevice(folder));
  await addExample(updated, 'note');
  await syncAll([updated, joined]);
  const sent = await everythingIn(updated);
  const {records, deletions} = await everythingIn(joined);
  expect([records, deletions]).toEqual([{...sent.records, healthSample: []}, sent.deletions]);
});
