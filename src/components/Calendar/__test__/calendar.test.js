import {NativeModules, Platform} from 'react-native';
import {check, request} from 'react-native-permissions';

jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  check: jest.fn(),
  request: jest.fn(),
}));

const EVENT = {
  title: 'Appointment',
  start: new Date('2027-02-01T08:00:00+01:00'),
  end: new Date('2027-02-01T09:00:00+01:00'),
  location: 'Room 4',
};

// The library's JavaScript runs as it is, above this native module.
const presentEventCreatingDialog = jest.fn();
NativeModules.AddCalendarEvent = {presentEventCreatingDialog};
const {calendar} = require('..');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'ios.permission.CALENDARS_WRITE_ONLY'],
  ['android', 'android.permission.READ_CALENDAR'],
])('on %s it asks for %s alone', async (system, permission) => {
  jest.replaceProperty(Platform, 'OS', system);
  request.mockImplementation(async asked => (asked === permission ? 'granted' : 'unavailable'));
  check.mockImplementation(request);
  expect([await calendar.request(), await calendar.isAllowed()]).toEqual(['granted', true]);
});

test.each([
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('the status %s is reported as %s', async (status, answer) => {
  request.mockResolvedValue(status);
  check.mockResolvedValue(status);
  expect([await calendar.request(), await calendar.isAllowed()]).toEqual([answer, false]);
});

test('times go out in UTC with milliseconds, the one form that Android parses', async () => {
  presentEventCreatingDialog.mockResolvedValue({action: 'SAVED', eventIdentifier: '41', calendarItemIdentifier: '41'});
  expect(await calendar.addEvent(EVENT)).toBe('41');
  expect(presentEventCreatingDialog).toHaveBeenLastCalledWith({
    title: 'Appointment',
    startDate: '2027-02-01T07:00:00.000Z',
    endDate: '2027-02-01T08:00:00.000Z',
    location: 'Room 4',
  });
});

test('an event that iOS saves without telling its id still counts as added', async () => {
  presentEventCreatingDialog.mockResolvedValue({action: 'SAVED', eventIdentifier: '', calendarItemIdentifier: ''});
  expect(await calendar.addEvent(EVENT)).toBeTruthy();
});

test.each(['CANCELED', 'DELETED'])('an editor that ends with %s gives no id', async action => {
  presentEventCreatingDialog.mockResolvedValue({action});
  expect(await calendar.addEvent(EVENT)).toBeNull();
});

test('a phone without a calendar app is a failure, and not a cancel', async () => {
  presentEventCreatingDialog.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await expect(calendar.addEvent(EVENT)).rejects.toThrow('No Activity');
});
