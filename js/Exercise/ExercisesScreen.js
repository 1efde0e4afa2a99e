import {EXERCISE_CATEGORIES, EXERCISE_ICONS} from '../codes/exerciseCategories';
import {Board, Button, Card, EmptyState, List, RecordCard, Screen, useJournal, useWording} from '../controls';
import {StoredPicture} from '../Document/StoredPicture';
import {grouped} from '../utilities/lists';

export function ExercisesScreen({navigation}) {
  const {t, language} = useWording();
  const exercises = useJournal(['exercises'], journal => journal.list('exercise'));
  const byName = [...(exercises ?? [])].sort((one, other) => one.name.localeCompare(other.name, language));
  const byCategory = grouped(byName, ({category}) => category);

  const cardFor = exercise => (
    <RecordCard
      key={exercise.id}
      kind="exercise"
      record={exercise}
      icon={EXERCISE_ICONS[exercise.category]}
      picture={exercise.photoPath && <StoredPicture name={exercise.photoPath} size={56} />}
      onPress={() => navigation.navigate('Exercise', {id: exercise.id})}
      testID="exercise.row"
    />
  );
  const add = (
    <Button
      icon="plus"
      label={t('exercise.add')}
      onPress={() => navigation.navigate('ExerciseEditor')}
      testID="exercises.add"
    />
  );
  return (
    <Screen isTab title={t('tab.exercises')} footer={add}>
      <Card
        icon="puzzle-outline"
        title={t('more.games')}
        detail={t('exercise.gamesHint')}
        onPress={() => navigation.navigate('Games')}
        testID="exercises.games"
      />
      {exercises?.length === 0 && (
        <EmptyState icon="dumbbell" title={t('exercise.none')} text={t('exercise.noneHint')} />
      )}
      {EXERCISE_CATEGORIES.filter(category => byCategory.has(category)).map(category => (
        <Board key={category} title={t(`codes.exerciseCategory.${category}`)}>
          <List>{byCategory.get(category).map(cardFor)}</List>
        </Board>
      ))}
    </Screen>
  );
}
