import {Board, Button, Screen, Text, useWording} from '../controls';
import {DayOfDoses, useDayOfDoses} from './Partials/DayOfDoses';
import {DoseHistoryButton} from './Partials/DoseHistoryButton';
import {NoMedications} from './Partials/NoMedications';

export function QuickDoseScreen({navigation}) {
  const {t} = useWording();
  const day = useDayOfDoses();
  if (!day?.hasMedications) return <Screen title={t('dose.today')}>{day && <NoMedications />}</Screen>;
  const footer = (
    <Button
      look="secondary"
      icon="plus"
      label={t('dose.addExtra')}
      onPress={() => navigation.navigate('ExtraDoseEditor')}
      testID="dose.addExtra"
    />
  );
  return (
    <Screen title={t('dose.today')} footer={footer}>
      <Board>{day.isEmpty ? <Text centered>{t('dose.noneToday')}</Text> : <DayOfDoses day={day} inFull />}</Board>
      <Text tone="muted" centered>
        {t('dose.lateHint')}
      </Text>
      <DoseHistoryButton testID="dose.history" />
    </Screen>
  );
}
