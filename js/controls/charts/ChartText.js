import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../Button';
import {Row} from '../Row';
import {useWording} from '../services';
import {Text} from '../Text';

export function RangeAxis({range, style}) {
  const {format} = useWording();
  return (
    <Row wrap style={[styles.axis, style]}>
      <Text size="small" tone="muted">
        {format.day(range.from)}
      </Text>
      {range.to !== range.from && (
        <Text size="small" tone="muted">
          {format.day(range.to)}
        </Text>
      )}
    </Row>
  );
}

/** A chart's text equivalent. `lines` is a function, because a year of dates is only worded when asked for. */
export function ChartValues({label, lines, testID}) {
  const {t} = useWording();
  const [open, setOpen] = useState(false);
  const action = t(open ? 'chart.hideValues' : 'chart.showValues');
  return (
    <>
      <Button
        compact
        look="secondary"
        label={action}
        aria-label={`${action}: ${label}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        testID={testID && `${testID}.values`}
      />
      {open && <Text>{lines().reverse().join('\n')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({axis: {justifyContent: 'space-between'}});
