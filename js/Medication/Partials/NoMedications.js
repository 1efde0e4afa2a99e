import {useNavigation} from '@react-navigation/native';
import {Button, EmptyState, useWording} from '../../controls';

export function AddMedicationButton() {
  const {t} = useWording();
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t('medication.add')}
      onPress={() => navigation.navigate('MedicationEditor')}
      testID="medication.add"
    />
  );
}

export function NoMedications() {
  const {t} = useWording();
  return (
    <EmptyState icon="pill" title={t('medication.empty')} text={t('medication.emptyHint')}>
      <AddMedicationButton />
    </EmptyState>
  );
}
