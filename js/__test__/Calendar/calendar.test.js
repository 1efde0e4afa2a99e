import {screen} from '@testing-library/react-native';
import {newDevice, openApp, press, setAppState, textsOf, type} from '../support';

const BUTTON = 'appointment.addToCalendar';

async function seed({journal}) {
  const doctor = await journal.save('doctor', {name: 'CANARY', specialty: 'Neurology'});
  await journal.save('appointment', {
    id: 'visit',
    doctorId: doctor.id,
    startsAt: '2027-02-01T08:00:00+01:00',
    type: 'CANARY',
    location: 'Room 4',
    questions: [{id: 'one', text: 'CANARY', order: 0}],
  });
}

const openEditor = () => press('tab.more', 'more.appointments', 'appointment.row');

async function openAppointment(settings = {calendarOn: true}) {
  const app = await openApp({settings, seed});
  await openEditor();
  await screen.findByTestId('appointment.location');
  return {...app, phone: app.device.calendar};
}

test('the button shows only once the switch is on', async () => {
  await openAppointment({});
  expect(screen.queryByTestId(BUTTON)).toBeNull();
  await press('screen.back', 'tab.more', 'more.settings', 'calendar.toggle');
  await openEditor();
  expect(await screen.findByTestId(BUTTON)).toBeOnTheScreen();
});

test('a refusal leaves the switch off and the button hidden, and says so', async () => {
  const device = newDevice();
  device.calendar.answer = 'denied';
  await openApp({device, seed});
  await press('tab.more', 'more.settings', 'calendar.toggle');
  expect(screen.getByTestId('calendar.toggle')).not.toBeChecked();
  expect(textsOf('message.text')).toEqual([expect.stringContaining('not allowed')]);
  await openEditor();
  await screen.findByTestId('appointment.location');
  expect(screen.queryByTestId(BUTTON)).toBeNull();
});

test("a permission that is taken back in the phone's settings turns the switch off, and that is said", async () => {
  const {phone} = await openAppointment();
  await screen.findByTestId(BUTTON);
  await setAppState('background');
  phone.answer = 'denied';
  await setAppState('active');
  expect(screen.queryByTestId(BUTTON)).toBeNull();
  await press('screen.back', 'tab.more', 'more.settings');
  expect(await screen.findByTestId('calendar.toggle')).not.toBeChecked();
  expect(textsOf('calendar.lost')).toEqual([expect.stringContaining('no longer allows')]);
  phone.answer = 'granted';
  await press('calendar.toggle');
  expect(textsOf('calendar.lost')).toEqual([]);
});

test('the event holds a neutral title, the time and the place, and nothing else', async () => {
  const {phone} = await openAppointment();
  await press(BUTTON);
  expect(phone.events).toEqual([
    {
      title: 'Appointment',
      start: new Date('2027-02-01T07:00Z'),
      end: new Date('2027-02-01T08:00Z'),
      location: 'Room 4',
    },
  ]);
  expect(textsOf('message.text')).toEqual(['Added to your calendar']);
});

test('the event gets what the form shows, and saving the form then keeps both the edit and the event', async () => {
  const {phone, journal} = await openAppointment();
  await type('appointment.startsAt.clock', '14:30');
  await type('appointment.location', 'Room 5');
  await press(BUTTON, 'appointment.save');
  expect(phone.events).toMatchObject([{start: new Date('2027-02-01T13:30Z'), location: 'Room 5'}]);
  expect(await journal.get('appointment', 'visit')).toMatchObject({
    startsAt: '2027-02-01T14:30:00+01:00',
    calendarEventId: 'event-1',
  });
});

test('a form without a time adds nothing', async () => {
  const {phone} = await openAppointment();
  await type('appointment.startsAt.clock', '');
  await press(BUTTON);
  expect([phone.events, textsOf('message.text')]).toEqual([[], ['Enter both a date and a time.']]);
});

test('a second press asks first', async () => {
  const {phone} = await openAppointment();
  await press(BUTTON, BUTTON, 'confirm.cancel');
  expect(phone.events).toHaveLength(1);
  await press(BUTTON, 'confirm.addAgain');
  expect(phone.events).toHaveLength(2);
});

test("leaving the calendar's editor, or its failing, does not count as added", async () => {
  const {phone, journal} = await openAppointment();
  phone.cancels = true;
  await press(BUTTON);
  expect(textsOf('message.text')).toEqual([]);
  phone.addEvent = () => Promise.reject(new Error('No Activity found'));
  await press(BUTTON);
  expect(textsOf('message.text')).toEqual([expect.stringContaining('Not added')]);
  expect((await journal.get('appointment', 'visit')).calendarEventId).toBeNull();
});
