import * as z from 'zod/mini';
import {LANGUAGES} from '../codes/languages';
import {clock, flag, flagOn, moment, optional, withDefault} from '../journal/fields';
import {createQueue} from '../utilities/queue';
import {createSignal} from '../utilities/signal';

const schema = z.looseObject({
  noticeAcceptedAt: optional(moment),
  welcomed: flag,
  // Null follows the device.
  language: optional(z.enum(Object.keys(LANGUAGES))),
  lockOn: flag,

  remindByDefault: flagOn,
  defaultDoseTime: withDefault(clock, '08:00'),
  fullNames: flag,
  checkInReminderOn: flag,
  checkInReminderTime: withDefault(clock, '19:00'),

  healthOn: flag,
  calendarOn: flag,
  syncOn: flag,
  // The app had to turn the feature off, and says so until the user has seen it.
  healthLost: flag,
  calendarLost: flag,
  syncLost: flag,
  syncedAt: optional(moment),
  syncPausedAt: optional(moment),
  copyPutOffAt: optional(moment),
  exportedAt: optional(moment),
  erasing: flag,
});
const DEFAULTS = schema.parse({});

/** Small settings, kept outside the database so that they can be read before it is open. No health data. */
export function createSettings(store) {
  const changes = createSignal();
  const enqueue = createQueue();
  let current = DEFAULTS;
  let loadFailure = null;

  async function replace(values) {
    const next = schema.parse(values);
    await store.write(JSON.stringify(next));
    current = next;
    loadFailure = null;
    await changes.emit(current);
  }

  return {
    async load() {
      try {
        current = schema.parse(JSON.parse(await store.read()) ?? {});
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
