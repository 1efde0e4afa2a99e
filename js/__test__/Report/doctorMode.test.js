import {act, screen} from '@testing-library/react-native';
import {BackHandler, Dimensions} from 'react-native';
import {sampleJournal} from '../../../demo/sample/index.mjs';
import {mergeInto} from '../../journal/merging/merge';
import {readExport} from '../../journal/exchange/readExport';
import {openApp, press, relaunch, settle} from '../support';
import {shown} from './support';

const isInDoctorMode = () => screen.queryByTestId('doctorMode.screen') !== null;

test('it opens on 3 months with what a visit needs, in larger type and without private notes', async () => {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
  const seed = async ({journal}) => mergeInto(journal, await readExport(sampleJournal({today: '2027-01-06'})));
  await openApp({seed});
  await press('tab.more', 'more.doctorMode');
  expect(shown('doctorMode.period')).toEqual(['Sample journal\n7 Oct 2026 – 6 Jan 2027']);
  expect(shown(/^section\.(?!entry)/).map(section => section.split(' | ')[0])).toEqual([
    'Current medications',
    'Recent courses',
    'Symptoms marked new or worse',
    'Other symptoms',
    'Fatigue',
    'Open questions',
    'Results',
  ]);
  expect(shown('section.medications')[0]).toMatch(/Ocrelizumab.*Baclofen.*Gabapentin.*Vitamin D/s);
  expect(shown('section.courses')[0]).toMatch(/^Recent courses \| Methylprednisolone.*7–9 Nov 2026/s);
  expect(screen.getByRole('img', {name: 'Fatigue by day, from 0 to 10'})).toBeOnTheScreen();
  expect(screen.getByText('Baclofen')).toHaveStyle({fontSize: 21});
  expect(shown('section.others')[0]).not.toContain('Weakness');

  await press('doctorMode.range.12m');
  expect(shown('section.others')[0]).toContain('Weakness');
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
