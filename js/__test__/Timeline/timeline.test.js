import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {MOOD_FACES} from '../../codes/moods';
import {summaryOf} from '../../journal/entries';
import {readTimeline} from '../../journal/timeline';
import {addDays, eachDay} from '../../utilities/days';
import {enterMedication} from '../Medication/support';
import {openApp, press, setNow, settle, startServices, textsOf, type} from '../support';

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

const titles = () => textsOf('timeline.row').map(text => text.split(' | ')[0]);
const row = index => screen.getAllByTestId('timeline.row')[index];

test('coming visits fold into one row, however many, unless they are searched for', async () => {
  async function seedVisits({journal}) {
    await journal.save('appointment', {startsAt: '2027-01-06T16:00:00+01:00', type: 'MRI'});
    for (let week = 1; week <= 12; week++) {
      await journal.save('appointment', {
        startsAt: `${addDays('2027-01-06', 7 * week)}T09:00:00+01:00`,
        type: `Physio ${week}`,
      });
    }
  }
  await openApp({seed: seedVisits});
  await press('tab.timeline');
  expect(textsOf('timeline.row')).toEqual(['12 coming appointments | Next: 13 Jan, 09:00', 'MRI | 16:00']);
  expect(days()).toEqual([6]);
  await press('timeline.row');
  expect(textsOf('timeline.row').slice(1, 3)).toEqual(['Physio 1 | 13 Jan · 09:00', 'Physio 2 | 20 Jan · 09:00']);
  await type('timeline.search', 'physio 12');
  expect(titles()).toEqual(['Physio 12']);
});

test('an end has a row on its day, which moves with it and goes with it', async () => {
  const {journal} = await openApp();
  const values = {id: 'numb', type: 'numbness', intensity: 3, startedAt: '2027-01-01T08:00:00+01:00'};
  await journal.save('symptom', {...values, durationMinutes: 3 * 1440});
  await press('tab.timeline');
  expect(textsOf('timeline.row')[0]).toMatch(/^Numbness: ended \| 1 Jan, 08:00 to 4 Jan, 08:00/);
  for (const [durationMinutes, found] of [
    [2 * 1440, [3, 1]],
    [null, [1]],
    [1440, [2, 1]],
  ]) {
    await journal.save('symptom', {id: 'numb', durationMinutes});
    await waitFor(() => expect(days()).toEqual(found));
  }
  await journal.remove('symptom', 'numb');
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

test('a round names its symptoms in the order of Today, and the circumstances that all of them share', async () => {
  async function seedRound({journal}) {
    for (const [id, entered, began, circumstances] of [
      ['pain', '08:00', 2020, ['infection', 'fever']],
      ['tremor', '09:00', 2007, ['heat', 'fever']],
    ]) {
      setNow(`2027-01-05T${entered}:00+01:00`);
      await journal.save('symptom', {id, type: id, intensity: 1, startedAt: `${began}-01-01T08:00:00+01:00`});
      setNow('2027-01-05T20:10:00+01:00');
      await journal.save('symptomUpdate', {
        symptomId: id,
        at: '2027-01-05T20:10:00+01:00',
        intensity: 6,
        circumstances,
      });
    }
  }
  await openApp({seed: seedRound});
  await press('tab.timeline');
  expect(textsOf('timeline.row')[0]).toBe('2 symptoms rated | 20:10 · Fever | Pain 6, Tremor 6');
});

test('a round of ratings or exercises is one row, which opens to its entries', async () => {
  async function seedRounds({journal}) {
    const at = clock => `2027-01-05T${clock}:00+01:00`;
    for (const id of ['pain', 'tremor'])
      await journal.save('symptom', {id, type: id, intensity: 1, startedAt: at('06:00')});
    await journal.save('symptomUpdate', {symptomId: 'pain', at: at('08:00'), intensity: 2});
    await journal.save('symptomUpdate', {symptomId: 'pain', at: at('20:10'), intensity: 4});
    await journal.save('symptomUpdate', {symptomId: 'tremor', at: at('20:12'), intensity: 7, isNewOrWorse: true});
    for (const id of ['Bridge', 'Calf']) {
      await journal.save('exercise', {id, name: id, category: 'physio'});
      await journal.save('exerciseSession', {exerciseId: id, date: at('20:11')});
    }
  }
  await openApp({seed: seedRounds});
  await press('tab.timeline');
  expect(titles().slice(0, 3)).toEqual(['2 symptoms rated', '2 exercises', 'Pain: update']);
  expect(textsOf('timeline.row')[0]).toMatch(/20:10 – 20:12 \| Pain\s4, Tremor\s7 \| .*contact a doctor/);
  await press(row(0));
  expect(titles().slice(0, 4)).toEqual(['2 symptoms rated', 'Pain: update', 'Tremor: update', '2 exercises']);
  await press(row(0));
  await press(row(1));
  await press(row(2), 'session.delete', 'confirm.delete');
  expect(titles()[1]).toMatch(/^(Bridge|Calf)$/);
});

describe('doses that nobody recorded', () => {
  test('keep their day its row, beside those that were taken, and are found by name and as missed', async () => {
    async function seedDoses(services) {
      const {id} = await enterMedication(services, '2027-01-04T07:00:00+01:00');
      await enterMedication(services, '2027-01-05T07:00:00+01:00', {name: 'Baclofen'});
      const at = '2027-01-05T08:00:00+01:00';
      await services.journal.save('doseEvent', {medicationId: id, scheduledAt: at, actedAt: at, status: 'taken'});
      setNow('2027-01-06T10:00:00+01:00');
    }
    await openApp({seed: seedDoses});
    await press('tab.timeline');
    expect(textsOf('timeline.row')).toEqual([
      'Doses | 1 taken · 1 missed (nothing recorded) | Baclofen, Tecfidera',
      'Doses | 1 missed (nothing recorded) | Tecfidera',
    ]);
    await type('timeline.search', 'tecfidera missed');
    expect(days()).toEqual([4]);
    await press('timeline.filter', 'timeline.type.notes', 'timeline.apply');
    expect(days()).toEqual([]);
  });

  test('page through a year away with no day left out or doubled', async () => {
    const services = await startServices();
    await enterMedication(services, '2026-01-01T07:00:00+01:00', {startDate: '2026-01-01'});
    for (const day of ['2025-06-01', '2026-06-01'])
      await services.journal.save('note', {at: `${day}T09:00:00+02:00`, text: 'x'});
    setNow('2027-01-01T07:00:00+01:00');
    const read = {note: [], doseEvent: []};
    for (let before, page; before !== null; before = page.next) {
      page = await readTimeline(services.journal, {}, before);
      expect(page.entries.length).toBeLessThan(60);
      for (const {kind, day} of page.entries) read[kind].unshift(day);
    }
    expect(read).toEqual({
      note: ['2025-06-01', '2026-06-01'],
      doseEvent: eachDay({from: '2026-01-01', to: '2026-12-31'}),
    });
  });
});

test('a check-in has the face of its mood', async () => {
  const {journal, language} = await startServices();
  const record = await journal.save('checkIn', {date: '2027-01-06', mood: 1});
  expect(summaryOf('checkIn', {record}, language.wording()).icon).toBe(MOOD_FACES[1]);
});

test('a write reads only the pages near the view again, and the others when they come near', async () => {
  const seedYears = ({journal}) =>
    journal.transaction(async writer => {
      for (let ago = 0; ago < 400; ago++) {
        await writer.save('note', {id: `note${ago}`, at: `${addDays('2027-01-06', -ago)}T09:00:00+01:00`, text: 'Old'});
      }
    });
  const {device, journal} = await openApp({seed: seedYears});
  await press('tab.timeline');
  async function look(page) {
    await fireEvent(screen.getByTestId('timeline.list'), 'viewableItemsChanged', {viewableItems: [{item: {page}}]});
    await settle();
  }
  await look(40);
  await waitFor(() => expect(screen.getByTestId('timeline.list').props.data.at(-1).page).toBe(41));

  const statements = [];
  device.storage.beforeStatement = sql => statements.push(sql);
  await journal.save('note', {id: 'note0', text: 'New'});
  await settle();
  expect(statements.filter(sql => sql.includes('AS isEnd'))).toHaveLength(3);
  await look(0);
  expect(textsOf('timeline.row')[0]).toBe('Note | 09:00 | New');
});
