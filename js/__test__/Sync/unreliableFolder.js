/**
 * One phone's view of a cloud folder whose files are in the Map `stored`. The `failsAt`-th call from now fails, a write
 * halfway through, and the files that `isLate` picks have not arrived yet.
 */
export function unreliableFolder(stored) {
  const isFailing = () => folder.failsAt-- === 0;
  function mayFail() {
    if (isFailing()) throw new Error('No connection');
  }
  const own = new Set();
  const folder = {
    failsAt: -1,
    isLate: () => false,
    async list() {
      mayFail();
      const files = Array.from(stored, ([name, bytes]) => ({name, size: bytes.length}));
      return files.filter(({name}, index) => own.has(name) || !folder.isLate(index));
    },
    read: async ({name}) => mayFail() ?? stored.get(name).slice(),
    remove: async ({name}) => mayFail() ?? stored.delete(name),
    async write(place, name, bytes) {
      const isCutOff = isFailing();
      own.add(name);
      stored.set(name, bytes.slice(0, isCutOff ? bytes.length >> 1 : undefined));
      if (isCutOff) throw new Error('No connection');
    },
  };
  return folder;
}
