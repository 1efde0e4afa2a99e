import {memo, useState} from 'react';
import {RangeTiles, Screen, Text, useJournal, useToday, useWording} from '../controls';
import {HealthBoards} from '../Health/HealthBoards';
import {readSummary} from '../journal/report/summary';
import {rangeEnding} from '../utilities/days';
import {AdherenceBoard} from './Partials/AdherenceBoard';
import {AffectedMapBoard} from './Partials/AffectedMapBoard';
import {CheckInBoards} from './Partials/CheckInBoards';
import {LabBoards} from './Partials/LabBoards';
import {OverviewBoard} from './Partials/OverviewBoard';

const PARTS_SHOWN = ['symptoms', 'medications', 'doses', 'courses', 'results', 'visits', 'fatigue'];

// Not drawn again for the old range while the new one is being read.
const JournalBoards = memo(function JournalBoards({summary}) {
  const {range, parts} = summary;
  return (
    <>
      <AffectedMapBoard trails={parts.symptoms.trails} range={range} />
      <OverviewBoard summary={summary} />
      <CheckInBoards periods={parts.fatigue} />
      <AdherenceBoard adherence={parts.doses} />
      <LabBoards results={parts.results.within} range={range} />
      <HealthBoards range={range} />
    </>
  );
});

export function HistoryScreen() {
  const {t, format} = useWording();
  const [rangeCode, setRangeCode] = useState('4w');
  const range = rangeEnding(rangeCode, useToday());
  const summary = useJournal(['history', range], journal => readSummary(journal, range, PARTS_SHOWN));
  return (
    <Screen title={t('more.history')}>
      <RangeTiles value={rangeCode} onChange={setRangeCode} testID="history.range" />
      <Text tone="muted" centered testID="history.days">
        {format.days(range)}
      </Text>
      {summary && <JournalBoards summary={summary} />}
    </Screen>
  );
}
