import {screen} from '@testing-library/react-native';
import {addDays} from '../../utilities/days';
import {openApp, press, setNow} from '../support';
import {litIn} from '../support/figure';
import {openPreview, readable, saveSymptom, saveUpdate, shown} from './support';

const LEFT_LEG = ['leftThigh', 'leftLowerLeg', 'leftFoot'];
const headlines = () => shown('section.entry').map(entry => entry.split(' | ')[0]);

beforeEach(() => setNow('2027-03-09T10:00:00+01:00'));

async function numbLeg({journal}) {
  const values = {type: 'numbness', regions: ['leftFoot'], intensity: 3, durationMinutes: 36000, isNewOrWorse: true};
  const symptom = await saveSymptom(journal, '2027-02-01', values);
  await saveUpdate(journal, symptom, '2027-02-03', {regions: ['leftLowerLeg', 'leftFoot'], intensity: 5});
  await saveUpdate(journal, symptom, '2027-02-05', {regions: LEFT_LEG, intensity: 7, note: 'Need the handrail'});
  await saveUpdate(journal, symptom, '2027-02-20', {regions: ['leftFoot'], intensity: 1});
}

test('a symptom that began before the range is one entry, with its whole course and its map', async () => {
  const {device} = await openApp({seed: numbLeg});
  await openPreview('report.range.4w');
  const headline = 'Numbness · left foot, later left leg · 1–26 Feb · first 3, highest 7, last 1';
  expect(shown('report.preview')[0]).toContain('10 Feb 2027 – 9 Mar 2027');
  expect(shown('section.entry')).toEqual([
    `${headline} | Marked new or worse on 1 Feb | Lasted 25 days | 1 Feb | 3 of 10 | left foot | ` +
      '5 Feb | 7 of 10 | left leg | Need the handrail | 20 Feb | 1 of 10 | left foot',
  ]);
  expect(litIn(screen.getByTestId('section.marked'))).toEqual([...LEFT_LEG].sort());

  await press('report.share');
  expect(readable(device.printer.jobs[0].html)).toContain(`R L ${headline}`);
});

test('marked symptoms come first, then ongoing ones, finished ones and counted episodes', async () => {
  async function seed({journal}) {
    for (const [day, intensity, regions, durationMinutes] of [
      ['2027-03-01', 3, ['leftLowerLeg'], 15],
      ['2027-03-01', 4, ['rightLowerLeg'], 30],
      ['2027-03-04', 6, ['rightLowerLeg'], 60],
    ]) {
      await saveSymptom(journal, day, {
        type: 'spasticity',
        intensity,
        regions,
        durationMinutes,
        circumstances: ['heat'],
      });
    }
    await saveSymptom(journal, '2027-03-07', {intensity: 0});
    await saveSymptom(journal, '2027-02-10', {type: 'bladder', regions: ['bladder'], durationMinutes: null});
    const hand = {type: 'tingling', regions: ['rightHand'], intensity: 2, durationMinutes: null};
    const tingling = await saveSymptom(journal, '2027-02-20', hand);
    await saveUpdate(journal, tingling, '2027-03-02', {regions: ['rightHand', 'rightForearm'], intensity: 4});
    await saveSymptom(journal, '2027-01-05', {type: 'spasticity', isNewOrWorse: true});
  }
  await openApp({seed});
  await openPreview();
  expect(headlines()).toEqual([
    'Spasticity · 5 Jan, 08:00 to 08:30 (30 min) · 4 of 10',
    'Tingling · right hand, later also right forearm · ongoing since 20 Feb · first 2, highest 4, last 4',
    'Bladder · ongoing since 10 Feb · 4 of 10',
    'Pain · 7 Mar, 08:00 to 08:30 (30 min) · 0 of 10',
    'Spasticity · right lower leg (2); left lower leg (1) · 3 episodes on 2 days · intensity 3 to 6, average 4.3',
  ]);
  const entries = shown('section.entry');
  expect(entries[1]).toContain('Last updated 2 Mar');
  expect(entries[2]).toContain('Not updated since 10 Feb');
  expect(entries[4]).toContain('Each 15 min to 1 h · 1–4 Mar\nCircumstances: Heat (3)');
});

test('a mark on an update puts its symptom first, and weeks of "the same" are not listed', async () => {
  async function seed({journal}) {
    const symptom = await saveSymptom(journal, '2027-02-01', {durationMinutes: null});
    for (let after = 1; after <= 20; after++) {
      const values = {intensity: after === 9 ? 8 : 4, isNewOrWorse: after === 9};
      await saveUpdate(journal, symptom, addDays('2027-02-01', after), values);
    }
  }
  await openApp({seed});
  await openPreview();
  expect(shown('section.marked')[0]).toContain(
    'Marked new or worse on 10 Feb | Last updated 21 Feb | 1 Feb | 4 of 10 | 10 Feb | 8 of 10 | 21 Feb | 4 of 10',
  );
});

test("episodes in the user's own words are counted together however they were typed, with their last notes", async () => {
  async function seed({journal}) {
    for (const [index, type] of ['heavy legs', 'HEAVY LEGS', 'heavy  legs', 'Heavy legs'].entries()) {
      await saveSymptom(journal, addDays('2027-03-01', index), {type, note: `Note ${index + 1}`});
    }
  }
  await openApp({seed});
  await openPreview();
  expect(headlines()).toEqual(['Heavy legs · 4 episodes on 4 days · intensity 4, average 4.0']);
  expect(shown('section.entry')[0]).toMatch(/The last 3 of 4 notes follow.*Note 2.*Note 3.*Note 4$/);
});
