// The browser's Cache Storage is kept with the site's data, as the database is, and writes an entry whole or not at all.
const STORE = 'pictures';
const objectUrls = new Map();

const keyOf = name => `/${STORE}/${name}`;

async function blobOf(name) {
  const stored = await caches.match(keyOf(name), {cacheName: STORE});
  if (!stored) throw new Error('No such picture');
  return stored.blob();
}

function forgetUrl(name) {
  if (objectUrls.has(name)) URL.revokeObjectURL(objectUrls.get(name));
  objectUrls.delete(name);
}

export const files = {
  list: async () => (await (await caches.open(STORE)).keys()).map(({url}) => url.split('/').at(-1)),
  read: async name => new Uint8Array(await (await blobOf(name)).arrayBuffer()),

  async write(name, bytes) {
    await (await caches.open(STORE)).put(keyOf(name), new Response(new Blob([bytes], {type: 'image/jpeg'})));
    forgetUrl(name);
  },

  async remove(name) {
    await (await caches.open(STORE)).delete(keyOf(name));
    forgetUrl(name);
  },

  async uri(name) {
    const blob = await blobOf(name);
    if (!objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
    return objectUrls.get(name);
  },

  // Downloads and print jobs go straight from memory, so nothing is ever in transit.
  clearTransit: async () => {},

  async clear() {
    await caches.delete(STORE);
    [...objectUrls.keys()].forEach(forgetUrl);
  },
};
