import {addMonths, today} from '../../utilities/days';
import {hasEnded, lastDayOfCourse} from '../kinds/therapyCourse';
import {readDosesAround} from './history';
import {isCurrent, scheduleAt} from './plans';
import {daysApart} from './scheduleTypes';
import {readLastTaken, readMedications} from './stored';

const WEEK = 7;
const MONTHS_EARLIER = 24;

/** What is given less often than weekly gains `lastTaken` and `nextPlanned`: a moment each, or null. */
async function withLastAndNext(journal, medication) {
  if (daysApart(scheduleAt(medication)) <= WEEK) return medication;
  const taken = await readLastTaken(journal, medication.id, today());
  const {last, next} = await readDosesAround(journal, medication);
  const planned = last?.status === 'due' ? last : next[0];
  return {
    ...medication,
    lastTaken: taken && (taken.actedAt ?? taken.scheduledAt),
    nextPlanned: planned?.scheduledAt ?? null,
  };
}

/**
 * The one list of what is being taken, as `{medications, courses, earlier}`. `earlier` holds the disease-modifying
 * courses that have ended lately, since those may go on working.
 */
export async function currentMedications(journal) {
  const [medications, courses] = await Promise.all([
    readMedications(journal, today()),
    journal.list('therapyCourse', {from: addMonths(today(), -MONTHS_EARLIER), newestFirst: true}),
  ]);
  return {
    medications: await Promise.all(medications.filter(isCurrent).map(one => withLastAndNext(journal, one))),
    courses: courses.filter(course => !hasEnded(course)),
    earlier: courses
      .filter(course => hasEnded(course) && course.kind === 'disease-modifying')
      .sort((one, other) => lastDayOfCourse(other).localeCompare(lastDayOfCourse(one))),
  };
}

/** `{medications, courses}`: all that has been stopped or has ended. */
export const pastMedications = async journal => ({
  medications: (await readMedications(journal, today())).filter(medication => !isCurrent(medication)),
  courses: (await journal.list('therapyCourse', {newestFirst: true})).filter(hasEnded),
});
