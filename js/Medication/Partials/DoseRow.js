import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';
import {
  Button,
  Icon,
  ListRow,
  makeStyles,
  Row,
  Text,
  Touch,
  useFeedback,
  useServices,
  useTheme,
  useWording,
} from '../../controls';
import {recordDose} from '../../journal/doses/recording';
import {dayOfDose, outcomeOf, timeOfDose} from '../../journal/doses/status';
import {formInWords, nameInWords} from '../../journal/doses/wording';
import {joinFilled} from '../../utilities/text';
import {withUnitsAttached} from '../../utilities/units';

const LETTER_WIDTH = 9.6;
const FEWEST_LETTERS = 10;

export const DOSE_ICONS = {
  due: 'clock-outline',
  taken: 'check-bold',
  skipped: 'debug-step-over',
  missed: 'circle-outline',
};

/** Its text and form stand under it, so those need not tell it from another of its name. */
export const doseName = ({medication}, wording) =>
  ['doseText', 'form'].includes(medication.mark?.field) ? medication.name : nameInWords(medication, wording);

// The buttons go below a name that would have to break in the middle of a word beside them.
const roomFor = title => LETTER_WIDTH * Math.max(FEWEST_LETTERS, ...title.split(' ').map(word => word.length));

function Answers({dose, spoken, onLayout}) {
  const styles = useStyles();
  const {t} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();

  async function record(status) {
    const {undo} = await recordDose(journal, dose, status);
    feedback.say(t('dose.action', {action: t(`codes.doseStatus.${status}`), dose: spoken}), {undo});
  }
  const button = (status, label, testID) => (
    <Button
      compact
      look="secondary"
      label={label}
      aria-label={t('dose.action', {action: label, dose: spoken})}
      onPress={() => record(status)}
      style={styles.answer}
      testID={testID}
    />
  );
  return (
    <Row wrap style={styles.end} onLayout={onLayout}>
      {button('taken', t('codes.doseStatus.taken'), 'dose.taken')}
      {button('skipped', t('dose.skip'), 'dose.skip')}
    </Row>
  );
}

// A missed dose can be corrected, but has no Taken button: that could read as advice to catch up.
function Outcome({dose, spoken, room}) {
  const styles = useStyles();
  const {t, format} = useWording();
  const navigation = useNavigation();
  const {id, medicationId, slot, status, actedAt} = dose;
  const when = slot && status === 'taken' && actedAt && format.momentSeenFrom(actedAt, dayOfDose(dose));
  const said = joinFilled([t(`dose.outcome.${outcomeOf(dose)}`), when], ' ');
  return (
    <Touch
      aria-label={t('dose.correct', {outcome: said, dose: spoken})}
      onPress={() =>
        slot ? navigation.navigate('DoseEditor', {medicationId, slot}) : navigation.navigate('ExtraDoseEditor', {id})
      }
      style={[
        styles.end,
        styles.outcome,
        room ? {width: Math.floor(room.width), minHeight: room.height} : styles.narrow,
      ]}
      testID="dose.change">
      {status !== 'missed' && (
        <Icon name={DOSE_ICONS[status]} size={20} tone={status === 'taken' ? 'accent' : 'muted'} />
      )}
      <Text
        bold={status === 'taken'}
        tone={status === 'taken' ? 'accent' : 'text'}
        style={styles.said}
        testID="dose.status">
        {said}
      </Text>
      <Icon name="chevron-right" tone="muted" style={styles.chevron} />
    </Touch>
  );
}

/** A dose from `readSchedule`. What was recorded takes the room that its buttons had, so that no other row moves. */
export function DoseRow({dose, title, remark}) {
  const styles = useStyles();
  const wording = useWording();
  const {scale} = useTheme();
  const [room, setRoom] = useState(null);
  const [time, name] = [wording.format.time(timeOfDose(dose)), doseName(dose, wording)];
  const spoken = `${time} ${name}`;
  const detail = withUnitsAttached(joinFilled([dose.doseText, formInWords(dose.medication.form, wording)]));
  return (
    <ListRow style={styles.row} testID="dose.card">
      <View style={[styles.words, {flexBasis: roomFor(title ?? spoken) * scale}]}>
        <Text bold>
          {!title && <Text bold tone="accent">{`${time} `}</Text>}
          {title ?? name}
        </Text>
        {detail ? (
          <Text size="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {remark ? (
          <Text size="small" tone="advice" bold>
            {remark}
          </Text>
        ) : null}
      </View>
      {dose.status === 'due' ? (
        <Answers
          dose={dose}
          spoken={spoken}
          onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setRoom(layout)}
        />
      ) : (
        <Outcome dose={dose} spoken={spoken} room={room} />
      )}
    </ListRow>
  );
}

const useStyles = makeStyles(({scale, size, space}) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: space.s,
    paddingLeft: space.l,
    paddingRight: space.s + 2,
    paddingVertical: space.s + 1,
  },
  words: {flexGrow: 1000, flexShrink: 1},
  end: {flexGrow: 1, maxWidth: '100%'},
  answer: {minWidth: size.control + space.m, paddingHorizontal: space.s + 2},
  outcome: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.s,
    minHeight: size.touch,
  },
  narrow: {flexBasis: 146 * scale},
  said: {flexShrink: 1},
  chevron: {marginLeft: -space.s, marginRight: -space.s},
}));
