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

  async function replace(next) {
    await store.write(JSON.stringify(next));
    current = next;
    await changes.emit(current);
  }

  return {
    async load() {
      current = {...DEFAULTS, ...JSON.parse(await store.read())};
    },
    get: () => current,
    set: changed => enqueue(() => replace({...current, ...changed})),
    reset: () => enqueue(() => replace(DEFAULTS)),
    subscribe: changes.subscribe,
  };
}
