import {dayOf, now} from '../../utilities/moments';
import {createQueue} from '../../utilities/queue';
import {createSignal} from '../../utilities/signal';

const UNKNOWN = {state: 'idle', reason: null};

/** Sync through the user's own cloud folder. All but this file is loaded only once sync is used. */
export function createSync(services) {
  const {journal, settings} = services;
  const enqueue = createQueue();
  const changes = createSignal();
  let status = UNKNOWN;
  let stopper = new AbortController();

  function report(changed) {
    status = {...status, ...changed};
    changes.emit();
  }

  /** For Today's line. Every screen hears of a changed setting, so it is written once a day at most. */
  async function noteOutcome(name) {
    const {syncOn, syncedAt, syncPausedAt} = settings.get();
    if (!syncOn) return;
    if (status.reason) return syncPausedAt ?? settings.set({syncPausedAt: now()});
    const isNoted = !syncPausedAt && syncedAt && dayOf(syncedAt) === dayOf(now());
    if (name === 'now' && !isNoted) await settings.set({syncedAt: now(), syncPausedAt: null});
  }

  /** Resolves to the status, and never rejects: a failure pauses sync until the next run. */
  const run = name =>
    enqueue(async () => {
      if (!settings.get().syncOn) return status;
      report({state: 'running'});
      try {
        const {runSteps} = await import('./steps');
        const hasCode = await runSteps(services, name, {signal: stopper.signal, report});
        // The database that held the code was set aside.
        if (!hasCode) await settings.set({syncOn: false, syncLost: true});
        report({state: 'idle', reason: null});
      } catch (error) {
        report({state: 'paused', reason: error.reason ?? 'failed'});
      }
      await noteOutcome(name).catch(() => {});
      return status;
    });

  /** Ends the run that is under way, without waiting for the cloud. */
  function interrupt() {
    stopper.abort();
    return enqueue(() => void (stopper = new AbortController()));
  }

  const sync = {
    /** `{state, reason}`, where the state is 'idle', 'running' or 'paused', with what the last push and pull found. */
    status: () => status,
    subscribe: changes.subscribe,
    push: () => run('push'),
    pull: () => run('pull'),
    now: () => run('now'),
    interrupt,
    code: async () => (await (await import('./pairing')).readPairing(journal))?.code ?? null,

    /** `place` is what the cloud folder's `choose` gave. `code` is another phone's. Rejects with a `reason`. */
    async turnOn({place, code}) {
      await enqueue(async () => (await import('./pairing')).pair(services, {place, code}, stopper.signal));
      status = UNKNOWN;
      await settings.set({syncOn: true, syncLost: false, syncPausedAt: null});
      sync.now();
    },

    /** Resolves once nothing is being synced any more. The files in the folder stay. */
    async turnOff() {
      await settings.set({syncOn: false});
      await interrupt();
    },
  };
  services.opened.subscribe(sync.now);
  // A phone gives an app that has been left only a few seconds, so they go to this phone's own entries.
  services.left.subscribe(sync.push);
  return sync;
}
