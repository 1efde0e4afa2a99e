import {Platform} from 'react-native';
import {presentEventCreatingDialog} from 'react-native-add-calendar-event';
import {check, PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {unlessClosed} from '../NativeScreens';

// The calendar's own editor does the writing. Android reads only to learn whether an event came of it.
const permission = () =>
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CALENDARS_WRITE_ONLY : PERMISSIONS.ANDROID.READ_CALENDAR;

// With access for writing only, iOS may keep a saved event's id to itself.
const UNTOLD_ID = 'saved';

export const calendar = {
  async request() {
    const status = await request(permission());
    if (status === RESULTS.GRANTED) return 'granted';
    return status === RESULTS.UNAVAILABLE ? 'unavailable' : 'denied';
  },
  isAllowed: async () => (await check(permission())) === RESULTS.GRANTED,

  /** Opens the calendar's editor. Gives the event's id, or null if the user leaves without saving. */
  async addEvent({title, start, end, location}) {
    const answer = presentEventCreatingDialog({
      title,
      startDate: start.toISOString(),
      endDate: end.toISOString(),
      location,
    });
    const {action, eventIdentifier} = await unlessClosed(answer, {});
    return action === 'SAVED' ? eventIdentifier || UNTOLD_ID : null;
  },
};
