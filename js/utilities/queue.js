/** Runs the jobs that it is given one after another. A job that fails does not stop the next. */
export function createQueue() {
  let last = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
