import {useState} from 'react';
import {View} from 'react-native';
import {Board, deferred, Icon, List, ListRow, makeStyles, Text, Touch, usePreloaded, useWording} from '../controls';
import {durationInWords, regionsInWords, typeInWords} from '../journal/symptoms/wording';
import {joinFilled} from '../utilities/text';
import {useOffered} from './OngoingBoard';

const AgainSheet = deferred(() => import('./Partials/AgainSheet'), 'AgainSheet');

function AgainRow({habit: {last, usualMinutes}, onPress}) {
  const styles = useStyles();
  const wording = useWording();
  usePreloaded(AgainSheet);
  const length = usualMinutes === null ? wording.t('symptom.fromNow') : durationInWords(usualMinutes, wording);
  const detail = joinFilled([regionsInWords(last.regions, wording), last.type !== 'fall' && length]);
  return (
    <ListRow>
      <Touch onPress={onPress} style={styles.row} testID="today.again">
        <View style={styles.words}>
          <Text bold>{typeInWords(last.type, wording)}</Text>
          {detail !== '' && (
            <Text size="small" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        <Icon name="plus-circle-outline" size={28} />
      </Touch>
    </ListRow>
  );
}

/** The symptoms that the user logs most, each two taps from being logged again. */
export function LogAgainBoard() {
  const {t} = useWording();
  const habits = useOffered()?.frequent;
  const [chosen, setChosen] = useState(null);
  return (
    <>
      {habits?.length > 0 && (
        <Board title={t('symptom.again')}>
          <List>
            {habits.map(habit => (
              <AgainRow key={habit.first.id} habit={habit} onPress={() => setChosen(habit)} />
            ))}
          </List>
        </Board>
      )}
      {chosen && <AgainSheet habit={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

const useStyles = makeStyles(({size, space}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: size.control,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  words: {flex: 1},
}));
