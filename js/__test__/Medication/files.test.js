import {strFromU8, unzipSync} from 'fflate';
import {everythingIn, exportOf, fileWith, jsonBytes, restore} from '../Backup/support';
import {setNow, startServices} from '../support';
import {briefly, DAILY, phoneOf, phoneWith} from './support';

const MEDICATION = {...DAILY, id: 'm'};
const MONTHLY = {
  scheduleType: 'monthly',
  intervalMonths: 1,
  times: ['08:00', '20:00'],
  doseText: '10 mg',
  doseTextAt: {'20:00': '25 mg'},
};
const PLAN = {id: 'p', medicationId: 'm', from: '2027-03-02T00:00', ...MONTHLY, firstDose: '2027-03-15', active: true};

const restoreLists = (phone, lists) => restore(phone, jsonBytes(fileWith({version: 2, ...lists})));
const exported = async phone => JSON.parse(strFromU8(unzipSync(await exportOf(phone))['journal.json']));
const texts = doses => doses.map(({slot, doseText}) => `${slot.slice(5)} ${doseText}`);
const doseOn = (day, status) => ({medicationId: 'm', scheduledAt: `2027-01-${day}T08:00:00+01:00`, status});

async function phoneFrom(lists) {
  const phone = phoneOf(await startServices(), 'm');
  await restoreLists(phone, lists);
  return phone;
}

describe('plans in a file', () => {
  test("decide the doses, whatever the medication's own fields say, and one that is not active is a pause", async () => {
    const later = [
      {id: 'q', medicationId: 'm', from: '2027-04-01T00:00', active: false},
      {...PLAN, id: 'r', from: '2027-05-20T00:00', times: ['08:00'], firstDose: undefined},
    ];
    const phone = await phoneFrom({medications: [MEDICATION], medicationPlans: [PLAN, ...later]});
    expect(texts(await phone.doses('2027-01-01', '2027-05-31'))).toEqual([
      '03-15T08:00 10 mg',
      '03-15T20:00 25 mg',
      '05-20T08:00 10 mg',
    ]);
  });

  test('are exported as they were read, and the medication has the fields of the one in force', async () => {
    const phone = await phoneFrom({medications: [MEDICATION]});
    await restoreLists(phone, {medicationPlans: [PLAN]});
    expect((await exported(phone)).medications).toMatchObject([{...MEDICATION, active: true}]);
    await phone.stop('2027-03-20T10:00');
    const {medications, medicationPlans} = await exported(phone);
    expect([medications[0], medicationPlans[1]]).toMatchObject([{...MONTHLY, active: false}, PLAN]);
  });

  test("where there are none, the medication's fields make the first, once", async () => {
    const medication = {...MEDICATION, ...MONTHLY, startDate: '2026-10-31', createdAt: '2026-12-01T09:00:00+01:00'};
    const phone = await phoneFrom({medications: [medication]});
    const before = await everythingIn(phone);
    await restoreLists(phone, {medications: [{...medication, times: ['12:00']}]});
    expect(await everythingIn(phone)).toEqual(before);
    expect(before.records.medication[0]).not.toHaveProperty('times');
    expect(texts(await phone.doses('2026-10-01', '2027-01-06'))).toEqual(['12-31T08:00 10 mg', '12-31T20:00 25 mg']);
  });

  test.each([
    ['from', {from: '2027-03-02T00:00:00+01:00'}],
    ['from', {from: '2027-02-29T00:00'}],
    ['scheduleType', {scheduleType: undefined}],
    ['intervalMonths', {intervalMonths: undefined}],
  ])('are refused for a bad %s', async (field, values) => {
    const lists = {medications: [MEDICATION], medicationPlans: [{...PLAN, ...values}]};
    await expect(phoneFrom(lists)).rejects.toMatchObject({place: {key: 'medicationPlans', field: [field]}});
  });
});

test('a space for the T of a day and time is read', async () => {
  const doseEvents = [{...doseOn('05', 'taken'), slot: '2027-01-05 08:00'}];
  const phone = await phoneFrom({
    medications: [MEDICATION],
    medicationPlans: [{...PLAN, from: '2027-03-02 00:00'}],
    doseEvents,
  });
  expect((await everythingIn(phone)).records).toMatchObject({
    medicationPlan: [PLAN],
    doseEvent: [{slot: '2027-01-05T08:00'}],
  });
  const earlierPlans = [{...DAILY, doseText: '120 mg', through: '2027-01-07 23:59'}];
  const old = await phoneFrom({version: 1, medications: [{...MEDICATION, earlierPlans}]});
  expect(texts(await old.doses('2027-01-07', '2027-01-08'))).toEqual(['01-07T08:00 120 mg', '01-08T08:00 240 mg']);
});

describe.each([1, 2])('doses in a file of version %i', version => {
  const medications = [{...MEDICATION, createdAt: '2027-01-03T07:00:00+01:00'}];

  test('are stored if they were recorded, or missed where no plan yields them', async () => {
    const doseEvents = [
      doseOn('02', 'missed'),
      doseOn('03', 'missed'),
      doseOn('04', 'taken'),
      doseOn('06', 'due'),
      doseOn('09', 'due'),
    ];
    const phone = await phoneFrom({version, medications, doseEvents});
    expect(briefly(await phone.journal.list('doseEvent'))).toEqual([
      '2027-01-02T08:00 missed',
      '2027-01-04T08:00 taken',
    ]);
    expect(texts(await phone.doses('2027-01-02', '2027-01-04'))).toEqual(
      ['02', '03', '04'].map(day => `01-${day}T08:00 240 mg`),
    );
  });

  test.each([[['missed', 'taken']], [['taken', 'missed']]])(
    'a missed one loses to a taken one, however new it is: %j',
    async order => {
      const phone = await phoneFrom({version, medications});
      for (const status of order) {
        const stamp = status === 'missed' && {updatedAt: '2027-01-06T09:00:00+01:00'};
        await restoreLists(phone, {version, medications, doseEvents: [{...doseOn('02', status), ...stamp}]});
      }
      expect(briefly(await phone.doses('2027-01-02'))).toEqual(['2027-01-02T08:00 taken']);
    },
  );
});

describe('a restore after deleting', () => {
  test('a medication, ten days later, brings it back stopped and with no dose missed', async () => {
    const phone = await phoneWith('2027-01-06T07:00', {times: ['08:00', '20:00']});
    await phone.record('2027-01-06T08:00', 'taken');
    await phone.change('2027-01-06T09:00', {doseText: '120 mg', from: '2027-01-10T00:00'});
    const file = await exportOf(phone);
    setNow('2027-01-06T12:00');
    await phone.journal.remove('medication', phone.id);
    setNow('2027-01-16T12:00');
    await restore(phone, file);
    await restore(phone, file);
    await phone.reminders.refresh();
    expect(briefly(await phone.doses('2027-01-01', '2027-01-31'))).toEqual(['2027-01-06T08:00 taken']);
    expect(await phone.pending()).toEqual([]);
    expect(await phone.journal.list('medicationPlan')).toMatchObject([
      {},
      {from: '2027-01-06T12:00', isStop: true},
      {},
    ]);
  });

  test('a plan does not bring that back', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    const {id} = await phone.change('2027-01-06T09:00', {doseText: '2400 mg'});
    const file = await exportOf(phone);
    await phone.journal.remove('medicationPlan', id);
    await restore(phone, file);
    expect(texts(await phone.doses('2027-01-07'))).toEqual(['01-07T08:00 240 mg']);
  });
});

test('an undated file of version 1, restored again later, stores no missed dose that the plan yields', async () => {
  const lists = {version: 1, medications: [MEDICATION], doseEvents: [doseOn('11', 'due')]};
  setNow('2027-01-06T12:00');
  const phone = await phoneFrom(lists);
  setNow('2027-01-20T12:00');
  await restoreLists(phone, lists);
  expect(await phone.journal.count('doseEvent')).toBe(0);
});
