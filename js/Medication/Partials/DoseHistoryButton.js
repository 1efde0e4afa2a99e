import {useNavigation} from '@react-navigation/native';
import {Button, useWording} from '../../controls';

export function DoseHistoryButton({medicationId, testID}) {
  const {t} = useWording();
  const navigation = useNavigation();
  return (
    <Button
      look="secondary"
      icon="history"
      label={t('dose.history')}
      onPress={() => navigation.navigate('DoseHistory', {medicationId})}
      testID={testID}
    />
  );
}
