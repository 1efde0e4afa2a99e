import {useServices, useSettings} from '../controls';
import {AccessToggle} from '../controls/AccessToggle';

export const CalendarToggle = () => (
  <AccessToggle feature="calendar" service={useServices().calendar} value={useSettings().calendarOn} />
);
