import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Board, Button, List, RecordCard, Screen, Text, useJournal, useWording} from '../controls';
import {useRecordList} from '../controls/useRecordList';
import {StoredPicture} from '../Document/StoredPicture';
import {joinFilled} from '../utilities/text';
import {ChartBoards} from './Partials/ChartBoards';

function SessionsBoard({title, entries, onOpen, children}) {
  const {format} = useWording();
  if (entries.length === 0) return null;
  return (
    <Board title={title}>
      <List>
        {entries.map(({record}) => (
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
      </List>
      {children}
    </Board>
  );
}

export function ExerciseScreen({route, navigation}) {
  const {id} = route.params;
  const {t} = useWording();
  const exercise = useJournal(['exercise', id], journal => journal.get('exercise', id));
  const {entries, moreButton} = useRecordList('exerciseSession', {parentId: id, newestFirst: true});
  const isDeleted = useIsFocused() && exercise === null;
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
  if (!exercise || !entries) return null;

  const {name, category, isDaily, machine, instructions, photoPath} = exercise;
  const openSession = sessionId => navigation.navigate('SessionEditor', {id: sessionId, exerciseId: id});
  const log = <Button icon="plus" label={t('session.log')} onPress={() => openSession()} testID="exercise.log" />;
  return (
    <Screen title={name} footer={log}>
      <SessionsBoard title={t('exercise.lastSession')} entries={entries.slice(0, 1)} onOpen={openSession} />
      <Board>
        <Text tone="muted">
          {joinFilled([t(`codes.exerciseCategory.${category}`), isDaily && t('exercise.isDaily'), machine])}
        </Text>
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
      {entries.length === 0 && (
        <Text tone="muted" centered>
          {t('exercise.noSessions')}
        </Text>
      )}
      {category === 'strength' && <ChartBoards exerciseId={id} />}
      <SessionsBoard title={t('exercise.earlierSessions')} entries={entries.slice(1)} onOpen={openSession}>
        {moreButton}
      </SessionsBoard>
    </Screen>
  );
}
