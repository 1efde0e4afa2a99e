import {
  isHealthDataAvailable,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import {unlessClosed} from '../NativeScreens';
import {dateOf, spanOf} from './days';
import {sleepByDay, spanOfNights} from './sleep';

const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
// Unspecified, core, deep and REM. The others are "in bed" and "awake".
const ASLEEP = [1, 3, 4, 5];
const QUANTITIES = {
  steps: {type: 'HKQuantityTypeIdentifierStepCount', statistic: 'cumulativeSum', field: 'sumQuantity', unit: 'count'},
  restingHeartRate: {
    type: 'HKQuantityTypeIdentifierRestingHeartRate',
    statistic: 'discreteAverage',
    field: 'averageQuantity',
    unit: 'count/min',
  },
};

const filterFor = ({start, end}) => ({date: {startDate: start, endDate: end}});

// HealthKit's statistics count a step once, where a sum of samples would count it for both phone and watch.
async function readQuantity({type, statistic, field, unit}, range) {
  const span = spanOf(range);
  const options = {unit, filter: filterFor(span)};
  const days = await queryStatisticsCollectionForQuantity(type, [statistic], span.start, {day: 1}, options);
  // A sample that crosses the range's edge brings along a part of the day beyond it.
  return days
    .filter(day => day[field] && day.startDate >= span.start && day.startDate < span.end)
    .map(day => ({date: dateOf(day.startDate), value: Math.round(day[field].quantity)}));
}

async function readSleep(range) {
  const samples = await queryCategorySamples(SLEEP, {limit: 0, filter: filterFor(spanOfNights(range))});
  const asleep = samples.filter(({value}) => ASLEEP.includes(value));
  return sleepByDay(
    asleep.map(({startDate, endDate}) => ({start: startDate.getTime(), end: endDate.getTime()})),
    range,
  );
}

export const healthStore = {
  daysOfHistory: 366,
  /** HealthKit never reveals that reading was refused: it then has no values. */
  async request() {
    if (!isHealthDataAvailable()) return 'unavailable';
    const toRead = [...Object.values(QUANTITIES).map(({type}) => type), SLEEP];
    return (await unlessClosed(requestAuthorization({toRead}), false)) ? 'granted' : 'denied';
  },
  isAllowed: async () => isHealthDataAvailable(),
  read: (kind, range) => (kind === 'sleepMinutes' ? readSleep(range) : readQuantity(QUANTITIES[kind], range)),
};
