import {recordDose} from '../journal/doses/recording';
import {createQueue} from '../utilities/queue';
import {createSignal} from '../utilities/signal';

/** The settings that belong to reminders, with their defaults. */
export const reminderSettings = ({remindByDefault = true, defaultDoseTime = '08:00', fullNames = false}) => ({
  remindByDefault,
  defaultDoseTime,
  fullNames,
});

/** Keeps the stored doses and the phone's reminders up to date, and hears "Taken" on a notification. */
export function createReminders(services) {
  const {journal, settings, language} = services;
  const scheduler = services.device.reminderScheduler;
  const enqueue = createQueue();
  const changes = createSignal();
  let state = null;
  let waiting = null;

  async function run({anew}) {
    const {fillInDoses} = await import('../journal/doses/filling');
    // A full disk must not stop the reminders. Screens derive what is not stored, and the next run stores it.
    await journal.transaction(fillInDoses).catch(() => {});
    const permission = await scheduler.permission();
    if (permission === 'unavailable') return permission;
    const [{setReminders}] = await Promise.all([import('./reminderSetting'), language.apply()]);
    const {fullNames} = reminderSettings(settings.get());
    await setReminders({journal, scheduler, wording: language.wording(), fullNames, anew});
    return permission;
  }

  /** Calls that come while one is waiting share its run. What a run writes causes one more, which writes nothing. */
  async function refresh({anew = false} = {}) {
    // Outside the queue, because starting may finish a "Delete all", which waits for `cancelAll`.
    await services.start();
    waiting ??= {
      done: enqueue(async () => {
        const wishes = waiting;
        waiting = null;
        state = await run(wishes).catch(() => 'failed');
        await changes.emit();
      }),
    };
    waiting.anew ||= anew;
    await waiting.done;
  }

  async function take(reminder) {
    try {
      await services.start();
      await recordDose(journal, reminder, 'taken');
    } catch {
      const {t} = language.wording();
      return scheduler.showNow({title: t('reminder.failedTitle'), body: t('reminder.failedBody')});
    }
    // Awaited, since the system may suspend the app as soon as this returns.
    return refresh();
  }

  scheduler.onTaken(take);
  services.opened.subscribe(() => refresh({anew: true}));
  journal.subscribe(({kinds}) => (kinds.has('medication') || kinds.has('doseEvent')) && refresh());
  // Not awaited: a setting is saved without waiting for the reminders.
  const refreshBehind = () => void refresh().catch(() => {});
  language.i18n.on('languageChanged', () => state && refreshBehind());

  return {
    refresh,
    /** The scheduler's permission, 'failed', or null before the first run. */
    state: () => state,
    subscribe: changes.subscribe,
    async requestPermission() {
      // If the question cannot be put, the state that follows says that reminders are not allowed.
      await scheduler.requestPermission().catch(() => {});
      await refresh();
    },
    async showFullNames(fullNames) {
      await settings.set({fullNames});
      refreshBehind();
    },
    openSettings: () => scheduler.openSettings(),
    cancelAll: () => enqueue(() => scheduler.cancelAll()),
  };
}
