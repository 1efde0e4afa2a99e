import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useReducer, useState} from 'react';

const QUIET_MS = 150;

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

/** Calls `load` once no screen is waiting for the journal. */
export function useLoadedWhenQuiet(load) {
  const client = useQueryClient();
  useEffect(() => {
    let wasQuiet = false;
    const timer = setInterval(() => {
      if (wasQuiet) {
        clearInterval(timer);
        load?.().catch(() => {});
      }
      wasQuiet = client.isFetching() === 0;
    }, QUIET_MS);
    return () => clearInterval(timer);
  }, [client, load]);
}

/** Fetches a deferred sheet once what opens it is on show, so that it opens at once. */
export const usePreloaded = Deferred => useLoadedWhenQuiet(Deferred.preload);
