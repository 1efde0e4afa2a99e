import {screen} from '@testing-library/react-native';
import {openApp, press, relaunch, setNow, textsOf, type} from '../support';

async function seed({journal}) {
  for (const id of ['Bridge', 'Calf', 'Putty'])
    await journal.save('exercise', {id, name: id, category: 'physio', isDaily: true});
  await journal.save('exercise', {name: 'Swimming', category: 'physio'});
}
const doneIds = async journal => (await journal.list('exerciseSession')).map(({exerciseId}) => exerciseId).sort();
const tickOf = name => screen.getByRole('checkbox', {name: new RegExp(name)});

test('a physiotherapy exercise can be marked daily, and a strength exercise cannot', async () => {
  await openApp();
  await press('tab.exercises', 'exercises.add', 'exercise.category.strength');
  expect(screen.queryByTestId('exercise.isDaily')).toBeNull();
  await type('exercise.name', 'Bridge');
  await press('exercise.category.physio', 'exercise.isDaily', 'exercise.save');
  expect(textsOf('exercise.row')).toEqual(['Bridge | Every day']);
  await press('tab.today', 'exercises.each');
  expect(textsOf('exercises.tick')).toEqual(['Bridge']);
});

test('"All done" logs only those that are left, once, and one Undo takes them back', async () => {
  const {journal} = await openApp({seed});
  await press('exercises.each');
  await press(tickOf('Calf'), 'exercises.allDone', 'exercises.allDone');
  expect(await doneIds(journal)).toEqual(['Bridge', 'Calf', 'Putty']);
  expect(textsOf('message.text')).toEqual(['Saved: 2 exercises']);
  await press('message.undo');
  expect(await doneIds(journal)).toEqual(['Calf']);
  await press(tickOf('Calf'));
  expect(await doneIds(journal)).toEqual([]);
});

test('a session that says more than a tick is opened, and not removed', async () => {
  const {journal} = await openApp({seed});
  await journal.save('exerciseSession', {exerciseId: 'Calf', date: '2027-01-06T08:00:00+01:00', completed: false});
  await press('exercises.allDone', 'exercises.each');
  expect(textsOf('exercises.tick')).toEqual(['Bridge', 'Calf | Partly done', 'Putty']);
  await press(tickOf('Calf'));
  expect(await screen.findByTestId('session.save')).toBeOnTheScreen();
  expect(await doneIds(journal)).toEqual(['Bridge', 'Calf', 'Putty']);
});

test('once done they fold at the next opening, and are open again the next day', async () => {
  const app = await openApp({seed});
  await press('exercises.allDone');
  expect(textsOf('exercises.each')).toEqual(['3 of 3 done']);
  await relaunch(app);
  expect(textsOf('exercises.daily.folded')).toEqual(['Daily exercises: 3 of 3 done']);
  setNow('2027-01-07T07:00:00+01:00');
  await relaunch(app);
  expect(textsOf('exercises.each')).toEqual(['0 of 3 done']);
});
