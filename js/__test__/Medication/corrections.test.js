import {screen, waitFor} from '@testing-library/react-native';
import {mergeInto} from '../../journal/merging/merge';
import {readExport} from '../../journal/exchange/readExport';
import {openApp, press, quickAdd, setAppState, setNow, textsOf, type} from '../support';
import {briefly, DAILY, enterMedication, phoneWith} from './support';

const TWICE = {times: ['08:00', '20:00']};

const openAt = (at, enteredAt, values) =>
  openApp({
    async seed(services) {
      await enterMedication(services, enteredAt, values);
      setNow(at);
    },
  });
const openEditor = () => press('tab.medications', 'medication.row');
const doseTexts = () => textsOf('dose.card').map(text => text.split(' | ')[1]);

test('a changed interval counts from the last dose', async () => {
  const every28 = {scheduleType: 'interval', intervalDays: 28, startDate: '2026-12-09'};
  await openAt('2027-01-06T10:00', '2026-12-09T07:00', every28);
  await press('dose.taken');
  await openEditor();
  await type('medication.intervalDays', '30');
  expect(textsOf('medication.summary')[0]).toContain('Next dose: Fri 5 Feb, 08:00');
  await press('medication.save', 'medication.row');
  expect(textsOf('medication.summary')[0]).toContain('Next dose: Fri 5 Feb, 08:00');
});

describe('a corrected dose text', () => {
  test.each(['20:00', '21:00'])('is offered and recorded at once, with the evening dose at %s', async evening => {
    const {journal} = await openAt('2027-01-06T08:30', '2027-01-06T07:00', {...TWICE, doseText: '500 mg'});
    await openEditor();
    await type('medication.doseText', '50 mg');
    await type('medication.times.1', evening);
    await press('medication.save', 'tab.today');
    expect(doseTexts()).toEqual(['50 mg · Capsule', '50 mg · Capsule']);
    await press('dose.taken');
    expect(await journal.list('doseEvent')).toMatchObject([{status: 'taken', doseText: '50 mg'}]);
  });

  test('that waits with fewer doses a day leaves no doubt about what holds today', async () => {
    await openAt('2027-01-06T10:00', '2027-01-06T07:00', {...TWICE, doseText: '120 mg'});
    await press('dose.taken');
    await openEditor();
    await type('medication.doseText', '240 mg');
    await press('medication.times.1.remove');
    expect(textsOf('medication.summary')[0]).toBe('Today stays at 08:00, 20:00 (120 mg). The change holds from 7 Jan.');
    await press('medication.save');
    const card = 'Tecfidera | Capsule · since 1 Jan | Today: 08:00, 20:00 (120 mg)\nFrom 7 Jan: Daily · 08:00 (240 mg)';
    expect(textsOf('medication.row')).toEqual([card]);
    await press('tab.more', 'more.info', 'info.emergency');
    expect(textsOf('medication.current')).toEqual([card]);
  });

  test('withdraws a reminder that shows the old one', async () => {
    const phone = await phoneWith('2027-01-06T07:00');
    await phone.settings.set({fullNames: true});
    await phone.reminders.refresh();
    await phone.open('2027-01-06T08:10');
    expect(await phone.scheduler.delivered()).toHaveLength(1);
    await phone.edit('2027-01-06T08:30', {doseText: '24 mg'});
    expect(await phone.scheduler.delivered()).toEqual([]);
  });
});

test('a last day in the past takes out the later doses that nobody acted on, for good', async () => {
  const {journal} = await openAt('2027-01-12T10:00', '2027-01-06T07:00', TWICE);
  await press(screen.getAllByTestId('dose.skip')[1]);
  await openEditor();
  await type('medication.endDate', '2027-01-07');
  await press('medication.save', 'tab.today');
  expect(textsOf('dose.status')).toEqual(['Skipped, recorded 10:00']);
  const left = ['2027-01-07T20:00 missed', '2027-01-12T20:00 skipped'];
  expect(briefly(await journal.list('doseEvent')).slice(3)).toEqual(left);
  await openEditor();
  await type('medication.endDate', '2027-02-07');
  await press('medication.save');
  expect(briefly(await journal.list('doseEvent')).slice(3)).toEqual(left);
});

test("a restored dose without a text has the plan's, also once it is corrected", async () => {
  const doseEvents = [{id: 'd', medicationId: 'm', scheduledAt: '2027-01-06T08:00:00+01:00', status: 'taken'}];
  const file = {format: 'ms-journal', version: 1, medications: [{...DAILY, id: 'm'}], doseEvents};
  await openApp({seed: async ({journal}) => mergeInto(journal, await readExport(file))});
  expect(doseTexts()).toEqual(['240 mg · Capsule']);
  await press('dose.change', 'confirm.skipped');
  expect(doseTexts()).toEqual(['240 mg · Capsule']);
});

test('quick-add leads to the history, where a late dose is corrected', async () => {
  const {journal} = await openAt('2027-01-06T07:00', '2027-01-05T07:00');
  await quickAdd('dose');
  await press('dose.history', 'dose.change', 'confirm.taken');
  expect(briefly(await journal.list('doseEvent'))).toEqual(['2027-01-05T08:00 taken']);
});

test('only a saved medication warns about renaming', async () => {
  await openAt('2027-01-06T10:00', '2027-01-05T07:00');
  await press('tab.medications', 'medication.add');
  expect(screen.queryByText(/different medicine/)).toBeNull();
  await press('screen.back', 'medication.row');
  expect(screen.getByText(/different medicine/)).toBeOnTheScreen();
});

test('searching finds missed doses, also one whose Taken was taken back', async () => {
  await openAt('2027-01-06T10:00', '2027-01-05T07:00');
  await press('dose.taken', 'dose.change', 'confirm.due');
  setNow('2027-01-07T10:00');
  await setAppState('background');
  await setAppState('active');
  await press('tab.timeline');
  await type('timeline.search', 'missed');
  await waitFor(() =>
    expect(textsOf('timeline.row')).toEqual(Array(2).fill('Doses | 1 missed (nothing recorded) | Tecfidera')),
  );
});
