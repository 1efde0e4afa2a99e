import {readPairing} from './pairing';
import {exchangePictures} from './pictures';
import {pull} from './pulling';
import {push, renewCopy} from './pushing';
import {openVault} from './vault';

const RUNS = {
  push: [push, exchangePictures],
  pull: [pull, exchangePictures],
  // This phone's changes go out before a merge can overrule them. What the merge makes of both follows.
  now: [push, pull, push, renewCopy, exchangePictures],
};

/** Hands `report` what each step finds. Resolves to false if the database holds no code. */
export async function runSteps({device, journal, pictures}, run, {signal, report}) {
  const pairing = await readPairing(journal);
  if (!pairing) return false;
  const session = {device, journal, pictures, vault: openVault(device, pairing, signal)};
  // A step that fails does not stop the others: a folder that is full can still be read.
  const failures = new Map();
  for (const step of RUNS[run]) {
    if (!failures.has(step) && !signal.aborted) await step(session).then(report, error => failures.set(step, error));
  }
  if (failures.size > 0) throw [...failures.values()][0];
  return true;
}
