/** Export and restore, loaded when first used. Each `onProgress` gets a number from 0 to 1. */
export function createBackup(services) {
  // A restore waits for the launch's tidying, but must not start it: on the recovery screen, where it has not run, it
  // would clear away the copy of the chosen file.
  let tidying = null;
  services.opened.subscribe(() => void (tidying = services.pictures.tidy()));

  return {
    exportAll: async (onProgress = () => {}) => (await import('./exporting')).exportJournal(services, onProgress),
    check: async (source, onProgress = () => {}) => (await import('./restoring')).checkFile(source, onProgress),
    async restore(checked, onProgress = () => {}) {
      await tidying;
      return (await import('./restoring')).restoreFile(services, checked, onProgress);
    },
  };
}
