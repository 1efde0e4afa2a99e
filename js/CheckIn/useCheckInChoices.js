import {useState} from 'react';
import {useJournal, useToday} from '../controls';
import {readCheckInDay} from '../journal/checkIns';
import {today} from '../utilities/days';

// A check-in begun just before midnight keeps its date. Choices left lying overnight belong to no day, and go.
const KEEPS_ITS_DATE_MS = 60 * 60 * 1000;
const isCurrent = begun => begun !== null && (begun.date === today() || Date.now() - begun.at < KEEPS_ITS_DATE_MS);

export const useCheckInDay = date => useJournal(['checkInDay', date], journal => readCheckInDay(journal, date));

/**
 * The check-in as Today shows it: the stored `checkIn` of its `date`, and `fatigue` and `mood` with what the user has
 * chosen since. `unsaved()` gives those choices, or null.
 */
export function useCheckInChoices() {
  const day = useToday();
  const [begun, setBegun] = useState(null);
  const date = isCurrent(begun) ? begun.date : day;
  const found = useCheckInDay(date);
  const {checkIn, later = []} = found?.date === date ? found : {};
  const storedAt = checkIn && checkIn.updatedAt;
  const {fatigue = null, mood = null} = {...checkIn, ...begun?.chosen};
  const isSaved = fatigue === checkIn?.fatigue && mood === checkIn.mood;
  // Once the check-in has been saved, here or in its editor, the board follows the journal again.
  const isOvertaken = begun?.storedAt !== undefined && storedAt !== undefined && begun.storedAt !== storedAt;
  if (begun && (isSaved || isOvertaken || !isCurrent(begun))) setBegun(null);

  function choose(chosen) {
    const before = isCurrent(begun) ? begun : {date: today()};
    setBegun({
      date: before.date,
      at: Date.now(),
      storedAt: before.date === date ? storedAt : undefined,
      chosen: {...before.chosen, ...chosen},
    });
  }
  const unsaved = () => (isCurrent(begun) ? begun : null);
  return {isRead: found !== undefined, date, checkIn, later, fatigue, mood, isSaved, choose, unsaved};
}
