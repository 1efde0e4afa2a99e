import {screen} from '@testing-library/react-native';
import {addMedication} from '../Medication/support';
import {openApp, press, setNow, textsOf} from '../support';
import {labelsIn} from '../support/drawings';

const openHistory = () => press('tab.more', 'more.history');

test('taken, skipped and missed doses are counted apart; due and extra ones are outside adherence', async () => {
  async function seed({journal}) {
    setNow('2027-01-01T07:00:00+01:00');
    const schedule = {scheduleType: 'daily', times: ['08:00'], startDate: '2027-01-01'};
    const {id: medicationId} = await addMedication(journal, {name: 'Baclofen', ...schedule});
    setNow('2027-01-06T10:00:00+01:00');
    for (const [index, status] of ['taken', 'taken', 'skipped'].entries()) {
      const at = `2027-01-0${index + 1}T08:00:00+01:00`;
      await journal.save('doseEvent', {medicationId, scheduledAt: at, actedAt: at, status});
    }
    await journal.save('doseEvent', {medicationId, actedAt: '2027-01-04T15:00:00+01:00', status: 'taken'});
  }
  await openApp({seed});
  await openHistory();
  expect(textsOf('history.observation')).toContain(
    'Baclofen: 2 of 5 doses taken, 1 skipped, 2 missed (nothing recorded); 1 extra dose.',
  );
  expect(textsOf('history.adherence')[0]).toContain('Taken: 2 of 5 | Skipped: 1 of 5 | Missed: 2 of 5');
  await press('history.doses.values');
  expect(textsOf('history.adherence')[0]).toContain('3 Jan: 0 of 1 dose taken, 1 skipped');
  await press('history.range.3m');
  expect(textsOf('history.adherence')[0]).toContain('31 Dec 2026 – 6 Jan: 2 of 5 doses taken');
});

test('lab values form one series for each name and unit, however these were typed', async () => {
  async function seed({journal}) {
    for (const [date, title, labValue, unit] of [
      ['2026-12-12', 'vitamin  d', 0, 'ng / mL '],
      ['2026-12-20', 'Vitamin D', 31.5, 'ng/ml'],
      ['2026-12-28', 'Vitamin D', 80, 'nmol/l'],
      ['2026-12-29', 'Vitamin D', null, 'ng/ml'],
      ['2026-11-01', 'Vitamin D', 99, 'ng/ml'],
    ]) {
      await journal.save('result', {kind: 'lab', date, title, labValue, unit});
    }
  }
  await openApp({seed});
  await openHistory();
  expect(textsOf('history.observation').filter(text => text.startsWith('Vitamin'))).toEqual([
    'Vitamin D: 2 values, from 0 ng/ml to 31.5 ng/ml. The latest is 31.5 ng/ml, on 20 Dec 2026.',
    'Vitamin D: one value, 80 nmol/l on 28 Dec 2026.',
  ]);
  expect(labelsIn('history.lab.chart').slice(0, 3)).toEqual(['40', '20', '0']);
});

test('with no doses and no lab values, History says so', async () => {
  await openApp();
  await openHistory();
  expect(screen.getByText('No doses were scheduled in this period.')).toBeOnTheScreen();
  expect(screen.getByText('No lab values were entered for this period.')).toBeOnTheScreen();
});
