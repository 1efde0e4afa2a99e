import {Board, TimeChart, useJournal, useWording} from '../../controls';
import {
  CHECK_IN_SCALES,
  checkInObservations,
  checkInPoints,
  readCheckInPeriods,
} from '../../journal/observations/checkIns';
import {Observation} from './Observation';

export function CheckInBoards({range}) {
  const wording = useWording();
  const {t, format} = wording;
  const periods = useJournal(['checkInPeriods', range], journal => readCheckInPeriods(journal, range));
  if (!periods) return null;
  return Object.entries(CHECK_IN_SCALES).map(([scale, bounds]) => {
    const points = checkInPoints(periods.current, scale);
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
            describe={describe}
            testID={`history.${scale}`}
          />
        )}
      </Board>
    );
  });
}
