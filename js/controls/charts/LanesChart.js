import {useMemo} from 'react';
import {View} from 'react-native';
import {drawLanes, drawSample} from '../../drawings/lanes';
import {NO_BREAK} from '../../utilities/units';
import {Row} from '../Row';
import {useWording} from '../services';
import {Text} from '../Text';
import {makeStyles} from '../theme/theme';
import {ChartFrame, useChartSize} from './ChartFrame';
import {Drawing} from './Drawing';

/**
 * Rows on one time axis, as `drawLanes` describes them. Each lane has a `title`, a `subtitle`, and a `description` that
 * is read out in its place. `signs` is their key, each `{sign, text}`.
 */
export function LanesChart({range, lanes, signs = [], ...frame}) {
  const styles = useStyles();
  const {format} = useWording();
  const size = useChartSize();
  const drawn = useMemo(() => drawLanes({range, lanes}, size, format), [range, lanes, size, format]);
  const paint = drawing => drawing && <Drawing drawing={drawing} fontSize={size.fontSize} />;
  return (
    <ChartFrame {...frame}>
      <View>
        {paint(drawn.axis)}
        {lanes.map(({title, subtitle, description}, index) => (
          <View key={index} accessible role="img" aria-label={description ?? title} testID="chart.lane">
            <Text size="small" style={styles.title}>
              <Text size="small" bold>
                {title}
              </Text>
              {subtitle ? `${NO_BREAK}· ${subtitle}` : null}
            </Text>
            {paint(drawn.lanes[index])}
          </View>
        ))}
        {paint(drawn.secondAxis)}
      </View>
      {signs.length > 0 && (
        <Row wrap style={styles.key}>
          {signs.map(({sign, text}) => (
            <Row key={sign} style={styles.sign}>
              <View>{paint(drawSample(sign, size.fontSize))}</View>
              <Text size="small" tone="muted" style={styles.meaning}>
                {text}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </ChartFrame>
  );
}

const useStyles = makeStyles(({colors, space}) => ({
  title: {marginTop: space.s, paddingHorizontal: space.s},
  key: {rowGap: 0, columnGap: space.l, padding: space.s, borderTopWidth: 1, borderColor: colors.rule},
  sign: {maxWidth: '100%', gap: space.s},
  meaning: {flexShrink: 1},
}));
