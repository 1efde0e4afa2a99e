import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {figureShapes, viewsFor} from '../../codes/figure';
import {inBodyOrder, NAMED_GROUPS, REGIONS, spokenRegions} from '../../codes/regions';
import {regionsInWords} from '../../journal/symptoms/wording';
import {newDevice, openApp, press, startServices, textsOf, type} from '../support';
import {litIn, litOnMap} from '../support/figure';
import {at, episode, only, withSymptoms} from './support';

const placesOf = codes => inBodyOrder(codes.flatMap(code => NAMED_GROUPS[code] ?? code));
const wordingIn = async locale => (await startServices(newDevice({locales: [locale]}))).language.wording();

test('a detail is stored in place of its region, lights only itself, and counts under that region', async () => {
  const {journal} = await openApp();
  await press('today.logSymptom');
  expect(screen.queryByTestId('symptom.region.leftThumb')).toBeNull();
  await press('symptom.region.leftHand', 'symptom.region.leftThumb');
  expect(litOnMap()).toEqual(['leftThumb']);
  await press(
    'symptom.region.leftFoot',
    'symptom.region.leftFoot',
    'symptom.region.leftHand',
    'symptom.region.leftPalm',
  );
  expect(litOnMap()).toEqual(['leftPalm', 'leftThumb']);
  await press('symptom.region.leftHand');
  expect(litOnMap()).toEqual(['leftHand']);
  await press('symptom.region.leftPalm', 'symptom.likely.tingling', 'quick.intensity.2');
  expect(await only(journal)).toMatchObject({regions: ['leftPalm']});

  await type('timeline.search', 'left hand');
  expect(litIn(screen.getByTestId('timeline.row'))).toEqual(['leftPalm']);
  await press('tab.more', 'more.history');
  expect(textsOf('history.regionRow')).toEqual([expect.stringMatching(/^Left hand.*1 of 28 days/)]);
});

test('in History, a leg that is shaded for the whole body leads to that entry', async () => {
  await openApp(withSymptoms(episode(at('01-04'), 60, {type: 'weakness', regions: ['wholeBody']})));
  await press('tab.more', 'more.history', 'history.region.leftThigh');
  expect(textsOf('history.entry')).toEqual([expect.stringContaining('Weakness')]);
});

test.each([
  [['leftFoot', 'rightFoot'], 'both feet', 'beide Füße'],
  [['chestDown'], 'from the chest down', 'von der Brust abwärts'],
  [['leftLeg', 'rightFoot'], 'left leg, right foot', 'linkes Bein, rechter Fuß'],
  [['leftSide', 'waistDown'], 'left side, from the waist down', 'linke Körperhälfte, von der Taille abwärts'],
  [['leftSide', 'rightLeg'], 'left side, right leg', 'linke Körperhälfte, rechtes Bein'],
  [['leftArm', 'rightArm', 'leftEye', 'rightEye'], 'both eyes, both arms', 'beide Augen, beide Arme'],
  [
    ['rightRingFinger', 'rightLittleFinger'],
    'right ring finger and little finger',
    'Ringfinger und kleiner Finger rechts',
  ],
  [['leftToes', 'rightToes'], 'toes of both feet', 'Zehen beider Füße'],
])('%s is "%s"', async (codes, ...expected) => {
  const wordings = [await wordingIn('en-GB'), await wordingIn('de-DE')];
  expect(wordings.map(wording => regionsInWords(placesOf(codes), wording).replaceAll('\u00ad', ''))).toEqual(expected);
});

test('the words for any places name just those places, and the figure draws each', async () => {
  const wording = await wordingIn('en-GB');
  const codes = fc.array(fc.constantFrom(...REGIONS, ...Object.keys(NAMED_GROUPS)), {maxLength: 6});
  const property = fc.property(codes.map(placesOf), regions => {
    expect(placesOf(spokenRegions(regions))).toEqual(regions);
    expect(regionsInWords(regions, wording)).not.toMatch(/\w\.\w/);
    const drawn = viewsFor(regions).flatMap(view => figureShapes(view).regions.map(({code}) => code));
    expect([...drawn, 'wholeBody']).toEqual(expect.arrayContaining(regions));
  });
  fc.assert(property, {seed: 13, numRuns: 400});
});
