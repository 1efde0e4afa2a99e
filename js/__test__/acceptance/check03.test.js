import {screen} from '@testing-library/react-native';
import {openApp, press, textsOf, type} from '../support';
import {litIn, litOnMap} from '../support/figure';

test('acceptance check 3: intensity 11 is blocked, and at 7 both regions are saved and lit', async () => {
  const {journal} = await openApp();
  await press('today.logSymptom', 'symptom.group.leftLeg', 'symptom.region.rightHand', 'symptom.type.tingling');
  await type('symptom.intensity.input', '11');
  await press('symptom.save');
  expect(textsOf('symptom.intensity.problem')).toEqual(['Enter a whole number from 0 to 10.']);
  expect(await journal.count('symptom')).toBe(0);

  await type('symptom.intensity.input', '7');
  await press('symptom.save');
  const regions = ['leftFoot', 'leftLowerLeg', 'leftThigh', 'rightHand'];
  expect(textsOf('timeline.row')).toEqual(['Tingling | Right hand, left leg\n7 of 10 · ongoing since 10:00']);
  expect(litIn(screen.getByTestId('timeline.row'))).toEqual(regions);
  await press('timeline.row', 'trail.correct');
  expect(litOnMap()).toEqual(regions);
});
