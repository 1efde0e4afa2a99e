import {Card, Column, RecordCard, Text, useJournal, useToday, useWording} from '../controls';
import {currentMedications} from '../journal/doses/current';
import {currentCourseInWords} from '../journal/kinds/therapyCourse';

/** Read-only cards of what is being taken today. The lock screen shows them, so they need no navigation and hold no notes. */
export function CurrentMedications() {
  const wording = useWording();
  const {t} = wording;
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
        <Card key={record.id} icon="iv-bag" {...currentCourseInWords(record, wording)} testID="medication.current" />
      ))}
    </Column>
  );
}
