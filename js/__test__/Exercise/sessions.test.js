import {screen} from '@testing-library/react-native';
import {newDevice, openApp, press, relaunch, setNow, textsOf, type} from '../support';

const LEG_PRESS = {id: 'legPress', name: 'Leg press', category: 'strength', machine: 'Machine 4'};

async function openExercise({exercise = LEG_PRESS, sessions = [], locales} = {}) {
  async function seed({journal}) {
    await journal.save('exercise', exercise);
    for (const session of sessions) await journal.save('exerciseSession', {exerciseId: exercise.id, ...session});
  }
  const app = await openApp({seed, device: newDevice({locales})});
  await press('tab.exercises', 'exercise.row');
  return app;
}

async function typeSet(number, reps, weight) {
  await type(`session.set.${number}.reps`, reps);
  await type(`session.set.${number}.weightKg`, weight);
}

test.each([
  ['en-GB', '10', '32,5', 'Latest: 325 kg', '32.5'],
  ['en-GB', '3', '20,4', 'Latest: 61.2 kg', '20.4'],
  ['de-DE', ' 3 ', '20.4 kg', 'Zuletzt: 61,2 kg', '20,4'],
])('in %s, "%s" × "%s" gives "%s", and reopens as typed', async (locale, reps, weight, volume, reopened) => {
  await openExercise({locales: [locale]});
  await press('exercise.log');
  await typeSet(1, reps, weight);
  await press('session.save');
  expect(textsOf('exercise.volume.latest')).toEqual([volume]);
  await press('session.row');
  expect(screen.getByTestId('session.set.1.weightKg')).toHaveDisplayValue(reopened);
});

test('sessions without weight have their repetitions charted, apart from those with weight', async () => {
  const sessions = [5, 8].map((reps, index) => ({
    date: `2027-01-0${index + 1}T09:00:00+01:00`,
    sets: [{reps, weightKg: 0}],
  }));
  await openExercise({sessions});
  await press('exercise.log');
  await typeSet(1, '12', '0');
  await press('session.save', screen.getByText('Show as text', {includeHiddenElements: true}));
  expect(textsOf('exercise.repetitions.latest')).toEqual(['Latest: 12 repetitions']);
  for (const reps of [5, 8]) expect(screen.getByText(new RegExp(`\\b${reps} repetitions`))).toBeOnTheScreen();
  expect(textsOf('exercise.volume.latest')).toEqual([]);

  await press('exercise.log');
  await typeSet(1, '6', '5');
  await press('session.save');
  expect(textsOf('exercise.volume.latest')).toEqual(['Latest: 30 kg']);
  expect(textsOf('exercise.repetitions.latest')).toEqual(['Latest: 12 repetitions']);
});

test('the session just saved stands above the instructions and their photo', async () => {
  await openExercise({exercise: {id: 'calf', name: 'Calf stretch', category: 'physio', instructions: 'Heel down'}});
  await press('exercise.log', 'session.save');
  expect(textsOf(/session\.row|exercise\.howTo/)).toEqual(['6 Jan, 10:00 | Completed', 'Heel down']);
});

test('a session begun five days ago says its date at the top, and can be moved to today', async () => {
  setNow('2027-01-07T18:00:00+01:00');
  const app = await openExercise();
  await press('exercise.log');
  await typeSet(1, '10', '30');
  setNow('2027-01-12T09:15:00+01:00');
  const {journal} = await relaunch(app);
  await press('tab.exercises', 'exercise.row', 'exercise.log');
  expect(textsOf(/editor\.begunEarlier|session\.addSet/)[0]).toContain('It is dated 7 Jan');
  await press('editor.useToday', 'session.save');
  expect(await journal.list('exerciseSession')).toMatchObject([
    {date: '2027-01-12T09:15:00+01:00', sets: [{reps: 10}]},
  ]);
});

test('a set that cannot be read is refused beside its field, and the input is kept', async () => {
  const {journal} = await openExercise();
  await press('exercise.log');
  await typeSet(1, '10', '30');
  await press('session.addSet', 'session.save', 'session.row');
  for (const [reps, weight, field, message] of [
    ['7,5', '30', 'reps', 'whole number from 1 to 999'],
    ['', '30', 'reps', 'whole number from 1 to 999'],
    ['8', '', 'weightKg', 'Use 0 for no weight'],
    ['8', '-5', 'weightKg', 'from 0 to 2000 kg'],
    ['8', 'heavy', 'weightKg', 'Enter a number'],
    ['8', '1,250', 'weightKg', 'Do you mean 1250 or 1.25?'],
  ]) {
    await typeSet(2, reps, weight);
    await press('session.save');
    expect(textsOf(`session.set.2.${field}.problem`)[0]).toContain(message);
    expect(screen.getByTestId('session.set.2.weightKg')).toHaveDisplayValue(weight);
  }
  const set = {reps: 10, weightKg: 30};
  expect(await journal.list('exerciseSession')).toMatchObject([{sets: [set, set]}]);
});

test('a session keeps its own machine, survives a relaunch as a draft, and is found by that machine', async () => {
  const app = await openExercise();
  await press('exercise.log');
  await typeSet(1, '10', '30');
  await press('session.addSet');
  await typeSet(2, '5', '40');
  await press('session.set.1.remove');
  await type('session.machine', 'Hotel sled');
  const {journal} = await relaunch(app);
  await press('tab.exercises', 'exercise.row', 'exercise.log', 'session.save', 'tab.timeline');
  await type('timeline.search', 'sled');
  expect(await screen.findByText('1 set · 200 kg in total · Hotel sled')).toBeOnTheScreen();
  expect((await journal.get('exercise', 'legPress')).machine).toBe('Machine 4');
});

test('a physiotherapy session holds completion and duration, and cannot lie in the future', async () => {
  await openExercise({exercise: {id: 'calf', name: 'Calf stretch', category: 'physio'}});
  await press('exercise.log', 'session.completed.false');
  await type('session.durationMinutes', '15');
  await type('session.date.day', '2027-01-07');
  await press('session.save');
  expect(textsOf('session.date.problem')[0]).toContain('future');
  await type('session.date.day', '2027-01-05');
  await press('session.save');
  expect(textsOf('session.row')).toEqual(['5 Jan, 10:00 | Partly done · 15 min']);
  expect(screen.queryByTestId('exercise.volume.latest')).toBeNull();
});

test('a session keeps its sets when its exercise changes category', async () => {
  const sets = [{reps: 10, weightKg: 30}];
  const {journal} = await openExercise({sessions: [{date: '2027-01-04T09:00:00+01:00', sets}]});
  await press('exercise.edit', 'exercise.category.physio', 'exercise.save', 'session.row');
  await type('session.durationMinutes', '20');
  await press('session.save');
  expect(await journal.list('exerciseSession')).toMatchObject([{sets, durationMinutes: 20}]);
});

test('earlier sessions are shown on request, and deleting the exercise says that they go too', async () => {
  const sessions = Array.from({length: 22}, (_, index) => ({date: `2026-12-${10 + index}T09:00:00+01:00`}));
  const {journal} = await openExercise({sessions});
  expect(textsOf('session.row')).toHaveLength(20);
  await press('exerciseSession.more');
  expect(textsOf('session.row').at(-1)).toContain('10 Dec 2026');
  await press('exercise.edit', 'exercise.delete');
  expect(textsOf('confirm.sheet')[0]).toContain('Its 22 sessions are deleted too.');
  await press('confirm.delete');
  expect(await screen.findByText('No exercises yet')).toBeOnTheScreen();
  expect(await journal.count('exerciseSession')).toBe(0);
});

test('an exercise needs a name and a category, and keeps its instructions and photo', async () => {
  const {journal, device} = await openApp();
  await press('tab.exercises', 'exercises.add', 'exercise.save');
  expect(textsOf('exercise.name.problem')).toEqual(['Please fill this in.']);
  expect(textsOf('exercise.category.problem')).toEqual(['Please choose one.']);
  await type('exercise.name', 'Putty squeeze');
  await type('exercise.instructions', 'Ten times with each hand');
  await press('exercise.category.occupational', 'exercise.photoPath.take', 'camera.capture', 'picture.accept');
  await press('exercise.save', 'exercise.row');
  expect(textsOf('exercise.howTo')).toEqual(['Ten times with each hand']);
  const [{photoPath}] = await journal.list('exercise');
  expect(await device.files.list()).toEqual([photoPath]);
});
