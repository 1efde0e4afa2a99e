import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {Card, makeStyles, RecordCard, useFeedback, useRemove, useWording} from '../../controls';
import {KINDS} from '../../journal/kinds';
import {failureInWords} from '../../journal/problems';
import {spanInWords, typeInWords} from '../../journal/symptoms/wording';
import {SymptomCard} from '../../Symptom/SymptomCard';
import {capitalized} from '../../utilities/text';
import {DESTINATIONS} from '../destinations';
import {GroupCard} from './GroupCard';
import {Swipeable} from './Swipeable';

function EndCard({symptom, ...card}) {
  const wording = useWording();
  return (
    <Card
      icon="flag-checkered"
      title={wording.t('timeline.ended', {name: typeInWords(symptom.type, wording)})}
      detail={capitalized(spanInWords(symptom, wording))}
      {...card}
    />
  );
}

function RecordRow({entry, dated}) {
  const {t} = useWording();
  const navigation = useNavigation();
  const feedback = useFeedback();
  const remove = useRemove();
  const {kind, record, parent, all, isEnd} = entry;
  const touch = {onPress: () => navigation.navigate(...DESTINATIONS[kind](entry)), testID: 'timeline.row'};
  if (isEnd) return <EndCard symptom={record} {...touch} />;

  const EntryCard = KINDS[kind].timeline.type === 'symptoms' ? SymptomCard : RecordCard;
  const card = <EntryCard {...{kind, record, parent, all, dated}} {...touch} />;
  const askToRemove = () => remove(kind, record, parent).catch(error => feedback.fail(failureInWords(error, t)));
  return all ? card : <Swipeable onSwipe={askToRemove}>{card}</Swipeable>;
}

export const TimelineRow = memo(function TimelineRow({entry, group, isOpen, onToggle}) {
  const styles = useStyles();
  if (entry.members) return <GroupCard entry={entry} isOpen={isOpen} onPress={() => onToggle(entry.key)} />;
  if (!group) return <RecordRow entry={entry} />;
  return (
    <View style={styles.member}>
      <RecordRow entry={entry} dated={entry.day !== group.day} />
    </View>
  );
});

const useStyles = makeStyles(({colors, space}) => ({
  member: {marginLeft: space.l, borderLeftWidth: 3, borderColor: colors.outline},
}));
