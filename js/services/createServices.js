import {createJournal} from '../journal/journal';
import {createSignal} from '../utilities/signal';
import {createBackup} from './backup/backup';
import {createCalendar} from './calendar';
import {createEraser} from './eraser';
import {createHealth} from './health';
import {createLanguage} from './language';
import {createLock} from './lock';
import {createPictures} from './pictures';
import {createReminders} from './reminders';
import {createSettings} from './settings';
import {createSync} from './sync/sync';

/** Calls share one run of `job`. After a failure, the next call tries again. */
function untilItSucceeds(job) {
  let run = null;
  return () =>
    (run ??= job().catch(error => {
      run = null;
      throw error;
    }));
}

/** Joins the journal and a device's capabilities. Nothing here needs a screen. */
export function createServices(device) {
  const journal = createJournal(device);
  const settings = createSettings(device.settingsStore);
  const language = createLanguage({device, settings});
  // The screen that reports unreadable settings needs a language too.
  const prepare = untilItSucceeds(() => settings.load().finally(language.apply));
  const start = untilItSucceeds(async () => {
    const opening = journal.open();
    // Awaited below, unless the journal is to be deleted anyway.
    opening.catch(() => {});
    await prepare();
    await ((await services.eraser.resume()) ? journal.open() : opening);
  });

  const services = {
    device,
    journal,
    settings,
    language,
    /** The app came to the front, or left it. */
    opened: createSignal(),
    left: createSignal(),
    /** Resolves when settings and language are ready, which is enough to draw a screen. */
    prepare,
    /** Resolves when the journal is open too. */
    start,
  };
  services.pictures = createPictures(services);
  services.reminders = createReminders(services);
  services.lock = createLock(services);
  services.backup = createBackup(services);
  services.sync = createSync(services);
  services.health = createHealth(services);
  services.calendar = createCalendar(services);
  services.eraser = createEraser(services);
  return services;
}
