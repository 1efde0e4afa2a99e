import {strToU8} from 'fflate';
import {readContents} from '../../journal/exchange/contents';
import {KINDS} from '../../journal/kinds';
import {today} from '../../utilities/days';
import {now} from '../../utilities/moments';

export const fileWith = lists => ({format: 'ms-journal', version: 1, ...lists});
export const jsonBytes = value => strToU8(JSON.stringify(value));

export async function exportOf({backup, device}) {
  await backup.exportAll();
  return device.sharing.shared.at(-1).bytes;
}

export async function restore({backup, device}, bytes) {
  device.sharing.chosen = bytes;
  return backup.restore(await backup.check(await device.sharing.chooseFile()));
}

/** Every record, marker and picture, in an order that does not depend on how they came. */
export async function everythingIn({journal, device}) {
  const {records, deletions} = await readContents(journal);
  for (const list of Object.values(records)) list.sort((one, other) => (one.id < other.id ? -1 : 1));
  const pictures = {};
  for (const [name, bytes] of device.files.stored) pictures[name] = Buffer.from(bytes).toString('hex');
  return {records, deletions, pictures};
}

/** For each kind: the field that takes the user's text, and the other values of a record. */
const EXAMPLES = {
  symptom: ['note', () => ({startedAt: now(), type: 'numbness', regions: ['leftFoot'], intensity: 3})],
  symptomUpdate: ['note', () => ({at: now(), regions: ['leftFoot', 'leftLowerLeg'], intensity: 5})],
  checkIn: ['note', () => ({date: today(), fatigue: 0, mood: 3})],
  fatigueRating: [null, () => ({at: now(), fatigue: 8})],
  note: ['text', () => ({at: now()})],
  medication: ['substance', () => ({name: 'Vitamin D', startDate: today()})],
  medicationPlan: ['doseText', () => ({from: now().slice(0, 16), scheduleType: 'daily', times: ['08:00']})],
  doseEvent: ['doseText', () => ({status: 'taken', actedAt: now()})],
  therapyCourse: ['notes', () => ({kind: 'corticosteroid', substance: 'Steroid', startDate: today(), durationDays: 5})],
  doctor: ['practice', () => ({name: 'Neurology'})],
  appointment: ['outcome', () => ({startsAt: now(), questions: [{id: 'q1', text: 'Is it the heat?', order: 0}]})],
  result: ['description', () => ({kind: 'lab', date: today(), title: 'Lymphocytes', labValue: 0.8, unit: '/nl'})],
  document: ['title', picture => ({pageFiles: [picture]})],
  exercise: ['instructions', picture => ({name: 'Leg press', category: 'strength', photoPath: picture})],
  exerciseSession: [null, () => ({date: now(), sets: [{reps: 10, weightKg: 32.5}]})],
  gameResult: [null, () => ({gameCode: 'cardPairs', playedAt: now(), score: 7, durationSec: 60})],
  healthSample: [null, () => ({kind: 'steps', date: today(), value: 4200})],
  emergencyInfo: ['allergies', () => ({contactPhone: '0123'})],
  profile: ['name', () => ({})],
};

/** Saves a record of this kind, under the newest of its possible parents. Null if it needs one and there is none. */
export async function addExample({journal, pictures}, kind, text = 'Größe', bytes = Uint8Array.of(0xff, 0xd8, 1)) {
  const [textField, valuesOf] = EXAMPLES[kind];
  const {parent, files} = KINDS[kind];
  const [above] = parent ? await journal.list(parent.kinds[0], {newestFirst: true, limit: 1}) : [];
  if (parent && !parent.whenGone && !above) return null;
  return journal.save(kind, {
    ...valuesOf(files && (await pictures.add(bytes))),
    ...(textField && {[textField]: text}),
    ...(above && {[parent.field]: above.id}),
    ...(above && kind === 'document' && {linkedType: parent.kinds[0]}),
  });
}

export async function addOneOfEach(services) {
  for (const kind of Object.keys(KINDS)) await addExample(services, kind);
}
