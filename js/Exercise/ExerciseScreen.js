import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Board, Button, RecordCard, Screen, Text, useJournal, useWording} from '../controls';
import {RecordChart} from '../controls/charts/RecordChart';
import {useRecordList} from '../controls/useRecordList';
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

function SessionsBoard({exerciseId, onOpen}) {
  const {t, format} = useWording();
  const {entries, moreButton} = useRecordList('exerciseSession', {parentId: exerciseId, newestFirst: true});
  return (
    <Board title={t('exercise.sessions')}>
      {entries?.length === 0 && (
        <Text tone="muted" centered>
          {t('exercise.noSessions')}
        </Text>
      )}
      {entries?.map(({record}) => (
        <RecordCard
          key={record.id}
          kind="exerciseSession"
          record={record}
          icon={null}
          title={format.moment(record.date)}
          onPress={() => onOpen(record.id)}
          testID="session.row"
        />
      ))}
      {moreButton}
    </Board>
  );
}

export function ExerciseScreen({route, navigation}) {
  const {id} = route.params;
  const {t} = useWording();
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
      <SessionsBoard exerciseId={id} onOpen={openSession} />
    </Screen>
  );
}
