import {createQueue} from '../../utilities/queue';
import {createSignal} from '../../utilities/signal';

const UNKNOWN = {state: 'idle', reason: null};

/** Sync through the user's own cloud folder. All but this file is loaded only once sync is used. */
export function createSync(services) {
  const {journal, settings} = services;
  const enqueue = createQueue();
  const changes = createSignal();
  let status = UNKNOWN;

  function report(changed) {
    status = {...status, ...changed};
    changes.emit();
  }

  /** Resolves to the status, and never rejects: a failure pauses sync until the next run. */
  const run = (...steps) =>
    enqueue(async () => {
      if (!settings.get().syncOn) return status;
      report({state: 'running'});
      try {
        const {runStep} = await import('./steps');
        for (const step of steps) if (settings.get().syncOn) report(await runStep(services, step));
        report({state: 'idle', reason: null});
      } catch (error) {
        report({state: 'paused', reason: error.reason ?? 'failed'});
      }
      return status;
    });

  const sync = {
    /** `{state, reason}`, where the state is 'idle', 'running' or 'paused', with what the last push and pull found. */
    status: () => status,
    subscribe: changes.subscribe,
    push: () => run('push'),
    pull: () => run('pull'),
    now: () => run('pull', 'push'),
    code: async () => (await (await import('./pairing')).readPairing(journal))?.code ?? null,

    /** `place` is what the cloud folder's `choose` gave. `code` is another phone's. Rejects with a `reason`. */
    async turnOn({place, code}) {
      await enqueue(async () => (await import('./pairing')).pair(services, {place, code}));
      status = UNKNOWN;
      await settings.set({syncOn: true});
      sync.now();
    },

    /** Resolves once nothing is being synced any more. The files in the folder stay. */
    async turnOff() {
      await settings.set({syncOn: false});
      await enqueue(() => {});
    },
  };
  services.opened.subscribe(sync.now);
  // A phone gives an app that has been left only a few seconds, so they go to this phone's own entries.
  services.left.subscribe(sync.push);
  return sync;
}
