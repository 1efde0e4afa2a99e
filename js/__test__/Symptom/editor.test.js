import {screen} from '@testing-library/react-native';
import {DETAILS, REGION_GROUPS, REGIONS} from '../../codes/regions';
import {openApp, press, relaunch, setNow, setTimeZone, textsOf, type} from '../support';
import {litOnMap} from '../support/figure';

const BEGIN = ['today.logSymptom', 'symptom.type.pain', 'symptom.intensity.4'];
const only = async journal => (await journal.list('symptom'))[0];

test('a right hand is lit on the side labelled "Your right", in both views', async () => {
  await openApp();
  await press(...BEGIN, 'symptom.region.rightHand', 'symptom.save', 'timeline.row', 'trail.correct');
  for (const [view, side] of [
    ['front', 0],
    ['back', 1],
  ]) {
    await press(`symptom.view.${view}`);
    expect(litOnMap()).toEqual(['rightHand']);
    expect(textsOf(`bodyMap.side.${side}`)).toEqual(['Your right']);
    const {left} = Object.assign({}, ...[screen.getByTestId('symptom.region.rightHand').props.style].flat());
    expect(left > 132).toBe(side === 1);
  }
});

test('every region and group can be chosen on the map, and in the list', async () => {
  await openApp();
  const offered = () =>
    screen.getAllByTestId(/^symptom\.(region|group)\./).map(({props}) => props.testID.split('.')[2]);
  const all = new Set([...REGIONS, ...Object.keys(REGION_GROUPS)]);
  await press('today.logSymptom', 'symptom.morePlaces');
  const front = offered();
  for (const region of Object.keys(DETAILS)) {
    await press(`symptom.region.${region}`);
    front.push(...offered());
  }
  await press('symptom.clear');
  await press('symptom.region.spine');
  expect(screen.getByTestId('symptom.view.back')).toBeChecked();
  expect(litOnMap()).toEqual(['spine']);
  expect(new Set([...front, ...offered()])).toEqual(all);
  await press('symptom.view.list');
  expect(new Set(offered())).toEqual(all);
});

test('an intensity that is not a whole number from 0 to 10 is blocked and kept as typed', async () => {
  const {journal} = await openApp();
  await press('today.logSymptom', 'symptom.type.pain');
  for (const typed of ['11', '-1', '7,5', '', 'seven']) {
    await type('symptom.intensity.input', typed);
    await press('symptom.save');
    expect(textsOf('symptom.intensity.problem')).toEqual(['Enter a whole number from 0 to 10.']);
    expect(screen.getByTestId('symptom.intensity.input')).toHaveDisplayValue(typed);
  }
  await type('symptom.intensity.input', ' 0 ');
  await press('symptom.save');
  expect(await journal.list('symptom')).toMatchObject([{intensity: 0, regions: [], durationMinutes: null}]);
});

test('with the start left at now, a duration counts backwards', async () => {
  setNow('2027-01-06T14:00:00+01:00');
  const {journal} = await openApp();
  await press(...BEGIN, 'symptom.region.leftFoot', 'symptom.duration.30');
  expect(textsOf('symptom.summary')).toEqual(['Pain · left foot · 4 of 10 · 13:30 to 14:00 (30 min)']);
  await press('symptom.save');
  expect(await only(journal)).toMatchObject({startedAt: '2027-01-06T13:30:00+01:00', durationMinutes: 30});
});

test.each([
  ['2027-03-27', '2027-03-28', 480],
  ['2027-10-30', '2027-10-31', 600],
])('22:00 on %s to 07:00 on %s lasts %i minutes', async (firstDay, lastDay, minutes) => {
  setNow(`${lastDay}T12:00:00Z`);
  const {journal} = await openApp();
  await press(...BEGIN, 'symptom.start.yesterday', 'symptom.start.at.22:00', 'symptom.duration.until');
  await type('symptom.end.clock', '07:00');
  await press('symptom.save');
  expect(await only(journal)).toMatchObject({durationMinutes: minutes, startedAt: expect.stringContaining(firstDay)});
  expect(textsOf('timeline.row')[0]).toMatch(/22:00 to \d+ \w+, 07:00/);
});

test('a typed length takes a decimal comma, and nothing starts or ends in the future', async () => {
  const {journal} = await openApp();
  await press(...BEGIN, 'symptom.start.other');
  await type('symptom.start.clock', '10:01');
  await press('symptom.save');
  expect(textsOf('symptom.start.problem')[0]).toContain('in the future');

  await type('symptom.start.clock', '08:00');
  await press('symptom.duration.amount');
  for (const [typed, message] of [
    ['', 'from one minute'],
    ['x', 'Enter a number'],
    ['1,500', '1500 or 1.5'],
    ['3', 'in the future'],
  ]) {
    await type('symptom.duration.input', typed);
    await press('symptom.save');
    expect(textsOf('symptom.duration.problem')[0]).toContain(message);
  }
  await type('symptom.duration.input', ' 1,5 ');
  await press('symptom.save');
  expect(await only(journal)).toMatchObject({durationMinutes: 90, endedAt: '2027-01-06T09:30:00+01:00'});
});

test('an entry from New York keeps its wall-clock time in Berlin, also when it is edited', async () => {
  setTimeZone('America/New_York');
  setNow('2027-06-16T00:00:00-04:00');
  const app = await openApp();
  await press(...BEGIN, 'symptom.duration.30', 'symptom.save');
  const {startedAt, endedAt} = await only(app.journal);

  setTimeZone('Europe/Berlin');
  setNow('2027-06-20T12:00:00Z');
  await relaunch(app);
  await press('tab.timeline', 'timeline.row', 'symptom.intensity.5', 'symptom.save');
  expect(textsOf('timeline.day')).toEqual(['Tuesday 15 June']);
  expect(textsOf('timeline.row')[0]).toContain('5 of 10 · 23:30 to');
  expect(await only(app.journal)).toMatchObject({startedAt, endedAt});
});

test('own words come back as a tile, and words that name a listed type are that type', async () => {
  const {journal} = await openApp();
  for (const typed of ['Burning feet', ' burning  FEET', 'NUMBNESS ']) {
    await press('tab.today', 'today.logSymptom', 'symptom.type.own', 'symptom.intensity.2');
    await type('symptom.type.input', typed);
    await press('symptom.save');
  }
  expect((await journal.list('symptom')).map(symptom => symptom.type).sort()).toEqual([
    'Burning feet',
    'Burning feet',
    'numbness',
  ]);
  await press('tab.today', 'today.logSymptom');
  expect(textsOf('symptom.type.earlier')).toEqual(['Burning feet']);
});

test('"new or worse" advises at once, does not block Save, and stays on the entry; a high rating alone does not', async () => {
  await openApp();
  await press(...BEGIN, 'symptom.intensity.10');
  expect(screen.queryByTestId('symptom.advice')).toBeNull();
  await press('symptom.newOrWorse');
  expect(textsOf('symptom.advice')[0]).toContain('contact a doctor');
  await press('symptom.save');
  expect(textsOf('timeline.row')[0]).toContain('contact a doctor');
});

test('a full disk says "Not saved" and keeps the input, and a retry writes one record', async () => {
  const {journal, device} = await openApp();
  await press(...BEGIN);
  device.storage.beforeStatement = sql => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
  await press('symptom.save');
  expect(textsOf('message.text')[0]).toContain('Not saved');
  expect(screen.getByTestId('symptom.intensity.4')).toBeChecked();

  device.storage.beforeStatement = () => {};
  await press('symptom.save');
  expect(await journal.count('symptom')).toBe(1);
});

test('a half-written symptom survives a closed app with the time at which it was begun', async () => {
  const app = await openApp();
  await press(...BEGIN, 'symptom.region.head');
  await type('symptom.note', 'After the stairs');

  setNow('2027-01-07T09:00:00+01:00');
  await relaunch(app);
  expect(textsOf('today.logSymptom')).toEqual(['Finish your entry']);
  await press('today.logSymptom');
  expect(screen.getByTestId('symptom.start.yesterday')).toBeChecked();
  await press('symptom.save', 'tab.today');
  expect(await only(app.journal)).toMatchObject({
    startedAt: '2027-01-06T10:00:00+01:00',
    regions: ['head'],
    note: 'After the stairs',
  });
  expect(textsOf('today.logSymptom')).toEqual(['Log symptom']);
});

test('own words that are empty or too long get a message at their field', async () => {
  await openApp();
  await press(...BEGIN, 'symptom.type.own', 'symptom.save');
  expect(textsOf('symptom.type.problem')).toEqual(['Please fill this in.']);
  await type('symptom.type.input', 'x'.repeat(121));
  expect(textsOf('symptom.type.problem')[0]).toContain('120 characters');
});

test('in a draft from yesterday, a duration counts from the start that is shown', async () => {
  const app = await openApp();
  await press(...BEGIN);
  setNow('2027-01-07T09:00:00+01:00');
  await relaunch(app);
  await press('today.logSymptom', 'symptom.duration.120');
  expect(textsOf('symptom.times')).toEqual(['6 Jan, 10:00 to 12:00 (2 h)']);
});
