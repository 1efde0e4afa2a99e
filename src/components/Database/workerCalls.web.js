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

/** Runs one of the worker's commands. */
export const run = (command, ...values) =>
  new Promise((resolve, reject) => {
    waiting.set(++lastId, {resolve, reject});
    (worker ??= startWorker()).postMessage({id: lastId, command, values});
  });

// A page that the browser keeps for its Back button would go on holding the files.
addEventListener('pagehide', ({persisted}) => persisted && worker?.terminate());
addEventListener('pageshow', ({persisted}) => persisted && location.reload());

/** Resolves once the worker runs, and needs the page's thread no more. A failure shows when the journal is opened. */
export const startEarly = () => run('prepare').catch(() => {});
