import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Icon, IconButton, ListRow, makeStyles, Text, Touch, useWording} from '../../controls';

export function DailyExerciseRow({exercise, session, onPress}) {
  const styles = useStyles();
  const {t} = useWording();
  const navigation = useNavigation();
  const {id, name, instructions, photoPath} = exercise;
  return (
    <ListRow style={styles.row}>
      <Touch
        role="checkbox"
        aria-checked={Boolean(session)}
        onPress={onPress}
        style={styles.tick}
        testID="exercises.tick">
        <Icon name={session ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
        <View style={styles.words}>
          <Text>{name}</Text>
          {session?.completed === false && (
            <Text size="small" tone="muted">
              {t('codes.completion.partly')}
            </Text>
          )}
        </View>
      </Touch>
      {Boolean(instructions || photoPath) && (
        <IconButton
          look="plain"
          icon="information-outline"
          label={t('exercises.howTo', {name})}
          onPress={() => navigation.navigate('Exercise', {id})}
          testID="exercises.howTo"
        />
      )}
    </ListRow>
  );
}

const useStyles = makeStyles(({scale, size, space}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end'},
  tick: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140 * scale,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    minHeight: size.control,
    paddingLeft: space.l,
    paddingVertical: space.s,
  },
  words: {flex: 1},
}));
