import {screen} from '@testing-library/react-native';
import {openApp, press, setAppState, settle, textsOf} from '../support';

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
