import {today} from '../../utilities/days';
import {unique} from '../../utilities/lists';
import {currentMedications} from '../doses/current';
import {PROFILE_ID} from '../kinds/profile';
import {lastDayOfCourse} from '../kinds/therapyCourse';
import {readCheckInPeriods} from '../observations/checkIns';
import {readAdherence} from '../observations/doses';
import {readWholeTrails} from '../symptoms/readTrails';
import {openQuestions} from '../visits';

// One that runs through the whole range is no news, and stands among the current medications.
const beganOrEndedIn = (course, {from, to}) => course.startDate >= from || lastDayOfCourse(course) <= to;

const READS = {
  medications: currentMedications,
  questions: openQuestions,
  symptoms: readWholeTrails,
  courses: async (journal, range) =>
    (await journal.list('therapyCourse', range)).filter(course => beganOrEndedIn(course, range)),
  fatigue: readCheckInPeriods,
  mood: readCheckInPeriods,
  results: (journal, range) => journal.list('result', range),
  doses: readAdherence,
  notes: (journal, range) => Promise.all([journal.list('note', range), journal.list('checkIn', range)]),
};

/** The parts that a summary can have, in the order of the printed report. */
export const PARTS = Object.keys(READS);

/** What the journal holds of a range, by part. A part that is not asked for is not read, so it cannot leak. */
export async function readSummary(journal, range, parts) {
  const reads = unique(parts.map(part => READS[part]));
  const [profile, ...found] = await Promise.all([
    journal.get('profile', PROFILE_ID),
    ...reads.map(read => read(journal, range)),
  ]);
  const byPart = Object.fromEntries(parts.map(part => [part, found[reads.indexOf(READS[part])]]));
  return {name: profile?.name ?? '', range, madeOn: today(), parts: byPart};
}
