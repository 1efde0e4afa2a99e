import {useState} from 'react';
import {Button, Sheet, Text, useFeedback, useServices, useWording} from '../../controls';
import {saveWithUndo} from '../../journal/undo';
import {IntensityTiles} from '../../Symptom/Partials/IntensityTiles';
import {dayOf, now} from '../../utilities/moments';
import {fatigueInWords} from '../dayInWords';

function RateAgainSheet({soFar, onClose}) {
  const {t} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();
  // One id for the sheet: two tiles touched at once still make one record.
  const [id] = useState(journal.newId);
  async function rate(fatigue) {
    const at = now();
    const {undo} = await saveWithUndo(journal, 'fatigueRating', {id, at, date: dayOf(at), fatigue});
    feedback.say(t('checkIn.savedRating', {value: fatigue}), {undo});
    onClose();
  }
  return (
    <Sheet title={t('checkIn.fatigueNow')} onClose={onClose} testID="quick.sheet">
      {soFar && <Text>{t('checkIn.soFar', {ratings: soFar})}</Text>}
      <Text bold centered>
        {t('checkIn.tapSaves')}
      </Text>
      <IntensityTiles
        label={t('checkIn.fatigueNow')}
        ends={t('checkIn.ends')}
        value={null}
        onChange={rate}
        testID="quick.intensity"
      />
    </Sheet>
  );
}

export function RateAgainButton({checkIn, later}) {
  const wording = useWording();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        look="secondary"
        label={wording.t('checkIn.again')}
        onPress={() => setIsOpen(true)}
        testID="checkIn.again"
      />
      {isOpen && <RateAgainSheet soFar={fatigueInWords({checkIn, later}, wording)} onClose={() => setIsOpen(false)} />}
    </>
  );
}
