// SQLite on the browser's private file system, which only a worker may use.
// op-sqlite's own worker is not used: it deletes the stored files if it fails to start, and cannot try again.
import initSqlite from '@sqlite.org/sqlite-wasm';

// After a reload, the page before this one may hold the files a moment longer.
const PATIENCE_MS = 1500;
const POOL = {name: 'journal', preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true};

// SQLite would print each statement that fails. The failure is thrown anyway.
self.sqlite3ApiConfig = {warn: () => {}};
const loading = initSqlite();
let isClaimed = false;
let database;

/** Only one tab can have the files open. The claim ends with this worker. */
const claim = () =>
  new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve(true));
    navigator.locks
      .request(POOL.name, {signal: AbortSignal.timeout(PATIENCE_MS)}, holdForever)
      .catch(() => reject(Object.assign(new Error('Another tab has the journal open'), {code: 'openElsewhere'})));
  });

async function filePool() {
  isClaimed ||= await claim();
  return (await loading).installOpfsSAHPoolVfs(POOL);
}

const COMMANDS = {
  async open() {
    const {OpfsSAHPoolDb} = await filePool();
    database = new OpfsSAHPoolDb('/journal.sqlite');
  },
  query: (sql, values) => database.selectObjects(sql, values),
  close: () => database.close(),
  async readFiles() {
    const pool = await filePool();
    return pool.getFileNames().map(path => [path.slice(1), pool.exportFile(path)]);
  },
  wipeFiles: async () => void (await (await filePool()).wipeFiles()),
};

self.onmessage = async ({data: {id, command, values}}) => {
  try {
    self.postMessage({id, result: await COMMANDS[command](...values)});
  } catch ({message, code}) {
    self.postMessage({id, failure: {message, code}});
  }
};
