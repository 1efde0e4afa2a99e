import {useFeedback, useServices, useWording} from '../../controls';
import {noteDoctorTold} from '../../journal/symptoms/marks';
import {intensityInWords, typeInWords} from '../../journal/symptoms/wording';
import {withUndo} from '../../journal/undo';

export const savedInWords = (type, intensity, wording) =>
  wording.t('symptom.savedRating', {
    name: typeInWords(type, wording),
    rating: intensityInWords(intensity, wording, type),
  });

/** Gives `write(message, work, onUndone)`, which runs `work(writer)`, says `message` and offers to undo it all. */
export function useUndoableWrite() {
  const {journal} = useServices();
  const feedback = useFeedback();
  return async (message, work, onUndone) => {
    const {result, undo} = await withUndo(journal, work);
    feedback.say(message, {undo: () => undo().then(onUndone)});
    return result;
  };
}

/** Gives `save(kind, values)` for a rating of this type of symptom. */
export function useSaveRating(type) {
  const wording = useWording();
  const write = useUndoableWrite();
  return (kind, values) => write(savedInWords(type, values.intensity, wording), writer => writer.save(kind, values));
}

export function useNoteDoctorTold() {
  const {t} = useWording();
  const write = useUndoableWrite();
  return symptoms =>
    write(t('symptom.savedTold'), async writer => {
      for (const symptom of symptoms) await noteDoctorTold(writer, symptom);
    });
}
