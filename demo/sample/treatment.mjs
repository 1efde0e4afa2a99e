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
      substance: '',
      doseText: '10 mg',
      form: 'tablet',
      times: life.busy ? ['08:00', '14:00', '20:00'] : ['08:00', '20:00'],
    }),
    medication({
      name: 'Gabapentin',
      substance: '',
      doseText: '300 mg',
      form: 'capsule',
      times: life.busy ? ['09:00', '21:30'] : ['21:30'],
    }),
    medication({
      name: 'Vitamin D',
      substance: 'Colecalciferol',
      doseText: say('20,000 IU', '20.000 IE'),
      form: 'capsule',
      scheduleType: 'weekdays',
      weekdays: [7],
      times: ['09:00'],
    }),
  ];
}

function dose(life, {id: medicationId, doseText}, ago, time) {
  const scheduledAt = life.moment(ago, time);
  const status = ago < 2 || life.chance(0.93) ? 'taken' : life.pick(['skipped', 'missed', 'missed']);
  const recorded = life.record(scheduledAt, {medicationId, scheduledAt, status, actedAt: scheduledAt, doseText});
  return status === 'missed' ? [] : recorded;
}

const dosesOf = (life, medication) =>
  [...life.pastDays, 0]
    .filter(ago => medication.scheduleType === 'daily' || medication.weekdays.includes(life.weekday(ago)))
    .flatMap(ago =>
      medication.times.filter(time => ago > 0 || time < life.clock).flatMap(time => dose(life, medication, ago, time)),
    );

function courses(life) {
  const course = (ago, fields) =>
    life.record(life.moment(Math.min(ago, life.length), '17:00'), {startDate: life.day(ago), notes: '', ...fields});
  return [
    course(life.length + 140, {
      kind: 'disease-modifying',
      substance: 'Ocrelizumab',
      doseText: life.say('600 mg every 6 months', '600 mg alle 6 Monate'),
      route: 'intravenous',
      durationDays: null,
    }),
    ...life.yearly(NUMB_LEG.ago - 6).map(ago =>
      course(ago, {
        kind: 'corticosteroid',
        substance: life.say('Methyl\u00adprednisolone', 'Methyl\u00adprednisolon'),
        doseText: life.say('1000 mg a day', '1000 mg täglich'),
        route: 'intravenous',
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
