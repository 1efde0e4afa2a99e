import {useNavigation} from '@react-navigation/native';
import {Board, RecordCard, useJournal, useMinute, useWording} from '../controls';
import {nextAppointment} from '../journal/visits';

export function NextAppointmentCard() {
  const {t} = useWording();
  const navigation = useNavigation();
  const next = useJournal(['nextAppointment', useMinute()], nextAppointment);
  if (!next) return null;
  return (
    <Board title={t('appointment.next')}>
      <RecordCard
        dated
        kind="appointment"
        {...next}
        onPress={() => navigation.navigate('AppointmentEditor', {id: next.record.id})}
        testID="today.nextAppointment"
      />
    </Board>
  );
}
