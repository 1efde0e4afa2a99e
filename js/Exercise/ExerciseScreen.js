import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Board, Button, RecordCard, Screen, Text, useJournal, useWording} from '../controls';
import {RecordChart} from '../controls/charts/RecordChart';
import {LatestRecords} from '../controls/LatestRecords';
import {StoredPicture} from '../Document/StoredPicture';
import {kilograms, volumeOf} from '../journal/kinds/exerciseSession';
import {joinFilled} from '../utilities/text';

function VolumeBoard({exerciseId}) {
  const wording = useWording();
  const {t} = wording;
  return (
    <Board title={t('exercise.volume')}>
      <Text size="small" tone="muted" centered>
        {t('exercise.volumeHint')}
      </Text>
      <RecordChart
        kind="exerciseSession"
        filter={{parentId: exerciseId}}
        measure={({sets}) => (sets.length > 0 ? volumeOf(sets) : null)}
        describe={volume => kilograms(volume, wording)}
        label={t('exercise.volume')}
        testID="exercise.volume"
      />
    </Board>
  );
}

export function ExerciseScreen({route, navigation}) {
  const {id} = route.params;
  const {t, format} = useWording();
  const exercise = useJournal(['exercise', id], journal => journal.get('exercise', id));
  const isDeleted = useIsFocused() && exercise === null;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  if (!exercise) return null;

  const {name, category, machine, instructions, photoPath} = exercise;
  const openSession = sessionId => navigation.navigate('SessionEditor', {id: sessionId, exerciseId: id});
  const log = <Button icon="plus" label={t('session.log')} onPress={() => openSession()} testID="exercise.log" />;
  return (
    <Screen title={name} footer={log}>
      <Board>
        <Text tone="muted">{joinFilled([t(`codes.exerciseCategory.${category}`), machine])}</Text>
        {instructions ? <Text testID="exercise.howTo">{instructions}</Text> : null}
        {photoPath && <StoredPicture name={photoPath} label={t('exercise.photoOf', {name})} />}
        <Button
          compact
          look="secondary"
          icon="pencil-outline"
          label={t('exercise.edit')}
          onPress={() => navigation.navigate('ExerciseEditor', {id})}
          testID="exercise.edit"
        />
      </Board>
      {category === 'strength' && <VolumeBoard exerciseId={id} />}
      <Board title={t('exercise.sessions')}>
        <LatestRecords
          kind="exerciseSession"
          filter={{parentId: id}}
          empty={t('exercise.noSessions')}
          testID="sessions">
          {session => (
            <RecordCard
              key={session.id}
              kind="exerciseSession"
              record={session}
              icon={null}
              title={format.moment(session.date)}
              onPress={() => openSession(session.id)}
              testID="session.row"
            />
          )}
        </LatestRecords>
      </Board>
    </Screen>
  );
}
