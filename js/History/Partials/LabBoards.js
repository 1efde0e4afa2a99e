import {Board, Text, TimeChart, useJournal, useWording} from '../../controls';
import {labObservation, labScale, labValueInWords, readLabSeries} from '../../journal/observations/labs';
import {joinFilled} from '../../utilities/text';
import {Observation} from './Observation';

function LabBoard({series, range}) {
  const wording = useWording();
  const {t} = wording;
  const {title, unit, results} = series;
  const {referenceRange} = results.at(-1);
  return (
    <Board title={joinFilled([title, unit && `(${unit})`], ' ')} testID="history.lab">
      <Observation>{labObservation(series, wording)}</Observation>
      {referenceRange !== '' && <Text tone="muted">{t('result.referenceIs', {range: referenceRange})}</Text>}
      <TimeChart
        label={t('labs.chart', {title})}
        points={results.map(({date, labValue}) => ({day: date, value: labValue}))}
        range={range}
        {...labScale(series)}
        describe={({value}) => labValueInWords(value, unit, wording)}
        testID="history.lab.chart"
      />
    </Board>
  );
}

export function LabBoards({range}) {
  const {t} = useWording();
  const read = useJournal(['labSeries', range], async journal => ({range, all: await readLabSeries(journal, range)}));
  if (!read) return null;
  if (read.all.length > 0)
    return read.all.map(series => <LabBoard key={series.key} series={series} range={read.range} />);
  return (
    <Board title={t('labs.title')}>
      <Text>{t('labs.none')}</Text>
    </Board>
  );
}
