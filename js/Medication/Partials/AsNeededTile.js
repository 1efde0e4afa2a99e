import {useEffect, useReducer} from 'react';
import {makeStyles, Text, Tile, useFeedback, useServices, useToday, useWording} from '../../controls';
import {scheduleAt} from '../../journal/doses/plans';
import {recordAsNeeded, restLeft} from '../../journal/doses/recording';
import {joinFilled} from '../../utilities/text';
import {withUnitsAttached} from '../../utilities/units';
import {doseName} from './DoseRow';

function useIsResting(last) {
  const [, wake] = useReducer(turn => turn + 1, 0);
  const left = restLeft(last);
  useEffect(() => {
    const timer = left > 0 && setTimeout(wake, left);
    return () => clearTimeout(timer);
  }, [left]);
  return left > 0;
}

/** Records a dose in one tap, and then rests, so that a second tap is not a second dose. */
export function AsNeededTile({medication, last}) {
  const styles = useStyles();
  const wording = useWording();
  const {t, format} = wording;
  const {journal} = useServices();
  const feedback = useFeedback();
  const day = useToday();
  const isResting = useIsResting(last);
  const name = withUnitsAttached(joinFilled([doseName({medication}, wording), scheduleAt(medication).doseText]));
  const when = last && format.momentSeenFrom(last.actedAt ?? last.scheduledAt, day);
  const said = last ? t(isResting ? 'dose.justTaken' : 'dose.lastAsNeeded', {when}) : t('dose.noneAsNeeded');

  async function record() {
    const {undo} = await recordAsNeeded(journal, medication);
    feedback.say(t('dose.action', {action: t('codes.doseStatus.taken'), dose: name}), {undo});
  }
  return (
    <Tile
      aria-label={`${name}. ${said}. ${t('dose.recordNow')}`}
      disabled={isResting}
      onPress={record}
      style={styles.tile}
      testID="dose.asNeeded">
      <Text bold centered style={styles.words}>
        {name}
      </Text>
      <Text size="small" tone="muted" centered style={styles.words}>
        {said}
      </Text>
    </Tile>
  );
}

const useStyles = makeStyles(({space}) => ({tile: {paddingHorizontal: space.m}, words: {maxWidth: '100%'}}));
