import {act, screen} from '@testing-library/react-native';
import {BackHandler, Dimensions} from 'react-native';
import {openApp, press, relaunch, settle} from '../support';
import {shown, withSample} from './support';

const isInDoctorMode = () => screen.queryByTestId('doctorMode.screen') !== null;

test('it opens on the overview, and has what a visit needs in larger type', async () => {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
  await openApp(withSample('mixedYear', '2027-01-06'));
  await press('tab.more', 'more.doctorMode');
  expect(shown('doctorMode.period')).toEqual(['6 Nov 2026 – 6 Jan 2027\nSample journal · Multiple sclerosis']);
  expect(
    screen
      .getAllByRole('heading')
      .filter(({props}) => props['aria-level'] === 2)
      .map(({children}) => children[0]),
  ).toEqual([
    'Overview',
    'As of 6 Jan',
    'Medications',
    'Open questions',
    'Symptoms in detail',
    'Fatigue',
    'Therapies',
    'Results',
  ]);
  expect(shown('section.medications')[0]).toMatch(/Ocrelizumab.*Vitamin D.*Baclofen.*Gabapentin/s);
  expect(shown('section.courses')[0]).toMatch(/^Therapies \| Methylprednisolone.*7–9 Nov 2026/s);
  expect(screen.getByRole('img', {name: 'Fatigue by day, from 0 to 10'})).toBeOnTheScreen();
  expect(screen.getByText('Baclofen')).toHaveStyle({fontSize: 21});
  expect(shown('doctorMode.overview')[0]).not.toContain('Weakness');

  await press('doctorMode.range.12m');
  expect(shown('doctorMode.overview')[0]).toContain('Weakness');
});

test('with the lock off, leaving asks nothing', async () => {
  const {device} = await openApp();
  await press('tab.more', 'more.doctorMode', 'screen.back');
  expect(isInDoctorMode()).toBe(false);
  expect(device.biometrics.prompts).toEqual([]);
});

test('with the lock on, neither back button nor a relaunch leads out without unlocking', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const app = await openApp({settings: {lockOn: true}});
  const {biometrics} = app.device;
  await press('tab.more', 'more.doctorMode');
  biometrics.outcome = 'failed';
  const asked = biometrics.prompts.length;
  await press('screen.back');
  await act(() => listen.mock.calls.findLast(([, onBack]) => onBack()));
  await settle();
  expect(biometrics.prompts).toHaveLength(asked + 2);
  expect(isInDoctorMode()).toBe(true);

  biometrics.outcome = 'passed';
  await press('screen.back');
  expect(isInDoctorMode()).toBe(false);

  await press('more.doctorMode');
  biometrics.outcome = 'failed';
  await relaunch(app);
  expect(screen.getByTestId('lock.screen')).toBeOnTheScreen();
  expect(screen.queryByTestId('tab.more')).toBeNull();
});
