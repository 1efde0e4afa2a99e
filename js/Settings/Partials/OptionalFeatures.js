import {CalendarToggle} from '../../Calendar/CalendarToggle';
import {HealthToggle} from '../../Health/HealthToggle';
import {LockToggle} from '../../Lock/LockToggle';
import {SyncToggle} from '../../Sync/SyncToggle';

export const OptionalFeatures = () => (
  <>
    <LockToggle />
    <SyncToggle />
    <HealthToggle />
    <CalendarToggle />
  </>
);
