import {readPictureNames} from '../../journal/exchange/contents';
import {KINDS, kindsWhere} from '../../journal/kinds';
import {grouped} from '../../utilities/lists';
import {createPacer} from '../../utilities/pacing';
import {readPairing, remember} from './pairing';

/** Whether a record may gain or lose a picture by these contents. */
export const concernsPictures = ({records, deletions, undone}) =>
  kindsWhere(({files}, kind) => files && records[kind].length > 0).length > 0 ||
  [deletions, undone].some(markers => markers.some(({kind}) => KINDS[kind].files));

/** A number that changes when a picture comes, goes or is cut off. */
async function fingerprintOf(vault) {
  let sum = 0;
  for (const {label, isWhole} of (await vault.list()).pictures) sum += isWhole ? parseInt(label.slice(0, 8), 16) : 1;
  return sum;
}

async function readNamesByLabel({journal, vault}) {
  const names = new Map();
  const pace = createPacer();
  for (const name of await readPictureNames(journal)) {
    names.set(vault.labelOfPicture(name), name);
    await pace();
  }
  return names;
}

/** Resolves to whether one of the `copies` in the folder could be read. */
async function fetchPicture({device, vault}, name, copies = []) {
  let bytes = null;
  for (const file of copies) bytes ??= await vault.read(file);
  if (bytes) await device.files.write(name, bytes);
  return bytes !== null;
}

async function compareAll(session) {
  const {device, journal, vault, pictures} = session;
  const held = await readNamesByLabel(session);
  const listed = (await vault.list()).pictures;
  for (const file of listed) if (file.isOwn && !(file.isWhole && held.has(file.label))) await vault.remove(file);

  await pictures.tidy();
  const onPhone = new Set(await device.files.list());
  const byLabel = grouped(listed, ({label}) => label);
  const isInFolder = label => byLabel.get(label)?.some(({isWhole}) => isWhole);
  const missing = [];
  for (const [label, name] of held) {
    if (!onPhone.has(name) && !(await fetchPicture(session, name, byLabel.get(label)))) missing.push(label);
  }
  for (const [label, name] of held) {
    if (onPhone.has(name) && !isInFolder(label)) await vault.write('page', label, await device.files.read(name));
  }

  const isOnItsWay = (await vault.list()).pictures.some(({label}) => missing.includes(label));
  const compared = {
    folder: await fingerprintOf(vault),
    onPhone: (await device.files.list()).length,
    missing: missing.length,
  };
  await remember(journal, {compared: isOnItsWay ? null : compared});
  return compared;
}

async function stillHolds({device, vault}, compared) {
  if (compared?.folder !== (await fingerprintOf(vault))) return false;
  // A restore can bring a missing picture without changing its record.
  return compared.missing === 0 || compared.onPhone === (await device.files.list()).length;
}

/** Fetches the pictures that this phone lacks, sends those that the folder lacks, and removes its own needless ones. */
export async function exchangePictures(session) {
  const {compared} = await readPairing(session.journal);
  const {missing} = (await stillHolds(session, compared)) ? compared : await compareAll(session);
  return {missingPictures: missing};
}
