import {screen} from '@testing-library/react-native';
import {openQuestions} from '../../journal/visits';
import {openApp, press, quickAdd, relaunch, setAppState, setNow, startServices, textsOf, type} from '../support';

const question = (text, order, answered = false) => ({id: text, text, answered, order});
const VISIT = {id: 'visit', doctorId: 'weber', startsAt: '2027-01-12T09:30:00+01:00', type: 'Check-up'};

async function seed({journal}) {
  await journal.save('doctor', {id: 'weber', name: 'Dr Weber'});
  await journal.save('appointment', {...VISIT, questions: [question('Travel', 1), question('Driving', 0)]});
}

async function beginAppointment(options) {
  const app = await openApp(options);
  await quickAdd('appointment');
  await type('appointment.startsAt.day', '2027-01-08');
  await type('appointment.startsAt.clock', '14:15');
  return app;
}

test('an appointment is saved with a doctor who is created in place, and shows on Today', async () => {
  const {journal} = await beginAppointment();
  await press('appointment.doctorId.new', 'appointment.save');
  expect(textsOf('appointment.name.problem')).toEqual(['Please fill this in.']);
  expect(await journal.count('doctor')).toBe(0);
  await type('appointment.name', ' Dr Okafor ');
  await type('appointment.phone', '030 1234');
  await type('appointment.location', 'Room 4');
  await press('appointment.save');
  expect(await journal.list('doctor')).toMatchObject([{name: 'Dr Okafor', phone: '030 1234'}]);
  expect(textsOf('today.nextAppointment')).toEqual(['Appointment | 8 Jan · 14:15 · Dr Okafor\nRoom 4']);
});

test('an appointment needs a date and a time', async () => {
  await openApp();
  await quickAdd('appointment');
  await press('appointment.save');
  expect(textsOf('appointment.startsAt.problem')).toEqual(['Enter both a date and a time.']);
});

test('questions are added, reordered, ticked off and removed, and an empty one is left out', async () => {
  const {journal} = await openApp({seed});
  await press('today.nextAppointment', 'appointment.questions.add');
  await type('appointment.questions.2.text', 'Heat');
  await press('appointment.questions.2.moveUp', 'appointment.questions.0.moveDown', 'appointment.questions.1.answered');
  await press('appointment.questions.2.removeQuestion', 'confirm.remove', 'appointment.questions.add');
  await type('appointment.outcome', 'Back in May');
  await press('appointment.save');
  expect((await journal.get('appointment', 'visit')).questions).toMatchObject([
    {text: 'Heat', order: 0, answered: false},
    {text: 'Driving', order: 1, answered: true},
  ]);
  expect(textsOf('today.nextAppointment')[0]).toContain('1 open question\nBack in May');
});

test('saving keeps the calendar event that was added while the editor was open', async () => {
  const {journal} = await openApp({seed});
  await press('today.nextAppointment');
  await type('appointment.location', 'Room 4');
  await journal.save('appointment', {id: 'visit', calendarEventId: 'event-1'});
  await press('appointment.save');
  expect(await journal.get('appointment', 'visit')).toMatchObject({location: 'Room 4', calendarEventId: 'event-1'});
});

test('a draft whose doctor has been deleted is saved without one', async () => {
  const first = await beginAppointment({seed});
  await press('appointment.doctorId.weber');
  await first.journal.remove('doctor', 'weber');
  const {journal} = await relaunch(first);
  await quickAdd('appointment');
  await press('appointment.save');
  expect(await journal.list('appointment', {to: '2027-01-08'})).toMatchObject([{doctorId: null}]);
});

test('Today shows a visit all its day, beside the next one, and the list then has it as earlier', async () => {
  const {journal} = await openApp({seed});
  await journal.save('appointment', {id: 'scan', startsAt: '2027-03-01T08:00:00+01:00', type: 'MRI'});
  for (const clock of ['00:00', '23:59']) {
    setNow(`2027-01-12T${clock}:00+01:00`);
    await setAppState('background');
    await setAppState('active');
    expect(textsOf('today.visit')).toEqual(['Today at 09:30: Check-up | Dr Weber\n2 open questions']);
    expect(textsOf('today.nextAppointment')).toEqual(['MRI | 1 Mar · 08:00']);
  }
  await journal.remove('appointment', 'scan');
  setNow('2027-01-13T08:00:00+01:00');
  await press('tab.more', 'more.appointments');
  expect(screen.getByText('Earlier')).toBeOnTheScreen();
  expect(screen.queryByText('Coming up')).toBeNull();
});

test('the timeline finds an appointment by its doctor and its questions', async () => {
  await openApp({seed});
  await press('tab.timeline');
  await type('timeline.search', 'zebra');
  await screen.findByText('Nothing found');
  await type('timeline.search', 'weber driving');
  await screen.findByText('Check-up');
  expect(textsOf('timeline.row')).toEqual(['Check-up | 09:30 · Dr Weber | 2 open questions']);
});

test('open questions are the unanswered ones of all appointments, in order', async () => {
  const services = await startServices();
  await seed(services);
  const questions = [question('Done', 0, true), question('Sleep', 1)];
  await services.journal.save('appointment', {startsAt: '2020-03-01T08:00:00+01:00', questions});
  expect((await openQuestions(services.journal)).map(({text, doctor}) => [text, doctor?.name])).toEqual([
    ['Sleep', undefined],
    ['Driving', 'Dr Weber'],
    ['Travel', 'Dr Weber'],
  ]);
});
