import {changeInWords, readMedicationChanges} from '../../journal/doses/changes';
import {currentMedications} from '../../journal/doses/current';
import {readDoses} from '../../journal/doses/history';
import {recordDose} from '../../journal/doses/recording';
import {eachDay} from '../../utilities/days';
import {setNow, setTimeZone} from '../support';
import {briefly, enterMedication, inUtc, phoneWith} from './support';

describe('when doses fall', () => {
  test.each([
    [
      '08:00 keeps to the clock as summer time begins',
      '08:00',
      '2027-03-27',
      '2027-03-28',
      ['2027-03-27T07:00Z', '2027-03-28T06:00Z'],
    ],
    ['a skipped 02:30 falls an hour later', '02:30', '2027-03-28', '2027-03-28', ['2027-03-28T01:30Z']],
    ['a repeated 02:30 falls the first time', '02:30', '2027-10-31', '2027-10-31', ['2027-10-31T00:30Z']],
  ])('%s', async (_, time, from, to, instants) => {
    const phone = await phoneWith(`${from}T00:00`, {times: [time]});
    expect(inUtc(await phone.doses(from, to))).toEqual(instants);
    for (const {slot} of await phone.doses(from, to)) await phone.record(slot, 'taken');
    expect(inUtc(await phone.journal.list('doseEvent'))).toEqual(instants);
  });

  test('a dose that a clock change pushes past midnight stays one dose of its own day', async () => {
    setTimeZone('America/Nuuk');
    const phone = await phoneWith('2027-03-27T12:00', {times: ['23:30']});
    await phone.record('2027-03-27T23:30', 'taken', '2027-03-28T00:35');
    expect(briefly(await phone.doses('2027-03-27'))).toEqual(['2027-03-27T23:30 taken']);
    expect(briefly(await phone.doses('2027-03-28'))).toEqual(['2027-03-28T23:30 due']);
  });

  test('an interval counts calendar days', async () => {
    const phone = await phoneWith('2027-03-27T07:00', {
      scheduleType: 'interval',
      intervalDays: 2,
      startDate: '2027-03-27',
    });
    expect((await phone.pending()).slice(0, 3)).toEqual(['2027-03-27T08:00', '2027-03-29T08:00', '2027-03-31T08:00']);
  });

  test('nothing falls before the start date', async () => {
    const phone = await phoneWith('2027-06-01T07:00', {
      scheduleType: 'interval',
      intervalDays: 14,
      startDate: '2027-06-10',
    });
    expect(briefly(await phone.doses('2027-05-01', '2027-06-23'))).toEqual(['2027-06-10T08:00 due']);
  });

  test('weekdays run from Monday, and the last day has its dose', async () => {
    const phone = await phoneWith('2027-01-04T07:00', {
      scheduleType: 'weekdays',
      weekdays: [7, 1],
      endDate: '2027-01-11',
    });
    expect(await phone.pending()).toEqual(['2027-01-04T08:00', '2027-01-10T08:00', '2027-01-11T08:00']);
  });

  test('a flight west brings no second dose', async () => {
    const phone = await phoneWith('2027-06-10T07:00');
    await phone.record('2027-06-10T08:00', 'taken');
    setTimeZone('America/New_York');
    await phone.open('2027-06-10T07:00');
    expect(briefly(await phone.doses('2027-06-10'))).toEqual(['2027-06-10T08:00 taken']);
    expect(inUtc(await phone.scheduler.pending())[0]).toBe('2027-06-11T12:00Z');
  });
});

describe('missed doses', () => {
  test('a dose is missed from twelve hours after it', async () => {
    const phone = await phoneWith('2027-01-05T07:00');
    await phone.open('2027-01-05T19:59:59');
    expect(briefly(await phone.doses('2027-01-05'))).toEqual(['2027-01-05T08:00 due']);
    setNow('2027-01-05T20:00:00');
    expect(briefly(await phone.doses('2027-01-05'))).toEqual(['2027-01-05T08:00 missed']);
  });

  test('days on which the app stayed closed have their doses, and opening after three years writes none', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.open('2027-02-05T10:00');
    const missed = eachDay({from: '2027-01-06', to: '2027-02-04'}).map(day => `${day}T08:00 missed`);
    expect(briefly(await phone.doses('2027-01-01', '2027-02-05'))).toEqual([...missed, '2027-02-05T08:00 due']);
    const changed = jest.fn();
    phone.journal.subscribe(changed);
    await phone.open('2030-01-06T10:00');
    expect([changed.mock.calls, await phone.journal.count('doseEvent')]).toEqual([[], 0]);
  });

  test('none is missed before the medication was entered', async () => {
    const phone = await phoneWith('2027-01-06T21:00', {startDate: '2020-01-01'});
    expect(await readDoses(phone.journal, {from: '2020-01-01', to: '2027-01-06'})).toEqual([]);
    expect(await phone.journal.count('doseEvent')).toBe(0);
  });

  test('none is missed during a pause', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.pause('2027-01-06T10:00');
    await phone.change('2027-01-20T10:00');
    await phone.open('2027-01-21T10:00');
    expect(briefly(await phone.doses('2027-01-01', '2027-01-21'))).toEqual([
      '2027-01-06T08:00 missed',
      '2027-01-21T08:00 due',
    ]);
  });

  test('a clock that was wrongly set ahead leaves no doses behind', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.open('2028-01-06T10:00');
    await phone.open('2027-01-06T10:00');
    expect(briefly(await readDoses(phone.journal, {from: '2027-01-01', to: '2028-01-06'}))).toEqual([
      '2027-01-06T08:00 due',
    ]);
  });
});

describe('plans', () => {
  const texts = doses => doses.map(({slot, doseText}) => `${slot.slice(5)} ${doseText}`);

  test('the past keeps its doses and their text', async () => {
    const phone = await phoneWith('2027-01-01T07:00');
    const tenDays = {from: '2027-01-01', to: '2027-01-10'};
    for (const day of eachDay(tenDays)) await phone.record(`${day}T08:00`, 'taken');
    await phone.change('2027-01-10T12:00', {times: ['08:00', '20:00'], doseText: '120 mg', from: '2027-01-11T00:00'});
    await phone.open('2027-01-12T07:00');
    const outcomes = doses => doses.map(({status, doseText}) => `${status} ${doseText}`);
    expect(outcomes(await readDoses(phone.journal, tenDays))).toEqual(Array(10).fill('taken 240 mg'));
    expect(outcomes(await phone.doses('2027-01-11'))).toEqual(['missed 120 mg', 'due 120 mg']);
  });

  test('one that keeps the interval keeps its count, also at the end of a short month', async () => {
    const phone = await phoneWith('2027-01-30T07:00', {
      scheduleType: 'monthly',
      intervalMonths: 1,
      startDate: '2027-01-31',
    });
    await phone.change('2027-02-10T10:00', {doseText: '20 mg', times: ['09:00']});
    expect(texts(await phone.doses('2027-01-01', '2027-04-30'))).toEqual([
      '01-31T08:00 240 mg',
      '02-28T09:00 20 mg',
      '03-31T09:00 20 mg',
      '04-30T09:00 20 mg',
    ]);
  });

  test('of two with the same start the one saved later holds, even if the clock went back', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.change('2027-01-06T12:00', {doseText: 'first', from: '2027-01-07T00:00'});
    await phone.change('2027-01-06T11:00', {doseText: 'second', from: '2027-01-07T00:00'});
    expect(texts(await phone.doses('2027-01-07'))).toEqual(['01-07T08:00 second']);
  });

  test('a stop overrides the steps after it until the user resumes, however long ago it was; a pause does not', async () => {
    for (const [interrupt, expected] of [
      ['pause', ['03-01T08:00 5 mg']],
      ['stop', []],
    ]) {
      const phone = await phoneWith('2027-01-06T07:00');
      await phone.change('2027-01-06T07:01', {doseText: '10 mg', from: '2027-01-09T00:00'});
      await phone.change('2027-01-06T07:02', {doseText: '5 mg', from: '2027-01-12T00:00'});
      await phone[interrupt]('2027-01-07T10:00');
      expect(texts(await phone.doses('2027-03-01'))).toEqual(expected);
      await phone.change('2027-04-01T10:00', {doseText: '1 mg'});
      await phone.change('2027-05-01T10:00', {doseText: '2 mg'});
      expect(texts(await phone.doses('2027-06-01'))).toEqual(['06-01T08:00 2 mg']);
    }
  });

  test('undo gives back what was recorded, with its time', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.record('2027-01-06T08:00', 'taken');
    setNow('2027-01-06T12:00');
    const {undo} = await recordDose(phone.journal, {medicationId: phone.id, slot: '2027-01-06T08:00'}, 'skipped');
    await undo();
    expect(await phone.doses('2027-01-06')).toMatchObject([{status: 'taken', actedAt: '2027-01-06T08:00:00+01:00'}]);
  });

  test("a period's changes are told with their dates and texts", async () => {
    const phone = await phoneWith('2027-01-06T07:00', {doseText: '5 mg'});
    await phone.change('2027-01-20T10:00', {doseText: '10 mg'});
    await phone.change('2027-02-03T10:00', {doseText: '25 mg'});
    await phone.pause('2027-02-05T10:00');
    await phone.change('2027-02-08T10:00');
    await phone.stop('2027-02-20T10:00');
    await enterMedication(phone, '2027-02-21T07:00', {
      name: 'Baclofen',
      startDate: '2027-02-21',
      endDate: '2027-02-22',
    });
    setNow('2027-03-01T10:00');
    const changes = await readMedicationChanges(phone.journal, {from: '2027-02-01', to: '2027-02-28'});
    expect(
      changes.map(one => `${one.day.slice(8)} ${one.medication.name} ${changeInWords(one, phone.language.wording())}`),
    ).toEqual([
      '03 Tecfidera Changed to Daily · 08:00 · 25 mg (before: Daily · 08:00 · 10 mg)',
      '05 Tecfidera Paused (before: Daily · 08:00 · 25 mg)',
      '08 Tecfidera Resumed: Daily · 08:00 · 25 mg',
      '20 Tecfidera Stopped (before: Daily · 08:00 · 25 mg)',
      '21 Baclofen Began: Daily · 08:00 · 240 mg',
      '22 Baclofen Last day',
    ]);
  });
});

test('current is all that is neither stopped nor over; a therapy that ended in the last 24 months is earlier', async () => {
  const phone = await phoneWith('2027-01-05T10:00', {name: 'Paused'});
  await phone.pause('2027-01-05T11:00');
  for (const values of [
    {name: 'Running'},
    {name: 'Stopped', active: false},
    {name: 'Ended', endDate: '2027-01-05'},
    {name: 'Coming', startDate: '2027-01-07'},
  ]) {
    await enterMedication(phone, '2027-01-06T10:00', values);
  }
  for (const [kind, substance, startDate, durationDays] of [
    ['disease-modifying', 'Long ago', '2025-01-05', 1],
    ['disease-modifying', 'Two years ago', '2025-01-06', 1],
    ['disease-modifying', 'Latest', '2026-09-01', 1],
    ['disease-modifying', 'Planned', '2027-03-01', 1],
    ['corticosteroid', 'Over', '2027-01-01', 5],
    ['corticosteroid', 'On its last day', '2027-01-02', 5],
  ]) {
    await phone.journal.save('therapyCourse', {kind, substance, startDate, durationDays});
  }
  const {medications, courses, earlier} = await currentMedications(phone.journal);
  expect(medications.map(({name}) => name)).toEqual(['Coming', 'Paused', 'Running']);
  expect(courses.map(({substance}) => substance)).toEqual(['Planned', 'On its last day']);
  expect(earlier.map(({substance}) => substance)).toEqual(['Latest', 'Two years ago']);
});
