import {screen} from '@testing-library/react-native';
import {openApp, press, quickAdd, relaunch, textsOf, type} from '../support';

test('a note is stored and shown as typed, and survives a relaunch', async () => {
  const text = "O'Brien'); DROP TABLE symptom;--";
  const app = await openApp();
  await quickAdd('note');
  await type('note.text', text);
  await press('note.save');
  await relaunch(app);
  await press('tab.timeline');
  expect(textsOf('timeline.row')).toEqual([`Note | 10:00 | ${text}`]);
});

test('an empty note, one that is too long and one in the future are refused, and the input is kept', async () => {
  const {journal} = await openApp();
  await quickAdd('note');
  await press('note.save');
  expect(textsOf('note.text.problem')).toEqual(['Please fill this in.']);
  await type('note.text', 'x'.repeat(20001));
  expect(textsOf('note.text.problem')[0]).toContain('20000');
  await type('note.text', 'Slept badly');
  await type('note.at.day', '2027-01-07');
  await press('note.save');
  expect(textsOf('note.at.problem')[0]).toContain('future');
  expect(screen.getByTestId('note.text')).toHaveDisplayValue('Slept badly');
  expect(await journal.count('note')).toBe(0);
});

test('leaving an edited form asks first, and deleting asks too', async () => {
  const seed = ({journal}) => journal.save('note', {at: '2027-01-05T09:00:00+01:00', text: 'Before'});
  await openApp({seed});
  await press('tab.timeline', 'timeline.row');
  await type('note.text', 'After');
  await press('screen.back', 'confirm.cancel');
  expect(screen.getByTestId('note.text')).toHaveDisplayValue('After');
  await press('screen.back', 'confirm.discard', 'timeline.row');
  expect(screen.getByTestId('note.text')).toHaveDisplayValue('Before');
  await press('note.delete', 'confirm.delete');
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});
