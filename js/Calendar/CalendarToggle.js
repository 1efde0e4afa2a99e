export const CalendarToggle = () => null;
