import {useState} from 'react';
import {MOOD_FACES} from '../codes/moods';
import {Board, Button, Card, DayInput, Labelled, List, Screen, useJournal, useToday, useWording} from '../controls';
import {day as dayField, futureProblem} from '../journal/fields';
import {addDays, eachDay} from '../utilities/days';
import {dayInWords} from './dayInWords';

function EarlierDayBoard({firstOffer, onOpen}) {
  const {t} = useWording();
  const [date, setDate] = useState(firstOffer);
  const [problem, setProblem] = useState();
  function open() {
    const found = dayField.safeParse(date).error?.issues[0].message ?? futureProblem(date);
    setProblem(found);
    if (!found) onOpen(date);
  }
  return (
    <Board title={t('checkIn.earlierDay')}>
      <Labelled label={t('common.date')} problem={problem} testID="checkIns.date">
        <DayInput
          label={t('common.date')}
          value={date}
          onChange={setDate}
          invalid={Boolean(problem)}
          testID="checkIns.date"
        />
      </Labelled>
      <Button look="secondary" label={t('checkIn.openDay')} onPress={open} testID="checkIns.open" />
    </Board>
  );
}

export function CheckInsScreen({route, navigation}) {
  const wording = useWording();
  const {t, format} = wording;
  const to = useToday();
  const week = {from: addDays(to, -6), to};
  const [checkIns, ratings] =
    useJournal(['checkIns', week], journal =>
      Promise.all([journal.list('checkIn', week), journal.list('fatigueRating', week)]),
    ) ?? [];
  // What was chosen on Today and not saved yet comes along.
  const {begun} = route.params;
  function open(date) {
    const isBegun =
      date === begun?.date && begun.storedAt === (checkIns.find(one => one.date === date)?.updatedAt ?? null);
    navigation.navigate('CheckInEditor', {date, chosen: isBegun ? begun.chosen : undefined});
  }

  function cardFor(date) {
    const checkIn = checkIns.find(one => one.date === date);
    const later = ratings.filter(one => one.date === date);
    return (
      <Card
        key={date}
        icon={checkIn ? (MOOD_FACES[checkIn.mood] ?? 'check-circle-outline') : 'plus-circle-outline'}
        title={format.longDay(date)}
        detail={dayInWords({checkIn, later}, wording) || t('checkIn.noEntry')}
        text={checkIn?.note}
        onPress={() => open(date)}
        testID="checkIns.day"
      />
    );
  }

  return (
    <Screen title={t('checkIn.listTitle')}>
      {checkIns && (
        <>
          <Board title={t('checkIn.lastSevenDays')}>
            <List>{eachDay(week).reverse().map(cardFor)}</List>
          </Board>
          <EarlierDayBoard firstOffer={addDays(to, -7)} onOpen={open} />
        </>
      )}
    </Screen>
  );
}
