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

/** Joins the journal and a device's capabilities. Nothing here needs a screen. */
export function createServices(device) {
  const journal = createJournal(device);
  const settings = createSettings(device.settingsStore);
  const language = createLanguage({device, settings});
  let started = null;

  async function load() {
    const opening = journal.open();
    // Awaited below: the screen that reports a journal which will not open needs its language first.
    opening.catch(() => {});
    await settings.load().finally(language.apply);
    await ((await services.eraser.resume()) ? journal.open() : opening);
  }

  const services = {
    device,
    journal,
    settings,
    language,
    /** The app came to the front, or left it. */
    opened: createSignal(),
    left: createSignal(),
    /** Resolves when settings, language and journal are ready. After a failure, the next call tries again. */
    start: () =>
      (started ??= load().catch(error => {
        started = null;
        throw error;
      })),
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
