import {List, Text, useFolded, useJournal, useMinute, useWording} from '../../controls';
import {readDayOfDoses} from '../../journal/doses/day';
import {AsNeededTile} from './AsNeededTile';
import {DoseRow} from './DoseRow';
import {dueIn, TimeOfDay} from './TimeOfDay';

const isOpen = ({doses}) => dueIn(doses).length > 0;

/** What `readDayOfDoses` gives. Last night's doses leave it at the next opening, once they are recorded. */
export function useDayOfDoses() {
  const day = useJournal(['dayOfDoses', useMinute()], readDayOfDoses);
  const [isNightDone] = useFolded(day && !day.lastNight.some(isOpen));
  if (!day) return day;
  const lastNight = isNightDone ? [] : day.lastNight;
  return {...day, lastNight, isEmpty: [day.times, lastNight, day.unscheduled, day.asNeeded].flat().length === 0};
}

/** Single doses share one card. Once a time of day has several, each time has its own. */
function Times({times, latest, staysOpen}) {
  const cards = times.every(({doses}) => doses.length === 1) ? [times] : times.map(time => [time]);
  return cards
    .filter(card => card.length > 0)
    .map(card => (
      <List key={card[0].slot}>
        {card.map(time => (
          <TimeOfDay key={time.slot} {...time} isLatest={time === latest} staysOpen={staysOpen} />
        ))}
      </List>
    ));
}

/** With `inFull` nothing folds, and the as-needed doses are listed too. */
export function DayOfDoses({day: {times, lastNight, unscheduled, asNeeded}, inFull}) {
  const {t} = useWording();
  const hasTile = dose => asNeeded.some(({medication}) => medication.id === dose.medicationId);
  const others = unscheduled.filter(dose => inFull || !hasTile(dose));
  return (
    <>
      <Times times={times} latest={times.findLast(time => time.isNear && isOpen(time))} staysOpen={inFull} />
      {asNeeded.map(({medication, last}) => (
        <AsNeededTile key={medication.id} medication={medication} last={last} />
      ))}
      {others.length > 0 && (
        <List>
          {others.map(dose => (
            <DoseRow key={dose.id} dose={dose} />
          ))}
        </List>
      )}
      {/* Last, so that its Taken never stands where this morning's usually is. */}
      {lastNight.length > 0 && (
        <Text role="heading" aria-level={3} bold tone="advice" centered testID="dose.yesterday">
          {t('dose.yesterday')}
        </Text>
      )}
      <Times times={lastNight} staysOpen={inFull} />
    </>
  );
}
