export const createReminders = () => ({});
