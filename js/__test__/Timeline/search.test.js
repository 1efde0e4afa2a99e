import {screen} from '@testing-library/react-native';
import {openApp, press, textsOf, type} from '../support';

async function seed({journal}) {
  const on = day => `2026-12-${String(day).padStart(2, '0')}T08:00:00+01:00`;
  const note = (day, text) => journal.save('note', {at: on(day), text});
  const symptom = (day, type, regions, more) =>
    journal.save('symptom', {startedAt: on(day), type, regions, intensity: 3, durationMinutes: 5, ...more});
  await note(1, 'Only 50% today');
  await note(2, 'Übelkeit und Kopfschmerzen');
  await note(3, '500 steps, left_over, 2,5 km');
  await symptom(4, 'numbness', ['leftFoot'], {circumstances: ['noInfection']});
  await symptom(5, 'tingling', ['leftThumb', 'rightFoot'], {circumstances: ['fever']});
  await symptom(6, 'spasticity', ['leftFoot', 'rightFoot']);
  await note(7, 'Didn’t reach the café');
  await journal.save('exercise', {id: 'bridge', name: 'Bridge', category: 'physio'});
  await journal.save('exerciseSession', {exerciseId: 'bridge', date: on(8), completed: false});
}
const days = () => textsOf('timeline.day').map(text => Number(/\d+/.exec(text)));

async function expectFinds(table) {
  await press('tab.timeline');
  const found = {};
  for (const search of Object.keys(table)) {
    await type('timeline.search', search);
    found[search] = days();
  }
  expect(found).toEqual(table);
}

test("the user's words are found as they stand, but for case, accents, apostrophes and the marks around them", async () => {
  await openApp({seed});
  await expectFinds({
    '50%': [1],
    _: [3],
    '2,5': [3],
    übelkeit: [2],
    '  U\u0308BELKEIT ': [2],
    ubelkeit: [2],
    schmerz: [2],
    cafe: [7],
    '“café”?': [7],
    "didn't": [7],
    'didn´t': [7],
    "'; --": [],
  });
});

test('labels are found whole, in the plural and by everyday words', async () => {
  await openApp({seed});
  await expectFinds({
    'left foot': [6, 4],
    'left foot,': [6, 4],
    'numb left leg': [4],
    'Numbness · left foot': [4],
    foot: [6, 5, 4],
    feet: [6, 5, 4],
    'both feet': [6],
    hands: [5],
    'left hand': [5],
    chest: [],
    spasm: [6],
    fever: [5],
    'no fever': [4],
    partly: [8],
    'bridge partly': [8],
    notes: [7, 3, 2, 1],
  });
});

test("an update is found by its symptom's type, but not by that symptom's places or note", async () => {
  async function seedUpdate({journal}) {
    const values = {type: 'Brennen', regions: ['leftThigh'], intensity: 3, note: 'At the pool'};
    const {id} = await journal.save('symptom', {startedAt: '2027-01-01T08:00:00+01:00', ...values});
    await journal.save('symptomUpdate', {
      symptomId: id,
      at: '2027-01-02T08:00:00+01:00',
      regions: ['neck'],
      intensity: 2,
    });
  }
  await openApp({seed: seedUpdate});
  await expectFinds({'left thigh': [1], pool: [1], neck: [2], brennen: [2, 1], 'brennen neck': [2]});
});

test('search goes by the labels of the language that is shown', async () => {
  await openApp({seed});
  await press('tab.more', 'more.settings', 'settings.language.de');
  await expectFinds({'LINKER FUSS': [6, 4], Füße: [6, 5, 4], foot: []});
  expect(screen.getByText('Nichts gefunden')).toBeOnTheScreen();
});
