import {Button, Screen, useWording} from '../controls';
import {EmergencyCard} from './EmergencyCard';

export function EmergencyScreen({navigation}) {
  const {t} = useWording();
  const edit = (
    <Button
      icon="pencil-outline"
      label={t('emergency.edit')}
      onPress={() => navigation.navigate('EmergencyEditor')}
      testID="emergency.edit"
    />
  );
  return (
    <Screen title={t('codes.kind.emergencyInfo')} footer={edit}>
      <EmergencyCard />
    </Screen>
  );
}
