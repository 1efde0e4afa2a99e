import {unheldFiles} from '../journal/heldFiles';

const INHERITED = 'pictures.inherited';

/** Keeps the folder of pictures in step with the records and drafts that hold them. */
export function createPictures({device: {files}, journal, opened}) {
  let tidied = null;

  /** Deletes those of `names` that nothing holds. What fails now is left to the next launch. */
  async function release(names) {
    if (names.length === 0) return;
    const unheld = await unheldFiles(journal, names).catch(() => []);
    await Promise.allSettled(unheld.map(name => files.remove(name)));
  }

  async function sweep() {
    const names = await files.list();
    // Pictures that are older than this database may belong to one that was set aside for recovery, and are spared.
    const inherited = await journal.getLocal(INHERITED);
    if (inherited) await release(names.filter(name => !inherited.includes(name)));
    else await journal.setLocal(INHERITED, await unheldFiles(journal, names));
  }

  /** Clears what the last run left behind, once. Whatever writes pictures before their records waits for this. */
  const tidy = () => (tidied ??= Promise.allSettled([sweep(), files.clearTransit()]));

  journal.subscribe(({droppedFiles}) => release(droppedFiles));
  opened.subscribe(tidy);

  return {
    release,
    tidy,
    /** Stores a JPEG, and gives its name. */
    async add(bytes) {
      const name = `${journal.newId()}.jpg`;
      await tidy();
      await files.write(name, bytes);
      return name;
    },
  };
}
