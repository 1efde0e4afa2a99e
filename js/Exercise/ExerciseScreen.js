import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {Board, Button, List, RecordCard, Screen, Text, useJournal, useReveal, useWording} from '../controls';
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

/** Scrolls into view when a session has been saved, however far the user had read. */
function LastSessionBoard({entry, onOpen}) {
  const {t} = useWording();
  const reveal = useReveal();
  const isFocused = useIsFocused();
  const frame = useRef(null);
  const shownId = useRef(null);
  const {id} = entry.record;
  useEffect(() => {
    if (!isFocused || shownId.current === id) return;
    shownId.current = id;
    reveal(frame.current);
  }, [id, isFocused, reveal]);
  return (
    <View ref={frame} collapsable={false}>
      <SessionsBoard title={t('exercise.lastSession')} entries={[entry]} onOpen={onOpen} />
    </View>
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
      {entries.length > 0 && <LastSessionBoard entry={entries[0]} onOpen={openSession} />}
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
