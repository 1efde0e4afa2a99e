import {screen} from '@testing-library/react-native';
import {relaunch, setNow} from '../support';

/** A moment of the winter of 2027 in Berlin, from 'MM-DD'. */
export const at = (date, clock = '08:00') => `2027-${date}T${clock}:00+01:00`;

/** A symptom that was entered as it began. With no minutes it is ongoing. */
export const episode = (startedAt, durationMinutes = null, more) => ({
  type: 'spasticity',
  regions: ['leftLowerLeg'],
  intensity: 6,
  startedAt,
  createdAt: startedAt,
  durationMinutes,
  ...more,
});

export const withSymptoms = (...symptoms) => ({
  async seed({journal}) {
    for (const symptom of symptoms) await journal.save('symptom', symptom);
  },
});

export function reopenAt(app, moment) {
  setNow(moment);
  return relaunch(app);
}

export const nth = (testID, index) => screen.getAllByTestId(testID).at(index);
export const only = async (journal, kind = 'symptom') => {
  expect(await journal.count(kind)).toBe(1);
  return (await journal.list(kind))[0];
};
