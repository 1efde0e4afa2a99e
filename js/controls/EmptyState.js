import {View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {makeStyles} from './theme/theme';

/** Says that there is nothing yet, and what to do next. `children` is the button for that. */
export function EmptyState({icon, title, text, children}) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      {icon && <Icon name={icon} size={56} />}
      <Text size="title" centered style={styles.line}>
        {title}
      </Text>
      {text && (
        <Text tone="muted" centered style={styles.line}>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({space}) => ({
  empty: {alignItems: 'center', gap: space.l, paddingVertical: 2 * space.xl, paddingHorizontal: space.l},
  line: {maxWidth: '100%'},
}));
