const restoring = () => import('./restoring');
const recovering = () => import('./recovering');
const ignore = () => {};

/** Export, restore and recovery, loaded when first used. Each `onProgress` gets a number from 0 to 1. */
export function createBackup(services) {
  // A restore waits for the launch's tidying, but must not start it: on the recovery screen, where it has not run, it
  // would clear away the copy of the chosen file.
  let tidying = null;
  services.opened.subscribe(() => void (tidying = services.pictures.tidy()));

  return {
    exportAll: async (onProgress = ignore) => (await import('./exporting')).exportJournal(services, onProgress),
    check: async (source, onProgress = ignore) => (await restoring()).checkFile(source, onProgress),
    /** The deleted records that restoring brings back, as `{kind, record, parent}`. */
    returning: async checked => (await restoring()).listReturning(services.journal, checked),
    async restore(checked, onProgress = ignore) {
      await tidying;
      return (await restoring()).restoreFile(services, checked, onProgress);
    },
    /** In the place of a journal that cannot be read. With no `checked` file, the new one is empty. */
    async replace(checked, onProgress = ignore) {
      await tidying;
      return (await recovering()).replaceJournal(services, checked, onProgress);
    },
    checkAside: async () => (await recovering()).checkAside(services),
    mergeAside: async (checked, onProgress = ignore) => (await recovering()).mergeAside(services, checked, onProgress),
  };
}
