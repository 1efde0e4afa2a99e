import {createQueue} from '../utilities/queue';

/** "Delete all data". One write to the settings decides it; every later step can be repeated until all are done. */
export function createEraser(services) {
  const {device, journal, settings} = services;
  const enqueue = createQueue();

  async function erase() {
    await services.sync.turnOff();
    await journal.whileClosed(() => device.storage.erase());
    // After the database, so that nothing is left to plan a reminder from.
    await services.reminders.cancelAll();
    await device.files.clear();
    await services.lock.forget();
    await settings.reset();
  }

  return {
    /** From here on the journal counts as deleted, and nothing syncs or imports any more. */
    begin: () => settings.set({erasing: true, syncOn: false, healthOn: false}),
    /** Finishes what `begin` has decided, in this launch or a later one. Resolves to whether there was anything to do. */
    resume: () =>
      enqueue(async () => {
        if (!settings.get().erasing) return false;
        await erase().catch(cause => {
          throw Object.assign(new Error('Not everything is deleted yet', {cause}), {code: 'eraseUnfinished'});
        });
        return true;
      }),
  };
}
