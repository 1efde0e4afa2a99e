/** Views of `size` bytes each, and at least one. */
export const slicesOf = (bytes, size) =>
  Array.from({length: Math.ceil(bytes.length / size) || 1}, (_, at) => bytes.subarray(at * size, (at + 1) * size));
