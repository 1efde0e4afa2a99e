// Each expected number is counted here from the generated records, by other means than the app's.
import fc from 'fast-check';
import {SYMPTOM_TYPES} from '../../codes/symptomTypes';
import {createJournal} from '../../journal/journal';
import {checkInObservations, readCheckInPeriods} from '../../journal/observations/checkIns';
import {doseObservation, readAdherence} from '../../journal/observations/doses';
import {labObservation, labSeries} from '../../journal/observations/labs';
import {symptomsObservation, typeObservation} from '../../journal/observations/symptoms';
import {composeReport} from '../../journal/report/compose';
import {PARTS, readSummary} from '../../journal/report/summary';
import {affectedDaysByRegion, trailsByType} from '../../journal/symptoms/affectedDays';
import {readTrails} from '../../journal/symptoms/readTrails';
import {addDays, rangeEnding} from '../../utilities/days';
import {countUpTo, sum} from '../../utilities/numbers';
import {addMedication} from '../Medication/support';
import {newDevice, startServices} from '../support';

const BANNED =
  /(?<!\p{L})(relapses?|diagnos\p{L}*|should|better|improved?|abnormal|normal|schub|schübe|sollten?|besser|schlechter|auffällig)(?!\p{L})/iu;
const DAYS = 28;
const range = rangeEnding('4w', '2027-01-06');
const day = ago => addDays(range.to, -ago);
const at = (ago, clock) => `${day(ago)}T${clock}:00+01:00`;
const inRange = ({ago}) => ago < DAYS;

const ago = fc.integer({min: 0, max: 60});
const rating = fc.integer({min: 0, max: 10});
const eachOnItsDay = (fields, maxLength) =>
  fc.uniqueArray(fc.record({ago, ...fields}), {selector: one => one.ago, maxLength, size: 'max'});

const numbersIn = text =>
  (text.replaceAll('−', '-').match(/-?\d+([.,]\d+)?/g) ?? []).map(number => Number(number.replace(',', '.')));
const tenthsOf = values => Math.floor((20 * sum(values) + values.length) / (2 * values.length));
const extremes = values => [Math.min(...values), Math.max(...values)];

function expectToSay(text, numbers) {
  expect(text.replaceAll('\u00ad', '')).not.toMatch(BANNED);
  expect(numbersIn(text)).toEqual(numbers);
}

const textsIn = value => (typeof value === 'string' ? [value] : Object.values(value || {}).flatMap(textsIn));

describe.each(['en-GB', 'de-DE'])('in %s', locale => {
  let wording;
  beforeAll(async () => {
    wording = (await startServices(newDevice({locales: [locale]}))).language.wording();
  });

  /** Runs `check` on a new journal for each generated input, and then reads all that its report says. */
  const forAll = (arbitrary, check) =>
    fc.asyncProperty(arbitrary, async input => {
      const journal = createJournal(newDevice());
      await check(input, journal);
      const said = textsIn(composeReport(await readSummary(journal, range, PARTS), wording)).join('\n');
      expect(said.replaceAll('\u00ad', '')).not.toMatch(BANNED);
      expect(said).not.toMatch(/undefined|NaN|Infinity|\{\{|report\./);
    });
  const RUNS = {seed: 7, numRuns: 30};

  test('what is said of check-ins is true, and only describes', async () => {
    const checkIns = eachOnItsDay({fatigue: fc.option(rating), mood: fc.integer({min: 1, max: 5})}, 40);
    const property = forAll(checkIns, async (all, journal) => {
      for (const {ago: back, ...values} of all) await journal.save('checkIn', {date: day(back), ...values});
      const periods = await readCheckInPeriods(journal, range);
      for (const scale of ['fatigue', 'mood']) {
        const [now, before] = [0, 1].map(period =>
          all.filter(one => Math.floor(one.ago / DAYS) === period && one[scale] !== null).map(one => one[scale]),
        );
        const comparison = [DAYS, before.length, tenthsOf(before) / 10, (tenthsOf(now) - tenthsOf(before)) / 10];
        expectToSay(
          checkInObservations(periods, scale, wording).join(' '),
          now.length === 0
            ? [DAYS]
            : [now.length, DAYS, tenthsOf(now) / 10, ...extremes(now), ...(before.length > 0 ? comparison : [])],
        );
      }
    });
    await fc.assert(property, RUNS);
  });

  test('what is said of symptoms is true, and only describes', async () => {
    const symptom = fc.record({
      ago,
      ratings: fc.array(rating, {minLength: 1, maxLength: 4}),
      isOngoing: fc.boolean(),
      isNewOrWorse: fc.boolean(),
    });
    const regions = ['leftUpperArm'];
    const symptoms = fc.tuple(fc.constantFrom(...SYMPTOM_TYPES), fc.array(symptom, {maxLength: 8}));
    const property = forAll(symptoms, async ([type, generated], journal) => {
      // Rated every second day until today, and over an hour after the last rating unless it is ongoing.
      const all = generated.map(one => {
        const rated = one.ratings
          .map((value, index) => ({ago: one.ago - 2 * index, value}))
          .filter(step => step.ago >= 0);
        return {...one, rated, lastAgo: rated.at(-1).ago};
      });
      for (const {ago: start, rated, lastAgo, isOngoing, isNewOrWorse} of all) {
        const durationMinutes = isOngoing ? null : (start - lastAgo) * 1440 + 60;
        const values = {type, startedAt: at(start, '08:00'), intensity: rated[0].value, durationMinutes, isNewOrWorse};
        const {id: symptomId} = await journal.save('symptom', {...values, regions, createdAt: values.startedAt});
        for (const step of rated.slice(1)) {
          await journal.save('symptomUpdate', {symptomId, at: at(step.ago, '08:00'), intensity: step.value, regions});
        }
      }
      const listed = all.filter(one => one.isOngoing || one.lastAgo < DAYS);
      function wasThere({ago: start, lastAgo, rated, isOngoing}, back) {
        const isEpisode = !isOngoing && start === lastAgo;
        return back <= start && back >= lastAgo && (isEpisode || rated.findLast(step => step.ago >= back).value > 0);
      }
      const days = countUpTo(0, DAYS - 1).filter(back => all.some(one => wasThere(one, back)));
      const counts = listed.length > 0 ? [listed.length, days.length, DAYS] : [];
      const trails = await readTrails(journal, range);
      expectToSay(symptomsObservation(trails, range, wording), counts);
      const affected = affectedDaysByRegion(trails, range).leftUpperArm ?? 0;
      expectToSay(wording.t('history.regionDays', {affected, days: DAYS}), [days.length, DAYS]);

      const values = all.flatMap(({rated}) => rated.filter(inRange).map(({value}) => value));
      const ratings = values.length > 1 ? [values.length, ...extremes(values), tenthsOf(values) / 10] : values;
      const staleDates = listed
        .filter(one => one.isOngoing && one.lastAgo > 0)
        .map(one => wording.format.day(day(one.lastAgo)));
      for (const group of trailsByType(trails, range)) {
        const {text} = typeObservation(group, range, wording);
        const stale = staleDates.find(date => text.includes(` ${date}`)) ?? '';
        expect(stale !== '').toBe(staleDates.length > 0);
        expectToSay(text, [...counts, ...ratings, ...(type === 'fall' ? [0] : []), ...numbersIn(stale)]);
      }
    });
    await fc.assert(property, RUNS);
  });

  test('what is said of doses is true, and only describes', async () => {
    const doses = eachOnItsDay({status: fc.constantFrom('taken', 'skipped')}, 40);
    const property = forAll(doses, async (all, journal) => {
      const schedule = {scheduleType: 'daily', times: ['08:00'], startDate: day(60), createdAt: at(60, '07:00')};
      const {id: medicationId} = await addMedication(journal, {name: 'Baclofen', ...schedule});
      for (const {ago: back, status} of all) {
        const scheduledAt = at(back, '08:00');
        await journal.save('doseEvent', {medicationId, scheduledAt, actedAt: scheduledAt, status});
      }
      const count = status => all.filter(one => inRange(one) && one.status === status).length;
      // At 10:00, today's dose counts only once it was taken or skipped.
      const total = all.some(one => one.ago === 0) ? DAYS : DAYS - 1;
      const {medications, periods} = await readAdherence(journal, range);
      const missed = total - count('taken') - count('skipped');
      expectToSay(doseObservation(medications[0], wording), [count('taken'), total, count('skipped'), missed]);
      expect(sum(periods.map(period => period.missed))).toBe(missed);
    });
    await fc.assert(property, RUNS);
  });

  test('what is said of lab values is true, and only describes', async () => {
    const labs = eachOnItsDay({labValue: fc.integer({min: -500, max: 99999}).map(value => value / 100)}, 8);
    const property = forAll(labs, async (all, journal) => {
      for (const {ago: back, labValue} of all) {
        await journal.save('result', {kind: 'lab', date: day(back), title: 'IgG', unit: 'g/l', labValue});
      }
      const own = all.filter(inRange).sort((one, other) => one.ago - other.ago);
      const series = labSeries(await journal.list('result', range));
      expect(series).toHaveLength(Math.min(own.length, 1));
      if (own.length === 0) return;
      const [text, date] = [labObservation(series[0], wording), wording.format.day(day(own[0].ago))];
      const spread = own.length > 1 ? [own.length, ...extremes(own.map(({labValue}) => labValue))] : [];
      expect(text).toContain(date);
      expectToSay(text.replace(date, ''), [...spread, own[0].labValue]);
    });
    await fc.assert(property, RUNS);
  });
});
