import {Column, RecordCard, Text, useJournal, useToday, useWording} from '../controls';
import {currentMedications} from '../journal/doses/current';

/** Read-only cards of what is being taken today. It needs no navigation. */
export function CurrentMedications() {
  const {t} = useWording();
  const day = useToday();
  const current = useJournal(['currentMedications', day], journal => currentMedications(journal, day));
  if (!current) return null;
  const {medications, courses} = current;
  if (medications.length + courses.length === 0) return <Text tone="muted">{t('medication.noneCurrent')}</Text>;
  return (
    <Column>
      {medications.map(record => (
        <RecordCard key={record.id} kind="medication" record={record} icon="pill" testID="medication.current" />
      ))}
      {courses.map(record => (
        <RecordCard key={record.id} kind="therapyCourse" record={record} testID="medication.current" />
      ))}
    </Column>
  );
}
