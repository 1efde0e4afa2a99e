import {screen} from '@testing-library/react-native';
import {SYMPTOM_TYPES} from '../../codes/symptomTypes';
import {openApp, press, setNow, textsOf, type} from '../support';
import {at, episode, only, withSymptoms} from './support';

const codesOf = pattern => screen.queryAllByTestId(pattern).map(({props}) => props.testID.split('.')[2]);
const likely = () => codesOf(/^symptom\.likely\./);

test('the pinned types follow the place, and give way to Save once a type is chosen', async () => {
  await openApp();
  await press('today.logSymptom');
  expect(likely()).toEqual(['fatigue', 'dizziness', 'fall']);
  await press('symptom.region.rightEye');
  expect(likely()).toEqual(['blurredVision', 'doubleVision', 'pain']);
  await press('symptom.clear', 'symptom.region.leftHand', 'symptom.region.leftThumb');
  expect(likely()).toEqual(['numbness', 'tingling', 'weakness']);
  expect(screen.queryByTestId('symptom.save')).toBeNull();
  await press('symptom.type.pain');
  expect(likely()).toEqual([]);
  expect(screen.getByTestId('symptom.save')).toBeOnTheScreen();
});

test('what the user logs at a place comes first there, and only there', async () => {
  await openApp(withSymptoms(episode(at('01-02'), 5, {type: 'tremor', regions: ['rightThumb']})));
  await press('today.logSymptom', 'symptom.region.leftHand');
  expect(likely()).toEqual(['numbness', 'tingling', 'weakness']);
  await press('symptom.region.rightHand');
  expect(likely()).toEqual(['tremor', 'numbness', 'tingling']);
});

test('the fourth tap saves, with the time of that tap, and can be undone', async () => {
  const {journal} = await openApp();
  await press('today.logSymptom', 'symptom.region.leftFoot', 'symptom.likely.numbness');
  expect(textsOf('quick.placesInWords')).toEqual(['Left foot']);
  setNow(at('01-06', '11:30'));
  await press('quick.intensity.3');
  expect(await only(journal)).toMatchObject({
    type: 'numbness',
    regions: ['leftFoot'],
    intensity: 3,
    startedAt: at('01-06', '11:30'),
    durationMinutes: null,
    ratedAt: null,
  });
  await press('message.undo', 'tab.today');
  expect(await journal.count('symptom')).toBe(0);
  expect(textsOf('today.logSymptom')).toEqual(['Log symptom']);
});

test('every listed type and earlier own word is one tap further', async () => {
  const {journal} = await openApp(withSymptoms(episode(at('01-02'), 5, {type: 'Burning'})));
  await press('today.logSymptom', 'symptom.otherTypes');
  expect(codesOf(/^quick\.type\./)).toEqual([...SYMPTOM_TYPES, 'own', 'earlier']);
  await press('quick.type.earlier', 'quick.duration.30', 'quick.intensity.2');
  expect((await journal.list('symptom'))[1]).toMatchObject({type: 'Burning', startedAt: at('01-06', '09:30')});
});

test('closing the sheet changes nothing, and the way on to the full form keeps every choice', async () => {
  const {journal} = await openApp();
  await press('today.logSymptom', 'symptom.region.spine', 'symptom.likely.pain', 'quick.duration.5', 'sheet.close');
  await press('symptom.likely.electricFeeling');
  expect(screen.getByTestId('quick.duration.ongoing')).toBeChecked();
  await press('quick.duration.0', 'quick.times.20', 'quick.newOrWorse', 'quick.fullForm');
  for (const id of ['region.spine', 'type.electricFeeling', 'duration.0', 'occurrences.20', 'newOrWorse']) {
    expect(screen.getByTestId(`symptom.${id}`)).toBeChecked();
  }
  await press('symptom.occurrences.more', 'symptom.intensity.4');
  expect(textsOf('symptom.summary')).toEqual(['Electric feeling · spine · 4 of 10 · 10:00 (seconds, 21 times)']);
  await press('symptom.save');
  expect(await only(journal)).toMatchObject({durationMinutes: 0, occurrences: 21, isNewOrWorse: true});
});

test('a count that is no whole number is blocked, and one that is out of sight is not saved', async () => {
  const {journal} = await openApp();
  await press('today.logSymptom', 'symptom.type.pain', 'symptom.intensity.4', 'symptom.duration.0');
  await type('symptom.occurrences.input', '2,5');
  await press('symptom.save');
  expect(textsOf('symptom.occurrences.problem')).toEqual(['Enter a whole number from 1 to 999.']);
  await press('symptom.duration.ongoing', 'symptom.save');
  expect(await only(journal)).toMatchObject({occurrences: null});
});

test('a fall is over at once and asks how badly hurt, and another type is ongoing again', async () => {
  await openApp();
  await press('today.logSymptom', 'symptom.likely.fall');
  expect(textsOf('quick.sheet')[0]).toMatch(/How badly hurt\?.*0 = not hurt/);
  await press('quick.fullForm', 'symptom.intensity.0');
  expect(textsOf('symptom.summary')).toEqual(['Fall · not hurt · 10:00']);
  await press('symptom.type.pain');
  expect(textsOf('symptom.summary')).toEqual(['Pain · 0 of 10 · ongoing since 10:00']);
});

test('a quick save that fails says so on the sheet, and a second try writes one record', async () => {
  const {journal, device} = await openApp();
  await press('today.logSymptom', 'symptom.likely.fatigue');
  device.storage.beforeStatement = sql => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  };
  await press('quick.intensity.6');
  expect(textsOf('quick.sheet')[0]).toContain('Not saved');
  device.storage.beforeStatement = () => {};
  await press('quick.intensity.7');
  expect(await only(journal)).toMatchObject({type: 'fatigue', intensity: 7});
});

test('a problem further down the form closes the sheet, and is shown at its field', async () => {
  const {journal} = await openApp();
  await press('today.logSymptom', 'symptom.start.other');
  await type('symptom.start.day', '2027-01-09');
  await press('symptom.likely.fatigue', 'quick.intensity.6');
  expect(textsOf('symptom.start.problem')[0]).toContain('in the future');
  expect(screen.getByTestId('symptom.intensity.6')).toBeChecked();
  expect(await journal.count('symptom')).toBe(0);
});

test.each([
  ['ongoing', at('01-06', '10:00')],
  [30, at('01-06', '09:30')],
])(
  'after one that is %s, "add another here" keeps the place and the start, and nothing else',
  async (length, startedAt) => {
    const {journal} = await openApp();
    await press('today.logSymptom', 'symptom.region.rightEye', 'symptom.type.blurredVision', 'symptom.intensity.6');
    await press(`symptom.duration.${length}`, 'symptom.newOrWorse', 'symptom.saveAndAdd');
    setNow(at('01-06', '10:04'));
    await press('symptom.likely.pain', 'quick.intensity.4');
    expect(await journal.list('symptom')).toMatchObject([
      {type: 'blurredVision', regions: ['rightEye'], startedAt},
      {type: 'pain', regions: ['rightEye'], startedAt, intensity: 4, isNewOrWorse: false, durationMinutes: null},
    ]);
  },
);
