import {screen} from '@testing-library/react-native';
import {openApp, press, textsOf} from '../support';

test('acceptance check 7: doctor mode lists the open questions read-only, with no edit controls', async () => {
  const questions = ['Can I travel?', 'Is the dose right?', 'When is the next MRI?', 'Already answered?'].map(
    (text, order) => ({id: `q${order}`, text, order, answered: order === 3}),
  );
  const seed = ({journal}) => journal.save('appointment', {startsAt: '2027-01-14T10:30:00+01:00', questions});
  await openApp({seed});
  await press('tab.more', 'more.doctorMode');

  expect(textsOf('section.questions')).toEqual([
    'Open questions | Appointment · 14 Jan | 1. Can I travel? | 2. Is the dose right? | 3. When is the next MRI?',
  ]);
  const controls = screen.getAllByRole(/button|checkbox|radio$|switch|tab|slider|menuitem|link/);
  expect(controls.map(({props}) => props.testID)).toEqual([
    'screen.back',
    'doctorMode.range.4w',
    'doctorMode.range.3m',
    'doctorMode.range.12m',
  ]);
  expect(screen.queryAllByDisplayValue(/.*/)).toEqual([]);
});
