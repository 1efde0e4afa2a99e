import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {makeStyles} from './theme/theme';
import {Touch} from './Touch';

/** A choice with the role 'radio' or 'checkbox', or without `selected` a plain button. */
export function Tile({label, caption, icon, iconSize, selected, role = 'radio', size, style, children, ...touch}) {
  const styles = useStyles();
  const state = selected === undefined ? {} : {role, 'aria-checked': selected};
  return (
    <Touch style={[styles.tile, selected && styles.selected, style]} {...state} {...touch}>
      {icon && <Icon name={icon} size={iconSize} />}
      {label !== undefined && (
        <Text size={size} centered style={styles.label}>
          {label}
        </Text>
      )}
      {caption ? (
        <Text size="small" tone="muted" centered style={styles.label}>
          {caption}
        </Text>
      ) : null}
      {children}
      {selected && (
        <View style={styles.tick}>
          <Icon name="check-bold" size={12} tone="page" />
        </View>
      )}
    </Touch>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => ({
  tile: {
    flexGrow: 1,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.s,
    paddingHorizontal: 2,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  // A shadow takes no room, so choosing a tile moves nothing.
  selected: {
    backgroundColor: colors.selected,
    borderColor: colors.outline,
    boxShadow: `inset 0 0 0 2px ${colors.outline}`,
  },
  label: {maxWidth: '100%'},
  tick: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 2,
    borderTopRightRadius: radius.tile - 2,
    borderBottomLeftRadius: radius.tile,
    backgroundColor: colors.outline,
  },
}));
