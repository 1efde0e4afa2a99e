// A phone's files are one full copy and the changes since. It never changes or removes another phone's.
import {concatBytes} from '@noble/hashes/utils.js';
import {strToU8} from 'fflate';
import {readContents} from '../../journal/exchange/contents';
import {FORMAT, VERSION} from '../../journal/exchange/format';
import {countUnsent, markSent, readUnsent} from '../../journal/unsent';
import {minutesBetween, now} from '../../utilities/moments';
import {createArchive} from '../backup/writeArchive';
import {readPairing, remember} from './pairing';
import {concernsPictures} from './pictures';
import {newestFirst, SIGNPOST} from './vault';

// The health store has its own sync, and its values may not be kept in a cloud.
const NOT_SYNCED = ['healthSample'];
// Beyond any of these, a full copy is written.
const MOST_CHANGES = 1000;
const MOST_FILES = 200;
const MOST_DAYS = 30;

const daysFromNow = moment => Math.abs(minutesBetween(moment, now())) / (24 * 60);
const ownFiles = async vault => (await vault.list()).files.filter(({isOwn}) => isOwn);

async function send({journal, vault}, type, {contents, through}) {
  const parts = [];
  const archive = createArchive(bytes => parts.push(bytes));
  await archive.addJournal(contents);
  await archive.end();

  const {lastNumber, written} = await readPairing(journal);
  // Used up before the write, which may succeed without this phone ever hearing of it.
  await remember(journal, {lastNumber: lastNumber + 1});
  const label = vault.labelOfNumber(lastNumber + 1);
  await vault.write(type, label, concatBytes(...parts));
  await remember(journal, {
    sentAt: now(),
    ...(type === 'full' ? {written: [label], copiedAt: now()} : {written: [...written, label]}),
    ...(concernsPictures(contents) && {compared: null}),
  });
  await markSent(journal, through);
}

/** The copy before the last stays for a day, since the cloud may carry a removal sooner than the new copy. */
async function removeReplaced({journal, vault}) {
  const {written, copiedAt} = await readPairing(journal);
  const own = newestFirst(await ownFiles(vault));
  const last = own.findIndex(({label, isWhole}) => isWhole && label === written[0]);
  if (last < 0) return;
  const older = own.slice(last + 1);
  const spared = daysFromNow(copiedAt) < 1 ? older.findIndex(({type}) => type !== 'changes') + 1 : 0;
  for (const file of older.slice(spared)) await vault.remove(file);
}

async function sendFullCopy(session) {
  const {journal} = session;
  // Counted before the contents are read, so that a change in between is sent next time.
  const {through} = await countUnsent(journal, NOT_SYNCED);
  const contents = await readContents(journal, {without: NOT_SYNCED, allMarkers: true});
  await send(session, 'full', {contents, through});
  await removeReplaced(session);
}

/** Sends what the other phones have yet to hear of, or everything if one of this phone's files is lost. */
export async function push(session) {
  const {journal, vault} = session;
  // First, since these may be what fills the folder.
  for (const file of await ownFiles(vault)) if (!file.isWhole) await vault.remove(file);
  await removeReplaced(session);

  const inFolder = new Set((await ownFiles(vault)).map(({label}) => label));
  const {written} = await readPairing(journal);
  const {count} = await countUnsent(journal, NOT_SYNCED);
  const sendsChanges = written.length > 0 && count <= MOST_CHANGES;
  // Also ahead of a full copy, for which the app may not be given the time.
  if (sendsChanges && count > 0) await send(session, 'changes', await readUnsent(journal, NOT_SYNCED));
  if (!sendsChanges || !written.every(label => inFolder.has(label))) await sendFullCopy(session);
  if (!inFolder.has(SIGNPOST)) {
    await vault.write('copy', SIGNPOST, strToU8(JSON.stringify({format: FORMAT, version: VERSION})));
  }
  return {sentAt: (await readPairing(journal)).sentAt};
}

/** A new full copy keeps the folder small, and takes what was deleted out of the cloud. */
export async function renewCopy(session) {
  const {written, copiedAt} = await readPairing(session.journal);
  if (written.length > MOST_FILES || (copiedAt && daysFromNow(copiedAt) >= MOST_DAYS)) await sendFullCopy(session);
}
