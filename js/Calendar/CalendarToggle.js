import {AccessToggle} from '../controls/AccessToggle';

export const CalendarToggle = () => <AccessToggle feature="calendar" />;
