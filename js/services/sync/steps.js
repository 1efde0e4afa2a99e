import {readPairing} from './pairing';
import {pull} from './pulling';
import {push} from './pushing';
import {openVault} from './vault';

const STEPS = {pull, push};

/** Runs 'pull' or 'push', and resolves to what it found out. */
export async function runStep(services, step) {
  const {device, journal, settings} = services;
  const pairing = await readPairing(journal);
  // The database that held the code was set aside.
  if (!pairing) return settings.set({syncOn: false});
  return STEPS[step](services, {pairing, vault: openVault(device, pairing), isOn: () => settings.get().syncOn});
}
