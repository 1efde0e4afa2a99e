import {Board, Button, Screen, Text, useJournal, useWording} from '../controls';
import {DoseCard} from './DoseCard';
import {DoseHistoryButton} from './Partials/DoseHistoryButton';
import {NoMedications} from './Partials/NoMedications';
import {useTodaysDoses} from './useTodaysDoses';

export function QuickDoseScreen({navigation}) {
  const {t} = useWording();
  const {day, doses} = useTodaysDoses();
  const medicationCount = useJournal(['medicationCount'], journal => journal.count('medication'));
  const footer = medicationCount > 0 && (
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
      {medicationCount === 0 && <NoMedications />}
      {medicationCount > 0 && doses && (
        <>
          <Board>
            {doses.length === 0 && <Text centered>{t('dose.noneToday')}</Text>}
            {doses.map(dose => (
              <DoseCard key={dose.id} dose={dose} day={day} />
            ))}
          </Board>
          <Text tone="muted" centered>
            {t('dose.lateHint')}
          </Text>
          <DoseHistoryButton testID="dose.history" />
        </>
      )}
    </Screen>
  );
}
