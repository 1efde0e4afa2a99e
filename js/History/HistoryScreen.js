import {useMemo, useState} from 'react';
import {RangeTiles, Screen, Text, useJournal, useToday, useWording} from '../controls';
import {HealthBoards} from '../Health/HealthBoards';
import {readTrails} from '../journal/symptoms/readTrails';
import {rangeEnding} from '../utilities/days';
import {AdherenceBoard} from './Partials/AdherenceBoard';
import {AffectedMapBoard} from './Partials/AffectedMapBoard';
import {CheckInBoards} from './Partials/CheckInBoards';
import {LabBoards} from './Partials/LabBoards';
import {SymptomBarsBoard} from './Partials/SymptomBarsBoard';

function SymptomBoards({range}) {
  const read = useJournal(['trails', range], async journal => ({range, trails: await readTrails(journal, range)}));
  // Not drawn again for the old range while the new one is being read.
  return useMemo(
    () =>
      read && (
        <>
          <AffectedMapBoard {...read} />
          <SymptomBarsBoard {...read} />
        </>
      ),
    [read],
  );
}

export function HistoryScreen() {
  const {t, format} = useWording();
  const [rangeCode, setRangeCode] = useState('4w');
  const range = rangeEnding(rangeCode, useToday());
  return (
    <Screen title={t('more.history')}>
      <RangeTiles value={rangeCode} onChange={setRangeCode} testID="history.range" />
      <Text tone="muted" centered testID="history.days">
        {format.days(range)}
      </Text>
      <SymptomBoards range={range} />
      <CheckInBoards range={range} />
      <AdherenceBoard range={range} />
      <LabBoards range={range} />
      <HealthBoards range={range} />
    </Screen>
  );
}
