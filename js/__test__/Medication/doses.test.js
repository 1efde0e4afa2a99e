import {screen} from '@testing-library/react-native';
import {readAdherence} from '../../journal/observations/doses';
import {press, quickAdd, relaunch, setAppState, setNow, textsOf, type} from '../support';
import {briefly, openAt, openMedication} from './support';

const TWICE = {times: ['08:00', '20:00']};
const THREE = ['Baclofen', 'Fampyra', 'Gabapentin'].map(name => ({name, ...TWICE}));

async function returnAt(at) {
  await setAppState('background');
  setNow(at);
  await setAppState('active');
}

describe('on Today', () => {
  test('one tap takes the rest of a time, leaves a skipped dose alone, and one Undo takes it back', async () => {
    await openAt('2027-01-06T08:10', '2027-01-06T07:00', ...THREE);
    expect([textsOf('dose.allTaken'), textsOf('dose.folded')]).toEqual([['All 3 taken'], ['20:00 · 3 doses']]);
    await press('dose.skip');
    expect(textsOf('dose.allTaken')).toEqual(['Rest taken']);
    await press('dose.allTaken');
    expect(textsOf('dose.status')).toEqual(['Skipped', 'Taken 08:10', 'Taken 08:10']);
    await press(screen.getByText('Undo'));
    expect(textsOf('dose.status')).toEqual(['Skipped']);
  });

  test('a time opens two hours ahead, and folds at the opening after it is done', async () => {
    await openAt('2027-01-06T08:10', '2027-01-06T07:00', ...THREE);
    await press('dose.allTaken');
    await returnAt('2027-01-06T17:59');
    expect(textsOf('dose.folded')).toEqual(['08:00 · 3 taken', '20:00 · 3 doses']);
    await press(screen.getAllByTestId('dose.folded')[1]);
    expect([textsOf('dose.skip').length, textsOf('dose.allTaken')]).toEqual([3, []]);
    await returnAt('2027-01-06T18:00');
    expect(textsOf('dose.allTaken')).toEqual(['All 3 taken']);
  });

  test("last night's dose stands apart, below this morning's, until it is recorded", async () => {
    const phone = await openAt('2027-01-06T07:55', '2027-01-05T12:00', TWICE);
    expect(textsOf('today.doses')[0]).toMatch(/08:00 Tecfidera.*20:00 Tecfidera.*Yesterday \| 20:00 Tecfidera/);
    await press('dose.taken');
    await press(screen.getAllByTestId('dose.taken').at(-1));
    expect(briefly(await phone.journal.list('doseEvent'))).toEqual([
      '2027-01-05T20:00 taken',
      '2027-01-06T08:00 taken',
    ]);
    expect(textsOf('dose.yesterday')).toEqual(['Yesterday']);
    await returnAt('2027-01-06T07:58');
    expect(textsOf('dose.yesterday')).toEqual([]);
  });

  test('an as-needed tile records a dose, says when, and rests for a minute', async () => {
    const {journal} = await openAt('2027-01-06T14:10:30', '2027-01-06T07:00', {
      name: 'Sativex',
      doseText: '2 sprays',
      scheduleType: 'asNeeded',
    });
    await press('dose.asNeeded');
    await returnAt('2027-01-06T14:11:29');
    await press('dose.asNeeded');
    expect(screen.getByTestId('dose.asNeeded')).toBeDisabled();
    expect(textsOf('dose.asNeeded')).toEqual(['Sativex · 2 sprays | As needed · last 14:10']);
    await returnAt('2027-01-06T14:12');
    await press('dose.asNeeded');
    const {medications} = await readAdherence(journal, {from: '2027-01-06', to: '2027-01-06'});
    expect(medications).toMatchObject([{asNeeded: 2, total: 0}]);
  });

  test('a failed save is shown, and a retry writes the dose', async () => {
    const {device} = await openAt('2027-01-06T10:00', '2027-01-05T07:00');
    device.storage.beforeStatement = sql => {
      if (sql.startsWith('INSERT')) throw new Error('database or disk is full');
    };
    await press('dose.taken');
    expect(screen.getByText(/^Not saved. This device’s storage is full/)).toBeOnTheScreen();
    device.storage.beforeStatement = () => {};
    await press('dose.taken');
    expect(textsOf('dose.status')).toEqual(['Taken 10:00']);
  });
});

test("a recorded dose's time and text can be corrected, and it can be taken back", async () => {
  const {journal} = await openAt('2027-01-06T09:15', '2027-01-06T07:00');
  await press('dose.taken', 'dose.change');
  await type('doseEditor.actedAt.clock', '10:00');
  await press('doseEditor.save');
  expect(textsOf('doseEditor.actedAt.problem')[0]).toContain('future');
  await type('doseEditor.actedAt.clock', '08:00');
  await type('doseEditor.doseText', '120 mg');
  await press('doseEditor.save');
  expect(textsOf('dose.card')).toEqual(['08:00 Tecfidera | 120 mg · Capsule | Taken 08:00']);
  await press('dose.change', 'doseEditor.status.missed', 'doseEditor.save');
  expect(await journal.count('doseEvent')).toBe(0);
  await press('dose.skip');
  expect(textsOf('dose.card')).toEqual(['08:00 Tecfidera | 240 mg · Capsule | Skipped']);
});

test('history, adherence and timeline agree on a dose skipped early, and a missed day has its row', async () => {
  const {journal} = await openAt('2027-01-06T13:30', '2027-01-05T07:00', {times: ['14:00']});
  await press('dose.skip', 'tab.timeline');
  expect(textsOf('timeline.row')).toEqual([
    'Doses | 1 skipped | Tecfidera',
    'Doses | 1 missed (nothing recorded) | Tecfidera',
  ]);
  await press('timeline.row');
  expect(textsOf('doseHistory.counts')).toEqual(['1 skipped · 1 missed (nothing recorded)']);
  const {medications} = await readAdherence(journal, {from: '2027-01-01', to: '2027-01-06'});
  expect(medications).toMatchObject([{skipped: 1, missed: 1}]);
  await press(screen.getAllByTestId('dose.change')[1], 'doseEditor.status.taken', 'doseEditor.save');
  expect(textsOf('dose.status')).toEqual(['Skipped', 'Taken 14:00']);
});

test('an extra dose leaves the scheduled one alone, and can be deleted', async () => {
  const {journal} = await openAt('2027-01-06T10:00', '2027-01-05T07:00');
  await quickAdd('dose');
  await press('dose.addExtra');
  await type('extraDose.doseText', '½');
  await type('extraDose.actedAt.clock', '09:00');
  await press('extraDose.save');
  expect([textsOf('dose.taken'), textsOf('dose.status')]).toEqual([['Taken'], ['Extra dose']]);
  expect(await journal.list('doseEvent')).toMatchObject([{scheduledAt: null, status: 'taken', doseText: '½'}]);
  await press('dose.change', 'extraDose.delete', 'confirm.delete');
  expect(textsOf('dose.status')).toEqual([]);
});

test('a medication leads to its own history, a page for many doses however far apart, and told from its namesake', async () => {
  const infusion = {scheduleType: 'monthly', intervalMonths: 6, startDate: '2018-03-12', doseText: '600 mg'};
  const phone = await openAt('2027-01-06T10:00', '2018-03-01T07:00', infusion, {startDate: '2027-01-05'});
  await relaunch(phone);
  await press('tab.medications');
  await press(screen.getByText(/Every 6 months/), 'medication.ownHistory');
  expect(screen.getByText('Tecfidera (600 mg)')).toBeOnTheScreen();
  expect(textsOf('dose.card')).toHaveLength(14);
  await press('doseHistory.earlier');
  expect(textsOf('dose.card').at(-1)).toContain('12 Mar 2018');
  expect(screen.getByTestId('doseHistory.earlier')).toBeDisabled();
  await press('doseHistory.later');
  expect(textsOf('dose.card')[0]).toContain('12 Sept 2026');
});

test('a note on a medication is listed on it and in the timeline, and outlives it', async () => {
  const {journal} = await openAt('2027-01-06T07:30', '2027-01-06T07:00');
  await openMedication('medication.addNote');
  await type('note.text', 'Chills');
  await press('note.save');
  expect(textsOf('medication.note')).toEqual(['6 Jan, 07:30 | Chills']);
  await press('tab.timeline');
  expect(textsOf('timeline.row')).toEqual(['Note on Tecfidera | 07:30 | Chills']);
  await openMedication('medication.delete', 'confirm.delete');
  expect(await journal.list('note')).toMatchObject([{text: 'Chills', medicationId: null}]);
});
