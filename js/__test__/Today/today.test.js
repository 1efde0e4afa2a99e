import {screen} from '@testing-library/react-native';
import {enterMedication} from '../Medication/support';
import {openApp, press, setAppState, settle, textsOf} from '../support';

test('the boards stand in their fixed order', async () => {
  async function seed(services) {
    const {journal} = services;
    await enterMedication(services, '2027-01-06T07:00:00+01:00');
    for (const day of ['06', '20']) await journal.save('appointment', {startsAt: `2027-01-${day}T09:20:00+01:00`});
    await journal.save('exercise', {name: 'Bridge', category: 'physio', isDaily: true});
    const symptom = {intensity: 3, startedAt: '2027-01-05T08:00:00+01:00'};
    await journal.save('symptom', {...symptom, type: 'numbness'});
    await journal.save('symptom', {...symptom, type: 'pain', durationMinutes: 5});
  }
  await openApp({seed});
  const order = [
    'today.visit',
    'checkIn',
    'today.doses',
    'ongoing',
    'today.again',
    'exercises.daily',
    'today.nextAppointment',
  ];
  expect(screen.getAllByTestId(new RegExp(`^(${order.join('|')})$`)).map(({props}) => props.testID)).toEqual(order);
});

test('an empty Today says what will appear and leads to the first medication, until there is something', async () => {
  const {journal} = await openApp();
  expect(textsOf('today.empty')[0]).toContain('will appear here');
  await press('today.addMedication');
  expect(await screen.findByTestId('medication.save')).toBeOnTheScreen();
  await press('screen.back');
  await journal.save('appointment', {startsAt: '2027-02-01T09:00:00+01:00'});
  await settle();
  expect(textsOf('today.empty')).toEqual([]);
});

test('the saved check-in folds when the app is next opened, not before, and opens again', async () => {
  await openApp();
  await press('checkIn.fatigue.3', 'checkIn.save', 'tab.timeline', 'tab.today');
  expect(textsOf(/checkIn\.(save|folded|again)/).sort()).toEqual(['Rate again', 'Saved']);
  await setAppState('background');
  await setAppState('active');
  expect(textsOf(/checkIn\.(save|folded|again)/)).toEqual(['Fatigue 3 of 10', 'Rate again']);

  await press('checkIn.folded', 'checkIn.fatigue.5');
  await setAppState('background');
  await setAppState('active');
  expect(textsOf(/checkIn\.(save|fatigue\.value)/)).toEqual(['5 of 10', 'Save']);
});

test('Undo outlasts a tap on "Saved" and a visit to the timeline', async () => {
  const {journal} = await openApp();
  await press('checkIn.fatigue.3', 'checkIn.save', 'checkIn.save');
  expect(screen.getByTestId('message.undo')).toBeOnTheScreen();
  await press('tab.timeline', 'tab.today', 'message.undo');
  expect(await journal.count('checkIn')).toBe(0);
});
