import {Board, List, RecordCard, useWording} from '../controls';
import {ListScreen} from '../controls/ListScreen';
import {useDoctors} from './useDoctors';

export function DoctorsScreen({navigation}) {
  const {t} = useWording();
  const doctors = useDoctors();
  return (
    <ListScreen
      kind="doctor"
      title={t('more.doctors')}
      icon="doctor"
      editor="DoctorEditor"
      isEmpty={doctors?.length === 0}>
      {doctors && (
        <Board>
          <List>
            {doctors.map(doctor => (
              <RecordCard
                key={doctor.id}
                kind="doctor"
                record={doctor}
                icon="doctor"
                onPress={() => navigation.navigate('DoctorEditor', {id: doctor.id})}
                testID="doctor.row"
              />
            ))}
          </List>
        </Board>
      )}
    </ListScreen>
  );
}
