import {useState} from 'react';
import {useMinute, useServices, useWording} from '../../controls';
import {repeatOf} from '../../journal/symptoms/habits';
import {spanInWords} from '../../journal/symptoms/wording';
import {now} from '../../utilities/moments';
import {OccurrenceTiles} from './OccurrenceTiles';
import {useSaveRating} from './quickSaving';
import {RatingSheet} from './RatingSheet';

/** Logs one of `readFrequent` again, at the time of the tap that saves. */
export function AgainSheet({habit, onClose}) {
  const wording = useWording();
  const {type, regions} = habit.last;
  const save = useSaveRating(type);
  // One id for the sheet: two tiles touched at once still make one record.
  const [id] = useState(useServices().journal.newId);
  const [isNewOrWorse, setIsNewOrWorse] = useState(false);
  const [occurrences, setOccurrences] = useState(null);
  useMinute();
  const entryNow = () => ({...repeatOf(habit, now()), id, occurrences, isNewOrWorse});
  const isCounted = habit.usualMinutes === 0 || (habit.usualMinutes !== null && habit.last.occurrences !== null);

  async function rate(intensity) {
    await save('symptom', {...entryNow(), intensity});
    onClose();
  }
  return (
    <RatingSheet
      type={type}
      regions={regions}
      lines={[spanInWords(entryNow(), wording)]}
      choices={isCounted && <OccurrenceTiles value={occurrences} onChange={setOccurrences} testID="quick.times" />}
      mark={{value: isNewOrWorse, onChange: setIsNewOrWorse}}
      onRate={rate}
      onClose={onClose}
    />
  );
}
