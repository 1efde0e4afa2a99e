const LEFT_LEG = ['leftThigh', 'leftLowerLeg', 'leftFoot'];
const BAND = ['leftChest', 'rightChest', 'leftUpperBack', 'rightUpperBack'];

/** The numb leg, around which the visits, the steroid course and the tired weeks are arranged. */
export const NUMB_LEG = {ago: 66, days: 25};

// `share` is the part of all days on which it comes.
const EPISODES = [
  {type: 'spasticity', regions: ['leftLowerLeg'], share: 0.13, hours: [19, 21], minutes: [15, 30, 60], around: 4},
  {type: 'fatigue', regions: [], share: 0.1, hours: [13, 15], minutes: [60, 120, 240], around: 6, with: 'poorSleep'},
  {type: 'electricFeeling', regions: ['neck', 'spine'], share: 0.07, hours: [8, 18], minutes: [1, 5], around: 3},
  {
    type: 'pain',
    regions: ['leftLowerBack', 'rightLowerBack'],
    share: 0.06,
    hours: [16, 19],
    minutes: [60, 120],
    around: 4,
    with: 'exertion',
  },
  {
    type: 'blurredVision',
    regions: ['rightEye'],
    share: 0.14,
    hours: [12, 16],
    minutes: [15, 30],
    around: 3,
    with: 'heat',
    inSummer: true,
  },
];

// A step is the day since the start, the intensity, the regions and a note. Without `days` it is still going on.
const longSymptoms = ({say}) => [
  {
    type: 'tightBand',
    ago: 292,
    days: 9,
    circumstances: ['infection'],
    steps: [
      [0, 4, BAND, say('Began during a cold.', 'Begann während einer Erkältung.')],
      [3, 5, BAND],
      [7, 2, BAND],
    ],
  },
  {
    type: 'weakness',
    ago: 171,
    days: 12,
    circumstances: ['stress'],
    steps: [
      [0, 3, ['rightHand']],
      [4, 5, ['rightForearm', 'rightHand'], say('Dropped a cup twice.', 'Zweimal eine Tasse fallen lassen.')],
      [9, 2, ['rightHand']],
    ],
  },
  {
    type: 'numbness',
    ...NUMB_LEG,
    isNewOrWorse: true,
    steps: [
      [0, 3, ['leftFoot'], say('Woke up with it. Like a thick sock.', 'Damit aufgewacht. Wie eine dicke Socke.')],
      [2, 5, ['leftLowerLeg', 'leftFoot']],
      [4, 7, LEFT_LEG, say('Need the handrail on the stairs.', 'Auf der Treppe brauche ich das Geländer.')],
      [11, 4, ['leftLowerLeg', 'leftFoot']],
      [19, 1, ['leftFoot']],
    ],
  },
  {
    type: 'bladder',
    ago: 38,
    steps: [
      [0, 3, ['bladder'], say('Up twice a night.', 'Muss nachts zweimal raus.')],
      [12, 4, ['bladder']],
      [30, 3, ['bladder']],
    ],
  },
  {
    type: 'tingling',
    ago: 9,
    steps: [
      [0, 2, ['rightHand']],
      [3, 4, ['rightForearm', 'rightHand']],
      [7, 3, ['rightForearm', 'rightHand']],
    ],
  },
];

function episodes(life) {
  const often = life.busy ? 7 : 1;
  return life.pastDays.flatMap(ago =>
    EPISODES.filter(({share, inSummer}) => (!inSummer || life.isSummer(ago)) && life.chance(share * often)).map(one => {
      const startedAt = life.moment(ago, life.timeBetween(...one.hours));
      return life.record(startedAt, {
        startedAt,
        type: one.type,
        regions: one.regions,
        intensity: one.around + life.between(-1, 2),
        durationMinutes: life.pick(one.minutes),
        isNewOrWorse: false,
        circumstances: one.with && life.chance(one.inSummer ? 0.9 : 0.4) ? [one.with] : [],
        note: '',
      });
    }),
  );
}

function trail(life, {type, days, steps, isNewOrWorse = false, circumstances = []}, ago) {
  const [{at: startedAt, ...first}, ...later] = steps.map(([after, intensity, regions, note = '']) => ({
    at: life.moment(ago - after, after === 0 ? '08:00' : life.timeBetween(8, 20)),
    intensity,
    regions,
    note,
  }));
  const durationMinutes = days ? days * 1440 : null;
  const symptom = life.record(startedAt, {startedAt, type, ...first, durationMinutes, isNewOrWorse, circumstances});
  const updates = later.map(step => life.record(step.at, {symptomId: symptom.id, ...step, isNewOrWorse: false}));
  return {symptom, updates};
}

export function sampleSymptoms(life) {
  const trails = longSymptoms(life).flatMap(long =>
    life
      .yearly(long.ago)
      .filter(ago => long.days || ago === long.ago)
      .map(ago => trail(life, long, ago)),
  );
  return {
    symptoms: [...episodes(life), ...trails.map(({symptom}) => symptom)],
    symptomUpdates: trails.flatMap(({updates}) => updates),
  };
}
