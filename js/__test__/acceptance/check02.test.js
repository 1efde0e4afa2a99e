import {openApp, press, textsOf} from '../support';

test('acceptance check 2: a check-in appears once in the timeline, and saving again updates it', async () => {
  const {journal} = await openApp();
  await press('checkIn.fatigue.6', 'checkIn.mood.3', 'checkIn.save', 'tab.timeline');
  expect(textsOf('timeline.row')).toEqual(['Check-in | Fatigue 6 of 10 · Mood 3 of 5 (Okay)']);

  await press('tab.today', 'checkIn.fatigue.0', 'checkIn.save', 'tab.timeline');
  expect(textsOf('timeline.row')).toEqual(['Check-in | Fatigue 0 of 10 · Mood 3 of 5 (Okay)']);
  expect(await journal.list('checkIn')).toMatchObject([{date: '2027-01-06', fatigue: 0, mood: 3}]);
});
