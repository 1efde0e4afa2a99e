import {useState} from 'react';
import {KINDS} from '../../journal/kinds';
import {rangeEnding} from '../../utilities/days';
import {clockOf, dayOf} from '../../utilities/moments';
import {RangeTiles} from '../RangeTiles';
import {useJournal, useWording} from '../services';
import {Text} from '../Text';
import {useToday} from '../useToday';
import {TimeChart} from './TimeChart';

/** A round number at or above `value`, whose half is round too. */
function scaleEndFor(value) {
  const step = 2 * 10 ** Math.max(0, Math.floor(Math.log10(value / 2)));
  return Math.max(10, Math.ceil(value / step) * step);
}

/** What `measure(record)` gives for the records that match `filter`, in a period of the user's choice. Null is left out. */
export function RecordChart({kind, filter, measure, describe, label, testID}) {
  const {t} = useWording();
  const [period, setPeriod] = useState('3m');
  const wanted = rangeEnding(period, useToday());
  const {range, records = []} =
    useJournal(['recordChart', kind, filter, wanted], async journal => ({
      range: wanted,
      records: await journal.list(kind, {...filter, ...wanted}),
    })) ?? {};

  function pointOf(record) {
    const moment = KINDS[kind].when(record);
    return {day: dayOf(moment), part: parseInt(clockOf(moment), 10) / 24, value: measure(record)};
  }
  const points = records.map(pointOf).filter(({value}) => value !== null);

  return (
    <>
      <RangeTiles value={period} onChange={setPeriod} testID={`${testID}.range`} />
      {range && (
        <Text bold={points.length > 0} centered testID={`${testID}.latest`}>
          {points.length > 0 ? t('records.latest', {value: describe(points.at(-1).value)}) : t('records.noneInPeriod')}
        </Text>
      )}
      {points.length > 0 && (
        <TimeChart
          label={label}
          points={points}
          range={range}
          max={scaleEndFor(Math.max(...points.map(({value}) => value)))}
          joinDays={7}
          describe={({value}) => describe(value)}
          testID={testID}
        />
      )}
    </>
  );
}
