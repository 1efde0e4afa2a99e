import {useEffect, useReducer, useState} from 'react';
import {SCREENS} from './screens';

/**
 * A component whose module is loaded when it is first shown. React.lazy would do, but it holds its fallback for
 * 300 ms, however soon the module is there.
 */
export function deferred(load, exportName) {
  let Loaded = null;
  function Deferred(props) {
    const [, renderAgain] = useReducer(count => count + 1, 0);
    const [error, setError] = useState(null);
    const isMissing = !Loaded;
    useEffect(() => {
      if (isMissing) Deferred.preload().then(renderAgain, setError);
    }, [isMissing]);
    if (error) throw error;
    return Loaded && <Loaded {...props} />;
  }
  Deferred.preload = async () => {
    Loaded = (await load())[exportName];
  };
  return Deferred;
}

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
