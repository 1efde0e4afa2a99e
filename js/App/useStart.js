import {useCallback, useEffect, useState} from 'react';

/** Starts the services. `error` is set if the settings or the journal cannot be opened. */
export function useStart(services) {
  const [outcome, setOutcome] = useState({settled: false});
  const retry = useCallback(async () => {
    const error = await services.start().then(
      () => null,
      failure => failure,
    );
    await services.lock.prepare(error);
    setOutcome({settled: true, error});
  }, [services]);
  useEffect(() => void retry(), [retry]);
  return {...outcome, retry};
}
