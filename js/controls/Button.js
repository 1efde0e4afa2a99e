import {Icon} from './Icon';
import {Text} from './Text';
import {makeStyles, useTheme} from './theme/theme';
import {Touch} from './Touch';

const INK = {primary: 'onFill', secondary: 'onQuiet', danger: 'error'};

/**
 * A pill. `look` is 'primary' (one to a board at the most), 'secondary' or 'danger'.
 * A `compact` one sits beside others, as in a row.
 */
export function Button({label, icon, look = 'primary', compact, style, ...touch}) {
  const styles = useStyles();
  const {scale} = useTheme();
  return (
    <Touch style={[styles.pill, styles[look], compact && styles.compact, style]} {...touch}>
      {icon && scale < 1.5 && <Icon name={icon} tone={INK[look]} />}
      <Text size={compact ? 'body' : 'button'} bold centered tone={INK[look]} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

/** A round button whose `label` is only spoken. `look` may also be 'plain'. */
export function IconButton({label, icon, look = 'secondary', style, ...touch}) {
  const styles = useStyles();
  return (
    <Touch aria-label={label} style={[styles.round, styles[look], style]} {...touch}>
      <Icon name={icon} size={28} tone={INK[look] ?? 'accent'} />
    </Touch>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => {
  const shape = {alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: size.outline};
  return {
    pill: {
      ...shape,
      flexDirection: 'row',
      gap: space.m,
      minHeight: size.control,
      maxWidth: '100%',
      paddingHorizontal: space.xl,
      paddingVertical: space.s,
    },
    compact: {minHeight: size.touch, paddingHorizontal: space.l, flexGrow: 1},
    round: {...shape, width: size.control, height: size.control},
    label: {flexShrink: 1},
    primary: {backgroundColor: colors.fill, borderColor: colors.fill},
    secondary: {backgroundColor: colors.quiet, borderColor: colors.quiet},
    danger: {backgroundColor: colors.quietError, borderWidth: 1, borderColor: colors.error},
    plain: {borderColor: 'transparent'},
  };
});
