import fc from 'fast-check';
import {typedMoment} from '../../controls/form';
import {repeatOf} from '../../journal/symptoms/habits';
import {timingProblems} from '../../journal/symptoms/timing';
import {readTiming, timingValues} from '../../Symptom/timingForm';
import {instantOf, MINUTE_MS, now} from '../../utilities/moments';
import {setNow, setTimeZone, startServices} from '../support';

const RUNS = {seed: 2027, numRuns: 150};
const DAY = 24 * 60;

// Each zone with instants at which its clocks change. Lord Howe moves by half an hour, and Santiago at midnight.
const CHANGES = {
  'Europe/Berlin': ['2027-03-28T01:00Z', '2027-10-31T01:00Z'],
  'America/New_York': ['2027-03-14T07:00Z', '2027-11-07T06:00Z'],
  'America/Santiago': ['2027-04-04T03:00Z', '2027-09-05T04:00Z'],
  'Australia/Lord_Howe': ['2027-04-03T15:00Z', '2027-10-02T15:30Z'],
  'Asia/Kathmandu': ['2027-12-31T18:15Z'],
};
const zone = fc.constantFrom(...Object.keys(CHANGES));
const nearAChange = zone.chain(name =>
  fc
    .tuple(fc.constantFrom(...CHANGES[name]), fc.integer({min: -DAY * 60, max: DAY * 60}))
    .map(([change, seconds]) => ({zone: name, instant: Date.parse(change) + seconds * 1000})),
);
const length = fc.oneof(fc.integer({min: 1, max: 180}), fc.integer({min: 1, max: 3 * DAY}));

const clockIn = (timeZone, instant) =>
  new Intl.DateTimeFormat('sv-SE', {timeZone, dateStyle: 'short', timeStyle: 'short'})
    .format(instant)
    .replace(' ', 'T');
const lasting = minutes => ({
  ...timingValues(null).duration,
  choice: 'amount',
  amount: String(minutes),
  unit: 'minutes',
});
const WORDING = {language: 'en'};

function goTo({zone: name, instant}) {
  setTimeZone(name);
  setNow(instant);
}

test('a length counted back from now is that many real minutes, and both ends show the local clock', () => {
  fc.assert(
    fc.property(nearAChange, length, (place, minutes) => {
      goTo(place);
      const {timing} = readTiming({...timingValues(null), duration: lasting(minutes)}, WORDING);
      expect(timing.durationMinutes).toBe(minutes);
      expect(timing.startedAt.slice(0, 16)).toBe(clockIn(place.zone, place.instant - minutes * MINUTE_MS));
      expect(timing.endedAt.slice(0, 16)).toBe(clockIn(place.zone, place.instant));
      expect(timingProblems(timing)).toEqual({});
    }),
    RUNS,
  );
});

test('a typed start is read as that time on the local clock, and an end is refused just when it is still to come', () => {
  fc.assert(
    fc.property(nearAChange, length, length, (place, ago, minutes) => {
      goTo(place);
      const typed = clockIn(place.zone, place.instant - ago * MINUTE_MS);
      const [day, clock] = typed.split('T');
      const {timing} = readTiming({...timingValues(null), start: {day, clock}, duration: lasting(minutes)}, WORDING);
      const end = instantOf(timing.startedAt) + minutes * MINUTE_MS;
      expect(timing.startedAt.slice(0, 16)).toBe(typed);
      expect(timing.endedAt.slice(0, 16)).toBe(clockIn(place.zone, end));
      expect(Boolean(timingProblems(timing).end)).toBe(end > place.instant);
    }),
    RUNS,
  );
});

test('opening and saving an entry in any other time zone moves neither its start nor its end', async () => {
  const {journal} = await startServices();
  await fc.assert(
    fc.asyncProperty(
      nearAChange,
      fc.oneof(length, fc.constantFrom(60, 360, DAY)),
      zone,
      async (place, minutes, elsewhere) => {
        goTo(place);
        const first = readTiming(
          {...timingValues(null), start: {...typedMoment(now()), isNow: true}, duration: lasting(minutes)},
          WORDING,
        );
        const stored = await journal.save('symptom', {type: 'pain', intensity: 1, ...first.timing});
        setTimeZone(elsewhere);
        const again = await journal.save('symptom', {
          id: stored.id,
          ...readTiming(timingValues(stored), WORDING).timing,
        });
        expect(again).toMatchObject(first.timing);
      },
    ),
    RUNS,
  );
});

test('an episode logged again never overlaps the last, lasts a day, or lies in the future', () => {
  fc.assert(
    fc.property(nearAChange, length, length, (place, minutes, later) => {
      goTo(place);
      const {timing} = readTiming({...timingValues(null), duration: lasting(minutes)}, WORDING);
      setNow(place.instant + later * MINUTE_MS);
      const repeat = repeatOf(
        {last: {type: 'pain', regions: [], ...timing}, usualMinutes: minutes < DAY ? minutes : null},
        now(),
      );
      expect(repeat.durationMinutes).toBe(minutes < DAY ? Math.min(minutes, later) : null);
      expect(instantOf(repeat.startedAt)).toBeGreaterThanOrEqual(instantOf(timing.endedAt));
      expect(timingProblems(repeat)).toEqual({});
    }),
    RUNS,
  );
});
