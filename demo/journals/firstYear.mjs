// From the first symptoms in January to the second visit on 20 July. On any other day, all dates move with that visit.
import {LETTER_FILE} from '../sample/visits.mjs';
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

const daysBeforeTheVisit = date => (Date.parse('2027-07-20') - Date.parse(`2027-${date}`)) / 86400000;

const WAIST_DOWN = ['pelvis', ...both('Buttock'), ...LEGS];
const AT_ITS_WIDEST = [
  ...both('Chest', 'Abdomen', 'UpperBack', 'LowerBack'),
  ...WAIST_DOWN,
  ...['leftMiddleFinger', 'leftRingFinger', 'leftLittleFinger', 'rightCheek', 'saddle'],
];

function symptoms(life, on) {
  const rated = (date, intensity, regions, more) => ({at: life.moment(on(date), '08:30'), intensity, regions, ...more});
  const marked = {isNewOrWorse: true, circumstances: ['noInfection'], toldDoctorOn: life.day(on('01-19'))};
  const eye = ['rightEye'];
  const lasting = (type, ratings) => {
    // In a journal of several years, those of an earlier one have ended by winter.
    const durationMinutes = on('07-20') > 0 ? 330 * 1440 : null;
    return ratedSymptom(life, {type, durationMinutes}, ratings);
  };
  const stays = (intensity, regions) =>
    ['02-15', '03-08', '04-05', '05-03', '06-07', '07-12'].map(date => rated(date, intensity, regions));
  const electricDays = Array.from({length: 90}, (_, day) => on('01-16') - day).filter(() => life.chance(0.4));
  return joined([
    lasting('blurredVision', [rated('01-09', 6, eye, marked), rated('01-25', 4, eye), ...stays(2, eye)]),
    lasting('pain', [rated('01-09', 4, eye, marked), rated('01-25', 3, eye), rated('02-15', 2, eye)]),
    lasting('numbness', [
      rated('01-11', 3, both('Foot'), marked),
      rated('01-14', 5, LEGS),
      rated('01-18', 7, AT_ITS_WIDEST, marked),
      rated('01-30', 4, WAIST_DOWN),
      ...stays(2, both('Foot')),
    ]),
    ...electricDays.map(ago =>
      ratedSymptom(life, {type: 'electricFeeling', durationMinutes: 0, occurrences: 20}, [
        {at: life.moment(ago, '20:30'), intensity: life.between(3, 5), regions: ['spine']},
      ]),
    ),
  ]);
}

function treatment(life, on) {
  const {say} = life;
  const steps = ['80 mg', '60 mg', '40 mg', '20 mg'];
  const taper = prescription(life, {
    name: say('Prednisolone', 'Prednisolon'),
    form: 'tablet',
    endDate: life.day(on('02-04')),
    plans: steps.map((doseText, step) => ({ago: on('01-24') - 3 * step, times: ['08:00'], doseText})),
    doses: steps.flatMap((doseText, step) => [0, 1, 2].map(day => [on('01-24') - 3 * step - day, '08:00', doseText])),
  });

  const pen = {times: ['19:00'], doseText: '20 mg'};
  // May's is missed.
  const monthly = [0, 1, 3, 4].map(months => monthsAfter(life, on('03-15'), months));
  const injection = prescription(life, {
    name: 'Ofatumumab',
    form: 'injection',
    endDate: on('07-20') > 0 ? life.day(on('07-20')) : null,
    plans: [
      {ago: on('02-15'), scheduleType: 'interval', intervalDays: 7, ...pen},
      {ago: on('03-02'), scheduleType: 'monthly', intervalMonths: 1, firstDose: life.day(on('03-15')), ...pen},
    ],
    doses: [...['02-15', '02-22', '03-01'].map(on), ...monthly].map(ago => [ago, '19:00', '20 mg']),
  });
  const at = life.moment(on('02-15'), '23:00');
  const text = say('Chills for three hours after the injection.', 'Nach der Spritze drei Stunden Schüttelfrost.');

  const steroids = life.record(life.moment(on('01-19'), '17:00'), {
    kind: 'corticosteroid',
    substance: say('Methyl\u00adprednisolone', 'Methyl\u00adprednisolon'),
    doseText: say('1000 mg a day', '1000 mg täglich'),
    route: 'intravenous',
    startDate: life.day(on('01-19')),
    durationDays: 5,
  });
  const chills = life.record(at, {at, text, medicationId: injection.medications[0].id});
  return joined([taper, injection, {therapyCourses: [steroids], notes: [chills]}]);
}

function labSheet(life, ago) {
  const {say} = life;
  const sheet = [
    [say('Leucocytes', 'Leukozyten'), 6.8, 'G/l', '4–10'],
    [say('Lymphocytes', 'Lymphozyten'), 1.9, 'G/l', '1–4'],
    [say('Neutrophils', 'Neutrophile'), 4.1, 'G/l', '2–7'],
    [say('Haemoglobin', 'Hämoglobin'), 134, 'g/l', '120–160'],
    [say('Platelets', 'Thrombozyten'), 262, 'G/l', '150–400'],
    ['ALT', 21, 'U/l', '< 35'],
    [say('Creatinine', 'Kreatinin'), 68, 'µmol/l', '45–90'],
    ['CRP', 1.2, 'mg/l', '< 5'],
    ['IgG', 10.4, 'g/l', '7–16'],
    ['Vitamin B12', 410, 'ng/l', '200–900'],
    ['Vitamin D', 22, 'ng/ml', '30–100'],
    [say('AQP4 antibodies', 'AQP4-Antikörper'), null, '', '', say('negative', 'negativ')],
  ];
  return sheet.map(([title, labValue, unit, referenceRange, description]) =>
    result(life, ago, {kind: 'lab', title, labValue, unit, referenceRange, description}),
  );
}

function visits(life, on, clinic) {
  const {say} = life;
  const mri = result(life, on('01-21'), {
    kind: 'mri',
    title: say('MRI of head and spine', 'MRT von Kopf und Wirbelsäule'),
    description: say(
      'From the letter: lesions in the right optic nerve and the cervical cord.',
      'Laut Brief: Läsionen im rechten Sehnerv und im Halsmark.',
    ),
  });
  const letter = {title: say('Radiology letter', 'Brief der Radiologie'), pageFiles: [LETTER_FILE]};
  const first = visit(life, on('01-19'), '11:00', clinic, say('First visit', 'Erstvorstellung'), [
    say('Will my sight come back?', 'Kommt mein Sehen zurück?'),
  ]);
  const second = visit(life, on('07-20'), '09:20', clinic, say('Review', 'Verlaufskontrolle'), [
    say('Will my feet stay numb?', 'Bleiben meine Füße taub?'),
    say('Does the missed injection matter?', 'Ist die vergessene Spritze schlimm?'),
    say('When is the next MRI?', 'Wann ist das nächste MRT?'),
  ]);
  return {
    appointments: [first, second],
    results: [mri, ...labSheet(life, on('02-02'))],
    documents: [life.record(mri.createdAt, {...letter, linkedType: 'result', linkedId: mri.id})],
  };
}

function checkIns(life, on) {
  const days = life.pastDays.filter(ago => ago <= on('01-09') && ago > on('07-20') && life.chance(0.75));
  return days.map(ago => {
    const fatigue = within(0, 10, Math.max(3, 7 - (on('01-20') - ago) / 15) + life.between(-12, 12) / 10);
    const mood = within(1, 5, 5.2 - fatigue / 2.6 + life.between(-6, 6) / 10);
    return life.record(life.moment(ago, life.timeBetween(18, 21)), {date: life.day(ago), fatigue, mood});
  });
}

export function firstYear(life) {
  const clinic = neurologyClinic(life);
  const years = life.yearly(0).flatMap(earlier => {
    const on = date => earlier + daysBeforeTheVisit(date);
    return [symptoms(life, on), treatment(life, on), visits(life, on, clinic), {checkIns: checkIns(life, on)}];
  });
  return joined([{doctors: [clinic]}, ...years]);
}
