import {useState} from 'react';
import {
  Board,
  Button,
  EmptyState,
  List,
  Row,
  Screen,
  Text,
  useJournal,
  useMinute,
  useToday,
  useWording,
} from '../controls';
import {isHistory, readDoseDayBefore, readDosesOf} from '../journal/doses/history';
import {scheduleAt} from '../journal/doses/plans';
import {daysApart} from '../journal/doses/scheduleTypes';
import {slotAt, slotOf} from '../journal/doses/slots';
import {dayOfDose, timeOfDose} from '../journal/doses/status';
import {readMedications} from '../journal/doses/stored';
import {countsInWords, nameInWords, slotInWords} from '../journal/doses/wording';
import {addDays, earlierDay, laterDay} from '../utilities/days';
import {grouped} from '../utilities/lists';
import {DoseRow} from './Partials/DoseRow';

const WEEK = 7;
const DOSE_DAYS_A_PAGE = 14;
const MOST_OWN_DOSES = 60;

/** A week of all medications, or the last days with doses of one, however far apart those are. */
async function readPage(journal, medicationId, lastDay) {
  const all = await readMedications(journal);
  const own = all.find(({id}) => id === medicationId);
  const medications = medicationId ? [own].filter(Boolean) : all;
  const to = (own && (await readDoseDayBefore(journal, medications, addDays(lastDay, 1)))) ?? lastDay;
  const length = own ? DOSE_DAYS_A_PAGE * (daysApart(scheduleAt(own, slotAt(to, '23:59'))) || WEEK) : WEEK;
  const found = (await readDosesOf(journal, medications, {from: addDays(to, 1 - length), to})).filter(isHistory);
  const oldest = own && (found.at(-MOST_OWN_DOSES) ?? found[0]);
  const from = laterDay(addDays(to, 1 - length), oldest ? dayOfDose(oldest) : '');
  const doses = found.filter(dose => dayOfDose(dose) >= from);
  return {own, range: {from, to}, doses, earlier: await readDoseDayBefore(journal, medications, from)};
}

function Doses({title, doses, titleOf}) {
  return (
    <Board title={title}>
      <List>
        {doses.map(dose => (
          <DoseRow key={dose.id} dose={dose} title={titleOf?.(dose)} />
        ))}
      </List>
    </Board>
  );
}

export function DoseHistoryScreen({route}) {
  const {medicationId, day: firstShown} = route.params ?? {};
  const wording = useWording();
  const {t, format} = wording;
  const today = useToday();
  // The last day of this page, and of those that led back to it.
  const [[lastDay = today, ...cameFrom], setPages] = useState([firstShown]);
  const page = useJournal(['doseHistory', medicationId, lastDay, useMinute()], journal =>
    readPage(journal, medicationId, lastDay),
  );
  if (!page) return <Screen title={t('dose.history')} />;

  const {own, range, doses, earlier} = page;
  const later = cameFrom.length > 0 ? cameFrom : [earlierDay(addDays(lastDay, WEEK), today)];
  const step = (name, pages) => (
    <Button
      compact
      look="secondary"
      label={t(`dose.${name}`)}
      disabled={!pages}
      onPress={() => setPages(pages)}
      repeatable
      testID={`doseHistory.${name}`}
    />
  );
  const dateOf = dose => slotInWords(slotOf(timeOfDose(dose)), wording);
  return (
    <Screen title={t('dose.history')}>
      <Row wrap>
        {step('earlier', earlier && [earlier, lastDay, ...cameFrom])}
        {step('later', lastDay < today && later)}
      </Row>
      <Text size="button" tone="accent" centered testID="doseHistory.range">
        {format.days(range)}
      </Text>
      {doses.length === 0 ? (
        <EmptyState icon="pill" title={t('dose.noneOnTheseDays')} />
      ) : (
        <Text tone="muted" centered testID="doseHistory.counts">
          {countsInWords(doses, wording)}
        </Text>
      )}
      {own && doses.length > 0 && (
        <Doses title={nameInWords(own, wording)} doses={[...doses].reverse()} titleOf={dateOf} />
      )}
      {!own &&
        [...grouped(doses, dayOfDose)]
          .sort(([one], [other]) => other.localeCompare(one))
          .map(([day, ofDay]) => <Doses key={day} title={format.longDay(day)} doses={ofDay} />)}
    </Screen>
  );
}
