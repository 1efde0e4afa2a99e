import {NextVisitBoard, TodaysVisitsBoard} from '../Appointment/VisitBoards';
import {SafetyLine} from '../Backup/SafetyLine';
import {CheckInBoard} from '../CheckIn/CheckInBoard';
import {Column, Row, Screen, useToday, useWording} from '../controls';
import {DailyExercisesBoard} from '../Exercise/DailyExercisesBoard';
import {TodayDosesBoard} from '../Medication/TodayDosesBoard';
import {LogAgainBoard} from '../Symptom/LogAgainBoard';
import {LogSymptomButton} from '../Symptom/LogSymptomButton';
import {OngoingBoard} from '../Symptom/OngoingBoard';
import {FirstSteps} from './Partials/FirstSteps';
import {QuickAddButton} from './Partials/QuickAddButton';
import {TopOnReturn} from './Partials/TopOnReturn';

export function TodayScreen({navigation}) {
  const {t, format} = useWording();
  const day = useToday();
  const footer = (
    <Row>
      <Column grow>
        <LogSymptomButton />
      </Column>
      <QuickAddButton onChoose={route => navigation.navigate(route)} />
    </Row>
  );
  return (
    <Screen isTab title={t('tab.today')} subtitle={format.longDay(day)} footer={footer}>
      <TopOnReturn />
      <TodaysVisitsBoard />
      <CheckInBoard />
      <TodayDosesBoard />
      <OngoingBoard />
      <LogAgainBoard />
      <DailyExercisesBoard />
      <NextVisitBoard />
      <FirstSteps />
      <SafetyLine />
    </Screen>
  );
}
