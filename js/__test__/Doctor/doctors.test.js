import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {phoneNumbersIn} from '../../utilities/phoneNumbers';
import {openApp, press, textsOf, type} from '../support';

test('doctors are listed by name, and a name is required and limited', async () => {
  await openApp({seed: ({journal}) => journal.save('doctor', {name: 'Weber'})});
  await press('tab.more', 'more.doctors', 'doctor.add', 'doctor.save');
  expect(textsOf('doctor.name.problem')).toEqual(['Please fill this in.']);
  await type('doctor.name', 'x'.repeat(121));
  expect(textsOf('doctor.name.problem')[0]).toContain('120');
  await type('doctor.name', 'Özdemir');
  await type('doctor.specialty', 'Neurology');
  await type('doctor.phone', '030 1234');
  await press('doctor.save');
  expect(textsOf('doctor.row')).toEqual(['Özdemir | Neurology | 030 1234', 'Weber']);
});

test('deleting a doctor keeps the appointments', async () => {
  async function seed({journal}) {
    await journal.save('doctor', {id: 'weber', name: 'Weber'});
    await journal.save('appointment', {doctorId: 'weber', startsAt: '2027-01-12T09:30:00+01:00', type: 'Infusion'});
  }
  const {journal} = await openApp({seed});
  await press('tab.more', 'more.doctors', 'doctor.row', 'doctor.delete', 'confirm.delete');
  expect(screen.getByText('No doctors yet')).toBeOnTheScreen();
  expect(await journal.list('appointment')).toMatchObject([{doctorId: null, type: 'Infusion'}]);
});

test('the advice to contact a doctor offers to call each one who has a number', async () => {
  async function seed({journal}) {
    await journal.save('doctor', {name: 'Dr Weber', phone: '030 / 12 34-5'});
    await journal.save('doctor', {name: 'Dr Okafor'});
  }
  await openApp({seed});
  await press('today.logSymptom', 'symptom.newOrWorse');
  await press('doctor.call');
  expect(textsOf('doctor.call')).toEqual(['Call Dr Weber']);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:03012345');
});

test.each([
  ['+49 (0) 30 123–45', '+493012345'],
  ['(555) 010.1234', '5550101234'],
  ['(+49) 30 123', '+4930123'],
  ['+ 49 30 123', '+4930123'],
  ['\u202a+44 20 7946\u202c', '+44207946'],
  ['Desk: 030 1234 or 0171 5678', '0301234 and 01715678'],
  ['Mon 8-12: 030 123456', '030123456'],
  ['030 23125 001 / 030 23125 002', '03023125001 and 03023125002'],
  ['030/23125001 / 030/23125002', '03023125001 and 03023125002'],
  ['+49 30 23125001/+49 30 23125002', '+493023125001 and +493023125002'],
  ['030 23125001 - 030 23125002', '03023125001 and 03023125002'],
  ['030 23125001\n030 23125002', '03023125001 and 03023125002'],
  ['0049 33203 / 2312500', '0049332032312500'],
  ['030 / 23125 - 001', '03023125001'],
  ['030/23125/001', '03023125001'],
  ['030 23125 001 / 002', '03023125001'],
  ['030 23125 001 (8.00-12.00)', '03023125001'],
  ['030 23125 001 030 23125 002', ''],
  ['ask at the desk', ''],
])('"%s" is dialled as "%s"', (typed, numbers) => {
  expect(
    phoneNumbersIn(typed)
      .map(({number}) => number)
      .join(' and '),
  ).toBe(numbers);
});
