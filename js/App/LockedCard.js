import {Text, useJournal, useWording} from '../controls';
import {EmergencyCard} from '../Info/EmergencyCard';
import {EMERGENCY_INFO_ID} from '../journal/kinds/emergencyInfo';

/** The emergency card, for the lock screen: only if the user has asked for it there. */
export function LockedCard() {
  const {t} = useWording();
  const card = useJournal(['lockedCard'], journal => journal.get('emergencyInfo', EMERGENCY_INFO_ID));
  if (!card?.showOnLockScreen) return null;
  return (
    <>
      <Text role="heading" aria-level={2} size="title" tone="accent" centered>
        {t('codes.kind.emergencyInfo')}
      </Text>
      <EmergencyCard />
    </>
  );
}
