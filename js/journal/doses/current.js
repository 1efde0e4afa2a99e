import {today} from '../../utilities/days';
import {isRunning, planAt} from './schedule';
import {lastSlotOf} from './slots';

export const byName = (one, other) => one.name.localeCompare(other.name);

const asItStood = (medication, day) =>
  day < today() ? {...medication, ...planAt(medication, lastSlotOf(day)), earlierPlans: []} : medication;

/** What is being taken on a day. The latest disease-modifying course counts even when over, since it goes on working. */
export async function currentMedications(journal, day) {
  const [all, running, [latest]] = await Promise.all([
    journal.list('medication'),
    journal.list('therapyCourse', {from: day, to: day}),
    journal.list('therapyCourse', {topic: 'disease-modifying', to: day, newestFirst: true, limit: 1}),
  ]);
  const medications = all
    .map(medication => asItStood(medication, day))
    .filter(medication => medication.startDate <= day && isRunning(medication, day))
    .sort(byName);
  const isListed = !latest || running.some(course => course.id === latest.id);
  return {medications, courses: isListed ? running : [...running, latest]};
}
