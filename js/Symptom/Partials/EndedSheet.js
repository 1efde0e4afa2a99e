import {useState} from 'react';
import {Button, Labelled, MomentInput, Sheet, Text, useFeedback, useServices, useWording} from '../../controls';
import {readMoment, typedMoment} from '../../controls/form/typedMoment';
import {endingAt, timingProblems} from '../../journal/symptoms/timing';
import {spanInWords, typeInWords} from '../../journal/symptoms/wording';
import {saveWithUndo} from '../../journal/undo';
import {now} from '../../utilities/moments';
import {capitalized} from '../../utilities/text';

export function EndedSheet({trail: {symptom, observations}, onClose}) {
  const wording = useWording();
  const {t} = wording;
  const {journal} = useServices();
  const feedback = useFeedback();
  const [typed, setTyped] = useState(() => typedMoment(now()));
  const [problem, setProblem] = useState();
  const name = typeInWords(symptom.type, wording);

  async function end({value: endedAt, problem: unreadable}) {
    const timing = endedAt && endingAt(symptom.startedAt, endedAt);
    const found = unreadable ?? timingProblems(timing, observations.slice(1)).end;
    setProblem(found);
    if (found) return;
    const {undo} = await saveWithUndo(journal, 'symptom', {id: symptom.id, ...timing});
    feedback.say(t('symptom.savedEnd', {name}), {undo});
    onClose();
  }

  return (
    <Sheet title={t('symptom.whenEnded', {name})} onClose={onClose} testID="ended.sheet">
      <Text>{capitalized(spanInWords(symptom, wording))}</Text>
      <Button label={t('symptom.endedNow')} onPress={() => end({value: now()})} testID="ended.now" />
      <Labelled label={t('symptom.endedOther')} problem={problem} testID="ended.at">
        <MomentInput
          label={t('symptom.endLabel')}
          value={typed}
          onChange={setTyped}
          invalid={Boolean(problem)}
          testID="ended.at"
        />
      </Labelled>
      <Button
        look="secondary"
        label={t('symptom.endedThen')}
        onPress={() => end(readMoment(typed))}
        testID="ended.save"
      />
    </Sheet>
  );
}
