import {useJournal} from '../controls';
import {EmergencyCard} from '../Info/EmergencyCard';
import {EMERGENCY_INFO_ID} from '../journal/kinds/emergencyInfo';

/** The emergency card, for the lock screen: only if the user has asked for it there. */
export function LockedCard() {
  const card = useJournal(['lockedCard'], journal => journal.get('emergencyInfo', EMERGENCY_INFO_ID));
  return card?.showOnLockScreen ? <EmergencyCard /> : null;
}
