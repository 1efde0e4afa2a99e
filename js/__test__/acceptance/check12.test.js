import {screen} from '@testing-library/react-native';
import {enterMedication, phoneOf} from '../Medication/support';
import {openApp, press, setNow} from '../support';

test('acceptance check 12: deleting a medication, once confirmed, removes its reminders and its doses', async () => {
  let kept;
  const {journal, device} = await openApp({
    async seed(services) {
      for (const name of ['Baclofen', 'Tecfidera']) {
        kept = phoneOf(services, (await enterMedication(services, '2027-01-04T07:00', {name})).id);
        for (const day of ['04', '05']) await kept.record(`2027-01-${day}T08:00`, 'taken');
      }
      setNow('2027-01-06T10:00');
    },
  });
  async function owners() {
    const {pending, delivered} = device.reminderScheduler;
    const lists = [await pending(), await delivered(), await journal.list('doseEvent')];
    return lists.map(list => [...new Set(list.flatMap(({medicationId}) => medicationId ?? []))]);
  }

  await press('tab.medications', 'medication.row', 'medication.delete');
  expect(screen.getByText(/with 2 recorded doses/)).toBeOnTheScreen();
  await press('confirm.cancel');
  expect((await owners()).map(ids => ids.length)).toEqual([2, 2, 2]);

  await press('medication.delete', 'confirm.delete');
  expect(await owners()).toEqual([[kept.id], [kept.id], [kept.id]]);
});
