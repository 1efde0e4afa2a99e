import {files} from '../Files';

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

async function writeInto(folder, name, bytes) {
  const file = await (await folder.getFileHandle(name, {create: true})).createWritable();
  await file.write(bytes);
  await file.close();
}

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

  /** Keeps a copy of the database and the pictures. The next `open` starts an empty journal. */
  async setAside() {
    const folder = await (await asideFolder()).getDirectoryHandle(String(Date.now()), {create: true});
    for (const [name, bytes] of await run('readFiles')) await writeInto(folder, name, bytes);
    const pictures = await folder.getDirectoryHandle('files', {create: true});
    for (const name of await files.list()) await writeInto(pictures, name, await files.read(name));
    await run('wipeFiles');
  },

  /** Removes the database and all that was set aside. */
  async erase() {
    await run('wipeFiles');
    const folder = await asideFolder();
    for (const name of await Array.fromAsync(folder.keys())) await folder.removeEntry(name, {recursive: true});
  },
};
