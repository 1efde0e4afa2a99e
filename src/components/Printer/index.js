export const printer = {
  /**
   * Makes `<name>.pdf` of a whole HTML page and hands it to the share sheet. `paper` is `{width, height, margin}` in
   * points. The page names its pictures by `files.uri`. The libraries are loaded only now, since most launches never print.
   */
  print: async job => (await import('./sharePdf')).sharePdf(job),
};
