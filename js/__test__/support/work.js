// SQLite and the stand-ins answer within a turn of the event loop. So all work that is under way hangs on a timer
// that is due at once, by which React, the query cache and paced loops hand it on. This keeps count of those timers.
const AT_ONCE_MS = 20;

function watchTimers() {
  const {setTimeout, clearTimeout, setImmediate, clearImmediate} = globalThis;
  const pending = new Set();
  function counted(start, job) {
    const timer = start((...values) => {
      pending.delete(timer);
      job(...values);
    });
    pending.add(timer);
    return timer;
  }
  const uncounting = clear => timer => {
    pending.delete(timer);
    clear(timer);
  };
  Object.assign(globalThis, {
    setTimeout: (job, delay, ...values) =>
      delay > AT_ONCE_MS ? setTimeout(job, delay, ...values) : counted(run => setTimeout(run, delay, ...values), job),
    setImmediate: (job, ...values) => counted(run => setImmediate(run, ...values), job),
    clearTimeout: uncounting(clearTimeout),
    clearImmediate: uncounting(clearImmediate),
  });

  return async () => {
    let hadWork = pending.size > 0;
    await new Promise(resolve => setImmediate(resolve));
    hadWork ||= pending.size > 0;
    if (hadWork) await new Promise(resolve => setTimeout(resolve, 1));
    return hadWork;
  };
}

/** Lets what is due run, and resolves to whether there was any. The count outlives a test that loads the app anew. */
export const workEnded = (globalThis.workEnded ??= watchTimers());
