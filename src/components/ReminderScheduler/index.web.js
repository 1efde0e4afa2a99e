export const reminderScheduler = {};
