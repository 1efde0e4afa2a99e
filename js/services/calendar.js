import {instantOf, MINUTE_MS} from '../utilities/moments';

// The journal does not know how long an appointment lasts. The calendar's own editor lets the user change this.
const LENGTH_MS = 60 * MINUTE_MS;

export function createCalendar({device, settings, language, opened}) {
  // The permission can be taken back in the phone's settings at any time.
  opened.subscribe(async () => {
    if (!settings.get().calendarOn || (await device.calendar.isAllowed())) return;
    await settings.set({calendarOn: false, calendarLost: true});
  });

  return {
    /** Gives 'on', or stays off with 'denied', 'unavailable' or 'needsPhone'. */
    async turnOn() {
      const answer = await device.calendar.request();
      if (answer !== 'granted') return answer;
      await settings.set({calendarOn: true, calendarLost: false});
      return 'on';
    },
    turnOff: () => settings.set({calendarOn: false}),

    /** Gives the event's id, or null if the user cancels. Calendars get shared, so the title is a neutral one. */
    addEvent: ({startsAt, location}) =>
      device.calendar.addEvent({
        title: language.wording().t('calendar.eventTitle'),
        start: new Date(instantOf(startsAt)),
        end: new Date(instantOf(startsAt) + LENGTH_MS),
        location,
      }),
  };
}
