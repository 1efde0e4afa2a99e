import {useSyncExternalStore} from 'react';
import {useServices} from '../controls';

/** The current value of the lock's `isOn`, `status`, `outcome` or `lockings`. */
export function useLock(reading) {
  const {lock} = useServices();
  return useSyncExternalStore(lock.subscribe, lock[reading]);
}
