import {
  Button,
  DoneLine,
  Icon,
  ListRow,
  makeStyles,
  Text,
  useFeedback,
  useFolded,
  useServices,
  useWording,
} from '../../controls';
import {recordAllTaken} from '../../journal/doses/recording';
import {isActedOn} from '../../journal/doses/status';
import {countsInWords, stateInWords} from '../../journal/doses/wording';
import {joinFilled} from '../../utilities/text';
import {DOSE_ICONS, doseName, DoseRow} from './DoseRow';
import {useState} from 'react';

export const dueIn = doses => doses.filter(dose => dose.status === 'due');

function Heading({time, doses, isNear, isLatest}) {
  const styles = useStyles();
  const {t} = useWording();
  const {journal} = useServices();
  const feedback = useFeedback();
  // It keeps its height once its button has gone, so that no row moves.
  const [minHeight, setMinHeight] = useState(0);
  const count = dueIn(doses).length;
  const label = t(count === doses.length ? 'dose.allTaken' : 'dose.restTaken', {count});

  async function takeAll() {
    const {undo} = await recordAllTaken(journal, doses);
    feedback.say(t('dose.action', {action: label, dose: time}), {undo});
  }
  return (
    <ListRow
      style={[styles.heading, {minHeight}]}
      onLayout={({nativeEvent}) => setMinHeight(nativeEvent.layout.height)}>
      <Text role="heading" aria-level={3} size="button" tone="accent" style={styles.time}>
        {time}
      </Text>
      {doses.every(isActedOn) && <Icon name="check-bold" size={20} />}
      {count > 0 && isNear && (
        <Button
          compact
          look={isLatest ? 'primary' : 'secondary'}
          label={label}
          aria-label={t('dose.action', {action: label, dose: time})}
          onPress={takeAll}
          testID="dose.allTaken"
        />
      )}
    </ListRow>
  );
}

/** The doses of one time of day. What is done, and several that are still far off, take one line. */
export function TimeOfDay({doses, isNear, isLatest, staysOpen}) {
  const wording = useWording();
  const {t, format} = wording;
  const [first] = doses;
  const time = format.time(first.scheduledAt);
  const [due, isAlone] = [dueIn(doses), doses.length === 1];
  const [isFolded, unfold] = useFolded(!staysOpen && (due.length === 0 || !(isNear || isAlone)));

  if (isFolded) {
    const status = ['due', 'missed'].find(open => doses.some(dose => dose.status === open)) ?? 'taken';
    const counts = due.length === doses.length ? t('dose.doses', {count: due.length}) : countsInWords(doses, wording);
    const said = isAlone ? [doseName(first, wording), t(`dose.outcome.${first.status}`)] : [counts];
    return (
      <ListRow>
        <DoneLine icon={DOSE_ICONS[status]} label={joinFilled([time, ...said])} onPress={unfold} testID="dose.folded" />
      </ListRow>
    );
  }
  return (
    <>
      {!isAlone && <Heading time={time} doses={doses} isNear={isNear} isLatest={isLatest} />}
      {doses.map(dose => (
        <DoseRow
          key={dose.id}
          dose={dose}
          title={isAlone ? undefined : doseName(dose, wording)}
          remark={stateInWords(dose.medication, wording)}
        />
      ))}
    </>
  );
}

const useStyles = makeStyles(({space}) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.m,
    padding: space.m,
    paddingLeft: space.l,
  },
  time: {flexGrow: 1},
}));
