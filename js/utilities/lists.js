/** A Map from each key to its items, both in the order in which they came. */
export function grouped(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const chunked = (items, size) =>
  Array.from({length: Math.ceil(items.length / size)}, (_, index) => items.slice(index * size, (index + 1) * size));

export const unique = items => [...new Set(items)];
export const toggled = (items, item) => (items.includes(item) ? items.filter(one => one !== item) : [...items, item]);
export const indexedBy = (items, keyOf) => new Map(items.map(item => [keyOf(item), item]));

/** For sorting numbers, and texts whose order must not depend on the language. */
export const compare = (one, other) => (one < other ? -1 : one > other ? 1 : 0);

export const idOf = ({id}) => id;
