import {useNavigation} from '@react-navigation/native';
import {Card, useWording} from '../../controls';
import {spanInWords, typeInWords} from '../../journal/symptoms/wording';
import {capitalized} from '../../utilities/text';

/** Leads from an editor to the symptom's trail, or back to it. */
export function TrailLink({symptom}) {
  const wording = useWording();
  const navigation = useNavigation();
  return (
    <Card
      icon="chart-timeline-variant"
      title={wording.t('symptom.trailOf', {name: typeInWords(symptom.type, wording)})}
      detail={capitalized(spanInWords(symptom, wording))}
      // The editor goes, since what it shows may be changed or deleted there.
      onPress={() => navigation.popTo('SymptomTrail', {id: symptom.id})}
      testID="symptom.trail"
    />
  );
}
