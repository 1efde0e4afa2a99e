import {Board, Button, Screen, useJournal, useMinute, useWording} from '../controls';
import {currentMedications, pastMedications} from '../journal/doses/current';
import {hasTimes} from '../journal/doses/scheduleTypes';
import {DoseHistoryButton} from './Partials/DoseHistoryButton';
import {isEmptyList, MedicationList} from './Partials/MedicationList';
import {AddMedicationButton, NoMedications} from './Partials/NoMedications';
import {ReminderNotice, RemindersSetUntil} from './ReminderNotice';

async function readLists(journal) {
  const [{earlier, ...current}, past] = await Promise.all([currentMedications(journal), pastMedications(journal)]);
  const courses = past.courses.filter(course => !earlier.some(({id}) => id === course.id));
  return {current, earlier: {courses: earlier}, past: {...past, courses}};
}

export function MedicationsScreen({navigation}) {
  const {t} = useWording();
  const lists = useJournal(['medicationLists', useMinute()], readLists);
  if (!lists) return <Screen isTab title={t('medication.title')} />;

  const isEmpty = Object.values(lists).every(isEmptyList);
  const hasMedications = lists.current.medications.length + lists.past.medications.length > 0;
  const reminded = lists.current.medications.filter(({remindersOn, holding}) => remindersOn && holding.some(hasTimes));
  const board = name =>
    !isEmptyList(lists[name]) && (
      <Board title={t(`medication.${name}`)} testID={`medications.${name}`}>
        <MedicationList {...lists[name]} navigation={navigation} isShort={name === 'past'} />
      </Board>
    );

  return (
    <Screen
      // Saving one with reminders shows the page from its top again, where it says if they cannot come.
      key={reminded.map(({updatedAt}) => updatedAt).join()}
      isTab
      title={t('medication.title')}
      footer={!isEmpty && <AddMedicationButton />}>
      {reminded.length > 0 && <ReminderNotice />}
      {isEmpty && <NoMedications />}
      {board('current')}
      {reminded.length > 0 && <RemindersSetUntil />}
      {hasMedications && <DoseHistoryButton testID="medication.history" />}
      <Button
        look="secondary"
        icon="iv-bag"
        label={t('course.add')}
        onPress={() => navigation.navigate('CourseEditor')}
        testID="course.add"
      />
      {board('earlier')}
      {board('past')}
    </Screen>
  );
}
