export const ReminderDefaultsBoard = () => null;
