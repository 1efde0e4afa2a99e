// The browser reads a download from its address for a while after the click.
const KEEP_DOWNLOAD_MS = 10 * 60000;

function download(name, blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
}

const sourceOf = file => ({
  size: file.size,
  read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  // Nothing was copied, so there is nothing to remove.
  close: async () => {},
});

export const sharing = {
  async createFile(name) {
    // Unlike bytes, blobs can be moved out of memory by the browser.
    const parts = [];
    return {
      append: async bytes => void parts.push(new Blob([bytes])),
      async share(type) {
        download(name, new Blob(parts, {type}));
        return true;
      },
    };
  },

  chooseFile: (accept = '.zip,.json') =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {type: 'file', accept, hidden: true});
      function finish() {
        input.remove();
        resolve(input.files.length > 0 ? sourceOf(input.files[0]) : null);
      }
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      document.body.append(input);
      input.click();
    }),
};
