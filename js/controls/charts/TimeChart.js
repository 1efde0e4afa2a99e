import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {plot} from '../../utilities/plot';
import {Row} from '../Row';
import {useWording} from '../services';
import {Text} from '../Text';
import {makeStyles, useTheme} from '../theme/theme';
import {ChartValues, RangeAxis} from './ChartText';

const INSET = 8;
const CROWDED_POINTS = 100;

/**
 * Values over the days of `range`, on a fixed scale from `min` to `max`; `plot` describes `points` and `joinDays`.
 * `label` says what it shows. `describe(point)` gives a value in words for the list under it, which `listed` can turn off.
 */
export function TimeChart({label, points, range, min = 0, max, joinDays, describe, listed = true, testID}) {
  const styles = useStyles();
  const {boardWidth, colors, font, scale, space} = useTheme();
  const {format} = useWording();
  const {fontSize, lineHeight} = font('small');
  const ticks = [max, (min + max) / 2, min].map(value => ({value, text: format.number(value)}));
  const axisWidth = Math.ceil(Math.max(...ticks.map(({text}) => text.length)) * fontSize * 0.64);
  const width = boardWidth - 2 * space.m - 2 - axisWidth - 2 * INSET;
  const height = 110 * Math.min(scale, 1.5);
  const {line, dots, heightOf} = plot({points, range, min, max, width, height, joinDays});
  const isCrowded = points.length > CROWDED_POINTS;
  const inWords = describe ?? (({value}) => format.number(value));

  return (
    <View style={styles.frame} testID={testID}>
      <View accessible role="img" aria-label={label}>
        <Row style={styles.plot}>
          <View style={{width: axisWidth, height: height + lineHeight, justifyContent: 'space-between'}}>
            {ticks.map(({text}, index) => (
              <Text key={index} size="small" tone="muted" numberOfLines={1} style={styles.tick}>
                {text}
              </Text>
            ))}
          </View>
          <Svg
            width={width + 2 * INSET}
            height={height + 2 * INSET}
            viewBox={`${-INSET} ${-INSET} ${width + 2 * INSET} ${height + 2 * INSET}`}>
            <Path d={ticks.map(({value}) => `M0,${heightOf(value)}h${width}`).join('')} stroke={colors.rule} />
            {line !== '' && !isCrowded && (
              <Path d={line} fill="none" stroke={colors.outline} strokeWidth={2} strokeLinejoin="round" />
            )}
            {dots !== '' && (
              <Path
                d={dots}
                stroke={colors.accent}
                strokeWidth={points.length > CROWDED_POINTS / 2 ? 4 : 8}
                strokeLinecap="round"
              />
            )}
          </Svg>
        </Row>
        <RangeAxis range={range} style={{marginLeft: scale > 1.3 ? 0 : axisWidth + INSET}} />
      </View>
      {listed && points.length > 0 && (
        <ChartValues
          label={label}
          lines={() => points.map(point => `${format.day(point.day)}: ${inWords(point)}`)}
          testID={testID}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  frame: {
    gap: space.m,
    padding: space.m,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.tile,
  },
  plot: {gap: 0},
  tick: {textAlign: 'right'},
}));
