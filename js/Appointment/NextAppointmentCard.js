import {useNavigation} from '@react-navigation/native';
import {Board, useJournal, useMinute, useWording} from '../controls';
import {DatedCard} from '../controls/DatedCard';
import {nextAppointment} from '../journal/visits';

export function NextAppointmentCard() {
  const {t} = useWording();
  const navigation = useNavigation();
  const next = useJournal(['nextAppointment', useMinute()], nextAppointment);
  if (!next) return null;
  return (
    <Board title={t('appointment.next')}>
      <DatedCard
        kind="appointment"
        {...next}
        onPress={() => navigation.navigate('AppointmentEditor', {id: next.record.id})}
        testID="today.nextAppointment"
      />
    </Board>
  );
}
