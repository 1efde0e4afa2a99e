import {useNavigation} from '@react-navigation/native';
import {useComingVisits} from '../../Appointment/VisitBoards';
import {Button, Column, makeStyles, Text, useJournal, useWording} from '../../controls';
import {useDailyExercises} from '../../Exercise/DailyExercisesBoard';

async function hasMedicationOrSymptom(journal) {
  const found = await Promise.all(['medication', 'symptom'].map(kind => journal.list(kind, {limit: 1})));
  return found.flat().length > 0;
}

/** Says what will appear on Today, for as long as the check-in is alone there. */
export function FirstSteps() {
  const styles = useStyles();
  const {t} = useWording();
  const navigation = useNavigation();
  const hasEither = useJournal(['hasMedicationOrSymptom'], hasMedicationOrSymptom);
  const visits = useComingVisits();
  const exercises = useDailyExercises();
  const isEmpty = hasEither === false && exercises?.length === 0 && visits?.todays.length === 0 && !visits.next;
  if (!isEmpty) return null;
  return (
    <Column style={styles.hint}>
      <Text tone="muted" centered testID="today.empty">
        {t('today.empty')}
      </Text>
      <Button
        compact
        look="secondary"
        icon="pill"
        label={t('medication.add')}
        onPress={() => navigation.navigate('MedicationEditor')}
        style={styles.add}
        testID="today.addMedication"
      />
    </Column>
  );
}

const useStyles = makeStyles(({space}) => ({
  hint: {gap: space.l, padding: space.l},
  add: {alignSelf: 'center'},
}));
