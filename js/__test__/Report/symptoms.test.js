import {screen} from '@testing-library/react-native';
import {addDays} from '../../utilities/days';
import {openApp, press, setNow} from '../support';
import {labelsIn} from '../support/drawings';
import {litIn} from '../support/figure';
import {lanes, openDoctorMode, openPeriod, openPreview, saveSymptom, saveUpdate, shown, withSample} from './support';

const LEFT_LEG = ['leftFoot', 'leftLowerLeg', 'leftThigh'];
const ONGOING = {durationMinutes: null};
const maps = () => screen.getAllByTestId('section.map').map(litIn);

beforeEach(() => setNow('2027-03-09T10:00:00+01:00'));

async function numbLeg({journal}) {
  const marked = {isNewOrWorse: true, toldDoctorOn: '2027-02-04', circumstances: ['noInfection']};
  const values = {type: 'numbness', regions: ['leftFoot'], intensity: 3, durationMinutes: 36000, ...marked};
  const symptom = await saveSymptom(journal, '2027-02-01', values);
  await saveUpdate(journal, symptom, '2027-02-03', {regions: ['leftLowerLeg', 'leftFoot'], intensity: 5});
  await saveUpdate(journal, symptom, '2027-02-05', {regions: LEFT_LEG, intensity: 7});
  await saveUpdate(journal, symptom, '2027-02-20', {regions: ['leftFoot'], intensity: 1});
}

test('a symptom that began in the period has its start, peak, end, mark, spread and what was said of fever', async () => {
  await openApp({seed: numbLeg});
  await openDoctorMode();
  expect(shown('doctorMode.overview')[0]).toContain(
    'Began in this period | Numbness · left foot | Marked new or worse: 1 Feb; doctor told on 4 Feb | Start: 1 Feb | ' +
      'Highest: 7 of 10 (5 Feb) | Latest: Ended (26 Feb) | Fever or infection: Neither (1 Feb) | Widest (5 Feb): left leg',
  );
  expect(labelsIn('doctorMode.overview').slice(0, 4)).toEqual(['Dec', 'Jan', 'Feb', 'Mar']);
  expect(labelsIn('chart.lane')).toEqual(['7', '1']);
});

test('one from before the period keeps its whole trail and both maps, but not its mark', async () => {
  await openApp({seed: numbLeg});
  await openPreview('report.range.4w');
  expect(shown('report.preview')[0]).toContain('10 Feb 2027 – 9 Mar 2027');
  expect(shown('report.preview')[0]).not.toMatch(/new or worse/i);
  expect(shown('section.overview')[0]).toContain(
    'Ongoing from before | Numbness · left foot | Start: 1 Feb | Highest: 7 of 10 (5 Feb)\nthis period: 1 (20 Feb)',
  );
  expect(shown('section.entry')[0]).toContain(
    'Widest\n5 Feb | Latest\n20 Feb | 1 Feb | 3 of 10 | left foot | 3 Feb | 5 of 10 | left lower leg, left foot | ' +
      '5 Feb | 7 of 10 | left leg | 20 Feb | 1 of 10 | left foot',
  );
  expect(maps()).toEqual([LEFT_LEG, ['leftFoot']]);
  expect(labelsIn('section.entry')).toEqual(['10', '5', '0', '1 Feb', '8 Feb', '15 Feb', '22 Feb']);
});

test('at the July visit of the first year, January’s symptoms are ongoing from before, as they last were', async () => {
  await openApp(withSample('firstYear'));
  await openDoctorMode();
  const [overview] = shown('doctorMode.overview');
  expect(overview).toContain('Began in this period | No symptom that lasted a day or more. | Ongoing from before');
  expect(overview).not.toMatch(/new or worse|chest/i);
  expect(shown('section.row').slice(0, 3)).toEqual([
    expect.stringMatching(/^Blurred vision · right eye \| Start: 9 Jan \| Highest: 6 of 10 \(9 Jan\)/),
    expect.stringMatching(/^Pain · right eye.*Latest: 2 of 10 \(15 Feb\)\nnot updated since 15 Feb/s),
    expect.stringMatching(/^Numbness · both feet.*Highest: 7 of 10 \(18 Jan\).*Latest: 2 of 10 \(12 Jul\)/s),
  ]);
  expect(lanes().slice(4)).toEqual([
    'Steroid course: 19–23 Jan (Methylprednisolone)',
    expect.stringMatching(/^Medication changed: 24 Jan \(Prednisolone\).*2 Mar \(Ofatumumab\)$/),
    expect.stringMatching(/^Ofatumumab: 15 Feb \(taken\).*15 May \(missed\), 15 Jun \(taken\)/),
    'MRI: 21 Jan',
    'Visits: 19 Jan, 20 Jul',
  ]);
});

test('rated 1, 6 and 1, the 6 is told with its date', async () => {
  async function seed({journal}) {
    const symptom = await saveSymptom(journal, '2027-03-01', {...ONGOING, intensity: 1});
    await saveUpdate(journal, symptom, '2027-03-04', {intensity: 6});
    await saveUpdate(journal, symptom, '2027-03-08', {intensity: 1});
  }
  await openApp({seed});
  await openDoctorMode();
  expect(shown('section.row')).toEqual([
    'Pain | Start: 1 Mar | Highest: 6 of 10 (4 Mar) | Latest: 1 of 10 (8 Mar) | Fever or infection: Not recorded',
  ]);
});

test('a start in "2007" stays a year, its band is not shaded before its first rating, and a wrong clock is left out', async () => {
  async function seed({journal}) {
    const ratedAt = '2027-03-01T08:00:00+01:00';
    const symptom = await saveSymptom(journal, '2007-01-01', {
      ...ONGOING,
      startPrecision: 'year',
      ratedAt,
      createdAt: ratedAt,
    });
    await saveUpdate(journal, symptom, '2030-01-01', {intensity: 9, isNewOrWorse: true});
  }
  await openApp({seed});
  await openDoctorMode();
  expect(shown('section.row')).toEqual(['Pain | Start: 2007 | Highest: 4 of 10 (1 Mar) | Latest: 4 of 10 (1 Mar)']);
  expect(shown('doctorMode.overview')[0]).toContain('own rating | not rated | not updated');
  expect(shown('doctorMode.screen')[0]).not.toMatch(/Jan 2007|2030/);
});

test('a start in "February" is put on neither side of 10 February, unless it was entered before that day', async () => {
  async function seed({journal}) {
    for (const [type, day] of [
      ['tremor', '05'],
      ['pain', '25'],
    ]) {
      const ratedAt = `2027-02-${day}T08:00:00+01:00`;
      await saveSymptom(journal, '2027-02-01', {
        ...ONGOING,
        type,
        startPrecision: 'month',
        ratedAt,
        createdAt: ratedAt,
      });
    }
  }
  await openApp({seed});
  await openPreview('report.range.4w');
  expect(shown('section.overview')[0]).toMatch(
    /Began in or before this period \| Pain.*Ongoing from before \| Tremor/s,
  );
  expect(shown('section.overview')[0]).not.toContain('No symptom');
});

test('a report for a past period ends with that period’s last rating', async () => {
  async function seed({journal}) {
    const symptom = await saveSymptom(journal, '2027-01-05', ONGOING);
    await saveUpdate(journal, symptom, '2027-01-20', {intensity: 3});
    await saveUpdate(journal, symptom, '2027-03-01', {intensity: 2, isNewOrWorse: true});
  }
  await openApp({seed});
  await openPeriod('2027-01-01', '2027-01-31');
  expect(shown('section.row')[0]).toContain('Latest: 3 of 10 (20 Jan)');
  expect(shown('report.preview')[0]).not.toMatch(/1 Mar|new or worse/);
});

test('short symptoms are counted by type, however it was typed, and a marked one comes first', async () => {
  async function seed({journal}) {
    for (const [index, type] of ['heavy legs', 'HEAVY LEGS', 'heavy  legs', ...Array(3).fill('Heavy legs')].entries()) {
      const regions = [index < 2 ? 'leftThigh' : 'rightThigh'];
      const values = {type, regions, intensity: index + 1, durationMinutes: 10 * (index + 1), circumstances: ['heat']};
      await saveSymptom(journal, addDays('2027-03-01', Math.min(index, 4)), values);
    }
    await saveSymptom(journal, '2027-01-05', {type: 'spasticity', isNewOrWorse: true});
    await saveSymptom(journal, '2027-02-05', {type: 'fall', intensity: 0, durationMinutes: 0});
  }
  await openApp({seed});
  await openPreview();
  expect(shown('section.entry')).toEqual([
    'Spasticity · 1 entry | 5 Jan, 08:00 to 08:30 (30 min) | 4 of 10 | marked new or worse',
    'Fall · 1 entry | 5 Feb, 08:00 | not hurt',
    'Heavy legs · 6 entries | On 5 days · intensity 1 to 6, average 3.5 · each lasting 10 min to 1 h\n' +
      'Right thigh (4); left thigh (2)\nCircumstances: Heat (6) | All places',
  ]);
});

test('months of ratings become monthly averages with their counts, and only the turns are listed', async () => {
  async function seed({journal}) {
    const symptom = await saveSymptom(journal, '2027-01-12', ONGOING);
    for (let after = 1; after <= 50; after++) {
      const values = {intensity: after === 29 ? 8 : 4, isNewOrWorse: after === 29};
      await saveUpdate(journal, symptom, addDays('2027-01-12', after), values);
    }
  }
  await openApp({seed});
  await openPreview();
  expect(shown('section.entry')[0]).toContain(
    '12 Jan | 4 of 10 | 10 Feb | 8 of 10 | marked new or worse | 11 Feb | 4 of 10 | 3 Mar | 4 of 10 | Jan',
  );
  expect(shown('chart.averages')).toEqual(['Jan | 4.0 | n = 20 | Feb | 4.1 | n = 28 | Mar | 4.0 | n = 3']);
});

test('fever and infection are gathered from symptoms and check-ins, and History has the same picture in words', async () => {
  async function seed({journal}) {
    await saveSymptom(journal, '2027-03-01', {...ONGOING, circumstances: ['infection']});
    await journal.save('checkIn', {date: '2027-03-02', fatigue: 7, circumstances: ['infection']});
    await journal.save('checkIn', {date: '2027-03-03', fatigue: 8, circumstances: ['infection', 'fever']});
    await journal.save('checkIn', {date: '2027-03-06', fatigue: 4, circumstances: ['noInfection']});
  }
  await openApp({seed});
  await openDoctorMode();
  expect(shown('section.fact').at(-1)).toBe('Fever or infection in this period | Infection (1–2 Mar)\nBoth (3 Mar)');
  const described = lanes();
  expect(described).toEqual([expect.stringMatching(/^Pain.*Infection \(1 Mar\)$/), 'Fever or infection: 1–3 Mar']);

  await press('screen.back', 'more.history', 'history.overview.values');
  expect(lanes()).toEqual(described);
  expect(shown('history.overview')[0]).toContain(described.join('\n'));
});

test("a symptom's line tells what the check-in said of fever on the day it began and on those it was rated", async () => {
  async function seed({journal}) {
    const symptom = await saveSymptom(journal, '2027-03-01', {...ONGOING, ratedAt: '2027-03-03T08:00:00+01:00'});
    await saveUpdate(journal, symptom, '2027-03-06', {intensity: 2});
    await journal.save('checkIn', {date: '2027-02-10', fatigue: 7, circumstances: ['infection']});
    await journal.save('checkIn', {date: '2027-03-01', fatigue: 8, circumstances: ['fever']});
    await journal.save('checkIn', {date: '2027-03-06', fatigue: 4, circumstances: ['noInfection']});
  }
  await openApp({seed});
  await openDoctorMode();
  expect(shown('section.row')[0]).toMatch(/Fever or infection: Fever \(1 Mar\)\nNeither \(6 Mar\)$/);
});

test('of 400 symptoms left ongoing, each is listed or counted, and the marked and the followed one are listed', async () => {
  async function seed({journal}) {
    await saveSymptom(journal, '2027-01-02', {...ONGOING, type: 'weakness', isNewOrWorse: true});
    const followed = await saveSymptom(journal, '2020-01-02', {...ONGOING, type: 'tremor'});
    await saveUpdate(journal, followed, '2027-03-08', {intensity: 2});
    for (let index = 0; index < 398; index++) {
      await saveSymptom(journal, addDays('2027-02-15', -index), {...ONGOING, type: `Kind ${index % 20}`});
    }
  }
  await openApp({seed});
  await openDoctorMode();
  const rows = shown('section.row');
  expect(rows).toHaveLength(15);
  expect(rows).toEqual(expect.arrayContaining([expect.stringMatching(/^Weakness/), expect.stringMatching(/^Tremor/)]));
  const counts = rows.map(row => Number(/(\d+) entries/.exec(row)?.[1] ?? 1));
  const [, rest] = /(\d+) more entries: Kind/.exec(shown('doctorMode.overview')[0]);
  expect(counts.reduce((total, count) => total + count, Number(rest))).toBe(400);
  expect(shown('section.entry')).toHaveLength(8);
});
