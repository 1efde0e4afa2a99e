// Five invented days, entered through the screens of version 1.0 on two phones that sync. The files are the first
// phone's, on 5 January at 09:30. Never regenerate them.
import {readdirSync, readFileSync} from 'node:fs';
import {newDevice} from '../support';

const FOLDER = `${__dirname}/fixtures/version1`;
export const bytesOf = name => new Uint8Array(readFileSync(`${FOLDER}/${name}`));
const filesIn = folder => new Map(readdirSync(`${FOLDER}/${folder}`).map(name => [name, bytesOf(`${folder}/${name}`)]));

export const CODE = readFileSync(`${FOLDER}/code.txt`, 'utf8').trim();

export function deviceAtOldFolder() {
  const device = newDevice();
  device.cloudFolder.stored = filesIn('cloud');
  return device;
}

/** The first phone, just after the app was updated. */
export async function updatedDevice(device = newDevice()) {
  device.storage.writeFile(bytesOf('journal.sqlite'));
  device.files.stored = filesIn('files');
  device.healthStore.values = {};
  await device.settingsStore.write(readFileSync(`${FOLDER}/settings.json`, 'utf8'));
  return device;
}
