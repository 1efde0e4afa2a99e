import {enterMedication, phoneOf} from '../Medication/support';
import {openApp, press, setNow} from '../support';
import {lanes, openDoctorMode, openPeriod, openPreview, shown, withSample} from './support';

const rowOf = name => shown('section.row').find(row => row.startsWith(name));
const enter = async (services, at, values) =>
  phoneOf(services, (await enterMedication(services, at, {startDate: at.slice(0, 10), ...values})).id);

async function changedAndStopped(services) {
  const baclofen = await enter(services, '2026-08-01T07:00', {name: 'Baclofen', doseText: '10 mg'});
  const gabapentin = await enter(services, '2026-08-01T07:00', {name: 'Gabapentin', doseText: '300 mg'});
  await baclofen.change('2026-11-10T00:00', {doseText: '25 mg'});
  await gabapentin.stop('2026-12-01T12:00');
  await baclofen.change('2026-12-05T00:00', {times: ['08:00', '20:00']});
  setNow('2027-01-06T10:00');
}

test('a changed dose and a stop are told with their dates and texts', async () => {
  await openApp({seed: changedAndStopped});
  await openDoctorMode();
  expect(rowOf('Baclofen')).toContain(
    '10 Nov 2026: from 10 mg to 25 mg | 5 Dec 2026: Changed to Daily · 08:00, 20:00 · 25 mg (before: Daily · 08:00 · 25 mg)',
  );
  expect(shown('section.medications')[0]).toMatch(
    /Stopped or ended \| Gabapentin.*1 Dec 2026: Stopped \(before: Daily · 08:00 · 300 mg\)$/,
  );
});

test('a report for a past period has what was taken throughout it, and one for a later period has not', async () => {
  await openApp({seed: changedAndStopped});
  await openPeriod('2026-09-01', '2026-10-31');
  expect(rowOf('Gabapentin')).toMatch(/Taken: 0 of 61.*Stopped on 1 Dec 2026/);
  expect(rowOf('Baclofen')).toContain('On 31 Oct 2026: Daily · 08:00 · 10 mg');
  await press('screen.back', 'report.range.4w', 'report.showPreview');
  expect(rowOf('Gabapentin')).toBeUndefined();
});

test('a therapy from August to November is in a report for September and October', async () => {
  const course = {kind: 'other', substance: 'Physiotherapy', startDate: '2026-08-15', durationDays: 100};
  await openApp({seed: ({journal}) => journal.save('therapyCourse', course)});
  await openPeriod('2026-09-01', '2026-10-31');
  expect(shown('section.courses')[0]).toMatch(/Physiotherapy.*15 Aug 2026 – 22 Nov 2026/);
});

test('an injection has the date of its missed dose, its last and its next', async () => {
  await openApp(withSample('firstYear'));
  await openDoctorMode();
  expect(rowOf('Ofatumumab')).toContain(
    'Taken: 7 of 8 | Missed (nothing recorded): 1 (15 May) | Last taken 15 Jul | Next planned 15 Aug',
  );
});

test('doses can be reported without the plans, and plans without the doses', async () => {
  await openApp(withSample('firstYear'));
  await openPreview('report.section.medications');
  expect(rowOf('Ofatumumab')).toBe('Ofatumumab | Taken: 7 of 8 | Missed (nothing recorded): 1 (15 May)');
  await press('screen.back', 'report.section.medications', 'report.section.doses', 'report.showPreview');
  expect(rowOf('Ofatumumab')).toContain('Monthly · 19:00 · 20 mg');
  expect(shown('report.preview') + lanes()).not.toMatch(/15 May|7 of 8/);
});

test('the last steroid course, MRI and lab values are dated however old they are, and never lie ahead', async () => {
  async function seed({journal}) {
    for (const date of ['2019-05-01', '2024-03-04', '2027-02-01']) {
      await journal.save('therapyCourse', {
        kind: 'corticosteroid',
        substance: 'Prednisolone',
        startDate: date,
        durationDays: 3,
      });
      await journal.save('result', {kind: 'mri', date});
      await journal.save('result', {kind: 'lab', date, title: 'IgG', labValue: 9});
    }
  }
  await openApp({seed});
  await openDoctorMode();
  expect(shown('section.fact')).toEqual([
    'Last steroid course | 4–6 Mar 2024 | Prednisolone',
    'Last MRI | 4 Mar 2024',
    'Last lab values | 4 Mar 2024',
    'Fever or infection in this period | None recorded',
  ]);
});

test('of many results the latest are listed and the rest is counted, and check-ups push out no MRI', async () => {
  async function seed({journal}) {
    await journal.save('result', {kind: 'mri', date: '2026-11-01', description: 'Unchanged'});
    for (let day = 10; day < 30; day++) {
      await journal.save('result', {kind: 'checkup', date: `2026-12-${day}`});
      await journal.save('result', {kind: 'lab', date: `2026-12-${day}`, title: 'CRP', labValue: day});
    }
  }
  await openApp({seed});
  await openDoctorMode();
  expect(shown('section.entry')).toHaveLength(7);
  expect(shown('section.results')[0]).toMatch(
    /Unchanged \| CRP \| .*20 values, from 10 to 29.*26 Dec 2026 \| 26 .* 29 \| 31 more results/,
  );
});

test('a dose taken in the period is listed, though its medication had ended before', async () => {
  async function seed({journal}) {
    setNow('2027-03-09T10:00');
    const {id} = await journal.save('medication', {name: 'Baclofen', startDate: '2025-01-01', endDate: '2025-06-30'});
    await journal.save('doseEvent', {medicationId: id, status: 'taken', actedAt: '2027-03-01T08:00:00+01:00'});
  }
  await openApp({seed});
  await openDoctorMode();
  expect(shown('section.medications')[0]).toMatch(/Stopped or ended \| Baclofen.*extra/is);
});
