import {useWording} from '../controls';
import {Editor, FIELD_TYPES} from '../controls/form';
import {checkInId} from '../journal/kinds/checkIn';
import {FatigueSlider} from './Partials/FatigueSlider';
import {MoodTiles} from './Partials/MoodTiles';

const FATIGUE = {...FIELD_TYPES.choice, Input: FatigueSlider};
const MOOD = {...FIELD_TYPES.choice, Input: MoodTiles};

export function CheckInEditorScreen({route}) {
  const {t, format} = useWording();
  const {date, chosen} = route.params;
  return (
    <Editor
      kind="checkIn"
      id={checkInId(date)}
      title={format.longDay(date)}
      defaults={{date}}
      toValues={() => chosen}
      fields={[
        {name: 'fatigue', type: FATIGUE},
        {name: 'mood', type: MOOD, label: t('codes.scale.mood')},
        {name: 'note', type: 'longText', label: t('common.optionalNote')},
      ]}
      testID="checkInEditor"
    />
  );
}
