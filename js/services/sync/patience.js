const PATIENCE_MS = 30000;
// A poor mobile connection.
const BYTES_A_MS = 20;

/**
 * Gives `ask(call, bytes)`, which waits for a call to the cloud only so long, and no longer once `signal` aborts.
 * After one call that was given up, it makes no more.
 */
export function createPatience(signal) {
  const noAnswer = Object.assign(new Error('The cloud does not answer'), {reason: 'noAnswer'});
  let hasGivenUp = false;
  return async (call, bytes = 0) => {
    if (hasGivenUp || signal.aborted) throw noAnswer;
    let giveUp;
    const givenUp = new Promise((resolve, reject) => {
      giveUp = () => {
        hasGivenUp = true;
        reject(noAnswer);
      };
    });
    const timer = setTimeout(giveUp, PATIENCE_MS + bytes / BYTES_A_MS);
    signal.addEventListener('abort', giveUp);
    try {
      return await Promise.race([call(), givenUp]);
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', giveUp);
    }
  };
}
