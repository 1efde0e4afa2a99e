import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {makeStyles, RecordCard, Text, useFeedback, useRemove, useWording} from '../../controls';
import {KINDS} from '../../journal/kinds';
import {SymptomCard} from '../../Symptom/SymptomCard';
import {DESTINATIONS} from '../destinations';
import {Swipeable} from './Swipeable';

export const TimelineRow = memo(function TimelineRow({entry, heading}) {
  const styles = useStyles();
  const {t} = useWording();
  const navigation = useNavigation();
  const feedback = useFeedback();
  const remove = useRemove();
  const {kind, record, parent, all} = entry;
  const EntryCard = KINDS[kind].timeline.type === 'symptoms' ? SymptomCard : RecordCard;
  const card = (
    <EntryCard
      kind={kind}
      record={record}
      parent={parent}
      all={all}
      onPress={() => navigation.navigate(...DESTINATIONS[kind](entry))}
      testID="timeline.row"
    />
  );
  const askToRemove = () => remove(kind, record, parent).catch(() => feedback.fail(t('common.notSaved')));
  return (
    <View style={styles.row}>
      {heading && (
        <Text role="heading" aria-level={2} size="button" tone="accent" style={styles.heading} testID="timeline.day">
          {heading}
        </Text>
      )}
      {KINDS[kind].timeline.oneRowADay ? card : <Swipeable onSwipe={askToRemove}>{card}</Swipeable>}
    </View>
  );
});

const useStyles = makeStyles(({space}) => ({
  row: {gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m},
  heading: {paddingTop: space.m},
}));
