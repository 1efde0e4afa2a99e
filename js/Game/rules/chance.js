/** Draws for one puzzle of a round. The same seed and puzzle always give the same draws. */
export function chanceFor(seed, puzzle = 0) {
  let counter = seed ^ Math.imul(puzzle, 0x632be5ab);

  // SplitMix32, which gives unrelated draws for neighbouring seeds.
  function below(limit) {
    counter = (counter + 0x9e3779b9) | 0;
    const once = Math.imul(counter ^ (counter >>> 16), 0x21f0aaad);
    const twice = Math.imul(once ^ (once >>> 15), 0x735a2d97);
    return ((twice ^ (twice >>> 15)) >>> 0) % limit;
  }

  function shuffled(items) {
    const left = [...items];
    return items.map(() => left.splice(below(left.length), 1)[0]);
  }

  return {below, shuffled, pick: items => items[below(items.length)]};
}
