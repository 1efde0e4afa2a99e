import {View} from 'react-native';
import {Column} from './Row';
import {Text} from './Text';
import {makeStyles} from './theme/theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({label, value, testID}) {
  const styles = useStyles();
  const percent = Math.round(value * 100);
  return (
    <Column>
      <Text>{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
        testID={testID}>
        <View style={[styles.done, {width: `${percent}%`}]} />
      </View>
    </Column>
  );
}

const useStyles = makeStyles(({colors, radius, size}) => ({
  track: {
    height: 24,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
  },
  done: {height: '100%', backgroundColor: colors.outline},
}));
