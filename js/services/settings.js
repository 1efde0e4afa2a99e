import {createQueue} from '../utilities/queue';
import {createSignal} from '../utilities/signal';

const DEFAULTS = {
  noticeAcceptedAt: null,
  welcomed: false,
  // Null follows the device.
  language: null,
  lockOn: false,
  syncOn: false,
  healthOn: false,
  calendarOn: false,
};

/** Small settings, kept outside the database so that they can be read before it is open. No health data. */
export function createSettings(store) {
  const changes = createSignal();
  const enqueue = createQueue();
  let current = DEFAULTS;
  let loadFailure = null;

  async function replace(next) {
    await store.write(JSON.stringify(next));
    current = next;
    loadFailure = null;
    await changes.emit(current);
  }

  return {
    async load() {
      try {
        current = {...DEFAULTS, ...JSON.parse(await store.read())};
        loadFailure = null;
      } catch (cause) {
        loadFailure = Object.assign(new Error('The settings cannot be read', {cause}), {code: 'settingsUnreadable'});
        throw loadFailure;
      }
    },
    get: () => current,
    // Writing defaults over settings that could not be read would turn the lock off. Only `reset` may.
    set: changed => enqueue(() => (loadFailure ? Promise.reject(loadFailure) : replace({...current, ...changed}))),
    reset: () => enqueue(() => replace(DEFAULTS)),
    subscribe: changes.subscribe,
  };
}
