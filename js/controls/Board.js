import {View} from 'react-native';
import {Text} from './Text';
import {makeStyles} from './theme/theme';

export function Board({title, children, style, testID}) {
  const styles = useStyles();
  return (
    <View style={[styles.board, style]} testID={testID}>
      {title && (
        <Text role="heading" aria-level={2} size="title" tone="accent" centered>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, size, space}) => ({
  board: {
    gap: space.m,
    padding: space.l,
    borderRadius: radius.board,
    borderWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.board,
  },
}));
