import {screen} from '@testing-library/react-native';
import {openApp, press, relaunch, setAppState, setNow, textsOf} from '../support';
import {at, episode, nth, only, reopenAt, withSymptoms} from './support';

const TYPES = ['pain', 'tremor', 'itching', 'speech'];
const fourOngoing = more =>
  TYPES.map((type, index) => episode(at(`01-0${index + 1}`), null, {id: type, type, ...more}));
const names = () => textsOf('ongoing.card').map(text => text.split(' | ')[0]);
const ticks = () => screen.queryAllByTestId('ongoing.rated').length;
const updated = async (journal, field) =>
  Object.fromEntries((await journal.list('symptomUpdate')).map(update => [update.symptomId, update[field]]));

test('the rest are rated with only their places and intensity, in rows that keep their order, and one Undo takes them back', async () => {
  const {journal} = await openApp(
    withSymptoms(...fourOngoing({isNewOrWorse: true, circumstances: ['heat'], note: 'Once'})),
  );
  await press(nth('ongoing.changed', 2), 'quick.intensity.9');
  expect(ticks()).toBe(1);
  await press('ongoing.restSame');
  expect(ticks()).toBe(4);
  expect(names()).toEqual(['Pain', 'Tremor', 'Itching', 'Speech']);
  expect(await journal.list('symptomUpdate')).toMatchObject(
    [9, 6, 6, 6].map(intensity => ({
      intensity,
      regions: ['leftLowerLeg'],
      isNewOrWorse: false,
      circumstances: [],
      note: '',
    })),
  );
  await press('message.undo');
  expect(await updated(journal, 'intensity')).toEqual({itching: 9});
});

test('a circumstance holds for the ratings of the round before and after it, and not for the next round', async () => {
  const {journal} = await openApp(withSymptoms(...fourOngoing()));
  await press(
    'ongoing.same',
    'ongoing.circumstances',
    'ongoing.circumstances.noInfection',
    'ongoing.circumstances.fever',
  );
  await press(nth('ongoing.changed', 1));
  expect(textsOf('quick.summary')[0]).toContain('Fever');
  await press('quick.intensity.8', 'ongoing.restSame');
  expect(Object.values(await updated(journal, 'circumstances'))).toEqual(Array(4).fill(['fever']));

  setNow(at('01-06', '20:00'));
  await setAppState('active');
  await press(nth('ongoing.same', 3));
  expect(await updated(journal, 'circumstances')).toMatchObject({pain: ['fever'], speech: []});
});

test('"No fever or infection" and what it denies exclude each other, on the screen and in any write', async () => {
  const {journal} = await openApp(withSymptoms(episode(at('01-04'))));
  const choose = (...codes) => press(...codes.map(code => `symptom.circumstances.${code}`));
  await press('ongoing.changed', 'quick.places', 'symptom.intensity.7');
  await choose('heat', 'infection', 'fever', 'noInfection');
  await press('symptom.save');
  const {id, circumstances} = await only(journal, 'symptomUpdate');
  expect(circumstances).toEqual(['heat', 'noInfection']);
  await expect(journal.save('symptomUpdate', {id, circumstances: ['fever', 'noInfection']})).rejects.toThrow(
    'circumstances',
  );
});

test('once all are rated the board folds at the next opening, never before, and is open again the next day', async () => {
  const app = await openApp();
  await press('today.logSymptom', 'symptom.likely.fatigue', 'quick.intensity.6', 'tab.today');
  expect([names(), ticks()]).toEqual([['Fatigue'], 1]);
  await relaunch(app);
  expect([names(), textsOf('ongoing.folded')]).toEqual([[], ['1 symptom rated today']]);
  await press('ongoing.folded');
  expect(names()).toEqual(['Fatigue']);
  await reopenAt(app, at('01-07'));
  expect([names(), ticks()]).toEqual([['Fatigue'], 0]);
});

test('what was not rated for 30 days folds under a question, is no part of the rest, and stays put when rated', async () => {
  setNow(at('02-01'));
  const app = await openApp(withSymptoms(...fourOngoing()));
  expect(names()).toEqual(['Itching', 'Speech']);
  expect(textsOf('ongoing.lapsed')).toEqual(['2 symptoms not rated for 30 days. Are they still there?']);
  await press('ongoing.lapsed', 'ongoing.restSame');
  expect(await updated(app.journal, 'intensity')).toEqual({itching: 6, speech: 6});

  await press(nth('ongoing.same', 3));
  expect(names()).toEqual(['Itching', 'Speech', 'Pain', 'Tremor']);
  await reopenAt(app, at('02-02'));
  expect(names()).toEqual(['Tremor', 'Itching', 'Speech']);
});

test('"I have told my doctor" turns the advice into a dated line everywhere, until the next mark', async () => {
  const app = await openApp(withSymptoms(episode(at('01-04'), null, {isNewOrWorse: true})));
  await press('ongoing.changed', 'quick.newOrWorse', 'quick.intensity.8', 'symptom.haveTold');
  await reopenAt(app, at('01-08'));
  const told = 'Marked new or worse. Doctor told on 6 Jan';
  expect(screen.queryByText(/contact a doctor/i)).toBeNull();
  await press('tab.timeline');
  expect(textsOf('symptom.toldLine')).toEqual([told, told]);

  await press('tab.today', 'ongoing.same', 'ongoing.card');
  expect([textsOf('symptom.toldLine'), textsOf('symptom.advice')]).toEqual([[told], []]);
  await press('trail.changed', 'quick.newOrWorse', 'quick.intensity.9');
  expect([textsOf('symptom.toldLine'), textsOf('symptom.advice')]).toEqual([
    [],
    [expect.stringContaining('contact a doctor')],
  ]);
});

test('a doctor can be told of an episode in its editor', async () => {
  await openApp(withSymptoms(episode(at('01-04'), 30, {isNewOrWorse: true})));
  await press('tab.timeline', 'timeline.row', 'symptom.haveTold', 'symptom.save');
  expect(textsOf('timeline.row')[0]).toMatch(/Doctor told on 6 Jan$/);
});
