import {screen} from '@testing-library/react-native';
import {openApp, press, textsOf, type} from '../support';
import {briefly, openAt, openMedication} from './support';

describe('a new medication', () => {
  test('a daily tablet takes a name and Save', async () => {
    await openApp();
    await press('tab.medications', 'medication.add');
    await type('medication.name', 'Vitamin D');
    await press('medication.save');
    expect(textsOf('medication.row')).toEqual(['Vitamin D | Since 6 Jan | Daily · 08:00']);
    expect(textsOf('reminder.setUntil')[0]).toContain('set until 19 Jan');
  });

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
      'Rebif | Interferon beta-1a · Pen\n6 Jan – 30 Jun | Mon, Fri · 07:30, 08:00 · 0.50',
    ]);
    expect(await journal.list('medicationPlan')).toMatchObject([
      {from: '2027-01-06T10:00', doseText: '0.50', weekdays: [1, 5]},
    ]);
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
    await press('medication.scheduleType.monthly');
    await type('medication.intervalMonths', '13');
    await type('medication.firstDose', '2027-01-05');
    expect(textsOf('medication.intervalMonths.problem')).toEqual(['Enter a whole number from 1 to 12.']);
    expect(textsOf('medication.firstDose.problem')[0]).toContain('before the plan begins');
    await press('medication.scheduleType.daily', 'medication.times.add', 'medication.save');
    expect(textsOf('medication.times.problem')).toEqual(['Enter a time of day.']);
    await type('medication.times.1', '08:00');
    expect(textsOf('medication.times.problem')).toEqual(['The same time is listed twice.']);
    await press('medication.times.1.remove');
    for (const typed of ['', '2027-02-29']) {
      await type('medication.startDate', typed);
      expect(textsOf('medication.startDate.problem')).toEqual(['Enter a date that exists.']);
    }
    await type('medication.startDate', '2027-02-28');
    await type('medication.endDate', '2027-02-27');
    await press('medication.save');
    expect(textsOf('medication.endDate.problem')).toEqual(['The last day is before the start date.']);
    expect(await journal.count('medication')).toBe(0);
  });

  test("offers to include today's dose once its time has passed", async () => {
    await openApp();
    await press('tab.medications', 'medication.add');
    await type('medication.name', 'Vitamin D');
    await type('medication.times.0', '11:00');
    expect(screen.queryByTestId('medication.includesToday')).toBeNull();
    await type('medication.times.0', '08:00');
    await press('medication.includesToday', 'medication.save', 'tab.today');
    expect(textsOf('dose.card')).toEqual(['08:00 Vitamin D | Taken | Skip']);
  });

  test('starts from the reminder defaults, and full names and the check-in reminder are choices', async () => {
    const {scheduler} = await openAt('2027-01-06T10:00', '2027-01-05T07:00');
    await press('tab.more', 'more.settings', 'reminder.byDefault', 'reminder.fullNames', 'reminder.checkIn');
    await type('reminder.defaultTime', '21:15');
    await type('reminder.checkInTime', '18:30');
    expect((await scheduler.pending()).slice(0, 2)).toMatchObject([
      {scheduledAt: '2027-01-06T18:30:00+01:00', title: 'How is your day?'},
      {body: 'Tecfidera · 240\u00a0mg · Capsule'},
    ]);
    await press('tab.medications', 'medication.add');
    expect(screen.getByTestId('medication.times.0')).toHaveDisplayValue('21:15');
    expect(screen.getByTestId('medication.remindersOn')).not.toBeChecked();
  });
});

describe("a saved medication's dates", () => {
  test('a last day in the past is warned of, and correcting it brings the doses back', async () => {
    const phone = await openAt('2027-03-10T07:00', '2027-02-20T07:00', {times: ['08:00', '20:00']});
    const doses = async () => briefly(await phone.doses('2027-02-20', '2027-03-31'));
    const before = await doses();
    await openMedication('medication.edit');
    expect(screen.getByText(/different medicine/)).toBeOnTheScreen();
    await type('medication.endDate', '2027-03-01');
    expect(textsOf('medication.summary')).toEqual(['16 past doses with nothing recorded will go.']);
    await press('medication.save', 'medication.edit');
    expect((await doses()).at(-1)).toBe('2027-03-01T20:00 missed');
    await type('medication.endDate', '2027-04-01');
    expect(textsOf('medication.summary')).toEqual(['16 past doses will appear, with nothing recorded.']);
    await press('medication.save');
    expect(await doses()).toEqual(before);
  });

  test.each([
    ['moves the first dose until doses have begun', '2027-01-20', '2027-02-12', 'From 12 Feb', '12 Feb'],
    ['moves nothing afterwards', '2025-01-15', '2025-01-20', 'Since 20 Jan 2025', '13 Jan'],
  ])('a new start date %s', async (_, startDate, typed, dates, next) => {
    await openAt('2027-01-06T10:00', '2027-01-05T07:00', {scheduleType: 'interval', intervalDays: 28, startDate});
    await openMedication('medication.edit');
    await type('medication.startDate', typed);
    expect(textsOf('medication.summary')[0]).toContain(`${next}, 08:00`);
    await press('medication.save', 'tab.more', 'more.info', 'info.emergency');
    expect(textsOf('medication.current')).toEqual([
      `Tecfidera | Capsule · ${dates} | Every 28 days · 08:00 · 240 mg\nNext planned ${next}`,
    ]);
  });

  test('once doses have begun, a start in the future is refused with the way to move a dose', async () => {
    await openAt('2027-01-06T10:00', '2027-01-05T07:00');
    await openMedication('medication.edit');
    await type('medication.startDate', '2027-02-12');
    await press('medication.save');
    expect(textsOf('medication.startDate.problem')[0]).toContain('go back and move one');
  });
});

describe('courses', () => {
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
    expect(screen.getByTestId('course.lastDay')).toHaveDisplayValue('2028-03-02');
    await press('course.save', 'course.add', 'course.kind.disease-modifying');
    await type('course.substance', 'Ocrelizumab');
    await press('course.save');
    expect(textsOf('course.row')).toEqual([
      'Methylprednisolone | Steroid course · 1,000 mg · Into a vein · 27 Feb 2028 – 2 Mar 2028 · 5 days',
      'Ocrelizumab | Disease-modifying therapy · since 6 Jan',
    ]);
    await press('tab.timeline');
    expect(textsOf('timeline.row')).toContain('Ocrelizumab | Disease-modifying therapy · since 6 Jan');
  });

  test('a therapy is ended by picking its last day, which stays when the start is corrected', async () => {
    const course = {kind: 'disease-modifying', substance: 'Natalizumab', startDate: '2024-01-15'};
    await openApp({seed: ({journal}) => journal.save('therapyCourse', course)});
    await press('tab.medications', 'course.row');
    await type('course.lastDay', '2023-12-31');
    await press('course.save');
    expect(textsOf('course.lastDay.problem')).toEqual(['The last day is before the start date.']);
    await type('course.lastDay', '2026-12-31');
    await type('course.startDate', '2024-01-01');
    expect(screen.getByTestId('course.durationDays')).toHaveDisplayValue('1096');
    await press('course.save');
    expect(textsOf('medications.earlier')[0]).toContain('Earlier | Natalizumab (ended 31 Dec 2026)');
  });
});
