import {Board, Card, List, Text, TimeChart, useWording} from '../../controls';
import {labValueInWords} from '../../journal/kinds/result';
import {labObservation, labScale, labSeries, labTable} from '../../journal/observations/labs';
import {joinFilled} from '../../utilities/text';
import {Observation} from './Observation';

function LabBoard({series, range}) {
  const wording = useWording();
  const {title, unit, measured} = series;
  const {reference, rows} = labTable(series, wording);
  const beyondChart = rows.some(row => row.reference) ? rows : rows.filter(row => !row.isMeasured);
  return (
    <Board title={joinFilled([title, unit && `(${unit})`], ' ')} testID="history.lab">
      {measured.length > 0 && <Observation>{labObservation(series, wording)}</Observation>}
      {reference !== '' && <Text tone="muted">{reference}</Text>}
      {measured.length > 0 && (
        <TimeChart
          label={wording.t('labs.chart', {title})}
          points={measured.map(({date, labValue}) => ({day: date, value: labValue}))}
          range={range}
          {...labScale(series)}
          describe={({value}) => labValueInWords(value, unit, wording)}
          testID="history.lab.chart"
        />
      )}
      {beyondChart.length > 0 && (
        <List>
          {beyondChart.map(row => (
            <Card
              key={row.id}
              title={joinFilled([row.day, row.value], ': ')}
              detail={row.reference}
              text={row.note}
              testID="history.lab.row"
            />
          ))}
        </List>
      )}
    </Board>
  );
}

export function LabBoards({results, range}) {
  const {t} = useWording();
  const all = labSeries(results);
  if (all.length > 0) return all.map(series => <LabBoard key={series.key} series={series} range={range} />);
  return (
    <Board title={t('labs.title')}>
      <Text>{t('labs.none')}</Text>
    </Board>
  );
}
