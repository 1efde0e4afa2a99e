import {addDays, earlierDay, laterDay, OPEN_END, today} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {withParents} from '../entries';
import {parseRows} from '../reading';
import {createFinder} from './finder';
import {inRows} from './grouping';
import {readMissed} from './missedDoses';

const PAGE_DAYS = 7;
const MOST_COMING_DAYS = 120;
const MOST_DOSE_DAYS = 56;
// After the empty day of rows that are only searched, and before any real one.
const EARLIEST_DAY = '0';

async function entriesOf(journal, rows) {
  const byKind = [...grouped(rows, row => row.kind)].map(async ([kind, own]) => {
    const entries = await withParents(journal, kind, parseRows(own));
    return entries.map((entry, index) => {
      const {day, instant, isEnd} = own[index];
      return {key: `${kind} ${entry.record.id} ${isEnd}`, kind, day, instant, isEnd: Boolean(isEnd), ...entry};
    });
  });
  return (await Promise.all(byKind)).flat();
}

/** The `days` with rows that make the page at the end of `range`, and its first day as `next`, if more may follow. */
async function planPage(finder, range) {
  let days = await finder.latestDays(range, PAGE_DAYS);
  if (days.length < PAGE_DAYS) return {days, next: null};
  // What is still to come stays on one page, to be folded there. With a wrong clock, that could be everything.
  if (days.at(-1) > today())
    days = await finder.latestDays({...range, from: laterDay(range.from, today())}, MOST_COMING_DAYS);
  return {days, next: days.at(-1)};
}

/**
 * A page of whole days before the day `before`, newest first, for a `filter` of `{types, from, to, search, labels}`.
 * An entry is `{key, kind, day, record, parent, isEnd}`. One that stands for a day's records has them as `all`, and a
 * round has `members` in place of a record. `next` is the following page's `before`. A page that is read again is
 * given its `next` as `firstDay`, and then holds the same days.
 */
export async function readTimeline(journal, filter, before = OPEN_END, firstDay = null) {
  const finder = createFinder(journal, filter);
  const rest = {from: filter.from || EARLIEST_DAY, to: earlierDay(filter.to || OPEN_END, addDays(before, -1))};
  const plan = firstDay
    ? {days: await finder.latestDays({...rest, from: firstDay}), next: firstDay}
    : await planPage(finder, rest);
  const planned = {...rest, from: plan.next ?? rest.from};
  const [missed, stored] = await Promise.all([
    finder.medicationsIfMissed().then(ids => readMissed(journal, ids, planned, firstDay ? null : MOST_DOSE_DAYS)),
    finder.rowsOn(plan.days).then(rows => entriesOf(journal, rows)),
  ]);
  const next = missed.stoppedAt ?? plan.next;
  // A symptom or therapy belongs to every range that it overlaps.
  const lasting = !next && filter.from ? await entriesOf(journal, await finder.rowsLastingInto(filter.from)) : [];
  return {entries: inRows([...stored.filter(({day}) => !next || day >= next), ...lasting, ...missed.entries]), next};
}
