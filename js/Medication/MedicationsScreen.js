import {Board, Button, RecordCard, Screen, useJournal, useToday, useWording} from '../controls';
import {readMedicationList} from '../journal/doses/current';
import {DoseHistoryButton} from './Partials/DoseHistoryButton';
import {AddMedicationButton, NoMedications} from './Partials/NoMedications';
import {ReminderNotice} from './ReminderNotice';

export function MedicationsScreen({navigation}) {
  const {t} = useWording();
  const day = useToday();
  const list = useJournal(['medicationList', day], journal => readMedicationList(journal, day));
  if (!list) return <Screen isTab title={t('medication.title')} />;

  const {current, past} = list;
  const hasMedications = current.medications.length + past.medications.length > 0;
  const isEmpty = !hasMedications && current.courses.length + past.courses.length === 0;
  const board = (title, {medications, courses}) =>
    medications.length + courses.length > 0 && (
      <Board title={title}>
        {medications.map(record => (
          <RecordCard
            key={record.id}
            kind="medication"
            record={record}
            icon="pill"
            onPress={() => navigation.navigate('MedicationEditor', {id: record.id})}
            testID="medication.row"
          />
        ))}
        {courses.map(record => (
          <RecordCard
            key={record.id}
            kind="therapyCourse"
            record={record}
            onPress={() => navigation.navigate('CourseEditor', {id: record.id})}
            testID="course.row"
          />
        ))}
      </Board>
    );

  return (
    <Screen isTab title={t('medication.title')} footer={!isEmpty && <AddMedicationButton />}>
      {current.medications.some(medication => medication.remindersOn) && <ReminderNotice />}
      {isEmpty && <NoMedications />}
      {board(t('medication.current'), current)}
      {hasMedications && <DoseHistoryButton testID="medication.history" />}
      <Button
        look="secondary"
        icon="iv-bag"
        label={t('course.add')}
        onPress={() => navigation.navigate('CourseEditor')}
        testID="course.add"
      />
      {board(t('medication.past'), past)}
    </Screen>
  );
}
