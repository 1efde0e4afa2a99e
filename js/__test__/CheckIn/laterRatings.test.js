import {screen, within} from '@testing-library/react-native';
import {openApp, press, relaunch, setNow, settle, textsOf, type} from '../support';

const checkInOn = (date, values) => app => app.journal.save('checkIn', {date, ...values});

test("the afternoon's rating takes two taps, and leaves the morning's alone", async () => {
  const morning = await openApp();
  await press('checkIn.fatigue.3', 'checkIn.mood.3', 'checkIn.save');
  setNow('2027-01-06T14:10:00+01:00');
  const {journal} = await relaunch(morning);
  await press('checkIn.again', 'quick.intensity.8');
  expect(textsOf('checkIn.folded')).toEqual(['Fatigue 3, then 8\nMood: Okay']);
  expect(await journal.list('checkIn')).toMatchObject([{fatigue: 3, mood: 3}]);
  expect(await journal.list('fatigueRating')).toMatchObject([
    {at: '2027-01-06T14:10:00+01:00', date: '2027-01-06', fatigue: 8},
  ]);
  await press('tab.timeline');
  expect(textsOf('timeline.row')).toEqual([
    'Fatigue rating | 8 of 10 · 14:10',
    'Check-in | Fatigue 3 of 10 · Mood 3 of 5 (Okay)',
  ]);
});

test("each of a day's ratings can be corrected, and a later one deleted", async () => {
  const {journal} = await openApp({seed: checkInOn('2027-01-06', {fatigue: 3})});
  await press('checkIn.again', 'quick.intensity.8', 'checkIn.folded', 'checkIn.fatigue.4', 'checkIn.save');
  await press('checkIn.later', 'fatigueRating.fatigue.0');
  await type('fatigueRating.at.clock', '09:30');
  await press('fatigueRating.save');
  expect(textsOf('checkIn.later')).toEqual(['Fatigue 0 of 10 | 09:30']);
  await press('checkIn.later', 'fatigueRating.delete', 'confirm.delete');
  expect(await journal.count('fatigueRating')).toBe(0);
  expect(await journal.list('checkIn')).toMatchObject([{fatigue: 4}]);
});

test('a rating that is given another date counts for that day', async () => {
  await openApp({seed: checkInOn('2027-01-06', {fatigue: 3})});
  await press('checkIn.again', 'quick.intensity.8', 'checkIn.folded', 'checkIn.later');
  await type('fatigueRating.at.day', '2027-01-05');
  await press('fatigueRating.save', 'checkIn.otherDays');
  expect(textsOf('checkIns.day').slice(0, 2)).toEqual([
    'Wednesday 6 January | Fatigue 3 of 10',
    'Tuesday 5 January | Fatigue 8 of 10',
  ]);
});

test('a rating that cannot be saved says so on its sheet, and a retry writes one', async () => {
  const {journal} = await openApp({seed: checkInOn('2027-01-06', {fatigue: 3})});
  await journal.query('PRAGMA query_only = ON');
  await press('checkIn.again', 'quick.intensity.8');
  expect(within(screen.getByTestId('quick.sheet')).getByText(/^Not saved/)).toBeOnTheScreen();
  await journal.query('PRAGMA query_only = OFF');
  await press('quick.intensity.8');
  expect(await journal.list('fatigueRating')).toMatchObject([{fatigue: 8}]);
});

test('History counts a day as the mean of its ratings, and takes lowest and highest over all', async () => {
  async function seed({journal}) {
    await journal.save('checkIn', {date: '2027-01-04', fatigue: 4});
    await journal.save('checkIn', {date: '2027-01-05', fatigue: 3});
    await journal.save('fatigueRating', {at: '2027-01-05T14:10:00+01:00', fatigue: 8});
    await journal.save('fatigueRating', {at: '2027-01-05T20:10:00+01:00', fatigue: 10});
  }
  await openApp({seed});
  await press('tab.more', 'more.history', 'history.range.4w');
  expect(textsOf('history.observation')).toEqual(
    expect.arrayContaining([
      'Fatigue was logged on 2 of 28 days; average 5.5.',
      'Lowest 3, highest 10, of 4 ratings. A day with several counts as their mean.',
    ]),
  );
});

describe('a check-in made at 00:30', () => {
  async function checkInAfterMidnight(earlier) {
    setNow('2027-01-07T00:30:00+01:00');
    const app = await openApp({seed: earlier && checkInOn('2027-01-06', earlier)});
    await press('checkIn.fatigue.8', 'checkIn.mood.2', 'checkIn.save');
    return app;
  }

  test('moves to the day before and leaves today open, until Undo', async () => {
    const {journal} = await checkInAfterMidnight();
    await press('checkIn.move');
    expect(await journal.list('checkIn')).toMatchObject([{date: '2027-01-06', fatigue: 8, mood: 2}]);
    expect(textsOf('checkIn.fatigue.value')).toEqual(['0 to 10']);
    await press('message.undo');
    expect(await journal.list('checkIn')).toMatchObject([{date: '2027-01-07', fatigue: 8, mood: 2}]);
  });

  test("adds to that day's check-in, and overwrites nothing", async () => {
    const {journal} = await checkInAfterMidnight({fatigue: 0, note: 'A good morning'});
    await press('checkIn.move');
    expect(await journal.list('checkIn')).toMatchObject([
      {date: '2027-01-06', fatigue: 0, mood: 2, note: 'A good morning'},
    ]);
    await press('tab.timeline');
    expect(textsOf(/timeline\.(day|row)/).slice(0, 2)).toEqual([
      'Yesterday · Wednesday 6 January',
      'Fatigue rating | 8 of 10 · 7 Jan, 00:30',
    ]);
    await press('timeline.row', 'fatigueRating.fatigue.7', 'fatigueRating.save');
    expect(await journal.list('fatigueRating')).toMatchObject([{date: '2027-01-06', fatigue: 7}]);
  });

  test('first names what contradicts that day', async () => {
    const {journal} = await checkInAfterMidnight({mood: 4, circumstances: ['noInfection']});
    await journal.save('checkIn', {date: '2027-01-07', circumstances: ['heat', 'fever']});
    await settle();
    await press('checkIn.move');
    expect(textsOf('confirm.sheet')[0]).toContain('would not be kept:\n\nMood: Low\nFever |');
    await press('confirm.cancel');
    expect(await journal.count('checkIn')).toBe(2);
    await press('checkIn.move', 'confirm.move');
    expect(await journal.list('checkIn')).toMatchObject([
      {date: '2027-01-06', fatigue: 8, mood: 4, circumstances: ['noInfection', 'heat']},
    ]);
  });

  test('can still be moved from its editor in the morning, and the next one cannot', async () => {
    const night = await checkInAfterMidnight();
    setNow('2027-01-07T08:00:00+01:00');
    const {journal} = await relaunch(night);
    await press('tab.timeline', 'timeline.row', 'checkInEditor.move', 'tab.today', 'checkIn.fatigue.2', 'checkIn.save');
    expect(await journal.list('checkIn')).toMatchObject([{fatigue: 8}, {fatigue: 2, mood: null}]);
    expect(screen.queryByTestId('checkIn.move')).toBeNull();
  });
});
