import {useWording} from '../controls';
import {Editor, FIELD_TYPES} from '../controls/form';
import {futureProblem} from '../journal/fields';
import {dayOf} from '../utilities/moments';
import {FatigueSlider} from './Partials/FatigueSlider';

const FATIGUE = {...FIELD_TYPES.choice, Input: FatigueSlider};

// One that was moved to the day before stays there, unless it is given another date.
async function save(writer, rating) {
  const stored = await writer.get('fatigueRating', rating.id);
  const keepsItsDay = stored && dayOf(stored.at) === dayOf(rating.at);
  return writer.save('fatigueRating', keepsItsDay ? rating : {...rating, date: dayOf(rating.at)});
}

export function FatigueRatingEditorScreen({route}) {
  const {t} = useWording();
  return (
    <Editor
      kind="fatigueRating"
      id={route.params.id}
      title={t('codes.kind.fatigueRating')}
      fields={[
        {name: 'fatigue', type: FATIGUE},
        {name: 'at', type: 'moment', label: t('note.at')},
      ]}
      check={({at}) => ({at: futureProblem(at)})}
      save={save}
    />
  );
}
