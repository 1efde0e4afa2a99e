import {useState} from 'react';
import {Button, Row, useServices, useToday, useWording} from '../../controls';
import {circumstancesInWords} from '../../journal/symptoms/circumstances';
import {sameAgain} from '../../journal/symptoms/rounds';
import {endingAt, timingProblems} from '../../journal/symptoms/timing';
import {lastRatingInWords, typeInWords} from '../../journal/symptoms/wording';
import {now} from '../../utilities/moments';
import {EndedSheet} from './EndedSheet';
import {useSaveRating, useUndoableWrite} from './quickSaving';
import {RatingSheet} from './RatingSheet';

/** All that can have changed about an ongoing symptom: its rating, its places, or that it is over. */
export function ChangedSheet({trail, circumstances, onOpenEditor, onClose}) {
  const wording = useWording();
  const {t} = wording;
  const today = useToday();
  const {symptom, last, observations} = trail;
  const save = useSaveRating(symptom.type);
  const write = useUndoableWrite();
  // One id for the sheet: two tiles touched at once still make one record.
  const [id] = useState(useServices().journal.newId);
  const [isNewOrWorse, setIsNewOrWorse] = useState(false);
  const [asksForEnd, setAsksForEnd] = useState(false);

  async function rate(intensity) {
    await save('symptomUpdate', {...sameAgain(trail, circumstances), id, intensity, isNewOrWorse});
    onClose();
  }
  function openEditor() {
    onClose();
    return onOpenEditor({isNewOrWorse, circumstances});
  }
  const endProblem = endedAt => timingProblems({...symptom, endedAt}, observations).end;
  async function end(endedAt) {
    if (endProblem(endedAt)) throw new Error(endProblem(endedAt));
    await write(t('symptom.savedEnd', {name: typeInWords(symptom.type, wording)}), writer =>
      writer.save('symptom', {id: symptom.id, ...endingAt(symptom.startedAt, endedAt)}),
    );
    onClose();
  }

  if (asksForEnd) return <EndedSheet symptom={symptom} problemOf={endProblem} onEnd={end} onClose={onClose} />;
  return (
    <RatingSheet
      type={symptom.type}
      regions={last.regions}
      lines={[
        lastRatingInWords(trail, wording, today),
        circumstances.length > 0 &&
          t('symptom.roundWith', {circumstances: circumstancesInWords(circumstances, wording)}),
      ]}
      choices={
        <Row wrap>
          <Button
            compact
            look="secondary"
            label={t('symptom.endedNow')}
            onPress={() => end(now())}
            testID="ended.now"
          />
          <Button
            compact
            look="secondary"
            label={t('symptom.endedEarlier')}
            onPress={() => setAsksForEnd(true)}
            testID="ended.earlier"
          />
        </Row>
      }
      mark={{value: isNewOrWorse, onChange: setIsNewOrWorse}}
      footer={
        <Button
          compact
          look="secondary"
          icon="human"
          label={t('symptom.changePlaces')}
          onPress={openEditor}
          testID="quick.places"
        />
      }
      onRate={rate}
      onClose={onClose}
    />
  );
}
