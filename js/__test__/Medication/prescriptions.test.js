// The prescriptions of a first and of a twentieth year with MS, each entered through the screens as one medication.
import {screen} from '@testing-library/react-native';
import {readSchedule} from '../../journal/doses/history';
import {openPreview, shown} from '../Report/support';
import {openApp, press, relaunch, setNow, textsOf, type} from '../support';

async function fill(prefix, steps) {
  for (const [name, text] of Object.entries(steps))
    await (text === true ? press(`${prefix}.${name}`) : type(`${prefix}.${name}`, text));
}

async function add(...steps) {
  await press('tab.medications', 'medication.add');
  for (const step of steps) await fill('medication', step);
  await press('medication.save');
}

const alsoAt = (...times) => times.map((time, index) => ({'times.add': true, [`times.${index + 1}`]: time}));
const dosesIn = async ({journal}, from, to) =>
  (await readSchedule(journal, {from, to})).map(({slot, doseText}) => `${slot.slice(5, 10)} ${doseText}`);
const reminded = async ({device}) => (await device.reminderScheduler.pending()).flatMap(({slot}) => slot ?? []);

async function openAgain(at, app) {
  setNow(at);
  await relaunch(app);
}

async function expectEverywhere(lines) {
  await press('tab.more', 'more.info', 'info.emergency');
  const card = shown('currentMedications')[0];
  await openPreview();
  const report = shown('report.preview')[0];
  expect(lines.filter(line => !card.includes(line) || !report.includes(line))).toEqual([]);
}

test('steroids into a vein, then tablets in four steps', async () => {
  setNow('2027-01-23T12:00');
  const app = await openApp();
  await press('tab.medications', 'course.add');
  await fill('course', {
    'kind.corticosteroid': true,
    substance: 'Methylprednisolone',
    'route.intravenous': true,
    startDate: '2027-01-19',
    lastDay: '2027-01-23',
    save: true,
  });
  await add({name: 'Prednisolone', doseText: '80 mg', startDate: '2027-01-24', endDate: '2027-02-04'});
  await press('medication.row', 'medication.change');
  await fill('plan', {doseText: '40 mg', 'from.day': '2027-01-27', saveAndAdd: true});
  await fill('plan', {doseText: '20 mg', 'from.day': '2027-01-30', saveAndAdd: true});
  await fill('plan', {doseText: '10 mg', 'from.day': '2027-02-02', save: true});

  const doses = await dosesIn(app, '2027-01-01', '2027-02-28');
  expect(doses.map(dose => dose.slice(6))).toEqual(
    ['80 mg', '40 mg', '20 mg', '10 mg'].flatMap(text => [text, text, text]),
  );
  expect([doses[0], (await reminded(app)).length]).toEqual(['01-24 80 mg', 12]);
  await expectEverywhere(['Into a vein', '19–23 Jan', 'Daily · 08:00 · 80 mg', 'From 2 Feb: Daily · 08:00 · 10 mg']);
  await openAgain('2027-01-30T08:05', app);
  expect(textsOf('dose.card')).toEqual(['08:00 Prednisolone | 20 mg | Taken | Skip']);
  await openAgain('2027-02-05T08:05', app);
  await press('tab.medications');
  expect(textsOf('medication.row')).toEqual(['Prednisolone | 24 Jan – 4 Feb | Last plan: Daily · 08:00 · 10 mg']);
});

test('three weekly injections, then monthly ones', async () => {
  setNow('2027-02-10T12:00');
  const app = await openApp();
  await add({
    name: 'Kesimpta',
    doseText: '20 mg',
    'scheduleType.interval': true,
    intervalDays: '7',
    startDate: '2027-02-15',
  });
  await press('medication.row', 'medication.change');
  await fill('plan', {
    'scheduleType.monthly': true,
    intervalMonths: '1',
    'from.day': '2027-03-02',
    firstDose: '2027-03-15',
  });
  expect(textsOf('preview.last')[0]).toContain('Mon 1 Mar');
  await press('plan.save');

  expect(await dosesIn(app, '2027-02-01', '2027-05-31')).toEqual(
    ['02-15', '02-22', '03-01', '03-15', '04-15', '05-15'].map(day => `${day} 20 mg`),
  );
  expect(await reminded(app)).toEqual(['2027-02-15T08:00', '2027-02-22T08:00']);
  await openAgain('2027-04-15T08:05', app);
  await press('dose.taken');
  await expectEverywhere(['Monthly · 08:00 · 20 mg', 'Last taken 15 Apr', 'Next planned 15 May']);
});

test('monthly from 31 January returns to the end of each month', async () => {
  const app = await openApp();
  await add({
    name: 'Kesimpta',
    doseText: '20 mg',
    'scheduleType.monthly': true,
    intervalMonths: '1',
    startDate: '2027-01-31',
  });
  expect(await dosesIn(app, '2027-01-01', '2027-04-30')).toEqual(
    ['01-31', '02-28', '03-31', '04-30'].map(day => `${day} 20 mg`),
  );
});

test('eleven doses a day, a spray and an infusion every six months take four taps a day', async () => {
  setNow('2027-01-06T07:00');
  const app = await openApp({settings: {fullNames: true}});
  await add({name: 'Baclofen', doseText: '10 mg'}, ...alsoAt('12:00', '14:00', '20:00'), {
    ownTexts: true,
    'ownTexts.1': 'a slip',
    'ownTexts.2': '5 mg',
    'ownTexts.3': '25 mg',
    'times.1.remove': true,
  });
  await add({name: 'Gabapentin'}, ...alsoAt('14:00', '20:00'));
  for (const name of ['Fampyra', 'Trospium']) await add({name}, ...alsoAt('20:00'));
  await add({name: 'Vitamin D'});
  await add({name: 'Sativex', doseText: '2 sprays', 'scheduleType.asNeeded': true});
  await add({
    name: 'Ocrevus',
    'scheduleType.monthly': true,
    intervalMonths: '6',
    startDate: '2019-05-02',
    firstDose: '2027-03-12',
  });
  const bodies = (await app.device.reminderScheduler.pending()).map(({body}) => body);
  expect(bodies.filter(body => body.startsWith('Baclofen')).slice(0, 3)).toEqual([
    'Baclofen · 10\u00a0mg',
    'Baclofen · 5\u00a0mg',
    'Baclofen · 25\u00a0mg',
  ]);

  for (const [time, count, text] of [
    ['08:10', 5, '10 mg'],
    ['14:10', 2, '5 mg'],
    ['20:10', 4, '25 mg'],
  ]) {
    await openAgain(`2027-01-06T${time}`, app);
    expect(textsOf('dose.card')[0]).toBe(`Baclofen | ${text} | Taken | Skip`);
    await press(screen.getByText(`All ${count} taken`), ...(time === '14:10' ? ['dose.asNeeded'] : []));
  }
  expect((await app.journal.list('doseEvent')).map(({status}) => status)).toEqual(Array(12).fill('taken'));
  await expectEverywhere([
    'Daily · 08:00 (10 mg), 14:00 (5 mg), 20:00 (25 mg)',
    'As needed · 2 sprays',
    'Every 6 months · 08:00',
    'Next planned 12 Mar',
  ]);
}, 120000);
