import {useEffect} from 'react';
import {useJournal, useMinute, useServices, useToday} from '../controls';
import {readTodaysDoses} from '../journal/doses/history';
import {isInFuture} from '../utilities/moments';

/** `{day, doses}`, where `doses` is undefined until it has been read. */
export function useTodaysDoses() {
  const {reminders} = useServices();
  const day = useToday();
  const doses = useJournal(['todaysDoses', useMinute()], readTodaysDoses);

  // A dose that comes due while the app is open is stored then, so that the timeline lists it.
  const unstoredId = doses?.findLast(dose => !dose.createdAt && !isInFuture(dose.scheduledAt))?.id;
  useEffect(() => {
    if (unstoredId) reminders.refresh();
  }, [reminders, unstoredId]);

  return {day, doses};
}
