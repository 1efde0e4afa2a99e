// Each game with its usual score.
const GAMES = Object.entries({
  cardPairs: 12,
  numberSpan: 6,
  targetTapping: 30,
  stroopColours: 28,
  wordFinding: 9,
  categoryNaming: 14,
  mentalRotation: 10,
  pathRecall: 6,
});

function exercises(life) {
  const {say} = life;
  const exercise = (name, category, instructions, machine = '') =>
    life.record(life.moment(life.length, '12:00'), {name, category, instructions, machine});
  return [
    exercise(
      say('Calf stretch', 'Wadendehnung'),
      'physio',
      say('Hands on the wall, heel down. Hold for 30 seconds.', 'Hände an die Wand, Ferse unten. 30 Sekunden halten.'),
    ),
    exercise(
      say('Therapy putty', 'Therapieknete'),
      'occupational',
      say('Roll it out, then pinch with each finger.', 'Ausrollen, dann mit jedem Finger eindrücken.'),
    ),
    exercise(
      say('Leg press', 'Beinpresse'),
      'strength',
      say('Seat at 4. Push slowly.', 'Sitz auf 4. Langsam drücken.'),
      say('Machine 3', 'Gerät 3'),
    ),
  ];
}

function session(life, {id, category}, ago) {
  const date = life.moment(ago, life.timeBetween(9, 17));
  const weightKg = 40 - 2.5 * Math.floor((ago % 365) / 75);
  const done =
    category === 'strength'
      ? {sets: [12, 10, life.between(7, 10)].map(reps => ({reps, weightKg}))}
      : {sets: [], durationMinutes: life.pick([10, 15, 20])};
  return life.record(date, {exerciseId: id, date, ...done});
}

function round(life, [gameCode, usual], ago) {
  const playedAt = life.moment(ago, life.timeBetween(10, 20));
  const score = Math.round((usual * life.between(75, 125)) / 100);
  return life.record(playedAt, {gameCode, playedAt, score, durationSec: 90});
}

export function sampleTraining(life) {
  const library = exercises(life);
  const onSomeDays = (items, share, make) =>
    life.pastDays.flatMap(ago => items.filter(() => life.chance(share)).map(item => make(life, item, ago)));
  return {
    exercises: library,
    exerciseSessions: onSomeDays(library, life.busy ? 0.45 : 0.13, session),
    gameResults: onSomeDays(GAMES, life.busy ? 0.2 : 0.03, round),
  };
}
