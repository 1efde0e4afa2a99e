import {NUMB_LEG} from './symptoms.mjs';

function medications(life) {
  const {say} = life;
  const first = life.length - 1;
  const medication = fields =>
    life.record(life.moment(first, '07:00'), {
      scheduleType: 'daily',
      weekdays: [],
      startDate: life.day(first),
      remindersOn: true,
      active: true,
      ...fields,
    });
  return [
    medication({
      name: 'Baclofen',
      substance: 'Baclofen',
      doseText: '10 mg',
      form: say('Tablet', 'Tablette'),
      times: life.busy ? ['08:00', '14:00', '20:00'] : ['08:00', '20:00'],
    }),
    medication({
      name: 'Gabapentin',
      substance: 'Gabapentin',
      doseText: '300 mg',
      form: say('Capsule', 'Kapsel'),
      times: life.busy ? ['09:00', '21:30'] : ['21:30'],
    }),
    medication({
      name: 'Vitamin D',
      substance: 'Colecalciferol',
      doseText: say('20,000 IU', '20.000 IE'),
      form: say('Capsule', 'Kapsel'),
      scheduleType: 'weekdays',
      weekdays: [7],
      times: ['09:00'],
    }),
  ];
}

function dose(life, medicationId, ago, time) {
  const scheduledAt = life.moment(ago, time);
  const status = ago < 2 || life.chance(0.93) ? 'taken' : life.pick(['skipped', 'missed', 'missed']);
  const actedAt = status === 'missed' ? null : scheduledAt;
  return life.record(scheduledAt, {medicationId, scheduledAt, status, actedAt});
}

const dosesOf = (life, {id, weekdays, times}) =>
  [...life.pastDays, 0]
    .filter(ago => weekdays.length === 0 || weekdays.includes(life.weekday(ago)))
    .flatMap(ago => times.filter(time => ago > 0 || time < life.clock).map(time => dose(life, id, ago, time)));

function courses(life) {
  const course = (ago, fields) =>
    life.record(life.moment(Math.min(ago, life.length), '17:00'), {startDate: life.day(ago), notes: '', ...fields});
  return [
    course(life.length + 140, {
      kind: 'disease-modifying',
      substance: 'Ocrelizumab',
      doseText: life.say('600 mg every 6 months', '600 mg alle 6 Monate'),
      route: 'Infusion',
      durationDays: null,
    }),
    ...life.yearly(NUMB_LEG.ago - 6).map(ago =>
      course(ago, {
        kind: 'corticosteroid',
        substance: life.say('Methylprednisolone', 'Methylprednisolon'),
        doseText: life.say('1000 mg a day', '1000 mg täglich'),
        route: 'Infusion',
        durationDays: 3,
        notes: life.say('At the day clinic. Slept little.', 'In der Tagesklinik. Wenig geschlafen.'),
      }),
    ),
  ];
}

export function sampleTreatment(life) {
  const taken = medications(life);
  return {
    medications: taken,
    doseEvents: taken.flatMap(medication => dosesOf(life, medication)),
    therapyCourses: courses(life),
  };
}
