import {useIsFocused, useNavigation} from '@react-navigation/native';
import {Button, useJournal, useWording} from '../controls';
import {draftKey} from '../journal/drafts';

export function LogSymptomButton() {
  const {t} = useWording();
  const navigation = useNavigation();
  // A draft is no change to the journal, so it is looked for whenever this screen comes back.
  const draft = useJournal(['symptomDraft', useIsFocused()], journal => journal.getLocal(draftKey('symptom')));
  return (
    <Button
      icon={draft ? 'pencil-outline' : 'human'}
      label={t(draft ? 'today.finishSymptom' : 'today.logSymptom')}
      onPress={() => navigation.navigate('SymptomEditor')}
      testID="today.logSymptom"
    />
  );
}
