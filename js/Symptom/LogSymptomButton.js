import {useNavigation} from '@react-navigation/native';
import {Button, useJournal, useWording} from '../controls';
import {draftKey} from '../journal/drafts';

export function LogSymptomButton() {
  const {t} = useWording();
  const navigation = useNavigation();
  const draft = useJournal(['symptomDraft'], journal => journal.getLocal(draftKey('symptom')));
  return (
    <Button
      icon={draft ? 'pencil-outline' : 'human'}
      label={t(draft ? 'today.finishSymptom' : 'today.logSymptom')}
      onPress={() => navigation.navigate('SymptomEditor')}
      testID="today.logSymptom"
    />
  );
}
