import {View} from 'react-native';
import {makeStyles} from './theme/theme';

/** Side by side. With `wrap`, on further lines when text is large. */
export function Row({wrap, style, ...rest}) {
  const styles = useStyles();
  return <View style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

/** One above the other. With `grow`, it takes the room that is left in a row. */
export function Column({grow, style, ...rest}) {
  const styles = useStyles();
  return <View style={[styles.column, grow && styles.grow, style]} {...rest} />;
}

const useStyles = makeStyles(({space}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  wrap: {flexWrap: 'wrap'},
  column: {gap: space.m},
  grow: {flex: 1},
}));
