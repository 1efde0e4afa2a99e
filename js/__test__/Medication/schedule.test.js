import {currentMedications} from '../../journal/doses/current';
import {readDoses} from '../../journal/doses/history';
import {recordDose} from '../../journal/doses/recording';
import {eachDay} from '../../utilities/days';
import {setNow, setTimeZone, startServices} from '../support';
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
    await phone.open(`${to}T23:00`);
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

  test('days on which the app stayed closed are filled in', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.open('2027-02-05T10:00');
    const missed = eachDay({from: '2027-01-06', to: '2027-02-04'}).map(day => `${day}T08:00 missed`);
    expect(briefly(await phone.journal.list('doseEvent'))).toEqual([...missed, '2027-02-05T08:00 due']);
  });

  test('none is missed before the medication was entered', async () => {
    const phone = await phoneWith('2027-01-06T21:00', {startDate: '2020-01-01'});
    expect(await readDoses(phone.journal, {from: '2020-01-01', to: '2027-01-06'})).toEqual([]);
    expect(await phone.journal.count('doseEvent')).toBe(0);
  });

  test('none is missed during a pause', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.edit('2027-01-06T10:00', {active: false});
    await phone.edit('2027-01-20T10:00', {active: true});
    await phone.open('2027-01-21T10:00');
    expect(briefly(await phone.journal.list('doseEvent'))).toEqual(['2027-01-06T08:00 missed', '2027-01-21T08:00 due']);
  });

  test('a clock that was wrongly set ahead leaves no doses behind', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.open('2028-01-06T10:00');
    await phone.open('2027-01-06T10:00');
    expect(briefly(await phone.journal.list('doseEvent'))).toEqual(['2027-01-06T08:00 due']);
  });
});

describe('editing', () => {
  test('moving a taken dose to the evening gives no second dose today', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.record('2027-01-06T08:00', 'taken');
    await phone.edit('2027-01-06T10:00', {times: ['20:00']});
    await phone.edit('2027-01-06T10:05', {times: ['21:00']});
    expect(briefly(await phone.doses('2027-01-06', '2027-01-07'))).toEqual([
      '2027-01-06T08:00 taken',
      '2027-01-07T21:00 due',
    ]);
    expect((await phone.pending())[0]).toBe('2027-01-07T21:00');
  });

  test('nor does stopping, and resuming at another time', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.record('2027-01-06T08:00', 'taken');
    await phone.edit('2027-01-06T09:00', {active: false});
    await phone.edit('2027-01-06T10:00', {active: true, times: ['20:00']});
    expect(briefly(await phone.doses('2027-01-06'))).toEqual(['2027-01-06T08:00 taken']);
  });

  test('a dose that is still ahead moves today', async () => {
    const phone = await phoneWith('2027-01-05T07:00', {times: ['16:00']});
    await phone.edit('2027-01-06T12:00', {times: ['18:00']});
    expect((await phone.pending()).slice(0, 2)).toEqual(['2027-01-06T18:00', '2027-01-07T18:00']);
  });

  test("moving it to a time that has passed does not lose today's dose", async () => {
    const phone = await phoneWith('2027-01-05T07:00', {times: ['16:00']});
    await phone.edit('2027-01-06T12:00', {times: ['08:00']});
    expect((await phone.pending()).slice(0, 2)).toEqual(['2027-01-06T16:00', '2027-01-07T08:00']);
  });

  test('the past keeps its doses and their text', async () => {
    const phone = await phoneWith('2027-01-01T07:00');
    const tenDays = {from: '2027-01-01', to: '2027-01-10'};
    for (const day of eachDay(tenDays)) await phone.record(`${day}T08:00`, 'taken');
    await phone.edit('2027-01-10T12:00', {times: ['08:00', '20:00'], doseText: '120 mg'});
    await phone.open('2027-01-12T07:00');
    const texts = doses => doses.map(({status, doseText}) => `${status} ${doseText}`);
    expect(texts(await readDoses(phone.journal, tenDays))).toEqual(Array(10).fill('taken 240 mg'));
    expect(texts(await phone.doses('2027-01-11'))).toEqual(['missed 120 mg', 'due 120 mg']);
  });

  test('a new dose text reaches the doses that are due, unless it waits with another number of doses', async () => {
    const phone = await phoneWith('2027-01-06T07:00', {times: ['08:00', '20:00'], doseText: '120 mg'});
    const texts = async () => (await phone.doses('2027-01-06', '2027-01-07')).map(dose => dose.doseText);
    await phone.edit('2027-01-06T10:00', {doseText: '100 mg'});
    expect(await texts()).toEqual(['100 mg', '100 mg', '100 mg', '100 mg']);
    await phone.edit('2027-01-06T11:00', {times: ['20:00'], doseText: '200 mg'});
    expect(await texts()).toEqual(['100 mg', '100 mg', '200 mg']);
    await phone.edit('2027-01-07T07:00', {endDate: '2027-06-30'});
    expect(await texts()).toEqual(['100 mg', '100 mg', '200 mg']);
  });

  test("it reaches last night's dose, but not a missed or a recorded one", async () => {
    const phone = await phoneWith('2027-01-06T07:00', {times: ['08:00', '22:00', '23:00']});
    await phone.record('2027-01-06T22:00', 'taken');
    await phone.edit('2027-01-07T00:30', {doseText: '24 mg'});
    await phone.open('2027-01-07T07:00');
    const stored = await phone.journal.list('doseEvent');
    expect(stored.map(dose => dose.doseText)).toEqual(['240 mg', '240 mg', '24 mg']);
  });

  test('an interval keeps its count through other edits, and a new start date begins it anew', async () => {
    const phone = await phoneWith('2027-01-05T07:00');
    const days = async () => (await phone.doses('2027-01-07', '2027-01-16')).map(dose => dose.slot.slice(8, 10));
    await phone.edit('2027-01-06T10:00', {scheduleType: 'interval', intervalDays: 3});
    expect(await days()).toEqual(['09', '12', '15']);
    await phone.edit('2027-01-07T10:00', {times: ['09:00']});
    expect(await days()).toEqual(['09', '12', '15']);
    await phone.edit('2027-01-07T11:00', {startDate: '2027-01-08'});
    expect(await days()).toEqual(['08', '11', '14']);
  });

  test('undo gives back what was recorded, with its time', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.record('2027-01-06T08:00', 'taken');
    setNow('2027-01-06T12:00');
    const undo = await recordDose(phone.journal, {medicationId: phone.id, slot: '2027-01-06T08:00'}, 'skipped');
    await undo();
    expect(await phone.doses('2027-01-06')).toMatchObject([{status: 'taken', actedAt: '2027-01-06T08:00:00+01:00'}]);
  });
});

test('current medications include running courses and the latest disease-modifying one', async () => {
  const services = await startServices();
  const {journal} = services;
  for (const values of [
    {name: 'Running'},
    {name: 'Stopped', active: false},
    {name: 'Ended', endDate: '2027-01-05'},
    {name: 'Coming', startDate: '2027-01-07'},
  ]) {
    await enterMedication(services, '2027-01-06T10:00', values);
  }
  for (const [kind, substance, startDate, durationDays] of [
    ['disease-modifying', 'Older', '2025-01-01', 1],
    ['disease-modifying', 'Latest', '2026-09-01', 1],
    ['disease-modifying', 'Planned', '2027-03-01', 1],
    ['corticosteroid', 'Over', '2027-01-01', 5],
    ['corticosteroid', 'On its last day', '2027-01-02', 5],
  ]) {
    await journal.save('therapyCourse', {kind, substance, startDate, durationDays});
  }
  const {medications, courses} = await currentMedications(journal, '2027-01-06');
  expect(medications.map(({name}) => name)).toEqual(['Running']);
  expect(courses.map(({substance}) => substance)).toEqual(['On its last day', 'Latest']);
});
