import {newDevice, startServices} from '../support';

/** A device whose cloud folder holds the same files as `other`'s. */
export function deviceBeside(other) {
  const device = newDevice();
  device.cloudFolder.stored = other.cloudFolder.stored;
  return device;
}

/** The services of two phones that sync with each other. */
export async function twoPhones({first = newDevice(), second = deviceBeside(first), place = 'standIn'} = {}) {
  const [one, other] = [await startServices(first), await startServices(second)];
  await one.sync.turnOn({place});
  await one.sync.now();
  await other.sync.turnOn({place, code: await one.sync.code()});
  await other.sync.now();
  return [one, other];
}

/** Enough rounds for a change, and for what the other phone makes of it, to reach both. */
export async function syncAll(phones) {
  for (let round = 0; round < 3; round++) for (const {sync} of phones) await sync.now();
}

/** The files of this type in the phone's cloud folder. */
export const namesIn = ({device}, type) =>
  [...device.cloudFolder.stored.keys()].filter(name => name.includes(`-${type}-`));
