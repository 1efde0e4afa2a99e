import {View} from 'react-native';
import {Board, Card, makeStyles, Text, useJournal, useWording} from '../controls';
import {CallButton} from '../controls/CallButton';
import {EMERGENCY_INFO_ID} from '../journal/kinds/emergencyInfo';
import {PROFILE_ID} from '../journal/kinds/profile';
import {CurrentMedications} from '../Medication/CurrentMedications';
import {joinFilled} from '../utilities/text';

const readCard = async journal => ({
  ...(await journal.get('emergencyInfo', EMERGENCY_INFO_ID)),
  name: (await journal.get('profile', PROFILE_ID))?.name,
});

/** Read-only, and needs no navigation, so that the lock screen can show it. */
export function EmergencyCard() {
  const styles = useStyles();
  const {t} = useWording();
  const card = useJournal(['emergencyCard'], readCard);
  if (!card) return null;

  // An empty field says so, or a helper could take it to mean "no allergies".
  const fact = (code, icon, text) => (
    <Card
      icon={icon}
      title={t(`emergency.${code}`)}
      {...(text?.trim() ? {text} : {detail: t('emergency.notEntered')})}
      testID={`emergencyCard.${code}`}
    />
  );
  return (
    <View style={styles.boards} testID="emergencyCard">
      <Board title={card.name || undefined}>
        <Text centered>{t('emergency.callFirst')}</Text>
        {fact('diagnosis', 'medical-bag', card.diagnosisText)}
        {fact('allergies', 'alert-outline', card.allergies)}
        {fact('contact', 'account-heart-outline', joinFilled([card.contactName, card.contactPhone], '\n'))}
        {card.contactPhone ? (
          <CallButton name={card.contactName} phone={card.contactPhone} testID="emergencyCard.call" />
        ) : null}
      </Board>
      <Board title={t('emergency.medications')}>
        <CurrentMedications />
      </Board>
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({boards: {gap: space.l}}));
