import {useNavigation} from '@react-navigation/native';
import {Board, Card, List, makeStyles, RecordCard, useJournal, useToday, useWording} from '../controls';
import {summaryOf} from '../journal/entries';
import {readComingVisits} from '../journal/visits';
import {joinFilled} from '../utilities/text';

/** `{todays, next}`, or undefined until they are read. */
export function useComingVisits() {
  const day = useToday();
  return useJournal(['comingVisits', day], journal => readComingVisits(journal, day));
}

function TodaysVisitCard({record, parent: doctor}) {
  const wording = useWording();
  const {t, format} = wording;
  const navigation = useNavigation();
  const count = record.questions.filter(({answered}) => !answered).length;
  const {title} = summaryOf('appointment', {record}, wording);
  return (
    <Card
      icon="calendar-clock"
      title={t('today.visitAt', {title, time: format.time(record.startsAt)})}
      detail={joinFilled(
        [joinFilled([doctor?.name, record.location]), count > 0 && t('appointment.openQuestions', {count})],
        '\n',
      )}
      onPress={() => navigation.navigate('AppointmentEditor', {id: record.id})}
      testID="today.visit"
    />
  );
}

/** They stay all day: for the questions before a visit, and for its outcome afterwards. */
export function TodaysVisitsBoard() {
  const styles = useStyles();
  const {todays = []} = useComingVisits() ?? {};
  if (todays.length === 0) return null;
  return (
    <List style={styles.todays}>
      {todays.map(visit => (
        <TodaysVisitCard key={visit.record.id} {...visit} />
      ))}
    </List>
  );
}

export function NextVisitBoard() {
  const {t} = useWording();
  const navigation = useNavigation();
  const {next} = useComingVisits() ?? {};
  if (!next) return null;
  return (
    <Board title={t('appointment.next')}>
      <RecordCard
        dated
        kind="appointment"
        {...next}
        onPress={() => navigation.navigate('AppointmentEditor', {id: next.record.id})}
        testID="today.nextAppointment"
      />
    </Board>
  );
}

const useStyles = makeStyles(({colors, radius, size}) => ({
  todays: {
    borderRadius: radius.board,
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.board,
  },
}));
