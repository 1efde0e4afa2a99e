import {Board, useWording} from '../controls';
import {DayOfDoses, useDayOfDoses} from './Partials/DayOfDoses';

/** Shows nothing on a day without doses. */
export function TodayDosesBoard() {
  const {t} = useWording();
  const day = useDayOfDoses();
  if (!day || day.isEmpty) return null;
  return (
    <Board title={t('dose.today')} testID="today.doses">
      <DayOfDoses day={day} />
    </Board>
  );
}
