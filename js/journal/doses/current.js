import {today} from '../../utilities/days';
import {lastDayOfCourse} from '../kinds/therapyCourse';
import {isRunning, planAt} from './schedule';
import {lastSlotOf} from './slots';

export const byName = (one, other) => one.name.localeCompare(other.name);

const asItStood = (medication, day) =>
  day < today() ? {...medication, ...planAt(medication, lastSlotOf(day)), earlierPlans: []} : medication;

/** What is being taken on a day. The latest disease-modifying course may go on working, so it comes last even when over. */
export async function currentMedications(journal, day) {
  const [all, running, [latest]] = await Promise.all([
    journal.list('medication'),
    journal.list('therapyCourse', {from: day, to: day}),
    journal.list('therapyCourse', {topic: 'disease-modifying', to: day, newestFirst: true, limit: 1}),
  ]);
  const medications = all
    .map(medication => asItStood(medication, day))
    .filter(medication => planAt(medication, lastSlotOf(day)).startDate <= day && isRunning(medication, day))
    .sort(byName);
  const isListed = !latest || running.some(course => course.id === latest.id);
  return {medications, courses: isListed ? running : [...running, latest]};
}

/** `{current, past}`, each `{medications, courses}`. Here, what has yet to begin counts as current. */
export async function readMedicationList(journal, day) {
  const medications = (await journal.list('medication')).sort(byName);
  const courses = await journal.list('therapyCourse', {newestFirst: true});
  const part = isCurrent => ({
    medications: medications.filter(medication => isRunning(medication, day) === isCurrent),
    courses: courses.filter(course => lastDayOfCourse(course) >= day === isCurrent),
  });
  return {current: part(true), past: part(false)};
}
