import {useNavigation} from '@react-navigation/native';
import {useAsk, useServices, useWording} from '../../controls';
import {draftKey} from '../../journal/drafts';

/** Gives `open(params)`, which begins an update of this symptom. One that was left unsaved is offered first. */
export function useOpenUpdate(symptomId) {
  const {t, format} = useWording();
  const {journal} = useServices();
  const navigation = useNavigation();
  const ask = useAsk();
  const key = draftKey('symptomUpdate', symptomId);

  const askAbout = ({begunOn}) =>
    ask({
      title: t('symptom.leftOver.title'),
      text: begunOn && t('symptom.leftOver.begunOn', {day: format.day(begunOn)}),
      answers: [
        {value: 'new', label: t('symptom.leftOver.beginNew')},
        {value: 'resume', label: t('symptom.leftOver.resume'), look: 'secondary'},
      ],
    });

  return async params => {
    const draft = await journal.getLocal(key);
    const answer = draft && (await askAbout(draft));
    if (draft && !answer) return;
    if (answer === 'new') await journal.setLocal(key, null);
    navigation.navigate('SymptomUpdateEditor', {symptomId, ...params});
  };
}
