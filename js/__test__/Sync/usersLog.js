// What the users of several phones did, by the true time. It reads none of the journal's stamps.

/** `doubt` is how far the clocks are apart: of two writes closer than that, neither made in sight of the other, either may hold. */
export function createUsersLog(doubt) {
  const records = new Map();
  const isClearlyAfter = (later, earlier) => later.time - earlier.time > doubt;
  function entryOf(kind, id) {
    if (!records.has(id)) records.set(id, {kind, id, writes: [], deletions: [], restores: []});
    return records.get(id);
  }

  return {
    records,
    entryOf,
    /** Notes that `field` was given `value` on a phone that held `replaced`. Set `isUndone` on the result to take it back. */
    gave(kind, id, {field, value, replaced, time}) {
      const {writes} = entryOf(kind, id);
      const sources = writes.filter(write => write.field === field && write.value === replaced);
      const inSight = replaced && sources.length === 1 ? [sources[0], ...sources[0].inSight] : [];
      writes.push({field, value, time, inSight});
      return writes.at(-1);
    },

    /** True, false, or undefined where the users' acts leave it open. */
    shouldExist(id) {
      const {writes, deletions, restores} = records.get(id);
      const standing = writes.filter(({isUndone}) => !isUndone);
      if (standing.length === 0) return restores.length > 0 || deletions.length > 0 ? undefined : false;
      if (standing.some(write => deletions.every(deletion => isClearlyAfter(write, deletion)))) return true;
      const isLast = deletion => [...standing, ...restores].every(act => isClearlyAfter(deletion, act));
      return deletions.some(isLast) ? false : undefined;
    },

    /** The values that were given last, or undefined if a deletion may have taken them. */
    lastValues(id, field) {
      const {writes, deletions} = records.get(id);
      const standing = writes.filter(write => write.field === field && !write.isUndone);
      const last = standing.filter(
        one => !standing.some(other => other.inSight.includes(one) || isClearlyAfter(other, one)),
      );
      const isSafe = write => deletions.every(deletion => isClearlyAfter(write, deletion));
      return last.every(isSafe) ? last.map(({value}) => value) : undefined;
    },
  };
}
