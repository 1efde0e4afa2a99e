import {act, screen} from '@testing-library/react-native';
import {recordAllTaken, recordDose} from '../../journal/doses/recording';
import {press, relaunch, setNow, settle, textsOf, type} from '../support';
import {briefly, enterMedication, openAt, openMedication, phoneWith, secondPhone, syncPhones} from './support';

async function twoPhones(values) {
  const here = await openAt('2027-01-06T12:00', '2027-01-05T21:00', values ?? {});
  return [here, await secondPhone(here)];
}

async function meanwhile(work) {
  await act(work);
  await settle();
}

const firstPlan = ({id}, values) => ({id: `${id}:first`, ...values});
const withTexts = doses => doses.map(({slot, doseText}) => `${slot} ${doseText}`);
const onlyMondays = () => press('plan.scheduleType.weekdays', 'plan.weekdays.1');

describe('an editor that is open while the other phone', () => {
  test.each([
    ['lowers', 'medication.change', other => other.change('2027-01-06T12:00', {doseText: '120 mg'})],
    ['corrects', 'plan.row', other => other.journal.save('medicationPlan', firstPlan(other, {doseText: '120 mg'}))],
  ])('%s the dose shows the new text, and saves it with the days that were chosen', async (_, editor, lower) => {
    const [here, other] = await twoPhones();
    await openMedication(editor);
    await onlyMondays();
    await meanwhile(() => lower(other).then(() => syncPhones(here, other)));
    expect(screen.getByTestId('plan.doseText')).toHaveDisplayValue('120 mg');
    await press('plan.save');
    expect(withTexts(await here.doses('2027-01-07', '2027-01-13'))).toEqual(['2027-01-11T08:00 120 mg']);
  });

  test('moves the start date leaves the first dose on the new day', async () => {
    const [here, other] = await twoPhones({startDate: '2027-01-10'});
    await openMedication('medication.edit');
    await other.journal.save('medication', {id: other.id, startDate: '2027-01-15'});
    await other.journal.save('medicationPlan', firstPlan(other, {from: '2027-01-15T00:00'}));
    await meanwhile(() => syncPhones(here, other));
    await type('medication.substance', 'Dimethyl fumarate');
    await press('medication.save');
    expect(await here.journal.list('medication')).toMatchObject([
      {startDate: '2027-01-15', substance: 'Dimethyl fumarate'},
    ]);
    expect(briefly(await here.doses('2027-01-01', '2027-01-15'))).toEqual(['2027-01-15T08:00 due']);
  });

  test.each(['medication.change', 'plan.row'])(
    'deletes the medication says so, and no draft stays (%s)',
    async editor => {
      const [here, other] = await twoPhones();
      await openMedication(editor);
      await type('plan.doseText', '120 mg');
      await other.journal.remove('medication', other.id);
      await meanwhile(() => syncPhones(here, other));
      expect(screen.getByText('This entry has been deleted')).toBeOnTheScreen();
      expect(await here.journal.listLocal('draft.*')).toEqual([]);
    },
  );
});

test('a left-over draft of a change does not bring back a dose text that has been lowered since', async () => {
  const [here, other] = await twoPhones();
  await openMedication('medication.change');
  await onlyMondays();
  const {journal} = await relaunch(here);
  await other.change('2027-01-06T13:00', {doseText: '120 mg'});
  await meanwhile(() => syncPhones({...here, journal}, other));
  await openMedication('medication.continue', 'plan.save');
  expect(withTexts(await here.doses('2027-01-07', '2027-01-13'))).toEqual(['2027-01-11T08:00 120 mg']);
});

test('saving the untouched editor of a missed dose leaves a Taken that has arrived meanwhile', async () => {
  const here = await openAt('2027-01-06T21:00', '2027-01-05T21:00');
  await openMedication('medication.ownHistory', 'dose.change');
  await meanwhile(() => here.record('2027-01-06T08:00', 'taken', '2027-01-06T21:01'));
  await press('doseEditor.save');
  expect(await here.doses('2027-01-06')).toMatchObject([{status: 'taken', actedAt: expect.stringContaining('T21:01')}]);
});

test('a stop also holds against a resumption that was planned for later, and the preview says so', async () => {
  const here = await openAt('2027-01-06T12:00', '2027-01-05T21:00');
  await meanwhile(async () => {
    await here.stop('2027-01-06T12:00', '2027-02-01T00:00');
    await here.change('2027-01-06T12:01', {from: '2027-03-01T00:00'});
  });
  await openMedication('medication.stop');
  expect(textsOf('preview.next')).toEqual([]);
  await press('plan.save');
  expect(await here.doses('2027-01-07', '2027-04-01')).toEqual([]);
});

test.each([
  ['one dose, apart', false, (journal, [dose]) => recordDose(journal, dose, 'skipped')],
  ['one dose, after a sync', true, (journal, [dose]) => recordDose(journal, dose, 'skipped')],
  ['All taken, apart', false, recordAllTaken],
  ['All taken, after a sync', true, recordAllTaken],
])("Undo of %s leaves the other phone's dose as it was taken", async (_, syncsFirst, record) => {
  const one = await phoneWith('2027-01-05T21:00');
  const second = await enterMedication(one, '2027-01-05T21:01', {name: 'Baclofen'});
  const other = await secondPhone(one);
  const slot = '2027-01-06T08:00';
  await other.record(slot, 'taken');
  setNow('2027-01-06T08:05');
  const {undo} = await record(
    one.journal,
    [one, second].map(({id}) => ({medicationId: id, slot})),
  );
  if (syncsFirst) await syncPhones(one, other);
  await undo();
  await syncPhones(one, other);
  for (const {journal} of [one, other]) {
    expect(await journal.list('doseEvent')).toMatchObject([
      {medicationId: one.id, status: 'taken', actedAt: expect.stringContaining(slot), doseText: '240 mg'},
    ]);
  }
});
