import {run} from './workerCalls.web';

const ASIDE = 'aside';

const asideFolder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle(ASIDE, {create: true});
const namesAside = async () => Array.fromAsync((await asideFolder()).keys());

const connectTo = path => ({
  query: (sql, values = []) => run('query', path, sql, values.length > 0 ? values : undefined),
  close: () => run('close', path),
});

export const storage = {
  async open() {
    const path = await run('open');
    // Otherwise the browser may clear the journal when disk space runs low. Not awaited: it may ask the user.
    navigator.storage.persist();
    return connectTo(path);
  },

  /** An empty database beside the one in use. `open` ignores it until `setAside`. */
  openReplacement: async () => connectTo(await run('openReplacement')),

  /** Copies the database out of its replacement's way, and leaves the pictures. */
  async setAside() {
    const folder = await asideFolder();
    const stamp = Date.now();
    for (const [name, bytes] of await run('readReplaced')) {
      const copy = await (await folder.getFileHandle(`${stamp}-${name}`, {create: true})).createWritable();
      await copy.write(bytes);
      await copy.close();
    }
    await run('removeReplaced');
  },

  listAside: async () => (await namesAside()).filter(name => name.endsWith('.sqlite')),
  async removeAside(database) {
    for (const name of await namesAside()) if (name.startsWith(database)) await (await asideFolder()).removeEntry(name);
  },
  async openAside(name) {
    const file = await (await (await asideFolder()).getFileHandle(name)).getFile();
    return connectTo(await run('openCopy', await file.arrayBuffer()));
  },

  /** Removes the database and all that was set aside. */
  async erase() {
    await run('wipeFiles');
    const {name} = await asideFolder();
    await (await navigator.storage.getDirectory()).removeEntry(name, {recursive: true});
  },
};
