import {phone} from 'react-native-health-connect';
import {healthStore} from '../index.android';

// As the library's Kotlin: nothing works before `initialize`, a type that is not granted fails, a day starts at a
// local time with no offset, a day without data is 0, and records come in pages.
jest.mock('react-native-health-connect', () => {
  const phone = {};
  const permissions = () => phone.granted.map(recordType => ({accessType: 'read', recordType}));
  const failure = code => Object.assign(new Error(code), {code});
  function need(recordType) {
    if (!phone.initialized) throw failure('CLIENT_NOT_INITIALIZED');
    if (recordType && !phone.granted.includes(recordType)) throw failure('PERMISSION_ERROR');
  }
  return {
    ...jest.requireActual('react-native-health-connect/src/constants'),
    phone,
    getSdkStatus: async () => phone.status,
    initialize: async () => (phone.initialized = true),
    getGrantedPermissions: async () => need() ?? permissions(),
    async requestPermission(asked) {
      need();
      phone.asked = asked;
      return permissions();
    },
    async aggregateGroupByPeriod({recordType, ...request}) {
      need(recordType);
      phone.request = request;
      const metric = {Steps: 'COUNT_TOTAL', RestingHeartRate: 'BPM_AVG'}[recordType];
      return Object.entries(phone.days).map(([day, value]) => ({
        startTime: `${day}T00:00`,
        result: {[metric]: value ?? 0},
      }));
    },
    async readRecords(recordType, {timeRangeFilter, pageToken}) {
      need(recordType);
      const found = phone.sessions.filter(
        ({startTime}) => startTime >= timeRangeFilter.startTime && startTime < timeRangeFilter.endTime,
      );
      const next = Number(pageToken ?? 0) + 1;
      return {records: found.slice(next - 1, next), pageToken: next < found.length ? String(next) : null};
    },
  };
});

const TYPES = ['Steps', 'SleepSession', 'RestingHeartRate'];
const RANGE = {from: '2027-03-27', to: '2027-03-29'};
const span = (start, end, rest) => ({
  startTime: new Date(start).toISOString(),
  endTime: new Date(end).toISOString(),
  ...rest,
});

beforeEach(() => Object.assign(phone, {status: 3, initialized: false, granted: TYPES, days: {}, sessions: []}));

test('it asks to read three types and to write none', async () => {
  expect(await healthStore.request()).toBe('granted');
  expect(phone.asked).toEqual(TYPES.map(recordType => ({accessType: 'read', recordType})));
});

test.each([1, 2])('Health Connect that is missing or too old (status %i) is unavailable', async status => {
  phone.status = status;
  expect(await healthStore.request()).toBe('unavailable');
});

test('refusing everything is a denial', async () => {
  phone.granted = [];
  expect(await healthStore.request()).toBe('denied');
});

test('allowing only steps is enough, and the other kinds have no values', async () => {
  Object.assign(phone, {granted: ['Steps'], days: {'2027-03-27': 61}});
  expect(await healthStore.request()).toBe('granted');
  expect(await healthStore.read('restingHeartRate', RANGE)).toEqual([]);
});

test.each(['steps', 'restingHeartRate'])(
  'a day without %s has no value, and days follow a clock change',
  async kind => {
    phone.days = {'2027-03-27': 64, '2027-03-28': null, '2027-03-29': 70};
    expect(await healthStore.read(kind, RANGE)).toEqual([
      {date: '2027-03-27', value: 64},
      {date: '2027-03-29', value: 70},
    ]);
    expect(phone.request).toEqual({
      timeRangeFilter: {
        operator: 'between',
        startTime: '2027-03-26T23:00:00.000Z',
        endTime: '2027-03-29T22:00:00.000Z',
      },
      timeRangeSlicer: {period: 'DAYS', length: 1},
    });
  },
);

test('a night counts whole for the day of waking, with naps and without time awake, over every page', async () => {
  phone.sessions = [
    // Before the range, and after it.
    span('2027-03-26T00:30', '2027-03-26T07:00', {stages: []}),
    span('2027-03-29T21:00', '2027-03-29T23:00', {stages: []}),
    span('2027-03-26T23:00', '2027-03-27T07:00', {
      stages: [
        span('2027-03-26T23:00', '2027-03-26T23:30', {stage: 7}),
        span('2027-03-26T23:30', '2027-03-27T06:30', {stage: 4}),
        span('2027-03-27T06:30', '2027-03-27T07:00', {stage: 1}),
      ],
    }),
    span('2027-03-27T14:00', '2027-03-27T14:45', {stages: []}),
    // The clocks go forward in this night.
    span('2027-03-27T22:00', '2027-03-28T07:00', {stages: []}),
  ];
  expect(await healthStore.read('sleepMinutes', RANGE)).toEqual([
    {date: '2027-03-27', value: 465},
    {date: '2027-03-28', value: 480},
  ]);
});

test('access counts as taken back once no type is allowed', async () => {
  phone.granted = ['Steps'];
  expect(await healthStore.isAllowed()).toBe(true);
  phone.granted = [];
  expect(await healthStore.isAllowed()).toBe(false);
});
