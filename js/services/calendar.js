export const createCalendar = () => ({});
