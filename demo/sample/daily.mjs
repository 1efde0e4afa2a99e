import {NUMB_LEG} from './symptoms.mjs';

const within = (min, max, value) => Math.max(min, Math.min(max, Math.round(value)));

function checkIns(life) {
  let drift = 0;
  return life.pastDays.flatMap(ago => {
    drift = 0.7 * drift + life.between(-10, 10) / 9;
    const sinceNumbLeg = NUMB_LEG.ago - (ago % 365);
    const strain = sinceNumbLeg >= 0 && sinceNumbLeg < NUMB_LEG.days ? 3.5 - sinceNumbLeg / 9 : 0;
    const isOnHoliday = ago % 365 > 120 && ago % 365 < 133;
    if (isOnHoliday || !life.chance(life.busy ? 0.98 : 0.8)) return [];
    const fatigue = within(0, 10, 4 + drift + strain + (life.isSummer(ago) ? 1 : 0));
    const mood = life.chance(0.93) ? within(1, 5, 5.2 - fatigue / 2.8 + life.between(-6, 6) / 10) : null;
    return life.record(life.moment(ago, life.timeBetween(18, 21)), {date: life.day(ago), fatigue, mood, note: ''});
  });
}

function notes(life) {
  const {say} = life;
  const texts = [
    say('Walked to the market and back without a rest.', 'Ohne Pause zum Markt und zurück gelaufen.'),
    say('A short nap after lunch helped.', 'Ein kurzer Mittagsschlaf hat geholfen.'),
    say('Long day at work. Too tired to cook.', 'Langer Arbeitstag. Zu müde zum Kochen.'),
    say('Swimming felt good. The water was cool.', 'Schwimmen tat gut. Das Wasser war kühl.'),
    say('Ordered the repeat prescription.', 'Folgerezept bestellt.'),
    say('Evening with friends. Left early, glad I went.', 'Abend mit Freunden. Früh gegangen, aber es war schön.'),
  ];
  return life.pastDays
    .filter(() => life.chance(life.busy ? 0.4 : 0.05))
    .map(ago => life.moment(ago, life.timeBetween(17, 21)))
    .map(at => life.record(at, {at, text: life.pick(texts)}));
}

/** Today has no check-in yet, so that there is one to try. */
export const sampleDays = life => ({checkIns: checkIns(life), notes: notes(life)});
