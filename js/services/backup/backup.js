/** Export and restore, loaded when first used. Each `onProgress` gets a number from 0 to 1. */
export const createBackup = services => ({
  exportAll: async (onProgress = () => {}) => (await import('./exporting')).exportJournal(services, onProgress),
  check: async (source, onProgress = () => {}) => (await import('./restoring')).checkFile(source, onProgress),
  restore: async (checked, onProgress = () => {}) =>
    (await import('./restoring')).restoreFile(services, checked, onProgress),
});
