import {useState} from 'react';
import {Button, Labelled, MomentInput, Sheet, Text, useWording} from '../../controls';
import {readMoment, typedMoment} from '../../controls/form/typedMoment';
import {spanInWords, typeInWords} from '../../journal/symptoms/wording';
import {now} from '../../utilities/moments';
import {capitalized} from '../../utilities/text';

/** Asks when a symptom ended. `problemOf(endedAt)` says what is wrong with a time. */
export function EndedSheet({symptom, problemOf, onEnd, onClose}) {
  const wording = useWording();
  const {t} = wording;
  const [typed, setTyped] = useState(() => typedMoment(now()));
  const [problem, setProblem] = useState();

  async function save() {
    const {value: endedAt, problem: unreadable} = readMoment(typed);
    const found = unreadable ?? problemOf(endedAt);
    setProblem(found);
    if (!found) await onEnd(endedAt);
  }

  return (
    <Sheet
      title={t('symptom.whenEnded', {name: typeInWords(symptom.type, wording)})}
      onClose={onClose}
      testID="ended.sheet">
      <Text>{capitalized(spanInWords(symptom, wording))}</Text>
      <Labelled label={t('symptom.endLabel')} problem={problem} testID="ended.at">
        <MomentInput
          label={t('symptom.endLabel')}
          value={typed}
          onChange={setTyped}
          invalid={Boolean(problem)}
          testID="ended.at"
        />
      </Labelled>
      <Button label={t('symptom.endedThen')} onPress={save} testID="ended.save" />
    </Sheet>
  );
}
