import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  Board,
  Button,
  DoneLine,
  makeStyles,
  Problem,
  Row,
  Text,
  useFeedback,
  useFolded,
  useServices,
  useTheme,
  useToday,
  useWording,
} from '../controls';
import {overtakeDraft, saveCheckIn, wasMadeAfterMidnight} from '../journal/checkIns';
import {problem} from '../journal/problems';
import {withUndo} from '../journal/undo';
import {today} from '../utilities/days';
import {FatigueSlider} from './Partials/FatigueSlider';
import {LaterRatings} from './Partials/LaterRatings';
import {MoodTiles} from './Partials/MoodTiles';
import {MoveButton} from './Partials/MoveButton';
import {RateAgainButton} from './Partials/RateAgainButton';
import {dayInWords} from './dayInWords';
import {useCheckInChoices} from './useCheckInChoices';

function Choices({checkIn, fatigue, mood, isSaved, choose, unsaved}) {
  const styles = useStyles();
  const {t} = useWording();
  const {journal} = useServices();
  const {boardWidth, scale} = useTheme();
  const feedback = useFeedback();
  const navigation = useNavigation();
  const [isEmptySave, setIsEmptySave] = useState(false);
  const isEmpty = fatigue === null && mood === null;
  if (isEmptySave && !isEmpty) setIsEmptySave(false);

  async function save() {
    const begun = unsaved();
    if (!begun && checkIn?.date === today()) return;
    if (!begun || isEmpty) return setIsEmptySave(true);
    const {undo} = await withUndo(journal, writer => saveCheckIn(writer, begun.date, begun.chosen));
    feedback.say(t('checkIn.saved'), {undo});
  }

  async function openDays() {
    const begun = unsaved();
    if (begun) await overtakeDraft(journal, begun.date, begun.chosen);
    navigation.navigate('CheckIns', {begun});
  }

  return (
    <>
      <FatigueSlider value={fatigue} onChange={value => choose({fatigue: value})} testID="checkIn.fatigue" />
      {scale > 1.3 && (
        <Text bold centered>
          {t('codes.scale.mood')}
        </Text>
      )}
      <MoodTiles value={mood} onChange={value => choose({mood: value})} testID="checkIn.mood" />
      <Row wrap>
        <Button
          compact
          look={isSaved ? 'secondary' : 'primary'}
          icon={isSaved && boardWidth / scale >= 320 ? 'check-bold' : undefined}
          label={t(isSaved ? 'common.saved' : 'common.save')}
          onPress={save}
          style={styles.save}
          testID="checkIn.save"
        />
        <Button compact look="secondary" label={t('checkIn.otherDays')} onPress={openDays} testID="checkIn.otherDays" />
      </Row>
      <Problem problem={isEmptySave && problem('checkIn.chooseOne')} testID="checkIn.problem" />
    </>
  );
}

export function CheckInBoard() {
  const styles = useStyles();
  const wording = useWording();
  const {t, format} = wording;
  const {boardWidth, scale} = useTheme();
  const day = useToday();
  const choices = useCheckInChoices();
  const {isRead, date, checkIn, later, isSaved} = choices;
  const [isFolded, unfold] = useFolded(checkIn === undefined ? undefined : isSaved);
  if (!isRead) return null;

  const rateAgain = checkIn && <RateAgainButton checkIn={checkIn} later={later} />;
  if (isFolded) {
    return (
      <Board style={styles.folded} testID="checkIn">
        <DoneLine label={dayInWords(choices, wording)} onPress={unfold} style={styles.done} testID="checkIn.folded" />
        {rateAgain}
      </Board>
    );
  }

  // Beside the title, the button appears without moving anything. Where it does not fit there, it comes last.
  const isBesideTitle = Boolean(checkIn) && boardWidth / scale >= 280;
  return (
    <Board style={styles.open} testID="checkIn">
      <Row style={styles.header}>
        <Text role="heading" aria-level={2} size="title" tone="accent" centered={!isBesideTitle} style={styles.title}>
          {date === day ? t(isBesideTitle ? 'codes.kind.checkIn' : 'checkIn.title') : format.longDay(date)}
        </Text>
        {isBesideTitle && rateAgain}
      </Row>
      <Choices {...choices} />
      <LaterRatings ratings={later} />
      {!isBesideTitle && rateAgain}
      {isSaved && wasMadeAfterMidnight(checkIn) && <MoveButton checkIn={checkIn} testID="checkIn.move" />}
    </Board>
  );
}

const useStyles = makeStyles(({scale, size, space}) => ({
  open: {paddingTop: space.m},
  header: {minHeight: size.touch, marginBottom: -space.s},
  title: {flex: 100},
  save: {flexGrow: 4, flexBasis: 122 * scale},
  folded: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    padding: space.m,
  },
  done: {
    flexGrow: 100,
    flexShrink: 1,
    flexBasis: 180 * scale,
    paddingLeft: space.s,
    paddingRight: 0,
    paddingVertical: 0,
  },
}));
