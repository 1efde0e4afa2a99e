// The ways out of a database that cannot be opened, and back into it.
import {draftKey} from '../../journal/drafts';
import {readContents} from '../../journal/exchange/contents';
import {pictureNamesIn} from '../../journal/exchange/format';
import {createJournal} from '../../journal/journal';
import {mergeInto} from '../../journal/merging/merge';
import {createSignal} from '../../utilities/signal';
import {createPictures} from '../pictures';
import {PAIRING_KEY} from '../sync/pairing';
import {restoreFile} from './restoring';

async function withJournal({newId}, open, work) {
  const journal = createJournal({storage: {open}, newId});
  await journal.open();
  return work(journal).finally(() => journal.whileClosed(() => {}));
}

/** Builds a new journal, from a checked file or empty. Only once it is whole is the old one set aside. */
export async function replaceJournal({device, journal, settings, sync}, checked, onProgress) {
  async function fill(replacement) {
    const pictures = createPictures({device, journal: replacement, opened: createSignal()});
    return checked && restoreFile({device, journal: replacement, pictures}, checked, onProgress);
  }

  await sync.interrupt();
  const outcome = await journal.whileClosed(async () => {
    const filled = await withJournal(device, device.storage.openReplacement, fill);
    await device.storage.setAside();
    return filled;
  });
  const stopsSync = settings.get().syncOn;
  // It finds its code gone, and turns itself off.
  await sync.now();
  return {...outcome, stopsSync};
}

async function readEverything(journal) {
  const contents = await readContents(journal);
  return {
    contents,
    locals: [...(await journal.listLocal(draftKey('*', '*'))), ...(await journal.listLocal(PAIRING_KEY))],
  };
}

/** Reads the first of the databases that were set aside that can be read whole. */
export async function checkAside({device}) {
  for (const name of await device.storage.listAside()) {
    const read = await withJournal(device, () => device.storage.openAside(name), readEverything).catch(() => null);
    if (!read) continue;
    const wanted = pictureNamesIn(read.contents);
    const names = (await device.files.list()).filter(picture => wanted.has(picture));
    return {...read, name, names, unknownLists: [], missingPictures: wanted.size - names.length};
  }
  throw new Error('No database that was set aside can be read');
}

/** Merges what `checkAside` gave, with its drafts and recovery code, and only then removes that database. */
export async function mergeAside({device, journal}, {name, contents, locals}, onProgress) {
  const outcome = await mergeInto(journal, contents, {onProgress});
  async function finish() {
    for (const [key, value] of locals) if (!(await journal.getLocal(key))) await journal.setLocal(key, value);
    await device.storage.removeAside(name);
  }
  // The entries are in. After a failure here the database stays, and is offered again.
  await finish().catch(() => {});
  return outcome;
}
