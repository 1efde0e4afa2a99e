import {act, screen} from '@testing-library/react-native';
import {openApp, press, relaunch, setAppState, setNow, textsOf, type} from '../support';

test('nothing is preselected, and an empty Save says what is missing', async () => {
  const {journal} = await openApp();
  expect(screen.queryAllByRole('radio', {checked: true})).toEqual([]);
  await press('checkIn.save');
  expect(textsOf('checkIn.problem')).toEqual(['Choose your fatigue, your mood or both.']);
  await press('checkIn.mood.4', 'checkIn.save');
  expect(textsOf('checkIn.save')).toEqual(['Saved']);
  expect(await journal.list('checkIn')).toMatchObject([{fatigue: null, mood: 4}]);
});

test('a screen reader steps the slider, which stops at its ends, and clears it', async () => {
  await openApp();
  await press('checkIn.fatigue.9');
  for (const [actionName, text] of [
    ['increment', '10 of 10'],
    ['increment', '10 of 10'],
    ['decrement', '9 of 10'],
    ['clear', 'not chosen'],
  ]) {
    await act(() => screen.getByTestId('checkIn.fatigue').props.onAccessibilityAction({nativeEvent: {actionName}}));
    expect(screen.getByTestId('checkIn.fatigue')).toHaveAccessibilityValue({text});
  }
});

test('a stray choice is cleared by tapping it again, before saving or after', async () => {
  const {journal} = await openApp();
  await press('checkIn.fatigue.0', 'checkIn.mood.2', 'checkIn.mood.2', 'checkIn.save');
  expect(await journal.list('checkIn')).toMatchObject([{fatigue: 0, mood: null}]);
  await press('checkIn.fatigue.0', 'checkIn.save');
  expect(textsOf('checkIn.problem')).toEqual(['Choose your fatigue, your mood or both.']);
  await press('checkIn.mood.4', 'checkIn.save');
  expect(await journal.list('checkIn')).toMatchObject([{fatigue: null, mood: 4}]);
});

test('Undo brings back the check-in as it was', async () => {
  const {journal} = await openApp();
  await press(
    'checkIn.fatigue.6',
    'checkIn.save',
    'checkIn.fatigue.2',
    'checkIn.mood.1',
    'checkIn.save',
    'message.undo',
  );
  expect(await journal.list('checkIn')).toMatchObject([{fatigue: 6, mood: null}]);
  expect(textsOf('checkIn.fatigue.value')).toEqual(['6 of 10']);
});

test('a check-in at 00:30 has the local date', async () => {
  setNow('2027-01-07T00:30:00+01:00');
  const {journal} = await openApp();
  await press('checkIn.fatigue.3', 'checkIn.save');
  expect(await journal.list('checkIn')).toMatchObject([{date: '2027-01-07'}]);
});

test('left open overnight, Today makes a new check-in and leaves yesterday alone', async () => {
  const {journal} = await openApp();
  await press('checkIn.fatigue.6', 'checkIn.mood.3', 'checkIn.save');
  setNow('2027-01-07T07:00:00+01:00');
  await setAppState('active');
  expect(textsOf('checkIn.fatigue.value')).toEqual(['0 to 10']);
  await press('checkIn.fatigue.2', 'checkIn.save');
  expect(await journal.list('checkIn')).toMatchObject([
    {date: '2027-01-06', fatigue: 6, mood: 3},
    {date: '2027-01-07', fatigue: 2, mood: null},
  ]);
});

test('a check-in begun before midnight keeps that date', async () => {
  setNow('2027-01-06T23:59:00+01:00');
  const {journal} = await openApp();
  await press('checkIn.fatigue.6');
  setNow('2027-01-07T00:01:00+01:00');
  await press('checkIn.mood.2', 'checkIn.save');
  expect(await journal.list('checkIn')).toMatchObject([{date: '2027-01-06', fatigue: 6, mood: 2}]);
});

test('the last seven days show their gaps, and any earlier day can be filled in with a note', async () => {
  const {journal} = await openApp({seed: app => app.journal.save('checkIn', {date: '2027-01-05', fatigue: 4})});
  await press('checkIn.otherDays');
  expect(textsOf('checkIns.day').map(text => text.split(' | ')[1])).toEqual([
    'No entry',
    'Fatigue 4 of 10',
    ...Array(5).fill('No entry'),
  ]);

  await type('checkIns.date', '2027-01-07');
  await press('checkIns.open');
  expect(textsOf('checkIns.date.problem')[0]).toContain('future');
  await type('checkIns.date', '2026-11-02');
  await press('checkIns.open', 'checkInEditor.mood.5');
  await type('checkInEditor.note', 'At the sea');
  await press('checkInEditor.save');
  expect(await journal.list('checkIn', {to: '2026-12-31'})).toMatchObject([
    {date: '2026-11-02', fatigue: null, mood: 5, note: 'At the sea'},
  ]);
});

test("choices left unsaved overnight do not become the next day's", async () => {
  const {journal} = await openApp();
  await press('checkIn.fatigue.8');
  setNow('2027-01-07T07:00:00+01:00');
  await setAppState('active');
  await press('checkIn.mood.4', 'checkIn.save');
  expect(await journal.list('checkIn')).toMatchObject([{date: '2027-01-07', fatigue: null, mood: 4}]);
});

test("unsaved choices come along to the day's editor, and Today then shows what was saved there", async () => {
  const {journal} = await openApp();
  await press('checkIn.fatigue.3', 'checkIn.mood.2', 'checkIn.otherDays', 'checkIns.day', 'checkInEditor.fatigue.7');
  await press('checkInEditor.save', 'screen.back');
  expect(await journal.list('checkIn')).toMatchObject([{fatigue: 7, mood: 2}]);
  expect([...textsOf('checkIn.fatigue.value'), ...textsOf('checkIn.save')]).toEqual(['7 of 10', 'Saved']);
});

test("circumstances are noted in the day's editor, shown in the timeline and found there", async () => {
  await openApp();
  await press('checkIn.fatigue.9', 'checkIn.otherDays', 'checkIns.day');
  await press(...['noInfection', 'fever', 'poorSleep'].map(code => `checkInEditor.circumstances.${code}`));
  await press('checkInEditor.save', 'tab.timeline');
  await type('timeline.search', 'fever');
  expect(textsOf('timeline.row')).toEqual(['Check-in | Fatigue 9 of 10\nPoor sleep, Fever']);
});

describe('with a draft of fatigue 2 and a note left over in the editor', () => {
  async function openWithDraft() {
    const app = await openApp();
    await press('checkIn.otherDays', 'checkIns.day', 'checkInEditor.fatigue.2');
    await type('checkInEditor.note', 'Begun');
    return relaunch(app);
  }

  test.each([
    ['saved', ['checkIn.save']],
    ['chosen', []],
  ])('what is then %s on Today stays, and so does the note', async (_, saving) => {
    const {journal} = await openWithDraft();
    await press('checkIn.fatigue.9', 'checkIn.mood.2', ...saving, 'checkIn.otherDays', 'checkIns.day');
    expect(textsOf('checkInEditor.fatigue.value')).toEqual(['9 of 10']);
    await press('checkInEditor.save');
    expect(await journal.list('checkIn')).toMatchObject([{fatigue: 9, mood: 2, note: 'Begun'}]);
  });
});
