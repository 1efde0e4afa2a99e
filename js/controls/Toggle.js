import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {makeStyles, useTheme} from './theme/theme';
import {Touch} from './Touch';

/** A switch whose whole row takes the touch. */
export function Toggle({label, hint, value, onChange, ...touch}) {
  const styles = useStyles();
  const {boardWidth, scale} = useTheme();
  const isCrowded = boardWidth / scale < 200;
  return (
    <Touch
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.frame, !isCrowded && styles.row]}
      {...touch}>
      <View style={!isCrowded && styles.words}>
        <Text bold>{label}</Text>
        {hint ? (
          <Text size="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]}>{value && <Icon name="check-bold" size={16} />}</View>
      </View>
    </Touch>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => ({
  frame: {
    gap: space.m,
    minHeight: size.control,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  row: {flexDirection: 'row', alignItems: 'center'},
  words: {flex: 1},
  track: {width: 56, padding: 2, borderRadius: 16, borderWidth: size.outline, borderColor: colors.border},
  trackOn: {alignItems: 'flex-end', borderColor: colors.outline, backgroundColor: colors.outline},
  knob: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.border,
  },
  knobOn: {backgroundColor: colors.page},
}));
