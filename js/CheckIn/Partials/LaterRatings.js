import {useNavigation} from '@react-navigation/native';
import {Card, List, useWording} from '../../controls';

export function LaterRatings({ratings}) {
  const {t, format} = useWording();
  const navigation = useNavigation();
  if (ratings.length === 0) return null;
  return (
    <List>
      {ratings.map(({id, at, date, fatigue}) => (
        <Card
          key={id}
          icon="gauge"
          title={t('checkIn.fatigueIs', {value: fatigue})}
          detail={format.momentSeenFrom(at, date)}
          onPress={() => navigation.navigate('FatigueRatingEditor', {id})}
          testID="checkIn.later"
        />
      ))}
    </List>
  );
}
