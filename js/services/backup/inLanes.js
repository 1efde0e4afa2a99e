// Most of a picture's time is spent waiting for storage, so a few are under way at once.
const LANES = 4;

/** Runs `work` on each item. After a failure it starts no more, and rejects only when those under way have ended. */
export async function inLanes(items, onProgress, work) {
  const waiting = [...items].reverse();
  const failures = [];
  let done = 0;
  async function lane() {
    while (waiting.length > 0 && failures.length === 0) {
      await work(waiting.pop()).catch(error => failures.push(error));
      onProgress(++done / items.length);
    }
  }
  await Promise.all(Array.from({length: LANES}, lane));
  if (failures.length > 0) throw failures[0];
}
