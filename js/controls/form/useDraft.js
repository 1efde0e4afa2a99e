import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useAsk} from '../confirm';
import {useServices, useWording} from '../services';

/**
 * Keeps `draft` (null while nothing is changed) in the database, and asks before the screen is left with one.
 * Gives a ref to set once the editor has saved or deleted its record, and may close without a question.
 */
export function useDraft(key, draft, onDiscard) {
  const {journal} = useServices();
  const navigation = useNavigation();
  const ask = useAsk();
  const {t} = useWording();
  const finished = useRef(false);
  const text = JSON.stringify(draft);
  const kept = useRef(text);

  useEffect(() => {
    if (finished.current || kept.current === text) return;
    kept.current = text;
    // If this fails, the form still holds the input, and Save will report the same fault.
    journal.setLocal(key, JSON.parse(text)).catch(() => {});
  }, [journal, key, text]);

  const askBeforeLeaving = useEffectEvent(async event => {
    if (finished.current || draft === null) return;
    event.preventDefault();
    const answer = await ask({
      title: t('editor.leaveTitle'),
      answers: [{value: 'discard', label: t('editor.discard'), look: 'danger'}],
      cancelLabel: t('editor.keepEditing'),
    });
    if (!answer) return;
    finished.current = true;
    await journal
      .setLocal(key, null)
      .then(onDiscard)
      .catch(() => {});
    navigation.dispatch(event.data.action);
  });
  useEffect(() => navigation.addListener('beforeRemove', event => askBeforeLeaving(event)), [navigation]);

  return finished;
}
