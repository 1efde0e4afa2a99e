import {fireEvent, screen} from '@testing-library/react-native';
import {openApp, press, settle, textsOf, type} from '../support';

let clock = 0;
async function touch(testID, afterMs, pageX = 100) {
  await fireEvent.press((await screen.findAllByTestId(testID))[0], {
    nativeEvent: {pageX, pageY: 300, timestamp: (clock += afterMs)},
  });
  await settle();
}

test.each([80, 250, 400])(
  'a second touch after %i ms undoes nothing, saves nothing and confirms nothing',
  async gap => {
    const {journal} = await openApp();
    await press('today.logSymptom', 'symptom.type.pain', 'symptom.intensity.3');
    await touch('symptom.region.leftHand', 1000);
    await touch('symptom.region.leftHand', gap, 140);
    expect(screen.getByTestId('symptom.region.leftHand')).toBeChecked();

    await touch('symptom.save', 1000);
    await touch('tab.today', gap);
    expect(textsOf('timeline.row')).toHaveLength(1);

    await press('timeline.row');
    await touch('symptom.delete', 1000);
    await touch('confirm.delete', gap, 110);
    await touch('sheet-backdrop', gap);
    expect(await journal.count('symptom')).toBe(1);
    await touch('confirm.delete', 600);
    expect(await journal.count('symptom')).toBe(0);
  },
);

test('a quick touch somewhere else counts, and so does every touch on a stepper', async () => {
  await openApp();
  await touch('checkIn.fatigue.2', 1000);
  await touch('checkIn.mood.4', 100, 200);
  expect(textsOf('checkIn.fatigue.value')).toEqual(['2 of 10']);
  expect(screen.getByTestId('checkIn.mood.4')).toBeChecked();

  await press('today.logSymptom', 'symptom.duration.amount');
  await type('symptom.duration.input', '10');
  await touch('symptom.duration.more', 1000);
  await touch('symptom.duration.more', 100);
  expect(screen.getByTestId('symptom.duration.input')).toHaveDisplayValue('12');
});
