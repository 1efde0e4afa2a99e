export const camera = {
  isAvailable: true,

  /**
   * Asks for permission. Gives the viewfinder, or null if the user refuses, and rejects if there is no camera.
   * The viewfinder takes `isActive`, `onStarted`, `onError`, `style`, and a `ref` whose `capture()` gives a JPEG.
   */
  open: async () => (await import('./viewfinder')).openViewfinder(),
};
