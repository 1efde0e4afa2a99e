import {Board, useWording} from '../controls';
import {DoseCard} from './DoseCard';
import {useTodaysDoses} from './useTodaysDoses';

/** Shows nothing on a day without doses. */
export function TodayDosesBoard() {
  const {t} = useWording();
  const {day, doses} = useTodaysDoses();
  if (!doses?.length) return null;
  return (
    <Board title={t('dose.today')}>
      {doses.map(dose => (
        <DoseCard key={dose.id} dose={dose} day={day} />
      ))}
    </Board>
  );
}
