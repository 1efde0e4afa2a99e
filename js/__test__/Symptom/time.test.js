import {screen} from '@testing-library/react-native';
import {readExport} from '../../journal/exchange/readExport';
import {mergeInto} from '../../journal/merging/merge';
import {affectedDays} from '../../journal/symptoms/affectedDays';
import {readTrails} from '../../journal/symptoms/readTrails';
import {rangeEnding, today} from '../../utilities/days';
import {openApp, press, relaunch, setNow, startServices, textsOf, type} from '../support';
import version1Drafts from './fixtures/version1Drafts.json';
import {at, episode, nth, only, reopenAt, withSymptoms} from './support';

const BEGIN = ['today.logSymptom', 'symptom.type.pain', 'symptom.intensity.4'];
const SINCE_2007 = ['year', 'earlierYears', 'earlierYears', 'year.2007'].map(id => `symptom.start.${id}`);

/** For each symptom, oldest first, on how many of the last 28 days it was there. */
async function daysOfEach(journal) {
  const range = rangeEnding('4w', today());
  return (await readTrails(journal, range)).map(trail => affectedDays([trail], range));
}

describe('a start that is known only roughly', () => {
  test.each([
    ['year', SINCE_2007, '2007-01-01T00:00:00+01:00', '2007'],
    [
      'month',
      ['month', 'earlierYears', 'month.7'].map(id => `symptom.start.${id}`),
      '2026-07-01T00:00:00+02:00',
      'July 2026',
    ],
    ['day', ['symptom.start.yesterday'], at('01-05', '00:00'), '5 Jan'],
  ])(
    'by its %s is shown no more exactly, with the rating dated now, also after an edit',
    async (startPrecision, taps, startedAt, said) => {
      const app = await openApp();
      await press(...BEGIN, ...taps, 'symptom.save');
      const times = {startedAt, startPrecision, ratedAt: at('01-06', '10:00')};
      expect(await only(app.journal)).toMatchObject(times);
      expect(textsOf('timeline.row')).toEqual([`Pain | 4 of 10 on 6 Jan · ongoing since ${said}`]);

      await reopenAt(app, at('01-20'));
      await press('ongoing.card', 'trail.correct', 'symptom.intensity.5', 'symptom.save');
      expect(await only(app.journal)).toMatchObject({...times, intensity: 5});
    },
  );

  test('gives no exact day to a rating that is for the start, or to its heading in the timeline', async () => {
    await openApp();
    await press(...BEGIN, ...SINCE_2007, 'symptom.rated.start', 'symptom.save');
    expect(textsOf('timeline.day')).toEqual(['2007']);
    await press('tab.today', 'ongoing.card');
    expect(textsOf('trail.observation')).toEqual(['4 of 10 · at the start | 2007']);
    await press('symptom.delete');
    expect(screen.queryByText(/1 Jan|00:00/, {includeHiddenElements: true})).toBeNull();
  });

  test('has a length or an end, whichever the user gave, and never both', async () => {
    await openApp();
    await press(...BEGIN, 'symptom.start.yesterday', 'symptom.duration.30', 'symptom.save', 'timeline.row');
    expect(textsOf('symptom.times')).toEqual(['5 Jan (30 min)']);
    await press('symptom.duration.until');
    expect(screen.getByTestId('symptom.end.clock')).toHaveDisplayValue('');
    await type('symptom.end.clock', '15:00');
    await press('symptom.save');
    expect(textsOf('timeline.row').at(-1)).toBe('Pain | 4 of 10 · 5 Jan to 5 Jan, 15:00');
  });
});

test('moving the start of a quick entry back leaves its rating on the day on which it was given', async () => {
  const {journal} = await openApp();
  await press('today.logSymptom', 'symptom.likely.fatigue', 'quick.intensity.6');
  await press('timeline.row', 'trail.correct', ...SINCE_2007, 'symptom.save');
  expect(await only(journal)).toMatchObject({startPrecision: 'year', ratedAt: at('01-06', '10:00')});
});

describe('affected days', () => {
  test('run up to the day of entry', async () => {
    setNow(at('02-19', '10:00'));
    const {journal} = await openApp();
    for (const [day, ratedFor] of [
      ['2027-02-05', 'now'],
      ['2027-01-05', 'start'],
    ]) {
      await press('tab.today', ...BEGIN, 'symptom.start.other');
      await type('symptom.start.day', day);
      await press(`symptom.rated.${ratedFor}`, 'symptom.save');
    }
    expect(await daysOfEach(journal)).toEqual([28, 15]);
    await press('tab.more', 'more.history');
    expect(textsOf('history.observation').join()).toContain('28 of 28 days');
    expect(screen.queryByText(/not updated/i)).toBeNull();
  });

  test('leave out those on which a lasting symptom stood at 0, but not a fall that did not hurt', async () => {
    setNow(at('02-14'));
    const app = await openApp(
      withSymptoms(episode(at('02-09')), episode(at('02-10'), 0, {type: 'fall', intensity: 0})),
    );
    await press('ongoing.changed', 'quick.intensity.0');
    await reopenAt(app, at('02-24'));
    await press('ongoing.same');
    expect(await daysOfEach(app.journal)).toEqual([5, 1]);
  });

  test.each([
    ['on its trail', ['trail.reopen', 'confirm.reopen']],
    ['in its editor', ['trail.correct', 'symptom.duration.ongoing', 'symptom.save']],
  ])('run up to a reopening %s', async (_, taps) => {
    const {journal} = await openApp(withSymptoms(episode(at('01-01'), 1440)));
    await press('tab.timeline', 'timeline.row', ...taps);
    expect(await daysOfEach(journal)).toEqual([6]);
  });

  test('do not run up to the restore of a file that does not say when it was entered', async () => {
    const {journal} = await startServices();
    const symptoms = [{id: 'a', type: 'pain', intensity: 3, startedAt: at('01-01')}];
    await mergeInto(journal, await readExport({format: 'ms-journal', version: 1, symptoms}));
    expect(await daysOfEach(journal)).toEqual([1]);
  });
});

test('Save stores the times that were shown, however much later it is pressed', async () => {
  setNow(at('01-06', '14:00'));
  const {journal} = await openApp();
  await press(...BEGIN, 'symptom.start.now', 'symptom.duration.30');
  setNow(at('01-06', '15:05'));
  await press('symptom.intensity.5');
  expect(textsOf('symptom.summary')[0]).toContain('13:30 to 14:00');
  await press('symptom.save');
  expect(await only(journal)).toMatchObject({startedAt: at('01-06', '13:30'), endedAt: at('01-06', '14:00')});
});

test('correcting the start leaves the end, but what took seconds moves whole', async () => {
  setNow(at('02-12'));
  const {journal} = await openApp(withSymptoms(episode(at('02-09'), 1440), episode(at('02-11'), 0)));
  await press('tab.timeline');
  await press(nth('timeline.row', -1), 'trail.correct');
  await type('symptom.start.clock', '19:00');
  await press('symptom.save', 'screen.back', 'timeline.row', 'symptom.start.at.19:00', 'symptom.save');
  expect(await journal.list('symptom')).toMatchObject([
    {startedAt: at('02-09', '19:00'), endedAt: at('02-10')},
    {startedAt: at('02-11', '19:00'), durationMinutes: 0},
  ]);
});

test('a rating that a wrong clock dated years ahead is never the last, stops no end, and can be mended', async () => {
  setNow('2031-01-06T10:00:00+01:00');
  const app = await openApp(withSymptoms(episode(at('01-04'))));
  await press('ongoing.lapsed', 'ongoing.changed', 'quick.intensity.8');
  await reopenAt(app, at('01-06'));
  await press('ongoing.changed', 'quick.intensity.2', 'ongoing.same');
  expect((await app.journal.list('symptomUpdate')).map(({intensity}) => intensity)).toEqual([2, 2, 8]);

  await press('ongoing.card', 'trail.changed', 'ended.now', 'trail.observation');
  await type('symptom.at.day', '2027-01-05');
  await press('symptom.save');
  expect(textsOf('trail.highest')).toEqual(['Highest: 8 of 10 · 5 Jan']);
  expect(await only(app.journal)).toMatchObject({endedAt: at('01-06')});
});

test.each([
  ['its start', [], {startedAt: at('01-09'), ratedAt: null}],
  ['only its rating, if it began earlier', SINCE_2007, {startPrecision: 'year', ratedAt: at('01-09')}],
])('in a draft from an earlier day, "Use today" moves %s', async (_, taps, times) => {
  const app = await openApp();
  await press(...BEGIN, ...taps);
  await reopenAt(app, at('01-09'));
  await press('today.logSymptom');
  expect(textsOf('editor.begunEarlier')[0]).toContain('6 Jan');
  await press('editor.useToday', 'symptom.save');
  expect(await only(app.journal)).toMatchObject(times);
});

test('the drafts of the first release open whole', async () => {
  setNow(at('01-08'));
  async function seed({journal}) {
    await journal.save('symptom', episode(at('01-04'), null, {id: 'spasm'}));
    for (const [key, draft] of Object.entries(version1Drafts)) await journal.setLocal(key, draft);
  }
  const app = await openApp({seed});
  await press('today.logSymptom', 'symptom.save');
  await relaunch(app);
  await press('ongoing.changed', 'quick.places', 'confirm.resume', 'symptom.save');
  await press('ongoing.card', 'trail.correct', 'symptom.save');
  expect(await app.journal.list('symptom')).toMatchObject([
    {id: 'spasm', intensity: 2, startedAt: at('01-05', '10:00'), ratedAt: null},
    {
      type: 'Burning',
      regions: ['leftHand'],
      intensity: 4,
      startedAt: at('01-06', '09:30'),
      durationMinutes: 30,
      isNewOrWorse: true,
      circumstances: ['heat'],
      note: 'After the stairs',
    },
  ]);
  expect(await only(app.journal, 'symptomUpdate')).toMatchObject({
    regions: ['leftThigh', 'leftLowerLeg'],
    intensity: 8,
  });
});
