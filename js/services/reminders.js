import {recordDose} from '../journal/doses/recording';
import {createQueue} from '../utilities/queue';
import {createSignal} from '../utilities/signal';

const REMINDED_KINDS = ['medication', 'medicationPlan', 'doseEvent', 'checkIn'];

/** Keeps the phone's reminders up to date, and hears "Taken" and "Later" on a notification. */
export function createReminders(services) {
  const {journal, settings, language} = services;
  const scheduler = services.device.reminderScheduler;
  const enqueue = createQueue();
  const changes = createSignal();
  let state = null;
  let setUntil = null;
  let waiting = null;

  async function run({anew}) {
    const permission = await scheduler.permission();
    if (permission === 'unavailable') return permission;
    const [{setReminders}] = await Promise.all([import('./reminderSetting'), language.apply()]);
    setUntil = await setReminders({journal, scheduler, settings: settings.get(), wording: language.wording(), anew});
    return permission;
  }

  /** Calls that come while one is waiting share its run. */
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

  async function later(reminder) {
    const {remindLater} = await import('./reminderSetting');
    if (await remindLater(services, scheduler, reminder)) await refresh();
  }

  // A press may wake an app that was started before a journey.
  const onWaking = act => reminder => {
    services.device.followTimeZone();
    return act(reminder);
  };

  scheduler.onActions({taken: onWaking(take), later: onWaking(later)});
  services.opened.subscribe(() => refresh({anew: true}));
  journal.subscribe(({kinds}) => REMINDED_KINDS.some(kind => kinds.has(kind)) && refresh());
  // Not awaited: a setting is saved without waiting for the reminders.
  const refreshBehind = () => void refresh().catch(() => {});
  language.i18n.on('languageChanged', () => state && refreshBehind());

  return {
    refresh,
    /** The scheduler's permission, 'failed', or null before the first run. */
    state: () => state,
    /** The day or moment up to which the reminders are set, or null. */
    setUntil: () => setUntil,
    subscribe: changes.subscribe,
    async requestPermission() {
      // If the question cannot be put, the state that follows says that reminders are not allowed.
      await scheduler.requestPermission().catch(() => {});
      await refresh();
    },
    /** Saves settings on which the reminders depend. */
    async configure(changed) {
      await settings.set(changed);
      refreshBehind();
    },
    openSettings: () => scheduler.openSettings(),
    cancelAll: () => enqueue(() => scheduler.cancelAll()),
  };
}
