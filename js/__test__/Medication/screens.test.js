import {screen} from '@testing-library/react-native';
import {openApp, press, quickAdd, setAppState, setNow, textsOf, type} from '../support';
import {enterMedication} from './support';

/** The app at `at`, with a medication that was entered on 5 January at 07:00. */
const openWithMedication = (at, values) =>
  openApp({
    async seed(services) {
      await enterMedication(services, '2027-01-05T07:00', values);
      setNow(at);
    },
  });

describe('the medication editor', () => {
  test('saves every field, with the dose text as typed', async () => {
    const {journal} = await openApp();
    await press('tab.medications', 'medication.add');
    await type('medication.name', 'Rebif');
    await type('medication.substance', 'Interferon beta-1a');
    await type('medication.doseText', '0.50');
    await press('medication.form.own');
    await type('medication.form.words', 'Pen');
    await press(
      'medication.scheduleType.weekdays',
      'medication.weekdays.5',
      'medication.weekdays.1',
      'medication.times.add',
    );
    await type('medication.times.1', '07:30');
    await type('medication.endDate', '2027-06-30');
    expect(textsOf('medication.summary')).toEqual(['Next dose: Fri 8 Jan, 07:30']);
    await press('medication.save');
    expect(textsOf('medication.row')).toEqual([
      'Rebif | Interferon beta-1a · 0.50 · Pen | Mon, Fri · 07:30, 08:00 · 6 Jan – 30 Jun',
    ]);
    expect(await journal.list('medication')).toMatchObject([{doseText: '0.50', weekdays: [1, 5], remindersOn: true}]);
  });

  test('rejects what makes no schedule, and says why', async () => {
    const {journal} = await openApp();
    await press('tab.medications', 'medication.add', 'medication.save');
    expect(textsOf('medication.name.problem')).toEqual(['Please fill this in.']);
    await type('medication.name', 'Rebif');
    await press('medication.scheduleType.weekdays', 'medication.save');
    expect(textsOf('medication.weekdays.problem')).toEqual(['Choose at least one weekday.']);
    await press('medication.scheduleType.interval');
    for (const typed of ['', '0', '367', '1,5']) {
      await type('medication.intervalDays', typed);
      expect(textsOf('medication.intervalDays.problem')).toEqual(['Enter a whole number from 1 to 366.']);
    }
    await press('medication.scheduleType.daily', 'medication.times.add', 'medication.save');
    expect(textsOf('medication.times.problem')).toEqual(['Enter a time of day.']);
    await type('medication.times.1', '08:00');
    expect(textsOf('medication.times.problem')).toEqual(['The same time is listed twice.']);
    await press('medication.times.1.remove');
    await type('medication.startDate', '2027-02-29');
    expect(textsOf('medication.startDate.problem')).toEqual(['Enter a date that exists.']);
    await type('medication.startDate', '2027-02-28');
    await type('medication.endDate', '2027-02-27');
    await press('medication.save');
    expect(textsOf('medication.endDate.problem')).toEqual(['The last day is before the start date.']);
    expect(await journal.count('medication')).toBe(0);
  });

  test('says when new times wait for tomorrow', async () => {
    await openWithMedication('2027-01-06T10:00');
    await press('dose.taken', 'tab.medications', 'medication.row');
    await type('medication.times.0', '20:00');
    expect(textsOf('medication.summary')[0]).toBe(
      'Today stays at 08:00 (240 mg). The change holds from 7 Jan. Next dose: Thu 7 Jan, 20:00',
    );
    await press('medication.save');
    expect(textsOf('medication.row')[0]).toContain('Today: 08:00 (240 mg)\nFrom 7 Jan: Daily · 20:00 (240 mg)');
    await press('tab.today');
    expect(textsOf('dose.status')).toEqual(['Taken, recorded 10:00']);
  });

  test('offers to stop in place of deleting, and a stopped medication can be resumed', async () => {
    const {journal, device} = await openWithMedication('2027-01-06T10:00');
    await press('tab.medications', 'medication.row', 'medication.delete', 'confirm.stop');
    expect(screen.getByText('Past')).toBeOnTheScreen();
    expect([await journal.count('doseEvent'), await device.reminderScheduler.pending()]).toEqual([2, []]);
    await press('medication.row', 'medication.active', 'medication.save');
    expect(screen.queryByText('Past')).toBeNull();
    expect(await device.reminderScheduler.pending()).toHaveLength(14);
  });

  test('starts from the reminder defaults, and full names are a choice', async () => {
    const {device} = await openWithMedication('2027-01-06T10:00');
    await press('tab.more', 'more.settings', 'reminder.byDefault', 'reminder.fullNames');
    await type('reminder.defaultTime', '21:15');
    expect((await device.reminderScheduler.pending())[0].body).toBe('Tecfidera · 240 mg · Capsule');
    await press('tab.medications', 'medication.add');
    expect(screen.getByTestId('medication.times.0')).toHaveDisplayValue('21:15');
    expect(screen.getByTestId('medication.remindersOn')).not.toBeChecked();
  });
});

describe('doses', () => {
  test('Today records one dose at a time, and each can be corrected', async () => {
    await openWithMedication('2027-01-06T10:00', {times: ['08:00', '20:00']});
    await press('dose.taken');
    expect(textsOf('dose.status')).toEqual(['Taken, recorded 10:00', 'Nothing recorded yet']);
    await press('dose.skip', 'dose.change', 'confirm.due');
    expect(textsOf('dose.status')).toEqual(['Nothing recorded yet', 'Skipped, recorded 10:00']);
  });

  test("last night's dose can still be taken after midnight, and stays in its place", async () => {
    await openWithMedication('2027-01-06T00:30', {times: ['23:00']});
    await press('dose.taken');
    expect(textsOf('dose.card').map(text => text.split(' | ', 3).join(' | '))).toEqual([
      '5 Jan, 23:00 · Tecfidera | 240 mg · Capsule | Taken, recorded 00:30',
      '23:00 · Tecfidera | 240 mg · Capsule | Nothing recorded yet',
    ]);
  });

  test('a failed save is shown, and a retry writes the dose', async () => {
    const {device} = await openWithMedication('2027-01-06T10:00');
    device.storage.beforeStatement = sql => {
      if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
    };
    await press('dose.taken');
    expect(screen.getByText(/^Not saved. This device’s storage is full/)).toBeOnTheScreen();
    device.storage.beforeStatement = () => {};
    await press('dose.taken');
    expect(textsOf('dose.status')).toEqual(['Taken, recorded 10:00']);
  });

  test("the timeline has one row for a day's doses, none from the future, and opens their history", async () => {
    await openWithMedication('2027-01-06T10:00', {times: ['08:00', '20:00']});
    await press(screen.getAllByTestId('dose.skip')[1], 'dose.taken', 'tab.timeline');
    expect(textsOf('timeline.row')).toEqual([
      'Doses | 1 taken | Tecfidera',
      'Doses | 2 missed (nothing recorded) | Tecfidera',
    ]);
    await press(screen.getAllByTestId('timeline.row')[1], 'dose.change', 'confirm.taken');
    expect(textsOf('dose.status')).toEqual(['Taken, recorded 6 Jan, 10:00', 'Missed (nothing recorded)']);
    await press('doseHistory.earlier');
    expect(screen.getByText('No doses on these days.')).toBeOnTheScreen();
  });

  test('a dose that comes due while the app is open reaches the timeline', async () => {
    await openWithMedication('2027-01-05T07:30');
    setNow('2027-01-05T08:01');
    await setAppState('active');
    await press('tab.timeline');
    expect(textsOf('timeline.row')).toEqual(['Doses | 1 due | Tecfidera']);
  });

  test('an extra dose leaves the scheduled one alone, and can be deleted', async () => {
    const {journal} = await openWithMedication('2027-01-06T10:00');
    await quickAdd('dose');
    await press('dose.addExtra');
    await type('extraDose.doseText', '½');
    await type('extraDose.actedAt.clock', '11:00');
    await press('extraDose.save');
    expect(textsOf('extraDose.actedAt.problem')[0]).toContain('future');
    await type('extraDose.actedAt.clock', '09:00');
    await press('extraDose.save');
    expect(textsOf('dose.status')).toEqual(['Nothing recorded yet', 'Extra dose']);
    expect((await journal.list('doseEvent')).at(-1)).toMatchObject({scheduledAt: null, status: 'taken', doseText: '½'});
    await press(screen.getAllByTestId('dose.card')[1], 'extraDose.delete', 'confirm.delete');
    expect(textsOf('dose.status')).toEqual(['Nothing recorded yet']);
  });
});

test('a steroid course needs its days and counts them by the calendar; another therapy may run on', async () => {
  await openApp();
  await press('tab.medications', 'course.add', 'course.kind.corticosteroid', 'course.route.intravenous');
  await type('course.substance', 'Methylprednisolone');
  await type('course.doseText', '1,000 mg');
  await type('course.startDate', '2028-02-27');
  await press('course.save');
  expect(textsOf('course.durationDays.problem')[0]).toContain('how many days');
  await type('course.durationDays', '0');
  expect(textsOf('course.durationDays.problem')[0]).toContain('from 1');
  await type('course.durationDays', '5');
  await press('course.save', 'course.add', 'course.kind.disease-modifying');
  await type('course.substance', 'Ocrelizumab');
  await press('course.save');
  const rows = [
    'Methylprednisolone | Steroid course · 1,000 mg · Into a vein · 27 Feb 2028 – 2 Mar 2028 · 5 days',
    'Ocrelizumab | Disease-modifying therapy · since 6 Jan',
  ];
  expect(textsOf('course.row')).toEqual(rows);
  await press('tab.timeline');
  expect(textsOf('timeline.row')).toEqual(rows);
});
