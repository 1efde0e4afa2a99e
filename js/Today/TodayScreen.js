import {NextAppointmentCard} from '../Appointment/NextAppointmentCard';
import {CheckInBoard} from '../CheckIn/CheckInBoard';
import {Column, Row, Screen, useJournal, useToday, useWording} from '../controls';
import {readOngoing} from '../journal/symptoms/courses';
import {readFrequent} from '../journal/symptoms/habits';
import {TodayDosesBoard} from '../Medication/TodayDosesBoard';
import {LogAgainBoard} from '../Symptom/LogAgainBoard';
import {LogSymptomButton} from '../Symptom/LogSymptomButton';
import {OngoingBoard} from '../Symptom/OngoingBoard';
import {QuickAddMenu} from './Partials/QuickAddMenu';

async function readSymptoms(journal) {
  const ongoing = await readOngoing(journal);
  return {ongoing, frequent: await readFrequent(journal, ongoing)};
}

function SymptomBoards() {
  const symptoms = useJournal(['todaySymptoms'], readSymptoms);
  return (
    symptoms && (
      <>
        <LogAgainBoard episodes={symptoms.frequent} />
        <OngoingBoard courses={symptoms.ongoing} />
      </>
    )
  );
}

export function TodayScreen({navigation}) {
  const {t, format} = useWording();
  const day = useToday();
  const footer = (
    <Row>
      <Column grow>
        <LogSymptomButton />
      </Column>
      <QuickAddMenu onChoose={route => navigation.navigate(route)} />
    </Row>
  );
  return (
    <Screen isTab title={t('tab.today')} subtitle={format.longDay(day)} footer={footer}>
      <CheckInBoard />
      <SymptomBoards />
      <TodayDosesBoard />
      <NextAppointmentCard />
    </Screen>
  );
}
