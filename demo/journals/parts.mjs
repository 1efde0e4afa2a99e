// What the two told journals are made of.
export const both = (...parts) => parts.flatMap(part => [`left${part}`, `right${part}`]);
export const LEGS = both('Thigh', 'LowerLeg', 'Foot');
export const within = (min, max, value) => Math.max(min, Math.min(max, Math.round(value)));

/** The lists of several parts of a journal, joined by name. */
export function joined(parts) {
  const lists = {};
  for (const [name, list] of parts.flatMap(Object.entries)) lists[name] = (lists[name] ?? []).concat(list);
  return lists;
}

/** How many days ago it was, `months` after the day `ago`. A month that is too short takes its last day. */
export function monthsAfter(life, ago, months) {
  const [year, month, date] = life.day(ago).split('-').map(Number);
  const instant = Math.min(Date.UTC(year, month - 1 + months, date), Date.UTC(year, month + months, 0));
  return (Date.parse(life.day(0)) - instant) / 86400000;
}

/** A medication with its `plans`, each with the day `ago` from which it holds, and its `doses`, each `[ago, time, doseText]`. */
export function prescription(life, {plans, doses, ...fields}) {
  const [{ago: first}] = plans;
  const enteredAt = life.moment(first, '00:00');
  const medication = life.record(enteredAt, {startDate: life.day(first), remindersOn: true, ...fields});
  const medicationId = medication.id;
  const isAsNeeded = plans[0].scheduleType === 'asNeeded';
  return {
    medications: [medication],
    medicationPlans: plans.map(({ago, ...plan}) =>
      life.record(enteredAt, {medicationId, from: `${life.day(ago)}T00:00`, scheduleType: 'daily', ...plan}),
    ),
    doseEvents: doses.map(([ago, time, doseText]) => {
      const actedAt = life.moment(ago, time);
      const scheduledAt = isAsNeeded ? null : actedAt;
      return life.record(actedAt, {medicationId, scheduledAt, status: 'taken', actedAt, doseText, isAsNeeded});
    }),
  };
}

/** A symptom from its first rating, with an update for each later one. A rating has `at`, `intensity` and `regions`. */
export function ratedSymptom(life, fields, [{at: enteredAt, ...first}, ...later]) {
  const symptom = life.record(enteredAt, {startedAt: enteredAt, durationMinutes: null, ...first, ...fields});
  return {
    symptoms: [symptom],
    symptomUpdates: later.map(rating => life.record(rating.at, {symptomId: symptom.id, ...rating})),
  };
}

export const visit = (life, ago, time, doctor, type, questions, outcome = '') =>
  life.record(life.moment(Math.max(ago, 0) + 2, '18:00'), {
    doctorId: doctor.id,
    startsAt: life.moment(ago, time),
    type,
    location: doctor.practice,
    questions: questions.map((text, order) => ({id: life.id(), text, answered: ago > 0, order})),
    outcome,
  });

export const result = (life, ago, fields) => life.record(life.moment(ago, '16:00'), {date: life.day(ago), ...fields});

export const neurologyClinic = life =>
  life.record(life.moment(life.length, '12:00'), {
    name: life.say('Neurology clinic', 'MS-Ambulanz'),
    specialty: life.say('Neurology', 'Neurologie'),
    practice: life.say('City hospital', 'Klinikum'),
  });
