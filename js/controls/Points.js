import {StyleSheet} from 'react-native';
import {Icon} from './Icon';
import {Column, Row} from './Row';
import {Text} from './Text';
import {useTheme} from './theme/theme';

/** Short statements, each `{icon, text}`. */
export function Points({points}) {
  const {scale} = useTheme();
  return points.map(({icon, text}) => (
    <Row key={icon} style={styles.point}>
      {scale < 1.5 && <Icon name={icon} size={28} />}
      <Column grow>
        <Text>{text}</Text>
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({point: {alignItems: 'flex-start', gap: 12, paddingVertical: 4}});
