import {addDays, today} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {minutesBetween, now} from '../../utilities/moments';
import {readDosesOf} from './history';
import {planAt, stateAt} from './plans';
import {isAsNeeded} from './scheduleTypes';
import {dayOfDose, missedFrom} from './status';
import {readLastTaken, readMedications} from './stored';

const NEAR_MINUTES = 120;

const byTimeOfDay = doses =>
  [...grouped(doses, dose => dose.slot)].map(([slot, own]) => ({
    slot,
    doses: own,
    isNear: minutesBetween(now(), own[0].scheduledAt) <= NEAR_MINUTES,
  }));

/**
 * Today's `times` of day, and those of `lastNight` that are less than twelve hours old, as `{slot, doses, isNear}`.
 * `unscheduled` are today's other doses, and `asNeeded` the medications of that kind, as `{medication, last}`.
 */
export async function readDayOfDoses(journal) {
  const [day, yesterday] = [today(), addDays(today(), -1)];
  const medications = await readMedications(journal, yesterday);
  const withLast = async medication => ({medication, last: await readLastTaken(journal, medication.id, day)});
  const [doses, ...asNeeded] = await Promise.all([
    readDosesOf(journal, medications, {from: yesterday, to: day}),
    ...medications.filter(one => stateAt(one) === 'running' && isAsNeeded(planAt(one))).map(withLast),
  ]);
  const [todays, earlier] = [day, yesterday].map(wanted => doses.filter(dose => dayOfDose(dose) === wanted));
  return {
    times: byTimeOfDay(todays.filter(dose => dose.slot)),
    lastNight: byTimeOfDay(earlier.filter(dose => dose.slot && Date.now() < missedFrom(dose))),
    unscheduled: todays.filter(dose => !dose.slot),
    asNeeded,
    hasMedications: medications.length > 0,
  };
}
