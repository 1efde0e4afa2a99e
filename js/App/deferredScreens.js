import {deferred} from '../controls';
import {SCREENS} from './screens';

export const DEFERRED_SCREENS = Object.entries(SCREENS).map(([name, {load, ...traits}]) => ({
  name,
  component: deferred(load, `${name}Screen`),
  ...traits,
}));

/** One at a time, those that are a tap away from Today first. */
export async function preloadScreens() {
  const screens = [...DEFERRED_SCREENS].sort((one, other) => Boolean(other.nearToday) - Boolean(one.nearToday));
  for (const {component} of screens) await component.preload().catch(() => {});
}
