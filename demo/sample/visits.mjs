import {NUMB_LEG} from './symptoms.mjs';

/** The page of the sample's one document. The demo draws it. */
export const LETTER_FILE = 'sample-letter.jpg';

function doctors(life) {
  const {say} = life;
  const doctor = (name, specialty, practice) =>
    life.record(life.moment(life.length, '12:00'), {name, specialty, practice, phone: ''});
  return [
    doctor(say('Neurology clinic', 'MS-Ambulanz'), say('Neurology', 'Neurologie'), say('City hospital', 'Klinikum')),
    doctor(say('Family practice', 'Hausarztpraxis'), say('General medicine', 'Allgemeinmedizin'), ''),
  ];
}

function appointments(life, [neurology, family]) {
  const {say} = life;
  const review = say('Review', 'Verlaufskontrolle');
  const appointment = (ago, doctor, type, questions, outcome = '') =>
    life.record(life.moment(Math.max(ago, 0) + 5, '18:00'), {
      doctorId: doctor.id,
      startsAt: life.moment(ago, life.pick(['09:15', '10:30', '14:00'])),
      type,
      location: doctor.practice,
      questions: questions.map((text, order) => ({id: life.id(), text, answered: ago > 0, order})),
      outcome,
    });
  const everyYear = (ago, ...details) => life.yearly(ago).map(one => appointment(one, ...details));
  return [
    ...everyYear(
      214,
      neurology,
      review,
      [say('Is it all right to travel after the infusion?', 'Kann ich nach der Infusion verreisen?')],
      say('Therapy continues. Blood count every three months.', 'Therapie geht weiter. Blutbild alle drei Monate.'),
    ),
    ...everyYear(96, family, say('Vaccination', 'Impfung'), []),
    ...everyYear(
      NUMB_LEG.ago - 5,
      neurology,
      say('Short-notice visit', 'Akuttermin'),
      [say('May I drive with the numb leg?', 'Darf ich mit dem tauben Bein Auto fahren?')],
      say('Three days of infusions from tomorrow. MRI booked.', 'Ab morgen drei Tage Infusionen. MRT vereinbart.'),
    ),
    appointment(-8, neurology, review, [
      say('What did the last MRI show?', 'Was hat das letzte MRT gezeigt?'),
      say('Is there help for getting up at night?', 'Was hilft gegen das nächtliche Aufstehen?'),
      say('Can I have more physiotherapy?', 'Kann ich mehr Physiotherapie bekommen?'),
    ]),
    appointment(-34, family, say('Blood test', 'Blutabnahme'), []),
  ];
}

function results(life) {
  const {say} = life;
  const result = (ago, fields) => life.record(life.moment(ago, '16:00'), {date: life.day(ago), ...fields});
  const lab = (days, title, unit, referenceRange, value) =>
    days.flatMap(life.yearly).map(ago => result(ago, {kind: 'lab', title, unit, referenceRange, labValue: value()}));
  const everyYear = (ago, fields) => life.yearly(ago).map(one => result(one, fields));
  return [
    ...lab(
      [305, 214, 140, 61, 16],
      say('Lymphocytes', 'Lymphozyten'),
      '/nl',
      say('1.1–4.0', '1,1–4,0'),
      () => life.between(10, 17) / 10,
    ),
    ...lab([214, 61, 16], 'IgG', 'g/l', '7–16', () => life.between(78, 98) / 10),
    ...lab([305, 16], 'Vitamin D', 'ng/ml', '30–100', () => life.between(28, 46)),
    ...everyYear(214, {
      kind: 'checkup',
      title: say('Neurological examination', 'Neurologische Untersuchung'),
      description: say('EDSS 2.5. Walks 500 m without aid.', 'EDSS 2,5. Geht 500 m ohne Hilfe.'),
    }),
    ...everyYear(96, {
      kind: 'vaccination',
      title: say('Flu vaccination', 'Grippeimpfung'),
      vaccine: say('Influenza, inactivated', 'Influenza, inaktiviert'),
      batch: '007A12',
    }),
    ...everyYear(47, {
      kind: 'mri',
      title: say('MRI of head and spine', 'MRT von Kopf und Wirbelsäule'),
      description: say(
        'From the letter: one new lesion in the thoracic cord, head unchanged.',
        'Laut Brief: eine neue Läsion im Brustmark, Kopf unverändert.',
      ),
    }),
  ];
}

export function sampleVisits(life) {
  const known = doctors(life);
  const found = results(life);
  const documents = found
    .filter(({kind}) => kind === 'mri')
    .slice(-1)
    .map(mri =>
      life.record(mri.createdAt, {
        title: life.say('Radiology letter', 'Brief der Radiologie'),
        pageFiles: [LETTER_FILE],
        linkedType: 'result',
        linkedId: mri.id,
      }),
    );
  return {doctors: known, appointments: appointments(life, known), results: found, documents};
}
