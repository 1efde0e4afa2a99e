import {today} from '../../utilities/days';
import {unique} from '../../utilities/lists';
import {readMedicationChanges} from '../doses/changes';
import {currentMedications} from '../doses/current';
import {stateAt} from '../doses/plans';
import {firstSlotOf} from '../doses/slots';
import {readMedications} from '../doses/stored';
import {EMERGENCY_INFO_ID} from '../kinds/emergencyInfo';
import {PROFILE_ID} from '../kinds/profile';
import {readCheckInPeriods} from '../observations/checkIns';
import {readAdherence} from '../observations/doses';
import {readNotes} from './notes';
import {readQuestions} from './questions';
import {readSymptoms} from './readSymptoms';

/** The newest record of a topic up to the range's end, however old it is. */
const readLast = async (journal, kind, topic, {to}) =>
  (await journal.list(kind, {topic, to, newestFirst: true, limit: 1}))[0];

async function readPerson(journal) {
  const [profile, card] = await Promise.all([
    journal.get('profile', PROFILE_ID),
    journal.get('emergencyInfo', EMERGENCY_INFO_ID),
  ]);
  return {birthDate: profile?.birthDate, diagnosis: card?.diagnosisText ?? ''};
}

async function readTreatment(journal, range) {
  const [current, all, changes] = await Promise.all([
    currentMedications(journal),
    readMedications(journal, range.from),
    readMedicationChanges(journal, range),
  ]);
  const wasOver = one => ['stopped', 'ended'].includes(stateAt(one, firstSlotOf(range.from)));
  const hasChanged = ({id}) => changes.some(({medication}) => medication.id === id);
  return {
    current,
    changes,
    all,
    within: all.filter(one => hasChanged(one) || (one.startDate <= range.to && !wasOver(one))),
  };
}

async function readCourses(journal, range) {
  const [within, lastSteroids] = await Promise.all([
    journal.list('therapyCourse', range),
    readLast(journal, 'therapyCourse', 'corticosteroid', range),
  ]);
  return {within, lastSteroids};
}

async function readResults(journal, range) {
  const [within, lastMri, lastLab] = await Promise.all([
    journal.list('result', range),
    ...['mri', 'lab'].map(topic => readLast(journal, 'result', topic, range)),
  ]);
  return {within, lastMri, lastLab};
}

const READS = {
  person: readPerson,
  symptoms: readSymptoms,
  medications: readTreatment,
  doses: readAdherence,
  courses: readCourses,
  results: readResults,
  visits: (journal, range) => journal.list('appointment', range),
  questions: readQuestions,
  fatigue: readCheckInPeriods,
  mood: readCheckInPeriods,
  notes: readNotes,
};

/** The parts that a summary can have. */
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
