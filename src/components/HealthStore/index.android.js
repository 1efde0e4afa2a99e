import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import {spanOf} from './days';
import {sleepByDay, spanOfNights} from './sleep';

const RECORD_TYPES = {steps: 'Steps', sleepMinutes: 'SleepSession', restingHeartRate: 'RestingHeartRate'};
const METRICS = {Steps: 'COUNT_TOTAL', RestingHeartRate: 'BPM_AVG'};
// Awake, out of bed, and awake in bed.
const AWAKE = [1, 3, 7];

const between = ({start, end}) => ({operator: 'between', startTime: start.toISOString(), endTime: end.toISOString()});

async function readAggregate(recordType, range) {
  const days = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: between(spanOf(range)),
    timeRangeSlicer: {period: 'DAYS', length: 1},
  });
  // Each start is a local time with no offset. The library gives 0 for a day without data.
  return days
    .map(({startTime, result}) => ({date: startTime.slice(0, 10), value: Math.round(result[METRICS[recordType]])}))
    .filter(({value}) => value > 0);
}

// Sessions are read, since the daily total would cut each night in two at midnight.
async function readSleep(range) {
  const timeRangeFilter = between(spanOfNights(range));
  const sessions = [];
  let pageToken;
  do {
    const page = await readRecords(RECORD_TYPES.sleepMinutes, {timeRangeFilter, pageToken});
    sessions.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);

  const asleep = sessions.flatMap(session =>
    session.stages.length > 0 ? session.stages.filter(({stage}) => !AWAKE.includes(stage)) : session,
  );
  return sleepByDay(
    asleep.map(({startTime, endTime}) => ({start: Date.parse(startTime), end: Date.parse(endTime)})),
    range,
  );
}

export const healthStore = {
  // Without a further permission, Health Connect refuses what lies more than 30 days before the first grant.
  daysOfHistory: 28,
  async request() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'unavailable';
    await initialize();
    const wanted = Object.values(RECORD_TYPES).map(recordType => ({accessType: 'read', recordType}));
    return (await requestPermission(wanted)).length > 0 ? 'granted' : 'denied';
  },
  async isAllowed() {
    await initialize();
    return (await getGrantedPermissions()).length > 0;
  },
  /** The user may allow only some kinds. The others have no values. */
  async read(kind, range) {
    await initialize();
    const type = RECORD_TYPES[kind];
    if (!(await getGrantedPermissions()).some(({recordType}) => recordType === type)) return [];
    return kind === 'sleepMinutes' ? readSleep(range) : readAggregate(type, range);
  },
};
