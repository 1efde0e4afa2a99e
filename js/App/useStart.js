import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useProgress} from '../controls/useProgress';

const failureOf = work =>
  work.then(
    () => null,
    failure => failure,
  );

/** Starts the services. `error` is set if the settings or the journal cannot be opened, and `migrated` runs up to 1. */
export function useStart(services) {
  const [outcome, setOutcome] = useState({settled: false});
  const [migrated, setMigrated] = useProgress(1);
  const noteMigrated = useEffectEvent(setMigrated);
  useEffect(() => services.journal.onMigrating(fraction => noteMigrated(fraction)), [services]);
  const settle = useCallback(
    async error => {
      await services.lock.prepare(error);
      setOutcome({settled: true, error});
    },
    [services],
  );
  const retry = useCallback(async () => settle(await failureOf(services.start())), [services, settle]);

  useEffect(() => {
    async function begin() {
      const starting = failureOf(services.start());
      // Today is drawn while the journal opens. Its reads and writes wait their turn.
      const drawsEarly = !(await failureOf(services.prepare())) && !services.settings.get().erasing;
      if (drawsEarly) await settle(null);
      const error = await starting;
      if (error || !drawsEarly) await settle(error);
    }
    begin();
  }, [services, settle]);

  return {...outcome, migrated, retry};
}
