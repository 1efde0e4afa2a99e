import {Board, Text, TimeChart, useWording} from '../../controls';
import {
  CHECK_IN_SCALES,
  checkInAverages,
  checkInObservations,
  checkInPoints,
} from '../../journal/observations/checkIns';
import {Observation} from './Observation';

export function CheckInBoards({periods}) {
  const wording = useWording();
  const {t, format} = wording;
  return Object.entries(CHECK_IN_SCALES).map(([scale, bounds]) => {
    const points = checkInPoints(periods.current, scale);
    const averages = checkInAverages(periods.current, scale, wording);
    const describe = ({value}) =>
      scale === 'mood' ? `${value} (${t(`codes.mood.${value}`)})` : t('common.ofTen', {value: format.number(value)});
    return (
      <Board key={scale} title={t(`codes.scale.${scale}`)}>
        {checkInObservations(periods, scale, wording).map(sentence => (
          <Observation key={sentence}>{sentence}</Observation>
        ))}
        {points.length > 0 && (
          <TimeChart
            label={t(`history.chart.${scale}`)}
            points={points}
            range={periods.range}
            {...bounds}
            averages={averages}
            describe={describe}
            testID={`history.${scale}`}
          />
        )}
        {averages.length > 0 && (
          <Text size="small" tone="muted">
            {t('report.legend.averages')}
          </Text>
        )}
      </Board>
    );
  });
}
