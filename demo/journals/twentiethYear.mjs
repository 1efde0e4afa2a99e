// Eight lasting symptoms that are rated every evening, eleven doses a day, and six daily exercises.
import {
  both,
  joined,
  LEGS,
  monthsAfter,
  neurologyClinic,
  prescription,
  ratedSymptom,
  result,
  visit,
  within,
} from './parts.mjs';

// The type, the places, the usual rating, and how many years ago it began.
const LASTING = [
  ['numbness', both('Foot'), 4, 20],
  ['weakness', LEGS, 7, 16],
  ['bladder', ['bladder'], 5, 15],
  ['spasticity', LEGS, 5, 14],
  ['blurredVision', both('Eye'), 4, 13],
  ['pain', both('LowerBack'), 3, 12],
  ['weakness', ['rightHand'], 5, 11],
  ['concentration', [], 3, 11],
];

/** A bladder infection lasts a week, twice a year. */
const hasInfection = ago => [58, 233].some(first => ago % 365 <= first && ago % 365 > first - 7);
const circumstancesOn = ago => (hasInfection(ago) ? ['infection', 'fever'] : []);

function symptoms(life) {
  const year = Number(life.day(0).slice(0, 4));
  const lasting = LASTING.map(([type, regions, usual, yearsAgo]) => {
    const startedAt = `${year - yearsAgo}-01-01T00:00:00${life.moment(0, '12:00').slice(-6)}`;
    let offset = 0;
    const ratings = life.pastDays.map(ago => {
      if (life.chance(0.4)) offset = life.pick([-1, 0, 0, 1]);
      const intensity = within(1, 10, usual + offset + (hasInfection(ago) ? 2 : 0));
      return {at: life.moment(ago, '20:10'), intensity, regions, circumstances: circumstancesOn(ago)};
    });
    return ratedSymptom(life, {type, startedAt, startPrecision: 'year', ratedAt: ratings[0].at}, ratings);
  });
  const falls = [301, 231, 122, 56, 19]
    .flatMap(life.yearly)
    .map(ago =>
      ratedSymptom(life, {type: 'fall', durationMinutes: 0}, [
        {at: life.moment(ago, life.timeBetween(7, 21)), intensity: life.pick([0, 0, 2, 4]), regions: []},
      ]),
    );
  return joined([...lasting, ...falls]);
}

function medications(life) {
  const {say} = life;
  const [first] = life.pastDays;
  const startDate = life.day(first + 900);
  // Today's are taken an hour after their time.
  const isTaken = (ago, time) => (ago > 0 ? ago < 3 || life.chance(0.97) : time.slice(0, 2) < life.clock.slice(0, 2));
  function daily(name, form, textByTime) {
    const times = Object.keys(textByTime);
    const doseText = textByTime[times[0]];
    const doseTextAt = Object.fromEntries(Object.entries(textByTime).filter(([, text]) => text !== doseText));
    const doses = [...life.pastDays, 0].flatMap(ago =>
      times.filter(time => isTaken(ago, time)).map(time => [ago, time, textByTime[time]]),
    );
    return prescription(life, {name, form, startDate, plans: [{ago: first, times, doseText, doseTextAt}], doses});
  }

  const puff = say('1 spray', '1 Sprühstoß');
  const onTheTenth = 60 + Number(life.day(60).slice(8)) - 10;
  const infusions = Array.from({length: 2 * life.yearly(0).length}, (_, index) =>
    monthsAfter(life, onTheTenth, -6 * index),
  )
    .filter(ago => ago <= first)
    .reverse();
  const everySixMonths = {scheduleType: 'monthly', intervalMonths: 6, firstDose: life.day(infusions[0])};
  return joined([
    daily('Baclofen', 'tablet', {'08:00': '10 mg', '14:00': '15 mg', '20:00': '25 mg'}),
    daily(say('Fampridine', 'Fampridin'), 'tablet', {'08:00': '10 mg', '20:00': '10 mg'}),
    daily('Gabapentin', 'capsule', {'14:00': '300 mg', '20:00': '300 mg'}),
    daily('Trospium', 'tablet', {'08:00': '20 mg', '20:00': '20 mg'}),
    daily(say('Sertraline', 'Sertralin'), 'tablet', {'08:00': '50 mg'}),
    daily('Vitamin D', 'capsule', {'08:00': say('1000 IU', '1000 IE')}),
    prescription(life, {
      name: 'Nabiximols',
      form: 'spray',
      startDate,
      plans: [{ago: first, scheduleType: 'asNeeded', doseText: puff}],
      doses: life.pastDays.filter(() => life.chance(0.7)).map(ago => [ago, life.timeBetween(13, 17), puff]),
    }),
    prescription(life, {
      name: 'Ocrelizumab',
      form: 'infusion',
      startDate,
      plans: [{ago: first, ...everySixMonths, times: ['10:00'], doseText: '600 mg'}],
      doses: infusions.map(ago => [ago, '10:00', '600 mg']),
    }),
  ]);
}

function days(life) {
  const around = (usual, ago) => within(0, 10, usual + life.between(-12, 12) / 10 + (hasInfection(ago) ? 2 : 0));
  const checkIns = life.pastDays.map(ago =>
    life.record(life.moment(ago, '08:10'), {
      date: life.day(ago),
      fatigue: around(3, ago),
      mood: hasInfection(ago) ? 2 : life.pick([3, 3, 4, 4, 5]),
      circumstances: circumstancesOn(ago),
    }),
  );
  const fatigueRatings = life.pastDays.map(ago => {
    const at = life.moment(ago, '14:10');
    return life.record(at, {at, fatigue: around(7, ago)});
  });
  return {checkIns, fatigueRatings};
}

function physiotherapy(life) {
  const {say} = life;
  const exercises = [
    say('Ankle circles', 'Fußkreisen'),
    say('Calf stretch', 'Wadendehnung'),
    say('Hand opening', 'Hand öffnen'),
    say('Seated marching', 'Gehen im Sitzen'),
    say('Shoulder rolls', 'Schulterkreisen'),
    say('Trunk turns', 'Rumpfdrehen'),
  ].map(name => life.record(life.moment(life.length, '12:00'), {name, category: 'physio', isDaily: true}));
  const exerciseSessions = life.pastDays
    .filter(ago => !hasInfection(ago))
    .map(ago => life.moment(ago, '20:12'))
    .flatMap(date => exercises.map(({id}) => life.record(date, {exerciseId: id, date})));
  return {exercises, exerciseSessions};
}

function visits(life) {
  const {say} = life;
  const clinic = neurologyClinic(life);
  const review = (ago, questions) => visit(life, ago, '10:30', clinic, say('Review', 'Verlaufskontrolle'), questions);
  const lab = (ago, title, unit, referenceRange, labValue) =>
    result(life, ago, {kind: 'lab', title, unit, referenceRange, labValue});
  const mri = {
    kind: 'mri',
    title: say('MRI of the head', 'MRT des Kopfes'),
    description: say('From the letter: no new lesions.', 'Laut Brief: keine neuen Läsionen.'),
  };
  return {
    doctors: [clinic],
    appointments: [
      ...[352, 170].flatMap(life.yearly).map(ago => review(ago, [])),
      review(-12, [
        say('What can be done about the bladder infections?', 'Was lässt sich gegen die Blaseninfekte tun?'),
        say('Could I try a power wheelchair?', 'Kann ich einen E-Rollstuhl ausprobieren?'),
      ]),
    ],
    results: [
      ...[262, 80]
        .flatMap(life.yearly)
        .flatMap(ago => [
          lab(ago, say('Lymphocytes', 'Lymphozyten'), 'G/l', '1–4', life.between(9, 14) / 10),
          lab(ago, 'IgG', 'g/l', '7–16', life.between(64, 78) / 10),
        ]),
      ...life.yearly(290).map(ago => result(life, ago, mri)),
    ],
  };
}

export const twentiethYear = life =>
  joined([symptoms, medications, days, physiotherapy, visits].map(part => part(life)));
