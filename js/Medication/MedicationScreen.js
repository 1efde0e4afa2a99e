import {
  Board,
  Button,
  Card,
  List,
  makeStyles,
  Row,
  Screen,
  Text,
  useMinute,
  useWording,
  WaitingScreen,
} from '../controls';
import {readDosesAround} from '../journal/doses/history';
import {isCurrent, isInterrupted, scheduleAt, stateAt} from '../journal/doses/plans';
import {isAsNeeded} from '../journal/doses/scheduleTypes';
import {readLastTaken} from '../journal/doses/stored';
import {detailInWords, scheduleInWords, stateInWords} from '../journal/doses/wording';
import {today} from '../utilities/days';
import {withUnitsAttached} from '../utilities/units';
import {NearDoses} from './Partials/NearDoses';
import {PlansBoard} from './Partials/PlansBoard';
import {ShortList} from './Partials/ShortList';
import {UnfinishedNotice} from './Partials/UnfinishedNotice';
import {useMedication} from './Partials/useMedication';
import {useStopOrDelete} from './Partials/useStopOrDelete';

async function readAround(journal, medication) {
  const [{last, next}, taken, notes] = await Promise.all([
    readDosesAround(journal, medication),
    isAsNeeded(scheduleAt(medication)) && readLastTaken(journal, medication.id, today()),
    journal.list('note', {parentId: medication.id, newestFirst: true}),
  ]);
  return {last: taken ? {...taken, medication} : last, next: next[0], notes};
}

/** What can be said of its plans now. The first is the usual thing to do. */
function actionsFor(medication) {
  const state = stateAt(medication);
  if (state === 'ended') return [];
  return [
    !isInterrupted(medication) && 'change',
    (isInterrupted(medication) || medication.holding.at(-1)?.active === false) && 'resume',
    state === 'running' && 'pause',
    isCurrent(medication) && 'stop',
  ].filter(Boolean);
}

export function MedicationScreen({route, navigation}) {
  const {id} = route.params;
  const styles = useStyles();
  const wording = useWording();
  const {t, format} = wording;
  const stopOrDelete = useStopOrDelete();
  const known = useMedication(id, useMinute(), readAround);
  if (!known) return <WaitingScreen title={t('codes.kind.medication')} isDeleted={known === null} />;

  const {medication, last, next, notes} = known;
  const state = stateInWords(medication, wording);
  const [usual, ...others] = actionsFor(medication);
  const open = (name, params) => () => navigation.navigate(name, params);
  const actionButton = action => (
    <Button
      key={action}
      compact
      look={action === usual ? 'primary' : 'secondary'}
      label={t(`plan.action.${action}`)}
      onPress={open('PlanChange', {medicationId: id, action})}
      testID={`medication.${action}`}
    />
  );
  const noteRow = note => (
    <Card
      key={note.id}
      title={format.moment(note.at)}
      text={note.text}
      onPress={open('NoteEditor', {id: note.id, medicationId: id})}
      testID="medication.note"
    />
  );
  return (
    <Screen title={medication.name} testID="medication.screen">
      <UnfinishedNotice medication={medication} />
      <Board>
        <List>
          <Card
            icon="pill"
            title={withUnitsAttached(scheduleInWords(scheduleAt(medication), wording))}
            detail={detailInWords(medication, wording, '\n')}
            extra={
              state ? (
                <Text bold tone="advice">
                  {state}
                </Text>
              ) : null
            }
            testID="medication.now"
          />
          <NearDoses last={last} next={next} />
        </List>
        {usual && actionButton(usual)}
        {others.length > 0 && <Row wrap>{others.map(actionButton)}</Row>}
      </Board>
      <List>
        <Card
          icon="history"
          title={t('dose.history')}
          onPress={open('DoseHistory', {medicationId: id})}
          testID="medication.ownHistory"
        />
        <Card
          icon="pencil-outline"
          title={t('medication.edit')}
          onPress={open('MedicationDetails', {id})}
          testID="medication.edit"
        />
      </List>
      <PlansBoard medication={medication} />
      <Board title={t('medication.notes')}>
        {notes.length === 0 && (
          <Text tone="muted" centered>
            {t('medication.notesHint')}
          </Text>
        )}
        <ShortList items={notes} rowOf={noteRow} testID="medication.notes" />
        <Button
          compact
          look="secondary"
          icon="plus"
          label={t('medication.addNote')}
          onPress={open('NoteEditor', {medicationId: id})}
          testID="medication.addNote"
        />
      </Board>
      <Button
        look="danger"
        icon="delete-outline"
        label={t('common.delete')}
        onPress={async () => (await stopOrDelete(medication)) && navigation.goBack()}
        style={styles.apart}
        testID="medication.delete"
      />
    </Screen>
  );
}

const useStyles = makeStyles(({space}) => ({apart: {alignSelf: 'flex-start', marginVertical: space.l}}));
