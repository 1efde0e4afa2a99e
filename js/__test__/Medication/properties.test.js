import fc from 'fast-check';
import {readDoses} from '../../journal/doses/history';
import {isActedOn} from '../../journal/doses/status';
import {addDays, daysBetween, today} from '../../utilities/days';
import {grouped} from '../../utilities/lists';
import {setNow, setTimeZone} from '../support';
import {enterMedication, phoneWith, secondPhone, syncPhones} from './support';

const RUNS = {seed: 20270106, numRuns: 30};
const HOUR = 3600000;
const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'Pacific/Auckland',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
];
const TIMES = ['00:00', '02:30', '08:00', '12:00', '16:00', '20:00', '23:59'];

const zone = fc.constantFrom(...ZONES);
// Each is shortly before the clocks change in some of the zones.
const start = fc.constantFrom('2027-03-12T07:10', '2027-03-26T21:40', '2027-04-02T00:00', '2027-10-29T13:00');
const timing = (size = {minLength: 1}) =>
  fc.record({
    scheduleType: fc.constantFrom('daily', 'daily', 'weekdays', 'interval'),
    times: fc.subarray(TIMES, size),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], {minLength: 1}),
    intervalDays: fc.integer({min: 1, max: 30}),
  });
const steps = (...kinds) =>
  fc.array(
    fc.tuple(
      // Minutes pass, or hours, or the app stays closed for weeks.
      fc.oneof(fc.double({min: 0, max: 1, noNaN: true}), fc.nat(12), fc.nat(12), fc.nat(400)),
      fc.oneof(
        fc.record({fly: zone}),
        fc.record({record: fc.constantFrom('taken', 'skipped'), which: fc.nat()}),
        fc.constant({}),
        ...kinds.map(edit => fc.record({edit})),
      ),
    ),
    {minLength: 4, maxLength: 14},
  );
const pauseOrText = fc.oneof(fc.record({active: fc.boolean()}), fc.record({doseText: fc.constantFrom('1', '0.50')}));

/** Lives through the steps, opening the app at each. `after(step)` may check the journal. */
async function live(phone, story, after = () => {}) {
  for (const [hours, step] of story) {
    const at = Date.now() + Math.round(hours * HOUR);
    if (step.fly) setTimeZone(step.fly);
    await phone.open(at);
    const before = await readDoses(phone.journal, sinceTheStart(phone));
    if (step.edit) await phone.edit(at, step.edit);
    const open = step.record ? (await phone.doses(today())).filter(dose => !isActedOn(dose)) : [];
    if (open.length > 0) await phone.record(open[step.which % open.length].slot, step.record, at);
    await after(step, before);
  }
}

const sinceTheStart = ({firstDay}) => ({from: firstDay, to: addDays(today(), 2)});
const byDay = doses => [...grouped(doses, dose => dose.slot.slice(0, 10))];

async function begin(firstZone, at, values) {
  setTimeZone(firstZone);
  return {...(await phoneWith(at, values)), firstDay: addDays(at.slice(0, 10), -1)};
}

test('no edit, flight or closed period removes a past dose, or rewrites one that is no longer due', () =>
  fc.assert(
    fc.asyncProperty(zone, start, timing(), steps(timing(), timing(), pauseOrText), async (first, at, plan, story) => {
      const phone = await begin(first, at, plan);
      const facts = dose => [dose.slot, dose.scheduledAt, dose.doseText, isActedOn(dose) && dose.status + dose.actedAt];
      const known = new Map();
      await live(phone, story, async (step, before) => {
        for (const dose of before) if (!known.has(dose.id)) known.set(dose.id, facts(dose));
        const past = await readDoses(phone.journal, sinceTheStart(phone));
        const current = new Map(past.map(dose => [dose.id, facts(dose)]));
        expect(current.size).toBe(past.length);
        for (const dose of before.filter(({status}) => status === 'due' && step.edit?.doseText)) {
          known.set(dose.id, facts({...dose, doseText: past.find(({id}) => id === dose.id).doseText}));
        }
        // Otherwise only recording may change a dose, and then only one that was open.
        const changed = [...known].filter(([id, was]) => String(was) !== String(current.get(id)));
        expect(changed.length).toBeLessThanOrEqual(step.record ? 1 : 0);
        for (const [id, was] of changed) expect([...current.get(id).slice(0, 3), false]).toEqual(was);
        for (const entry of current) known.set(...entry);
        const stored = new Set((await phone.journal.list('doseEvent')).map(dose => dose.id));
        expect(past.filter(dose => !stored.has(dose.id))).toEqual([]);
      });
    }),
    RUNS,
  ));

test('however its times are moved, a medication taken n times a day has n doses every day', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({min: 1, max: 3}).chain(count => {
        const times = fc.record({times: fc.subarray(TIMES, {minLength: count, maxLength: count})});
        return fc.tuple(times, steps(times, times));
      }),
      zone,
      start,
      async ([plan, story], first, at) => {
        const phone = await begin(first, at, plan);
        // The day of entering has only the doses after that, and a flight west can lead back into it.
        setNow(Date.now() + 48 * HOUR);
        await live(phone, story);
        const range = {from: addDays(at.slice(0, 10), 1), to: addDays(today(), 3)};
        const days = byDay(await phone.doses(range.from, range.to));
        expect(days.filter(([, doses]) => doses.length !== plan.times.length)).toEqual([]);
        expect(days.length).toBe((Date.parse(range.to) - Date.parse(range.from)) / (24 * HOUR) + 1);
      },
    ),
    {...RUNS, numRuns: 50},
  ));

test('with pauses and changing days too, no day has more doses than are prescribed', () => {
  const twice = timing({minLength: 2, maxLength: 2});
  return fc.assert(
    fc.asyncProperty(zone, start, twice, steps(twice, twice, pauseOrText), async (first, at, plan, story) => {
      const phone = await begin(first, at, plan);
      await live(phone, story);
      const {from, to} = sinceTheStart(phone);
      expect(byDay(await phone.doses(from, to)).filter(([, doses]) => doses.length > 2)).toEqual([]);
    }),
    RUNS,
  );
});

test('while only the times move, every due dose has the newest text', () => {
  const times = fc.record({times: fc.subarray(TIMES, {minLength: 2, maxLength: 2})});
  const both = fc.tuple(times, fc.nat()).map(([plan, number]) => ({...plan, doseText: `${number} mg`}));
  return fc.assert(
    fc.asyncProperty(zone, start, times, steps(times, both, pauseOrText), async (first, at, plan, story) => {
      const phone = await begin(first, at, plan);
      await live(phone, story, async () => {
        const due = (await phone.doses(addDays(today(), -1), addDays(today(), 1))).filter(
          dose => dose.status === 'due',
        );
        expect(due.filter(dose => dose.doseText !== dose.medication.doseText)).toEqual([]);
      });
    }),
    {...RUNS, numRuns: 15},
  );
});

test('however an interval is changed, no two doses are closer than the shortest interval', () => {
  const interval = fc.record({
    intervalDays: fc.integer({min: 5, max: 12}),
    times: fc.subarray(TIMES, {minLength: 1, maxLength: 1}),
  });
  return fc.assert(
    fc.asyncProperty(zone, start, interval, steps(interval, interval, pauseOrText), async (first, at, plan, story) => {
      const phone = await begin(first, at, {...plan, scheduleType: 'interval'});
      await live(phone, story);
      const days = (await phone.doses(phone.firstDay, addDays(today(), 30))).map(dose => dose.slot.slice(0, 10));
      expect(days.slice(1).filter((day, index) => daysBetween(days[index], day) < 5)).toEqual([]);
    }),
    {...RUNS, numRuns: 20},
  );
});

test('the reminders are the soonest open doses, within the cap and the window, and never just run out', () =>
  fc.assert(
    fc.asyncProperty(
      zone,
      start,
      timing(),
      timing(),
      steps(timing(), pauseOrText),
      async (first, at, plan, other, story) => {
        const phone = await begin(first, at, plan);
        await enterMedication(phone, at, {...other, name: 'Baclofen'});
        await live(phone, story, async () => {
          const pending = await phone.scheduler.pending();
          const lastDay = addDays(today(), 13);
          const open = (await phone.doses(today(), lastDay)).filter(
            dose => dose.medication.active && !isActedOn(dose) && Date.parse(dose.scheduledAt) > Date.now(),
          );
          const keys = doses => doses.map(dose => `${dose.id} ${dose.scheduledAt}`).sort();
          const [reminders, notices] = [true, false].map(isDose => pending.filter(one => Boolean(one.slot) === isDose));
          expect(keys(reminders)).toEqual(keys(open.slice(0, 59)));
          expect(notices).toHaveLength(1);
          expect(Date.parse(notices[0].scheduledAt)).toBe(Date.parse(pending.at(-1).scheduledAt));
          expect(notices[0].scheduledAt.slice(0, 10) <= lastDay).toBe(true);
        });
      },
    ),
    {...RUNS, numRuns: 15},
  ));

test('two phones that edit and record apart agree after a sync, keep all that was recorded, and add no dose', () => {
  const once = fc.record({times: fc.subarray(TIMES, {minLength: 1, maxLength: 1})});
  const story = steps(once, pauseOrText);
  return fc.assert(
    fc.asyncProperty(start, once, story, story, async (at, plan, ...stories) => {
      const one = await begin(ZONES[0], at, plan);
      const phones = [one, {...(await secondPhone(one)), firstDay: one.firstDay}];
      const parting = Date.now();
      const recorded = [];
      let end = parting;
      for (const [index, phone] of phones.entries()) {
        setNow(parting + index + 1);
        await live(phone, stories[index]);
        recorded.push(...(await phone.journal.list('doseEvent')).filter(isActedOn).map(dose => dose.id));
        end = Math.max(end, Date.now());
      }
      setNow(end + HOUR);
      await syncPhones(...phones);

      const {from, to} = sinceTheStart(one);
      const [doses, others] = await Promise.all(phones.map(phone => phone.doses(from, to)));
      expect(others).toEqual(doses);
      expect(new Set(doses.filter(isActedOn).map(dose => dose.id))).toEqual(new Set(recorded));
      expect(byDay(doses).filter(([, ofDay]) => ofDay.length > 1 && !ofDay.every(isActedOn))).toEqual([]);
    }),
    {...RUNS, numRuns: 20},
  );
});
