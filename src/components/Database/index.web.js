const ASIDE = 'aside';

const waiting = new Map();
let lastId = 0;
let worker = null;

function startWorker() {
  const started = new Worker(new URL('./worker.web.js', import.meta.url));
  started.onmessage = ({data: {id, result, failure}}) => {
    const {resolve, reject} = waiting.get(id);
    waiting.delete(id);
    if (failure) reject(Object.assign(new Error(), failure));
    else resolve(result);
  };
  started.onerror = () => {
    started.terminate();
    worker = null;
    for (const {reject} of waiting.values()) reject(new Error('SQLite could not be loaded'));
    waiting.clear();
  };
  return started;
}

const run = (command, ...values) =>
  new Promise((resolve, reject) => {
    waiting.set(++lastId, {resolve, reject});
    (worker ??= startWorker()).postMessage({id: lastId, command, values});
  });

const asideFolder = async () => (await navigator.storage.getDirectory()).getDirectoryHandle(ASIDE, {create: true});

export const storage = {
  async open() {
    await run('open');
    // Otherwise the browser may clear the journal when disk space runs low. Not awaited: it may ask the user.
    navigator.storage.persist();
    return {
      query: (sql, values = []) => run('query', sql, values.length > 0 ? values : undefined),
      close: () => run('close'),
    };
  },

  /** Copies the database out of the way, and leaves the pictures. The next `open` starts an empty one. */
  async setAside() {
    const folder = await asideFolder();
    const stamp = Date.now();
    for (const [name, bytes] of await run('readFiles')) {
      const copy = await (await folder.getFileHandle(`${stamp}-${name}`, {create: true})).createWritable();
      await copy.write(bytes);
      await copy.close();
    }
    await run('wipeFiles');
  },

  /** Removes the database and all that was set aside. */
  async erase() {
    await run('wipeFiles');
    const {name} = await asideFolder();
    await (await navigator.storage.getDirectory()).removeEntry(name, {recursive: true});
  },
};
