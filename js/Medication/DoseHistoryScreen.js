import {useState} from 'react';
import {Board, Button, EmptyState, Row, Screen, Text, useJournal, useMinute, useToday, useWording} from '../controls';
import {readSchedule} from '../journal/doses/history';
import {dayOfDose, isActedOn} from '../journal/doses/status';
import {countsInWords} from '../journal/doses/wording';
import {addDays, earlierDay} from '../utilities/days';
import {grouped} from '../utilities/lists';
import {isInFuture} from '../utilities/moments';
import {DoseCard} from './DoseCard';

const WEEK = 7;

async function readWeek(journal, to) {
  const range = {from: addDays(to, 1 - WEEK), to};
  const doses = (await readSchedule(journal, range)).filter(dose => isActedOn(dose) || !isInFuture(dose.scheduledAt));
  return {range, doses};
}

export function DoseHistoryScreen({route}) {
  const wording = useWording();
  const {t, format} = wording;
  const today = useToday();
  const [chosenDay, setChosenDay] = useState(route.params?.day);
  const to = chosenDay ?? today;
  const week = useJournal(['doseHistory', to, useMinute()], journal => readWeek(journal, to));

  const step = (name, days) => (
    <Button
      compact
      look="secondary"
      label={t(`dose.${name}`)}
      disabled={days > 0 && to >= today}
      onPress={() => setChosenDay(earlierDay(addDays(to, days), today))}
      repeatable
      testID={`doseHistory.${name}`}
    />
  );
  const days = week && [...grouped(week.doses, dayOfDose)].sort(([one], [other]) => other.localeCompare(one));
  return (
    <Screen title={t('dose.history')}>
      <Row wrap>
        {step('earlier', -WEEK)}
        {step('later', WEEK)}
      </Row>
      {week && (
        <Text size="button" tone="accent" centered testID="doseHistory.range">
          {format.days(week.range)}
        </Text>
      )}
      {days?.length === 0 && <EmptyState icon="pill" title={t('dose.noneInWeek')} />}
      {days?.length > 0 && (
        <Text tone="muted" centered testID="doseHistory.counts">
          {countsInWords(week.doses, wording)}
        </Text>
      )}
      {days?.map(([day, doses]) => (
        <Board key={day} title={format.longDay(day)}>
          {doses.map(dose => (
            <DoseCard key={dose.id} dose={dose} day={day} />
          ))}
        </Board>
      ))}
    </Screen>
  );
}
