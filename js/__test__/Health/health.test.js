import {screen} from '@testing-library/react-native';
import {launch, newDevice, openApp, press, setAppState, setNow, settle, textsOf} from '../support';

const VALUES = {
  steps: {'2026-06-01': 9000, '2027-01-03': 4000, '2027-01-05': 6500, '2027-01-06': 120},
  sleepMinutes: {'2027-01-05': 410, '2027-01-06': 455},
  restingHeartRate: {'2027-01-04': 62},
};

function phoneWith(changes) {
  const device = newDevice();
  Object.assign(device.healthStore, {values: VALUES}, changes);
  return device;
}

async function turnOn(device) {
  const app = await openApp({device});
  await press('tab.more', 'more.settings', 'health.toggle');
  return app;
}

async function reopen() {
  await setAppState('background');
  await setAppState('active');
}

const stepsIn = async journal =>
  (await journal.list('healthSample', {topic: 'steps'})).map(({date, value}) => [date, value]);

test('the store is neither asked nor read while the switch is off', async () => {
  const device = phoneWith({request: jest.fn(), read: jest.fn()});
  await openApp({device});
  await reopen();
  expect(device.healthStore.request).not.toHaveBeenCalled();
  expect(device.healthStore.read).not.toHaveBeenCalled();
});

test('History shows the values; a day without data has none, and neither have the steps of today', async () => {
  await turnOn(phoneWith());
  expect(screen.getByTestId('health.toggle')).toBeChecked();
  await press('screen.back', 'more.history');
  expect(await screen.findByText('Recorded on 2 of 28 days; average 5,250.')).toBeOnTheScreen();
  expect(screen.getByText('Recorded on 2 of 28 days; average 7 h 13 min.')).toBeOnTheScreen();
  expect(screen.getByText('Recorded on 1 of 28 days; average 62 a minute.')).toBeOnTheScreen();
  await press('health.sleepMinutes.chart.values');
  expect(screen.getByText('6 Jan: 7 h 35 min\n5 Jan: 6 h 50 min')).toBeOnTheScreen();
  await press('history.range.12m');
  expect(screen.getByText('Recorded on 3 of 365 days; average 6,500.')).toBeOnTheScreen();
});

test.each([
  ['denied', 'not allowed'],
  ['unavailable', 'no health app'],
  ['needsPhone', 'needs the phone app'],
])('when the answer is %s, the switch stays off and says why', async (answer, message) => {
  await turnOn(phoneWith({answer}));
  expect(screen.getByTestId('health.toggle')).not.toBeChecked();
  expect(textsOf('message.text')).toEqual([expect.stringContaining(message)]);
});

test('a request that fails at first launch leaves the switch off, with a message', async () => {
  await launch(phoneWith({request: () => Promise.reject(new Error('SERVICE_UNAVAILABLE'))}));
  await press('notice.accept', 'health.toggle');
  expect(screen.getByTestId('health.toggle')).not.toBeChecked();
  expect(textsOf('message.text')).toEqual([expect.stringContaining('could not be changed')]);
});

test('an iPhone that hides its refusal gets guidance at the switch and in History', async () => {
  await turnOn(phoneWith({values: {}}));
  expect(textsOf('message.text')).toEqual([expect.stringContaining('No values found')]);
  await press('screen.back', 'more.history');
  expect(await screen.findByTestId('health.none')).toBeOnTheScreen();
});

test('each opening adds new days and corrects late ones, and writes nothing if nothing changed', async () => {
  const {device, journal} = await turnOn(phoneWith());
  const onChange = jest.fn();
  journal.subscribe(onChange);
  await reopen();
  expect(onChange).not.toHaveBeenCalled();

  setNow('2027-01-07T09:00:00+01:00');
  device.healthStore.values = {steps: {'2027-01-05': 7000, '2027-01-06': 3000}};
  await reopen();
  expect(await stepsIn(journal)).toEqual([
    ['2026-06-01', 9000],
    ['2027-01-03', 4000],
    ['2027-01-05', 7000],
    ['2027-01-06', 3000],
  ]);
});

test('it reads no further back than the store allows', async () => {
  const {journal} = await turnOn(phoneWith({daysOfHistory: 28}));
  expect(await stepsIn(journal)).toEqual([
    ['2027-01-03', 4000],
    ['2027-01-05', 6500],
  ]);
});

test('a kind that cannot be read is reported, does not stop the others, and is read at the next opening', async () => {
  const device = phoneWith();
  const {read} = device.healthStore;
  device.healthStore.read = (kind, range) =>
    kind === 'steps' ? Promise.reject(new Error('Locked')) : read(kind, range);
  const {journal} = await turnOn(device);
  expect(textsOf('message.text')).toEqual([expect.stringContaining('Not all values')]);
  expect(await journal.count('healthSample')).toBe(3);
  device.healthStore.read = read;
  await reopen();
  expect(await journal.count('healthSample')).toBe(6);
});

test('a read that ends after the switch was turned off writes nothing', async () => {
  const device = phoneWith();
  const {read} = device.healthStore;
  let finish;
  const slow = new Promise(resolve => (finish = resolve));
  device.healthStore.read = (kind, range) => slow.then(() => read(kind, range));
  const {journal, settings} = await openApp({device, settings: {healthOn: true}});
  await press('tab.more', 'more.settings', 'health.toggle');
  finish();
  await settle();
  expect([settings.get().healthOn, await journal.count('healthSample')]).toEqual([false, 0]);
});

test('access that is taken back turns the switch off, says so, and keeps the values', async () => {
  const {device, journal} = await turnOn(phoneWith());
  device.healthStore.answer = 'denied';
  await reopen();
  expect(screen.getByTestId('health.toggle')).not.toBeChecked();
  expect(textsOf('health.lost')).toEqual([expect.stringContaining('no longer allows')]);
  expect(await stepsIn(journal)).toHaveLength(3);
});
