import {screen, waitFor} from '@testing-library/react-native';
import {restore} from '../Backup/support';
import {launch, openApp, press, quickAdd, relaunch, setNow, textsOf, type} from '../support';
import {bytesOf, CODE, deviceAtOldFolder, updatedDevice} from './support';

beforeEach(() => setNow('2027-01-05T10:00:00+01:00'));

const linesOf = testID => textsOf(testID).map(text => text.replaceAll('\n', ' '));
const shown = async testID => (await screen.findAllByTestId(testID)) && linesOf(testID).join('\n');

async function expectFound(words, ...rows) {
  await type('timeline.search', words);
  await waitFor(() => expect(linesOf('timeline.row')).toEqual(rows.map(row => expect.stringMatching(row))));
}

const joinSync = ({sync}) => sync.turnOn({place: 'standIn', code: CODE}).then(sync.now);

test.each([
  ['database', 2, async () => launch(await updatedDevice())],
  ['export', 2, () => openApp({seed: app => restore(app, bytesOf('export.zip'))})],
  ['sync folder', 0, () => openApp({device: deviceAtOldFolder(), seed: joinSync})],
])('the %s of version 1.0 opens whole', async (_, healthValues, open) => {
  const {journal, device} = await open();
  await press('tab.timeline');
  await expectFound('größe', /Slept badly: Größe, 5 µg, 頭痛/);
  await expectFound('numbness', /5 of 10/, /5 of 10/, /left foot.*3 of 10/i);
  await expectFound('mistake');
  await expectFound('spasticity', /right hand.*4 of 10.*30 min/i);
  await expectFound('methylprednisolone', /1,000 mg/);
  await expectFound('lymphocytes', /Letter from the lab.*2 pages/, /0\.8 G\/l/);
  await expectFound('press', /Leg press/);

  await press('tab.medications');
  const medications = await shown('medication.row');
  expect(medications).toMatch(/^Tecfidera(?=.*240 mg)(?=.*0?9:00)(?=.*20:00)/m);
  expect(medications).toMatch(/^Kesimpta(?=.*20 mg)(?=.*(28 days|4 weeks))/m);
  expect(medications).toMatch(/^Baclofen.*stopped/im);
  expect(medications).not.toContain('Magnesium');
  await press('tab.more', 'more.info', 'info.emergency');
  expect(await shown('emergencyCard')).toMatch(/Kim Müller.*MS since 2019.*Penicillin.*Alex.*Kesimpta/s);

  const recorded = (await journal.list('doseEvent')).filter(({status}) => status !== 'missed');
  expect(
    recorded.map(({scheduledAt, status, doseText}) => `${scheduledAt.slice(8, 16)} ${status} ${doseText}`),
  ).toEqual([
    '01T08:00 taken 120 mg',
    '01T20:00 taken 120 mg',
    '01T21:00 taken 20 mg',
    '01T22:00 skipped 10 mg',
    '03T08:00 taken 120 mg',
    '04T09:00 taken 240 mg',
    '05T09:00 taken 240 mg',
  ]);
  const [[doctor], [letter], [exercise]] = await Promise.all(
    ['doctor', 'document', 'exercise'].map(kind => journal.list(kind)),
  );
  const questions = [
    {text: 'Is it the heat?', answered: true},
    {text: 'May I drive?', answered: false},
  ];
  expect(await journal.list('appointment')).toMatchObject([{doctorId: doctor.id, location: '', questions}]);
  expect(await journal.list('checkIn')).toMatchObject([
    {fatigue: 6, mood: 3},
    {fatigue: 0, mood: 5},
  ]);
  expect(await journal.list('exerciseSession')).toMatchObject([{sets: [{reps: 10, weightKg: 32.5}]}]);
  expect([await journal.count('gameResult'), await journal.count('healthSample')]).toEqual([1, healthValues]);
  expect([...letter.pageFiles, exercise.photoPath].map(name => device.files.stored.get(name)[2])).toEqual([1, 2, 101]);
});

describe('a draft of version 1.0 can be finished', () => {
  let app;
  // The second launch is the one that clears away pictures that nothing holds.
  beforeEach(async () => void (app = await relaunch(await launch(await updatedDevice()))));
  const newest = async kind => (await app.journal.list(kind, {newestFirst: true, limit: 1}))[0];

  test('of a symptom', async () => {
    await press('today.logSymptom', 'symptom.save');
    expect(await newest('symptom')).toMatchObject({type: 'tingling', regions: ['leftHand'], intensity: 2});
  });

  test('of a document, with its page', async () => {
    await press('tab.more', 'more.documents', 'document.add', 'document.save');
    const {title, pageFiles} = await newest('document');
    expect([title, app.device.files.stored.get(pageFiles[0])[2]]).toEqual(['Half scanned', 3]);
  });

  test('of a note', async () => {
    await quickAdd('note');
    await press('note.save');
    expect(await newest('note')).toMatchObject({text: 'Not saved yet', at: '2027-01-05T09:10:00+01:00'});
  });

  test('of a change to a medication', async () => {
    await press('tab.medications');
    await press((await screen.findAllByText(/^Kesimpta/))[0], 'medication.edit', 'medication.save');
    expect(await app.journal.list('medication')).toContainEqual(expect.objectContaining({substance: 'Ofatumumab'}));
  });

  test('of a new medication', async () => {
    await press('tab.medications', 'medication.add', 'medication.save');
    expect(await shown('medication.row')).toMatch(/^Vitamin D(?=.*1000 IU)(?=.*12:30)/m);
  });
});
