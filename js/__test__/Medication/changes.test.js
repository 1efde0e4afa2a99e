import {screen} from '@testing-library/react-native';
import {readAdherence} from '../../journal/observations/doses';
import {press, relaunch, setNow, textsOf, type} from '../support';
import {briefly, openAt, openMedication, rowOf} from './support';

const TWICE = {times: ['08:00', '20:00'], doseText: '120 mg'};
const every = (intervalDays, startDate) => ({scheduleType: 'interval', intervalDays, startDate, times: ['10:00']});

const texts = doses => doses.map(({slot, doseText}) => `${slot.slice(8)} ${doseText}`);
const days = doses => doses.map(({slot}) => slot.slice(5, 10));
const listed = () => [...textsOf('preview.last'), ...textsOf('preview.next')];

async function reopenAt(at, phone) {
  setNow(at);
  await relaunch(phone);
}

describe('from when a change holds', () => {
  test("a morning's change leaves last night's dose alone", async () => {
    const phone = await openAt('2027-01-06T07:30', '2027-01-05T12:00', TWICE);
    await openMedication('medication.change', 'plan.times.1.remove');
    await type('plan.doseText', '240 mg');
    await type('plan.times.0', '09:00');
    expect(listed()).toEqual([
      'Last dose | Tue 5 Jan, 20:00 | 120 mg',
      'Then | Wed 6 Jan, 09:00 | 240 mg',
      'Thu 7 Jan, 09:00 | 240 mg',
      'Fri 8 Jan, 09:00 | 240 mg',
    ]);
    await press('plan.save');
    expect(texts(await phone.doses('2027-01-05', '2027-01-06'))).toEqual(['05T20:00 120 mg', '06T09:00 240 mg']);
  });

  test("in two saves, tonight's dose is seen first and can be put back", async () => {
    const phone = await openAt('2027-01-06T10:00', '2027-01-06T07:00', TWICE);
    await press('dose.taken');
    await openMedication('medication.change');
    await type('plan.doseText', '240 mg');
    expect(listed()[1]).toBe('Then | Wed 6 Jan, 20:00 | 240 mg');
    await press('plan.save', 'medication.change', 'plan.times.1.remove');
    expect(listed()[0]).toBe('Last dose | Wed 6 Jan, 20:00 | 240 mg');
    await press('plan.save');
    await press(rowOf('From 6 Jan, 10:00', 'plan.row'), 'plan.delete', 'confirm.delete');
    expect(texts(await phone.doses('2027-01-06', '2027-01-07'))).toEqual([
      '06T08:00 120 mg',
      '06T20:00 120 mg',
      '07T08:00 240 mg',
    ]);
  });

  test.each([
    ['a past dose gets no second one today', '08:00', '20:00', 'tomorrow', ['07T20:00', '08T20:00']],
    ['one that is still ahead moves today', '16:00', '18:00', 'now', ['06T18:00', '07T18:00']],
    ["a time that has passed does not lose today's", '16:00', '08:00', 'tomorrow', ['06T16:00', '07T08:00']],
  ])('by default, %s', async (_, time, newTime, starts, expected) => {
    const phone = await openAt('2027-01-06T12:00', '2027-01-05T07:00', {times: [time]});
    await openMedication('medication.change');
    await type('plan.times.0', newTime);
    expect(screen.getByTestId(`plan.starts.${starts}`)).toBeChecked();
    await press('plan.save');
    expect((await phone.pending()).slice(0, 2).map(slot => slot.slice(8))).toEqual(expected);
  });

  test('two doses an hour apart are said before Save, with the choice of a day later', async () => {
    const phone = await openAt('2027-01-06T15:00', '2027-01-05T07:00', {times: ['23:00']});
    await openMedication('medication.change');
    await type('plan.times.0', '00:00');
    expect(textsOf('medication.summary')[0]).toMatch(/closer together.*Wed 6 Jan, 23:00 and Thu 7 Jan, 00:00/);
    await press('plan.later');
    expect(textsOf('preview.warning')).toEqual([]);
    await press('plan.save');
    expect((await phone.pending()).slice(0, 2)).toEqual(['2027-01-06T23:00', '2027-01-08T00:00']);
  });

  test('a new interval asks for the date of the next dose, and a kept one does not', async () => {
    const phone = await openAt('2027-01-31T12:00', '2027-01-01T07:00', every(42, '2027-01-01'));
    await openMedication('medication.change');
    await type('plan.doseText', '300 mg');
    expect([screen.queryByTestId('plan.firstDose'), listed()[1]]).toEqual([null, 'Then | Fri 12 Feb, 10:00 | 300 mg']);
    await type('plan.intervalDays', '28');
    await press('plan.save');
    expect(textsOf('plan.firstDose.problem')).toEqual(['Choose the day of the next dose.']);
    await type('plan.firstDose', '2027-01-31');
    expect(textsOf('plan.firstDose.problem')[0]).toContain('before the plan begins');
    await type('plan.firstDose', '2027-02-02');
    await press('plan.save');
    expect(days(await phone.doses('2027-01-01', '2027-03-10'))).toEqual(['01-01', '02-02', '03-02']);
  });
});

describe('moving a dose', () => {
  async function move(to, others) {
    await press(screen.getAllByTestId('medication.move').at(-1));
    await type('move.to', to);
    await press(`move.others.${others}`, 'move.save');
  }

  test.each([
    ['2027-01-15', 'stay', ['01-15', '02-10', '03-10']],
    ['2027-01-11', 'stay', ['01-11', '02-10', '03-10']],
    ['2027-01-15', 'follow', ['01-15', '02-12', '03-12']],
  ])('to %s, the others %s, and the medication is still current since 2025', async (to, others, expected) => {
    const phone = await openAt('2027-01-06T12:00', '2026-12-01T07:00', every(28, '2025-01-15'));
    await openMedication();
    await move('2027-01-20', others);
    await move(to, others);
    await press('medication.change');
    await type('plan.doseText', '300 mg');
    await press('plan.save', 'tab.more', 'more.info', 'info.emergency');
    expect(days(await phone.doses('2027-01-01', '2027-03-20'))).toEqual(expected);
    expect(textsOf('medication.current')).toEqual([
      `Tecfidera | Capsule · Since 15 Jan 2025 | Every 28 days · 10:00 · 300 mg\nNext planned ${to.slice(8)} Jan`,
    ]);
  });

  test('an infusion that is moved when it is due, and taken then, is 1 of 1', async () => {
    const phone = await openAt('2027-01-06T10:30', '2027-01-05T07:00', every(28, '2027-01-06'));
    await openMedication();
    await move('2027-01-08', 'stay');
    expect(await phone.scheduler.delivered()).toEqual([]);
    await reopenAt('2027-01-08T10:05', phone);
    await press('dose.taken');
    const {medications} = await readAdherence(phone.journal, {from: '2027-01-01', to: '2027-01-08'});
    expect(medications).toMatchObject([{taken: 1, total: 1}]);
  });

  test('a first dose can be brought forward, and none can be lost on the day of another', async () => {
    const phone = await openAt('2027-01-06T12:00', '2027-01-05T07:00', every(7, '2027-01-20'));
    await openMedication();
    await move('2027-01-27', 'stay');
    expect(textsOf('move.to.problem')[0]).toContain('has a dose already');
    await type('move.to', '2027-01-18');
    expect(textsOf('medication.summary')).toEqual(['The start date becomes 18 Jan.']);
    await press('move.save');
    expect(days(await phone.doses('2027-01-01', '2027-01-31'))).toEqual(['01-18', '01-27']);
    expect(textsOf('medication.now')[0]).toContain('From 18 Jan');
  });
});

describe('pausing and stopping', () => {
  test('a long list of past medications starts short, and shows all on request', async () => {
    const ended = [...'ABCDEFGH'].map(name => ({name, startDate: '2027-01-01', endDate: '2027-01-03'}));
    await openAt('2027-01-06T09:30', '2027-01-01T07:00', ...ended);
    await press('tab.medications');
    expect(textsOf('medication.row')).toHaveLength(6);
    await press('medications.showAll');
    expect(textsOf('medication.row')).toHaveLength(8);
  });

  test('a stop shows on Today and is dated in the list, and resuming at another time adds no dose', async () => {
    const phone = await openAt('2027-01-06T09:30', '2027-01-06T07:00');
    await openMedication('medication.delete', 'confirm.stop');
    expect(textsOf('medications.past')[0]).toContain('Stopped on 6 Jan');
    expect(await phone.pending()).toEqual([]);
    await press('tab.today');
    expect(textsOf('dose.card')[0]).toContain('Stopped on 6 Jan');
    await openMedication('medication.resume');
    await type('plan.times.0', '20:00');
    await press('plan.save');
    expect((await phone.pending())[0]).toBe('2027-01-07T20:00');
  });

  test('a paused medication stays current, and resuming an interval asks for the next dose', async () => {
    const phone = await openAt('2027-01-06T12:00', '2027-01-01T07:00', every(14, '2027-01-01'));
    await openMedication('medication.pause', 'plan.save', 'screen.back');
    expect(textsOf('medications.current')[0]).toContain('Paused since 6 Jan');
    await reopenAt('2027-02-10T12:00', phone);
    await openMedication('medication.resume');
    await type('plan.firstDose', '2027-02-11');
    await press('plan.save');
    expect(days(await phone.doses('2027-01-01', '2027-02-28'))).toEqual(['01-01', '02-11', '02-25']);
  });
});

describe('correcting a mistake', () => {
  test("reaches the recorded doses whose text is still the plan's, and says how many first", async () => {
    const phone = await openAt('2027-01-06T21:00', '2027-01-06T07:00', {
      times: ['10:00', '20:00'],
      doseText: '10000 IU',
    });
    await press('dose.taken', 'dose.taken', 'dose.change');
    await type('doseEditor.doseText', 'half');
    await press('doseEditor.save');
    await openMedication('plan.row');
    expect(screen.queryByTestId('plan.delete')).toBeNull();
    await type('plan.doseText', '1000 IU');
    expect(textsOf('medication.summary')).toEqual(['1 recorded dose gets the corrected text too.']);
    await press('plan.save');
    expect(texts(await phone.doses('2027-01-06', '2027-01-07')).slice(0, 3)).toEqual([
      '06T10:00 half',
      '06T20:00 1000 IU',
      '07T10:00 1000 IU',
    ]);
  });

  test.each([
    ['added', '2030', {startDate: '2030-01-06'}, [], ['2027-01-07T08:00 due']],
    ['added', '2024', {startDate: '2024-01-06'}, [], ['2027-01-07T08:00 due']],
    ['stopped', '2030', null, ['medication.stop', 'plan.save'], ['2027-01-06T08:00 due']],
    ['stopped', '2024', null, ['medication.stop', 'plan.save'], ['2027-01-06T08:00 due']],
    [
      'changed',
      '2030',
      null,
      ['medication.change', 'plan.scheduleType.asNeeded', 'plan.save'],
      ['2027-01-06T08:00 due'],
    ],
  ])(
    "%s with the clock in %s: the plan's date is in view, and correcting it mends all",
    async (_, year, added, steps, expected) => {
      const wrong = `${year}-01-06T10:00`;
      const phone = await openAt(wrong, added ? wrong : '2027-01-06T07:00', added ?? {});
      await openMedication(...steps);
      await reopenAt('2027-01-06T10:05', phone);
      await openMedication();
      await press(screen.getAllByTestId('plan.row')[textsOf('plan.row').findIndex(text => text.includes(year))]);
      await type('plan.from.day', '2027-01-06');
      await type('plan.from.clock', '10:00');
      await press('plan.save', 'screen.back');
      expect(briefly(await phone.doses('2024-01-01', '2027-01-07'))).toEqual(expected);
      expect(textsOf('medication.row')[0]).not.toContain('2030');
    },
  );
});
