import {View} from 'react-native';
import {drawChart} from '../../drawings/chart';
import {useWording} from '../services';
import {ChartFrame, useChartSize} from './ChartFrame';
import {Drawing} from './Drawing';
import {Values} from './Values';

/**
 * Values over the days of `range`, as `drawChart` describes them. `label` says what it shows. `describe(point)` gives
 * a value in words for the list under it, which `listed` can turn off. Its `averages` are always listed.
 */
export function TimeChart({label, describe, listed = true, height = 110, testID, min = 0, ...chart}) {
  const {format} = useWording();
  const size = useChartSize(height);
  const inWords = describe ?? (({value}) => format.number(value));
  const lines = () => chart.points.map(point => `${format.day(point.day)}: ${inWords(point)}`).reverse();
  return (
    <ChartFrame label={label} lines={listed && chart.points.length > 0 && lines} testID={testID}>
      <View accessible role="img" aria-label={label}>
        <Drawing drawing={drawChart({...chart, min}, size, format)} fontSize={size.fontSize} />
      </View>
      {chart.averages?.length > 0 && <Values values={chart.averages} testID="chart.averages" />}
    </ChartFrame>
  );
}
