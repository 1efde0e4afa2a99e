// What is expected comes from the whole list of ratings, of which the app reads only a few.
import fc from 'fast-check';
import {createJournal} from '../../journal/journal';
import {affectedDays} from '../../journal/symptoms/affectedDays';
import {readOngoing, readWholeTrails} from '../../journal/symptoms/readTrails';
import {addDays} from '../../utilities/days';
import {countUpTo} from '../../utilities/numbers';
import {newDevice, openApp, press, textsOf} from '../support';
import {episode} from './support';

const LIFE = 120;
const day = number => addDays('2027-01-06', number - LIFE);
const on = number => `${day(number)}T08:00:00+01:00`;

const MAPS_BY_WIDTH = [
  ['leftThumb', 'leftIndexFinger', 'leftPalm'],
  ['leftHand'],
  ['leftForearm', 'leftHand'],
  ['wholeBody'],
];

test("a period reads its own ratings and a handful more, and still knows the symptom's whole life", async () => {
  const observed = {
    intensity: fc.integer({min: 0, max: 10}),
    width: fc.nat(3),
    isNewOrWorse: fc.nat(5).map(n => n === 0),
  };
  const updates = fc.uniqueArray(fc.record({number: fc.integer({min: 1, max: LIFE}), ...observed}), {
    selector: ({number}) => number,
    maxLength: 40,
    size: 'max',
  });
  const property = fc.asyncProperty(fc.record(observed), updates, fc.nat(LIFE - 13), async (first, later, from) => {
    const journal = createJournal(newDevice());
    const valuesOf = ({intensity, width, isNewOrWorse}) => ({intensity, isNewOrWorse, regions: MAPS_BY_WIDTH[width]});
    const {id: symptomId} = await journal.save('symptom', episode(on(0), null, valuesOf(first)));
    for (const one of later) await journal.save('symptomUpdate', {symptomId, at: on(one.number), ...valuesOf(one)});

    const all = [{...first, number: 0}, ...later].sort((one, other) => one.number - other.number);
    const firstWithMost = field => on(all.find(one => all.every(other => other[field] <= one[field])).number);
    const marked = all.findLast(({isNewOrWorse}) => isNewOrWorse);
    const period = countUpTo(from, from + 13);
    const wasThere = number => number <= all.at(-1).number && all.findLast(one => one.number <= number).intensity > 0;

    const range = {from: day(from), to: day(from + 13)};
    const [[trail], [ongoing]] = [await readWholeTrails(journal, range), await readOngoing(journal)];
    expect([trail.highest.at, trail.widest.at]).toEqual([firstWithMost('intensity'), firstWithMost('width')]);
    expect(affectedDays([trail], range)).toBe(period.filter(wasThere).length);
    for (const {last, latestMark} of [trail, ongoing]) {
      expect([last.at, latestMark?.at]).toEqual([on(all.at(-1).number), marked && on(marked.number)]);
    }
    expect(trail.observations.length).toBeLessThanOrEqual(all.filter(one => period.includes(one.number)).length + 7);
    expect(ongoing.observations.length).toBeLessThanOrEqual(3);
  });
  await fc.assert(property, {seed: 30, numRuns: 40});
});

test('the trail pages through every map, newest first, down to the start', async () => {
  async function seed({journal}) {
    const {id: symptomId} = await journal.save('symptom', episode(on(60)));
    for (const number of countUpTo(61, LIFE - 1)) {
      await journal.save('symptomUpdate', {symptomId, at: on(number), intensity: 2, note: `Day ${number}`});
    }
  }
  await openApp({seed});
  await press('ongoing.card');
  expect(textsOf('trail.observation')).toHaveLength(4);
  expect(textsOf('trail.highest')).toEqual(['Highest: 6 of 10 · 7 Nov 2026']);
  await press('trail.earlier', 'trail.earlier', 'trail.earlier');
  const shown = textsOf('trail.observation').map(text => /Day \d+|at the start/.exec(text)[0]);
  expect(shown.reverse()).toEqual(['at the start', ...countUpTo(61, LIFE - 1).map(number => `Day ${number}`)]);
});
