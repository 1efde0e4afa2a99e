import {phone} from '@kingstinct/react-native-healthkit';
import {healthStore} from '../index.ios';

// As the library's Swift: dates are Dates, a query before the request fails, and one for a span also finds the
// samples that only overlap it.
jest.mock('@kingstinct/react-native-healthkit', () => {
  const phone = {};
  const QUERIES = {
    HKQuantityTypeIdentifierStepCount: ['cumulativeSum', 'count', 'sumQuantity'],
    HKQuantityTypeIdentifierRestingHeartRate: ['discreteAverage', 'count/min', 'averageQuantity'],
  };
  function find(type, {date}) {
    if (!phone.asked.includes(type)) throw new Error('Authorization not determined');
    return (phone.samples[type] ?? []).filter(
      ({startDate, endDate}) => endDate >= date.startDate && startDate < date.endDate,
    );
  }
  return {
    phone,
    isHealthDataAvailable: () => phone.hasHealth,
    async requestAuthorization({toRead, toShare = []}) {
      Object.assign(phone, {asked: toRead, mayWrite: toShare});
      return true;
    },
    queryCategorySamples: async (type, {filter, limit}) => find(type, filter).slice(0, limit > 0 ? limit : undefined),
    async queryStatisticsCollectionForQuantity(type, [statistic], anchor, interval, {filter, unit}) {
      const [fitting, fittingUnit, field] = QUERIES[type];
      expect([statistic, unit, anchor.getHours(), interval]).toEqual([fitting, fittingUnit, 0, {day: 1}]);
      return find(type, filter).map(({value, ...day}) => ({
        ...day,
        sources: [],
        [field]: value && {unit, quantity: value},
      }));
    },
  };
});

const RANGE = {from: '2027-03-27', to: '2027-03-29'};
const sample = (start, end, value) => ({startDate: new Date(start), endDate: new Date(end), value});
const day = (date, value) => sample(`2027-03-${date}T00:00`, `2027-03-${date + 1}T00:00`, value);

async function read(kind, samples) {
  phone.samples = samples;
  await healthStore.request();
  return healthStore.read(kind, RANGE);
}

beforeEach(() => Object.assign(phone, {hasHealth: true, asked: [], samples: {}}));

test('it asks to read three types and to write none', async () => {
  expect(await healthStore.request()).toBe('granted');
  expect([phone.asked.length, phone.mayWrite]).toEqual([3, []]);
});

test('a device without Health is unavailable', async () => {
  phone.hasHealth = false;
  expect(await healthStore.request()).toBe('unavailable');
});

test('steps come by local day, with no value for an empty day and no part of a day outside the range', async () => {
  const days = [day(26, 12), day(27, 4200.4), day(28, undefined), day(29, 900)];
  expect(await read('steps', {HKQuantityTypeIdentifierStepCount: days})).toEqual([
    {date: '2027-03-27', value: 4200},
    {date: '2027-03-29', value: 900},
  ]);
});

test("the resting heart rate is the day's average", async () => {
  const samples = {HKQuantityTypeIdentifierRestingHeartRate: [day(28, 61.5)]};
  expect(await read('restingHeartRate', samples)).toEqual([{date: '2027-03-28', value: 62}]);
});

test('sleep leaves out time in bed and awake, and counts what two devices recorded once', async () => {
  const HKCategoryTypeIdentifierSleepAnalysis = [
    sample('2027-03-26T21:00', '2027-03-27T08:00', 0),
    sample('2027-03-26T22:00', '2027-03-26T23:30', 3),
    sample('2027-03-26T23:30', '2027-03-27T00:00', 2),
    sample('2027-03-27T00:00', '2027-03-27T03:00', 4),
    sample('2027-03-27T03:00', '2027-03-27T06:00', 5),
    sample('2027-03-27T01:00', '2027-03-27T06:30', 1),
  ];
  expect(await read('sleepMinutes', {HKCategoryTypeIdentifierSleepAnalysis})).toEqual([
    {date: '2027-03-27', value: 480},
  ]);
});
