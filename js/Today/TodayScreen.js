import {NextAppointmentCard} from '../Appointment/NextAppointmentCard';
import {CheckInBoard} from '../CheckIn/CheckInBoard';
import {Button, Column, Row, Screen, useToday, useWording} from '../controls';
import {TodayDosesBoard} from '../Medication/TodayDosesBoard';
import {QuickAddMenu} from './Partials/QuickAddMenu';

export function TodayScreen({navigation}) {
  const {t, format} = useWording();
  const day = useToday();
  const footer = (
    <Row>
      <Column grow>
        <Button
          icon="human"
          label={t('today.logSymptom')}
          onPress={() => navigation.navigate('SymptomEditor')}
          testID="today.logSymptom"
        />
      </Column>
      <QuickAddMenu onChoose={route => navigation.navigate(route)} />
    </Row>
  );
  return (
    <Screen isTab title={t('tab.today')} subtitle={format.longDay(day)} footer={footer}>
      <CheckInBoard />
      <TodayDosesBoard />
      <NextAppointmentCard />
    </Screen>
  );
}
