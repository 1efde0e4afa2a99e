import {screen} from '@testing-library/react-native';
import {openApp, press, textsOf, type} from '../support';

test('acceptance check 11: sets of 10 × 30 kg and 8 × 35 kg show as 2 sets, and as 580 kg in the chart', async () => {
  await openApp();
  await press('tab.exercises', 'exercises.add');
  await type('exercise.name', 'Leg press');
  await type('exercise.machine', 'Machine 4');
  await press('exercise.category.strength', 'exercise.save', 'exercise.row', 'exercise.log');
  await type('session.set.1.reps', '10');
  await type('session.set.1.weightKg', '30');
  await press('session.addSet');
  await type('session.set.2.reps', '8');
  await type('session.set.2.weightKg', '35');
  await press('session.save');

  const session = '2 sets · 580 kg in total · Machine 4 | 10 × 30 kg · 8 × 35 kg';
  expect(textsOf('session.row')).toEqual([`6 Jan, 10:00 | ${session}`]);
  expect(textsOf('exercise.volume.latest')).toEqual(['Latest: 580 kg']);
  await press('exercise.volume.values');
  expect(screen.getByText('6 Jan: 580 kg')).toBeOnTheScreen();
  await press('tab.timeline');
  expect(textsOf('timeline.row')).toEqual([`Leg press | ${session}`]);
});
