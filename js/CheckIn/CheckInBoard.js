import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  Board,
  Button,
  Problem,
  Row,
  Text,
  useFeedback,
  useJournal,
  useServices,
  useTheme,
  useToday,
  useWording,
} from '../controls';
import {checkInId} from '../journal/kinds/checkIn';
import {problem} from '../journal/problems';
import {saveWithUndo} from '../journal/undo';
import {today} from '../utilities/days';
import {FatigueSlider} from './Partials/FatigueSlider';
import {MoodTiles} from './Partials/MoodTiles';

// A check-in begun just before midnight keeps its date. Choices left lying overnight belong to no day, and go.
const KEEPS_ITS_DATE_MS = 60 * 60 * 1000;
const isCurrent = begun => begun !== null && (begun.date === today() || Date.now() - begun.at < KEEPS_ITS_DATE_MS);

export function CheckInBoard() {
  const {t, format} = useWording();
  const {journal} = useServices();
  const {scale} = useTheme();
  const feedback = useFeedback();
  const navigation = useNavigation();
  const day = useToday();
  const [begun, setBegun] = useState(null);
  const [isEmptySave, setIsEmptySave] = useState(false);
  const date = isCurrent(begun) ? begun.date : day;
  const found = useJournal(['checkIn', date], reader => reader.get('checkIn', checkInId(date)));
  const stored = found?.date === date ? found : null;
  const {fatigue = null, mood = null} = {...stored, ...begun?.chosen};
  const isSaved = stored !== null && fatigue === stored.fatigue && mood === stored.mood;
  // Once the check-in has been saved, here or in its editor, the board follows the journal again.
  const isOvertaken =
    begun?.storedAt !== undefined && found !== undefined && begun.storedAt !== (stored?.updatedAt ?? null);
  if (begun && (isSaved || isOvertaken || !isCurrent(begun))) setBegun(null);

  function choose(chosen) {
    const before = isCurrent(begun) ? begun : {date: today()};
    const storedAt = found === undefined || before.date !== date ? undefined : (stored?.updatedAt ?? null);
    setIsEmptySave(false);
    setBegun({date: before.date, at: Date.now(), storedAt, chosen: {...before.chosen, ...chosen}});
  }

  async function save() {
    if (!isCurrent(begun)) return stored?.date === today() ? feedback.say(t('checkIn.saved')) : setIsEmptySave(true);
    const {undo} = await saveWithUndo(journal, 'checkIn', {
      id: checkInId(begun.date),
      date: begun.date,
      ...begun.chosen,
    });
    feedback.say(t('checkIn.saved'), {undo});
  }

  return (
    <Board title={date === day ? t('checkIn.title') : format.longDay(date)}>
      <FatigueSlider value={fatigue} onChange={value => choose({fatigue: value})} testID="checkIn.fatigue" />
      {scale > 1.3 && (
        <Text size="button" centered>
          {t('codes.scale.mood')}
        </Text>
      )}
      <MoodTiles value={mood} onChange={value => choose({mood: value})} testID="checkIn.mood" />
      <Row wrap>
        <Button
          look={isSaved ? 'secondary' : 'primary'}
          icon={isSaved ? 'check-bold' : undefined}
          label={t(isSaved ? 'common.saved' : 'common.save')}
          onPress={save}
          style={{flexGrow: 1, flexBasis: 170 * scale}}
          testID="checkIn.save"
        />
        <Button
          compact
          look="secondary"
          label={t('checkIn.otherDays')}
          onPress={() => navigation.navigate('CheckIns', {begun})}
          style={{minHeight: 56, flexBasis: 150 * scale}}
          testID="checkIn.otherDays"
        />
      </Row>
      <Problem problem={isEmptySave && problem('checkIn.chooseOne')} testID="checkIn.problem" />
    </Board>
  );
}
