import {useEffect, useReducer} from 'react';
import {View} from 'react-native';
import {Icon, makeStyles, Text, Tile, useFeedback, useServices, useToday, useWording} from '../../controls';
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
  const said = last ? t('dose.lastAsNeeded', {when}) : t('dose.noneAsNeeded');

  async function record() {
    const {undo} = await recordAsNeeded(journal, medication);
    feedback.say(t('dose.action', {action: t('codes.doseStatus.taken'), dose: name}), {undo});
  }
  return (
    <Tile
      aria-label={`${name}. ${said}. ${t('dose.recordNow')}`}
      resting={isResting}
      onPress={record}
      style={styles.tile}
      testID="dose.asNeeded">
      <Icon name={isResting ? 'check-bold' : 'plus-circle'} size={28} />
      <View style={styles.words}>
        <Text bold>{name}</Text>
        <Text size="small" tone="muted">
          {said}
        </Text>
      </View>
    </Tile>
  );
}

const useStyles = makeStyles(({space}) => ({
  tile: {flexDirection: 'row', gap: space.m, paddingHorizontal: space.m},
  words: {flex: 1},
}));
