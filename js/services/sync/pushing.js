import {concatBytes} from '@noble/hashes/utils.js';
import {readContents, readFingerprint, readPictureNames} from '../../journal/exchange/contents';
import {now} from '../../utilities/moments';
import {createArchive} from '../backup/archive';
import {remember} from './pairing';

// The health store has its own sync, and its values may not be kept in a cloud.
const NOT_SYNCED = ['healthSample'];

async function packJournal(journal) {
  const parts = [];
  const archive = createArchive(bytes => parts.push(bytes));
  await archive.addJournal(await readContents(journal, NOT_SYNCED));
  await archive.end();
  return concatBytes(...parts);
}

/** Writes a new copy, unless the last one is still up to date and in the folder. Gives `{label, fingerprint, at}`. */
async function sendCopy({journal}, {vault, pairing: {sent}}, whole) {
  // Taken before the contents are, so that a change in between is sent next time.
  const fingerprint = await readFingerprint(journal, NOT_SYNCED);
  if (sent?.fingerprint === fingerprint && whole.some(({label}) => label === sent.label)) return sent;
  const fresh = {label: vault.newLabel(), fingerprint, at: now()};
  await vault.write('copy', fresh.label, await packJournal(journal));
  await remember(journal, {sent: fresh});
  return fresh;
}

/** Puts this phone's copy and pictures into the folder. It never changes or removes another phone's files. */
export async function push(services, session) {
  const {vault, isOn} = session;
  const {files} = services.device;
  const listed = await vault.list();
  const isWhole = file => file.fitsCode && !file.isCutOff;
  const whole = listed.filter(isWhole);
  // First, since they may be what fills the folder.
  for (const file of listed) if (file.isOwn && !isWhole(file)) await vault.remove(file);

  const sent = await sendCopy(services, session, whole);
  const pictures = new Map(
    Array.from(await readPictureNames(services.journal), name => [vault.labelOfPicture(name), name]),
  );
  for (const file of whole)
    if (file.isOwn && file.label !== sent.label && !pictures.has(file.label)) await vault.remove(file);

  const inFolder = new Set(whole.map(({label}) => label));
  const onPhone = new Set(await files.list());
  for (const [label, name] of pictures) {
    if (isOn() && !inFolder.has(label) && onPhone.has(name))
      await vault.write('picture', label, await files.read(name));
  }
  return {sentAt: sent.at};
}
