import {Column, Text, useJournal, useMinute, useWording} from '../controls';
import {currentMedications} from '../journal/doses/current';
import {isEmptyList, MedicationList} from './Partials/MedicationList';

/** What is being taken, read-only. The lock screen shows it, so it needs no navigation and holds no notes. */
export function CurrentMedications() {
  const {t} = useWording();
  const current = useJournal(['currentMedications', useMinute()], currentMedications);
  if (!current) return null;
  return (
    <Column testID="currentMedications">
      {isEmptyList(current) ? <Text tone="muted">{t('medication.noneCurrent')}</Text> : <MedicationList {...current} />}
      {current.earlier.length > 0 && (
        <>
          <Text role="heading" aria-level={3} bold tone="accent">
            {t('medication.earlier')}
          </Text>
          <MedicationList courses={current.earlier} />
        </>
      )}
    </Column>
  );
}
