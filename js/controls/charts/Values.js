import {View} from 'react-native';
import {Row} from '../Row';
import {Text} from '../Text';
import {makeStyles} from '../theme/theme';

export const Value = ({label, value, text, style}) => (
  <View accessible style={style}>
    <Text size="small" tone="muted">
      {label}
    </Text>
    <Text bold>{value}</Text>
    {text ? (
      <Text size="small" tone="muted">
        {text}
      </Text>
    ) : null}
  </View>
);

/** Figures side by side, such as monthly averages. Each is `{label, value, text}`. */
export function Values({values, testID}) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.values} testID={testID}>
      {values.map((value, index) => (
        <Value key={index} {...value} style={styles.value} />
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({scale}) => ({
  values: {alignItems: 'flex-start'},
  value: {minWidth: 56 * scale, maxWidth: '100%'},
}));
