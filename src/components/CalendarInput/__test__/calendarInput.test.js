import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {openApp, press, quickAdd, setNow, setTimeZone, type} from '../../../../js/__test__/support';

// The real picker takes the stand-in's place, so that it is tried inside the app's own form.
jest.mock('../standIn', () => require('../index'));
// On iOS the library's JavaScript runs as it is, above a native view that reports `{timestamp}`.
jest.mock('@react-native-community/datetimepicker', () => ({
  ...jest.requireActual('@react-native-community/datetimepicker'),
  __esModule: true,
  DateTimePickerAndroid: {open: jest.fn()},
}));

async function openNote() {
  const app = await openApp();
  await quickAdd('note');
  await type('note.text', 'A warm day');
  return app;
}

async function savedMoment({journal}) {
  await press('note.save');
  return (await journal.list('note'))[0].at;
}

afterEach(() => jest.restoreAllMocks());

describe('iOS', () => {
  const turn = (field, instant) =>
    fireEvent(screen.getByTestId(`${field}.wheels`), 'change', {nativeEvent: {timestamp: Date.parse(instant)}});

  test.each([
    ['Europe/Berlin', '+01:00'],
    ['America/Los_Angeles', '-08:00'],
    ['Pacific/Kiritimati', '+14:00'],
  ])('the day and time on the wheels are the ones that are saved, in %s', async (zone, offset) => {
    setTimeZone(zone);
    setNow(`2027-01-06T00:30:00${offset}`);
    const app = await openNote();
    await press('note.at.day');
    expect(screen.getByTestId('note.at.day.wheels').props).toMatchObject({
      date: Date.parse('2027-01-06T12:00Z'),
      timeZoneName: 'GMT',
    });
    await turn('note.at.day', '2027-01-04T12:00Z');
    await press('picker.choose', 'note.at.clock');
    await turn('note.at.clock', '2001-01-15T23:45Z');
    await press('picker.choose');
    expect(await savedMoment(app)).toBe(`2027-01-04T23:45:00${offset}`);
  });

  test('closing the sheet keeps the value', async () => {
    const app = await openNote();
    await press('note.at.clock');
    await turn('note.at.clock', '2001-01-15T07:00Z');
    await press('sheet.close');
    expect(await savedMoment(app)).toBe('2027-01-06T10:00:00+01:00');
  });
});

describe('Android', () => {
  test('the dialog opens once, on the value, and only its answer changes the form', async () => {
    const app = await openNote();
    jest.replaceProperty(Platform, 'OS', 'android');
    await press('note.at.clock');
    await type('note.text', 'The screen renders again');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    const [{onValueChange, ...dialog}] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog).toEqual({mode: 'time', value: new Date('2001-01-15T10:00Z'), timeZoneName: 'GMT'});

    const timestamp = Date.parse('2001-01-15T08:15Z');
    await act(() => onValueChange({nativeEvent: {timestamp, utcOffset: 0}}, new Date(timestamp)));
    expect(await savedMoment(app)).toBe('2027-01-06T08:15:00+01:00');
  });
});
