// A missed dose is not stored. It follows from its medication's plans, and still has its place in the timeline.
import {addDays, earlierDay, laterDay, today} from '../../utilities/days';
import {instantOf} from '../../utilities/moments';
import {readDoseDayBefore, readDosesOf} from '../doses/history';
import {dayOfDose} from '../doses/status';
import {readMedications} from '../doses/stored';

const entryOf = dose => ({
  kind: 'doseEvent',
  day: dayOfDose(dose),
  instant: instantOf(dose.scheduledAt),
  record: dose,
  parent: dose.medication,
});

/**
 * The `entries` for the missed doses of these medications at the end of a range. Going back from their last dose,
 * it works out at most `mostDays`, and gives the first of them as `stoppedAt` if the range has more.
 */
export async function readMissed(journal, medicationIds, range, mostDays) {
  if (medicationIds.length === 0) return {entries: []};
  const medications = (await readMedications(journal, range.from)).filter(({id}) => medicationIds.includes(id));
  const to = await readDoseDayBefore(journal, medications, addDays(earlierDay(range.to, today()), 1));
  if (!to || to < range.from) return {entries: []};
  const from = mostDays ? laterDay(range.from, addDays(to, 1 - mostDays)) : range.from;
  const doses = await readDosesOf(journal, medications, {from, to});
  const missed = doses.filter(dose => dose.status === 'missed' && !dose.createdAt);
  return {entries: missed.map(entryOf), stoppedAt: from > range.from ? from : null};
}
