import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Sheet, Text, Toggle, useFeedback, useServices, useTheme, useWording} from '../../controls';
import {intensityInWords} from '../../journal/symptoms/wording';
import {saveWithUndo} from '../../journal/undo';
import {DoctorAdvice} from '../DoctorAdvice';
import {IntensityTiles} from './IntensityTiles';

const ROOMY_HEIGHT = 640;

/** Gives `save(kind, values, name)`, which saves a rating at once and offers to undo it. */
export function useQuickSave() {
  const {journal} = useServices();
  const feedback = useFeedback();
  const wording = useWording();
  return async (kind, values, name) => {
    const {record, undo} = await saveWithUndo(journal, kind, values);
    feedback.say(wording.t('symptom.savedRating', {name, rating: intensityInWords(values.intensity, wording)}), {undo});
    return record;
  };
}

/** Tiles from 0 to 10, where a tap saves a `kind` from `valuesNow()`. `footer(isNewOrWorse)` is shown under them. */
export function RatingSheet({title, detail, kind, valuesNow, footer, onClose}) {
  const {t} = useWording();
  const {journal} = useServices();
  const save = useQuickSave();
  // One id for the sheet: two tiles touched at once still make one record.
  const [id] = useState(journal.newId);
  const [isNewOrWorse, setIsNewOrWorse] = useState(false);
  // While the sheet can grow upwards, advice above the switch moves neither the switch nor the tiles.
  const hasRoomAbove = useWindowDimensions().height / useTheme().scale >= ROOMY_HEIGHT;
  async function rate(intensity) {
    await save(kind, {...valuesNow(), id, intensity, isNewOrWorse}, title);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose} testID="quick.sheet">
      <Text>{detail}</Text>
      {isNewOrWorse && hasRoomAbove && <DoctorAdvice />}
      <Toggle
        label={t('symptom.newOrWorse')}
        value={isNewOrWorse}
        onChange={setIsNewOrWorse}
        testID="quick.newOrWorse"
      />
      {isNewOrWorse && !hasRoomAbove && <DoctorAdvice />}
      <Text bold centered>
        {t('symptom.tapSaves')}
      </Text>
      <IntensityTiles value={null} onChange={rate} testID="quick.intensity" />
      {footer?.(isNewOrWorse)}
    </Sheet>
  );
}
