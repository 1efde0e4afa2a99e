import {screen} from '@testing-library/react-native';
import {openApp, press, relaunch, setNow, textsOf, type} from '../support';
import {at, episode, nth, only, withSymptoms} from './support';

test('numbness that spreads, fades and ends is one symptom with four observations', async () => {
  setNow('2027-02-01T08:00:00+01:00');
  const app = await openApp();
  const on = moment => (setNow(`${moment}:00+01:00`), relaunch(app));
  await press(
    'today.logSymptom',
    'symptom.region.leftFoot',
    'symptom.type.numbness',
    'symptom.intensity.3',
    'symptom.save',
  );
  await on('2027-02-03T09:00');
  await press('ongoing.changed', 'quick.places', 'symptom.region.leftLowerLeg', 'symptom.intensity.5', 'symptom.save');
  await on('2027-02-05T09:00');
  await press('ongoing.changed', 'quick.places', 'symptom.region.leftThigh', 'symptom.intensity.7', 'symptom.save');
  expect(textsOf('ongoing.card')).toEqual(['Numbness | 7 of 10 · left leg']);
  await on('2027-02-20T09:00');
  await press(
    'ongoing.changed',
    'quick.places',
    'symptom.region.leftThigh',
    'symptom.region.leftLowerLeg',
    'symptom.intensity.1',
    'symptom.save',
  );
  await on('2027-02-26T08:00');
  await press('ongoing.changed', 'ended.now');
  expect(await app.journal.list('symptom')).toMatchObject([
    {intensity: 3, regions: ['leftFoot'], durationMinutes: 36000},
  ]);

  await press('tab.timeline');
  await press(screen.getAllByTestId('timeline.row').at(-1));
  expect(textsOf('trail.observation').map(text => text.split(' | ')[0])).toEqual([
    '1 of 10',
    '7 of 10',
    '5 of 10',
    '3 of 10 · at the start',
  ]);

  await on('2027-02-27T10:00');
  await press('tab.more', 'more.history');
  expect(textsOf('history.regionRow')).toEqual([
    'Left foot | 26 of 28 days',
    'Left lower leg | 17 of 28 days',
    'Left thigh | 15 of 28 days',
  ]);
  await press('history.region.leftThigh', 'history.regionChart.values');
  expect(screen.getByText('5 Feb: 7 of 10')).toBeOnTheScreen();

  // Not another 25 days.
  await on('2027-03-01T10:00');
  expect(textsOf('today.again')).toEqual(['Numbness | left foot · ongoing from now']);
  await press('today.again', 'quick.intensity.2');
  expect((await app.journal.list('symptom'))[1]).toMatchObject({
    startedAt: '2027-03-01T10:00:00+01:00',
    durationMinutes: null,
  });
  expect(screen.queryByTestId('today.again')).toBeNull();
});

test('Same, Changed and Ended each save at once, and each can be undone', async () => {
  const {journal} = await openApp(withSymptoms(episode('2027-01-04T08:00:00+01:00', null, {isNewOrWorse: true})));
  await press('ongoing.same');
  expect(await journal.list('symptomUpdate')).toMatchObject([
    {intensity: 6, regions: ['leftLowerLeg'], isNewOrWorse: false},
  ]);
  await press('message.undo', 'ongoing.changed', 'quick.newOrWorse');
  expect(textsOf('symptom.advice')[0]).toContain('contact a doctor');
  await press('quick.intensity.8');
  expect(await journal.list('symptomUpdate')).toMatchObject([{intensity: 8, isNewOrWorse: true}]);

  await press('ongoing.changed', 'ended.now');
  expect(screen.queryByTestId('ongoing.card')).toBeNull();
  await press('message.undo');
  expect(textsOf('ongoing.card')[0]).toContain('Spasticity | 8 of 10');
});

test('an end at another time must lie after the start and the last update', async () => {
  const {journal} = await openApp(withSymptoms(episode('2027-01-04T08:00:00+01:00', null)));
  await press('ongoing.same', 'ongoing.changed', 'ended.earlier');
  for (const [day, message] of [
    ['2027-01-03', 'before the start'],
    ['2027-01-05', 'an update from after'],
    ['2027-01-07', 'future'],
    ['', 'both a date'],
  ]) {
    await type('ended.at.day', day);
    await press('ended.save');
    expect(textsOf('ended.at.problem')[0]).toContain(message);
  }
  await type('ended.at.day', '2027-01-06');
  await press('ended.save');
  expect(await journal.list('symptom')).toMatchObject([{durationMinutes: 3000}]);
});

test('an update can be corrected and deleted, and an ended symptom reopened', async () => {
  const {journal} = await openApp(withSymptoms(episode('2027-01-04T08:00:00+01:00', null)));
  await press('ongoing.same', 'ongoing.card', 'trail.observation', 'symptom.intensity.2', 'symptom.save');
  expect(textsOf('trail.observation')[0]).toContain('2 of 10');
  await press('trail.observation', 'symptom.delete', 'confirm.delete');
  expect(await journal.count('symptomUpdate')).toBe(0);

  await press(
    'screen.back',
    'ongoing.changed',
    'ended.now',
    'tab.timeline',
    'timeline.row',
    'trail.reopen',
    'confirm.reopen',
    'tab.today',
  );
  expect(textsOf('ongoing.card')[0]).toContain('Spasticity | 6 of 10');
});

test.each([
  ['its trail', []],
  ['its editor', ['trail.correct']],
])('deleting a symptom from %s says that its updates go too, and leads back to Today', async (_, taps) => {
  const {journal} = await openApp(withSymptoms(episode('2027-01-04T08:00:00+01:00', null)));
  await press('ongoing.same', 'ongoing.changed', 'quick.intensity.1', 'ongoing.card', ...taps, 'symptom.delete');
  expect(screen.getByText(/Its 2 updates are deleted with it/)).toBeOnTheScreen();
  await press('confirm.delete');
  expect([await journal.count('symptom'), await journal.count('symptomUpdate')]).toEqual([0, 0]);
  expect(screen.getByTestId('today.logSymptom')).toBeOnTheScreen();
});

test('Log again takes over a short duration, but not the rating, the mark or an overlap', async () => {
  const {journal} = await openApp(
    withSymptoms(episode('2027-01-05T08:00:00+01:00', 30, {isNewOrWorse: true, note: 'Once'})),
  );
  expect(textsOf('today.again')).toEqual(['Spasticity | left lower leg · 30 min']);
  await press('today.again', 'quick.intensity.2');
  expect((await journal.list('symptom'))[1]).toMatchObject({
    startedAt: '2027-01-06T09:30:00+01:00',
    durationMinutes: 30,
    intensity: 2,
    isNewOrWorse: false,
    note: '',
  });
  expect(textsOf('today.again')).toEqual(['Spasticity | left lower leg · 30 min']);
  await press('message.undo');
  expect(await journal.count('symptom')).toBe(1);
});

test('Log again offers the four most logged, in an order that using them does not change', async () => {
  const types = [
    'pain',
    'tremor',
    'itching',
    'pain',
    'tremor',
    'balance',
    'itching',
    'speech',
    'speech',
    'sleep',
    'sleep',
  ];
  await openApp(
    withSymptoms(...types.map((code, index) => episode(`2026-12-${10 + index}T08:00:00+01:00`, 5, {type: code}))),
  );
  const names = () => textsOf('today.again').map(text => text.split(' | ')[0]);
  expect(names()).toEqual(['Tremor', 'Itching', 'Speech', 'Sleep']);
  await press(screen.getAllByTestId('today.again')[2], 'quick.intensity.1');
  expect(names()).toEqual(['Tremor', 'Itching', 'Speech', 'Sleep']);
});

test('Same, tapped again within moments, is still one update', async () => {
  const {journal} = await openApp(withSymptoms(episode('2027-01-04T08:00:00+01:00', null)));
  await press('ongoing.same', 'ongoing.same');
  expect(await journal.count('symptomUpdate')).toBe(1);
  setNow('2027-01-06T10:05:00+01:00');
  await press('ongoing.same');
  expect(await journal.count('symptomUpdate')).toBe(2);
});

describe('an update that was left unsaved days ago', () => {
  async function changePlacesLater() {
    const app = await openApp(withSymptoms(episode('2027-01-04T08:00:00+01:00', null)));
    await press('ongoing.changed', 'quick.places', 'symptom.region.leftThigh', 'symptom.intensity.3');
    setNow('2027-01-09T09:00:00+01:00');
    await relaunch(app);
    await press('ongoing.changed', 'quick.newOrWorse', 'quick.places');
    expect(textsOf('confirm.sheet')[0]).toContain('You began it on 6 Jan.');
    return app.journal;
  }

  test('can be dropped for a new one, which keeps the mark that was just set', async () => {
    const journal = await changePlacesLater();
    await press('confirm.new', 'symptom.intensity.9', 'symptom.save');
    expect(await journal.list('symptomUpdate')).toMatchObject([
      {at: '2027-01-09T09:00:00+01:00', isNewOrWorse: true, regions: ['leftLowerLeg']},
    ]);
  });

  test('can be finished, and then says its date', async () => {
    const journal = await changePlacesLater();
    await press('confirm.resume');
    expect(textsOf('editor.begunEarlier')[0]).toContain('It is dated 6 Jan');
    await press('symptom.save');
    expect(await journal.list('symptomUpdate')).toMatchObject([
      {at: '2027-01-06T10:00:00+01:00', intensity: 3, regions: ['leftThigh', 'leftLowerLeg']},
    ]);
  });
});

test("a lasting symptom's card opens its trail, where a new rating keeps the first", async () => {
  const {journal} = await openApp(withSymptoms(episode(at('01-01'))));
  await press('tab.timeline', 'timeline.row');
  expect(screen.queryByTestId('symptom.intensity.8')).toBeNull();
  await press('trail.changed', 'quick.intensity.8');
  expect([(await only(journal)).intensity, (await only(journal, 'symptomUpdate')).intensity]).toEqual([6, 8]);
  expect(textsOf('trail.correct')[0]).toContain('Correct how it began');

  await press('screen.back', 'timeline.row', 'symptom.trail');
  expect(textsOf('trail.observation')).toHaveLength(2);
});

test('a forgotten update can be added to a symptom that has ended, within its days', async () => {
  const {journal} = await openApp(withSymptoms(episode(at('01-01'), 3 * 1440)));
  await press('tab.timeline', 'timeline.row', 'trail.addUpdate', 'symptom.intensity.9');
  await type('symptom.at.day', '2027-01-05');
  await press('symptom.save');
  expect(textsOf('symptom.at.problem')).toEqual(['This is after the symptom ended.']);
  await type('symptom.at.day', '2027-01-02');
  await press('symptom.save');
  expect(await only(journal, 'symptomUpdate')).toMatchObject({at: at('01-02'), intensity: 9});
  expect(await only(journal)).toMatchObject({endedAt: at('01-04')});
});

test('"It has not ended" saves no other edit', async () => {
  const {journal} = await openApp(withSymptoms(episode(at('01-05'), 30)));
  await press('tab.timeline', 'timeline.row', 'symptom.intensity.1', 'symptom.trail', 'confirm.discard');
  await press('trail.reopen', 'confirm.reopen');
  expect(await only(journal)).toMatchObject({intensity: 6, endedAt: null});
});

test('Log again is shortened where it would overlap the last, and still offers the usual length', async () => {
  setNow(at('01-06', '10:20'));
  const {journal} = await openApp(withSymptoms(episode(at('01-06', '09:30'), 30)));
  await press('today.again');
  setNow(at('01-06', '10:25'));
  await press('quick.intensity.4');
  expect((await journal.list('symptom'))[1]).toMatchObject({startedAt: at('01-06', '10:00'), durationMinutes: 25});
  expect(textsOf('today.again')).toEqual(['Spasticity | left lower leg · 30 min']);
});

test('the usual length is the median of the last five, and seconds ask how many times', async () => {
  const spasms = [600, 600, 5, 15, 120, 5, 360].map((minutes, index) =>
    episode(`2026-12-1${index}T08:00:00+01:00`, minutes),
  );
  const shock = episode(at('01-05'), 0, {type: 'electricFeeling', regions: ['spine'], occurrences: 20});
  const {journal} = await openApp(withSymptoms(...spasms, shock));
  expect(textsOf('today.again')).toEqual([
    'Spasticity | left lower leg · 15 min',
    'Electric feeling | spine · seconds',
  ]);
  await press(nth('today.again', 1), 'quick.times.10', 'quick.intensity.3');
  expect((await journal.list('symptom')).at(-1)).toMatchObject({durationMinutes: 0, occurrences: 10});
});
