// SQLite on the browser's private file system, which only a worker may use.
// op-sqlite's own worker is not used: it deletes the stored files if it fails to start, and cannot try again.

// After a reload, the page before this one may hold the files a moment longer.
const PATIENCE_MS = 3000;
const RETRY_MS = 100;
const COPY = '/copy.sqlite';
const POOL = {name: 'journal', preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true};

// SQLite would print each statement that fails. The failure is thrown anyway.
self.sqlite3ApiConfig = {warn: () => {}, error: () => {}};
let isClaimed = false;
const databases = new Map();

const openElsewhere = () => Object.assign(new Error('Another tab has the journal open'), {code: 'openElsewhere'});

/** Only one tab can have the files open. The claim ends with this worker. */
const claim = () =>
  new Promise((resolve, reject) => {
    const holdForever = () => new Promise(() => resolve(true));
    navigator.locks
      .request(POOL.name, {signal: AbortSignal.timeout(PATIENCE_MS)}, holdForever)
      .catch(() => reject(openElsewhere()));
  });

/** Commands share one try of `start`. After a failure, the next one tries again. */
function shared(start) {
  let started = null;
  return () => {
    started ??= start();
    started.catch(() => (started = null));
    return started;
  };
}

const sqlite = shared(async () => (await import('@sqlite.org/sqlite-wasm')).default());

async function installPool(patience = PATIENCE_MS) {
  const loading = sqlite();
  isClaimed ||= await claim();
  try {
    return await (await loading).installOpfsSAHPoolVfs(POOL);
  } catch (error) {
    // A worker that is being ended lets go of its claim before its files.
    if (error.name !== 'NoModificationAllowedError') throw error;
    if (patience <= 0) throw openElsewhere();
    await new Promise(resolve => setTimeout(resolve, RETRY_MS));
    return installPool(patience - RETRY_MS);
  }
}

const filePool = shared(installPool);

/** The one in use comes first. The pool cannot rename, so a replacement keeps its longer name. */
const journalsIn = pool =>
  pool
    .getFileNames()
    .filter(path => path.endsWith('journal.sqlite'))
    .sort((one, other) => one.length - other.length);

/** Each database before its rollback file. */
const filesOf = (pool, paths) =>
  pool
    .getFileNames()
    .filter(file => paths.some(path => file.startsWith(path)))
    .sort();

const remove = (pool, paths) => filesOf(pool, paths).forEach(file => pool.unlink(file));
const withPool =
  command =>
  async (...values) =>
    command(await filePool(), ...values);

function open(pool, path) {
  databases.set(path, new pool.OpfsSAHPoolDb(path));
  return path;
}

const COMMANDS = {
  // Answered first, since the page waits for that.
  prepare: () => void setTimeout(() => filePool().catch(() => {})),
  open: withPool(pool => open(pool, journalsIn(pool)[0] ?? '/journal.sqlite')),
  openReplacement: withPool(pool => {
    const [inUse = '/journal.sqlite', ...abandoned] = journalsIn(pool);
    remove(pool, abandoned);
    return open(pool, inUse.replace('/', '/0'));
  }),
  openCopy: withPool((pool, bytes) => {
    remove(pool, [COPY]);
    pool.importDb(COPY, bytes);
    return open(pool, COPY);
  }),
  query: (path, sql, values) => databases.get(path).selectObjects(sql, values),
  close: withPool((pool, path) => {
    databases.get(path).close();
    if (path === COPY) remove(pool, [COPY]);
  }),
  readReplaced: withPool(pool =>
    filesOf(pool, journalsIn(pool).slice(0, -1)).map(path => [path.slice(1), pool.exportFile(path)]),
  ),
  removeReplaced: withPool(pool => remove(pool, journalsIn(pool).slice(0, -1))),
  wipeFiles: async () => void (await (await filePool()).wipeFiles()),
};

self.onmessage = async ({data: {id, command, values}}) => {
  try {
    self.postMessage({id, result: await COMMANDS[command](...values)});
  } catch ({message, code}) {
    self.postMessage({id, failure: {message, code}});
  }
};
