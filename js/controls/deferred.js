import {useEffect, useReducer, useState} from 'react';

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

/** Fetches a deferred sheet once what opens it is on show, so that it opens at once. */
export function usePreloaded(Deferred) {
  useEffect(() => void Deferred.preload().catch(() => {}), [Deferred]);
}
