export const pdfReader = {
  /**
   * Opens a file from `sharing.chooseFile`, and gives `{pageCount, draw(index), close()}`, or null if it needs a
   * password. `draw` resolves to the page as a JPEG. Either rejects at what it cannot read.
   */
  open: async file => (await import('./systemRenderer')).open(file),
};
