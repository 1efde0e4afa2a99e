import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {Board, useWording} from '../controls';
import {Editor, FIELD_TYPES, Fields} from '../controls/form';
import {wasMadeAfterMidnight} from '../journal/checkIns';
import {checkInId} from '../journal/kinds/checkIn';
import {circumstancesField} from '../Symptom/CircumstanceTiles';
import {FatigueSlider} from './Partials/FatigueSlider';
import {LaterRatings} from './Partials/LaterRatings';
import {MoodTiles} from './Partials/MoodTiles';
import {MoveButton} from './Partials/MoveButton';
import {useCheckInDay} from './useCheckInChoices';

const FATIGUE = {...FIELD_TYPES.choice, Input: FatigueSlider};
const MOOD = {...FIELD_TYPES.choice, Input: MoodTiles};

function RestOfTheDay({date}) {
  const {t} = useWording();
  const navigation = useNavigation();
  const {dirty} = useFormikContext();
  const {checkIn, later = []} = useCheckInDay(date) ?? {};
  return (
    <>
      {later.length > 0 && (
        <Board title={t('checkIn.laterThatDay')}>
          <LaterRatings ratings={later} />
        </Board>
      )}
      {wasMadeAfterMidnight(checkIn) && (
        <MoveButton checkIn={checkIn} disabled={dirty} onMoved={navigation.goBack} testID="checkInEditor.move" />
      )}
    </>
  );
}

export function CheckInEditorScreen({route}) {
  const {t, format} = useWording();
  const {date, chosen} = route.params;
  const fields = [
    {name: 'fatigue', type: FATIGUE},
    {name: 'mood', type: MOOD, label: t('codes.scale.mood')},
    circumstancesField(t),
    {name: 'note', type: 'longText', label: t('common.optionalNote')},
  ];
  return (
    <Editor
      kind="checkIn"
      id={checkInId(date)}
      title={format.longDay(date)}
      defaults={{date}}
      toValues={() => chosen}
      fields={fields}
      testID="checkInEditor">
      <Board>
        <Fields fields={fields} />
      </Board>
      <RestOfTheDay date={date} />
    </Editor>
  );
}
