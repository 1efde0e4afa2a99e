import {useState} from 'react';
import {RangeTiles, Screen, useToday, useWording} from '../controls';
import {HealthBoards} from '../Health/HealthBoards';
import {rangeEnding} from '../utilities/days';
import {AdherenceBoard} from './Partials/AdherenceBoard';
import {LabBoards} from './Partials/LabBoards';

export function HistoryScreen() {
  const {t} = useWording();
  const [rangeCode, setRangeCode] = useState('4w');
  const range = rangeEnding(rangeCode, useToday());
  return (
    <Screen title={t('more.history')}>
      <RangeTiles value={rangeCode} onChange={setRangeCode} testID="history.range" />
      <AdherenceBoard range={range} />
      <LabBoards range={range} />
      <HealthBoards range={range} />
    </Screen>
  );
}
