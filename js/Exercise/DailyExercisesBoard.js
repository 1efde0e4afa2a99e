import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  Button,
  FoldingBoard,
  Icon,
  List,
  makeStyles,
  Row,
  Text,
  Touch,
  useFeedback,
  useJournal,
  useServices,
  useToday,
  useWording,
} from '../controls';
import {isOnlyATick, markDone, readDailyExercises} from '../journal/dailyExercises';
import {withUndo} from '../journal/undo';
import {DailyExerciseRow} from './Partials/DailyExerciseRow';

export function useDailyExercises() {
  const day = useToday();
  return useJournal(['dailyExercises', day], journal => readDailyExercises(journal, day));
}

export function DailyExercisesBoard() {
  const styles = useStyles();
  const {t} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();
  const navigation = useNavigation();
  const daily = useDailyExercises();
  const [showsEach, setShowsEach] = useState(false);
  if (!daily?.length) return null;

  const done = daily.filter(({session}) => session).length;
  const isFinished = done === daily.length;
  const progress = t('exercises.progress', {done, count: daily.length});

  async function tick(entries) {
    const ids = entries.map(({exercise}) => exercise.id);
    const {result: count, undo} = await withUndo(journal, writer => markDone(writer, ids));
    if (count > 0) feedback.say(t('exercises.saved', {count}), {undo});
  }

  async function untick({exercise, session}) {
    if (!isOnlyATick(session)) return navigation.navigate('SessionEditor', {id: session.id, exerciseId: exercise.id});
    const {undo} = await withUndo(journal, writer => writer.remove('exerciseSession', session.id));
    feedback.say(t('exercises.unticked', {name: exercise.name}), {undo});
  }

  return (
    <FoldingBoard
      title={t('exercises.daily')}
      isFinished={isFinished}
      summary={`${t('exercises.daily')}: ${progress}`}
      testID="exercises.daily">
      <Row wrap>
        <Touch
          aria-expanded={showsEach}
          onPress={() => setShowsEach(!showsEach)}
          style={styles.progress}
          testID="exercises.each">
          <Text style={styles.progressText}>{progress}</Text>
          <Icon name={showsEach ? 'chevron-up' : 'chevron-down'} tone="muted" />
        </Touch>
        <Button
          compact
          look={isFinished ? 'secondary' : 'primary'}
          icon={isFinished ? 'check-bold' : undefined}
          label={t('exercises.allDone')}
          onPress={() => tick(daily)}
          style={styles.allDone}
          testID="exercises.allDone"
        />
      </Row>
      {showsEach && (
        <List>
          {daily.map(entry => (
            <DailyExerciseRow
              key={entry.exercise.id}
              {...entry}
              onPress={() => (entry.session ? untick(entry) : tick([entry]))}
            />
          ))}
        </List>
      )}
    </FoldingBoard>
  );
}

const useStyles = makeStyles(({colors, radius, scale, size, space}) => {
  const half = {flexGrow: 1, flexShrink: 1, flexBasis: 160 * scale};
  return {
    // Leaves room for the tick, so that the button does not grow a line when it is pressed.
    allDone: {...half, paddingHorizontal: space.s},
    progress: {
      ...half,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: size.touch,
      paddingLeft: space.l,
      paddingRight: space.m,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.rule,
      backgroundColor: colors.tile,
    },
    progressText: {flex: 1},
  };
});
