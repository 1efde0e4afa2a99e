import {Board, useToday, useWording} from '../controls';
import {ListScreen} from '../controls/ListScreen';
import {useRecordCards} from '../controls/useRecordList';
import {addDays} from '../utilities/days';

export function AppointmentsScreen({navigation}) {
  const {t} = useWording();
  const day = useToday();
  const open = ({id}) => navigation.navigate('AppointmentEditor', {id});
  const coming = useRecordCards('appointment', {from: day}, open);
  const earlier = useRecordCards('appointment', {to: addDays(day, -1), newestFirst: true}, open);
  return (
    <ListScreen
      kind="appointment"
      title={t('more.appointments')}
      icon="calendar-clock"
      editor="AppointmentEditor"
      isEmpty={coming.count + earlier.count === 0}>
      {coming.count > 0 && <Board title={t('appointment.coming')}>{coming.cards}</Board>}
      {earlier.count > 0 && <Board title={t('appointment.earlier')}>{earlier.cards}</Board>}
    </ListScreen>
  );
}
