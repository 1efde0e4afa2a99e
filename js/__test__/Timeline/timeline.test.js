import {screen} from '@testing-library/react-native';
import {readTimeline} from '../../journal/timeline';
import {addDays} from '../../utilities/days';
import {openApp, press, startServices, textsOf, type} from '../support';

async function seed({journal}) {
  const note = (day, text) => journal.save('note', {at: `${day}T09:00:00+01:00`, text});
  const symptom = (day, type, regions) =>
    journal.save('symptom', {startedAt: `${day}T08:00:00+01:00`, type, regions, intensity: 3, durationMinutes: 5});
  await note('2027-01-01', 'Only 50% today');
  await note('2027-01-02', 'Übelkeit und Kopfschmerzen');
  await note('2027-01-03', '500 steps, left_over');
  await symptom('2027-01-04', 'numbness', ['leftFoot']);
  await symptom('2027-01-05', 'tingling', ['leftHand', 'rightFoot']);
}
const days = () => textsOf('timeline.day').map(text => Number(/\d+/.exec(text)));

test.each([
  ['50%', [1]],
  ['_', [3]],
  ['übelkeit', [2]],
  ['  U\u0308BELKEIT ', [2]],
  ['schmerz', [2]],
  ['left foot', [4]],
  ['numb left leg', [4]],
  ['foot', [5, 4]],
  ["'; --", []],
])('searching for %j finds the entries of days %j', async (search, found) => {
  await openApp({seed});
  await press('tab.timeline');
  await type('timeline.search', search);
  expect(days()).toEqual(found);
});

test('search goes by the labels of the language that is shown', async () => {
  await openApp({seed});
  await press('tab.more', 'more.settings', 'settings.language.de', 'tab.timeline');
  await type('timeline.search', 'LINKER FUSS');
  expect(textsOf('timeline.row')).toEqual(['Taubheit | Linker Fuß · 3 von 10 · 08:00 bis 08:05 (5 Min.)']);
});

test('the filter narrows by type and by dates, and can be removed', async () => {
  await openApp({seed});
  await press('tab.timeline', 'timeline.filter', 'timeline.type.notes');
  await type('timeline.from', '2027-01-02');
  await type('timeline.to', '2027-01-01');
  await press('timeline.apply');
  expect(screen.getByText('The last day is before the first.')).toBeOnTheScreen();
  await type('timeline.to', '2027-01-04');
  await press('timeline.apply');
  expect(days()).toEqual([3, 2]);
  await press('timeline.showAll');
  expect(days()).toEqual([5, 4, 3, 2, 1]);
});

test('paging gives every entry once, newest first', async () => {
  const {journal} = await startServices();
  const moments = Array.from(
    {length: 130},
    (_, index) => `${addDays('2026-10-01', Math.floor(index / 7))}T1${index % 7}:00:00+02:00`,
  );
  for (const at of moments) await journal.save('note', {at, text: 'x'});
  const read = [];
  for (let before, page; before !== null; before = page.next) {
    page = await readTimeline(journal, {}, before);
    expect(new Set(page.entries.map(({day}) => day)).size).toBeLessThanOrEqual(7);
    read.push(...page.entries.map(({record}) => record.at));
  }
  expect(read).toEqual(moments.reverse());
});

test('a symptom that began earlier and lasts into the dates is found, also by its marks', async () => {
  const app = await openApp({seed});
  await app.journal.save('symptom', {
    type: 'pain',
    intensity: 2,
    startedAt: '2026-12-20T08:00:00+01:00',
    isNewOrWorse: true,
  });
  await press('tab.timeline', 'timeline.filter');
  await type('timeline.from', '2027-01-05');
  await press('timeline.apply');
  expect(days()).toEqual([5, 20]);
  await type('timeline.search', 'worse ongoing');
  expect(days()).toEqual([20]);
});
